import { AppError } from '@fernday/domain';
import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from '@/platform/network';
import type { AuthRepository } from '@/repositories/authRepository';

import { assertOnline } from './fakeNetwork';

export const TEST_SIGN_IN_CODE = '123456';

/** Accepts `TEST_SIGN_IN_CODE`. The user's id is the part of the address before the "@". */
export function createFakeAuthRepository(
  network: NetworkMonitor,
  initialUserId: string | null,
): AuthRepository {
  const userIdStore = createStore(() => initialUserId);
  return {
    async requestCode() {
      assertOnline(network);
      return { delivery: 'sent', ageMs: 0, canResend: true };
    },

    async signInWithCode({ email, code }) {
      assertOnline(network);
      if (code !== TEST_SIGN_IN_CODE) {
        throw new AppError('code-incorrect', `code "${code}" is not the code that was sent`);
      }
      userIdStore.setState(email.slice(0, email.indexOf('@')));
    },

    signOut: async () => userIdStore.setState(null),
    revokeOtherSessions: async () => assertOnline(network),
    getUserId: async () => userIdStore.getState(),

    subscribeToUserId(listener) {
      listener(userIdStore.getState());
      return userIdStore.subscribe(userId => listener(userId));
    },
  };
}
