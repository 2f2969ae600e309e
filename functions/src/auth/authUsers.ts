import { randomUUID } from 'node:crypto';

import type { Auth, UserRecord } from 'firebase-admin/auth';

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

/** `nextSignInEmail` is set only during `setSignInEmail`, or after it was interrupted. */
function getSignInEmail({ email, customClaims }: UserRecord): string {
  return email && email === customClaims?.nextSignInEmail ? email : customClaims?.signInEmail;
}

export async function readSignInEmail(auth: Auth, userId: string): Promise<string> {
  return getSignInEmail(await auth.getUser(userId));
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
  if (!authUser || getSignInEmail(authUser) !== email) {
    return null;
  }
  return (await isAccountDeleted(firestore, authUser.uid)) ? null : authUser.uid;
}

/** Removes `email`, which must sign in to no other account, from any auth user but `userId`. */
async function releaseEmail(auth: Auth, userId: string, email: string): Promise<void> {
  const [authUser] = (await auth.getUsers([{ email }])).users;
  if (authUser && authUser.uid !== userId) {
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
  await releaseEmail(dependencies.auth, userId, email);
  await createAuthUser(dependencies.auth, userId, email);
  return userId;
}

/**
 * Changes the address of `userId`. The address and the claims cannot be written atomically, so the
 * claims name both addresses in between: after a failure at any step, exactly one still signs in.
 */
export async function setSignInEmail(auth: Auth, userId: string, email: string): Promise<void> {
  await releaseEmail(auth, userId, email);
  const signInEmail = await readSignInEmail(auth, userId);
  await auth.setCustomUserClaims(userId, { signInEmail, nextSignInEmail: email });
  await auth.updateUser(userId, { email, emailVerified: true });
  await auth.setCustomUserClaims(userId, { signInEmail: email });
}
