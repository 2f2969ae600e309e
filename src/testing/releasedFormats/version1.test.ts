import { getReminderId } from '@fernday/domain';

import { getProfileQuery } from '@/lib/friends/profiles';
import { createGlobeConsentStore } from '@/lib/globe/globeConsentStore';
import { createPendingLink } from '@/lib/navigation/pendingLink';
import { createInboxPushGateway } from '@/lib/push/createInboxPushGateway';
import { removeDeviceToken } from '@/lib/push/deviceToken';
import { isReminderHandled } from '@/lib/reminders/isReminderHandled';
import { startSession } from '@/lib/session/testing/startSession';
import { createPermissions } from '@/platform/native/createPermissions';
import { loadPreferencesStore } from '@/stores/preferencesStore';
import { createTestServices } from '@/testing/createTestServices';
import { flushPromises } from '@/testing/flushPromises';
import { TEST_DATE, TEST_USER_ID } from '@/testing/momentFactory';

import { loadPhoneSnapshot } from './loadPhoneSnapshot';

const DEVICE_TOKEN = 'ada_a545c152-bbaf-4c37-8fa1-6c60b58d6586';

/** Returns an offline phone with the storage of release 1. Firebase Auth has not answered yet. */
function createUpdatedPhone(snapshotName = 'signedIn') {
  const services = createTestServices();
  loadPhoneSnapshot(services, `version1/phone/${snapshotName}.json`);
  services.network.setOnline(false);
  jest.spyOn(services.repositories.auth, 'subscribeToUserId').mockReturnValue(() => {});
  return services;
}

async function openUpdatedSession(services = createUpdatedPhone()) {
  return (await startSession(services)).getSession();
}

describe('the account of release 1', () => {
  it('opens with its user and each kind of queued change', async () => {
    const { userStore } = await openUpdatedSession();

    expect(userStore.getState()).toMatchObject({
      handle: 'ada',
      displayName: 'Ada King',
      avatarValue: 'frog',
      reminderTime: '08:30',
      defaultVisibility: 'friends',
      hiddenDates: ['2026-09-30'],
      friendIds: ['ben'],
      blockedUserIds: ['dev'],
    });
  });

  it('sends its queued changes once the phone is online', async () => {
    const services = createUpdatedPhone();
    services.updateUser(() => ({ hiddenDates: ['2026-02-14'] }));
    await openUpdatedSession(services);

    services.network.setOnline(true);
    await flushPromises();

    expect(services.repositories.users.getUser(TEST_USER_ID)).toMatchObject({
      displayName: 'Ada King',
      avatarValue: 'frog',
      reminderTime: '08:30',
      defaultVisibility: 'friends',
      hiddenDates: ['2026-09-30'],
    });
  });

  it('does not widen a choice that another phone has recorded', async () => {
    const services = createUpdatedPhone();
    services.updateUser(() => ({ settingsChosenAt: { defaultVisibility: 1 } }));
    await openUpdatedSession(services);

    services.network.setOnline(true);
    await flushPromises();

    expect(services.repositories.users.getUser(TEST_USER_ID).defaultVisibility).toBe('private');
  });

  it('keeps its activity', async () => {
    const { friends } = await openUpdatedSession();

    expect(friends.activity.query.getData()?.items).toMatchObject([{ actorId: 'ben' }]);
  });

  it('keeps its friend requests', async () => {
    const { friends } = await openUpdatedSession();

    expect(friends.requests.getData()).toMatchObject([{ requesterId: 'cleo' }]);
  });

  it('keeps its friends’ moments of today', async () => {
    const { friends } = await openUpdatedSession();

    expect(friends.moments.query.getData()).toMatchObject([{ note: 'First swim' }]);
  });

  it('keeps the profiles of other users', async () => {
    const services = createUpdatedPhone();
    const { queryClient } = await openUpdatedSession(services);

    const profile = queryClient.getQueryData(getProfileQuery(services, 'ben').queryKey);

    expect(profile).toMatchObject({ displayName: 'Ben' });
  });

  it('keeps its handled reminder dates', async () => {
    expect(await isReminderHandled(createUpdatedPhone(), getReminderId(TEST_DATE))).toBe(true);
  });

  it('keeps its globe consent', async () => {
    const store = createGlobeConsentStore(createUpdatedPhone(), TEST_USER_ID);
    await flushPromises();

    expect(store.getState().hasConsented).toBe(true);
  });

  it('keeps the device token that sign-out removes', async () => {
    const services = createUpdatedPhone();
    services.friendServer.setState({ deviceTokens: [DEVICE_TOKEN] });
    services.network.setOnline(true);

    await removeDeviceToken(services, TEST_USER_ID);

    expect(services.friendServer.getState().deviceTokens).toEqual([]);
  });

  it('completes an interrupted sign-out', async () => {
    const { getStatus, services } = await startSession(createUpdatedPhone('pendingSignOut'));

    expect(getStatus()).toBe('signed-out');
    expect(await services.storage.getAllKeys()).toEqual(['installation-id']);
  });
});

describe('the phone of release 1', () => {
  it('keeps its preferences', async () => {
    const store = await loadPreferencesStore(createUpdatedPhone());

    expect(store.getState().accent).toBe('rose');
  });

  it('keeps its pending link', async () => {
    const pendingLink = createPendingLink(createUpdatedPhone());

    pendingLink.start();
    await flushPromises();

    expect(pendingLink.store.getState().url).toBe('fernday://invite/ABCD2345');
  });

  it('keeps its installation id', async () => {
    const services = createUpdatedPhone();
    services.network.setOnline(true);

    expect(await createInboxPushGateway(services).register()).toBe(DEVICE_TOKEN);
  });

  it('keeps a permission that the user denied', async () => {
    const system = {
      checkPermission: jest.fn().mockResolvedValue('denied'),
      requestPermission: jest.fn(),
      openSystemSettings: jest.fn(),
    };

    const permissions = createPermissions(system, createUpdatedPhone().storage);

    expect(await permissions.getStatus('location')).toBe('denied');
  });
});
