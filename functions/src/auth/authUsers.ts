import { randomUUID } from 'node:crypto';

import type { Auth } from 'firebase-admin/auth';

import { isAccountDeleted } from '../core/documents';
import type { Dependencies } from '../dependencies';

/**
 * Creates the auth user with `email` in the custom claim `signInEmail`. A client can change the
 * `email` property of its auth user, but not a custom claim.
 */
export async function createAuthUser(auth: Auth, userId: string, email: string): Promise<void> {
  await auth.createUser({ uid: userId, email, emailVerified: true });
  await auth.setCustomUserClaims(userId, { signInEmail: email });
}

/**
 * Returns the id of the account that `email` signs in to, or null. A client can set any `email` on
 * its own auth user through the Authentication API, so the `signInEmail` claim must match as well.
 */
export async function findUserId(
  { auth, firestore }: Dependencies,
  email: string,
): Promise<string | null> {
  const [authUser] = (await auth.getUsers([{ email }])).users;
  if (authUser?.customClaims?.signInEmail !== email) {
    return null;
  }
  return (await isAccountDeleted(firestore, authUser.uid)) ? null : authUser.uid;
}

/** Removes `email`, for which `findUserId` returned null, from the auth user that holds it. */
async function releaseEmail(auth: Auth, email: string): Promise<void> {
  const [authUser] = (await auth.getUsers([{ email }])).users;
  if (authUser) {
    const { uid } = authUser;
    await auth.updateUser(uid, { email: `${uid}@unassigned.invalid`, emailVerified: false });
  }
}

/** Returns the user id for the verified address `email`, and creates the auth user if necessary. */
export async function findOrCreateUserId(
  dependencies: Dependencies,
  email: string,
): Promise<string> {
  const existingUserId = await findUserId(dependencies, email);
  if (existingUserId) {
    return existingUserId;
  }
  const userId = randomUUID();
  await releaseEmail(dependencies.auth, email);
  await createAuthUser(dependencies.auth, userId, email);
  return userId;
}
