import { AppError, MINUTE_MS, SECOND_MS } from '@fernday/domain';
import pTimeout from 'p-timeout';
import {
  createVideoThumbnail,
  getVideoMetaData,
  Image as ImageCompressor,
  Video as VideoCompressor,
} from 'react-native-compressor';
import { type Image, Images } from 'react-native-nitro-image';

import type { MediaProcessor } from '@/platform/mediaProcessor';

import { convertToRgba } from './convertToRgba';
import { toFilePath, toFileUri } from './filePaths';
import { assertFileExists, fileSystem, writeTemporaryFile } from './fileSystem';

/** On iOS, compressor replaces a quality that is not exactly a 32-bit float, such as 0.95, with 0.8. */
const INTERMEDIATE_JPEG_QUALITY = Math.fround(0.95);

/** On iOS, getVideoMetaData never settles for a file without a video track. */
const VIDEO_METADATA_TIMEOUT_MS = 10 * SECOND_MS;

/** Neither platform detects a stalled encoder, and later captures wait for this compression. */
const VIDEO_COMPRESSION_TIMEOUT_MS = 3 * MINUTE_MS;

/**
 * Passes upright, scaled pixels to `convertImage`. It takes two libraries: compressor applies the
 * EXIF orientation but keeps other metadata, and nitro-image drops metadata but ignores the
 * orientation on Android.
 */
async function convertUprightImage<Result>(
  path: string,
  maxLongEdgePx: number,
  convertImage: (image: Image) => Promise<Result>,
): Promise<Result> {
  // On iOS, compressor raises a native exception for a missing file.
  await assertFileExists(path);
  const base64 = await ImageCompressor.compress(toFileUri(path), {
    // Unlike "manual", "auto" never enlarges.
    compressionMethod: 'auto',
    maxWidth: maxLongEdgePx,
    maxHeight: maxLongEdgePx,
    quality: INTERMEDIATE_JPEG_QUALITY,
    // With "uri", the unrotated input is returned whenever it is smaller than the output.
    returnableOutputType: 'base64',
  });
  const intermediatePath = await writeTemporaryFile(base64, 'jpg');
  try {
    return await convertImage(await Images.loadFromFileAsync(intermediatePath));
  } finally {
    // iOS decodes lazily, so the file must exist until convertImage has finished.
    await fileSystem.removePath(intermediatePath);
  }
}

export const mediaProcessor: MediaProcessor = {
  resizePhoto: (path, { maxLongEdgePx, quality }) =>
    convertUprightImage(path, maxLongEdgePx, image =>
      image.saveToTemporaryFileAsync('jpg', quality),
    ),

  readPixels: (path, maxLongEdgePx) =>
    convertUprightImage(path, maxLongEdgePx, async image => {
      const { width, height, buffer, pixelFormat } = await image.toRawPixelDataAsync();
      return { width, height, rgba: convertToRgba(new Uint8Array(buffer), pixelFormat) };
    }),

  async getVideoMetadata(path) {
    await assertFileExists(path);
    const { width, height } = await pTimeout(getVideoMetaData(toFileUri(path)), {
      milliseconds: VIDEO_METADATA_TIMEOUT_MS,
      message: new AppError('media-invalid', `The file at "${path}" has no readable video track`),
    });
    return { width, height };
  },

  async compressVideo(path, { maxLongEdgePx }) {
    const pendingUri = VideoCompressor.compress(toFileUri(path), {
      compressionMethod: 'auto',
      maxSize: maxLongEdgePx,
      minimumFileSizeForCompress: 0,
    });
    return toFilePath(await pTimeout(pendingUri, { milliseconds: VIDEO_COMPRESSION_TIMEOUT_MS }));
  },

  async extractVideoFrame(path) {
    const frame = await createVideoThumbnail(toFileUri(path));
    return toFilePath(frame.path);
  },
};
