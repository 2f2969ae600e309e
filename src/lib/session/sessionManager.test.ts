import { AppError, MINUTE_MS } from '@fernday/domain';

import { createTestServices } from '@/testing/createTestServices';
import { flushPromises } from '@/testing/flushPromises';

import { startSession } from './testing/startSession';

/** Closes the app and goes offline. Reading a key that ends in `keySuffix` then fails. */
async function closeWithUnreadableRecord(keySuffix: string) {
  const { services, stop } = await startSession();
  await stop();
  services.network.setOnline(false);
  const readItem = services.storage.getItem;
  const getItem = jest
    .spyOn(services.storage, 'getItem')
    .mockImplementation(key =>
      key.endsWith(keySuffix) ? Promise.reject(new Error('SQLITE_IOERR')) : readItem(key),
    );
  return { services, getItem };
}

describe('start', () => {
  it('is signed out without a stored account', async () => {
    const phone = await startSession(createTestServices({ isSignedIn: false }));

    expect(phone.getStatus()).toBe('signed-out');
  });

  it('asks for a profile when the server has no user document', async () => {
    const phone = await startSession(createTestServices({ user: null }));

    expect(phone.getStatus()).toBe('needs-profile');
  });

  it('does not ask for a profile while the server is unreachable', async () => {
    const services = createTestServices();
    services.network.setOnline(false);

    const phone = await startSession(services);

    expect(phone.getStatus()).toBe('loading-profile');
  });

  it('restores the stored session offline, before Firebase Auth reports it', async () => {
    const { services, stop } = await startSession();
    await stop();
    services.network.setOnline(false);
    jest.spyOn(services.repositories.auth, 'subscribeToUserId').mockReturnValue(() => {});

    const restartedPhone = await startSession(services);

    expect(restartedPhone.getSession().userStore.getState().displayName).toBe('Ada Lane');
  });

  it('subscribes to the user again after a listener error', async () => {
    const services = createTestServices();
    const subscribeToUser = jest
      .spyOn(services.repositories.users, 'subscribeToUser')
      .mockReturnValueOnce(() => {});
    const phone = await startSession(services);

    subscribeToUser.mock.lastCall?.[1].onError(new AppError('rate-limited', ''));
    await flushPromises();
    services.clock.advanceTime(MINUTE_MS);
    await flushPromises();

    expect(phone.getStatus()).toBe('active');
  });
});

describe('an unreadable record', () => {
  it.each(['cache/queries', 'cache/history/index'])(
    'in %s does not prevent a start',
    async keySuffix => {
      const { services } = await closeWithUnreadableRecord(keySuffix);

      const phone = await startSession(services);

      expect(phone.getStatus()).toBe('active');
    },
  );

  it('in the outbox leads to the loading screen instead of the splash screen', async () => {
    const { services } = await closeWithUnreadableRecord('outbox/user-changes');

    const phone = await startSession(services);

    expect(phone.getStatus()).toBe('loading-profile');
  });

  it('in the outbox is read again until the session opens', async () => {
    const { services, getItem } = await closeWithUnreadableRecord('outbox/user-changes');
    const phone = await startSession(services);
    getItem.mockRestore();

    services.clock.advanceTime(MINUTE_MS);
    await flushPromises();

    expect(phone.getStatus()).toBe('active');
  });

  it('in the outbox leaves no journal running', async () => {
    const { services } = await closeWithUnreadableRecord('outbox/user-changes');
    const subscribeToUpdates = jest.spyOn(services.repositories.moments, 'subscribeToUpdates');
    services.network.setOnline(true);

    await startSession(services);

    expect(subscribeToUpdates).not.toHaveBeenCalled();
  });
});
