import { AppError, MINUTE_MS } from '@fernday/domain';

import { neverSettle } from '@/lib/journal/testing/testPhone';
import { createTestServices } from '@/testing/createTestServices';
import { TEST_SIGN_IN_CODE } from '@/testing/fakeAuthRepository';
import { buildUser } from '@/testing/fakeUserRepository';
import { flushPromises } from '@/testing/flushPromises';
import { TEST_DATE, TEST_USER_ID } from '@/testing/momentFactory';

import { startSession } from './testing/startSession';

type Phone = Awaited<ReturnType<typeof startSession>>;

async function startWithPendingUpload() {
  const phone = await startSession();
  phone.services.network.setOnline(false);
  await phone.saveCapture('beach');
  return phone;
}

async function signIn({ services }: Phone, userId: string) {
  services.network.setOnline(true);
  await services.repositories.auth.signInWithCode(`${userId}@example.com`, TEST_SIGN_IN_CODE);
  await flushPromises();
}

function listAccountData({ services: { storage, fileSystem } }: Phone) {
  return [...storage.items.keys(), ...fileSystem.files.keys()].filter(name =>
    name.includes(`accounts/${TEST_USER_ID}`),
  );
}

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
    services.clock.advanceTime(MINUTE_MS);
    await flushPromises();

    expect(phone.getStatus()).toBe('active');
  });
});

describe('an unreadable record', () => {
  it.each(['cache/activity', 'cache/history/index'])(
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

describe('signOut', () => {
  it('is completed by the next start when the app is closed before it ends', async () => {
    const { manager, services } = await startSession();
    jest.spyOn(services.repositories.auth, 'signOut').mockImplementationOnce(neverSettle);
    void manager.signOut();
    await flushPromises();

    const restartedPhone = await startSession(services);

    expect(restartedPhone.getStatus()).toBe('signed-out');
  });

  it('does not affect a later sign-in after a restart', async () => {
    const phone = await startSession();
    await phone.manager.signOut();
    await signIn(phone, TEST_USER_ID);
    await phone.stop();

    const restartedPhone = await startSession(phone.services);

    expect(restartedPhone.getStatus()).toBe('active');
  });

  it('is not undone when Firebase Auth reports the restored user meanwhile', async () => {
    const services = createTestServices();
    const subscribeToUserId = jest.spyOn(services.repositories.auth, 'subscribeToUserId');
    const { manager } = await startSession(services);
    const statuses = new Set<string>();
    manager.stateStore.subscribe(({ status }) => statuses.add(status));

    void manager.signOut();
    subscribeToUserId.mock.lastCall?.[0](TEST_USER_ID);
    await flushPromises();

    expect([...statuses]).toEqual(['signed-out']);
  });

  it('clears the account’s cache', async () => {
    const phone = await startWithPendingUpload();

    await phone.manager.signOut();

    expect(listAccountData(phone).filter(name => name.includes('cache'))).toEqual([]);
  });

  it('cancels scheduled notifications', async () => {
    const phone = await startWithPendingUpload();

    await phone.manager.signOut();
    await flushPromises();

    expect(phone.services.notifications.scheduled.size).toBe(0);
  });

  it.each<[string, (phone: Phone) => Promise<void>]>([
    ['an upload warning', phone => phone.saveCapture('beach')],
    [
      'a reminder',
      phone =>
        phone.getSession().updateUser({ kind: 'settings', settings: { reminderTime: '21:00' } }),
    ],
  ])('cancels %s that is still being scheduled', async (_title, causeNotification) => {
    const phone = await startSession();
    const { network, notifications } = phone.services;
    const { scheduleNotification } = notifications;
    let resumeScheduling = () => {};
    const resumed = new Promise<void>(resolve => (resumeScheduling = resolve));
    notifications.scheduleNotification = (...args) =>
      resumed.then(() => scheduleNotification(...args));
    network.setOnline(false);
    await causeNotification(phone);
    await flushPromises();

    void phone.manager.signOut();
    await flushPromises();
    resumeScheduling();
    await flushPromises();

    expect(notifications.scheduled.size).toBe(0);
  });

  it('removes the photos from the widget although a directory cannot be removed', async () => {
    const { manager, services } = await startWithPendingUpload();
    jest.spyOn(services.fileSystem, 'removePath').mockRejectedValue(new Error('ENOTEMPTY'));

    await manager.signOut();

    expect(services.widget.publishSnapshot.mock.lastCall).toMatchObject([{ ownTile: null }]);
  });

  it('removes the photos from the widget', async () => {
    const phone = await startWithPendingUpload();

    await phone.manager.signOut();

    expect(phone.services.widget.publishSnapshot.mock.lastCall).toMatchObject([
      { ownTile: null, friendTiles: [] },
    ]);
  });

  it('shows nothing of a pending upload to the next account', async () => {
    const phone = await startWithPendingUpload();
    phone.services.repositories.users.setUser('ben', buildUser({ handle: 'ben' }));
    await phone.manager.signOut();

    await signIn(phone, 'ben');

    expect(phone.getSession().journal.getEntry(TEST_DATE)).toBeNull();
  });

  it('resumes a pending upload when its account returns', async () => {
    const phone = await startWithPendingUpload();
    await phone.manager.signOut();

    await signIn(phone, TEST_USER_ID);

    expect(phone.services.server.getMoment(TEST_USER_ID, TEST_DATE)).not.toBeNull();
  });
});

describe('account deletion', () => {
  it('erases pending uploads too', async () => {
    const phone = await startWithPendingUpload();

    await phone.manager.eraseAccount();

    expect(listAccountData(phone)).toEqual([]);
  });

  it('erases pending uploads although cancelling notifications fails', async () => {
    const phone = await startWithPendingUpload();
    jest
      .spyOn(phone.services.notifications, 'cancelAllNotifications')
      .mockRejectedValue(new Error('The notification service is unavailable'));

    await phone.manager.eraseAccount();

    expect(listAccountData(phone)).toEqual([]);
  });

  it('signs out when another phone deletes the account', async () => {
    const phone = await startSession();

    phone.services.repositories.users.setUser(TEST_USER_ID, null);
    await flushPromises();

    expect(phone.getStatus()).toBe('signed-out');
  });
});
