import { type Activity, ACTIVITY_PAGE_SIZE, activitySchema } from '@fernday/domain';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { keepSubscribed } from '@/lib/tasks/keepSubscribed';
import type { Unsubscribe } from '@/platform/subscription';
import type { LatestActivity } from '@/repositories/activityRepository';

import type { FriendServices } from './friendServices';
import { openStoredValue, type ServerValue } from './storedValue';

const latestActivitySchema = z.object({ items: activitySchema.array(), hasMore: z.boolean() });

/** The user's activity, newest first. Later pages load on request, and all loaded pages are live. */
export interface ActivityFeed {
  store: StoreApi<ServerValue<LatestActivity>>;
  /** Runs the query again and replaces all loaded pages with the first. */
  refreshItems(): Promise<void>;
  loadNextPage(): Promise<void>;
  markAsRead(activityIds: string[]): Promise<void>;
  close(): void;
}

export async function openActivityFeed(
  services: FriendServices,
  userId: string,
): Promise<ActivityFeed> {
  const { clock, repositories } = services;
  const stored = await openStoredValue(services, userId, 'activity', latestActivitySchema);
  let subscription = subscribeToItems(ACTIVITY_PAGE_SIZE);
  let isClosed = false;

  function subscribeToItems(maxCount: number): { maxCount: number; unsubscribe: Unsubscribe } {
    const unsubscribe = keepSubscribed<LatestActivity>(
      clock,
      observer => repositories.activity.subscribeToActivity(userId, maxCount, observer),
      { onValue: stored.setValue, onError: stored.setError },
    );
    return { maxCount, unsubscribe };
  }

  function showPage(earlierItems: Activity[], page: Activity[]): void {
    stored.setValue({
      items: [...earlierItems, ...page],
      hasMore: page.length === ACTIVITY_PAGE_SIZE,
    });
  }

  /** `maxCount` covers all shown items, so that a deleted one leaves any page at once. */
  function resubscribe(maxCount: number): void {
    if (!isClosed) {
      subscription.unsubscribe();
      subscription = subscribeToItems(maxCount);
    }
  }

  const getItems = (): Activity[] => stored.store.getState().value?.items ?? [];

  return {
    store: stored.store,

    async refreshItems() {
      // The SDK would answer from the listener of the same query, without asking the server.
      subscription.unsubscribe();
      let { maxCount } = subscription;
      try {
        showPage([], await repositories.activity.listActivity(userId, null));
        maxCount = ACTIVITY_PAGE_SIZE;
      } finally {
        resubscribe(maxCount);
      }
    },

    async loadNextPage() {
      const lastItem = getItems().at(-1) ?? null;
      const page = await repositories.activity.listActivity(userId, lastItem);
      // A refresh or another call can have changed the end of the list in the meantime.
      if (getItems().at(-1)?.id === lastItem?.id) {
        // Skipped documents count towards `maxCount`; items restored from storage can exceed it.
        const documentCount = Math.max(subscription.maxCount, getItems().length);
        showPage(getItems(), page);
        resubscribe(documentCount + ACTIVITY_PAGE_SIZE);
      }
    },

    markAsRead: activityIds => repositories.activity.markAsRead(activityIds),

    close() {
      isClosed = true;
      subscription.unsubscribe();
      stored.close();
    },
  };
}
