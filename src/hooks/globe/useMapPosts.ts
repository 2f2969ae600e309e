import type { GlobePost } from '@fernday/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useNow } from '@/hooks/device/useClock';
import { useIsScreenVisible } from '@/hooks/device/useDeviceState';
import { getViewportQuery, WORLD_QUERY } from '@/lib/globe/postQueries';
import { isPartialSample } from '@/lib/globe/postSample';
import type { Viewport } from '@/lib/globe/viewport';
import { selectVisiblePosts } from '@/lib/globe/visiblePosts';

import { useLivePosts } from './useLivePosts';
import { useReportedPostIds } from './useReports';

export interface MapPosts {
  posts: GlobePost[];
  /** The number of posts in the world, or null until the first result. */
  totalCount: number | null;
  /** True when there can be more posts than the map loads. */
  isPartial: boolean;
  error: Error | null;
  retryLoad(): void;
}

/**
 * Loads a sample of the world and, if that leaves posts out, a denser sample of `viewport`. The result
 * also includes `selectedPost`.
 */
export function useMapPosts(viewport: Viewport, selectedPost: GlobePost | null): MapPosts {
  const { globe } = useServices().repositories;
  const now = useNow();
  const isScreenVisible = useIsScreenVisible();
  const reports = useReportedPostIds();
  const worldSample = useLivePosts('world', WORLD_QUERY, isScreenVisible);
  const isPartial = isPartialSample(WORLD_QUERY, worldSample.posts ?? []);
  const viewportSample = useLivePosts(
    'viewport',
    getViewportQuery(viewport),
    isScreenVisible && isPartial,
  );
  const { data: serverCount = 0 } = useQuery({
    queryKey: ['globe', 'postCount'],
    queryFn: () => globe.getPostCount(),
    enabled: isPartial && isScreenVisible,
  });
  const error = worldSample.error ?? viewportSample.error ?? reports.error;

  function retryLoad(): void {
    worldSample.restartListener();
    viewportSample.restartListener();
    void reports.refetch();
  }

  // A new array makes the map cluster its posts and render its markers again.
  const posts = useMemo(() => {
    // Rendering before `reports.data` loads would briefly show posts that the user has reported.
    if (!worldSample.posts || !reports.data) {
      return null;
    }
    const viewportPosts = isPartial ? (viewportSample.posts ?? []) : [];
    const loadedPosts = viewportPosts.concat(worldSample.posts, selectedPost ?? []);
    return selectVisiblePosts(loadedPosts, reports.data, now);
  }, [isPartial, now, reports.data, selectedPost, viewportSample.posts, worldSample.posts]);

  if (!posts) {
    return { posts: [], totalCount: null, isPartial, error, retryLoad };
  }
  const totalCount = isPartial ? Math.max(serverCount, posts.length) : posts.length;
  return { posts, totalCount, isPartial, error, retryLoad };
}
