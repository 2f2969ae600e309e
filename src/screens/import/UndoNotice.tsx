import { importUndoStrings } from '@fernday/strings';
import { useMutation } from '@tanstack/react-query';
import Moon from 'lucide-react-native/icons/moon';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice, NoticeLink } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/app/useSession';
import { useIsOnline } from '@/hooks/device/useDeviceState';
import { useToast } from '@/hooks/ui/useToast';

const strings = importUndoStrings;

interface UndoNoticeProps {
  /** The number of days that the server would remove. At least 1. */
  dayCount: number;
  /** True when the import on screen saved other days before the last midnight. */
  hasPermanentDays?: boolean;
}

export function UndoNotice({ dayCount, hasPermanentDays = false }: UndoNoticeProps): ReactNode {
  const { importer } = useSession();
  const { showToast, showErrorToast } = useToast();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const undoMutation = useMutation({
    mutationFn: importer.undoImport,
    onSuccess: removedDayCount => showToast(strings.formatResult(removedDayCount)),
    onError: showErrorToast,
  });
  return (
    <>
      <Notice
        icon={Moon}
        iconColor="purple"
        title={strings.formatTitle(dayCount)}
        body={isOnline ? strings.body : strings.offlineBody}
      >
        {isOnline && <NoticeLink label={strings.action} onPress={() => setIsSheetOpen(true)} />}
      </Notice>
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={strings.formatConfirmTitle(dayCount)}
        body={strings.confirmBody}
        confirmLabel={strings.formatConfirmLabel(dayCount)}
        isDestructive
        isLoading={undoMutation.isPending}
        onConfirm={undoMutation.mutate}
        onClose={() => setIsSheetOpen(false)}
      >
        {hasPermanentDays && <Text weight="medium">{strings.permanentRemark}</Text>}
      </ConfirmSheet>
    </>
  );
}
