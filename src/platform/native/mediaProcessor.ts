import { AppError, MINUTE_MS, SECOND_MS } from '@fernday/domain';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';
import {
  createVideoThumbnail,
  getVideoMetaData,
  Image as ImageCompressor,
  Video as VideoCompressor,
} from 'react-native-compressor';
import { Images } from 'react-native-nitro-image';

import type { MediaProcessor } from '@/platform/mediaProcessor';

import { createPhotoProcessor } from './createPhotoProcessor';
import { toFilePath, toFileUri } from './filePaths';
import { assertFileExists, fileSystem, writeTemporaryFile } from './fileSystem';
import { getVideoCreationTime } from './getVideoCreationTime';

/** On iOS, getVideoMetaData never settles for a file without a video track. */
const VIDEO_METADATA_TIMEOUT_MS = 10 * SECOND_MS;

/** Neither platform detects a stalled encoder, and later captures wait for this compression. */
const VIDEO_COMPRESSION_TIMEOUT_MS = 3 * MINUTE_MS;

export const mediaProcessor: MediaProcessor = {
  canCompressVideoInBackground: Platform.OS === 'android',

  ...createPhotoProcessor({
    compressImage: ImageCompressor.compress,
    loadImage: path => Images.loadFromFileAsync(path),
    assertFileExists,
    writeTemporaryFile,
    removePath: fileSystem.removePath,
  }),

  async getVideoMetadata(path) {
    await assertFileExists(path);
    const metadata = await pTimeout(getVideoMetaData(toFileUri(path)), {
      milliseconds: VIDEO_METADATA_TIMEOUT_MS,
      message: new AppError('media-invalid', `The file at "${path}" has no readable video track`),
    });
    return {
      width: metadata.width,
      height: metadata.height,
      durationMs: Math.round(metadata.duration * SECOND_MS),
      creationTime: getVideoCreationTime(metadata),
    };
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
