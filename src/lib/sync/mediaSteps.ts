import { AppError, type LocalDate } from '@fernday/domain';
import pLimit from 'p-limit';

import { compressMedia } from '@/lib/media/compressMedia';
import { computeThumbHash, createThumbnail } from '@/lib/media/thumbnails';

import {
  hasMediaChange,
  type LocalMedia,
  type PendingChange,
  updateLocalMedia,
} from './pendingChange';
import type { SyncContext } from './syncContext';

/** Android's video encoder has one global state. */
const COMPRESSION_CONCURRENCY = 1;
const UPLOAD_CONCURRENCY = 2;

/** The steps that take a capture's files from the camera to the media store, and out again. */
export interface MediaSteps {
  prepareThumbnail(localDate: LocalDate, media: LocalMedia): Promise<void>;
  prepareMedia(localDate: LocalDate, media: LocalMedia): Promise<void>;
  uploadMedia(media: LocalMedia, signal: AbortSignal): Promise<void>;
  removeObsoleteMedia(change: PendingChange): Promise<void>;
}

export function createMediaSteps({ files, mediaCache, queue, services }: SyncContext): MediaSteps {
  const mediaStore = services.repositories.media;
  const enqueueCompression = pLimit(COMPRESSION_CONCURRENCY);
  const enqueueUpload = pLimit(UPLOAD_CONCURRENCY);

  async function convertOriginal(
    media: LocalMedia,
    convertFile: typeof compressMedia,
    outputPath: string,
  ): Promise<string> {
    const { originalPath } = files.getPaths(media);
    if (!(await services.fileSystem.getByteCount(originalPath))) {
      throw new AppError('media-missing', `The file at path "${originalPath}" is missing or empty`);
    }
    const temporaryPath = await convertFile(services, originalPath, media.mediaType).catch(
      throwMediaError,
    );
    await files.moveFile(temporaryPath, outputPath);
    return outputPath;
  }

  return {
    async prepareThumbnail(localDate, media) {
      const pendingPath = convertOriginal(media, createThumbnail, files.getPaths(media).thumbPath);
      // A photo's key resolves to its original meanwhile. A video has no image, so readers wait.
      await mediaCache.linkFile(
        media.thumbKey,
        media.mediaType === 'video' ? pendingPath : await pendingPath,
      );
      const thumbHash = await computeThumbHash(services, await pendingPath).catch(throwMediaError);
      await queue.updateChange(localDate, change =>
        updateLocalMedia(change, media.mediaKey, { thumbHash }),
      );
    },

    async prepareMedia(localDate, media) {
      const { mediaPath } = files.getPaths(media);
      await enqueueCompression(() => convertOriginal(media, compressMedia, mediaPath));
      await mediaCache.linkFile(media.mediaKey, mediaPath);
      await queue.updateChange(localDate, change =>
        updateLocalMedia(change, media.mediaKey, { isCompressed: true }),
      );
    },

    uploadMedia: (media, signal) =>
      enqueueUpload(async () => {
        const { mediaPath, thumbPath } = files.getPaths(media);
        const uploads = [
          mediaStore.put(media.mediaKey, mediaPath, signal),
          mediaStore.put(media.thumbKey, thumbPath, signal),
        ];
        // An upload that outlived a failed step could store its key after that key's removal.
        await Promise.allSettled(uploads);
        await Promise.all(uploads);
      }),

    async removeObsoleteMedia({ localDate, obsoleteKeys }) {
      await Promise.all(obsoleteKeys.map(key => mediaStore.remove(key)));
      await queue.updateChange(localDate, change => ({
        ...change,
        // A retake or deletion made meanwhile still needs the keys to identify what it replaces.
        obsoleteKeys: change.obsoleteKeys.filter(
          key => hasMediaChange(change) || !obsoleteKeys.includes(key),
        ),
      }));
    },
  };
}

/** An encoder fails the same way on the same file, so its error must not count as retryable. */
function throwMediaError(error: unknown): never {
  throw error instanceof AppError ? error : new AppError('media-invalid', String(error));
}
