import type { GlobeReportReason } from '@fernday/domain';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/app/useServices';
import { useSession } from '@/hooks/app/useSession';
import { useIsScreenVisible } from '@/hooks/device/useDeviceState';

const QUERY_KEY = ['globe', 'reportedPostIds'];

/** Refetches whenever the screen appears, because the user's other phone may have added a report. */
export function useReportedPostIds(): UseQueryResult<string[]> {
  const { repositories } = useServices();
  const { userId } = useSession();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => repositories.globe.listReportedPostIds(userId),
    enabled: useIsScreenVisible(),
    staleTime: 0,
  });
}

export function useReportPost(): (postId: string, reason: GlobeReportReason) => Promise<void> {
  const { globe } = useServices().repositories;
  const queryClient = useQueryClient();
  return async (postId, reason) => {
    await globe.reportPost(postId, reason);
    // A fetch that started before the report would overwrite the cache without `postId`.
    await queryClient.cancelQueries({ queryKey: QUERY_KEY });
    queryClient.setQueryData<string[]>(QUERY_KEY, postIds => postIds?.concat(postId));
  };
}
