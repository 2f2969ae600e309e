import { friendRequestStrings, personMenuStrings } from '@fernday/strings';
import type { ReactNode } from 'react';

import { AddFriendButton } from '@/components/friends/AddFriendButton';
import { Button } from '@/components/ui/Button';
import { useRelationshipAction } from '@/hooks/friends/useFriendActions';
import { useRelationship } from '@/hooks/friends/useFriends';

/** The next steps with a person who is not a friend, as full-width buttons. */
export function RelationshipActions({ userId }: { userId: string }): ReactNode {
  const relationship = useRelationship(userId);
  const accept = useRelationshipAction('acceptRequest', userId);
  const decline = useRelationshipAction('declineRequest', userId);
  const cancel = useRelationshipAction('cancelRequest', userId);
  const unblock = useRelationshipAction('unblockUser', userId);

  switch (relationship) {
    case 'none':
      return <AddFriendButton userId={userId} size="large" />;
    case 'request-received':
      return (
        <>
          <Button
            label={friendRequestStrings.accept}
            isLoading={accept.isPending}
            onPress={accept.runAction}
          />
          <Button
            label={friendRequestStrings.decline}
            variant="neutral"
            isLoading={decline.isPending}
            onPress={decline.runAction}
          />
        </>
      );
    case 'request-sent':
      return (
        <Button
          label={friendRequestStrings.cancel}
          variant="neutral"
          isLoading={cancel.isPending}
          onPress={cancel.runAction}
        />
      );
    case 'blocked':
      return (
        <Button
          label={personMenuStrings.unblock}
          variant="neutral"
          isLoading={unblock.isPending}
          onPress={unblock.runAction}
        />
      );
    default:
      return null;
  }
}
