import type { GlobePost, GlobeReportReason } from '@fernday/domain';

import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import { createEmitter } from '@/lib/tasks/emitter';
import type { NetworkMonitor } from '@/platform/network';
import type { GlobeRepository, PostQuery } from '@/repositories/globeRepository';

import { assertOnline } from './fakeNetwork';
import type { FakeServer } from './fakeServer';
import { buildGlobePost } from './globePostFactory';

const SAMPLING_KEY_STEP = 0.001;

export interface FakeGlobeRepository extends GlobeRepository {
  /** The signed-in user's reports, by post id. */
  readonly reports: Map<string, GlobeReportReason>;
  /** Publishes a post with its media. By default posts sort in the order in which they are seeded. */
  seedPost(overrides?: Partial<GlobePost>): GlobePost;
  setOwnPostId(postId: string): void;
  withdrawPost(postId: string): void;
}

export function createFakeGlobeRepository(
  server: Pick<FakeServer, 'media'>,
  network: NetworkMonitor,
): FakeGlobeRepository {
  const posts = new Map<string, GlobePost>();
  const reports = new Map<string, GlobeReportReason>();
  const emitter = createEmitter<void>();
  let ownPostId: string | null = null;

  function selectPosts({
    geohashes,
    maxCount,
    afterSamplingKey = -1,
    samplingKeyRange: { min, max } = { min: 0, max: Infinity },
  }: PostQuery): GlobePost[] {
    return [...posts.values()]
      .filter(post => !geohashes || post.geohashPrefixes.some(cell => geohashes.includes(cell)))
      .filter(post => post.samplingKey > afterSamplingKey)
      .filter(post => post.samplingKey >= min && post.samplingKey <= max)
      .sort((left, right) => left.samplingKey - right.samplingKey)
      .slice(0, maxCount);
  }

  return {
    reports,

    seedPost(overrides) {
      const post = buildGlobePost({ samplingKey: posts.size * SAMPLING_KEY_STEP, ...overrides });
      server.media.set(post.mediaKey, 'media').set(post.thumbKey, 'thumbnail');
      posts.set(post.id, post);
      emitter.emit();
      return post;
    },

    setOwnPostId(postId) {
      ownPostId = postId;
    },

    withdrawPost(postId) {
      posts.delete(postId);
      emitter.emit();
    },

    async listPosts(postQuery) {
      assertOnline(network);
      return selectPosts(postQuery);
    },

    subscribeToPosts(postQuery, observer) {
      function reportPosts(): void {
        if (network.isOnline()) {
          observer.onValue(selectPosts(postQuery));
        }
      }
      reportPosts();
      return combineUnsubscribes([emitter.subscribe(reportPosts), network.subscribe(reportPosts)]);
    },

    async getPostCount() {
      assertOnline(network);
      return posts.size;
    },

    async findOwnPostId() {
      assertOnline(network);
      return ownPostId;
    },

    async listReportedPostIds() {
      assertOnline(network);
      return [...reports.keys()];
    },

    async reportPost(postId, reason) {
      assertOnline(network);
      reports.set(postId, reason);
    },
  };
}
