import { isDeepStrictEqual } from 'node:util';

import {
  LATE_UPLOAD_WINDOW_MS,
  type Moment,
  momentSchema,
  parseMomentId,
  userSchema,
} from '@fernday/domain';
import { type DocumentSnapshot, FieldValue } from 'firebase-admin/firestore';

import type { DocumentChange } from '../core/defineTrigger';
import { parseSnapshot } from '../core/documents';
import type { Dependencies } from '../dependencies';
import { readTagDocuments, reconcileTagDocuments } from '../tags/tagDocuments';
import { sendActivityPushes } from './activityPushes';
import { type ActivityEvent, reconcileActivity } from './reconcileActivity';

function isSharedSnapshot(snapshot: DocumentSnapshot): boolean {
  return snapshot.exists && snapshot.get('visibility') !== 'private';
}

/** Returns what activity and tags derive from, so that other edits and sealing cost no reads. */
function getRelevantFields(snapshot: DocumentSnapshot): object {
  return {
    sharedThumbKey: isSharedSnapshot(snapshot) ? snapshot.get('thumbKey') : null,
    taggedUserIds: snapshot.get('taggedUserIds') ?? [],
  };
}

function listMomentEvents(momentId: string, moment: Moment, friendIds: string[]): ActivityEvent[] {
  const { ownerId, thumbKey, thumbHash, taggedUserIds } = moment;
  const fields = { actorId: ownerId, refId: momentId, thumbnail: { thumbKey, thumbHash } };
  const taggedFriendIds = friendIds.filter(userId => taggedUserIds.includes(userId));
  return [
    ...friendIds.map(userId => ({ ...fields, userId, kind: 'posted' as const })),
    ...taggedFriendIds.map(userId => ({ ...fields, userId, kind: 'tagged' as const })),
  ];
}

/** A late upload is announced, but an old moment whose visibility changes is not. */
function isRecent(moment: Moment, now: Date): boolean {
  return now.getTime() <= moment.sealAt + LATE_UPLOAD_WINDOW_MS;
}

/**
 * Derives a moment's activity items and tag documents from its current state. It is announced once,
 * when it is shared, so a later event does not present it as new to a friend added in between.
 */
export async function reconcileMoment(
  dependencies: Dependencies,
  momentId: string,
  { isNewlyShared = true } = {},
): Promise<void> {
  const { clock, firestore } = dependencies;
  const momentRef = firestore.doc(`moments/${momentId}`);
  const ownerRef = firestore.doc(`users/${parseMomentId(momentId).ownerId}`);

  const { actor, newEvents } = await firestore.runTransaction(async transaction => {
    const moment = momentSchema.safeParse((await transaction.get(momentRef)).data()).data;
    const owner = parseSnapshot(userSchema, await transaction.get(ownerRef));
    const tagSnapshots = await readTagDocuments(dependencies, transaction, momentId);
    const isShared = moment !== undefined && owner !== null && moment.visibility !== 'private';

    const createdEvents = await reconcileActivity(dependencies, transaction, {
      refId: momentId,
      events: isShared ? listMomentEvents(momentId, moment, owner.friendIds) : [],
      canCreate(kind, existingKinds) {
        const isFirstAnnouncement = isNewlyShared && !existingKinds.includes('posted');
        return (
          isShared && isRecent(moment, clock.now()) && (kind === 'tagged' || isFirstAnnouncement)
        );
      },
    });
    reconcileTagDocuments(dependencies, transaction, tagSnapshots, {
      momentId,
      taggedUserIds: isShared ? moment.taggedUserIds : [],
    });
    if (moment?.visibility === 'private' && moment.taggedUserIds.length > 0) {
      transaction.update(momentRef, { taggedUserIds: [], updatedAt: FieldValue.serverTimestamp() });
    }
    return { actor: owner, newEvents: createdEvents };
  });
  await sendActivityPushes(dependencies, actor, newEvents);
}

export async function syncMomentActivity(
  dependencies: Dependencies,
  { before, after }: DocumentChange,
): Promise<void> {
  if (!isDeepStrictEqual(getRelevantFields(before), getRelevantFields(after))) {
    await reconcileMoment(dependencies, after.id, { isNewlyShared: !isSharedSnapshot(before) });
  }
}
