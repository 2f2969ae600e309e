import { buildGlobePost } from '@/testing/globePostFactory';

import { chainNearestPosts } from './postOrder';

function chainLongitudes(longitudes: number[]): number[] {
  const posts = longitudes.map(lon => buildGlobePost({ lon }));
  return chainNearestPosts(posts, posts[0]!).map(post => post.lon);
}

it('continues from each post to its nearest neighbour', () => {
  expect(chainLongitudes([0, -15, 20, 10, 0])).toEqual([0, 0, 10, 20, -15]);
});

it('crosses the antimeridian', () => {
  expect(chainLongitudes([175, 140, -175])).toEqual([175, -175, 140]);
});
