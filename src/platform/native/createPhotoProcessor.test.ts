import type { Image } from 'react-native-nitro-image';
import sharp from 'sharp';

import { createFakeFileSystem } from '@/testing/fakeFileSystem';

import { createPhotoProcessor } from './createPhotoProcessor';
import { toFilePath } from './filePaths';

const OPTIONS = { maxLongEdgePx: 16, quality: 90 };
const GREY_LEVEL_STEP = 60;
/** The grey levels of an image's quadrants, in reading order. */
const UPRIGHT_QUADRANTS = [1, 2, 3, 4];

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
      .toBuffer();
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

async function createPhoto(orientation: number, storedQuadrants: number[]): Promise<string> {
  const pixels = Uint8Array.from(storedQuadrants, level => level * GREY_LEVEL_STEP);
  const jpeg = await sharp(pixels, { raw: { width: 2, height: 2, channels: 1 } })
    .resize(32, 32, { kernel: 'nearest' })
    .withMetadata({ orientation })
    .withExifMerge({ IFD0: { Model: 'Front camera' }, IFD3: { GPSLatitude: '43/1 28/1 3/1' } })
    .jpeg()
    .toBuffer();
  return writeJpeg(jpeg);
}

async function readQuadrants(path: string): Promise<number[]> {
  const image = sharp(readJpeg(path)).resize(2, 2, { kernel: 'nearest' });
  const pixels = await image.greyscale().raw().toBuffer();
  return [...pixels].map(value => Math.round(value / GREY_LEVEL_STEP));
}

beforeEach(() => fileSystem.files.clear());

it.each([
  [1, [1, 2, 3, 4]],
  [2, [2, 1, 4, 3]],
  [3, [4, 3, 2, 1]],
  [4, [3, 4, 1, 2]],
  [5, [1, 3, 2, 4]],
  [6, [2, 4, 1, 3]],
  [7, [4, 2, 3, 1]],
  [8, [3, 1, 4, 2]],
])('stores upright pixels for EXIF orientation %i', async (orientation, storedQuadrants) => {
  const outputPath = await resizePhoto(await createPhoto(orientation, storedQuadrants), OPTIONS);

  expect(await readQuadrants(outputPath)).toEqual(UPRIGHT_QUADRANTS);
});

it('removes the location and the camera model', async () => {
  const outputPath = await resizePhoto(await createPhoto(1, UPRIGHT_QUADRANTS), OPTIONS);

  expect((await sharp(readJpeg(outputPath)).metadata()).exif).toBeUndefined();
});

it('leaves no intermediate file', async () => {
  const path = await createPhoto(1, UPRIGHT_QUADRANTS);

  const outputPath = await resizePhoto(path, OPTIONS);

  expect([...fileSystem.files.keys()]).toEqual([path, outputPath]);
});
