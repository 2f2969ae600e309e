import { DAY_MS, SECOND_MS } from '@fernday/domain';

import { UnknownRecipientError } from '../auth/mailer';
import { createSignInSteps, getIncorrectCode } from '../auth/testing/signInSteps';
import { createUser, createUserDocuments } from '../testing/factories';
import { expectRefusal, readCollection } from '../testing/inspection';
import { setUpTestBackend } from '../testing/testBackend';
import { NOTICE_LIMIT, VERIFIED_EMAIL_TTL_MS } from './changeEmail';

const backend = setUpTestBackend();
const { readLatestCode, requestCode, verifyCode } = createSignInSteps(backend);

const OLD_EMAIL = 'ada@example.test';
const NEW_EMAIL = 'ada&co@new.example';
const OTHER_SESSION = { authTime: 1 };

async function signIn(email: string): Promise<string> {
  return verifyCode(await requestCode(email), email);
}

async function requestChangeCode(recipient: 'new' | 'current', newEmail = NEW_EMAIL) {
  await backend.invokeCallable('requestEmailChangeCode', 'ada', { newEmail, recipient });
  return readLatestCode();
}

async function verifyNewEmail(newEmail = NEW_EMAIL): Promise<void> {
  const code = await requestChangeCode('new', newEmail);
  await backend.invokeCallable('verifyNewEmail', 'ada', { newEmail, code });
}

function confirmChange(code: string, newEmail = NEW_EMAIL) {
  return backend.invokeCallable('confirmEmailChange', 'ada', {
    newEmail,
    code,
    deviceToken: 'ada_phone',
  });
}

function scheduleChange(session = {}) {
  return backend.invokeCallable('scheduleEmailChange', 'ada', { newEmail: NEW_EMAIL }, session);
}

async function readStatusAfter(durationMs: number, session = {}) {
  backend.clock.advanceTime(durationMs);
  await backend.runJob('deleteExpiredDocuments');
  await backend.runJob('applyDueEmailChanges');
  return backend.invokeCallable('getEmailStatus', 'ada', {}, session);
}

const UNCHANGED_STATUS = { email: OLD_EMAIL, scheduledChange: null };

beforeEach(() => createUser(backend, 'ada'));

it('refuses the current address', () =>
  expectRefusal(requestChangeCode('new', OLD_EMAIL), 'email-unchanged'));

describe('an address that has an account', () => {
  const newEmail = 'ben@example.test';

  beforeEach(() => createUser(backend, 'ben'));

  it('is not revealed by an incorrect code', async () => {
    const code = getIncorrectCode(await requestChangeCode('new', newEmail));

    await expectRefusal(
      backend.invokeCallable('verifyNewEmail', 'ada', { newEmail, code }),
      'code-incorrect',
    );
  });

  it('is refused after its code is verified', () =>
    expectRefusal(verifyNewEmail(newEmail), 'email-taken'));
});

describe('before the new address is verified', () => {
  it('sends no code to the current address', () =>
    expectRefusal(requestChangeCode('current'), 'email-change-expired'));

  it('schedules no change', () => expectRefusal(scheduleChange(), 'email-change-expired'));
});

describe('with both codes', () => {
  let code: string;

  beforeEach(async () => {
    await verifyNewEmail();
    code = await requestChangeCode('current');
  });

  it('names the new address in the mail to the current one, as text', () => {
    expect(backend.mailer.sentEmails.at(-1)).toMatchObject({
      to: OLD_EMAIL,
      html: expect.stringContaining('ada&amp;co@new.example'),
    });
  });

  it('changes the email of the auth user, which invalidates its refresh tokens', async () => {
    await confirmChange(code);

    expect((await backend.auth.getUser('ada')).email).toBe(NEW_EMAIL);
  });

  it('signs only the new address in to the account', async () => {
    await confirmChange(code);

    expect(await signIn(NEW_EMAIL)).toBe('ada');
    expect(await signIn(OLD_EMAIL)).not.toBe('ada');
  });

  it('revokes the other sessions', async () => {
    await confirmChange(code);

    await expectRefusal(readStatusAfter(0, OTHER_SESSION), 'session-revoked');
  });

  it('accepts the session that the custom token starts', async () => {
    await confirmChange(code);
    const authTime = Math.floor(backend.clock.now().getTime() / SECOND_MS);

    expect((await readStatusAfter(0, { authTime })).email).toBe(NEW_EMAIL);
  });

  it('keeps only the device token of the caller', async () => {
    const deviceTokens = backend.firestore.collection('deviceTokens');
    await deviceTokens.doc('ada_phone').set({ userId: 'ada' });
    await deviceTokens.doc('ada_tablet').set({ userId: 'ada' });

    await confirmChange(code);

    expect((await deviceTokens.get()).docs.map(({ id }) => id)).toEqual(['ada_phone']);
  });

  it('accepts a retry without issuing a second token', async () => {
    await confirmChange(code);

    expect(await confirmChange(code)).toEqual({ customToken: null });
  });

  it('refuses an incorrect code', () =>
    expectRefusal(confirmChange(getIncorrectCode(code)), 'code-incorrect'));

  it('refuses the code for a different new address', async () => {
    await verifyNewEmail('eve@example.test');

    await expectRefusal(confirmChange(code, 'eve@example.test'), 'code-expired');
  });

  it('keeps the old address working when the auth user cannot be updated', async () => {
    jest.spyOn(backend.auth, 'updateUser').mockRejectedValueOnce(new Error('Unavailable'));
    await expect(confirmChange(code)).rejects.toThrow('Unavailable');

    expect(await signIn(OLD_EMAIL)).toBe('ada');
  });

  it('keeps the old address working when only the auth user was updated', async () => {
    const updateUser = backend.auth.updateUser.bind(backend.auth);
    jest.spyOn(backend.auth, 'updateUser').mockImplementationOnce(async (...args) => {
      await updateUser(...args);
      throw new Error('Unavailable');
    });
    await expect(confirmChange(code)).rejects.toThrow('Unavailable');

    expect(await signIn(OLD_EMAIL)).toBe('ada');
  });
});

