import { type LocalDate, MEDIA_FILE_EXTENSIONS, type MediaType } from '@fernday/domain';

import { getImportDirectories, type ImportContext } from './importContext';
import type { DayProgress, ImportJob } from './jobFormat';

/** One attempt to import the current batch of a job. */
export interface BatchRun extends ImportContext {
  importId: string;
  signal: AbortSignal;
  getJob(): ImportJob;
  /** Stores the fields that `getFields` returns. Rejects once the job's runner has stopped. */
  updateJob(getFields: (job: ImportJob) => Partial<ImportJob>): Promise<void>;
}

export function getDayProgress(run: BatchRun, localDate: LocalDate): DayProgress {
  return run.getJob().batchProgress[localDate] ?? { stage: 'pending', attemptCount: 0 };
}

export function setDayProgress(
  run: BatchRun,
  localDate: LocalDate,
  progress: DayProgress,
): Promise<void> {
  return run.updateJob(job => ({ batchProgress: { ...job.batchProgress, [localDate]: progress } }));
}

export function getPreparedPaths(
  run: BatchRun,
  localDate: LocalDate,
  mediaType: MediaType,
): { mediaPath: string; thumbnailPath: string } {
  const pathStem = `${getImportDirectories(run, run.importId).prepared}/${localDate}`;
  return {
    mediaPath: `${pathStem}.${MEDIA_FILE_EXTENSIONS[mediaType]}`,
    thumbnailPath: `${pathStem}.thumb.jpg`,
  };
}
