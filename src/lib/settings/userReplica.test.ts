import { AppError, MINUTE_MS } from '@fernday/domain';

import { flushPromises } from '@/testing/flushPromises';
import { TEST_USER_ID } from '@/testing/momentFactory';

import { startSession } from '@/lib/session/testing/startSession';

const HIDE_DATE = { kind: 'hidden-date', localDate: '2026-03-05', isHidden: true } as const;

async function startOffline() {
  const phone = await startSession();
  phone.services.network.setOnline(false);
  return phone;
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
      .spyOn(services.repositories.users, 'setDateHidden')
      .mockRejectedValueOnce(new AppError('unreachable', ''));
    await getSession().updateUser(HIDE_DATE);
    await flushPromises();

    services.clock.advanceTime(MINUTE_MS);
    await flushPromises();

    expect(services.repositories.users.getUser(TEST_USER_ID).hiddenDates).toEqual([
      HIDE_DATE.localDate,
    ]);
  });

  it('reverts a change that cannot be stored', async () => {
    const { getSession, services } = await startOffline();
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

    const update = getSession().updateUser(HIDE_DATE);

    await expect(update).rejects.toMatchObject({ reason: 'storage-full' });
    expect(getSession().userStore.getState().hiddenDates).toEqual([]);
  });

  it('caches nothing when its response arrives after sign-out', async () => {
    const { getSession, manager, services } = await startSession();
    let sendResponse = () => {};
    jest
      .spyOn(services.repositories.users, 'setDateHidden')
      .mockReturnValue(new Promise(resolve => (sendResponse = resolve)));
    await getSession().updateUser(HIDE_DATE);
    await manager.signOut();

    sendResponse();
    await flushPromises();

    expect([...services.storage.items.keys()].filter(key => key.includes('cache'))).toEqual([]);
  });

  it('reverts a change that the server refuses', async () => {
    const { getSession, services } = await startSession();
    jest
      .spyOn(services.repositories.users, 'setDateHidden')
      .mockRejectedValue(new AppError('permission-denied', ''));

    await getSession().updateUser(HIDE_DATE);
    await flushPromises();

    expect(getSession().userStore.getState().hiddenDates).toEqual([]);
  });
});

describe('the user’s time zone', () => {
  it('follows the phone when the app returns to the foreground', async () => {
    const { services } = await startSession();
    services.appState.setActive(false);
    services.clock.setTimeZone('Asia/Tokyo');

    services.appState.setActive(true);
    await flushPromises();

    expect(services.repositories.users.getUser(TEST_USER_ID).timeZone).toBe('Asia/Tokyo');
  });
});
