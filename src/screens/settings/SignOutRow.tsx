import { settingsStrings } from '@fernday/strings';
import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useSessionManager } from '@/hooks/app/useSession';
import { useJournalValue } from '@/hooks/journal/useJournal';
import { useToast } from '@/hooks/ui/useToast';

const strings = settingsStrings.signOut;

export function SignOutRow(): ReactNode {
  const { signOut } = useSessionManager();
  const { showErrorToast } = useToast();
  const unsyncedCount = useJournalValue(state => state.pendingDays.length);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const signOutMutation = useMutation({ mutationFn: signOut, onError: showErrorToast });
  return (
    <>
      <ListRow icon={LogOut} label={strings.action} onPress={() => setIsSheetOpen(true)} />
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={strings.title}
        body={unsyncedCount > 0 ? strings.formatUnsyncedBody(unsyncedCount) : strings.body}
        confirmLabel={strings.action}
        cancelLabel={strings.cancel}
        isDestructive={unsyncedCount > 0}
        isLoading={signOutMutation.isPending}
        onConfirm={signOutMutation.mutate}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
