import { z } from 'zod';

import { MINUTE_MS, SECOND_MS } from './durations';
import { parseMediaKey } from './mediaKeys';

export const PHOTO_MAX_LONG_EDGE_PX = 2_048;
export const PHOTO_JPEG_QUALITY = 82;
export const THUMBNAIL_MAX_LONG_EDGE_PX = 360;
export const THUMBNAIL_JPEG_QUALITY = 70;
export const AVATAR_MAX_LONG_EDGE_PX = 512;
export const VIDEO_MAX_SHORT_EDGE_PX = 720;
export const MAX_VIDEO_DURATION_MS = 10 * SECOND_MS;
/** A native recorder can exceed `MAX_VIDEO_DURATION_MS` by a few frames. */
export const VIDEO_DURATION_TOLERANCE_MS = SECOND_MS;
export const MAX_MEDIA_BYTES = 8_000_000;
/** The size limit of thumbnails and avatars, which other users' clients download automatically. */
export const MAX_PREVIEW_IMAGE_BYTES = 1_000_000;
export const MEDIA_URL_TTL_MS = 5 * MINUTE_MS;
export const MAX_MEDIA_KEYS_PER_REQUEST = 100;

const mediaKeySchema = z.string().refine(key => parseMediaKey(key) !== null);
const mediaKeysSchema = z.array(mediaKeySchema).min(1).max(MAX_MEDIA_KEYS_PER_REQUEST);

export const mediaRequestSchemas = {
  createUploadUrls: z.strictObject({
    files: z
      .array(
        z.strictObject({
          key: mediaKeySchema,
          byteCount: z.int().min(1).max(MAX_MEDIA_BYTES, 'media-too-large'),
        }),
      )
      .min(1)
      .max(MAX_MEDIA_KEYS_PER_REQUEST),
  }),
  getMediaUrls: z.strictObject({
    keys: mediaKeysSchema,
    ttlMs: z.int().min(SECOND_MS).max(MEDIA_URL_TTL_MS),
  }),
  removeMedia: z.strictObject({ keys: mediaKeysSchema }),
};

export interface SignedUpload {
  url: string;
  /** The signed headers, which the PUT request must send unchanged. */
  headers: Record<string, string>;
}

export interface MediaResponses {
  /** In the order of `files`. */
  createUploadUrls: { uploads: SignedUpload[] };
  /** In the order of `keys`; null for a key that is missing or not visible to the caller. */
  getMediaUrls: { urls: (string | null)[] };
  removeMedia: void;
}

export const MEDIA_ERROR_REASONS = [
  'media-too-large',
  'media-invalid',
  'media-missing',
  'storage-full',
  'upload-limit-reached',
] as const;
