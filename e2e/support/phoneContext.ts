import type { Browser, BrowserContext } from '@playwright/test';

import {
  DEFAULT_DEVICE_SETTINGS,
  DEVICE_SETTINGS_KEY,
  type DeviceSettings,
} from '../../dev/preview/phone/deviceSettings';
import { PHONE_SIZES, type PhoneSize } from '../../dev/preview/phone/phoneSizes';
import { getPreviewUrl } from '../../dev/preview/previewConfig';
import { type Account, getMiddayTimeZone } from '../../dev/seed/accounts';
import { createPhone, type Phone } from './phone';

export interface PhoneOptions extends Partial<Omit<DeviceSettings, 'permissions'>> {
  /** The account to sign in, which also gives the default time zone. Omit it to stay signed out. */
  account?: Account;
  /** Permissions that are not listed are granted. */
  permissions?: Partial<DeviceSettings['permissions']>;
  size?: PhoneSize;
}

/** Creates a phone-sized browser context whose only stored data is the device settings. */
export async function createPhoneContext(
  browser: Browser,
  portOffset: number,
  { account, permissions, size = 'regular', ...overrides }: PhoneOptions,
): Promise<BrowserContext> {
  const state: DeviceSettings = {
    ...DEFAULT_DEVICE_SETTINGS,
    hasPasscode: false,
    timeZone: account?.timeZone ?? getMiddayTimeZone(new Date()),
    permissions: { ...DEFAULT_DEVICE_SETTINGS.permissions, ...permissions },
    ...overrides,
  };
  const context = await browser.newContext({
    baseURL: getPreviewUrl(portOffset),
    viewport: PHONE_SIZES[size],
  });
  // The `storageState` option would start one more renderer process for each context.
  await context.addInitScript(
    ({ key, value }) => {
      if (location.protocol === 'http:' && localStorage.getItem(key) === null) {
        localStorage.setItem(key, value);
      }
    },
    { key: DEVICE_SETTINGS_KEY, value: JSON.stringify({ state }) },
  );
  return context;
}

/** Starts the app in `context` and signs in as `account`, if given. */
export async function launchApp(context: BrowserContext, account?: Account): Promise<Phone> {
  const phone = createPhone(await context.newPage());
  await phone.restart();
  if (account) {
    await phone.signIn(account);
  }
  return phone;
}
