import { friendRequestStrings, getDisplayName } from '@fernday/strings';

import { type FriendAction, useFriendAction } from '@/components/friends/useFriendAction';
import { useProfile } from '@/hooks/friends/useProfile';

/** The answers to a pending request between the user and `userId`. */
export function useRequestActions(
  userId: string,
): Record<'accept' | 'decline' | 'cancel', FriendAction> {
  const name = getDisplayName(useProfile(userId));
  return {
    accept: useFriendAction(async ({ friends }) => {
      await friends.acceptRequest(userId);
      return friendRequestStrings.formatAcceptedMessage(name);
    }),
    decline: useFriendAction(async ({ friends }) => {
      await friends.declineRequest(userId);
      return friendRequestStrings.declined;
    }),
    cancel: useFriendAction(async ({ friends }) => {
      await friends.cancelRequest(userId);
      return friendRequestStrings.cancelled;
    }),
  };
}
