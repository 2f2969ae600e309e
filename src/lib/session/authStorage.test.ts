import { createTestServices } from '@/testing/createTestServices';
import { createFakeStorage } from '@/testing/fakeStorage';
import { flushPromises } from '@/testing/flushPromises';

import { createAuthStorage, RETRY_DELAY_MS } from './authStorage';
import { writePendingSignOut } from './signOut';

const KEY = 'firebase:authUser:test:[DEFAULT]';
const USER = '{"refreshToken":"secret"}';
const KEYCHAIN_ERROR = new Error('No keychain is available');

function createServices() {
  return {
    ...createTestServices(),
    authDatabase: createFakeStorage(),
    secureStorage: createFakeStorage(),
  };
}

async function createSignedInServices() {
  const services = createServices();
  await createAuthStorage(services).setItem(KEY, USER);
  return services;
}

async function advanceToRetry({ clock }: ReturnType<typeof createServices>) {
  await flushPromises();
  clock.advanceTime(RETRY_DELAY_MS);
  await flushPromises();
}

it('moves a user of release 1 out of the unencrypted database', async () => {
  const services = createServices();
  await services.authDatabase.setItem(KEY, USER);

  await createAuthStorage(services).getItem(KEY);

  expect(await services.secureStorage.getItem(KEY)).toBe(USER);
  expect(await services.authDatabase.getItem(KEY)).not.toContain('secret');
});

it('keeps a user of release 1 when the move fails', async () => {
  const services = createServices();
  await services.authDatabase.setItem(KEY, USER);
  jest.spyOn(services.secureStorage, 'setItem').mockRejectedValue(KEYCHAIN_ERROR);

  await createAuthStorage(services).getItem(KEY);

  expect(await createAuthStorage(services).getItem(KEY)).toBe(USER);
});

it('retries a failed read instead of reporting no user', async () => {
  const services = await createSignedInServices();
  jest.spyOn(services.secureStorage, 'getItem').mockRejectedValueOnce(KEYCHAIN_ERROR);

  const user = createAuthStorage(services).getItem(KEY);
  await advanceToRetry(services);

  expect(await user).toBe(USER);
});

it('abandons an unreadable entry when the user signs out', async () => {
  const services = await createSignedInServices();
  jest.spyOn(services.secureStorage, 'getItem').mockRejectedValue(KEYCHAIN_ERROR);
  const user = createAuthStorage(services).getItem(KEY);

  await writePendingSignOut(services, { userId: 'ada', scopes: ['cache'] });
  await advanceToRetry(services);

  expect(await user).toBeNull();
});

it('retries a failed write', async () => {
  const services = createServices();
  jest.spyOn(services.secureStorage, 'setItem').mockRejectedValueOnce(KEYCHAIN_ERROR);

  await createAuthStorage(services).setItem(KEY, USER);
  await advanceToRetry(services);

  expect(await createAuthStorage(services).getItem(KEY)).toBe(USER);
});

it('does not rewrite an unchanged user', async () => {
  const services = await createSignedInServices();
  const authStorage = createAuthStorage(services);
  await authStorage.getItem(KEY);
  const setItem = jest.spyOn(services.secureStorage, 'setItem').mockClear();

  await authStorage.setItem(KEY, USER);

  expect(setItem).not.toHaveBeenCalled();
});

it('signs out although the entry cannot be removed', async () => {
  const services = await createSignedInServices();
  jest.spyOn(services.secureStorage, 'removeItem').mockRejectedValue(KEYCHAIN_ERROR);

  await createAuthStorage(services).removeItem(KEY);

  expect(await createAuthStorage(services).getItem(KEY)).toBeNull();
});

it('removes the entry of an earlier installation', async () => {
  const services = createServices();
  await services.secureStorage.setItem(KEY, USER);

  expect(await createAuthStorage(services).getItem(KEY)).toBeNull();
  expect(await services.secureStorage.getItem(KEY)).toBeNull();
});
