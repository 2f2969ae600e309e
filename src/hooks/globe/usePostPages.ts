import type { GlobePost } from '@fernday/domain';
import { useInfiniteQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/app/useServices';
import { useNow } from '@/hooks/device/useClock';
import { useLoadNextPage } from '@/hooks/queries/useLoadNextPage';
import { selectVisiblePosts } from '@/lib/globe/visiblePosts';

import { useLivePages } from './useLivePages';
import { useCachedPosts } from './useLivePosts';
import { useReportedPostIds } from './useReports';

/** Each page has a listener, whose whole result Firestore processes in one task. */
const PAGE_SIZE = 40;

export interface PostPages {
  /** Undefined until there is something to show. */
  posts: GlobePost[] | undefined;
  error: Error | null;
  hasMorePosts: boolean;
  isLoadingMore: boolean;
  isRefreshing: boolean;
  loadNextPage(): void;
  refreshPosts(): void;
  retryLoad(): void;
}

/** Pages through every post in `geohashes`, or in the world when it is null. */
export function usePostPages(geohashes: readonly string[] | null): PostPages {
  const { repositories } = useServices();
  const now = useNow();
  const reports = useReportedPostIds();
  const worldSample = useCachedPosts('world');
  const pages = useInfiniteQuery({
    queryKey: ['globe', 'pages', geohashes],
    queryFn: ({ pageParam }) =>
      repositories.globe.listPosts({
        geohashes,
        maxCount: PAGE_SIZE,
        afterSamplingKey: pageParam,
      }),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: page => page[PAGE_SIZE - 1]?.samplingKey,
    // Cached pages would show withdrawn posts, and would all be refetched on the next mount.
    gcTime: 0,
  });

  const livePosts = useLivePages(pages.data?.pages, geohashes);
  // `worldSample` is a prefix of the same ordering, so it is shown while loading and offline.
  const loadedPosts = livePosts ?? (geohashes ? undefined : worldSample);

  function refreshPosts(): void {
    void pages.refetch();
    void reports.refetch();
  }

  return {
    posts: loadedPosts && reports.data && selectVisiblePosts(loadedPosts, reports.data, now),
    error: pages.error ?? reports.error,
    hasMorePosts: pages.hasNextPage,
    isLoadingMore: pages.isFetchingNextPage,
    isRefreshing: pages.isRefetching,
    loadNextPage: useLoadNextPage(pages),
    refreshPosts,
    retryLoad: pages.isFetchNextPageError ? () => pages.fetchNextPage() : refreshPosts,
  };
}
