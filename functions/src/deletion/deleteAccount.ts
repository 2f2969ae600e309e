import { FieldValue } from 'firebase-admin/firestore';

import type { SignedInCaller } from '../core/callers';
import { querySignInEmail } from '../core/documents';
import type { Dependencies } from '../dependencies';
import { deleteVisibleFriendData } from '../friends/deleteFriendData';
import { deleteAuthUser } from './deleteAuthUser';
import { deletePosts } from './deletionSteps';

/**
 * Revokes all access and releases the e-mail address, in one transaction. The rules deny writes by
 * `userId` once `users/{userId}` is deleted, and deny reads by a friend once `userId` is removed from
 * their `friendIds`.
 */
function revokeAccountAccess({ clock, firestore }: Dependencies, userId: string): Promise<void> {
  const now = clock.now();
  return firestore.runTransaction(async transaction => {
    const friends = await transaction.get(
      firestore.collection('users').where('friendIds', 'array-contains', userId),
    );
    const signInEmails = await transaction.get(querySignInEmail(firestore, userId));

    signInEmails.forEach(signInEmail => transaction.delete(signInEmail.ref));
    friends.forEach(friend =>
      transaction.update(friend.ref, { friendIds: FieldValue.arrayRemove(userId) }),
    );
    transaction.delete(firestore.doc(`users/${userId}`));
    transaction.delete(firestore.doc(`profiles/${userId}`));
    // `merge` keeps the `postIds` that a concurrent call has written.
    transaction.set(
      firestore.doc(`deletionJobs/${userId}`),
      { createdAt: now, nextRunAt: now },
      { merge: true },
    );
  });
}

/** Revokes access to the caller's account and queues a deletion job, which removes its data. */
export async function deleteAccount(
  dependencies: Dependencies,
  _request: unknown,
  { userId }: Pick<SignedInCaller, 'userId'>,
): Promise<void> {
  await revokeAccountAccess(dependencies, userId);

  // The deletion is now irreversible and the job repeats these steps, so the call must not fail.
  const logFailure = (error: unknown): void =>
    dependencies.logger.error(`A step of deleting ${userId} is deferred to its job`, error);
  await Promise.all([
    deleteAuthUser(dependencies, userId).catch(logFailure),
    deletePosts(dependencies, userId).catch(logFailure),
    deleteVisibleFriendData(dependencies, userId).catch(logFailure),
  ]);
}
