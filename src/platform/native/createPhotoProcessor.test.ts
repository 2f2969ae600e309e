import type { Image } from 'react-native-nitro-image';
import sharp from 'sharp';

import { createFakeFileSystem } from '@/testing/fakeFileSystem';

import { createTaggedPhoto } from '../../../functions/src/globe/testing/mediaFixtures';
import {
  EXIF_ORIENTATIONS,
  type ExifOrientation,
  readQuadrantColors,
  UPRIGHT_COLORS,
} from '../../../functions/src/testing/orientationPattern';
import { createPhotoProcessor } from './createPhotoProcessor';
import { toFilePath } from './filePaths';

const OPTIONS = { maxLongEdgePx: 16, quality: 90 };

const fileSystem = createFakeFileSystem();

const writeJpeg = (jpeg: Buffer) => fileSystem.createTemporaryFile(jpeg.toString('base64'));
const readJpeg = (path: string) => Buffer.from(fileSystem.files.get(path)!, 'base64');

// The fakes follow the libraries' source, with the worse behaviour wherever the platforms differ.
const { resizePhoto } = createPhotoProcessor({
  async compressImage(uri, { maxWidth, maxHeight, returnableOutputType } = {}) {
    const jpeg = await sharp(readJpeg(toFilePath(uri)))
      .autoOrient()
      .resize(maxWidth, maxHeight, { fit: 'inside' })
      .keepExif()
      .toBuffer()
      .catch(() => Buffer.alloc(0));
    return returnableOutputType === 'base64' ? jpeg.toString('base64') : uri;
  },
  async loadImage(path) {
    const image: Partial<Image> = {
      saveToTemporaryFileAsync: async () => writeJpeg(await sharp(readJpeg(path)).toBuffer()),
    };
    return image as Image;
  },
  assertFileExists: async () => {},
  writeTemporaryFile: async base64 => fileSystem.createTemporaryFile(base64),
  removePath: fileSystem.removePath,
});

async function createPhoto(orientation?: ExifOrientation): Promise<string> {
  return writeJpeg(await createTaggedPhoto({ orientation }));
}

beforeEach(() => fileSystem.files.clear());

it.each(EXIF_ORIENTATIONS)('stores upright pixels for EXIF orientation %i', async orientation => {
  const outputPath = await resizePhoto(await createPhoto(orientation), OPTIONS);

  expect(await readQuadrantColors(readJpeg(outputPath))).toEqual(UPRIGHT_COLORS);
});

it('removes the location and the camera model', async () => {
  const outputPath = await resizePhoto(await createPhoto(), OPTIONS);

  expect((await sharp(readJpeg(outputPath)).metadata()).exif).toBeUndefined();
});

it('leaves no intermediate file', async () => {
  const path = await createPhoto();

  const outputPath = await resizePhoto(path, OPTIONS);

  expect([...fileSystem.files.keys()]).toEqual([path, outputPath]);
});

it('rejects an image that cannot be decoded', async () => {
  const path = writeJpeg(Buffer.from('not an image'));

  await expect(resizePhoto(path, OPTIONS)).rejects.toMatchObject({ reason: 'media-invalid' });
});
