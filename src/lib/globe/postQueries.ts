import { getGeohash, type GlobePost, MAX_GEOHASH_LENGTH } from '@fernday/domain';
import { bboxes } from 'ngeohash';

import type { PostQuery } from '@/repositories/globeRepository';

import type { SampleQuery } from './postSample';
import { listViewportBounds, type Viewport } from './viewport';

/** Firestore's limit on the values of an `array-contains-any` filter. */
const MAX_GEOHASH_COUNT = 30;

/** The largest limit that the rules allow. */
const MAX_QUERY_SIZE = 300;

/** With the post count, the user's reports and the open post, the samples stay under 300 reads. */
const WORLD_SAMPLE_SIZE = 100;
const VIEWPORT_SAMPLE_SIZE = 160;

export const WORLD_QUERY: SampleQuery = { geohashes: null, maxCount: WORLD_SAMPLE_SIZE };

function listCoveringGeohashes(viewport: Viewport, geohashLength: number): string[] {
  const geohashes = listViewportBounds(viewport).flatMap(({ south, west, north, east }) =>
    bboxes(south, west, north, east, geohashLength),
  );
  return [...new Set(geohashes)].sort();
}

/** Returns a query over the smallest cells that cover `viewport`. A short pan gives an equal one. */
export function getViewportQuery(viewport: Viewport): SampleQuery {
  let geohashes: string[] | null = null;
  for (let length = 1; length <= MAX_GEOHASH_LENGTH; length++) {
    const smallerCells = listCoveringGeohashes(viewport, length);
    if (smallerCells.length > MAX_GEOHASH_COUNT) {
      break;
    }
    geohashes = smallerCells;
  }
  return { geohashes, maxCount: VIEWPORT_SAMPLE_SIZE };
}

/**
 * Returns the geohashes of `posts`. A query for them also finds the posts that the sample omitted.
 */
export function listAreaGeohashes(posts: readonly GlobePost[]): string[] {
  return [...new Set(posts.map(getGeohash))].slice(0, MAX_GEOHASH_COUNT);
}

/** Returns a query for every post from the first to the last of `posts`, which must not be empty. */
export function getRangeQuery(
  posts: readonly GlobePost[],
  geohashes: PostQuery['geohashes'],
): PostQuery {
  const keys = posts.map(post => post.samplingKey);
  const samplingKeyRange = { min: Math.min(...keys), max: Math.max(...keys) };
  return { geohashes, maxCount: MAX_QUERY_SIZE, samplingKeyRange };
}
