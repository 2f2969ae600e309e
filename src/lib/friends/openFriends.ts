import type { Session } from '@/lib/session/sessionTypes';
import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';

import { type ActivityFeed, openActivityFeed } from './activityFeed';
import { startFormerFriendCleanup } from './formerFriendCleanup';
import { type FriendRequests, openFriendRequests } from './friendRequests';
import type { FriendServices } from './friendServices';
import { startProfilePrefetch } from './profilePrefetch';
import { startProfileStorage } from './profiles';
import { openTodayMoments, type TodayMoments } from './todayMoments';

/** The session's live, stored data about other people. */
export interface Friends {
  activity: ActivityFeed;
  requests: FriendRequests;
  todayMoments: TodayMoments;
  close(): void;
}

/** Resolves once the stored data is read; it never waits for the network. */
export async function openFriends(
  services: FriendServices,
  session: Pick<Session, 'mediaCache' | 'queryClient' | 'userId' | 'userStore'>,
): Promise<Friends> {
  const { queryClient, userId, userStore } = session;
  const [activity, requests, todayMoments, stopProfileStorage] = await Promise.all([
    openActivityFeed(services, userId),
    openFriendRequests(services, userId),
    openTodayMoments(services, userId, userStore),
    startProfileStorage(services, userId, queryClient),
  ]);
  const close = combineUnsubscribes([
    activity.close,
    requests.close,
    todayMoments.close,
    stopProfileStorage,
    startProfilePrefetch(services, session, requests),
    startFormerFriendCleanup(services, session),
  ]);
  return { activity, requests, todayMoments, close };
}
