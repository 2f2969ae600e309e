import { type Friendship, HOUR_MS, type Profile } from '@fernday/domain';

import type { LiveQuery } from '@/lib/queries/liveQuery';
import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import type { Unsubscribe } from '@/platform/subscription';
import type { FriendRepository } from '@/repositories/friendRepository';

import { PROFILES_KEY } from './friendQueryKeys';
import type { FriendAccount, FriendServices } from './friendServices';

interface ProfileQuery {
  queryKey: string[];
  queryFn(): Promise<Profile | null>;
  staleTime(query: { state: { data?: Profile | null } }): number;
}

export function getProfileQuery(
  { repositories }: { repositories: { friends: Pick<FriendRepository, 'getProfile'> } },
  userId: string,
  maxAgeMs = HOUR_MS,
): ProfileQuery {
  return {
    queryKey: [...PROFILES_KEY, userId],
    queryFn: () => repositories.friends.getProfile(userId),
    // A null profile is always stale, because a block can end.
    staleTime: ({ state }) => (state.data ? maxAgeMs : 0),
  };
}

/** Loads each missing profile of a friend or requester, so that their name shows offline later. */
export function startProfilePrefetch(
  services: FriendServices,
  { queryClient, userId, userStore }: FriendAccount,
  requests: LiveQuery<Friendship[]>,
): Unsubscribe {
  function prefetchProfiles(): void {
    const requesterIds = (requests.getData() ?? [])
      .map(request => request.requesterId)
      .filter(requesterId => requesterId !== userId);
    for (const otherUserId of [...userStore.getState().friendIds, ...requesterIds]) {
      void queryClient.prefetchQuery(getProfileQuery(services, otherUserId, Infinity));
    }
  }

  prefetchProfiles();
  return combineUnsubscribes([
    userStore.subscribe(prefetchProfiles),
    requests.subscribe(prefetchProfiles),
  ]);
}
