import type { LocalDate, MediaKeys } from '@fernday/domain';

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

/** A failure is only logged, since `removeUnusedMedia` removes whatever is left. */
export function removeLocalMedia(
  { files, mediaCache, services }: SyncContext,
  keys: MediaKeys,
): Promise<void> {
  mediaCache.unlinkFile(keys.mediaKey);
  mediaCache.unlinkFile(keys.thumbKey);
  return files
    .removeMedia(keys)
    .catch(error => services.logger.warn(`Removing mediaKey "${keys.mediaKey}" failed`, error));
}

/**
 * Copies uploaded media to the cache. The outbox files stay until `removeUnusedMedia`, because a
 * screen can still be showing their URIs. A failure only costs a later download.
 */
export async function cacheLocalMedia(
  { files, mediaCache, queue, services }: SyncContext,
  keys: MediaKeys,
): Promise<void> {
  const { mediaPath, thumbPath } = files.getPaths(keys);
  try {
    await mediaCache.addFile(keys.thumbKey, thumbPath);
    await mediaCache.addFile(keys.mediaKey, mediaPath);
  } catch (error) {
    // A retake or deletion made during the commit has already removed the files.
    if (!queue.listChanges().some(change => change.obsoleteKeys.includes(keys.mediaKey))) {
      services.logger.warn(`Caching mediaKey "${keys.mediaKey}" failed`, error);
    }
  }
}

/** Must not run concurrently with a capture, whose file is stored before its record. */
export async function removeUnusedMedia({ files, queue, services }: SyncContext): Promise<void> {
  // An unreadable record can refer to any file.
  if (queue.listCorruptDates().length === 0) {
    await files
      .removeUnusedFiles(queue.listChanges().flatMap(listLocalMedia))
      .catch(error => services.logger.warn('Removing unused outbox files failed', error));
  }
}

/** Replaces the unreadable record of `localDate` with one that offers its captures to the user. */
export async function recoverLocalMedia(
  { files, queue, services }: SyncContext,
  localDate: LocalDate,
): Promise<void> {
  try {
    const foundMedia = await files.findMedia(localDate);
    await queue.updateChange(localDate, emptyChange =>
      foundMedia.reduce(
        (change, media) => addRejection(change, { reason: 'unknown', media, note: null }),
        emptyChange,
      ),
    );
  } catch (error) {
    services.logger.warn(`Recovering the captures of ${localDate} failed`, error);
  }
}
