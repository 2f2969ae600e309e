import { friendRequestStrings, getDisplayName, personMenuStrings } from '@fernday/strings';
import type { ReactNode } from 'react';

import { AddFriendButton } from '@/components/friends/AddFriendButton';
import { useFriendAction } from '@/components/friends/useFriendAction';
import { Button } from '@/components/ui/Button';
import { useRelationship } from '@/hooks/friends/useFriends';
import { useProfile } from '@/hooks/friends/useProfile';

import { useRequestActions } from './useRequestActions';

/** The next steps with a person who is not a friend, as full-width buttons. */
export function RelationshipActions({ userId }: { userId: string }): ReactNode {
  const relationship = useRelationship(userId);
  const name = getDisplayName(useProfile(userId));
  const { accept, cancel, decline } = useRequestActions(userId);
  const unblock = useFriendAction(async ({ friends }) => {
    await friends.unblockUser(userId);
    return personMenuStrings.formatUnblockedMessage(name);
  });

  switch (relationship) {
    case 'none':
      return <AddFriendButton userId={userId} size="large" />;
    case 'request-received':
      return (
        <>
          <Button
            label={friendRequestStrings.accept}
            isLoading={accept.isPending}
            onPress={accept.run}
          />
          <Button
            label={friendRequestStrings.decline}
            variant="neutral"
            isLoading={decline.isPending}
            onPress={decline.run}
          />
        </>
      );
    case 'request-sent':
      return (
        <Button
          label={friendRequestStrings.cancel}
          variant="neutral"
          isLoading={cancel.isPending}
          onPress={cancel.run}
        />
      );
    case 'blocked':
      return (
        <Button
          label={personMenuStrings.unblock}
          variant="neutral"
          isLoading={unblock.isPending}
          onPress={unblock.run}
        />
      );
    default:
      return null;
  }
}
