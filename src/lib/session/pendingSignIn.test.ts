import { AppError, SIGN_IN_CODE_TTL_MS } from '@fernday/domain';

import { createTestServices } from '@/testing/createTestServices';
import { TEST_SIGN_IN_CODE } from '@/testing/fakeAuthRepository';
import { flushPromises } from '@/testing/flushPromises';

import { startSession } from './testing/startSession';

const EMAIL = 'ada@example.com';

async function startSignIn() {
  const { services, manager, stop } = await startSession(createTestServices({ isSignedIn: false }));
  return {
    services,
    pendingSignIn: manager.pendingSignIn,
    requestCode: jest.spyOn(services.repositories.auth, 'requestCode'),

    async restartProcess() {
      await stop();
      return (await startSession(services)).manager.pendingSignIn;
    },
  };
}

it('submits the code under the same challenge after a restart', async () => {
  const { services, pendingSignIn, requestCode, restartProcess } = await startSignIn();
  const signInWithCode = jest.spyOn(services.repositories.auth, 'signInWithCode');
  await pendingSignIn.requestCode(EMAIL);

  await (await restartProcess()).submitCode(TEST_SIGN_IN_CODE);

  const challenge = requestCode.mock.lastCall![0];
  expect(signInWithCode).toHaveBeenCalledWith({ ...challenge, code: TEST_SIGN_IN_CODE });
});

it('repeats the challenge of a request whose response was lost', async () => {
  const { pendingSignIn, requestCode, restartProcess } = await startSignIn();
  requestCode.mockRejectedValueOnce(new AppError('unreachable', ''));
  await pendingSignIn.requestCode(EMAIL).catch(() => {});

  await (await restartProcess()).requestCode(EMAIL);

  expect(requestCode.mock.calls[1]).toEqual(requestCode.mock.calls[0]);
});

it('has no code to return to after ten minutes', async () => {
  const { services, pendingSignIn } = await startSignIn();
  await pendingSignIn.requestCode(EMAIL);

  await services.clock.advanceTime(SIGN_IN_CODE_TTL_MS);

  expect(pendingSignIn.hasUnexpiredCode()).toBe(false);
});

it('removes the address from storage after sign-in', async () => {
  const { services, pendingSignIn } = await startSignIn();
  await pendingSignIn.requestCode(EMAIL);

  await pendingSignIn.submitCode(TEST_SIGN_IN_CODE);
  await flushPromises();

  expect(await services.storage.getItem('pending-sign-in')).not.toContain(EMAIL);
});
