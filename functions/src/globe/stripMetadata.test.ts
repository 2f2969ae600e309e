import sharp from 'sharp';

import { stripPhotoMetadata, stripVideoMetadata } from './stripMetadata';
import { CAMERA_MODEL, createTaggedPhoto, openVideo, TAGGED_VIDEO } from './testing/mediaFixtures';
import { renderThumbnail } from './thumbnails';

describe.each([
  ['stripPhotoMetadata', stripPhotoMetadata],
  ['renderThumbnail', renderThumbnail],
])('%s', (_, convertPhoto) => {
  it.each(['exif', 'xmp', 'icc'])('drops the %s block', async blockName => {
    const photo = await createTaggedPhoto();

    expect(await sharp(photo).metadata()).toHaveProperty(blockName);
    expect(await sharp(await convertPhoto(photo)).metadata()).not.toHaveProperty(blockName);
  });

  it('rejects a file that is not an image', async () => {
    await expect(convertPhoto(Buffer.from('text'))).rejects.toThrow('unsupported image format');
  });
});

describe('stripVideoMetadata', () => {
  it.each([CAMERA_MODEL, '+43.4674+011.8851'])('drops "%s" from the bytes', async text => {
    expect(TAGGED_VIDEO.includes(text)).toBe(true);
    expect((await stripVideoMetadata(TAGGED_VIDEO)).includes(text)).toBe(false);
  });

  it('keeps the video track, the audio track and the duration', async () => {
    const video = openVideo(await stripVideoMetadata(TAGGED_VIDEO));

    expect((await video.getTracks()).map(track => track.type)).toEqual(['video', 'audio']);
    expect(await video.computeDuration()).toBeCloseTo(1, 1);
  });

  it('rejects a file that is not a video', async () => {
    await expect(stripVideoMetadata(await createTaggedPhoto())).rejects.toThrow('format');
  });
});
