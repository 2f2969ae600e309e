import { type Activity, DAY_MS, MINUTE_MS } from '@fernday/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { Dependencies } from '../dependencies';
import { type NotificationLog, readNotificationLog, recordNotifications } from './notificationLog';

const ACTIVITY_TTL_MS = 90 * DAY_MS;

/** A phone sends "Share and tag" as two requests. A tag within this time belongs to the share. */
const SHARE_AND_TAG_WINDOW_MS = MINUTE_MS;

export type ActivityEvent = Pick<Activity, 'userId' | 'actorId' | 'kind' | 'refId' | 'thumbnail'>;

interface ExpectedActivity {
  refId: string;
  events: ActivityEvent[];
  /**
   * Returns whether a missing item of `kind` is created. Existing items are kept in either case.
   */
  canCreate?(kind: Activity['kind'], existingKinds: Activity['kind'][]): boolean;
}

/** The id is deterministic, so a redelivered trigger event creates no duplicate item. */
function getActivityId({ userId, kind, refId }: ActivityEvent): string {
  return `${userId}_${kind}_${refId}`;
}

/**
 * Filters `events` so that "Share and tag" sends each user one push: their `tagged` event replaces their
 * `posted` event, or is dropped when `posted` was sent within `SHARE_AND_TAG_WINDOW_MS`.
 */
function mergeShareAndTag(
  events: ActivityEvent[],
  log: NotificationLog,
  now: Date,
): ActivityEvent[] {
  const taggedUserIds = events.filter(({ kind }) => kind === 'tagged').map(({ userId }) => userId);
  return events.filter(({ kind, userId }) => {
    if (kind === 'tagged') {
      const shareTime = log.getNotificationTime(userId, 'posted');
      return !shareTime || now.getTime() - shareTime.getTime() >= SHARE_AND_TAG_WINDOW_MS;
    }
    return !taggedUserIds.includes(userId);
  });
}

/**
 * Makes the activity items about `refId` match `events`, and returns the events that need a push. It
 * reads before it writes, so it must precede the other writes of `transaction`.
 */
export async function reconcileActivity(
  dependencies: Dependencies,
  transaction: Transaction,
  { refId, events, canCreate = () => true }: ExpectedActivity,
): Promise<ActivityEvent[]> {
  const { clock, firestore } = dependencies;
  const activity = firestore.collection('activity');
  const { docs } = await transaction.get(activity.where('refId', '==', refId));
  const log = await readNotificationLog(dependencies, transaction, refId);

  for (const snapshot of docs) {
    const event = events.find(candidate => getActivityId(candidate) === snapshot.id);
    if (!event) {
      transaction.delete(snapshot.ref);
    } else if (event.thumbnail?.thumbKey !== snapshot.get('thumbnail.thumbKey')) {
      transaction.update(snapshot.ref, { thumbnail: event.thumbnail });
    }
  }

  const existingIds = new Set(docs.map(snapshot => snapshot.id));
  const existingKinds = docs.map(snapshot => snapshot.get('kind'));
  const newEvents = events.filter(
    event => !existingIds.has(getActivityId(event)) && canCreate(event.kind, existingKinds),
  );
  const now = clock.now();
  const expiresAt = new Date(now.getTime() + ACTIVITY_TTL_MS);
  for (const event of newEvents) {
    // A recreated item keeps its position in the feed, and does not count as unread again.
    const notifiedAt = log.getNotificationTime(event.userId, event.kind);
    const item = { ...event, readAt: notifiedAt, createdAt: notifiedAt ?? now, expiresAt };
    transaction.set(activity.doc(getActivityId(event)), item);
  }
  const unnotifiedEvents = newEvents.filter(
    ({ userId, kind }) => !log.getNotificationTime(userId, kind),
  );
  recordNotifications(dependencies, transaction, refId, unnotifiedEvents);
  return mergeShareAndTag(unnotifiedEvents, log, now);
}
