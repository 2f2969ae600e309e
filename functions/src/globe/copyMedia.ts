import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import { getGlobeMediaKeys, getMediaContentType, type Moment } from '@fernday/domain';

import type { Dependencies } from '../dependencies';
import type { MediaStore } from '../media/mediaStore';
import { assertPhotoLimits, assertVideoLimits } from './mediaLimits';
import type { MediaCopy } from './postOwners';
import { stripPhotoMetadata, stripVideoMetadata } from './stripMetadata';
import { computeThumbHash, renderThumbnail } from './thumbnails';

export type CopyRequest = Pick<Moment, 'mediaType' | 'mediaKey' | 'thumbKey'> & { postId: string };

interface MediaFiles {
  media: Buffer;
  thumbnail: Buffer;
}

/** A missing object reads as empty, which no parser accepts. */
async function readObject(mediaStore: MediaStore, key: string): Promise<Buffer> {
  const stream = await mediaStore.getStream(key);
  return stream ? buffer(stream) : Buffer.alloc(0);
}

/** Renders the thumbnail from the photo, so that a pin cannot show something else. */
async function sanitizePhoto({ media }: MediaFiles): Promise<MediaFiles> {
  await assertPhotoLimits(media);
  return { media: await stripPhotoMetadata(media), thumbnail: await renderThumbnail(media) };
}

async function sanitizeVideo({ media, thumbnail }: MediaFiles): Promise<MediaFiles> {
  await assertVideoLimits(media);
  await assertPhotoLimits(thumbnail);
  return { media: await stripVideoMetadata(media), thumbnail: await renderThumbnail(thumbnail) };
}

/**
 * Stores a moment's media without metadata under random keys. Resolves with null when a file is
 * missing, does not parse or is over the limits. Rejects when the media store fails.
 */
export async function copyMedia(
  { logger, mediaStore }: Pick<Dependencies, 'logger' | 'mediaStore'>,
  { postId, mediaType, mediaKey, thumbKey }: CopyRequest,
): Promise<MediaCopy | null> {
  const [media, thumbnail] = await Promise.all([
    readObject(mediaStore, mediaKey),
    readObject(mediaStore, thumbKey),
  ]);
  const sanitizeFiles = mediaType === 'video' ? sanitizeVideo : sanitizePhoto;
  const files = await sanitizeFiles({ media, thumbnail }).catch(error => {
    logger.warn(`${mediaKey} is not valid globe media`, error);
    return null;
  });
  if (!files) {
    return null;
  }

  const keys = getGlobeMediaKeys(postId, randomUUID(), mediaType);
  await mediaStore.put(keys.mediaKey, files.media, getMediaContentType(keys.mediaKey));
  await mediaStore.put(keys.thumbKey, files.thumbnail, getMediaContentType(keys.thumbKey));
  return { ...keys, sourceKey: mediaKey, thumbHash: await computeThumbHash(files.thumbnail) };
}
