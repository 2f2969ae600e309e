// `signInEmails/{encoded address}` decides which account an address signs in to. The auth user cannot:
// any session, even a revoked one, can ask the Authentication API to change its `email` or delete it.

import { randomUUID } from 'node:crypto';

import type { Auth, UserIdentifier } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import { getSignInEmailRef, querySignInEmail } from '../core/documents';
import type { Dependencies } from '../dependencies';

/**
 * Gives `email` to `userId`, unless another account has it or `userId` is deleted. Resolves with the id
 * of that other account, or else with `userId`.
 */
function reserveEmail(firestore: Firestore, userId: string, email: string): Promise<string> {
  const emailRef = getSignInEmailRef(firestore, email);
  return firestore.runTransaction(async transaction => {
    const reservation = await transaction.get(emailRef);
    const deletionJob = await transaction.get(firestore.doc(`deletionJobs/${userId}`));
    if (!reservation.exists && !deletionJob.exists) {
      transaction.create(emailRef, { userId, email });
    }
    return reservation.get('userId') ?? userId;
  });
}

/**
 * Moves an address from the custom claim `signInEmail`, where release 1 stored it, to `signInEmails`.
 * Does nothing unless the auth user `identifier` has that claim and the same `email`.
 */
export async function migrateSignInEmail(
  { auth, firestore }: Dependencies,
  identifier: UserIdentifier,
): Promise<void> {
  const [authUser] = (await auth.getUsers([identifier])).users;
  if (authUser?.email && authUser.email === authUser.customClaims?.signInEmail) {
    await reserveEmail(firestore, authUser.uid, authUser.email);
    await auth.setCustomUserClaims(authUser.uid, null);
  }
}

export async function readSignInEmail(dependencies: Dependencies, userId: string): Promise<string> {
  await migrateSignInEmail(dependencies, { uid: userId });
  const [reservation] = (await querySignInEmail(dependencies.firestore, userId).get()).docs;
  if (!reservation) {
    throw new Error(`signInEmails has no document with userId ${userId}`);
  }
  return reservation.get('email');
}

/** Returns the id of the account that `email` signs in to, or null. */
export async function findUserId(
  dependencies: Dependencies,
  email: string,
): Promise<string | null> {
  await migrateSignInEmail(dependencies, { email });
  const reservation = await getSignInEmailRef(dependencies.firestore, email).get();
  return reservation.get('userId') ?? null;
}

/** Creates or updates the auth user `userId`, and removes `email` from any other auth user. */
async function writeAuthUser(auth: Auth, userId: string, email: string): Promise<void> {
  const { users } = await auth.getUsers([{ uid: userId }, { email }]);
  const ownUser = users.find(({ uid }) => uid === userId);
  const otherUserId = users.find(({ uid }) => uid !== userId)?.uid;

  if (otherUserId) {
    await auth.updateUser(otherUserId, {
      email: `${otherUserId}@unassigned.invalid`,
      emailVerified: false,
    });
  }
  if (!ownUser) {
    await auth.createUser({ uid: userId, email, emailVerified: true });
  } else if (ownUser.email !== email) {
    await auth.updateUser(userId, { email, emailVerified: true });
  }
}

/** Returns the user id for the verified address `email`, and creates or restores its auth user. */
export async function findOrCreateUserId(
  dependencies: Dependencies,
  email: string,
): Promise<string> {
  const { auth, firestore } = dependencies;
  const userId =
    (await findUserId(dependencies, email)) ?? (await reserveEmail(firestore, randomUUID(), email));
  await writeAuthUser(auth, userId, email);
  return userId;
}

/** Changes the address of `userId`. After a failure, the previous address still signs in. */
export async function setSignInEmail(
  dependencies: Dependencies,
  userId: string,
  email: string,
): Promise<void> {
  const { auth, firestore } = dependencies;
  const previousEmail = await readSignInEmail(dependencies, userId);
  if (email !== previousEmail) {
    await writeAuthUser(auth, userId, email);
    await firestore
      .batch()
      .delete(getSignInEmailRef(firestore, previousEmail), { exists: true })
      .create(getSignInEmailRef(firestore, email), { userId, email })
      .commit();
  }
}
