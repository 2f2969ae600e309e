import { createAccount, createMoment, expect, readMedia, test } from '../support';
import { exportArchive } from '../support/exportArchive';

test('the export of 3 moments holds 3 media files and 3 entries', async ({
  backend,
  openPhone,
}) => {
  const account = await createAccount(backend);
  const photo = await createMoment(backend, account, { daysAgo: 2, note: 'First frost' });
  const video = await createMoment(backend, account, { daysAgo: 1, mediaType: 'video' });
  const draft = await createMoment(backend, account, { mood: 'calm' });

  const { files, moments } = await exportArchive(await openPhone({ account }));

  const mediaFiles = Object.entries(files).filter(([path]) => path.startsWith('media/'));
  expect(mediaFiles).toEqual([
    [`media/${photo.localDate}.jpg`, await readMedia(backend, photo.mediaKey)],
    [`media/${video.localDate}.mp4`, await readMedia(backend, video.mediaKey)],
    [`media/${draft.localDate}.jpg`, await readMedia(backend, draft.mediaKey)],
  ]);
  expect(moments).toMatchObject([
    { localDate: photo.localDate, note: 'First frost' },
    { localDate: video.localDate, mediaType: 'video' },
    { localDate: draft.localDate, mood: 'calm' },
  ]);
});
