import type { GlobePost } from '@fernday/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useSubscriptions } from '@/hooks/queries/useSubscriptions';
import { getRangeQuery } from '@/lib/globe/postQueries';
import { startListener } from '@/lib/tasks/listener';
import type { Unsubscribe } from '@/platform/subscription';

import { updateCachedPosts } from './useLivePosts';

type Page = readonly GlobePost[];

/** The current version of each post by id, or null for a withdrawn post. */
type PostUpdates = Record<string, GlobePost | null>;

function applyUpdates(posts: Page, updates: PostUpdates): GlobePost[] {
  return posts.filter(post => updates[post.id] !== null).map(post => updates[post.id] ?? post);
}

/**
 * Returns the posts of `pages` without those that have since been withdrawn. Each page has its own
 * listener, so that a new page does not read the earlier ones again. New posts are not inserted,
 * because they would shift the grid.
 */
export function useLivePages(
  pages: readonly Page[] | undefined,
  geohashes: readonly string[] | null,
): GlobePost[] | undefined {
  const services = useServices();
  const queryClient = useQueryClient();
  const [updates, setUpdates] = useState<PostUpdates>({});

  function startPageListener(page: Page): Unsubscribe {
    const rangeQuery = getRangeQuery(page, geohashes);
    return startListener<GlobePost[]>(services, {
      id: `globePosts/${JSON.stringify(rangeQuery)}`,
      subscribe: observer => services.repositories.globe.subscribeToPosts(rangeQuery, observer),
      onValue(posts) {
        const postsById = new Map(posts.map(post => [post.id, post]));
        const pageUpdates = Object.fromEntries(
          page.map(({ id }) => [id, postsById.get(id) ?? null]),
        );
        setUpdates(previousUpdates => ({ ...previousUpdates, ...pageUpdates }));
        // The map does not listen while the list covers it.
        updateCachedPosts(queryClient, cachedPosts => applyUpdates(cachedPosts, pageUpdates));
      },
    });
  }

  useSubscriptions(pages?.filter(page => page.length > 0) ?? [], startPageListener);

  return pages && applyUpdates(pages.flat(), updates);
}
