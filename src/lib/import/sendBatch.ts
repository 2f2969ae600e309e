import {
  AppError,
  type CallableResponse,
  getErrorReason,
  getMomentMediaKeys,
} from '@fernday/domain';
import { chunk } from 'es-toolkit/array/chunk';
import { zip } from 'es-toolkit/array/zip';
import { pick } from 'es-toolkit/object/pick';

import type { PlannedDay } from './batchFiles';
import { type BatchRun, getDayProgress, getPreparedPaths, setDayProgress } from './batchRun';
import { applyDaySettings } from './daySettings';
import { getImportDirectories } from './importContext';
import type { PreparedMedia } from './jobFormat';
import { assertNotAborted } from './sources/readContext';

const CONCURRENT_UPLOAD_COUNT = 5;

type PreparedDay = PlannedDay & PreparedMedia;
type CommitResult = CallableResponse<'importDays'>;
type DayUpload = CallableResponse<'createImportUploadUrls'>['uploads'][number];

function listDaysAtStage(
  run: BatchRun,
  days: PlannedDay[],
  stage: 'prepared' | 'uploaded',
): PreparedDay[] {
  const matchingDays: PreparedDay[] = [];
  for (const day of days) {
    const progress = getDayProgress(run, day.localDate);
    if (progress.stage === stage) {
      matchingDays.push({ ...day, ...progress.media });
    }
  }
  return matchingDays;
}

async function signUploads(run: BatchRun, days: PreparedDay[]): Promise<DayUpload[]> {
  assertNotAborted(run.signal);
  const { uploads, undoCount } = await run.services.repositories.imports.createUploadUrls({
    days: days.map(day => ({
      ...pick(day, ['localDate', 'mediaType', 'mediaByteCount', 'thumbnailByteCount']),
      captureId: run.importId,
    })),
  });
  const expectedCount = run.getJob().undoCount ?? undoCount;
  if (undoCount !== expectedCount) {
    throw new AppError('import-undone', `undoCount is ${undoCount}, expected ${expectedCount}`);
  }
  await run.updateJob(() => ({ undoCount }));
  return uploads;
}

async function uploadDay(run: BatchRun, day: PreparedDay, upload: DayUpload): Promise<void> {
  const { localDate, mediaType, durationMs, thumbHash, mediaByteCount, thumbnailByteCount } = day;
  if (!upload) {
    await setDayProgress(run, localDate, { stage: 'refused' });
    return;
  }
  const { imports } = run.services.repositories;
  const { mediaPath, thumbnailPath } = getPreparedPaths(run, localDate, mediaType);
  await imports.uploadFile(upload.media, mediaPath, run.signal);
  await imports.uploadFile(upload.thumbnail, thumbnailPath, run.signal);
  const media = { mediaType, durationMs, thumbHash, mediaByteCount, thumbnailByteCount };
  await setDayProgress(run, localDate, { stage: 'uploaded', media });
}

async function uploadDays(run: BatchRun, days: PreparedDay[]): Promise<void> {
  const uploads = days.length > 0 ? await signUploads(run, days) : [];
  for (const group of chunk(zip(days, uploads), CONCURRENT_UPLOAD_COUNT)) {
    const transfers = group.map(([day, upload]) => uploadDay(run, day, upload));
    // A retry must not start while a transfer of this attempt is still running.
    await Promise.allSettled(transfers);
    await Promise.all(transfers);
  }
}

async function commitDays(run: BatchRun, days: PreparedDay[]): Promise<CommitResult> {
  if (days.length === 0) {
    return { importedDates: [], permanentAt: 0 };
  }
  assertNotAborted(run.signal);
  return run.services.repositories.imports.importDays({
    undoCount: run.getJob().undoCount ?? 0,
    days: days.map(day => ({
      ...pick(day, ['localDate', 'timeZone', 'capturedAt', 'source', 'mood', 'note']),
      ...pick(day, ['coordinates', 'weather', 'mediaType', 'durationMs', 'thumbHash']),
      captureId: run.importId,
    })),
  });
}

/** Caches the uploaded thumbnail, so that it is not downloaded again. A failure is only logged. */
async function cacheThumbnail(run: BatchRun, { localDate, mediaType }: PreparedDay): Promise<void> {
  const capture = { ownerId: run.userId, captureId: run.importId, localDate, mediaType };
  const { thumbnailPath } = getPreparedPaths(run, localDate, mediaType);
  await run.mediaCache
    .addFile(getMomentMediaKeys(capture).thumbKey, thumbnailPath)
    .catch(error => run.services.logger.warn(`Caching "${thumbnailPath}" failed`, error));
}

async function finishBatch(
  run: BatchRun,
  days: PlannedDay[],
  { importedDates, permanentAt }: CommitResult,
): Promise<void> {
  const savedDays = listDaysAtStage(run, days, 'uploaded').filter(day =>
    importedDates.includes(day.localDate),
  );
  for (const day of savedDays) {
    await applyDaySettings(run, day);
    await cacheThumbnail(run, day);
  }
  const unreadableDates = days
    .map(day => day.localDate)
    .filter(localDate => getDayProgress(run, localDate).stage === 'unreadable');
  await run.updateJob(job => ({
    batchIndex: job.batchIndex + 1,
    batchProgress: {},
    permanentAt: Math.max(job.permanentAt, permanentAt),
    savedDayCount: job.savedDayCount + savedDays.length,
    refusedDayCount: job.refusedDayCount + days.length - savedDays.length - unreadableDates.length,
    unreadableDates: [...job.unreadableDates, ...unreadableDates],
  }));
  await run.services.fileSystem.removePath(getImportDirectories(run, run.importId).prepared);
}

/** Uploads and saves the prepared days of `days` in two calls, then moves the job to its next batch. */
export async function sendBatch(run: BatchRun, days: PlannedDay[]): Promise<void> {
  try {
    await uploadDays(run, listDaysAtStage(run, days, 'prepared'));
    const result = await commitDays(run, listDaysAtStage(run, days, 'uploaded'));
    await finishBatch(run, days, result);
  } catch (error) {
    if (getErrorReason(error) !== 'media-missing') {
      throw error;
    }
    // The server removes uploads that are not committed within two hours, as after a long pause.
    await run.updateJob(() => ({ batchProgress: {} }));
    throw new AppError('unknown', `The batch must be prepared again: ${error}`);
  }
}
