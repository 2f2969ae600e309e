import {
  AppError,
  getErrorReason,
  MAX_MEDIA_BYTES,
  MAX_VIDEO_DURATION_MS,
  type MediaType,
  VIDEO_DURATION_TOLERANCE_MS,
} from '@fernday/domain';

import { compressMedia } from '@/lib/media/compressMedia';
import { computeThumbHash, createThumbnail } from '@/lib/media/thumbnails';

import type { PlannedDay } from './batchFiles';
import { type BatchRun, getDayProgress, getPreparedPaths, setDayProgress } from './batchRun';
import { forEachMediaFile } from './forEachMediaFile';
import { assertFreeSpace, getImportDirectories } from './importContext';
import type { PreparedMedia } from './jobFormat';
import { assertNotAborted } from './sources/readContext';

/** A file that crashes a decoder is left out after this many attempts, so that the app can start. */
const MAX_ATTEMPT_COUNT = 3;

/** Returns null when the file at `path` is imported as a photo. A manifest's duration can be wrong. */
async function readDurationMs(
  { services }: BatchRun,
  day: PlannedDay,
  path: string,
): Promise<number | null> {
  if (day.mediaType === 'photo') {
    return null;
  }
  const { durationMs } = await services.mediaProcessor.getVideoMetadata(path);
  return durationMs <= MAX_VIDEO_DURATION_MS + VIDEO_DURATION_TOLERANCE_MS
    ? Math.min(Math.round(durationMs), MAX_VIDEO_DURATION_MS)
    : null;
}

async function compressFirstFrame({ services }: BatchRun, videoPath: string): Promise<string> {
  const framePath = await services.mediaProcessor.extractVideoFrame(videoPath);
  try {
    return await compressMedia(services, framePath, 'photo');
  } finally {
    await services.fileSystem.removePath(framePath);
  }
}

/** Moves an encoder's output to `outputPath`, and returns its size. */
async function storeOutput(
  { services: { fileSystem }, signal }: BatchRun,
  temporaryPath: string,
  outputPath: string,
): Promise<number> {
  try {
    const byteCount = await fileSystem.getByteCount(temporaryPath);
    if (!byteCount || byteCount > MAX_MEDIA_BYTES) {
      throw new AppError('media-invalid', `The file at "${temporaryPath}" has ${byteCount} bytes`);
    }
    assertNotAborted(signal);
    await fileSystem.moveFile(temporaryPath, outputPath);
    return byteCount;
  } catch (error) {
    await fileSystem.removePath(temporaryPath);
    throw error;
  }
}

/** Passes the file at `path` through the steps of a capture. */
async function convertMedia(run: BatchRun, day: PlannedDay, path: string): Promise<PreparedMedia> {
  const { services } = run;
  const durationMs = await readDurationMs(run, day, path);
  const mediaType: MediaType = durationMs === null ? 'photo' : 'video';
  const { mediaPath, thumbnailPath } = getPreparedPaths(run, day.localDate, mediaType);
  const compressedPath =
    mediaType === day.fileType
      ? await compressMedia(services, path, mediaType)
      : await compressFirstFrame(run, path);
  const mediaByteCount = await storeOutput(run, compressedPath, mediaPath);
  const resizedPath = await createThumbnail(services, mediaPath, mediaType);
  const thumbnailByteCount = await storeOutput(run, resizedPath, thumbnailPath);
  const thumbHash = await computeThumbHash(services, thumbnailPath);
  return { mediaType, durationMs, thumbHash, mediaByteCount, thumbnailByteCount };
}

async function prepareDay(run: BatchRun, day: PlannedDay, path: string | null): Promise<void> {
  const { localDate } = day;
  const progress = getDayProgress(run, localDate);
  const attemptCount = progress.stage === 'pending' ? progress.attemptCount : 0;
  if (path === null || attemptCount >= MAX_ATTEMPT_COUNT) {
    await setDayProgress(run, localDate, { stage: 'unreadable' });
    return;
  }
  await setDayProgress(run, localDate, { stage: 'pending', attemptCount: attemptCount + 1 });
  try {
    const media = await convertMedia(run, day, path).catch(async error => {
      // The encoders have no error code for a full disk.
      await assertFreeSpace(run, 0);
      throw error;
    });
    await setDayProgress(run, localDate, { stage: 'prepared', media });
  } catch (error) {
    // Neither an interruption nor a full disk shows that the file is bad.
    if (run.signal.aborted || getErrorReason(error) === 'storage-full') {
      await setDayProgress(run, localDate, progress);
      throw error;
    }
    run.services.logger.warn(`Converting the media of ${localDate} failed`, error);
    await setDayProgress(run, localDate, { stage: 'unreadable' });
  }
}

/** Takes each pending day of `days` to the stage `prepared` or `unreadable`. Needs no network. */
export async function prepareBatch(run: BatchRun, days: PlannedDay[]): Promise<void> {
  const { importId, services, signal } = run;
  // A killed process leaves its extracted entries behind.
  await services.fileSystem.removePath(getImportDirectories(run, importId).extracted);
  const items = days.filter(day => getDayProgress(run, day.localDate).stage === 'pending');
  await forEachMediaFile(run, { importId, items, signal }, (day, path) =>
    prepareDay(run, day, path),
  );
}
