import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { PHONE_SIZES } from '../../dev/preview/phone/phoneSizes';
import { PROJECT_ROOT } from './baseConfig';
import { setFontScale } from './fontScale';
import type { Phone } from './phone';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/screenshots');
const IDLE_DURATION_MS = 250;

/** A screen that is still changing after this many screenshots has an endless animation. */
const MAX_ATTEMPT_COUNT = 6;

interface ScreenshotOptions {
  /** Also saves `<name>-small` at 320×568, and `<name>-large-text` with text at 200%. */
  variants?: ('small' | 'large-text')[];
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
}

async function saveColorSchemes(phone: Phone, name: string): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const colorScheme of ['dark', 'light'] as const) {
    await phone.page.emulateMedia({ colorScheme });
    const png = await takeSettledScreenshot(phone);
    await writeFile(path.join(OUTPUT_DIRECTORY, `${name}-${colorScheme}.png`), png);
  }
}

/** Waits until no request is in flight and two consecutive screenshots are equal. */
async function takeSettledScreenshot({ page, waitForNetworkIdle }: Phone): Promise<Buffer> {
  let png: Buffer = Buffer.alloc(0);
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    const previousPng = png;
    await waitForNetworkIdle(IDLE_DURATION_MS);
    png = await takeScreenshot(page);
    if (png.equals(previousPng)) {
      break;
    }
  }
  return png;
}

async function takeScreenshot(page: Page): Promise<Buffer> {
  await page.evaluate(() => document.querySelectorAll('video').forEach(video => video.pause()));
  return page.screenshot({ animations: 'disabled' });
}
