import { type LocalDate, type Moment, parseMomentId } from '@fernday/domain';
import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  type Query,
  query,
  type QueryConstraint,
  type QuerySnapshot,
  runTransaction,
  where,
} from 'firebase/firestore';

import type { Unsubscribe } from '@/platform/subscription';

import { callFunction } from './callFunction';
import type { FirebaseClients } from './firebaseClients';
import { throwAppError, toAppError } from './firebaseErrors';
import { parseMomentQuery, parseMomentSnapshot, toExactTimestamp } from './momentDocuments';
import {
  type CreateWritePlan,
  executeWritePlan,
  type WritePlan,
  type WriteResult,
} from './momentTransaction';

interface MomentPage {
  moments: Moment[];
  /** The `beforeDate` of the next page, or null after the last one. */
  nextBeforeDate: LocalDate | null;
}

/** The signed-in user's own moments. Every result comes from the server, never from a cache. */
export interface MomentRepository {
  /** Reads the moment and commits the write that `createPlan` derives from it, atomically. */
  writeMoment<Plan extends WritePlan>(
    momentId: string,
    createPlan: CreateWritePlan<Plan>,
  ): Promise<WriteResult<Plan>>;
  /** Resolves with the tags that the server accepted. */
  setTags(momentId: string, taggedUserIds: string[]): Promise<string[]>;
  /** Returns the greatest `updatedAt`, or 0 when `ownerId` has no moments. */
  getLastUpdateTime(ownerId: string): Promise<number>;
  /** Returns up to `pageSize` moments dated before `beforeDate`, newest first. */
  listMoments(ownerId: string, beforeDate: LocalDate, pageSize: number): Promise<MomentPage>;
  /** Reports the moments whose `updatedAt` exceeds `updatedAfter`. Does not report deletions. */
  subscribeToUpdates(
    ownerId: string,
    updatedAfter: number,
    listener: (moments: Moment[]) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
  subscribeToMoment(
    momentId: string,
    listener: (moment: Moment | null) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
}

/** Without this option, a cached result that the server then confirms raises no second event. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

export function createMomentRepository({
  firestore,
  functions,
}: FirebaseClients): MomentRepository {
  function createOwnerQuery(ownerId: string, ...constraints: QueryConstraint[]): Query {
    return query(collection(firestore, 'moments'), where('ownerId', '==', ownerId), ...constraints);
  }

  function runQuery(ownerId: string, ...constraints: QueryConstraint[]): Promise<QuerySnapshot> {
    return getDocsFromServer(createOwnerQuery(ownerId, ...constraints)).catch(throwAppError);
  }

  return {
    writeMoment: (momentId, createPlan) =>
      runTransaction(
        firestore,
        transaction => executeWritePlan(firestore, transaction, momentId, createPlan),
        // The sync queue has its own backoff.
        { maxAttempts: 1 },
      ).catch(throwAppError),

    async setTags(momentId, taggedUserIds) {
      const { localDate } = parseMomentId(momentId);
      const response = await callFunction(functions, 'setTags', { localDate, taggedUserIds });
      return response.taggedUserIds;
    },

    async getLastUpdateTime(ownerId) {
      const snapshot = await runQuery(ownerId, orderBy('updatedAt', 'desc'), limit(1));
      return snapshot.docs[0]?.get('updatedAt').toMillis() ?? 0;
    },

    async listMoments(ownerId, beforeDate, pageSize) {
      const snapshot = await runQuery(
        ownerId,
        where('localDate', '<', beforeDate),
        orderBy('localDate', 'desc'),
        limit(pageSize),
      );
      const nextBeforeDate = snapshot.docs[pageSize - 1]?.get('localDate') ?? null;
      return { moments: parseMomentQuery(snapshot), nextBeforeDate };
    },

    subscribeToUpdates: (ownerId, updatedAfter, listener, onError) =>
      onSnapshot(
        createOwnerQuery(ownerId, where('updatedAt', '>', toExactTimestamp(updatedAfter))),
        LISTEN_OPTIONS,
        snapshot => {
          if (!snapshot.metadata.fromCache) {
            listener(parseMomentQuery(snapshot));
          }
        },
        error => onError(toAppError(error)),
      ),

    subscribeToMoment: (momentId, listener, onError) =>
      onSnapshot(
        doc(firestore, 'moments', momentId),
        LISTEN_OPTIONS,
        snapshot => {
          try {
            if (!snapshot.metadata.fromCache) {
              listener(parseMomentSnapshot(snapshot));
            }
          } catch (error) {
            onError(toAppError(error));
          }
        },
        error => onError(toAppError(error)),
      ),
  };
}
