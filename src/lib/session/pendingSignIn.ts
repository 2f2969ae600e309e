import { type CodeStatus, SIGN_IN_CODE_TTL_MS } from '@fernday/domain';
import isEqual from 'fast-deep-equal';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '@/lib/services';
import { createPersistedStore } from '@/lib/storage/persistedStore';
import type { RecordFormat } from '@/lib/storage/storedRecord';

const sentCodeSchema = z.object({
  delivery: z.enum(['sent', 'already-sent', 'unconfirmed']),
  /** Epoch milliseconds by the phone's clock. */
  sentAt: z.number(),
  canResend: z.boolean(),
});
export type SentCode = z.infer<typeof sentCodeSchema>;

const signInStateSchema = z.object({
  email: z.string(),
  challengeId: z.string(),
  /** Null until the server has answered a request for `email`. */
  sentCode: sentCodeSchema.nullable(),
  /** True when another phone has ended the previous session, which the sign-in screen explains. */
  wasSessionRevoked: z.boolean(),
});
type SignInState = z.infer<typeof signInStateSchema>;

const SIGN_IN_FORMAT: RecordFormat<SignInState> = { schema: signInStateSchema, migrations: [] };
const EMPTY_STATE: SignInState = {
  email: '',
  challengeId: '',
  sentCode: null,
  wasSessionRevoked: false,
};

/** The sign-in in progress. It is stored, since the system can end the app while mail is read. */
export interface PendingSignIn {
  store: StoreApi<SignInState>;
  restoreState(): Promise<void>;
  clearState(): void;
  hasUnexpiredCode(): boolean;
  requestCode(email: string): Promise<SentCode>;
  submitCode(code: string): Promise<void>;
}

export function toSentCode({ ageMs, ...status }: CodeStatus, now: Date): SentCode {
  return { ...status, sentAt: now.getTime() - ageMs };
}

export function createPendingSignIn(
  services: Pick<Services, 'clock' | 'logger' | 'repositories' | 'storage'>,
): PendingSignIn {
  const { clock, repositories } = services;
  const store = createPersistedStore(services, 'pending-sign-in', SIGN_IN_FORMAT, EMPTY_STATE);

  return {
    store,
    restoreState: async () => store.persist.rehydrate(),

    clearState() {
      if (!isEqual(store.getState(), EMPTY_STATE)) {
        store.setState(EMPTY_STATE);
      }
    },

    hasUnexpiredCode() {
      const { sentCode } = store.getState();
      return sentCode !== null && clock.now().getTime() < sentCode.sentAt + SIGN_IN_CODE_TTL_MS;
    },

    async requestCode(email) {
      const challengeId = store.getState().challengeId || createUuid();
      // `challengeId` is stored first, because the code is sent even when the response is lost.
      if (email !== store.getState().email) {
        store.setState({ email, challengeId, sentCode: null });
      }
      const status = await repositories.auth.requestCode({ email, challengeId });
      const sentCode = toSentCode(status, clock.now());
      store.setState({ email, sentCode });
      return sentCode;
    },

    submitCode(code) {
      const { email, challengeId } = store.getState();
      return repositories.auth.signInWithCode({ email, challengeId, code });
    },
  };
}
