import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useSession, useUser } from '@/hooks/app/useSession';
import { useTimeZone } from '@/hooks/device/useClock';
import { useIsOnline } from '@/hooks/device/useDeviceState';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { useToast } from '@/hooks/ui/useToast';
import { type ActivityGroup, groupActivity } from '@/lib/friends/groupActivity';

import { useActivityItems } from './useActivityItems';
import { usePendingRequests } from './useFriends';
import { useUnreadMarks } from './useUnreadMarks';

export interface ActivityFeedRow extends ActivityGroup {
  type: 'activity';
  isUnread: boolean;
  /** True when the next page can add to `items`. */
  isPartial: boolean;
}

export type FeedRow =
  | { type: 'request'; key: string; userId: string }
  | ActivityFeedRow
  | { type: 'status'; key: string; status: FeedStatus };

export type FeedStatus = 'loading' | 'failed' | 'empty' | 'has-more';

interface Feed {
  rows: FeedRow[];
  isRefreshing: boolean;
  refreshActivity(): void;
  loadNextPage(): void;
  retryLoad(): void;
}

/**
 * Returns request rows before activity rows, so that new activity never moves a request off screen.
 * A page can collapse into one row, so the next one loads on request and not at the end of the list.
 */
export function useActivityFeed(): Feed {
  const { activity } = useSession().friends;
  const { friendIds } = useUser();
  const { requesterIds } = usePendingRequests();
  const { showErrorToast } = useToast();
  const isOnline = useIsOnline();
  const { data, error } = useLiveQuery(activity.query);
  const items = useActivityItems();
  const timeZone = useTimeZone();
  const unreadIds = useUnreadMarks();
  const [isNextPageRequested, setIsNextPageRequested] = useState(false);
  // As a query, a failed page is retried like every other. Its items go to `activity.query`.
  const nextPage = useQuery({
    queryKey: ['activity-page', isNextPageRequested],
    async queryFn() {
      await activity.loadNextPage();
      setIsNextPageRequested(false);
      return null;
    },
    enabled: isNextPageRequested,
    staleTime: 0,
    gcTime: 0,
  });
  // RefreshControl stops its spinner unless `refreshing` is true in the very next render.
  const [isRefreshing, setIsRefreshing] = useState(false);

  const friendItems = items.filter(
    item => item.kind !== 'request' && friendIds.includes(item.actorId),
  );
  const oldestPostId = data?.items.filter(item => item.kind === 'posted').at(-1)?.id;
  const contentRows = [
    ...requesterIds.map((userId): FeedRow => ({ type: 'request', key: userId, userId })),
    ...groupActivity(friendItems, timeZone).map((group): FeedRow => ({
      ...group,
      type: 'activity',
      isUnread: group.items.some(item => unreadIds.has(item.id)),
      isPartial: data?.hasMore === true && group.items.some(item => item.id === oldestPostId),
    })),
  ];

  function getStatus(): FeedStatus | null {
    if (nextPage.isError || (data === undefined && (error !== null || !isOnline))) {
      return 'failed';
    }
    if (isNextPageRequested || data === undefined) {
      return 'loading';
    }
    if (data.hasMore) {
      return 'has-more';
    }
    return contentRows.length === 0 ? 'empty' : null;
  }

  function refreshActivity(): void {
    setIsNextPageRequested(false);
    setIsRefreshing(true);
    void activity
      .refreshItems()
      .catch(showErrorToast)
      .then(() => setIsRefreshing(false));
  }

  const status = getStatus();
  return {
    rows: status ? [...contentRows, { type: 'status', key: 'status', status }] : contentRows,
    isRefreshing,
    refreshActivity,
    loadNextPage: () => setIsNextPageRequested(true),
    retryLoad: () => (nextPage.isError ? nextPage.refetch() : refreshActivity()),
  };
}
