import { SECOND_MS } from '@fernday/domain';

import { createTestServices, type TestServices } from '@/testing/createTestServices';
import { flushPromises } from '@/testing/flushPromises';
import { TEST_USER_ID } from '@/testing/momentFactory';
import { neverSettle } from '@/testing/neverSettle';

import { removeDeviceToken, startPushRegistration } from './deviceToken';

const TOKEN = 'ada_fake-installation';
let services: TestServices;

const startRegistration = () => startPushRegistration(services, { userId: TEST_USER_ID });

async function readServerTokens(): Promise<string[]> {
  await flushPromises();
  return services.friendServer.getState().deviceTokens;
}

beforeEach(() => {
  services = createTestServices();
});
afterEach(() => jest.useRealTimers());

describe('startPushRegistration', () => {
  it('saves the gateway’s token', async () => {
    startRegistration();

    expect(await readServerTokens()).toEqual([TOKEN]);
  });

  it('waits for the network', async () => {
    services.network.setOnline(false);
    startRegistration();

    services.network.setOnline(true);

    expect(await readServerTokens()).toEqual([TOKEN]);
  });

  it('retries on the next foreground after a failure', async () => {
    jest.spyOn(services.pushGateway, 'register').mockRejectedValueOnce(new Error('Push is down'));
    startRegistration();
    await flushPromises();

    services.appState.setActive(true);

    expect(await readServerTokens()).toEqual([TOKEN]);
  });

  it('retries after a backoff', async () => {
    jest.spyOn(services.pushGateway, 'register').mockRejectedValueOnce(new Error('Push is down'));
    startRegistration();
    await flushPromises();

    services.clock.advanceTime(SECOND_MS);

    expect(await readServerTokens()).toEqual([TOKEN]);
  });

  it('writes the token once a session', async () => {
    const saveDeviceToken = jest.spyOn(services.repositories.push, 'saveDeviceToken');
    startRegistration();
    await flushPromises();

    services.appState.setActive(true);
    await flushPromises();

    expect(saveDeviceToken).toHaveBeenCalledTimes(1);
  });

  it('saves nothing when the session ends during registration', async () => {
    const stopRegistration = startRegistration();

    stopRegistration();

    expect(await readServerTokens()).toEqual([]);
  });
});

describe('removeDeviceToken', () => {
  beforeEach(() => {
    startRegistration();
    return flushPromises();
  });

  it('removes the token from the server', async () => {
    await removeDeviceToken(services, TEST_USER_ID);

    expect(await readServerTokens()).toEqual([]);
  });

  it('lets sign-out continue when the server does not answer', async () => {
    jest.useFakeTimers();
    jest.spyOn(services.repositories.push, 'removeDeviceToken').mockImplementation(neverSettle);

    const removal = removeDeviceToken(services, TEST_USER_ID);
    await jest.runAllTimersAsync();

    await expect(removal).resolves.toBeUndefined();
  });
});
