import type { Unsubscribe } from '@/platform/subscription';

import type { FriendMoments } from './friendMoments';
import { getStoryQueryKey, PROFILES_KEY } from './friendQueryKeys';
import type { FriendAccount, FriendServices } from './friendServices';

/** Removes a person's cached moments and media when the friendship ends, whoever ended it. */
export function startFormerFriendCleanup(
  { logger }: FriendServices,
  { mediaCache, queryClient, userStore }: FriendAccount,
  moments: FriendMoments,
): Unsubscribe {
  // The stored friend list can be newer than the stored moments.
  if (
    moments.query
      .getData()
      ?.some(({ ownerId }) => !userStore.getState().friendIds.includes(ownerId))
  ) {
    moments.removeFormerFriendMoments();
  }
  return userStore.subscribe(({ friendIds }, previousUser) => {
    for (const userId of previousUser.friendIds.filter(id => !friendIds.includes(id))) {
      moments.removeFormerFriendMoments();
      queryClient.removeQueries({ queryKey: getStoryQueryKey(userId) });
      // The friendship may have ended with a block, which hides the profile.
      void queryClient.invalidateQueries({
        queryKey: [...PROFILES_KEY, userId],
        refetchType: 'all',
      });
      mediaCache
        .removeByPrefix(`moments/${userId}/`)
        .catch(error => logger.error(`Failed to remove the cached media of user ${userId}`, error));
    }
  });
}
