import { type Activity, ACTIVITY_PAGE_SIZE, activitySchema, getErrorReason } from '@fernday/domain';
import {
  collection,
  doc,
  documentId,
  limit,
  orderBy,
  type Query,
  query,
  serverTimestamp,
  startAfter,
  where,
} from 'firebase/firestore';

import type { Unsubscribe } from '@/platform/subscription';

import type { FirebaseClients } from './firebaseClients';
import { commitTransaction, fetchDocuments } from './firestoreRequests';
import { observeQuery, type Observer } from './snapshotObserver';

export interface ActivityRepository {
  /** Reports the latest `maxCount` items, newest first. */
  subscribeToActivity(
    userId: string,
    maxCount: number,
    observer: Observer<Activity[]>,
  ): Unsubscribe;
  /** Returns the page that follows `lastItem`, or the first page when it is null. */
  listActivity(userId: string, lastItem: Activity | null): Promise<Activity[]>;
  /** Skips items that no longer exist. */
  markAsRead(activityIds: string[]): Promise<void>;
}

export function createActivityRepository({ firestore }: FirebaseClients): ActivityRepository {
  const activity = collection(firestore, 'activity');

  function createPageQuery(userId: string, lastItem: Activity | null, maxCount: number): Query {
    return query(
      activity,
      where('userId', '==', userId),
      orderBy('createdAt', 'desc'),
      orderBy(documentId(), 'desc'),
      ...(lastItem ? [startAfter(new Date(lastItem.createdAt), lastItem.id)] : []),
      limit(maxCount),
    );
  }

  async function markItemAsRead(activityId: string): Promise<void> {
    try {
      await commitTransaction(firestore, async transaction => {
        transaction.update(doc(activity, activityId), { readAt: serverTimestamp() });
      });
    } catch (error) {
      // The rules deny the update of an item that the server has deleted in the meantime.
      if (getErrorReason(error) !== 'permission-denied') {
        throw error;
      }
    }
  }

  return {
    subscribeToActivity: (userId, maxCount, observer) =>
      observeQuery(createPageQuery(userId, null, maxCount), activitySchema, observer),

    listActivity: (userId, lastItem) =>
      fetchDocuments(createPageQuery(userId, lastItem, ACTIVITY_PAGE_SIZE), activitySchema),

    async markAsRead(activityIds) {
      await Promise.all(activityIds.map(markItemAsRead));
    },
  };
}
