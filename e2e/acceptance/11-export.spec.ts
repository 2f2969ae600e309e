import sharp from 'sharp';

import { createAccount, createMoment, expect, readMedia, test } from '../support';
import { exportArchive, readExifDate } from '../support/exportArchive';

const decodePixels = (jpeg: Buffer) => sharp(jpeg).raw().toBuffer();

test('the export of 3 moments holds 3 media files and 3 entries', async ({
  backend,
  openPhone,
}) => {
  const account = await createAccount(backend);
  const photo = await createMoment(backend, account, { daysAgo: 2, note: 'First frost' });
  const video = await createMoment(backend, account, { daysAgo: 1, mediaType: 'video' });
  const draft = await createMoment(backend, account, { mood: 'calm' });

  const { files, moments } = await exportArchive(await openPhone({ account }));

  expect(Object.keys(files).filter(path => path.startsWith('media/'))).toEqual([
    `media/${photo.localDate}.jpg`,
    `media/${video.localDate}.mp4`,
    `media/${draft.localDate}.jpg`,
  ]);
  expect(files[`media/${video.localDate}.mp4`]).toEqual(await readMedia(backend, video.mediaKey));
  for (const { localDate, mediaKey } of [photo, draft]) {
    const jpeg = files[`media/${localDate}.jpg`]!;
    const expectedPixels = await decodePixels(await readMedia(backend, mediaKey));
    expect(expectedPixels.equals(await decodePixels(jpeg))).toBe(true);
    expect(await readExifDate(jpeg)).toBe(localDate);
  }
  expect(moments).toMatchObject([
    { localDate: photo.localDate, note: 'First frost' },
    { localDate: video.localDate, mediaType: 'video' },
    { localDate: draft.localDate, mood: 'calm' },
  ]);
});
