import type { CallableRequest } from '@fernday/domain';
import { FieldValue } from 'firebase-admin/firestore';

import type { Caller } from '../core/callers';
import type { Dependencies } from '../dependencies';
import { deleteCallerInvites } from './invites';
import { endFriendship, updateRelationship } from './relationship';

/**
 * Adds `userId` to the caller's `blockedUserIds`, and deletes any friendship or pending request
 * between the two users. It also deletes the caller's invites, because the invite page shows their
 * name without a sign-in, and a second account could accept them.
 */
export async function blockUser(
  dependencies: Dependencies,
  { userId }: CallableRequest<'blockUser'>,
  caller: Caller,
): Promise<void> {
  await updateRelationship(dependencies, caller.userId, userId, async relationship => {
    await deleteCallerInvites(relationship);
    endFriendship(relationship);
    relationship.transaction.update(relationship.caller.ref, {
      blockedUserIds: FieldValue.arrayUnion(userId),
    });
  });
}

export async function unblockUser(
  { firestore }: Dependencies,
  { userId }: CallableRequest<'unblockUser'>,
  caller: Caller,
): Promise<void> {
  await firestore
    .doc(`users/${caller.userId}`)
    .update({ blockedUserIds: FieldValue.arrayRemove(userId) });
}
