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
import { commitTransaction, fetchPage } from './firestoreRequests';
import { observeQuery, type Observer } from './snapshotObserver';

/** A malformed document becomes null, because it still counts towards the limit of its query. */
const readableActivitySchema = activitySchema.nullable().catch(null);

export interface LatestActivity {
  /** Newest first. */
  items: Activity[];
  /** False when no item is older than `items`. */
  hasMore: boolean;
}

export interface ActivityRepository {
  /** Reports the items among the latest `maxCount` documents. */
  subscribeToActivity(
    userId: string,
    maxCount: number,
    observer: Observer<LatestActivity>,
  ): Unsubscribe;
  /** Returns the page that follows `lastItem`, or the first page when it is null. */
  listActivity(userId: string, lastItem: Activity | null): Promise<Activity[]>;
  /** Skips items that no longer exist. */
  markAsRead(activityIds: string[]): Promise<void>;
}

export function createActivityRepository({ firestore }: FirebaseClients): ActivityRepository {
  const activity = collection(firestore, 'activity');

  function createOrderedQuery(userId: string, lastItem: Activity | null): Query {
    return query(
      activity,
      where('userId', '==', userId),
      orderBy('createdAt', 'desc'),
      orderBy(documentId(), 'desc'),
      ...(lastItem ? [startAfter(new Date(lastItem.createdAt), lastItem.id)] : []),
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
    subscribeToActivity: (userId, maxCount, { onValue, onError }) =>
      observeQuery(
        query(createOrderedQuery(userId, null), limit(maxCount)),
        readableActivitySchema,
        {
          onError,
          onValue: items =>
            onValue({
              items: items.filter(item => item !== null),
              hasMore: items.length === maxCount,
            }),
        },
      ),

    listActivity: (userId, lastItem) =>
      fetchPage(createOrderedQuery(userId, lastItem), activitySchema, ACTIVITY_PAGE_SIZE),

    async markAsRead(activityIds) {
      await Promise.all(activityIds.map(markItemAsRead));
    },
  };
}
