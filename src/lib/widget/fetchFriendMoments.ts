import type { Services } from '@/lib/services';

import { type FriendMoment, selectNewestMoments } from './widgetContent';

/** Reads the widget's friends' moments from the server. Returns null for a deleted account. */
export async function fetchFriendMoments(
  services: Services,
  userId: string,
): Promise<FriendMoment[] | null> {
  const { friends, sharedMoments, users } = services.repositories;
  // The stored friend list can name a former friend, for which the rules refuse the whole query.
  const user = await users.fetchUser(userId);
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
