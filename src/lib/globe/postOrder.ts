import type { GlobePost } from '@fernday/domain';
import { minBy } from 'es-toolkit/array/minBy';

import { getWrappedOffset, projectCoordinates } from './mercator';

/** Bounds the quadratic search, which runs when a card opens. */
const MAX_CHAIN_LENGTH = 100;

/** Returns `firstPost`, then repeatedly the nearest remaining post, so that each step is short. */
export function chainNearestPosts(posts: readonly GlobePost[], firstPost: GlobePost): GlobePost[] {
  const chain = [firstPost];
  const candidates = posts
    .filter(post => post.id !== firstPost.id)
    .map(post => ({ post, ...projectCoordinates(post) }));
  let point = projectCoordinates(firstPost);

  while (chain.length < MAX_CHAIN_LENGTH) {
    const nearest = minBy(candidates, ({ x, y }) =>
      Math.hypot(getWrappedOffset(point.x, x), y - point.y),
    );
    if (!nearest) {
      break;
    }
    candidates.splice(candidates.indexOf(nearest), 1);
    chain.push(nearest.post);
    point = nearest;
  }
  return chain;
}
