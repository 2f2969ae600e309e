import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { LiveQuery } from '@/lib/queries/liveQuery';

/** Reads a query that one of the session's listeners writes. It sends no request. */
export function useLiveQuery<Data>({
  queryKey,
}: LiveQuery<Data>): Pick<UseQueryResult<Data>, 'data' | 'error'> {
  return useQuery<Data>({ queryKey, queryFn: skipToken });
}
