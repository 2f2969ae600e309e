import type { CallableRequest, CodeStatus } from '@fernday/domain';
import { onAuthStateChanged, signInWithCustomToken } from 'firebase/auth';

import type { Unsubscribe } from '@/platform/subscription';

import { callFunction } from './callFunction';
import type { FirebaseClients } from './firebaseClients';
import { runRequest } from './runRequest';

export interface AuthRepository {
  requestCode(request: CallableRequest<'requestCode'>): Promise<CodeStatus>;
  signInWithCode(request: CallableRequest<'verifyCode'>): Promise<void>;
  signOut(): Promise<void>;
  /** Signs out every other phone. `deviceToken` is that of this phone. */
  revokeOtherSessions(deviceToken: string | null): Promise<void>;
  /** Resolves, once the stored session is restored, with the signed-in user's id or null. */
  getUserId(): Promise<string | null>;
  /** Reports the signed-in user's id or null, first when the stored session is restored. */
  subscribeToUserId(listener: (userId: string | null) => void): Unsubscribe;
}

export function createAuthRepository({ auth, functions }: FirebaseClients): AuthRepository {
  return {
    requestCode: request => callFunction(functions, 'requestCode', request),

    async signInWithCode(request) {
      const { customToken } = await callFunction(functions, 'verifyCode', request);
      await runRequest(() => signInWithCustomToken(auth, customToken));
    },

    signOut: () => auth.signOut(),

    revokeOtherSessions: deviceToken =>
      callFunction(functions, 'revokeOtherSessions', { deviceToken }),

    async getUserId() {
      await auth.authStateReady();
      return auth.currentUser?.uid ?? null;
    },

    subscribeToUserId: listener => onAuthStateChanged(auth, user => listener(user?.uid ?? null)),
  };
}
