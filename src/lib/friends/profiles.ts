import { type Friendship, HOUR_MS, type Profile } from '@fernday/domain';
import { difference } from 'es-toolkit/array/difference';

import { createLiveQuery, type LiveQuery } from '@/lib/queries/liveQuery';
import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import { createTaskRunner, type Task } from '@/lib/tasks/taskRunner';
import type { Unsubscribe } from '@/platform/subscription';
import type { FriendRepository } from '@/repositories/friendRepository';

import { PROFILES_KEY, PROFILES_REVISION_KEY } from './friendQueryKeys';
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

/**
 * Keeps the profiles of friends and requesters on the phone. The friends' profiles are read again
 * only when `friendProfilesChangedAt` changes, so opening the Friends tab reads none.
 */
export function startProfileSync(
  services: FriendServices,
  { queryClient, userId, userStore }: FriendAccount,
  requests: LiveQuery<Friendship[]>,
): Unsubscribe {
  const loadedRevision = createLiveQuery<number>(queryClient, PROFILES_REVISION_KEY);
  let previousFriendIds = userStore.getState().friendIds;

  function prefetchProfile(otherUserId: string, maxAgeMs: number): void {
    void queryClient.prefetchQuery(getProfileQuery(services, otherUserId, maxAgeMs));
  }

  function prefetchFriendProfiles(): void {
    const { friendIds } = userStore.getState();
    for (const friendId of friendIds) {
      // The server did not report the changes from before the friendship.
      prefetchProfile(friendId, previousFriendIds.includes(friendId) ? Infinity : 0);
    }
    previousFriendIds = friendIds;
  }

  function prefetchRequesterProfiles(): void {
    const requesterIds = (requests.getData() ?? []).map(request => request.requesterId);
    for (const requesterId of difference(requesterIds, [userId])) {
      prefetchProfile(requesterId, 0);
    }
  }

  async function reloadProfile(friendId: string): Promise<void> {
    const query = getProfileQuery(services, friendId, 0);
    // A request in flight can predate the change.
    if (queryClient.isFetching({ queryKey: query.queryKey }) > 0) {
      await queryClient.cancelQueries({ queryKey: query.queryKey });
    }
    await queryClient.fetchQuery(query);
  }

  function listTasks(): Task[] {
    const { friendIds, friendProfilesChangedAt: revision = 0 } = userStore.getState();
    if (revision === loadedRevision.getData()) {
      return [];
    }
    return [
      {
        id: `friends/profiles/${revision}`,
        async run() {
          await Promise.all(friendIds.map(reloadProfile));
          loadedRevision.setData(revision);
        },
      },
    ];
  }

  const runner = createTaskRunner(services, { listTasks, isRetryable: () => true });
  runner.reconcileTasks();
  prefetchFriendProfiles();
  return combineUnsubscribes([
    userStore.subscribe(prefetchFriendProfiles),
    requests.subscribe(prefetchRequesterProfiles),
    userStore.subscribe(() => runner.reconcileTasks()),
    services.appState.subscribe(() => runner.retryTasks()),
    services.network.subscribe(() => runner.retryTasks()),
    runner.stop,
  ]);
}
