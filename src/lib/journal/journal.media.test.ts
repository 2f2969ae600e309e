import { DAY_MS } from '@fernday/domain';
import { toByteArray } from 'base64-js';
import { thumbHashToAverageRGBA } from 'thumbhash';

import { neverSettle } from '@/testing/neverSettle';

import { startPhone } from './testing/testPhone';

it('stores a ThumbHash with the colour of the thumbnail', async () => {
  const phone = await startPhone();
  const redPixel = { width: 1, height: 1, rgba: Uint8Array.of(255, 0, 0, 255) };
  jest.spyOn(phone.mediaProcessor, 'readPixels').mockResolvedValue(redPixel);

  await phone.saveCapture('poppies');

  const { r, g, b } = thumbHashToAverageRGBA(toByteArray(phone.getServerMoment()!.thumbHash));
  expect([r, g, b].map(Math.round)).toEqual([1, 0, 0]);
});

it('compresses one video at a time', async () => {
  const phone = await startPhone();
  const compressVideo = jest
    .spyOn(phone.mediaProcessor, 'compressVideo')
    .mockImplementation(neverSettle);
  await phone.saveCapture('waves', 'private', { mediaType: 'video' });
  await phone.advanceTime(DAY_MS);

  await phone.saveCapture('rain', 'private', { mediaType: 'video' });

  expect(compressVideo).toHaveBeenCalledTimes(1);
});

it('keeps a video at 720p when leaving the app interrupts its compression', async () => {
  const phone = await startPhone();
  jest.spyOn(phone.mediaProcessor, 'compressVideo').mockImplementationOnce(async () => {
    phone.appState.setActive(false);
    throw new Error('The operation was interrupted');
  });
  await phone.saveCapture('waves', 'private', { mediaType: 'video' });

  await phone.setActive(true);

  expect(phone.getServerMedia()).toBe('waves|720x1280');
});

it('leaves no temporary file', async () => {
  const phone = await startPhone();

  await phone.saveCapture('waves', 'private', { mediaType: 'video' });

  expect(await phone.fileSystem.listFiles('/tmp')).toEqual([]);
});

it('reports an empty recording as missing', async () => {
  const phone = await startPhone();

  await phone.saveCapture('', 'private', { mediaType: 'video' });

  expect(phone.getStatus()).toEqual({ kind: 'failed', reason: 'media-missing' });
});
