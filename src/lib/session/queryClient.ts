import { MINUTE_MS } from '@fernday/domain';
import { QueryClient } from '@tanstack/react-query';

import type { Services } from '@/lib/services';
import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import type { Unsubscribe } from '@/platform/subscription';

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

/** Refetches the stale and failed queries on screen after a reconnect or a return to the app. */
export function startQueryRefresh(
  { appState, network }: Pick<Services, 'appState' | 'network'>,
  queryClient: QueryClient,
): Unsubscribe {
  function refetchQueries(shouldRefetch: boolean): void {
    if (shouldRefetch) {
      void queryClient.refetchQueries({ type: 'active', stale: true });
    }
  }
  return combineUnsubscribes([
    appState.subscribe(refetchQueries),
    network.subscribe(refetchQueries),
  ]);
}
