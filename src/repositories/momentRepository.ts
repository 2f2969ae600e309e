import { type LocalDate, type Moment, momentSchema, parseMomentId } from '@fernday/domain';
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
import {
  addMomentWrite,
  type MomentWrite,
  parseMomentSnapshot,
  toExactTimestamp,
} from './momentDocuments';

export interface WritePlan {
  /** Null leaves the document unchanged. */
  write: MomentWrite | null;
}

/** The signed-in user's own moments. Every result comes from the server, never from a cache. */
export interface MomentRepository {
  /**
   * Reads the moment and commits the write that `createPlan` derives from it, atomically. Resolves
   * with the plan and the moment as it was before the write.
   */
  writeMoment<Plan extends WritePlan>(
    momentId: string,
    createPlan: (moment: Moment | null) => Plan,
  ): Promise<{ previousMoment: Moment | null; plan: Plan }>;
  /** Resolves with the tags that the server accepted. */
  setTags(momentId: string, taggedUserIds: string[]): Promise<string[]>;
  /** Returns the greatest `updatedAt`, or 0 when `ownerId` has no moments. */
  getLastUpdateTime(ownerId: string): Promise<number>;
  /** Returns up to `pageSize` moments dated before `beforeDate`, newest first. */
  listMoments(ownerId: string, beforeDate: LocalDate, pageSize: number): Promise<Moment[]>;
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

function parseMoments(snapshot: QuerySnapshot): Moment[] {
  return snapshot.docs.map(document => momentSchema.parse(document.data()));
}

export function createMomentRepository({
  firestore,
  functions,
}: FirebaseClients): MomentRepository {
  function createOwnerQuery(ownerId: string, ...constraints: QueryConstraint[]): Query {
    return query(collection(firestore, 'moments'), where('ownerId', '==', ownerId), ...constraints);
  }

  function readMoments(ownerId: string, ...constraints: QueryConstraint[]): Promise<Moment[]> {
    const ownerQuery = createOwnerQuery(ownerId, ...constraints);
    return getDocsFromServer(ownerQuery).then(parseMoments).catch(throwAppError);
  }

  return {
    writeMoment: (momentId, createPlan) =>
      runTransaction(
        firestore,
        async transaction => {
          const momentRef = doc(firestore, 'moments', momentId);
          const previousMoment = parseMomentSnapshot(await transaction.get(momentRef));
          const plan = createPlan(previousMoment);
          if (plan.write) {
            addMomentWrite(transaction, momentRef, plan.write);
          }
          return { previousMoment, plan };
        },
        // The sync queue has its own backoff.
        { maxAttempts: 1 },
      ).catch(throwAppError),

    async setTags(momentId, taggedUserIds) {
      const { localDate } = parseMomentId(momentId);
      const response = await callFunction(functions, 'setTags', { localDate, taggedUserIds });
      return response.taggedUserIds;
    },

    async getLastUpdateTime(ownerId) {
      const [moment] = await readMoments(ownerId, orderBy('updatedAt', 'desc'), limit(1));
      return moment?.updatedAt ?? 0;
    },

    listMoments: (ownerId, beforeDate, pageSize) =>
      readMoments(
        ownerId,
        where('localDate', '<', beforeDate),
        orderBy('localDate', 'desc'),
        limit(pageSize),
      ),

    subscribeToUpdates: (ownerId, updatedAfter, listener, onError) =>
      onSnapshot(
        createOwnerQuery(ownerId, where('updatedAt', '>', toExactTimestamp(updatedAfter))),
        LISTEN_OPTIONS,
        snapshot => {
          if (!snapshot.metadata.fromCache) {
            listener(parseMoments(snapshot));
          }
        },
        error => onError(toAppError(error)),
      ),

    subscribeToMoment: (momentId, listener, onError) =>
      onSnapshot(
        doc(firestore, 'moments', momentId),
        LISTEN_OPTIONS,
        snapshot => {
          if (!snapshot.metadata.fromCache) {
            listener(parseMomentSnapshot(snapshot));
          }
        },
        error => onError(toAppError(error)),
      ),
  };
}
