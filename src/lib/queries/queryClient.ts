import { type ErrorReason, getErrorReason, MINUTE_MS } from '@fernday/domain';
import { notifyManager, QueryClient } from '@tanstack/react-query';

import type { Services } from '@/lib/services';
import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import { getRetryDelayMs } from '@/lib/tasks/retryDelay';
import type { Unsubscribe } from '@/platform/subscription';

/** The error reasons for which a retry of the same request can succeed. */
export const TRANSIENT_REASONS: ErrorReason[] = ['unreachable', 'server-error', 'unknown'];

/** Bounds the length of the render that follows, such as that of a grid whose thumbnails are cached. */
const MAX_NOTIFICATIONS_PER_TASK = 12;

const pendingNotifications: (() => void)[] = [];

// By default, each query notifies React in a task of its own. Every commit walks the tree from its
// root, so queries that settle together share one. The timers after the first find nothing to run.
notifyManager.setScheduler(notification => {
  pendingNotifications.push(notification);
  setTimeout(() => {
    pendingNotifications.splice(0, MAX_NOTIFICATIONS_PER_TASK).forEach(callback => callback());
  }, 0);
});

/** Requests run while offline and fail at once, so a screen shows its offline state, not a spinner. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: MINUTE_MS,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/**
 * Refetches the stale and failed queries on screen after a reconnect or a return to the app. A
 * transient failure is also retried with backoff, since the first request after a reconnect can fail.
 */
export function startQueryRefresh(
  { appState, network }: Pick<Services, 'appState' | 'network'>,
  queryClient: QueryClient,
): Unsubscribe {
  function refetchQueries(shouldRefetch: boolean): void {
    if (shouldRefetch) {
      void queryClient.refetchQueries({ type: 'active', stale: true });
    }
  }
  const jitter = Math.random();
  queryClient.setQueryDefaults([], {
    // Unlike `retry`, this leaves the error visible between two attempts.
    refetchInterval: ({ state }) =>
      state.error !== null &&
      TRANSIENT_REASONS.includes(getErrorReason(state.error)) &&
      network.isOnline() &&
      appState.isActive()
        ? getRetryDelayMs(state.errorUpdateCount, jitter)
        : false,
  });
  return combineUnsubscribes([
    appState.subscribe(refetchQueries),
    network.subscribe(refetchQueries),
  ]);
}
