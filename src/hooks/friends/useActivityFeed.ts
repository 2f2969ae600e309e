import type { Activity } from '@fernday/domain';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useSession, useUser } from '@/hooks/app/useSession';
import { useIsOnline } from '@/hooks/device/useDeviceState';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { useToast } from '@/hooks/ui/useToast';

import { usePendingRequests } from './useFriends';
import { useUnreadMarks } from './useUnreadMarks';

export type FeedRow =
  | { type: 'request'; key: string; userId: string }
  | { type: 'activity'; key: string; item: Activity; isUnread: boolean }
  | { type: 'status'; key: string; status: FeedStatus };

export type FeedStatus = 'loading' | 'failed' | 'empty';

interface Feed {
  rows: FeedRow[];
  isRefreshing: boolean;
  refreshActivity(): void;
  loadNextPage(): void;
  retryLoad(): void;
}

/**
 * Returns request rows before activity rows, so that new activity never moves a request off screen.
 */
export function useActivityFeed(): Feed {
  const { activity } = useSession().friends;
  const { friendIds } = useUser();
  const { requesterIds } = usePendingRequests();
  const { showErrorToast } = useToast();
  const isOnline = useIsOnline();
  const { data, error } = useLiveQuery(activity.query);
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

  const contentRows = [
    ...requesterIds.map((userId): FeedRow => ({ type: 'request', key: userId, userId })),
    ...(data?.items ?? [])
      .filter(item => item.kind !== 'request' && friendIds.includes(item.actorId))
      .map((item): FeedRow => ({
        type: 'activity',
        key: item.id,
        item,
        isUnread: unreadIds.has(item.id),
      })),
  ];

  function getStatus(): FeedStatus | null {
    if (nextPage.isError || (data === undefined && (error !== null || !isOnline))) {
      return 'failed';
    }
    if (isNextPageRequested || data === undefined) {
      return 'loading';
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
    loadNextPage() {
      if (data?.hasMore && (status === null || status === 'empty')) {
        setIsNextPageRequested(true);
      }
    },
    retryLoad: () => (nextPage.isError ? nextPage.refetch() : refreshActivity()),
  };
}
