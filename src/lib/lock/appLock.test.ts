import { MINUTE_MS } from '@fernday/domain';

import type { AppStatus } from '@/platform/appState';
import { createTestServices, type TestServices } from '@/testing/createTestServices';
import { flushPromises } from '@/testing/flushPromises';

import { startAppLock } from './appLock';
import { DEFAULT_LOCK_SETTINGS, type LockSettings, writeLockSettings } from './lockSettings';

/** Every prompt is cancelled, except that of `unlockApp`. */
async function startPhone(services: TestServices) {
  const { appState, clock, deviceAuth } = services;
  deviceAuth.authenticateOwner.mockResolvedValue(false);
  const appLock = startAppLock(services);
  await flushPromises();

  async function setAppStatus(status: AppStatus) {
    appState.setStatus(status);
    await flushPromises();
  }

  return {
    ...services,
    appLock,
    setAppStatus,
    getStatus: () => appLock.store.getState().status,

    async unlockApp() {
      deviceAuth.authenticateOwner.mockResolvedValueOnce(true);
      await appLock.requestUnlock();
    },

    async leaveAndReturn(elapsedMs: number) {
      await setAppStatus('background');
      clock.setTime(new Date(clock.now().getTime() + elapsedMs).toISOString());
      await setAppStatus('active');
    },
  };
}

async function startLockedPhone(settings: Partial<LockSettings> = {}) {
  const services = createTestServices();
  await writeLockSettings(services, { ...DEFAULT_LOCK_SETTINGS, isEnabled: true, ...settings });
  return startPhone(services);
}

async function startUnlockedPhone(settings?: Partial<LockSettings>) {
  const phone = await startLockedPhone(settings);
  await phone.unlockApp();
  return phone;
}

it('never locks by default', async () => {
  const phone = await startPhone(createTestServices());

  await phone.leaveAndReturn(60 * MINUTE_MS);

  expect(phone.getStatus()).toBe('unlocked');
});

it('starts locked whatever the timeout', async () => {
  const phone = await startLockedPhone({ timeoutMinutes: 15 });

  expect(phone.getStatus()).toBe('locked');
});

it('starts locked when its settings are unreadable', async () => {
  const services = createTestServices();
  await services.storage.setItem('lock', '{"formatVer');

  expect((await startPhone(services)).getStatus()).toBe('locked');
});

it.each([
  [0, 0, 'locked'],
  [1, MINUTE_MS - 1, 'unlocked'],
  [1, MINUTE_MS, 'locked'],
  [15, 15 * MINUTE_MS - 1, 'unlocked'],
  [15, 15 * MINUTE_MS, 'locked'],
] as const)(
  'with a timeout of %i minutes and %i ms in the background, is %s',
  async (timeoutMinutes, elapsedMs, expected) => {
    const phone = await startUnlockedPhone({ timeoutMinutes });

    await phone.leaveAndReturn(elapsedMs);

    expect(phone.getStatus()).toBe(expected);
  },
);

it('locks although the clock is set back to the time at which the app was left', async () => {
  const phone = await startUnlockedPhone({ timeoutMinutes: 15 });
  phone.screenPrivacy.getUptimeMs.mockReturnValueOnce(0).mockReturnValueOnce(15 * MINUTE_MS);

  await phone.leaveAndReturn(0);

  expect(phone.getStatus()).toBe('locked');
});

it('covers the app in the background, before the timeout has elapsed', async () => {
  const phone = await startUnlockedPhone({ timeoutMinutes: 15 });

  await phone.setAppStatus('background');

  expect(phone.getStatus()).toBe('covered');
});

it('stays unlocked behind a system prompt or a share sheet', async () => {
  const phone = await startUnlockedPhone();

  await phone.setAppStatus('inactive');
  await phone.setAppStatus('active');

  expect(phone.getStatus()).toBe('unlocked');
});

it('stays locked after an absence shorter than the timeout', async () => {
  const phone = await startLockedPhone({ timeoutMinutes: 15 });

  await phone.leaveAndReturn(1);

  expect(phone.getStatus()).toBe('locked');
});

it('closes an open share sheet when it locks', async () => {
  const phone = await startUnlockedPhone();

  await phone.leaveAndReturn(1);

  expect(phone.screenPrivacy.dismissShareSheet).toHaveBeenCalledTimes(1);
});

describe('the prompt', () => {
  it('does not reopen when its cancellation makes the app active', async () => {
    const phone = await startLockedPhone();

    await phone.setAppStatus('inactive');
    await phone.setAppStatus('active');

    expect(phone.deviceAuth.authenticateOwner).toHaveBeenCalledTimes(1);
  });

  it('opens again on a return from the background', async () => {
    const phone = await startLockedPhone();

    await phone.leaveAndReturn(1);

    expect(phone.deviceAuth.authenticateOwner).toHaveBeenCalledTimes(2);
  });

  it('does not unlock an app that has entered the background', async () => {
    const phone = await startLockedPhone();
    await phone.setAppStatus('background');

    await phone.unlockApp();

    expect(phone.getStatus()).toBe('locked');
  });

  it('does not report a failed availability check as a missing passcode', async () => {
    const { appLock, deviceAuth } = await startLockedPhone();
    deviceAuth.getAvailability.mockRejectedValue(new Error('The keystore is busy'));

    await appLock.requestUnlock();

    expect(appLock.store.getState()).toMatchObject({ status: 'locked', unlockResult: 'failed' });
  });

  it('forgets a missing passcode in the background, where the user can set one', async () => {
    const { appLock, deviceAuth, setAppStatus } = await startLockedPhone();
    deviceAuth.getAvailability.mockResolvedValue('no-passcode');
    await appLock.requestUnlock();

    await setAppStatus('background');

    expect(appLock.store.getState().unlockResult).toBeNull();
  });

  it('authenticates only the first of two concurrent requests', async () => {
    const { appLock, deviceAuth } = await startUnlockedPhone();
    deviceAuth.authenticateOwner.mockResolvedValue(true);

    const results = await Promise.all(['First', 'Second'].map(appLock.authenticateOwner));

    expect(results).toEqual(['authenticated', 'cancelled']);
  });
});

describe('updateSettings', () => {
  it('covers the app switcher only while the lock is enabled', async () => {
    const { appLock, screenPrivacy } = await startUnlockedPhone();

    await appLock.updateSettings({ isEnabled: false });

    expect(screenPrivacy.setSwitcherCoverEnabled.mock.calls).toEqual([[true], [false]]);
  });

  it('does not enable a lock that it cannot store', async () => {
    const { appLock, storage } = await startPhone(createTestServices());
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('The disk is full'));

    await expect(appLock.updateSettings({ isEnabled: true })).rejects.toThrow();

    expect(appLock.store.getState().settings.isEnabled).toBe(false);
  });
});
