import { AppError, HOUR_MS } from '@fernday/domain';

import { EMPTY_SNAPSHOT } from '@/lib/widget/snapshotTiles';
import { createTestServices } from '@/testing/createTestServices';
import { TEST_SIGN_IN_CODE } from '@/testing/fakeAuthRepository';
import { buildProfiles } from '@/testing/fakeFriendServer';
import { buildUser } from '@/testing/fakeUserRepository';
import { flushPromises } from '@/testing/flushPromises';
import { TEST_DATE, TEST_USER_ID } from '@/testing/momentFactory';
import { neverSettle } from '@/testing/neverSettle';

import { takeDeletionNotice } from './deletionNotice';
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
  await services.repositories.auth.signInWithCode({
    email: `${userId}@example.com`,
    code: TEST_SIGN_IN_CODE,
  });
  await flushPromises();
}

function signInAsBen(phone: Phone) {
  phone.services.repositories.users.setUser('ben', buildUser({ handle: 'ben' }));
  return signIn(phone, 'ben');
}

function listAccountData({ services: { storage, fileSystem } }: Phone) {
  return [...storage.items.keys(), ...fileSystem.files.keys()].filter(name =>
    name.includes(`accounts/${TEST_USER_ID}`),
  );
}

describe('signOut', () => {
  it('is completed by the next start when the app is closed before it ends', async () => {
    const { manager, services } = await startSession();
    jest.spyOn(services.repositories.auth, 'signOut').mockImplementationOnce(neverSettle);
    void manager.signOut();
    await flushPromises();

    const restartedPhone = await startSession(services);

    expect(restartedPhone.getStatus()).toBe('signed-out');
  });

  it('removes the temporary files of the pickers', async () => {
    const { manager, services } = await startSession();
    const { documentPicker, fileSystem, imagePicker } = services;
    documentPicker.queueFiles({ 'export.zip': 'archive' });
    imagePicker.queueFiles({ 'beach.jpg': 'beach' });
    await Promise.all([documentPicker.pickArchives(), imagePicker.pickMedia()]);

    await manager.signOut();

    expect(fileSystem.files.size).toBe(0);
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

  it('shows nothing of a pending upload to the next account', async () => {
    const phone = await startWithPendingUpload();
    const { mediaKey } = phone.getSession().journal.getEntry(TEST_DATE)!;

    await phone.manager.signOut();
    await signInAsBen(phone);

    const { journal, mediaCache } = phone.getSession();
    expect(journal.getEntry(TEST_DATE)).toBeNull();
    await expect(mediaCache.getPath(mediaKey)).rejects.toMatchObject({ reason: 'not-found' });
    expect(phone.services.widget.publishSnapshot).toHaveBeenLastCalledWith(EMPTY_SNAPSHOT);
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

    await phone.manager.deleteAccount('DELETE');

    expect(listAccountData(phone)).toEqual([]);
  });

  it('erases pending uploads although cancelling notifications fails', async () => {
    const phone = await startWithPendingUpload();
    jest
      .spyOn(phone.services.notifications, 'cancelAllNotifications')
      .mockRejectedValue(new Error('The notification service is unavailable'));

    await phone.manager.deleteAccount('DELETE');

    expect(listAccountData(phone)).toEqual([]);
  });

  it('signs out when another phone deletes the account', async () => {
    const phone = await startSession();

    phone.services.repositories.users.setUser(TEST_USER_ID, null);
    await flushPromises();

    expect(phone.getStatus()).toBe('signed-out');
  });
});

describe('a deletion without a reply', () => {
  let phone: Phone;

  beforeEach(async () => {
    phone = await startSession();
    jest
      .spyOn(phone.services.repositories.account, 'deleteAccount')
      .mockRejectedValue(new AppError('unreachable', 'No reply'));
    await expect(phone.manager.deleteAccount('DELETE')).rejects.toThrow('No reply');
  });

  it('leaves a notice when Authentication has ended the session by the next start', async () => {
    await phone.stop();
    phone.services.clock.advanceTime(2 * HOUR_MS);
    await phone.services.repositories.auth.signOut();
    phone.services.repositories.users.setUser(TEST_USER_ID, null);
    phone.services.network.setOnline(false);

    await startSession(phone.services);

    expect(await takeDeletionNotice(phone.services)).toBe(true);
  });

  it('leaves no notice once the server shows that the account still exists', async () => {
    phone.services.clock.advanceTime(HOUR_MS);

    await phone.manager.refreshUser();

    expect(await takeDeletionNotice(phone.services)).toBe(false);
  });

  it('leaves no notice after the user signs out', async () => {
    await phone.manager.signOut();

    expect(await takeDeletionNotice(phone.services)).toBe(false);
  });
});

describe('the pending upload of an account whose credentials are rejected', () => {
  async function startWithRejectedCredentials() {
    const phone = await startWithPendingUpload();
    await phone.stop();
    await phone.services.repositories.auth.signOut();
    return startSession(phone.services);
  }

  it('is erased by the next sign-in when that account has been deleted', async () => {
    const phone = await startWithRejectedCredentials();
    phone.services.friendServer.setState({ profiles: buildProfiles(['ben']) });

    await signInAsBen(phone);

    expect(listAccountData(phone)).toEqual([]);
  });

  it('is kept while that account exists', async () => {
    const phone = await startWithRejectedCredentials();

    await signInAsBen(phone);

    expect(listAccountData(phone)).toContainEqual(expect.stringContaining('/captures/'));
  });

  it('is kept when the server does not say whether that account exists', async () => {
    const phone = await startWithRejectedCredentials();
    jest
      .spyOn(phone.services.repositories.friends, 'isAccountDeleted')
      .mockRejectedValue(new AppError('unreachable', 'The server did not respond'));

    await signInAsBen(phone);

    expect(listAccountData(phone)).toContainEqual(expect.stringContaining('/captures/'));
  });
});
