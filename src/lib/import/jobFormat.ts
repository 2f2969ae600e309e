import { z } from 'zod';

import type { RecordFormat } from '@/lib/storage/storedRecord';

const preparedMediaSchema = z.object({
  mediaType: z.enum(['photo', 'video']),
  durationMs: z.number().nullable(),
  thumbHash: z.string(),
  mediaByteCount: z.number(),
  thumbnailByteCount: z.number(),
});
export type PreparedMedia = z.infer<typeof preparedMediaSchema>;

const dayProgressSchema = z.discriminatedUnion('stage', [
  /** `attemptCount` is the number of conversions that have started and not returned. */
  z.object({ stage: z.literal('pending'), attemptCount: z.number() }),
  z.object({ stage: z.enum(['prepared', 'uploaded']), media: preparedMediaSchema }),
  z.object({ stage: z.enum(['unreadable', 'refused']) }),
]);
export type DayProgress = z.infer<typeof dayProgressSchema>;

const jobSchema = z.object({
  /** Names the job's directory, and is the `captureId` of each of its days. */
  id: z.string(),
  isPaused: z.boolean(),
  /** Null until the server has reported it. */
  undoCount: z.number().nullable(),
  permanentAt: z.number(),
  batchCount: z.number(),
  /** Equals `batchCount` when the job has finished. */
  batchIndex: z.number(),
  /** By date, for the days of the current batch that have been started. */
  batchProgress: z.record(z.string(), dayProgressSchema),
  totalDayCount: z.number(),
  /** Null when every day was skipped. */
  lastDate: z.string().nullable(),
  /** The next three fields cover the batches before `batchIndex`. */
  savedDayCount: z.number(),
  refusedDayCount: z.number(),
  unreadableDates: z.array(z.string()),
});
export type ImportJob = z.infer<typeof jobSchema>;

export const JOB_FORMAT: RecordFormat<ImportJob> = { schema: jobSchema, migrations: [] };
