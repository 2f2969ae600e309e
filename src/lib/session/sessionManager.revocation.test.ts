import { AppError } from '@fernday/domain';

import { TEST_SIGN_IN_CODE } from '@/testing/fakeAuthRepository';
import { flushPromises } from '@/testing/flushPromises';
import { TEST_USER_ID } from '@/testing/momentFactory';

import { startSession } from './testing/startSession';

const REVOCATION_ERROR = new AppError('session-revoked', '');

/** Queues a capture and a setting offline, then restarts online with a revoked session. */
async function startRevokedPhone() {
  const { services, getSession, saveCapture, stop } = await startSession();
  const { media, users } = services.repositories;
  services.network.setOnline(false);
  await saveCapture('unsent');
  await getSession().updateUser({ kind: 'settings', settings: { reminderTime: '07:30' } });
  await stop();

  const spies = [
    jest.spyOn(media, 'put').mockRejectedValue(REVOCATION_ERROR),
    jest.spyOn(users, 'updateUser').mockRejectedValue(REVOCATION_ERROR),
    jest.spyOn(users, 'subscribeToUser').mockImplementation((_userId, observer) => {
      observer.onError(REVOCATION_ERROR);
      return () => {};
    }),
  ];
  services.network.setOnline(true);

  return {
    ...(await startSession(services)),

    async signIn() {
      spies.forEach(spy => spy.mockRestore());
      await services.repositories.auth.signInWithCode({
        email: 'ada@example.com',
        code: TEST_SIGN_IN_CODE,
      });
      await flushPromises();
    },
  };
}

it('signs out and records the cause', async () => {
  const { getStatus, manager } = await startRevokedPhone();

  expect(getStatus()).toBe('signed-out');
  expect(manager.pendingSignIn.store.getState().wasSessionRevoked).toBe(true);
});

it('has the unsent moment after the next sign-in', async () => {
  const { getSession, signIn } = await startRevokedPhone();

  await signIn();

  expect(getSession().journal.getEntry('2027-03-05')).toBeTruthy();
});

it('sends the unsent setting after the next sign-in', async () => {
  const { services, signIn } = await startRevokedPhone();

  await signIn();

  expect(services.repositories.users.getUser(TEST_USER_ID).reminderTime).toBe('07:30');
});

it('signs out when a background run finds the session revoked', async () => {
  const { services, manager, getStatus } = await startSession();
  jest.spyOn(services.repositories.users, 'fetchUser').mockRejectedValue(REVOCATION_ERROR);

  await expect(manager.refreshUser()).rejects.toBe(REVOCATION_ERROR);

  expect(getStatus()).toBe('signed-out');
});
