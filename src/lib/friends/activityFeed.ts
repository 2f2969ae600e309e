import { type Activity, activitySchema, getErrorReason } from '@fernday/domain';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { combineUnsubscribes } from '@/platform/subscription';
import { ACTIVITY_PAGE_SIZE } from '@/repositories/activityRepository';

import type { FriendServices } from './friendServices';
import { keepSubscribed } from './keepSubscribed';
import { openStoredValue, type ServerValue } from './storedValue';

const loadedActivitySchema = z.object({ items: activitySchema.array(), hasMore: z.boolean() });

/** The user's activity, newest first. The first page is live; later pages are read on request. */
export interface ActivityFeed {
  store: StoreApi<ServerValue<z.infer<typeof loadedActivitySchema>>>;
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
  const stored = await openStoredValue(services, userId, 'activity', loadedActivitySchema);
  let hasLaterPages = false;

  function showPage(earlierItems: Activity[], page: Activity[]): void {
    hasLaterPages = earlierItems.length > 0;
    stored.setValue({
      items: [...earlierItems, ...page],
      hasMore: page.length === ACTIVITY_PAGE_SIZE,
    });
  }

  /** Keeps the later pages while the first page still overlaps them, so the list never has a gap. */
  function updateFirstPage(page: Activity[]): void {
    const { value } = stored.store.getState();
    const overlapIndex = value?.items.findIndex(item => item.id === page.at(-1)?.id) ?? -1;
    if (value && hasLaterPages && page.length === ACTIVITY_PAGE_SIZE && overlapIndex >= 0) {
      const laterItems = value.items
        .slice(overlapIndex + 1)
        .filter(item => !page.some(({ id }) => id === item.id));
      stored.setValue({ ...value, items: [...page, ...laterItems] });
    } else {
      showPage([], page);
    }
  }

  async function refreshItems(): Promise<void> {
    showPage([], await repositories.activity.listActivity(userId, null));
  }

  /** The subscription reports this change only for the first page. */
  function showAsRead(activityIds: string[]): void {
    const { value } = stored.store.getState();
    const readAt = clock.now().getTime();
    if (value) {
      const items = value.items.map(item =>
        item.readAt === null && activityIds.includes(item.id) ? { ...item, readAt } : item,
      );
      stored.setValue({ ...value, items });
    }
  }

  const getItems = (): Activity[] => stored.store.getState().value?.items ?? [];
  const unsubscribe = keepSubscribed<Activity[]>(
    clock,
    observer => repositories.activity.subscribeToActivity(userId, observer),
    { onValue: updateFirstPage, onError: stored.setError },
  );

  return {
    store: stored.store,

    refreshItems,

    async loadNextPage() {
      const lastItem = getItems().at(-1) ?? null;
      const page = await repositories.activity.listActivity(userId, lastItem);
      // A refresh or another call can have changed the end of the list in the meantime.
      if (getItems().at(-1)?.id === lastItem?.id) {
        showPage(getItems(), page);
      }
    },

    async markAsRead(activityIds) {
      try {
        await repositories.activity.markAsRead(activityIds);
        showAsRead(activityIds);
      } catch (error) {
        if (getErrorReason(error) !== 'permission-denied') {
          throw error;
        }
        // The rules refuse the whole write when one of the items has been deleted.
        await refreshItems();
      }
    },

    close: combineUnsubscribes([unsubscribe, stored.close]),
  };
}
