import { MAX_MEDIA_BYTES } from '@fernday/domain';

import { createFakeJournalServices } from '@/testing/fakeJournalServices';

import { compressMedia } from './compressMedia';

function setUpVideo(size = '1080x1920') {
  const services = createFakeJournalServices();
  const { fileSystem, mediaProcessor } = services;
  const path = fileSystem.createTemporaryFile(size, 'mp4');
  return {
    fileSystem,
    path,
    encoder: jest.spyOn(mediaProcessor, 'compressVideo'),
    compressVideo: async () => fileSystem.readText(await compressMedia(services, path, 'video')),
  };
}

it.each([
  ['1080x1920', '720x1280'],
  ['1920x1080', '1280x720'],
  ['1440x1920', '720x960'],
  ['480x640', '480x640'],
])('compresses a video of %s to %s', async (size, expectedSize) => {
  const { compressVideo } = setUpVideo(size);

  expect(await compressVideo()).toBe(`${size}|${expectedSize}`);
});

it('accepts the upright output for a video that is stored rotated by 90°', async () => {
  const { compressVideo, encoder, fileSystem } = setUpVideo('1920x1080');
  encoder.mockResolvedValueOnce(fileSystem.createTemporaryFile('720x1280'));

  expect(await compressVideo()).toBe('720x1280');
});

it.each([
  { fault: 'over 8 MB', output: '|720x1280'.padStart(MAX_MEDIA_BYTES + 1) },
  { fault: 'over 720p', output: '1080x1920' },
  { fault: 'empty', output: '' },
])('retries at 480p when the output is $fault', async ({ output }) => {
  const { compressVideo, encoder, fileSystem } = setUpVideo();
  encoder.mockResolvedValueOnce(fileSystem.createTemporaryFile(output));

  expect(await compressVideo()).toBe('1080x1920|479x852');
});

it('fails and leaves only the original when the retry is also too large', async () => {
  const { compressVideo, encoder, fileSystem, path } = setUpVideo();
  encoder.mockImplementation(async () => fileSystem.createTemporaryFile('1080x1920'));

  await expect(compressVideo()).rejects.toMatchObject({ reason: 'media-too-large' });
  expect([...fileSystem.files.keys()]).toEqual([path]);
});

it('fails and keeps the original when the encoder returns its input', async () => {
  const { compressVideo, encoder, fileSystem, path } = setUpVideo('720x1280');
  encoder.mockResolvedValue(path);

  await expect(compressVideo()).rejects.toMatchObject({ reason: 'media-invalid' });
  expect(fileSystem.files.has(path)).toBe(true);
});
