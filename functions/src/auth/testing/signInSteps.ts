import { randomUUID } from 'node:crypto';

import type { TestBackend } from '../../testing/testBackend';

export const EMAIL = 'sam@example.test';

interface Requester {
  challengeId?: string;
  ipAddress?: string;
}

export function createRequester(ipAddress?: string): Requester {
  return { challengeId: randomUUID(), ipAddress };
}

const OWNER = createRequester();

export function createSignInSteps(backend: TestBackend) {
  function readLatestCode(): string {
    return String(backend.mailer.sentEmails.at(-1)?.subject.match(/\d{6}/));
  }

  function callRequestCode(email = EMAIL, { challengeId, ipAddress } = OWNER) {
    return backend.invokeCallable('requestCode', null, { email, challengeId }, { ipAddress });
  }

  /** Requests a code and returns it as it appears in the e-mail. */
  async function requestCode(email = EMAIL, requester = OWNER): Promise<string> {
    await callRequestCode(email, requester);
    return readLatestCode();
  }

  /** Verifies `code` and returns the user id in the resulting custom token. */
  async function verifyCode(code: string, email = EMAIL, { challengeId } = OWNER): Promise<string> {
    const { customToken } = await backend.invokeCallable('verifyCode', null, {
      email,
      challengeId,
      code,
    });
    const [, payload = ''] = customToken.split('.');
    return JSON.parse(Buffer.from(payload, 'base64url').toString()).uid;
  }

  async function failAttempts(code: string, attemptCount: number, requester = OWNER) {
    for (let index = 0; index < attemptCount; index++) {
      await expect(verifyCode(getIncorrectCode(code), EMAIL, requester)).rejects.toThrow();
    }
  }

  return { readLatestCode, callRequestCode, requestCode, verifyCode, failAttempts };
}

export function getIncorrectCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}
