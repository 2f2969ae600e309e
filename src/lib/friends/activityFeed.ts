import { type Activity, ACTIVITY_PAGE_SIZE } from '@fernday/domain';

import { createLiveQuery, type LiveQuery } from '@/lib/queries/liveQuery';
import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import { startListener } from '@/lib/tasks/listener';
import type { Unsubscribe } from '@/platform/subscription';
import type { LatestActivity } from '@/repositories/activityRepository';

import { ACTIVITY_KEY, LATEST_TAGS_KEY } from './friendQueryKeys';
import type { FriendAccount, FriendServices } from './friendServices';

const LATEST_TAG_COUNT = 3;

/** The user's activity, newest first. Later pages load on request, and all loaded pages are live. */
export interface ActivityFeed {
  query: LiveQuery<LatestActivity>;
  /** A separate query, because one day's posts can fill the first page. */
  latestTags: LiveQuery<Activity[]>;
  /** Runs the query again and replaces all loaded pages with the first. */
  refreshItems(): Promise<void>;
  loadNextPage(): Promise<void>;
  markAsRead(activityIds: string[]): Promise<void>;
  /** Listens to the loaded pages until unsubscribed. */
  startListening(): Unsubscribe;
}

export function createActivityFeed(
  services: FriendServices,
  { queryClient, userId }: FriendAccount,
): ActivityFeed {
  const repository = services.repositories.activity;
  const query = createLiveQuery<LatestActivity>(queryClient, ACTIVITY_KEY);
  const latestTags = createLiveQuery<Activity[]>(queryClient, LATEST_TAGS_KEY);
  /** The listener's limit. It covers all loaded items, so that a deleted one leaves any page. */
  let maxCount = ACTIVITY_PAGE_SIZE;
  let isListening = false;
  let stopListener: Unsubscribe | undefined;

  function restartListener(): void {
    stopListener?.();
    if (isListening) {
      stopListener = startListener<LatestActivity>(services, {
        id: 'friends/activity',
        subscribe: observer => repository.subscribeToActivity(userId, maxCount, observer),
        onValue: query.setData,
        onError: query.setError,
      });
    }
  }

  function setListening(value: boolean): void {
    isListening = value;
    restartListener();
  }

  function setLastPage(earlierItems: Activity[], page: Activity[]): void {
    query.setData({
      items: [...earlierItems, ...page],
      hasMore: page.length === ACTIVITY_PAGE_SIZE,
    });
  }

  const getItems = (): Activity[] => query.getData()?.items ?? [];

  return {
    query,
    latestTags,
    markAsRead: activityIds => repository.markAsRead(activityIds),

    async refreshItems() {
      try {
        setLastPage([], await repository.listActivity(userId, null));
        maxCount = ACTIVITY_PAGE_SIZE;
      } finally {
        // A new listener replaces one that is backing off after a failure.
        restartListener();
      }
    },

    async loadNextPage() {
      const lastItem = getItems().at(-1) ?? null;
      const page = await repository.listActivity(userId, lastItem);
      // A refresh or another call can have changed the end of the list in the meantime.
      if (getItems().at(-1)?.id === lastItem?.id) {
        // Malformed documents count towards `maxCount`; items restored from storage can exceed it.
        maxCount = Math.max(maxCount, getItems().length) + ACTIVITY_PAGE_SIZE;
        setLastPage(getItems(), page);
        restartListener();
      }
    },

    startListening() {
      setListening(true);
      return combineUnsubscribes([
        () => setListening(false),
        startListener<Activity[]>(services, {
          id: 'friends/tags',
          subscribe: observer => repository.subscribeToTags(userId, LATEST_TAG_COUNT, observer),
          onValue: latestTags.setData,
        }),
      ]);
    },
  };
}
