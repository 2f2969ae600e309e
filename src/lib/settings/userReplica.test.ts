import { AppError, MINUTE_MS } from '@fernday/domain';

import { startSession } from '@/lib/session/testing/startSession';
import { createTestServices } from '@/testing/createTestServices';
import { TEST_SIGN_IN_CODE } from '@/testing/fakeAuthRepository';
import { buildUser } from '@/testing/fakeUserRepository';
import { flushPromises } from '@/testing/flushPromises';
import { TEST_USER_ID } from '@/testing/momentFactory';
import { neverSettle } from '@/testing/neverSettle';

const HIDE_DATE = { kind: 'hidden-date', localDate: '2026-03-05', isHidden: true } as const;

type Phone = Awaited<ReturnType<typeof startSession>>;

async function startOffline() {
  const phone = await startSession();
  phone.services.network.setOnline(false);
  return phone;
}

function getStatus(phone: Phone) {
  return phone.getSession().settingsSync.statusStore.getState();
}

async function restartPhone(phone: Phone) {
  await phone.stop();
  return startSession(phone.services);
}

describe('updateUser', () => {
  it('applies a change at once while offline', async () => {
    const { getSession } = await startOffline();

    await getSession().updateUser(HIDE_DATE);

    expect(getSession().userStore.getState().hiddenDates).toEqual([HIDE_DATE.localDate]);
  });

  it('sends an offline change after a restart and a reconnect', async () => {
    const { getSession, services, stop } = await startOffline();
    await getSession().updateUser(HIDE_DATE);
    await stop();
    await startSession(services);

    services.network.setOnline(true);
    await flushPromises();

    expect(services.repositories.users.getUser(TEST_USER_ID).hiddenDates).toEqual([
      HIDE_DATE.localDate,
    ]);
  });

  it('sends queued changes in order', async () => {
    const { getSession, services } = await startOffline();
    await getSession().updateUser({ kind: 'settings', settings: { reminderTime: '08:00' } });
    await getSession().updateUser({ kind: 'settings', settings: { reminderTime: '09:30' } });

    services.network.setOnline(true);
    await flushPromises();

    expect(services.repositories.users.getUser(TEST_USER_ID).reminderTime).toBe('09:30');
  });

  it('retries after a transient failure', async () => {
    const { getSession, services } = await startSession();
    jest
      .spyOn(services.repositories.users, 'updateUser')
      .mockRejectedValueOnce(new AppError('unreachable', ''));
    await getSession().updateUser(HIDE_DATE);
    await flushPromises();

    services.clock.advanceTime(MINUTE_MS);
    await flushPromises();

    expect(services.repositories.users.getUser(TEST_USER_ID).hiddenDates).toEqual([
      HIDE_DATE.localDate,
    ]);
  });

  it('keeps a sent change across a restart when the cached user cannot be written', async () => {
    const phone = await startSession();
    const { network, storage } = phone.services;
    const { setItem } = storage;
    storage.setItem = (key, value) =>
      key.endsWith('cache/user') ? Promise.reject(new Error('SQLITE_FULL')) : setItem(key, value);
    await phone.getSession().updateUser(HIDE_DATE);
    await flushPromises();
    network.setOnline(false);

    const { getSession } = await restartPhone(phone);

    expect(getSession().userStore.getState().hiddenDates).toEqual([HIDE_DATE.localDate]);
  });

  it('rejects a change that cannot be stored', async () => {
    const { getSession, services } = await startOffline();
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

    const update = getSession().updateUser(HIDE_DATE);

    await expect(update).rejects.toMatchObject({ reason: 'storage-full' });
    expect(getSession().userStore.getState().hiddenDates).toEqual([]);
  });

  it('does not publish a change before it is stored', async () => {
    const { getSession, services } = await startOffline();
    jest.spyOn(services.storage, 'setItem').mockImplementation(neverSettle);

    void getSession().updateUser(HIDE_DATE);
    await flushPromises();

    expect(getSession().userStore.getState().hiddenDates).toEqual([]);
  });

  it('caches nothing when its response arrives after sign-out', async () => {
    const { getSession, manager, services } = await startSession();
    let sendResponse = () => {};
    jest
      .spyOn(services.repositories.users, 'updateUser')
      .mockReturnValue(new Promise(resolve => (sendResponse = () => resolve(buildUser()))));
    await getSession().updateUser(HIDE_DATE);
    await manager.signOut();

    sendResponse();
    await flushPromises();

    expect([...services.storage.items.keys()].filter(key => key.includes('cache'))).toEqual([]);
  });
});

