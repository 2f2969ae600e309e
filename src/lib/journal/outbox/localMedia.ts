import type { MediaKeys } from '@fernday/domain';

import type { MediaCache } from '@/lib/media/mediaCache';
import type { Services } from '@/lib/services';

import type { Outbox } from './outbox';
import type { OutboxFiles } from './outboxFiles';
import { listLocalMedia } from './pendingChange';
import type { LocalMedia } from './pendingChangeFormat';

interface LocalMediaContext {
  services: Pick<Services, 'logger'>;
  files: OutboxFiles;
  mediaCache: MediaCache;
  outbox: Outbox;
}

/** Resolves the keys of `media` to the files that exist at its stage, so that screens can show it. */
export function linkLocalMedia({ files, mediaCache }: LocalMediaContext, media: LocalMedia): void {
  const { originalPath, mediaPath, thumbPath } = files.getPaths(media);
  const hasThumbnail = media.stage !== 'captured';
  const isCompressed = hasThumbnail && media.stage !== 'thumbnailCreated';
  mediaCache.linkFile(media.mediaKey, isCompressed ? mediaPath : originalPath);
  if (hasThumbnail || media.mediaType === 'photo') {
    mediaCache.linkFile(media.thumbKey, hasThumbnail ? thumbPath : originalPath);
  }
}

/** Removes the files of `keys`. A failure is only logged, since `removeUnusedFiles` tries again. */
export function removeLocalMedia(
  { files, mediaCache, services }: LocalMediaContext,
  keys: MediaKeys,
): Promise<void> {
  mediaCache.unlinkFile(keys.mediaKey);
  mediaCache.unlinkFile(keys.thumbKey);
  return files
    .removeMedia(keys)
    .catch(error => services.logger.warn(`Removing mediaKey "${keys.mediaKey}" failed`, error));
}

/**
 * Copies the uploaded files of `keys` to the cache; a failure only costs a later download. The
 * outbox files stay until `removeUnusedFiles`, because a screen can still be showing them.
 */
export async function cacheLocalMedia(
  { files, mediaCache, outbox, services }: LocalMediaContext,
  keys: MediaKeys,
): Promise<void> {
  const { mediaPath, thumbPath } = files.getPaths(keys);
  try {
    await mediaCache.addFile(keys.thumbKey, thumbPath);
    await mediaCache.addFile(keys.mediaKey, mediaPath);
  } catch (error) {
    // A retake or deletion made during the commit has already removed the files.
    if (!outbox.listChanges().some(change => change.unusedKeys.includes(keys.mediaKey))) {
      services.logger.warn(`Caching mediaKey "${keys.mediaKey}" failed`, error);
    }
  }
}

/**
 * Removes the files that no pending change refers to. Must not run concurrently with a capture,
 * whose file is stored before its record.
 */
export function removeUnusedFiles({ files, outbox, services }: LocalMediaContext): Promise<void> {
  return files
    .removeOtherFiles(outbox.listChanges().flatMap(listLocalMedia))
    .catch(error => services.logger.warn('Removing unused outbox files failed', error));
}
