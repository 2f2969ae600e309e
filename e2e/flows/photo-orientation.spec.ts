import sharp from 'sharp';

import {
  createAccount,
  createMoment,
  expect,
  readMedia,
  readMoments,
  tapShutter,
  test,
} from '../support';

/** The stored corner that each EXIF orientation, from 1 to 8, displays at the top left. */
const TOP_LEFT_CORNERS = [
  'northwest',
  'northeast',
  'southeast',
  'southwest',
  'northwest',
  'southwest',
  'southeast',
  'northeast',
];

/** Creates a JPEG that displays as a white portrait with a black square at the top left. */
function createMarkedPhoto(orientation: number): Promise<Buffer> {
  const size = orientation <= 4 ? { width: 600, height: 800 } : { width: 800, height: 600 };
  const marker = { width: 200, height: 200, channels: 3, background: 'black' } as const;
  return sharp({ create: { ...size, channels: 3, background: 'white' } })
    .composite([{ input: { create: marker }, gravity: TOP_LEFT_CORNERS[orientation - 1] }])
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

async function inspectPhoto(jpeg: Buffer) {
  const { width, height, exif } = await sharp(jpeg).metadata();
  const [topLeftBrightness] = await sharp(jpeg).greyscale().raw().toBuffer();
  return {
    isPortrait: height > width,
    isMarkerAtTopLeft: topLeftBrightness < 128,
    hasExif: exif !== undefined,
  };
}

test('a photo with any EXIF orientation is uploaded upright and without EXIF', async ({
  backend,
  openPhone,
}) => {
  const account = await createAccount(backend);
  await createMoment(backend, account);
  const phone = await openPhone({ account });
  const readDraft = async () => (await readMoments(backend, account))[0];

  for (const orientation of [1, 2, 3, 4, 5, 6, 7, 8]) {
    await test.step(`orientation ${orientation}`, async () => {
      const previousKey = (await readDraft()).mediaKey;
      await phone.enqueuePhoto(await createMarkedPhoto(orientation));

      await phone.page.getByRole('button', { name: 'Retake' }).click();
      await tapShutter(phone);

      await expect
        .poll(readDraft, { intervals: [100] })
        .not.toHaveProperty('mediaKey', previousKey);
      const { mediaKey, thumbKey } = await readDraft();
      for (const key of [mediaKey, thumbKey]) {
        expect(await inspectPhoto(await readMedia(backend, key))).toEqual({
          isPortrait: true,
          isMarkerAtTopLeft: true,
          hasExif: false,
        });
      }
    });
  }
});
