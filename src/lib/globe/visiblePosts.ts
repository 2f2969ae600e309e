import type { GlobePost } from '@fernday/domain';

/** Drops duplicates, reported posts, and expired posts that a late job has not removed yet. */
export function selectVisiblePosts(
  posts: readonly GlobePost[],
  reportedPostIds: readonly string[],
  now: Date,
): GlobePost[] {
  const postsById = new Map(posts.map(post => [post.id, post]));
  return [...postsById.values()].filter(
    post => !reportedPostIds.includes(post.id) && now.getTime() < post.expiresAt,
  );
}
