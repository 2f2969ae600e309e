import { inviteStrings } from '@fernday/strings';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useRevokeInvites } from '@/hooks/friends/useInvites';

export function RevokeInviteButton(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);
  const revokeInvites = useRevokeInvites(closeSheet);

  return (
    <>
      <Button
        label={inviteStrings.revoke}
        size="small"
        variant="link"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={inviteStrings.revokeTitle}
        body={inviteStrings.revokeBody}
        confirmLabel={inviteStrings.revokeConfirm}
        cancelLabel={inviteStrings.revokeDismiss}
        isDestructive
        isLoading={revokeInvites.isPending}
        onConfirm={revokeInvites.runAction}
        onClose={closeSheet}
      />
    </>
  );
}
