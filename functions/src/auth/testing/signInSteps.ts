import type { TestBackend } from '../../testing/testBackend';

export const EMAIL = 'sam@example.test';

export function createSignInSteps(backend: TestBackend) {
  /** Requests a code and returns it as it appears in the e-mail. */
  async function requestCode(email = EMAIL, options?: { ipAddress: string }): Promise<string> {
    await backend.call('requestCode', null, { email }, options);
    return String(backend.mailer.sentEmails.at(-1)?.text.match(/\d{6}/));
  }

  /** Verifies `code` and returns the user id in the resulting custom token. */
  async function verifyCode(code: string, email = EMAIL): Promise<string> {
    const { customToken } = await backend.call('verifyCode', null, { email, code });
    const [, payload = ''] = customToken.split('.');
    return JSON.parse(Buffer.from(payload, 'base64url').toString()).uid;
  }

  async function failAttempts(code: string, attemptCount: number): Promise<void> {
    for (let index = 0; index < attemptCount; index++) {
      await expect(verifyCode(getIncorrectCode(code))).rejects.toThrow();
    }
  }

  return { requestCode, verifyCode, failAttempts };
}

export function getIncorrectCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}
