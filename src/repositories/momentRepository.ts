import {
  getMomentId,
  type LocalDate,
  type Moment,
  momentSchema,
  parseMomentId,
} from '@fernday/domain';
import * as full from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { z } from 'zod';

import type { Unsubscribe } from '@/platform/subscription';

import { callFunction } from './callFunction';
import type { FirebaseClients } from './firebaseClients';
import { commitTransaction, fetchDocument, fetchPage, fetchSnapshot } from './firestoreRequests';
import { toExactTimestamp } from './momentDocuments';
import {
  type CreateWritePlan,
  executeWritePlan,
  type WritePlan,
  type WriteResult,
} from './momentTransaction';
import { observeDocument, observeQuery, type Observer } from './snapshotObserver';

/** A restore or an import parses thousands of documents, which repays the compilation. */
const compiledMomentSchema = z.lazy(() => z.compile(momentSchema));

interface MomentPage {
  moments: Moment[];
  /** The `beforeDate` of the next page, or null after the last one. */
  nextBeforeDate: LocalDate | null;
}

/** Selects up to `maxCount` moments of `ownerId` whose `updatedAt` exceeds `updatedAfter`. */
export interface UpdateFilter {
  ownerId: string;
  updatedAfter: number;
  maxCount: number;
}

export interface LatestUpdates {
  moments: Moment[];
  /** `moments` has every update after this time. `maxCount` can have cut off others. */
  completeAfter: number;
}

/** The signed-in user's own moments. Every result comes from the server, never from a cache. */
export interface MomentRepository {
  /** Reads the moment and commits the write that `createPlan` derives from it, atomically. */
  writeMoment<Plan extends WritePlan>(
    momentId: string,
    createPlan: CreateWritePlan<Plan>,
  ): Promise<WriteResult<Plan>>;
  /** Resolves with null when `momentId` does not exist. */
  fetchMoment(momentId: string): Promise<Moment | null>;
  /** Resolves with the time on the server, which decides whether a moment is sealed. */
  fetchServerTime(): Promise<Date>;
  /** Resolves with the tags that the server accepted. */
  setTags(momentId: string, taggedUserIds: string[]): Promise<string[]>;
  /** Returns the greatest `updatedAt`, or 0 when `ownerId` has no moments. */
  getLastUpdateTime(ownerId: string): Promise<number>;
  /** Returns up to `pageSize` moments dated before `beforeDate`, newest first. */
  listMoments(ownerId: string, beforeDate: LocalDate, pageSize: number): Promise<MomentPage>;
  /** Returns the earliest updates, ordered by `updatedAt` and then by date, from after `lastMoment`. */
  listUpdates(filter: UpdateFilter, lastMoment?: Moment): Promise<Moment[]>;
  /** Reports the latest updates. Does not report deletions. */
  subscribeToUpdates(filter: UpdateFilter, observer: Observer<LatestUpdates>): Unsubscribe;
  subscribeToMoment(momentId: string, observer: Observer<Moment | null>): Unsubscribe;
}

/** Keeps the `updatedAt` of a malformed moment, because it counts towards the limit of a query. */
const updateSchema = momentSchema.or(momentSchema.pick({ updatedAt: true }));

function startAfterUpdate({ ownerId, localDate, updatedAt }: Moment): lite.QueryConstraint {
  return lite.startAfter(toExactTimestamp(lite, updatedAt), getMomentId(ownerId, localDate));
}

export function createMomentRepository({
  firestore,
  firestoreLite,
  functions,
}: FirebaseClients): MomentRepository {
  function createOwnerQuery(ownerId: string, ...constraints: lite.QueryConstraint[]): lite.Query {
    return lite.query(
      lite.collection(firestoreLite, 'moments'),
      lite.where('ownerId', '==', ownerId),
      ...constraints,
    );
  }

  return {
    writeMoment: (momentId, createPlan) =>
      commitTransaction(firestoreLite, transaction =>
        executeWritePlan(firestoreLite, transaction, momentId, createPlan),
      ),

    fetchMoment: momentId =>
      fetchDocument(lite.doc(firestoreLite, 'moments', momentId), momentSchema),

    async fetchServerTime() {
      const { timeMs } = await callFunction(functions, 'getServerTime', {});
      return new Date(timeMs);
    },

    async setTags(momentId, taggedUserIds) {
      const { localDate } = parseMomentId(momentId);
      const response = await callFunction(functions, 'setTags', { localDate, taggedUserIds });
      return response.taggedUserIds;
    },

    async getLastUpdateTime(ownerId) {
      const snapshot = await fetchSnapshot(
        createOwnerQuery(ownerId, lite.orderBy('updatedAt', 'desc'), lite.limit(1)),
      );
      return snapshot.docs[0]?.get('updatedAt').toMillis() ?? 0;
    },

    async listMoments(ownerId, beforeDate, pageSize) {
      const orderedQuery = createOwnerQuery(
        ownerId,
        lite.where('localDate', '<', beforeDate),
        lite.orderBy('localDate', 'desc'),
      );
      const moments = await fetchPage(orderedQuery, compiledMomentSchema, pageSize);
      return { moments, nextBeforeDate: moments[pageSize - 1]?.localDate ?? null };
    },

    listUpdates({ ownerId, updatedAfter, maxCount }, lastMoment) {
      const orderedQuery = createOwnerQuery(
        ownerId,
        lite.where('updatedAt', '>', toExactTimestamp(lite, updatedAfter)),
        lite.orderBy('updatedAt'),
        lite.orderBy(lite.documentId()),
        ...(lastMoment ? [startAfterUpdate(lastMoment)] : []),
      );
      return fetchPage(orderedQuery, compiledMomentSchema, maxCount);
    },

    subscribeToUpdates: ({ ownerId, updatedAfter, maxCount }, { onValue, onError }) =>
      observeQuery(
        full.query(
          full.collection(firestore, 'moments'),
          full.where('ownerId', '==', ownerId),
          full.where('updatedAt', '>', toExactTimestamp(full, updatedAfter)),
          full.orderBy('updatedAt', 'desc'),
          full.limit(maxCount),
        ),
        updateSchema,
        {
          onError,
          onValue: updates =>
            onValue({
              moments: updates.filter(update => 'localDate' in update),
              completeAfter: updates[maxCount - 1]?.updatedAt ?? updatedAfter,
            }),
        },
      ),

    subscribeToMoment: (momentId, observer) =>
      observeDocument(full.doc(firestore, 'moments', momentId), momentSchema, observer),
  };
}
