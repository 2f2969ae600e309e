import { type GlobePost, globePostSchema, type GlobeReportReason } from '@fernday/domain';
import {
  collection,
  doc,
  limit,
  orderBy,
  type Query,
  query,
  startAfter,
  where,
} from 'firebase/firestore';
import { z } from 'zod';

import type { Unsubscribe } from '@/platform/subscription';

import { callFunction } from './callFunction';
import type { FirebaseClients } from './firebaseClients';
import { fetchDocument, fetchDocuments, fetchPage } from './firestoreRequests';
import { observeQuery, type Observer } from './snapshotObserver';

const postSchema = globePostSchema.extend({ id: z.string() });
const statsSchema = z.object({ postCount: z.number() });
const reportSchema = z.object({ globePostId: z.string() });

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
  subscribeToPosts(postQuery: PostQuery, observer: Observer<GlobePost[]>): Unsubscribe;
  /** Returns the number of posts in the world, which can be a few minutes old. */
  getPostCount(): Promise<number>;
  listReportedPostIds(userId: string): Promise<string[]>;
  reportPost(postId: string, reason: GlobeReportReason): Promise<void>;
}

export function createGlobeRepository({ firestore, functions }: FirebaseClients): GlobeRepository {
  function createOrderedQuery({ geohashes, afterSamplingKey }: PostQuery): Query {
    return query(
      collection(firestore, 'globePosts'),
      ...(geohashes ? [where('geohashPrefixes', 'array-contains-any', geohashes)] : []),
      orderBy('samplingKey'),
      ...(afterSamplingKey === undefined ? [] : [startAfter(afterSamplingKey)]),
    );
  }

  return {
    listPosts: postQuery =>
      fetchPage(createOrderedQuery(postQuery), postSchema, postQuery.maxCount),

    subscribeToPosts: (postQuery, observer) =>
      observeQuery(
        query(createOrderedQuery(postQuery), limit(postQuery.maxCount)),
        postSchema,
        observer,
      ),

    async getPostCount() {
      const stats = await fetchDocument(doc(firestore, 'globeStats/current'), statsSchema);
      return stats?.postCount ?? 0;
    },

    async listReportedPostIds(userId) {
      const reportQuery = query(
        collection(firestore, 'reports'),
        where('reporterId', '==', userId),
        where('kind', '==', 'globe-post'),
      );
      const reports = await fetchDocuments(reportQuery, reportSchema);
      return reports.map(report => report.globePostId);
    },

    reportPost: (postId, reason) => callFunction(functions, 'reportGlobePost', { postId, reason }),
  };
}
