import {
  getMomentId,
  isSealed,
  MINUTE_MS,
  type Moment,
  momentSchema,
  type User,
} from '@fernday/domain';
import type { StoreApi } from 'zustand/vanilla';

import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import { keepSubscribed } from '@/lib/tasks/keepSubscribed';
import { subscribeToTicks } from '@/lib/time/subscribeToTicks';
import type { Unsubscribe } from '@/platform/subscription';

import type { FriendServices } from './friendServices';
import { openStoredValue, type ServerValue } from './storedValue';

export interface TodayMoments {
  /** Friends' unsealed moments, newest first. */
  store: StoreApi<ServerValue<Moment[]>>;
  close(): void;
}

/** A moment belongs to "today" until it seals in its owner's time zone, whatever the viewer's date. */
function selectTodayMoments(moments: Moment[], friendIds: string[], now: Date): Moment[] {
  // A moment that changes between friends and globe is briefly in the results of both queries.
  const momentsById = new Map(
    moments.map(moment => [getMomentId(moment.ownerId, moment.localDate), moment]),
  );
  return [...momentsById.values()]
    .filter(moment => friendIds.includes(moment.ownerId) && !isSealed(moment, now))
    .sort((first, second) => second.capturedAt - first.capturedAt);
}

export async function openTodayMoments(
  services: FriendServices,
  userId: string,
  userStore: StoreApi<User>,
): Promise<TodayMoments> {
  const { clock, repositories } = services;
  const stored = await openStoredValue(services, userId, 'friend-moments', momentSchema.array());
  let unsubscribeFromServer: Unsubscribe | undefined;

  function publishMoments(moments: Moment[]): void {
    stored.setValue(selectTodayMoments(moments, userStore.getState().friendIds, clock.now()));
  }

  function dropOutdatedMoments(): void {
    const moments = stored.store.getState().value ?? [];
    const currentMoments = selectTodayMoments(moments, userStore.getState().friendIds, clock.now());
    if (currentMoments.length < moments.length) {
      stored.setValue(currentMoments);
    }
  }

  /** The rules refuse a query that names a former friend, so each friend list needs its own. */
  function subscribeToFriends(friendIds: string[]): void {
    unsubscribeFromServer?.();
    if (friendIds.length === 0) {
      publishMoments([]);
      return;
    }
    dropOutdatedMoments();
    unsubscribeFromServer = keepSubscribed<Moment[]>(
      clock,
      observer =>
        repositories.sharedMoments.subscribeToTodayMoments(friendIds, clock.now(), observer),
      { onValue: publishMoments, onError: stored.setError },
    );
  }

  subscribeToFriends(userStore.getState().friendIds);
  return {
    store: stored.store,
    close: combineUnsubscribes([
      userStore.subscribe(({ friendIds }, previousUser) => {
        if (friendIds !== previousUser.friendIds) {
          subscribeToFriends(friendIds);
        }
      }),
      subscribeToTicks(services, MINUTE_MS, dropOutdatedMoments),
      () => unsubscribeFromServer?.(),
      stored.close,
    ]),
  };
}
