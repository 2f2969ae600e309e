import { sumBy } from 'es-toolkit/math/sumBy';

import type { ImportProgress } from './importTypes';
import type { DayProgress, ImportJob } from './jobFormat';

/** The completed share of one day's work. It is 1 only after the day's batch has finished. */
const STAGE_FRACTIONS: Record<DayProgress['stage'], number> = {
  pending: 0,
  prepared: 0.4,
  uploaded: 0.9,
  unreadable: 0.9,
  refused: 0.9,
};

export function isJobFinished(job: ImportJob): boolean {
  return job.batchIndex === job.batchCount;
}

export function getJobProgress(job: ImportJob): ImportProgress {
  const finishedCount = job.savedDayCount + job.refusedDayCount + job.unreadableDates.length;
  const partialCount = sumBy(Object.values(job.batchProgress), day => STAGE_FRACTIONS[day.stage]);
  const fraction = isJobFinished(job) ? 1 : (finishedCount + partialCount) / job.totalDayCount;
  return { ...job, fraction };
}
