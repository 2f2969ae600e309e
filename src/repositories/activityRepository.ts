import { type Activity, activitySchema } from '@fernday/domain';
import {
  collection,
  doc,
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  type Query,
  query,
  type QuerySnapshot,
  runTransaction,
  serverTimestamp,
  startAfter,
  where,
} from 'firebase/firestore';

import type { Unsubscribe } from '@/platform/subscription';

import type { FirebaseClients } from './firebaseClients';
import { throwAppError } from './firebaseErrors';
import { observeQuery, type Observer } from './snapshotObserver';

export const ACTIVITY_PAGE_SIZE = 20;

export interface ActivityRepository {
  /** Reports the first page, newest first. */
  subscribeToActivity(userId: string, observer: Observer<Activity[]>): Unsubscribe;
  /** Returns the page that follows `lastItem`, or the first page when it is null. */
  listActivity(userId: string, lastItem: Activity | null): Promise<Activity[]>;
  markAsRead(activityIds: string[]): Promise<void>;
}

function parseActivity({ docs }: QuerySnapshot): Activity[] {
  return docs.map(snapshot => activitySchema.parse({ ...snapshot.data(), id: snapshot.id }));
}

export function createActivityRepository({ firestore }: FirebaseClients): ActivityRepository {
  const activity = collection(firestore, 'activity');

  function createPageQuery(userId: string, lastItem: Activity | null): Query {
    return query(
      activity,
      where('userId', '==', userId),
      orderBy('createdAt', 'desc'),
      orderBy(documentId(), 'desc'),
      ...(lastItem ? [startAfter(new Date(lastItem.createdAt), lastItem.id)] : []),
      limit(ACTIVITY_PAGE_SIZE),
    );
  }

  return {
    subscribeToActivity: (userId, observer) =>
      observeQuery(createPageQuery(userId, null), parseActivity, observer),

    listActivity: (userId, lastItem) =>
      getDocsFromServer(createPageQuery(userId, lastItem)).then(parseActivity, throwAppError),

    markAsRead: activityIds =>
      runTransaction(
        firestore,
        async transaction => {
          for (const activityId of activityIds) {
            transaction.update(doc(activity, activityId), { readAt: serverTimestamp() });
          }
        },
        { maxAttempts: 1 },
      ).catch(throwAppError),
  };
}
