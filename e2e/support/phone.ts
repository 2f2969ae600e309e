import type { Page } from '@playwright/test';

import type { DeviceSettings } from '../../dev/preview/phone/deviceSettings';
import { LAUNCH_URL_PARAMETER } from '../../dev/preview/phone/phoneController';
import type { Traffic } from '../../dev/preview/phone/trafficMeter';
import type { Account } from '../../dev/seed/accounts';
import { serializeRecord } from '../../src/lib/storage/storedRecord';
import type { PermissionName, PermissionStatus } from '../../src/platform/permissions';
import { PREFERENCES_FORMAT } from '../../src/stores/preferencesStore';
import type { Accent } from '../../src/theme/palettes';
import { createNetworkIdleWaiter } from './networkIdle';

const QUIT_IDLE_DURATION_MS = 100;

/** Operates the app and its simulated phone in one browser context. */
export interface Phone {
  page: Page;
  /** Ends the app and starts it again, optionally from a `fernday://` URL. Stored data remains. */
  restart(launchUrl?: string): Promise<void>;
  close(): Promise<void>;
  /** Signs in without the e-mailed code and waits for the tab bar. */
  signIn(account: Pick<Account, 'id'>): Promise<void>;
  updateSettings(settings: Partial<DeviceSettings>): Promise<void>;
  setAirplaneMode(isEnabled: boolean): Promise<void>;
  /** Moves the phone's clock, which then keeps running. The server keeps the real time. */
  setTime(time: Date): Promise<void>;
  setPermission(name: PermissionName, status: PermissionStatus): Promise<void>;
  /** Opens a `fernday://` URL in the running app. */
  openUrl(url: string): Promise<void>;
  /** Moves the app to the background and shows the widget. */
  showHomeScreen(): Promise<void>;
  /** Leaves the app and ends its process. A requested background task can start a new one. */
  quitApp(): Promise<void>;
  /** Runs the background task, as the system does periodically, and waits for its end. */
  runBackgroundTask(): Promise<void>;
  openApp(): Promise<void>;
  /** Makes the camera return `jpeg` as its next photo. */
  enqueuePhoto(jpeg: Buffer): Promise<void>;
  /** Makes the camera return `mp4` as its next recording. */
  enqueueVideo(mp4: Buffer): Promise<void>;
  /** Stores the accent as Settings does, and restarts the app. */
  setAccent(accent: Accent): Promise<void>;
  /** Waits until no request has been in flight for `idleDurationMs`, open streams aside. */
  waitForNetworkIdle(idleDurationMs?: number): Promise<void>;
  /** Returns the reads, calls and bytes since the app started or since the previous call. */
  takeTraffic(): Promise<Traffic>;
}

export function createPhone(page: Page): Phone {
  const updateSettings = (settings: Partial<DeviceSettings>): Promise<void> =>
    page.evaluate(changes => void window.phone.device.settings.setState(changes), settings);

  const waitForNetworkIdle = createNetworkIdleWaiter(page);

  return {
    page,
    updateSettings,
    waitForNetworkIdle,

    async restart(launchUrl) {
      const query = new URLSearchParams(launchUrl ? { [LAUNCH_URL_PARAMETER]: launchUrl } : {});
      await page.goto(`/?${query}`);
      await page.getByTestId('app').waitFor();
      await page.getByTestId('splash-screen').waitFor({ state: 'hidden' });
    },

    async close() {
      // This removes the listeners. The emulator reruns those of a closed page at every write.
      await page.evaluate(() => window.phone.shutDown());
      await waitForNetworkIdle(QUIT_IDLE_DURATION_MS);
      await page.context().close();
    },

    async signIn({ id }) {
      await page.evaluate(userId => window.phone.signIn(userId), id);
      await page.getByRole('tab', { includeHidden: true }).first().waitFor({ state: 'attached' });
    },

    setAirplaneMode: isAirplaneModeEnabled => updateSettings({ isAirplaneModeEnabled }),

    setTime: time => updateSettings({ clockOffsetMs: time.getTime() - Date.now() }),

    setPermission: (name, status) =>
      page.evaluate(change => window.phone.changePermission(change.name, change.status), {
        name,
        status,
      }),

    openUrl: url => page.evaluate(link => window.phone.openUrl(link), url),

    showHomeScreen: () => page.evaluate(() => window.phone.showHomeScreen()),

    async quitApp() {
      await Promise.all([page.waitForEvent('load'), page.evaluate(() => window.phone.quitApp())]);
      await page.getByRole('group', { name: 'Small widget' }).waitFor();
    },

    runBackgroundTask: () => page.evaluate(() => window.phone.runBackgroundTask()),

    openApp: () => page.evaluate(() => window.phone.openApp()),

    enqueuePhoto: jpeg =>
      page.evaluate(
        bytes => window.phone.camera.enqueuePhoto(new Blob([bytes], { type: 'image/jpeg' })),
        new Uint8Array(jpeg),
      ),

    enqueueVideo: mp4 =>
      page.evaluate(
        bytes => window.phone.camera.enqueueVideo(new Blob([bytes], { type: 'video/mp4' })),
        new Uint8Array(mp4),
      ),

    takeTraffic: () => page.evaluate(() => window.phone.trafficMeter.takeTraffic()),

    async setAccent(accent) {
      await page.evaluate(entries => window.phone.services.storage.setMany(entries), {
        preferences: serializeRecord(PREFERENCES_FORMAT, { accent }),
      });
      await waitForNetworkIdle();
      await this.restart();
    },
  };
}
