import { FRIENDS_LINK, getMomentLink, type Profile } from '@fernday/domain';
import { activityStrings, formatActivity, getDisplayName } from '@fernday/strings';
import type { Firestore, Query } from 'firebase-admin/firestore';

import type { Dependencies } from '../dependencies';
import { sendPushToUser } from '../push/sendPushToUser';
import type { ActivityEvent } from './reconcileActivity';

/**
 * Sends one push for each of `events`, and never rejects. The payload contains the name of `actor`
 * but no moment content, because it is displayed on the lock screen.
 */
export async function sendActivityPushes(
  dependencies: Dependencies,
  actor: Profile | null,
  events: ActivityEvent[],
): Promise<void> {
  await Promise.all(
    events.map(({ userId, actorId, kind, refId, thumbnail }) =>
      sendPushToUser(dependencies, userId, {
        id: `${actorId}:${kind}:${refId}`,
        channel: 'friends',
        title: formatActivity({ kind, thumbnail }, getDisplayName(actor)),
        body: activityStrings.pushBodies[kind],
        url: kind === 'posted' || kind === 'tagged' ? getMomentLink(refId) : FRIENDS_LINK,
      }),
    ),
  );
}

/** Selects the stored push messages that name `actorId`, by the prefix of their payload id. */
export function queryActorPushMessages(firestore: Firestore, actorId: string): Query {
  const idPrefix = `${actorId}:`;
  return firestore
    .collection('pushMessages')
    .where('payload.id', '>=', idPrefix)
    .where('payload.id', '<', `${idPrefix}\uf8ff`);
}
