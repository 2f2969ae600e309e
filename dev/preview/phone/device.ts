import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppStatus } from '@/platform/appState';
import type { LocalNotification } from '@/platform/notifications';
import type { PermissionName, PermissionStatus } from '@/platform/permissions';

import type { Suspension } from '../../suspension';
import {
  DEFAULT_DEVICE_SETTINGS,
  DEVICE_SETTINGS_KEY,
  type DeviceSettings,
} from './deviceSettings';

/** What the simulated operating system shows over the app. */
interface SystemUiState {
  authenticationPrompt: { reason: string; resolve(isAuthenticated: boolean): void } | null;
  backgroundRunCount: number;
  banner: LocalNotification | null;
  foreground: 'app' | 'home-screen' | 'system-settings';
  isAppMounted: boolean;
  isSplashVisible: boolean;
  isSwitcherCoverEnabled: boolean;
  isSwitcherOpen: boolean;
  /** Pending permission prompts, in request order. */
  permissionPrompts: { name: PermissionName; resolve(status: PermissionStatus): void }[];
  /** The text in the open share sheet, or null. */
  sharedText: string | null;
}

export interface Device {
  settings: StoreApi<DeviceSettings>;
  systemUi: StoreApi<SystemUiState>;
}

export function createDevice(isAppOpen: boolean): Device {
  return {
    settings: createStore(persist(() => DEFAULT_DEVICE_SETTINGS, { name: DEVICE_SETTINGS_KEY })),
    systemUi: createStore<SystemUiState>(() => ({
      authenticationPrompt: null,
      backgroundRunCount: 0,
      banner: null,
      foreground: isAppOpen ? 'app' : 'home-screen',
      isAppMounted: isAppOpen,
      isSplashVisible: isAppOpen,
      isSwitcherCoverEnabled: false,
      isSwitcherOpen: false,
      permissionPrompts: [],
      sharedText: null,
    })),
  };
}

export function selectAppStatus(state: SystemUiState): AppStatus {
  if (state.foreground !== 'app') {
    return 'background';
  }
  const hasPrompt = state.authenticationPrompt !== null || state.permissionPrompts.length > 0;
  return hasPrompt || state.isSwitcherOpen ? 'inactive' : 'active';
}

export function createSuspension({ systemUi }: Device): Suspension {
  function isSuspended(): boolean {
    const { backgroundRunCount, foreground } = systemUi.getState();
    return foreground !== 'app' && backgroundRunCount === 0;
  }
  return {
    isSuspended,
    onResume: listener => systemUi.subscribe(() => !isSuspended() && listener()),
  };
}

export function setPermissionStatus(
  { settings }: Device,
  name: PermissionName,
  status: PermissionStatus,
): void {
  settings.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: status } }));
}

/** Changes a permission as a user does: in system settings, after which the app becomes active. */
export function changePermission(
  device: Device,
  name: PermissionName,
  status: PermissionStatus,
): void {
  const { foreground } = device.systemUi.getState();
  device.systemUi.setState({ foreground: 'system-settings' });
  setPermissionStatus(device, name, status);
  device.systemUi.setState({ foreground });
}
