import {
  type MediaType,
  THUMBNAIL_JPEG_QUALITY,
  THUMBNAIL_MAX_LONG_EDGE_PX,
} from '@fernday/domain';
import { fromByteArray } from 'base64-js';
import { rgbaToThumbHash } from 'thumbhash';

import type { Services } from '@/lib/services';

/** A ThumbHash keeps 7 coefficients an axis, so more pixels would only cost encoding time. */
const THUMBHASH_SOURCE_LONG_EDGE_PX = 20;

const THUMBNAIL_OPTIONS = {
  maxLongEdgePx: THUMBNAIL_MAX_LONG_EDGE_PX,
  quality: THUMBNAIL_JPEG_QUALITY,
};

/** Returns the path of a temporary thumbnail for the photo or video at `path`. */
export async function createThumbnail(
  { fileSystem, mediaProcessor }: Pick<Services, 'fileSystem' | 'mediaProcessor'>,
  path: string,
  mediaType: MediaType,
): Promise<string> {
  if (mediaType === 'photo') {
    return mediaProcessor.resizePhoto(path, THUMBNAIL_OPTIONS);
  }
  const framePath = await mediaProcessor.extractVideoFrame(path);
  try {
    return await mediaProcessor.resizePhoto(framePath, THUMBNAIL_OPTIONS);
  } finally {
    await fileSystem.removePath(framePath);
  }
}

/** Returns the base64 ThumbHash of the image at `path`. */
export async function computeThumbHash(
  { mediaProcessor }: Pick<Services, 'mediaProcessor'>,
  path: string,
): Promise<string> {
  const pixels = await mediaProcessor.readPixels(path, THUMBHASH_SOURCE_LONG_EDGE_PX);
  return fromByteArray(rgbaToThumbHash(pixels.width, pixels.height, pixels.rgba));
}
