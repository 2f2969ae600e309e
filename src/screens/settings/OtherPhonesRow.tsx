import { accountStrings } from '@fernday/strings';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useRevokeOtherSessions } from '@/hooks/account/useRevokeOtherSessions';
import { useToast } from '@/hooks/ui/useToast';

const strings = accountStrings.otherPhones;

export function OtherPhonesRow(): ReactNode {
  const { showToast, showErrorToast } = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const revocation = useRevokeOtherSessions();

  async function revokeSessions(): Promise<void> {
    await revocation.mutateAsync().then(() => showToast(strings.done), showErrorToast);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        icon={Smartphone}
        iconColor="orange"
        label={strings.row}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={strings.title}
        body={strings.body}
        confirmLabel={strings.confirm}
        isLoading={revocation.isPending}
        onConfirm={revokeSessions}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
