import { SECOND_MS } from '@fernday/domain';

import { createDeviceToken, createUserDocuments } from '../testing/factories';
import { TEST_START_TIME } from '../testing/fakes';
import { expectRefusal, readCollection } from '../testing/inspection';
import { setUpTestBackend } from '../testing/testBackend';

const backend = setUpTestBackend();

const REVOCATION_TIME = TEST_START_TIME.getTime() / SECOND_MS;
const CALLER_AUTH_TIME = REVOCATION_TIME - 100;

function callWithAuthTime(authTime: number) {
  return backend.invokeCallable('getServerTime', 'ada', {}, { authTime });
}

beforeEach(async () => {
  await createUserDocuments(backend, { ada: {} });
  await createDeviceToken(backend, 'ada', 'lost');
  const deviceToken = await createDeviceToken(backend, 'ada');
  backend.clock.advanceTime(SECOND_MS / 2);
  await backend.invokeCallable(
    'revokeOtherSessions',
    'ada',
    { deviceToken },
    { authTime: CALLER_AUTH_TIME },
  );
});

it('keeps the calling session', () =>
  expect(callWithAuthTime(CALLER_AUTH_TIME)).resolves.toBeDefined());

it.each([CALLER_AUTH_TIME - 1, REVOCATION_TIME - 1])('refuses the auth_time %d', authTime =>
  expectRefusal(callWithAuthTime(authTime), 'session-revoked'),
);

it('accepts a sign-in in the same second', () =>
  expect(callWithAuthTime(REVOCATION_TIME)).resolves.toBeDefined());

it('keeps only the device token of the caller', async () => {
  expect(await readCollection(backend, 'deviceTokens')).toMatchObject([{ token: 'ada_phone' }]);
});
