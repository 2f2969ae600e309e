import type { Services } from '@/lib/services';
import type { Session } from '@/lib/session/sessionTypes';
import type { Unsubscribe } from '@/platform/subscription';

import { getStoryQueryKey } from './stories';

/** Removes a person's cached story and media when the friendship ends, whoever ended it. */
export function startFormerFriendCleanup(
  { logger }: Pick<Services, 'logger'>,
  { mediaCache, queryClient, userStore }: Pick<Session, 'mediaCache' | 'queryClient' | 'userStore'>,
): Unsubscribe {
  return userStore.subscribe(({ friendIds }, previousUser) => {
    for (const userId of previousUser.friendIds.filter(id => !friendIds.includes(id))) {
      queryClient.removeQueries({ queryKey: getStoryQueryKey(userId) });
      mediaCache
        .removeByPrefix(`moments/${userId}/`)
        .catch(error => logger.error(`Failed to remove the cached media of user ${userId}`, error));
    }
  });
}
