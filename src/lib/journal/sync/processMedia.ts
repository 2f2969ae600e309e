import { AppError, type LocalDate } from '@fernday/domain';

import { updateLocalMedia } from '@/lib/journal/outbox/pendingChange';
import type { LocalMedia } from '@/lib/journal/outbox/pendingChangeFormat';
import { compressMedia } from '@/lib/media/compressMedia';
import { computeThumbHash, createThumbnail } from '@/lib/media/thumbnails';

import type { SyncContext } from './syncContext';

/** Takes `media` to the stage `thumbnailCreated`. */
export async function createLocalThumbnail(
  context: SyncContext,
  localDate: LocalDate,
  media: LocalMedia,
): Promise<void> {
  const { files, mediaCache, outbox, services } = context;
  const { thumbPath } = files.getPaths(media);
  const pendingPath = convertOriginal(context, media, createThumbnail, thumbPath);
  if (media.mediaType === 'video') {
    // Readers of `thumbKey` must wait, because only a photo's original can replace its thumbnail.
    mediaCache.linkFile(media.thumbKey, pendingPath);
  }
  mediaCache.linkFile(media.thumbKey, await pendingPath);
  const thumbHash = await computeThumbHash(services, thumbPath).catch(throwMediaError);
  await outbox.updateChange(localDate, change =>
    updateLocalMedia(change, media.mediaKey, { thumbHash, stage: 'thumbnailCreated' }),
  );
}

/** Takes `media` to the stage `compressed`. */
export async function compressLocalMedia(
  context: SyncContext,
  localDate: LocalDate,
  media: LocalMedia,
): Promise<void> {
  const { files, mediaCache, outbox } = context;
  const { mediaPath } = files.getPaths(media);
  await convertOriginal(context, media, compressMedia, mediaPath);
  mediaCache.linkFile(media.mediaKey, mediaPath);
  await outbox.updateChange(localDate, change =>
    updateLocalMedia(change, media.mediaKey, { stage: 'compressed' }),
  );
}

/** Writes the result of `convertFile` on the original of `media` to `outputPath`, and returns that. */
async function convertOriginal(
  { files, services }: SyncContext,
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

/** Rethrows an encoder's `error` with a reason that is not retried, since it would fail again. */
function throwMediaError(error: unknown): never {
  throw error instanceof AppError ? error : new AppError('media-invalid', String(error));
}
