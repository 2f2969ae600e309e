import { AppError, type GlobePost, globePostSchema, type GlobeReportReason } from '@fernday/domain';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  type Query,
  query,
  type QuerySnapshot,
  startAfter,
  where,
} from 'firebase/firestore';

import type { Unsubscribe } from '@/platform/subscription';

import { callFunction } from './callFunction';
import type { FirebaseClients } from './firebaseClients';
import { throwAppError, toAppError } from './firebaseErrors';

/** Selects posts in `samplingKey` order, so the first `maxCount` are a random sample. */
export interface PostQuery {
  /** At most 30 cells, or null for the whole world. */
  geohashes: readonly string[] | null;
  maxCount: number;
  afterSamplingKey?: number;
}

export interface GlobeRepository {
  /** The result includes expired posts that the server has not removed yet. */
  listPosts(postQuery: PostQuery): Promise<GlobePost[]>;
  /** After an `unreachable` error it keeps trying; any other error ends the subscription. */
  subscribeToPosts(
    postQuery: PostQuery,
    listener: (posts: GlobePost[]) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
  /** Returns the number of posts in the world, which can be a few minutes old. */
  getPostCount(): Promise<number>;
  listReportedPostIds(userId: string): Promise<string[]>;
  reportPost(postId: string, reason: GlobeReportReason): Promise<void>;
}

function parsePosts({ docs }: QuerySnapshot): GlobePost[] {
  return docs.map(snapshot => ({ ...globePostSchema.parse(snapshot.data()), id: snapshot.id }));
}

export function createGlobeRepository({ firestore, functions }: FirebaseClients): GlobeRepository {
  function buildQuery({ geohashes, maxCount, afterSamplingKey }: PostQuery): Query {
    return query(
      collection(firestore, 'globePosts'),
      ...(geohashes ? [where('geohashPrefixes', 'array-contains-any', geohashes)] : []),
      orderBy('samplingKey'),
      ...(afterSamplingKey === undefined ? [] : [startAfter(afterSamplingKey)]),
      limit(maxCount),
    );
  }

  return {
    listPosts: postQuery =>
      getDocsFromServer(buildQuery(postQuery)).then(parsePosts).catch(throwAppError),

    subscribeToPosts: (postQuery, listener, onError) =>
      onSnapshot(
        buildQuery(postQuery),
        { includeMetadataChanges: true },
        snapshot => {
          if (!snapshot.metadata.fromCache) {
            listener(parsePosts(snapshot));
          } else if (snapshot.empty) {
            // This is how the SDK reports that it cannot connect. It does not mean an empty globe.
            onError(new AppError('unreachable', 'The globePosts listener is offline'));
          }
        },
        error => onError(toAppError(error)),
      ),

    async getPostCount() {
      const stats = await getDocFromServer(doc(firestore, 'globeStats/current')).catch(
        throwAppError,
      );
      return stats.get('postCount') ?? 0;
    },

    async listReportedPostIds(userId) {
      const reports = query(
        collection(firestore, 'reports'),
        where('reporterId', '==', userId),
        where('kind', '==', 'globe-post'),
      );
      const { docs } = await getDocsFromServer(reports).catch(throwAppError);
      return docs.map(report => report.get('globePostId'));
    },

    reportPost: (postId, reason) => callFunction(functions, 'reportGlobePost', { postId, reason }),
  };
}
