import { AppError, SECOND_MS, type User } from '@fernday/domain';

import type { Services } from '@/platform/services';
import { combineUnsubscribes, type Unsubscribe } from '@/platform/subscription';

import { type FriendMoment, selectNewestMoments } from './widgetContent';

/** Both platforms end a background task after about 30 s. */
const USER_TIMEOUT_MS = 15 * SECOND_MS;

function fetchUser({ clock, repositories }: Services, userId: string): Promise<User | null> {
  let stopWaiting: Unsubscribe;
  return new Promise<User | null>((resolve, reject) => {
    const timeoutError = new AppError('unreachable', `Reading users/${userId} timed out`);
    stopWaiting = combineUnsubscribes([
      repositories.users.subscribeToUser(userId, resolve, reject),
      clock.setTimer(() => reject(timeoutError), USER_TIMEOUT_MS),
    ]);
  }).finally(() => stopWaiting());
}

/** Reads the widget's friends' moments from the server. Returns null for a deleted account. */
export async function fetchFriendMoments(
  services: Services,
  userId: string,
): Promise<FriendMoment[] | null> {
  const { friends, sharedMoments } = services.repositories;
  // The stored friend list can name a former friend, for which the rules refuse the whole query.
  const user = await fetchUser(services, userId);
  if (!user) {
    return null;
  }
  const moments = await sharedMoments.listTodayMoments(user.friendIds, services.clock.now());
  return Promise.all(
    selectNewestMoments(moments).map(async moment => ({
      moment,
      profile: await friends.getProfile(moment.ownerId),
    })),
  );
}
