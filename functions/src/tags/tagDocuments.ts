import { parseMomentId } from '@fernday/domain';
import type { QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import type { Dependencies } from '../dependencies';

export async function readTagDocuments(
  { firestore }: Dependencies,
  transaction: Transaction,
  momentId: string,
): Promise<QueryDocumentSnapshot[]> {
  const tagQuery = firestore.collection('tags').where('momentId', '==', momentId);
  return (await transaction.get(tagQuery)).docs;
}

/**
 * Creates and deletes tag documents so that `snapshots`, the existing ones of `momentId`, match
 * `taggedUserIds`.
 */
export function reconcileTagDocuments(
  { clock, firestore }: Dependencies,
  transaction: Transaction,
  snapshots: QueryDocumentSnapshot[],
  { momentId, taggedUserIds }: { momentId: string; taggedUserIds: string[] },
): void {
  const missingUserIds = new Set(taggedUserIds);
  for (const snapshot of snapshots) {
    const isStillTagged = missingUserIds.delete(snapshot.get('taggedUserId'));
    if (!isStillTagged) {
      transaction.delete(snapshot.ref);
    }
  }
  for (const taggedUserId of missingUserIds) {
    transaction.set(firestore.doc(`tags/${momentId}_${taggedUserId}`), {
      momentId,
      taggedUserId,
      taggedById: parseMomentId(momentId).ownerId,
      createdAt: clock.now(),
    });
  }
}
