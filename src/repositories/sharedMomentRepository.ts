import {
  AppError,
  type LocalDate,
  type Moment,
  momentSchema,
  STORY_PAGE_SIZE,
} from '@fernday/domain';
import { collection, doc, orderBy, type Query, query, startAfter, where } from 'firebase/firestore';

import type { Unsubscribe } from '@/platform/subscription';

import { callFunction } from './callFunction';
import type { FirebaseClients } from './firebaseClients';
import { fetchDocuments, fetchPage } from './firestoreRequests';
import { observeDocument, observeQuery, type Observer } from './snapshotObserver';

const SHARED_VISIBILITIES = ['friends', 'globe'];

/** Other users' moments, as far as the signed-in user may see them. */
export interface SharedMomentRepository {
  /** Returns the moments that seal after `now`, in no order. */
  listTodayMoments(friendIds: string[], now: Date): Promise<Moment[]>;
  /** Reports the moments that seal after `now`, in no order. `friendIds` must not be empty. */
  subscribeToTodayMoments(
    friendIds: string[],
    now: Date,
    observer: Observer<Moment[]>,
  ): Unsubscribe;
  /** Fails with `permission-denied` once the moment is deleted or private. */
  subscribeToMoment(momentId: string, observer: Observer<Moment>): Unsubscribe;
  /** Returns one page of the moments dated before `beforeDate`, newest first. */
  listStoryMoments(ownerId: string, beforeDate: LocalDate | null): Promise<Moment[]>;
  removeOwnTag(momentId: string): Promise<void>;
}

/** Another user's phone wrote the document, so a malformed one counts as missing. */
const readableMomentSchema = momentSchema.nullable().catch(null);

export function createSharedMomentRepository({
  firestore,
  functions,
}: FirebaseClients): SharedMomentRepository {
  const moments = collection(firestore, 'moments');

  /** One query for each visibility: 25 owners times 2 visibilities exceed the 30 disjunctions. */
  function createTodayQueries(friendIds: string[], now: Date): Query[] {
    return SHARED_VISIBILITIES.map(visibility =>
      query(
        moments,
        where('ownerId', 'in', friendIds),
        where('visibility', '==', visibility),
        where('sealAt', '>', now),
      ),
    );
  }

  return {
    async listTodayMoments(friendIds, now) {
      const queries = friendIds.length > 0 ? createTodayQueries(friendIds, now) : [];
      const requests = queries.map(todayQuery => fetchDocuments(todayQuery, momentSchema));
      return (await Promise.all(requests)).flat();
    },

    subscribeToTodayMoments(friendIds, now, { onValue, onError }) {
      const queries = createTodayQueries(friendIds, now);
      const results = new Map<Query, Moment[]>();
      const unsubscribes = queries.map(todayQuery =>
        observeQuery(todayQuery, momentSchema, {
          onError,
          onValue(result) {
            results.set(todayQuery, result);
            if (results.size === queries.length) {
              onValue([...results.values()].flat());
            }
          },
        }),
      );
      return () => unsubscribes.forEach(unsubscribe => unsubscribe());
    },

    subscribeToMoment: (momentId, { onValue, onError }) =>
      observeDocument(doc(moments, momentId), readableMomentSchema, {
        onError,
        onValue(moment) {
          if (moment) {
            onValue(moment);
          } else {
            onError(new AppError('permission-denied', `moments/${momentId} is not readable`));
          }
        },
      }),

    listStoryMoments: (ownerId, beforeDate) =>
      fetchPage(
        query(
          moments,
          where('ownerId', '==', ownerId),
          where('visibility', 'in', SHARED_VISIBILITIES),
          orderBy('localDate', 'desc'),
          ...(beforeDate === null ? [] : [startAfter(beforeDate)]),
        ),
        momentSchema,
        STORY_PAGE_SIZE,
      ),

    removeOwnTag: momentId => callFunction(functions, 'removeOwnTag', { momentId }),
  };
}
