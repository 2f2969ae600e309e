import { MINUTE_MS } from '@fernday/domain';
import { lockStrings } from '@fernday/strings';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/lib/services';
import type { AppStatus } from '@/platform/appState';

import {
  DEFAULT_LOCK_SETTINGS,
  type LockSettings,
  readLockSettings,
  writeLockSettings,
} from './lockSettings';

type AuthenticationResult = 'authenticated' | 'cancelled' | 'failed' | 'unavailable';

interface LockState {
  /** `covered`: the app is in the background, and its return decides whether it has locked. */
  status: 'loading' | 'unlocked' | 'covered' | 'locked';
  settings: LockSettings;
  /** The result of the latest attempt to unlock since the app left the background, if any. */
  unlockResult: AuthenticationResult | null;
}

/** Gates the interface and the widget only. The session and its sync run while it is locked. */
export interface AppLock {
  store: StoreApi<LockState>;
  waitUntilLoaded(): Promise<void>;
  /** Shows the system prompt. A call during an open prompt is `cancelled`. Never rejects. */
  authenticateOwner(reason: string): Promise<AuthenticationResult>;
  requestUnlock(): Promise<void>;
  /** The caller authenticates the owner first. Rejects, changing nothing, when storage fails. */
  updateSettings(changes: Partial<LockSettings>): Promise<void>;
  stop(): void;
}

type LockServices = Pick<
  Services,
  'appState' | 'deviceAuth' | 'logger' | 'screenPrivacy' | 'storage'
>;

/** A process with the lock enabled starts locked. */
export function startAppLock(services: LockServices): AppLock {
  const { appState, deviceAuth, logger, screenPrivacy } = services;
  const store = createStore<LockState>(() => ({
    status: 'loading',
    settings: DEFAULT_LOCK_SETTINGS,
    unlockResult: null,
  }));
  let coveredUptimeMs = 0;
  let isPromptOpen = false;
  // A cancelled prompt also makes the app active, which must not open the next prompt.
  let shouldPromptOnActivation = true;

  async function authenticateOwner(reason: string): Promise<AuthenticationResult> {
    if (isPromptOpen) {
      return 'cancelled';
    }
    isPromptOpen = true;
    try {
      if ((await deviceAuth.getAvailability()) !== 'available') {
        return 'unavailable';
      }
      return (await deviceAuth.authenticateOwner(reason)) ? 'authenticated' : 'cancelled';
    } catch (error) {
      logger.warn('The device authentication failed', error);
      return 'failed';
    } finally {
      isPromptOpen = false;
    }
  }

  async function requestUnlock(): Promise<void> {
    const unlockResult = await authenticateOwner(lockStrings.reasons.unlock);
    // An unlock in the background would start no timeout.
    const canUnlock = unlockResult === 'authenticated' && appState.getStatus() !== 'background';
    store.setState(canUnlock ? { unlockResult, status: 'unlocked' } : { unlockResult });
  }

  function handleBackground(): void {
    const { settings, status } = store.getState();
    shouldPromptOnActivation = true;
    // The user can set or remove the passcode before returning.
    store.setState({ unlockResult: null });
    if (settings.isEnabled && status === 'unlocked') {
      coveredUptimeMs = screenPrivacy.getUptimeMs();
      store.setState({ status: 'covered' });
    }
  }

  /** Uses the uptime, because whoever holds the phone can set its clock back. */
  function hasTimeoutElapsed(): boolean {
    const elapsedMs = screenPrivacy.getUptimeMs() - coveredUptimeMs;
    return elapsedMs >= store.getState().settings.timeoutMinutes * MINUTE_MS;
  }

  function endCover(): void {
    if (hasTimeoutElapsed()) {
      screenPrivacy.dismissShareSheet();
      store.setState({ status: 'locked' });
    } else {
      store.setState({ status: 'unlocked' });
    }
  }

  function handleActivation(): void {
    if (store.getState().status === 'covered') {
      endCover();
    }
    if (store.getState().status === 'locked' && shouldPromptOnActivation) {
      shouldPromptOnActivation = false;
      void requestUnlock();
    }
  }

  function handleAppStatus(appStatus: AppStatus): void {
    if (appStatus === 'background') {
      handleBackground();
    } else if (appStatus === 'active') {
      handleActivation();
    }
  }

  function applySettings(settings: LockSettings, statusIfEnabled: LockState['status']): void {
    screenPrivacy.setSwitcherCoverEnabled(settings.isEnabled);
    store.setState({ settings, status: settings.isEnabled ? statusIfEnabled : 'unlocked' });
    handleAppStatus(appState.getStatus());
  }

  const loading = readLockSettings(services).then(settings => applySettings(settings, 'locked'));

  return {
    store,
    authenticateOwner,
    requestUnlock,
    waitUntilLoaded: () => loading,
    stop: appState.subscribeToStatus(handleAppStatus),

    async updateSettings(changes) {
      const settings = { ...store.getState().settings, ...changes };
      await writeLockSettings(services, settings);
      applySettings(settings, store.getState().status);
    },
  };
}
