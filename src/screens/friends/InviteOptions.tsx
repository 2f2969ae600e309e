import { addFriendStrings, inviteStrings } from '@fernday/strings';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useRevokeInvites } from '@/hooks/friends/useInvites';

import { InviteCodeSheet } from './InviteCodeSheet';

export function InviteOptions(): ReactNode {
  const [openSheet, setOpenSheet] = useState<'code' | 'revoke' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const revokeInvites = useRevokeInvites(closeSheet);

  return (
    <>
      <ListGroup>
        <ListRow
          label={addFriendStrings.enterCode}
          icon={Ticket}
          iconColor="blue"
          onPress={() => setOpenSheet('code')}
        />
        <ListRow
          label={inviteStrings.revoke}
          icon={Link2Off}
          iconColor="red"
          onPress={() => setOpenSheet('revoke')}
        />
      </ListGroup>
      <InviteCodeSheet isOpen={openSheet === 'code'} onClose={closeSheet} />
      <ConfirmSheet
        isOpen={openSheet === 'revoke'}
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
