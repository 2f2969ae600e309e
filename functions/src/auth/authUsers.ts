import { randomUUID } from 'node:crypto';

import type { Auth } from 'firebase-admin/auth';

import { isAccountDeleted } from '../core/documents';
import type { Dependencies } from '../dependencies';

/** Records `email` in the claim `signInEmail`, which a client cannot change, unlike the address. */
export async function createAuthUser(auth: Auth, userId: string, email: string): Promise<void> {
  await auth.createUser({ uid: userId, email, emailVerified: true });
  await auth.setCustomUserClaims(userId, { signInEmail: email });
}

/**
 * Returns the user id of `email`, whose owner has just entered a correct code.
 *
 * Authentication's own API lets a client put any address on its user. Returning that user would put
 * the owner's journal in somebody else's account, so it loses the address, as a deleted one does.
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
