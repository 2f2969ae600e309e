import {
  BufferSource,
  BufferTarget,
  Conversion,
  Input,
  MovOutputFormat,
  MP4,
  Output,
} from 'mediabunny';
import sharp from 'sharp';

import { createAccount, expect, readMedia, readMoments, test, waitForHeading } from '../support';
import { openImport, startImport } from '../support/importActions';
import { createPatternPhoto, createPatternVideo, expectUprightImage } from '../support/testPattern';

async function convertToMov(mp4: Buffer): Promise<Buffer> {
  const input = new Input({ source: new BufferSource(mp4), formats: [MP4] });
  const output = new Output({ format: new MovOutputFormat(), target: new BufferTarget() });
  await (await Conversion.init({ input, output })).execute();
  return Buffer.from(output.target.buffer!);
}

test('library files of each format arrive on their days, upright and without metadata', async ({
  backend,
  openPhone,
}) => {
  const account = await createAccount(backend);
  const phone = await openPhone({ account });
  const { page } = phone;
  const uprightPhoto = await createPatternPhoto(1);
  const cameraPhoto = sharp(await createPatternPhoto(6))
    .resize(6_000)
    .withExifMerge({ IFD2: { DateTimeOriginal: '2024:01:28 10:15:00' } });
  const buffersByName = {
    'IMG_0001.JPG': await cameraPhoto.toBuffer(),
    'Screenshot 2024-01-29 at 10.15.00.png': await sharp(uprightPhoto).png().toBuffer(),
    'IMG-20240130-WA0001.webp': await sharp(uprightPhoto).webp().toBuffer(),
    '2024-01-31.MOV': await convertToMov(await createPatternVideo(page, 0)),
  };

  await openImport(phone);
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Your photos,' }).click();
  const chooser = await chooserPromise;
  await chooser.setFiles(
    Object.entries(buffersByName).map(([name, buffer]) => ({
      name,
      buffer,
      mimeType: 'application/octet-stream',
    })),
  );
  await startImport(phone);

  await waitForHeading(phone, '4 days brought in');
  const moments = await readMoments(backend, account);
  expect(moments).toMatchObject([
    { localDate: '2024-01-28', mediaType: 'photo' },
    { localDate: '2024-01-29', mediaType: 'photo' },
    { localDate: '2024-01-30', mediaType: 'photo' },
    { localDate: '2024-01-31', mediaType: 'video' },
  ]);
  for (const { mediaKey } of moments.slice(0, -1)) {
    await expectUprightImage(await readMedia(backend, mediaKey));
  }
});
