import type { Activity } from '@fernday/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/app/useServices';
import { useSession, useUser } from '@/hooks/app/useSession';
import { useIsOnline } from '@/hooks/device/useDeviceState';
import { usePendingRequests } from '@/hooks/friends/useFriends';
import { useToast } from '@/hooks/ui/useToast';
import { requireNetwork } from '@/lib/friends/requireNetwork';

import { useUnreadMarks } from './useUnreadMarks';

export type FeedRow =
  | { type: 'request'; key: string; userId: string }
  | { type: 'activity'; key: string; item: Activity; isUnread: boolean }
  | { type: 'status'; key: string; status: FeedStatus };

export type FeedStatus = 'loading' | 'failed' | 'empty';

interface Feed {
  rows: FeedRow[];
  isRefreshing: boolean;
  refresh(): void;
  loadNextPage(): void;
  retry(): void;
}

/** Pending requests come first, so that newer activity never pushes one out of sight. */
export function useActivityFeed(): Feed {
  const { network } = useServices();
  const { activity } = useSession().friends;
  const { friendIds } = useUser();
  const { requesterIds } = usePendingRequests();
  const { showErrorToast } = useToast();
  const isOnline = useIsOnline();
  const { value, error } = useStore(activity.store);
  const unreadIds = useUnreadMarks();
  const nextPage = useMutation({
    mutationFn: () => requireNetwork(network, activity.loadNextPage),
  });
  // RefreshControl stops its spinner unless `refreshing` is true in the very next render.
  const [isRefreshing, setIsRefreshing] = useState(false);

  const contentRows = [
    ...requesterIds.map((userId): FeedRow => ({ type: 'request', key: userId, userId })),
    ...(value?.items ?? [])
      .filter(item => item.kind !== 'request' && friendIds.includes(item.actorId))
      .map((item): FeedRow => ({
        type: 'activity',
        key: item.id,
        item,
        isUnread: unreadIds.has(item.id),
      })),
  ];

  function getStatus(): FeedStatus | null {
    if (nextPage.isError || (value === null && (error !== null || !isOnline))) {
      return 'failed';
    }
    if (nextPage.isPending || value === null) {
      return 'loading';
    }
    return contentRows.length === 0 ? 'empty' : null;
  }

  function refresh(): void {
    nextPage.reset();
    setIsRefreshing(true);
    void requireNetwork(network, activity.refreshItems)
      .catch(showErrorToast)
      .then(() => setIsRefreshing(false));
  }

  const status = getStatus();
  return {
    rows: status ? [...contentRows, { type: 'status', key: 'status', status }] : contentRows,
    isRefreshing,
    refresh,
    loadNextPage() {
      if (value?.hasMore && (status === null || status === 'empty')) {
        nextPage.mutate();
      }
    },
    retry: () => (nextPage.isError ? nextPage.mutate() : refresh()),
  };
}
