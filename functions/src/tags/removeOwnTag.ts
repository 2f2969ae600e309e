import { type CallableRequest, momentSchema } from '@fernday/domain';
import { FieldValue } from 'firebase-admin/firestore';

import type { Caller } from '../core/callers';
import { parseSnapshot } from '../core/documents';
import type { Dependencies } from '../dependencies';

/**
 * Removes the caller's tag from `momentId`. It also succeeds when the tag or the moment does not
 * exist, so the response reveals neither.
 */
export function removeOwnTag(
  { firestore }: Dependencies,
  { momentId }: CallableRequest<'removeOwnTag'>,
  { userId }: Caller,
): Promise<void> {
  const momentRef = firestore.doc(`moments/${momentId}`);
  return firestore.runTransaction(async transaction => {
    const moment = parseSnapshot(momentSchema, await transaction.get(momentRef));
    if (moment?.taggedUserIds.includes(userId)) {
      transaction.update(momentRef, {
        taggedUserIds: FieldValue.arrayRemove(userId),
        untaggedUserIds: FieldValue.arrayUnion(userId),
        updatedAt: FieldValue.serverTimestamp(),
      });
    }
  });
}
