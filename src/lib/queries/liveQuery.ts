import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { Unsubscribe } from '@/platform/subscription';

/** An entry of the query cache that a listener writes. Components read it with `useLiveQuery`. */
export interface LiveQuery<Data> {
  queryKey: QueryKey;
  /** Returns undefined until the server has answered once on this phone. */
  getData(): Data | undefined;
  /** Also clears the error. */
  setData(data: Data): void;
  setError(error: Error): void;
  subscribe(listener: () => void): Unsubscribe;
}

export function createLiveQuery<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
): LiveQuery<Data> {
  const queryCache = queryClient.getQueryCache();
  const query = queryCache.build<Data>(queryClient, { queryKey, gcTime: Infinity });
  return {
    queryKey,
    getData: () => query.state.data,
    // A live query never goes stale. With a constant `updatedAt`, equal data is not stored again.
    setData: data => void query.setData(data, { updatedAt: 0, manual: false }),
    setError: error => query.setState({ error }),
    subscribe: listener =>
      queryCache.subscribe(
        event => event.query === query && event.type === 'updated' && listener(),
      ),
  };
}
