import type { GlobePost } from '@fernday/domain';
import { range } from 'es-toolkit/math/range';

import type { Unsubscribe } from '@/platform/subscription';
import type { GlobeRepository, PostQuery } from '@/repositories/globeRepository';
import type { Observer } from '@/repositories/snapshotObserver';

/**
 * A sample is split into shards by `samplingKey`, which is uniform in [0, 1). Firestore processes a
 * listener's whole result in one task, and on Hermes more than about 40 posts delay a touch.
 */
const SHARD_COUNT = 4;

export type SampleQuery = Pick<PostQuery, 'geohashes' | 'maxCount'>;
type ShardQuery = SampleQuery & Required<Pick<PostQuery, 'samplingKeyRange'>>;

function getShardQuery({ geohashes, maxCount }: SampleQuery, index: number): ShardQuery {
  return {
    geohashes,
    maxCount: Math.floor(maxCount / SHARD_COUNT),
    samplingKeyRange: { min: index / SHARD_COUNT, max: (index + 1) / SHARD_COUNT },
  };
}

export function listShardQueries(sampleQuery: SampleQuery): ShardQuery[] {
  return range(SHARD_COUNT).map(index => getShardQuery(sampleQuery, index));
}

/** False when `posts`, the result of `sampleQuery`, are known to be all posts in its area. */
export function isPartialSample(sampleQuery: SampleQuery, posts: readonly GlobePost[]): boolean {
  return listShardQueries(sampleQuery).some(
    ({ maxCount, samplingKeyRange: { min, max } }) =>
      posts.filter(post => post.samplingKey >= min && post.samplingKey <= max).length >= maxCount,
  );
}

/**
 * Reports the posts of all shards, once each has a result. A shard starts after the first result of
 * the previous one, because the server can answer concurrent listeners in a single snapshot.
 */
export function subscribeToSample(
  repository: Pick<GlobeRepository, 'subscribeToPosts'>,
  sampleQuery: SampleQuery,
  { onValue, onError }: Observer<GlobePost[]>,
): Unsubscribe {
  const shardResults: GlobePost[][] = [];
  const unsubscribes: Unsubscribe[] = [];

  function subscribeToShard(index: number): void {
    const unsubscribe = repository.subscribeToPosts(getShardQuery(sampleQuery, index), {
      onError,
      onValue(posts) {
        const isFirstResult = index === shardResults.length;
        shardResults[index] = posts;
        if (shardResults.length === SHARD_COUNT) {
          onValue(shardResults.flat());
        } else if (isFirstResult) {
          subscribeToShard(index + 1);
        }
      },
    });
    unsubscribes.push(unsubscribe);
  }

  subscribeToShard(0);
  return () => unsubscribes.forEach(unsubscribe => unsubscribe());
}
