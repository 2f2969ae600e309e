import { addFriendStrings, inviteStrings } from '@fernday/strings';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactNode, useState } from 'react';

import { useFriendAction } from '@/components/friends/useFriendAction';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useSession } from '@/hooks/app/useSession';

import { InviteCodeSheet } from './InviteCodeSheet';
import { INVITE_QUERY_KEY } from './InvitePanel';

export function InviteOptions(): ReactNode {
  const { queryClient } = useSession();
  const [openSheet, setOpenSheet] = useState<'code' | 'revoke' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const revoke = useFriendAction(async ({ friends }) => {
    // The server may have revoked the code even when its reply is lost.
    await friends
      .revokeInvites()
      .finally(() => void queryClient.resetQueries({ queryKey: INVITE_QUERY_KEY }));
    closeSheet();
    return inviteStrings.revoked;
  });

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
        isDestructive
        isLoading={revoke.isPending}
        onConfirm={revoke.run}
        onClose={closeSheet}
      />
    </>
  );
}
