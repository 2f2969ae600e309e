import { AppError } from '@fernday/domain';
import type { Image as ImageCompressor } from 'react-native-compressor';
import type { Image } from 'react-native-nitro-image';

import type { MediaProcessor } from '@/platform/mediaProcessor';

import { convertToRgba } from './convertToRgba';
import { toFileUri } from './filePaths';

/** On iOS, compressor replaces a quality that is not exactly a 32-bit float, such as 0.95, with 0.8. */
const INTERMEDIATE_JPEG_QUALITY = Math.fround(0.95);

export interface PhotoLibraries {
  /** Applies the EXIF orientation, but keeps other metadata. */
  compressImage: typeof ImageCompressor.compress;
  /** Drops metadata, but ignores the EXIF orientation on Android. */
  loadImage(path: string): Promise<Image>;
  assertFileExists(path: string): Promise<void>;
  writeTemporaryFile(base64: string, extension: string): Promise<string>;
  removePath(path: string): Promise<void>;
}

/** Neither library alone gives an upright image without metadata, so each photo passes both. */
export function createPhotoProcessor(
  libraries: PhotoLibraries,
): Pick<MediaProcessor, 'readPixels' | 'resizePhoto'> {
  async function convertUprightImage<Result>(
    path: string,
    maxLongEdgePx: number,
    convertImage: (image: Image) => Promise<Result>,
  ): Promise<Result> {
    // On iOS, compressor raises a native exception for a missing file.
    await libraries.assertFileExists(path);
    const base64 = await libraries.compressImage(toFileUri(path), {
      // Unlike "manual", "auto" never enlarges.
      compressionMethod: 'auto',
      maxWidth: maxLongEdgePx,
      maxHeight: maxLongEdgePx,
      quality: INTERMEDIATE_JPEG_QUALITY,
      // With "uri", the unrotated input is returned whenever it is smaller than the output.
      returnableOutputType: 'base64',
    });
    if (base64 === '') {
      throw new AppError('media-invalid', `The image at path "${path}" cannot be decoded`);
    }
    const intermediatePath = await libraries.writeTemporaryFile(base64, 'jpg');
    try {
      return await convertImage(await libraries.loadImage(intermediatePath));
    } finally {
      // iOS decodes lazily, so the file must exist until convertImage has finished.
      await libraries.removePath(intermediatePath);
    }
  }

  return {
    resizePhoto: (path, { maxLongEdgePx, quality }) =>
      convertUprightImage(path, maxLongEdgePx, image =>
        image.saveToTemporaryFileAsync('jpg', quality),
      ),

    readPixels: (path, maxLongEdgePx) =>
      convertUprightImage(path, maxLongEdgePx, async image => {
        const { width, height, buffer, pixelFormat } = await image.toRawPixelDataAsync();
        return { width, height, rgba: convertToRgba(new Uint8Array(buffer), pixelFormat) };
      }),
  };
}
