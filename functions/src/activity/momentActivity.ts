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

/**
 * Returns the fields of `snapshot` from which activity items and tag documents are derived. The
 * trigger skips a write that changes none of them, such as a note edit or sealing.
 */
function getActivitySourceFields(snapshot: DocumentSnapshot): object {
  return {
    sharedThumbKey: isSharedSnapshot(snapshot) ? snapshot.get('thumbKey') : null,
    taggedUserIds: snapshot.get('taggedUserIds') ?? [],
  };
}

function listMomentEvents(momentId: string, moment: Moment, friendIds: string[]): ActivityEvent[] {
  const { ownerId, thumbKey, thumbHash, mediaType, taggedUserIds } = moment;
  const fields = {
    actorId: ownerId,
    refId: momentId,
    thumbnail: { thumbKey, thumbHash, mediaType },
  };
  const taggedFriendIds = friendIds.filter(userId => taggedUserIds.includes(userId));
  return [
    ...friendIds.map(userId => ({ ...fields, userId, kind: 'posted' as const })),
    ...taggedFriendIds.map(userId => ({ ...fields, userId, kind: 'tagged' as const })),
  ];
}

/** Sharing an imported moment, or one after its upload window, notifies nobody. */
function canCreateActivity(moment: Moment, now: Date): boolean {
  return !moment.importedFrom && now.getTime() <= moment.sealAt + LATE_UPLOAD_WINDOW_MS;
}

/**
 * Makes the activity items and tag documents of `momentId` match the stored moment. `posted` items
 * are created only when `isNewlyShared` is true and none exists, so a redelivered event creates
 * none for a friend who was added after the moment was shared.
 */
export async function reconcileMoment(
  dependencies: Dependencies,
  momentId: string,
  { isNewlyShared = true } = {},
): Promise<void> {
  const { clock, firestore } = dependencies;
  const momentRef = firestore.doc(`moments/${momentId}`);
  const ownerRef = firestore.doc(`users/${parseMomentId(momentId).ownerId}`);

  const { actor, pushEvents } = await firestore.runTransaction(async transaction => {
    const moment = momentSchema.safeParse((await transaction.get(momentRef)).data()).data;
    const owner = parseSnapshot(userSchema, await transaction.get(ownerRef));
    const tagSnapshots = await readTagDocuments(dependencies, transaction, momentId);
    const isShared = moment !== undefined && owner !== null && moment.visibility !== 'private';

    const events = await reconcileActivity(dependencies, transaction, {
      refId: momentId,
      events: isShared ? listMomentEvents(momentId, moment, owner.friendIds) : [],
      canCreate(kind, existingKinds) {
        const isFirstShare = isNewlyShared && !existingKinds.includes('posted');
        return (
          isShared && canCreateActivity(moment, clock.now()) && (kind === 'tagged' || isFirstShare)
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
    return { actor: owner, pushEvents: events };
  });
  await sendActivityPushes(dependencies, actor, pushEvents);
}

export async function syncMomentActivity(
  dependencies: Dependencies,
  { before, after }: DocumentChange,
): Promise<void> {
  if (!isDeepStrictEqual(getActivitySourceFields(before), getActivitySourceFields(after))) {
    await reconcileMoment(dependencies, after.id, { isNewlyShared: !isSharedSnapshot(before) });
  }
}
