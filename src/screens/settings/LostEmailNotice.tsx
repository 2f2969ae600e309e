import { accountStrings } from '@fernday/strings';
import { useMutation } from '@tanstack/react-query';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useToast } from '@/hooks/ui/useToast';

const strings = accountStrings.email.delay;

interface LostEmailNoticeProps {
  currentEmail: string;
  onSchedule(): Promise<void>;
}

/** Offers the delay in place of a code from `currentEmail`. */
export function LostEmailNotice({ currentEmail, onSchedule }: LostEmailNoticeProps): ReactNode {
  const { showErrorToast } = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const scheduling = useMutation({
    mutationFn: () => onSchedule(),
    onError: showErrorToast,
    onSettled: () => setIsSheetOpen(false),
  });
  return (
    <>
      <Notice icon={Hourglass} iconColor="orange" title={strings.title} body={strings.body}>
        <Button
          label={strings.action}
          variant="tinted"
          size="small"
          onPress={() => setIsSheetOpen(true)}
        />
      </Notice>
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={strings.confirmTitle}
        body={strings.formatConfirmBody(currentEmail)}
        confirmLabel={strings.confirm}
        isLoading={scheduling.isPending}
        onConfirm={() => scheduling.mutate()}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
