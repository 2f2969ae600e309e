import sharp from 'sharp';

import { stripPhotoMetadata, stripVideoMetadata } from './stripMetadata';
import {
  CAMERA_MODEL,
  createTaggedPhoto,
  createVideo,
  openVideo,
  TAGGED_VIDEO,
} from './testing/mediaFixtures';
import { renderThumbnail } from './thumbnails';

async function findBlackCorner(image: Buffer): Promise<string | undefined> {
  const pixels = await sharp(image).resize(2, 2, { fit: 'fill' }).greyscale().raw().toBuffer();
  return ['top left', 'top right', 'bottom left', 'bottom right'][
    pixels.indexOf(Math.min(...pixels))
  ];
}

describe.each([
  ['stripPhotoMetadata', stripPhotoMetadata],
  ['renderThumbnail', renderThumbnail],
])('%s', (_, convertPhoto) => {
  it.each(['exif', 'xmp', 'icc'])('drops the %s block', async blockName => {
    const photo = await createTaggedPhoto();

    expect(await sharp(photo).metadata()).toHaveProperty(blockName);
    expect(await sharp(await convertPhoto(photo)).metadata()).not.toHaveProperty(blockName);
  });

  it.each([
    [1, 'top left', false],
    [2, 'top right', false],
    [3, 'bottom right', false],
    [4, 'bottom left', false],
    [5, 'top left', true],
    [6, 'top right', true],
    [7, 'bottom right', true],
    [8, 'bottom left', true],
  ])(
    'applies EXIF orientation %i to the pixels',
    async (orientation, expectedCorner, isPortrait) => {
      const image = await convertPhoto(await createTaggedPhoto({ orientation }));

      const { width, height } = await sharp(image).metadata();
      expect(height > width).toBe(isPortrait);
      expect(await findBlackCorner(image)).toBe(expectedCorner);
    },
  );

  it('rejects a file that is not an image', async () => {
    await expect(convertPhoto(Buffer.from('text'))).rejects.toThrow('unsupported image format');
  });
});

describe('stripVideoMetadata', () => {
  it.each([CAMERA_MODEL, '+43.4674+011.8851'])('drops "%s" from the bytes', async text => {
    expect(TAGGED_VIDEO.includes(text)).toBe(true);
    expect((await stripVideoMetadata(TAGGED_VIDEO)).includes(text)).toBe(false);
  });

  it('keeps the picture, the sound and the duration', async () => {
    const video = openVideo(await stripVideoMetadata(TAGGED_VIDEO));

    expect((await video.getTracks()).map(track => track.type)).toEqual(['video', 'audio']);
    expect(await video.computeDuration()).toBeCloseTo(1, 1);
  });

  it.each([90, 180, 270] as const)('keeps a rotation of %i°', async rotation => {
    const video = openVideo(await stripVideoMetadata(await createVideo({ rotation })));

    expect(await (await video.getPrimaryVideoTrack())?.getRotation()).toBe(rotation);
  });

  it('rejects a file that is not a video', async () => {
    await expect(stripVideoMetadata(await createTaggedPhoto())).rejects.toThrow('format');
  });
});
