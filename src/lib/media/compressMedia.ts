import {
  AppError,
  MAX_MEDIA_BYTES,
  type MediaType,
  PHOTO_JPEG_QUALITY,
  PHOTO_MAX_LONG_EDGE_PX,
  VIDEO_MAX_SHORT_EDGE_PX,
} from '@fernday/domain';

import type { Services } from '@/lib/services';
import type { VideoMetadata } from '@/platform/mediaProcessor';

type CompressionServices = Pick<Services, 'appState' | 'fileSystem' | 'logger' | 'mediaProcessor'>;

const RETRY_SHORT_EDGE_PX = 480;

/** Returns the path of a temporary copy of the file at `path` that is within the upload limits. */
export async function compressMedia(
  services: CompressionServices,
  path: string,
  mediaType: MediaType,
): Promise<string> {
  if (mediaType === 'photo') {
    const options = { maxLongEdgePx: PHOTO_MAX_LONG_EDGE_PX, quality: PHOTO_JPEG_QUALITY };
    return services.mediaProcessor.resizePhoto(path, options);
  }
  let isInterrupted = !services.appState.isActive();
  const unsubscribe = services.appState.subscribe(() => {
    isInterrupted = true;
  });
  try {
    return await compressVideo(services, path, VIDEO_MAX_SHORT_EDGE_PX);
  } catch (error) {
    // iOS fails an encoding in the background. The sync engine retries it, at full size, in the
    // foreground.
    if (isInterrupted) {
      throw error;
    }
    services.logger.warn(`Retrying video compression at ${RETRY_SHORT_EDGE_PX} px`, error);
    return compressVideo(services, path, RETRY_SHORT_EDGE_PX);
  } finally {
    unsubscribe();
  }
}

async function compressVideo(
  services: CompressionServices,
  path: string,
  maxShortEdgePx: number,
): Promise<string> {
  const { fileSystem, mediaProcessor } = services;
  const maxLongEdgePx = getLongEdgePx(await mediaProcessor.getVideoMetadata(path), maxShortEdgePx);
  const outputPath = await mediaProcessor.compressVideo(path, { maxLongEdgePx });
  // The iOS encoder reports a failed export by returning its input, which must not be removed.
  if (outputPath === path) {
    throw new AppError('media-invalid', `The encoder returned its input, path "${path}"`);
  }
  try {
    await verifyVideo(services, outputPath);
    return outputPath;
  } catch (error) {
    await fileSystem.removePath(outputPath);
    throw error;
  }
}

/** The encoder limits the long edge and needs an even value; the upload limit is on the short edge. */
function getLongEdgePx({ width, height }: VideoMetadata, maxShortEdgePx: number): number {
  const shortEdgePx = Math.min(width, height);
  const longEdgePx =
    (Math.max(width, height) * Math.min(shortEdgePx, maxShortEdgePx)) / shortEdgePx;
  return 2 * Math.floor(longEdgePx / 2);
}

/** Encoders can report success for an incomplete file, and have no option that limits its size. */
async function verifyVideo(
  { fileSystem, mediaProcessor }: CompressionServices,
  path: string,
): Promise<void> {
  const byteCount = await fileSystem.getByteCount(path);
  if (!byteCount) {
    throw new AppError('media-invalid', `The compressed video at path "${path}" is empty`);
  }
  const { width, height } = await mediaProcessor.getVideoMetadata(path);
  if (byteCount > MAX_MEDIA_BYTES || Math.min(width, height) > VIDEO_MAX_SHORT_EDGE_PX) {
    throw new AppError(
      'media-too-large',
      `The compressed video has ${byteCount} bytes at ${width}x${height} px`,
    );
  }
}
