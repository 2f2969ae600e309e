import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { PHONE_SIZES } from '../../dev/preview/phone/phoneSizes';
import { PROJECT_ROOT } from './baseConfig';
import { setFontScale } from './fontScale';
import { setKeyboardVisible } from './keyboard';
import type { Phone } from './phone';

export const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/screenshots');
const IDLE_DURATION_MS = 250;

/** A screen that is still changing after this many screenshots has an endless animation. */
const MAX_ATTEMPT_COUNT = 6;

interface ScreenshotOptions {
  /** Also saves `<name>-<variant>`: text at 200%, 320×568, or 320×568 with the keyboard open. */
  variants?: ('large-text' | 'small' | 'keyboard')[];
}

/** Saves `build/screenshots/<name>-light.png` and `-dark.png`. `name` is `<screen>-<state>`. */
export async function saveScreenshots(
  phone: Phone,
  name: string,
  { variants = [] }: ScreenshotOptions = {},
): Promise<void> {
  const { page } = phone;
  await saveColorSchemes(phone, name);

  if (variants.includes('large-text')) {
    await setFontScale(page, 2);
    await saveColorSchemes(phone, `${name}-large-text`);
    await setFontScale(page, 1);
  }
  if (variants.includes('small')) {
    await page.setViewportSize(PHONE_SIZES.small);
    await saveColorSchemes(phone, `${name}-small`);
    await page.setViewportSize(PHONE_SIZES.regular);
  }
  if (variants.includes('keyboard')) {
    await saveWithKeyboard(phone, `${name}-keyboard`);
  }
}

/** Waits after each resize, because focusing a field in a moving sheet scrolls its container. */
async function saveWithKeyboard(phone: Phone, name: string): Promise<void> {
  const { page } = phone;
  await page.setViewportSize(PHONE_SIZES.small);
  await setKeyboardVisible(page, true);
  await takeSettledScreenshot(phone);
  await page.getByRole('textbox').last().click();
  await saveColorSchemes(phone, name);

  await setKeyboardVisible(page, false);
  await page.setViewportSize(PHONE_SIZES.regular);
  await takeSettledScreenshot(phone);
}

/** Saves both colour schemes at once, for a state that ends before it stops changing. */
export function saveImmediateScreenshots(phone: Phone, name: string): Promise<void> {
  return saveColorSchemes(phone, name, takeScreenshot);
}

async function saveColorSchemes(
  phone: Phone,
  name: string,
  capturePng = takeSettledScreenshot,
): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const colorScheme of ['dark', 'light'] as const) {
    await phone.page.emulateMedia({ colorScheme });
    const png = await capturePng(phone);
    await writeFile(path.join(OUTPUT_DIRECTORY, `${name}-${colorScheme}.png`), png);
  }
}

/** Waits until no request is in flight and two consecutive screenshots are equal. */
async function takeSettledScreenshot(phone: Phone): Promise<Buffer> {
  let png: Buffer = Buffer.alloc(0);
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    const previousPng = png;
    png = await takeScreenshot(phone);
    if (png.equals(previousPng)) {
      break;
    }
  }
  return png;
}

async function takeScreenshot({ page, waitForNetworkIdle }: Phone): Promise<Buffer> {
  await waitForNetworkIdle(IDLE_DURATION_MS);
  await page.evaluate(() => document.querySelectorAll('video').forEach(video => video.pause()));
  return page.screenshot({ animations: 'disabled' });
}
