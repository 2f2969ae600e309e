import { FirebaseAuthError } from 'firebase-admin/auth';

import type { Dependencies } from '../dependencies';

/** Invalidates every refresh token of `userId`. Idempotent. */
export async function deleteAuthUser({ auth }: Dependencies, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) {
      throw error;
    }
  }
}
