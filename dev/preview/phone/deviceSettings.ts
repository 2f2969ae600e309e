import type { Coordinates } from '@fernday/domain';

import type { PermissionName, PermissionStatus } from '@/platform/permissions';

export const DEVICE_SETTINGS_KEY = 'device-settings';

/** The simulated phone's state. It is stored in localStorage, so it survives an app restart. */
export interface DeviceSettings {
  /** Added to the host's time. The emulators always use the host's time. */
  clockOffsetMs: number;
  coordinates: Coordinates;
  firstWeekday: number;
  hasPasscode: boolean;
  isAirplaneModeEnabled: boolean;
  /** True while the app's request for a background run has not completed. */
  isBackgroundRunRequested: boolean;
  isStorageFull: boolean;
  /** Delays every request to Firebase and the media store. */
  networkLatencyMs: number;
  permissions: Record<PermissionName, PermissionStatus>;
  region: string;
  /** Selects the camera's scene. Each capture increments it, so that a retake differs. */
  sceneIndex: number;
  timeZone: string;
  uses24HourClock: boolean;
}

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  clockOffsetMs: 0,
  coordinates: { lat: 52.5163, lon: 13.4021 },
  firstWeekday: 1,
  hasPasscode: true,
  isAirplaneModeEnabled: false,
  isBackgroundRunRequested: false,
  isStorageFull: false,
  networkLatencyMs: 0,
  permissions: {
    camera: 'granted',
    microphone: 'granted',
    location: 'granted',
    notifications: 'granted',
  },
  region: 'GB',
  sceneIndex: 0,
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  uses24HourClock: true,
};
