import {
  type GlobePost,
  globePostSchema,
  type GlobeReportReason,
  type LocalDate,
} from '@fernday/domain';
import * as full from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { z } from 'zod';

import type { Unsubscribe } from '@/platform/subscription';

import { callFunction } from './callFunction';
import type { FirebaseClients, QuerySdk } from './firebaseClients';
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
  /** Both bounds are inclusive. */
  samplingKeyRange?: { min: number; max: number };
}

export interface GlobeRepository {
  /** The result includes expired posts that the server has not removed yet. */
  listPosts(postQuery: PostQuery): Promise<GlobePost[]>;
  subscribeToPosts(postQuery: PostQuery, observer: Observer<GlobePost[]>): Unsubscribe;
  /** Returns the number of posts in the world, which can be a few minutes old. */
  getPostCount(): Promise<number>;
  /** Returns the id of the post of the user's moment of `localDate`, or null when it has none. */
  findOwnPostId(localDate: LocalDate): Promise<string | null>;
  listReportedPostIds(userId: string): Promise<string[]>;
  reportPost(postId: string, reason: GlobeReportReason): Promise<void>;
}

function createOrderedQuery(
  sdk: QuerySdk,
  database: lite.Firestore,
  { geohashes, afterSamplingKey, samplingKeyRange: range }: PostQuery,
): lite.Query {
  return sdk.query(
    sdk.collection(database, 'globePosts'),
    ...(geohashes ? [sdk.where('geohashPrefixes', 'array-contains-any', geohashes)] : []),
    ...(range
      ? [sdk.where('samplingKey', '>=', range.min), sdk.where('samplingKey', '<=', range.max)]
      : []),
    sdk.orderBy('samplingKey'),
    ...(afterSamplingKey === undefined ? [] : [sdk.startAfter(afterSamplingKey)]),
  );
}

export function createGlobeRepository({
  firestore,
  firestoreLite,
  functions,
}: FirebaseClients): GlobeRepository {
  return {
    listPosts: postQuery =>
      fetchPage(createOrderedQuery(lite, firestoreLite, postQuery), postSchema, postQuery.maxCount),

    subscribeToPosts: (postQuery, observer) =>
      observeQuery(
        full.query(createOrderedQuery(full, firestore, postQuery), full.limit(postQuery.maxCount)),
        postSchema,
        observer,
      ),

    async getPostCount() {
      const stats = await fetchDocument(lite.doc(firestoreLite, 'globeStats/current'), statsSchema);
      return stats?.postCount ?? 0;
    },

    async findOwnPostId(localDate) {
      const { postId } = await callFunction(functions, 'findOwnGlobePost', { localDate });
      return postId;
    },

    async listReportedPostIds(userId) {
      const reportQuery = lite.query(
        lite.collection(firestoreLite, 'reports'),
        lite.where('reporterId', '==', userId),
        lite.where('kind', '==', 'globe-post'),
      );
      const reports = await fetchDocuments(reportQuery, reportSchema);
      return reports.map(report => report.globePostId);
    },

    reportPost: (postId, reason) => callFunction(functions, 'reportGlobePost', { postId, reason }),
  };
}