describe('scheduling', () => {
  beforeEach(() => verifyNewEmail());

  it('notifies the current address of the date, once', async () => {
    await scheduleChange();
    await scheduleChange();

    expect(backend.mailer.sentEmails.filter(({ to }) => to === OLD_EMAIL)).toMatchObject([
      { text: expect.stringContaining('Friday 12 March') },
    ]);
  });

  it('is refused while the current address cannot be notified', async () => {
    jest.spyOn(backend.mailer, 'send').mockRejectedValueOnce(new Error('ECONNREFUSED'));

    await expectRefusal(scheduleChange(), 'email-not-sent');
  });

  it('is rate limited after ten failed notices', async () => {
    jest.spyOn(backend.mailer, 'send').mockRejectedValue(new Error('ECONNREFUSED'));
    for (let index = 0; index < NOTICE_LIMIT.maxCount; index++) {
      await expectRefusal(scheduleChange(), 'email-not-sent');
    }

    await expectRefusal(scheduleChange(), 'rate-limited');
  });

  it('succeeds when the current mailbox no longer exists', async () => {
    jest.spyOn(backend.mailer, 'send').mockRejectedValueOnce(new UnknownRecipientError());

    expect((await scheduleChange()).scheduledChange).toMatchObject({ newEmail: NEW_EMAIL });
  });

  it('is refused for another session', () =>
    expectRefusal(scheduleChange(OTHER_SESSION), 'email-change-expired'));

  it('is refused after an hour', async () => {
    backend.clock.advanceTime(VERIFIED_EMAIL_TTL_MS);

    await expectRefusal(scheduleChange(), 'email-change-expired');
  });
});

describe('a scheduled change', () => {
  beforeEach(async () => {
    await verifyNewEmail();
    await scheduleChange();
  });

  it('waits for seven days', async () => {
    expect((await readStatusAfter(7 * DAY_MS - SECOND_MS)).email).toBe(OLD_EMAIL);
  });

  it('applies after seven days', async () => {
    expect(await readStatusAfter(7 * DAY_MS)).toEqual({ email: NEW_EMAIL, scheduledChange: null });
  });

  it('revokes the other sessions when it applies', () =>
    expectRefusal(readStatusAfter(7 * DAY_MS, OTHER_SESSION), 'session-revoked'));

  it('is cancelled by a sign-in with the current address', async () => {
    await signIn(OLD_EMAIL);

    expect(await readStatusAfter(7 * DAY_MS)).toEqual(UNCHANGED_STATUS);
  });

  it('can be cancelled by another session', async () => {
    await backend.invokeCallable('cancelEmailChange', 'ada', {}, OTHER_SESSION);

    expect(await readStatusAfter(7 * DAY_MS)).toEqual(UNCHANGED_STATUS);
  });

  it('is cancelled when its session is revoked', async () => {
    await backend.invokeCallable(
      'revokeOtherSessions',
      'ada',
      { deviceToken: null },
      OTHER_SESSION,
    );

    expect(await readStatusAfter(7 * DAY_MS, OTHER_SESSION)).toEqual(UNCHANGED_STATUS);
  });

  it('applies when its session revokes the others', async () => {
    await backend.invokeCallable('revokeOtherSessions', 'ada', { deviceToken: null });

    expect((await readStatusAfter(7 * DAY_MS)).email).toBe(NEW_EMAIL);
  });

  it('applies after an early sign-in with the new address', async () => {
    await signIn(NEW_EMAIL);

    await readStatusAfter(7 * DAY_MS);

    expect(await signIn(NEW_EMAIL)).toBe('ada');
  });

  it('is dropped when the new address has created a profile meanwhile', async () => {
    await createUserDocuments(backend, { [await signIn(NEW_EMAIL)]: { handle: 'other' } });

    expect(await readStatusAfter(7 * DAY_MS)).toEqual(UNCHANGED_STATUS);
  });

  it('is deleted with the account', async () => {
    await backend.invokeCallable('deleteAccount', 'ada', { confirmation: 'DELETE' });
    await backend.runJob('runDeletionJobs');

    expect(await readCollection(backend, 'emailChanges')).toEqual([]);
  });
});
