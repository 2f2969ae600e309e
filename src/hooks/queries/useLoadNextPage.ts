import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/**
 * Returns a function that requests the next page of `query`. The request stays pending through a
 * refetch or a failure, because a list reports only once that its end is reached.
 */
export function useLoadNextPage(query: UseInfiniteQueryResult<InfiniteData<unknown>>): () => void {
  const { data, fetchNextPage, hasNextPage, isError, isFetching } = query;
  const [requestedPageCount, setRequestedPageCount] = useState(0);
  const pageCount = data?.pages.length ?? 0;

  useEffect(() => {
    if (pageCount < requestedPageCount && hasNextPage && !isFetching && !isError) {
      void fetchNextPage();
    }
  }, [fetchNextPage, hasNextPage, isError, isFetching, pageCount, requestedPageCount]);

  return () => setRequestedPageCount(pageCount + 1);
}
