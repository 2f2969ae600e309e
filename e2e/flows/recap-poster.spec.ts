import sharp from 'sharp';

import { PHONE_SIZES } from '../../dev/preview/phone/phoneSizes';
import type { SeedBackend } from '../../dev/seed/seedBackend';
import {
  type Account,
  createAccount,
  createMoment,
  expect,
  openTab,
  type Phone,
  readSharedFile,
  test,
} from '../support';
import { getDateOptions } from '../support/dateOptions';
import { setFontScale } from '../support/fontScale';

type Color = { r: number; g: number; b: number };

const RED = { r: 255, g: 0, b: 0 };
const BLUE = { r: 0, g: 0, b: 255 };
const YELLOW = { r: 255, g: 255, b: 0 };
const MAGENTA = { r: 255, g: 0, b: 255 };
const CYAN = { r: 0, g: 255, b: 255 };

/** JPEG encoding changes a flat colour by less than this in each channel. */
const CHANNEL_TOLERANCE = 8;

function createFlatJpeg(background: Color): Promise<Buffer> {
  return sharp({ create: { width: 270, height: 360, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

/** Returns the fraction of the RGB `pixels` that have `color`. */
function measureCoverage(pixels: Buffer, { r, g, b }: Color): number {
  let matchCount = 0;
  for (let offset = 0; offset < pixels.length; offset += 3) {
    const isMatch = [r, g, b].every(
      (value, channel) => Math.abs(pixels.readUInt8(offset + channel) - value) < CHANNEL_TOLERANCE,
    );
    matchCount += Number(isMatch);
  }
  return matchCount / (pixels.length / 3);
}

async function createColoredAccount(backend: SeedBackend): Promise<Account> {
  const account = await createAccount(backend, { hiddenDates: ['2024-09-04'] });
  const moments = [
    { localDate: '2024-09-01', visibility: 'friends', color: RED },
    { localDate: '2024-09-02', visibility: 'friends', color: BLUE },
    { localDate: '2024-09-03', visibility: 'private', color: YELLOW },
    { localDate: '2024-09-04', visibility: 'friends', color: MAGENTA },
    { localDate: '2024-09-05', visibility: 'friends', color: CYAN },
  ] as const;
  for (const { color, ...fields } of moments) {
    const { mediaKey } = await createMoment(backend, account, fields);
    await backend.mediaStore.remove(mediaKey);
    await backend.mediaStore.put(mediaKey, await createFlatJpeg(color), 'image/jpeg');
  }
  return account;
}

async function openRecap(phone: Phone): Promise<void> {
  await openTab(phone, 'Calendar');
  await phone.page.getByRole('button', { name: 'Poster' }).click();
}

test('the poster file has the chosen days, lead and size', async ({ backend, openPhone }) => {
  const phone = await openPhone(getDateOptions(await createColoredAccount(backend), '2024-09-30'));
  const { page } = phone;
  await openRecap(phone);
  await page.getByRole('button', { name: 'Choose days' }).click();
  await page.getByRole('checkbox', { name: '3 Sep, Only me' }).click();
  await page.getByRole('radio', { name: 'Big photo: 1 Sep' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  for (const [shape, height] of Object.entries({ Post: 1350, Story: 1920 })) {
    await test.step(shape, async () => {
      await page.getByRole('radio', { name: shape }).click();

      const poster = sharp(await readSharedFile(phone, 'Share poster'));

      expect(await poster.metadata()).toMatchObject({ format: 'png', width: 1080, height });
      const pixels = await poster.removeAlpha().raw().toBuffer();
      expect(measureCoverage(pixels, RED), 'the lead').toBeGreaterThan(0.3);
      expect(measureCoverage(pixels, BLUE)).toBeGreaterThan(0.08);
      expect(measureCoverage(pixels, CYAN)).toBeGreaterThan(0.08);
      expect(measureCoverage(pixels, YELLOW), 'the excluded moment').toBe(0);
      expect(measureCoverage(pixels, MAGENTA), 'the hidden moment').toBe(0);
    });
  }
});

test('the private count is in view on a small phone with large text', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone(getDateOptions(await createColoredAccount(backend), '2024-09-30'));
  await openRecap(phone);

  await phone.page.setViewportSize(PHONE_SIZES.small);
  await setFontScale(phone.page, 2);

  await expect(phone.page.getByText('4 shown, 1 of them “Only me”')).toBeInViewport({ ratio: 1 });
});
