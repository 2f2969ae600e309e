import { buildGlobePost } from '@/testing/globePostFactory';

import { selectVisiblePosts } from './visiblePosts';

const post = buildGlobePost();
const beforeExpiry = new Date(post.expiresAt - 1);

it('returns a post once when two samples contain it', () => {
  expect(selectVisiblePosts([post, { ...post }], [], beforeExpiry)).toEqual([post]);
});

it('drops a reported post', () => {
  expect(selectVisiblePosts([post], [post.id], beforeExpiry)).toEqual([]);
});

it('drops a post from its expiry on', () => {
  expect(selectVisiblePosts([post], [], new Date(post.expiresAt))).toEqual([]);
});
