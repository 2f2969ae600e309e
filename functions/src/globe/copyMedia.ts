import { randomUUID } from 'node:crypto';

import { getGlobeMediaKeys, getMediaContentType, type Moment } from '@fernday/domain';

import type { Dependencies } from '../dependencies';
import { assertPhotoLimits, assertVideoLimits } from '../media/mediaLimits';
import { readObject } from '../media/readObject';
import type { MediaCopy } from './postOwners';
import { stripPhotoMetadata, stripVideoMetadata } from './stripMetadata';
import { computeThumbHash, renderThumbnail } from './thumbnails';

export type CopyRequest = Pick<Moment, 'mediaType' | 'mediaKey' | 'thumbKey'> & { postId: string };

interface MediaFiles {
  media: Buffer;
  thumbnail: Buffer;
}

/** Renders the thumbnail from `media`, because an uploaded thumbnail could be a different image. */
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
 * missing, does not parse or exceeds the limits. Rejects when the media store fails.
 */
export async function copyMedia(
  { logger, mediaStore }: Pick<Dependencies, 'logger' | 'mediaStore'>,
  { postId, mediaType, mediaKey, thumbKey }: CopyRequest,
): Promise<MediaCopy | null> {
  const [media, thumbnail] = await Promise.all([
    readObject(mediaStore, mediaKey),
    readObject(mediaStore, thumbKey),
  ]);
  if (!media || !thumbnail) {
    logger.warn(`${mediaKey} or its thumbnail is not in the media store`);
    return null;
  }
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
