import type { MediaKeys } from '@fernday/domain';

import { listLocalMedia, type LocalMedia } from './pendingChange';
import { addRejection } from './rejections';
import type { SyncContext } from './syncContext';

/** Points the keys of `media` at the best files that exist, so that screens can show it. */
export async function linkLocalMedia(
  { files, mediaCache, services }: SyncContext,
  media: LocalMedia,
): Promise<void> {
  const { originalPath, mediaPath, thumbPath } = files.getPaths(media);
  try {
    await mediaCache.linkFile(media.mediaKey, media.isCompressed ? mediaPath : originalPath);
    if (media.thumbHash || media.mediaType === 'photo') {
      await mediaCache.linkFile(media.thumbKey, media.thumbHash ? thumbPath : originalPath);
    }
  } catch (error) {
    services.logger.warn(`A file of mediaKey "${media.mediaKey}" is unreadable`, error);
  }
}

export function removeLocalMedia(
  { files, mediaCache }: SyncContext,
  keys: MediaKeys,
): Promise<void> {
  mediaCache.unlinkFile(keys.mediaKey);
  mediaCache.unlinkFile(keys.thumbKey);
  return files.removeMedia(keys);
}

/**
 * Copies uploaded media to the cache. The outbox files stay until `removeUnusedMedia`, because a
 * screen can still be showing their URIs. A failure only costs a later download.
 */
export async function cacheLocalMedia(
  { files, mediaCache, services }: SyncContext,
  keys: MediaKeys,
): Promise<void> {
  const { mediaPath, thumbPath } = files.getPaths(keys);
  try {
    await mediaCache.addFile(keys.thumbKey, thumbPath);
    await mediaCache.addFile(keys.mediaKey, mediaPath);
  } catch (error) {
    services.logger.warn(`Caching mediaKey "${keys.mediaKey}" failed`, error);
  }
}

/** Must not run concurrently with a capture, whose file is stored before its record. */
export function removeUnusedMedia({ files, queue, services }: SyncContext): Promise<void> {
  return files
    .removeUnusedFiles(queue.listChanges().flatMap(listLocalMedia))
    .catch(error => services.logger.warn('Removing unused outbox files failed', error));
}

/** Offers the captures of unreadable records to the user, before their files count as unused. */
export async function recoverCorruptChanges({ files, queue }: SyncContext): Promise<void> {
  for (const localDate of queue.corruptDates) {
    const foundMedia = await files.findMedia(localDate);
    await queue.updateChange(localDate, emptyChange =>
      foundMedia.reduce(
        (change, media) => addRejection(change, { reason: 'unknown', media, note: null }),
        emptyChange,
      ),
    );
  }
}
