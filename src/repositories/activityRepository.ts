import { type Activity, ACTIVITY_PAGE_SIZE, activitySchema } from '@fernday/domain';
import * as full from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';

import type { Unsubscribe } from '@/platform/subscription';

import type { FirebaseClients, QuerySdk } from './firebaseClients';
import { rethrowUnlessReason } from './firebaseErrors';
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
  /** Reports the latest `maxCount` items of kind `tagged`, newest first. */
  subscribeToTags(userId: string, maxCount: number, observer: Observer<Activity[]>): Unsubscribe;
  /** Returns the page that follows `lastItem`, or the first page when it is null. */
  listActivity(userId: string, lastItem: Activity | null): Promise<Activity[]>;
  /** Skips items that no longer exist. */
  markAsRead(activityIds: string[]): Promise<void>;
}

function createOrderedQuery(sdk: QuerySdk, database: lite.Firestore, userId: string): lite.Query {
  return sdk.query(
    sdk.collection(database, 'activity'),
    sdk.where('userId', '==', userId),
    sdk.orderBy('createdAt', 'desc'),
    sdk.orderBy(sdk.documentId(), 'desc'),
  );
}

export function createActivityRepository({
  firestore,
  firestoreLite,
}: FirebaseClients): ActivityRepository {
  async function markItemAsRead(activityId: string): Promise<void> {
    try {
      await commitTransaction(firestoreLite, async transaction => {
        transaction.update(lite.doc(firestoreLite, 'activity', activityId), {
          readAt: lite.serverTimestamp(),
        });
      });
    } catch (error) {
      // The rules deny the update of an item that the server has deleted in the meantime.
      rethrowUnlessReason(error, 'permission-denied');
    }
  }

  return {
    subscribeToActivity: (userId, maxCount, { onValue, onError }) =>
      observeQuery(
        full.query(createOrderedQuery(full, firestore, userId), full.limit(maxCount)),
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

    subscribeToTags: (userId, maxCount, observer) =>
      observeQuery(
        full.query(
          createOrderedQuery(full, firestore, userId),
          full.where('kind', '==', 'tagged'),
          full.limit(maxCount),
        ),
        activitySchema,
        observer,
      ),

    listActivity: (userId, lastItem) =>
      fetchPage(
        lite.query(
          createOrderedQuery(lite, firestoreLite, userId),
          ...(lastItem ? [lite.startAfter(new Date(lastItem.createdAt), lastItem.id)] : []),
        ),
        activitySchema,
        ACTIVITY_PAGE_SIZE,
      ),

    async markAsRead(activityIds) {
      await Promise.all(activityIds.map(markItemAsRead));
    },
  };
}