describe('a change that was queued before sign-out', () => {
  async function chooseVisibility(phone: Phone, defaultVisibility: 'private' | 'friends') {
    await phone.getSession().updateUser({ kind: 'settings', settings: { defaultVisibility } });
    await flushPromises();
  }

  async function signOutWithQueuedChange() {
    const phone = await startOffline();
    await chooseVisibility(phone, 'friends');
    await phone.manager.signOut();
    phone.services.network.setOnline(true);
    return phone;
  }

  async function signIn({ services }: Phone) {
    await services.repositories.auth.signInWithCode({
      email: 'ada@example.com',
      code: TEST_SIGN_IN_CODE,
    });
    await flushPromises();
    return services.repositories.users.getUser(TEST_USER_ID);
  }

  it('is sent after the next sign-in', async () => {
    const serverUser = await signIn(await signOutWithQueuedChange());

    expect(serverUser.defaultVisibility).toBe('friends');
  });

  it('does not replace a later choice from another phone', async () => {
    const phone = await signOutWithQueuedChange();
    const otherServices = createTestServices();
    otherServices.repositories.users = phone.services.repositories.users;
    otherServices.clock.advanceTime(MINUTE_MS);
    await chooseVisibility(await startSession(otherServices), 'private');

    const serverUser = await signIn(phone);

    expect(serverUser.defaultVisibility).toBe('private');
    expect(phone.getSession().userStore.getState().defaultVisibility).toBe('private');
  });
});

describe('a refused change', () => {
  async function startWithRefusedChange() {
    const phone = await startSession();
    jest
      .spyOn(phone.services.repositories.users, 'updateUser')
      .mockRejectedValueOnce(new AppError('permission-denied', ''));
    await phone.getSession().updateUser(HIDE_DATE);
    await flushPromises();
    return phone;
  }

  it('is reverted', async () => {
    const { getSession } = await startWithRefusedChange();

    expect(getSession().userStore.getState().hiddenDates).toEqual([]);
  });

  it('is still reported after a restart', async () => {
    const phone = await restartPhone(await startWithRefusedChange());

    expect(getStatus(phone).refusedChanges).toEqual([HIDE_DATE]);
  });
});

describe('an unreadable queue record', () => {
  const QUEUE_KEY = 'accounts/ada/outbox/user-changes';

  async function startWithUnreadableRecord() {
    const services = createTestServices({ user: { defaultVisibility: 'friends' } });
    services.storage.items.set(QUEUE_KEY, 'truncated record');
    return restartPhone(await startSession(services));
  }

  it('is still reported after a restart', async () => {
    expect(getStatus(await startWithUnreadableRecord()).hasUnreadableRecord).toBe(true);
  });

  it('makes new moments private', async () => {
    const { services } = await startWithUnreadableRecord();

    expect(services.repositories.users.getUser(TEST_USER_ID).defaultVisibility).toBe('private');
  });

  it('is kept after its notice is dismissed', async () => {
    const phone = await startWithUnreadableRecord();

    await phone.getSession().settingsSync.dismissFailures();

    expect(getStatus(phone).hasUnreadableRecord).toBe(false);
    expect(phone.services.storage.items.get(QUEUE_KEY)).toContain('truncated record');
  });
});

describe('drainChanges', () => {
  it('sends a change without waiting for its backoff', async () => {
    const phone = await startSession();
    jest
      .spyOn(phone.services.repositories.users, 'updateUser')
      .mockRejectedValueOnce(new AppError('unreachable', ''));
    await phone.getSession().updateUser(HIDE_DATE);
    await flushPromises();

    await phone.getSession().settingsSync.drainChanges(MINUTE_MS);

    expect(getStatus(phone).hasPendingChanges).toBe(false);
  });

  it('resolves after timeoutMs when the server does not answer', async () => {
    const phone = await startSession();
    jest.spyOn(phone.services.repositories.users, 'updateUser').mockImplementation(neverSettle);
    await phone.getSession().updateUser(HIDE_DATE);

    const draining = phone.getSession().settingsSync.drainChanges(MINUTE_MS);
    phone.services.clock.advanceTime(MINUTE_MS);
    await draining;

    expect(getStatus(phone).hasPendingChanges).toBe(true);
  });
});

describe('the user’s time zone', () => {
  it('is not a pending change while offline', async () => {
    const phone = await startOffline();
    phone.services.clock.setTimeZone('Asia/Tokyo');

    phone.services.appState.setActive(true);
    await flushPromises();

    expect(getStatus(phone).hasPendingChanges).toBe(false);
  });

  it('follows the phone after a reconnect', async () => {
    const { services } = await startOffline();
    services.clock.setTimeZone('Asia/Tokyo');
    services.appState.setActive(true);

    services.network.setOnline(true);
    await flushPromises();

    expect(services.repositories.users.getUser(TEST_USER_ID).timeZone).toBe('Asia/Tokyo');
  });

  it('follows a second change that happens during the request for the first', async () => {
    const { services } = await startSession();
    services.clock.setTimeZone('Asia/Tokyo');
    services.appState.setActive(true);

    services.clock.setTimeZone('Asia/Seoul');
    await flushPromises();

    expect(services.repositories.users.getUser(TEST_USER_ID).timeZone).toBe('Asia/Seoul');
  });

  it('follows the phone when the app returns to the foreground', async () => {
    const { services } = await startSession();
    services.appState.setActive(false);
    services.clock.setTimeZone('Asia/Tokyo');

    services.appState.setActive(true);
    await flushPromises();

    expect(services.repositories.users.getUser(TEST_USER_ID).timeZone).toBe('Asia/Tokyo');
  });
});
