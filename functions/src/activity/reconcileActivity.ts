import { type Activity, DAY_MS } from '@fernday/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { Dependencies } from '../dependencies';

const ACTIVITY_TTL_MS = 90 * DAY_MS;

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
 * Makes the activity items about `refId` match `events`, and returns the events that were new. It
 * reads before it writes, so it must precede the other writes of `transaction`.
 */
export async function reconcileActivity(
  { clock, firestore }: Dependencies,
  transaction: Transaction,
  { refId, events, canCreate = () => true }: ExpectedActivity,
): Promise<ActivityEvent[]> {
  const activity = firestore.collection('activity');
  const { docs } = await transaction.get(activity.where('refId', '==', refId));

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
  const createdAt = clock.now();
  const expiresAt = new Date(createdAt.getTime() + ACTIVITY_TTL_MS);
  for (const event of newEvents) {
    const item = { ...event, readAt: null, createdAt, expiresAt };
    transaction.set(activity.doc(getActivityId(event)), item);
  }
  return newEvents;
}
