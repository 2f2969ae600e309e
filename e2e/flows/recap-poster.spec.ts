import sharp from 'sharp';

import { createAccount, createMoment, expect, openTab, readSharedFile, test } from '../support';
import { getDateOptions } from '../support/dateOptions';

type Color = { r: number; g: number; b: number };

const RED = { r: 255, g: 0, b: 0 };
const BLUE = { r: 0, g: 0, b: 255 };
const YELLOW = { r: 255, g: 255, b: 0 };
const MAGENTA = { r: 255, g: 0, b: 255 };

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

test('the poster file is 1,080 pixels wide and shows only the chosen moments', async ({
  backend,
  openPhone,
}) => {
  const account = await createAccount(backend, { hiddenDates: ['2024-09-04'] });
  const moments = [
    { localDate: '2024-09-01', visibility: 'friends', color: RED },
    { localDate: '2024-09-02', visibility: 'friends', color: BLUE },
    { localDate: '2024-09-03', visibility: 'private', color: YELLOW },
    { localDate: '2024-09-04', visibility: 'friends', color: MAGENTA },
  ] as const;
  for (const { color, ...fields } of moments) {
    const { mediaKey } = await createMoment(backend, account, fields);
    await backend.mediaStore.remove(mediaKey);
    await backend.mediaStore.put(mediaKey, await createFlatJpeg(color), 'image/jpeg');
  }
  const phone = await openPhone(getDateOptions(account, '2024-09-30'));
  await openTab(phone, 'Calendar');
  await phone.page.getByRole('button', { name: 'Poster' }).click();
  await phone.page.getByRole('switch', { name: 'Include “Only me” moments' }).click();

  const poster = sharp(await readSharedFile(phone, 'Share poster'));

  expect(await poster.metadata()).toMatchObject({ format: 'png', width: 1080, height: 1350 });
  const pixels = await poster.removeAlpha().raw().toBuffer();
  expect(measureCoverage(pixels, RED)).toBeGreaterThan(0.25);
  expect(measureCoverage(pixels, BLUE)).toBeGreaterThan(0.25);
  expect(measureCoverage(pixels, YELLOW), 'the private moment').toBe(0);
  expect(measureCoverage(pixels, MAGENTA), 'the hidden moment').toBe(0);
});
