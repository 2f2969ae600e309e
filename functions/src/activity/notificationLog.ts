import { type Activity, DAY_MS } from '@fernday/domain';
import { groupBy, mapValues } from 'es-toolkit';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { deleteDocuments, updateDocuments } from '../core/paging';
import type { Dependencies } from '../dependencies';

// `notificationLogs/{refId}` records who has been notified of a moment or friendship. It outlives the
// activity items, which are deleted whenever their cause is withdrawn.

/** The time for which an entry suppresses another notification of its kind. */
const ENTRY_TTL_MS = 30 * DAY_MS;

type Notification = Pick<Activity, 'userId' | 'actorId' | 'kind'>;

export interface NotificationLog {
  /** Returns when `userId` was notified of `kind`, or null when not within `ENTRY_TTL_MS`. */
  getNotificationTime(userId: string, kind: Activity['kind']): Date | null;
}

export async function readNotificationLog(
  { clock, firestore }: Dependencies,
  transaction: Transaction,
  refId: string,
): Promise<NotificationLog> {
  const snapshot = await transaction.get(firestore.doc(`notificationLogs/${refId}`));
  return {
    getNotificationTime(userId, kind) {
      const time: Date | undefined = snapshot.get(`notifiedAt.${userId}.${kind}`)?.toDate();
      return time && clock.now().getTime() < time.getTime() + ENTRY_TTL_MS ? time : null;
    },
  };
}

/** Adds `notifications`, which must have the same `actorId`, to the log of `refId` in one write. */
export function recordNotifications(
  { clock, firestore }: Dependencies,
  transaction: Transaction,
  refId: string,
  notifications: Notification[],
): void {
  const [first] = notifications;
  if (!first) {
    return;
  }
  const now = clock.now();
  const isFriendship = first.kind === 'request' || first.kind === 'accepted';
  const timesByUserId = mapValues(
    groupBy(notifications, ({ userId }) => userId),
    group => Object.fromEntries(group.map(({ kind }) => [kind, now])),
  );
  transaction.set(
    firestore.doc(`notificationLogs/${refId}`),
    {
      // The users whose id is part of `refId`.
      partyIds: isFriendship ? [first.actorId, first.userId] : [first.actorId],
      recipientIds: FieldValue.arrayUnion(...Object.keys(timesByUserId)),
      // Clears the entries of `actorId`, so that an `accepted` entry from an earlier friendship does
      // not suppress the acceptance of their new request.
      notifiedAt: { ...timesByUserId, [first.actorId]: FieldValue.delete() },
      expiresAt: new Date(now.getTime() + ENTRY_TTL_MS),
    },
    { merge: true },
  );
}

/** Deletes the logs about `userId`, and their entries in the logs about other users. */
export async function deleteNotificationLogs(firestore: Firestore, userId: string): Promise<void> {
  const logs = firestore.collection('notificationLogs');
  await deleteDocuments(logs.where('partyIds', 'array-contains', userId));
  await updateDocuments(logs.where('recipientIds', 'array-contains', userId), {
    recipientIds: FieldValue.arrayRemove(userId),
    [`notifiedAt.${userId}`]: FieldValue.delete(),
  });
}
