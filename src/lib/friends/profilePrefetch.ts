import type { Session } from '@/lib/session/sessionTypes';
import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import type { Unsubscribe } from '@/platform/subscription';

import type { FriendRequests } from './friendRequests';
import type { FriendServices } from './friendServices';
import { getProfileQuery } from './profiles';

/** Loads the missing profiles of friends and requesters before a screen needs them, maybe offline. */
export function startProfilePrefetch(
  services: FriendServices,
  { queryClient, userId, userStore }: Pick<Session, 'queryClient' | 'userId' | 'userStore'>,
  requests: FriendRequests,
): Unsubscribe {
  function prefetchProfiles(): void {
    const requesterIds = (requests.store.getState().value ?? [])
      .map(request => request.requesterId)
      .filter(requesterId => requesterId !== userId);
    for (const otherUserId of [...userStore.getState().friendIds, ...requesterIds]) {
      void queryClient.prefetchQuery({
        ...getProfileQuery(services, otherUserId),
        staleTime: Infinity,
      });
    }
  }

  prefetchProfiles();
  return combineUnsubscribes([
    userStore.subscribe(prefetchProfiles),
    requests.store.subscribe(prefetchProfiles),
  ]);
}
