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
 * Returns the user id for the verified address `email`, and creates the auth user if necessary. A
 * client can set any `email` on its own auth user through the Authentication API, so an existing
 * user is returned only when its `signInEmail` claim matches and its account is not deleted.
 * Otherwise `email` is removed from that user and assigned to a new one.
 */
export async function findOrCreateUserId(
  { auth, firestore }: Dependencies,
  email: string,
): Promise<string> {
  const [existingUser] = (await auth.getUsers([{ email }])).users;
  if (existingUser) {
    const { uid, customClaims } = existingUser;
    if (customClaims?.signInEmail === email && !(await isAccountDeleted(firestore, uid))) {
      return uid;
    }
    await auth.updateUser(uid, { email: `${uid}@unassigned.invalid`, emailVerified: false });
  }
  const userId = randomUUID();
  await createAuthUser(auth, userId, email);
  return userId;
}
