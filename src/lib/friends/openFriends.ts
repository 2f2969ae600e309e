import { type Friendship, parseMomentId } from '@fernday/domain';

import { createLiveQuery, type LiveQuery } from '@/lib/queries/liveQuery';
import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import { startListener } from '@/lib/tasks/listener';
import type { Unsubscribe } from '@/platform/subscription';

import { type ActivityFeed, createActivityFeed } from './activityFeed';
import { startFormerFriendCleanup } from './formerFriendCleanup';
import { createFriendMoments, type FriendMoments } from './friendMoments';
import { FRIEND_REQUESTS_KEY, SEEN_MEDIA_KEY } from './friendQueryKeys';
import type { FriendAccount, FriendServices } from './friendServices';
import { startProfileSync } from './profiles';
import { startSealedMediaCleanup } from './sealedMediaCleanup';
import { openStoredQueries } from './storedQueries';
import { getSingleDayRange } from './storyRange';
import { subscribeToDeletedPosts } from './withdrawnMedia';

/** The account's stored data about other people. */
export interface Friends {
  activity: ActivityFeed;
  moments: FriendMoments;
  /** The pending requests from and to the user, newest first. */
  requests: LiveQuery<Friendship[]>;
  /** The `mediaKey` of each moment of today that the user has seen. It never leaves the phone. */
  seenMediaKeys: LiveQuery<string[]>;
  /** Keeps the data equal to the server's until unsubscribed. */
  startListening(): Unsubscribe;
  /** Ends all writes to storage, including those of requests that are still in flight. */
  close(): void;
}

/** Reads the stored data. It sends no request and starts no listener. */
export async function openFriends(
  services: FriendServices,
  account: FriendAccount,
): Promise<Friends> {
  const { queryClient, userId } = account;
  const closeStoredQueries = await openStoredQueries(services, userId, queryClient);
  const activity = createActivityFeed(services, account);
  const moments = createFriendMoments(services, account);
  const requests = createLiveQuery<Friendship[]>(queryClient, FRIEND_REQUESTS_KEY);

  return {
    activity,
    moments,
    requests,
    seenMediaKeys: createLiveQuery<string[]>(queryClient, SEEN_MEDIA_KEY),
    close: combineUnsubscribes([
      closeStoredQueries,
      startFormerFriendCleanup(services, account, moments),
      startSealedMediaCleanup(services, account, moments, activity),
      subscribeToDeletedPosts(activity.query, momentId =>
        moments.removeWithdrawnMedia(getSingleDayRange(parseMomentId(momentId))),
      ),
    ]),

    startListening: () =>
      combineUnsubscribes([
        activity.startListening(),
        moments.startListening(),
        startListener<Friendship[]>(services, {
          id: 'friends/requests',
          subscribe: observer =>
            services.repositories.friends.subscribeToRequests(userId, observer),
          onValue: requests.setData,
          onError: requests.setError,
        }),
        startProfileSync(services, account, requests),
      ]),
  };
}
