import { z } from 'zod';

import { localDateSchema, timestampSchema } from './dates';
import { DAY_MS, MINUTE_MS } from './durations';

export const EXPORT_TTL_MS = DAY_MS;

/**
 * A queued job counts as failed after this time without a new volume. It allows two runs of the
 * export function.
 */
export const EXPORT_TIMEOUT_MS = 20 * MINUTE_MS;

/** One self-contained ZIP file of an export. */
const exportVolumeSchema = z.object({
  fileKey: z.string(),
  byteCount: z.number(),
  momentCount: z.number(),
  /** The number of moments whose media is not in the archive. */
  missingFileCount: z.number(),
  /** The dates of those moments, in order. Absent in format version 1. */
  missingDates: z.array(localDateSchema).optional(),
  /** Null for a volume without moments, and for one of format version 1. */
  dateRange: z.object({ first: localDateSchema, last: localDateSchema }).nullable().default(null),
});
export type ExportVolume = z.infer<typeof exportVolumeSchema>;

const commonFieldsSchema = z.object({
  id: z.string(),
  userId: z.string(),
  createdAt: timestampSchema,
  /** The stored volumes, in date order. */
  volumes: z.array(exportVolumeSchema).default([]),
  /** Identifies the account's data as it was before the first volume was read. */
  fingerprint: z.string().optional(),
});

const readyJobSchema = commonFieldsSchema.extend({
  status: z.literal('ready'),
  expiresAt: timestampSchema,
});
export type ReadyExportJob = z.infer<typeof readyJobSchema>;

/** Format version 1 stored the fields of its only volume in the job itself. */
const version1ReadyJobSchema = readyJobSchema
  .extend(exportVolumeSchema.shape)
  .transform((job): ReadyExportJob => ({ ...job, volumes: [exportVolumeSchema.parse(job)] }));

const unfinishedJobSchema = commonFieldsSchema.extend({
  status: z.enum(['queued', 'failed']),
  /** The id of the first moment of the next volume. Absent before the first volume. */
  nextMomentId: z.string().optional(),
  lastVolumeAt: timestampSchema.optional(),
  /** The export that stays available until this one is ready. */
  previousJob: readyJobSchema.nullish(),
});
export type UnfinishedExportJob = z.infer<typeof unfinishedJobSchema>;

/** Parses `exportJobs/{userId}`. One document for each user allows only one active job. */
export const exportJobSchema = z.union([
  unfinishedJobSchema,
  version1ReadyJobSchema,
  readyJobSchema,
]);
export type ExportJob = z.infer<typeof exportJobSchema>;

/** Returns the status of `job` at `now`. A timeout and an expiry are computed, without a write. */
export function getExportStatus(
  job: ExportJob | null,
  now: Date,
): ExportJob['status'] | 'none' | 'expired' {
  if (job === null) {
    return 'none';
  }
  if (job.status === 'ready') {
    return now.getTime() < job.expiresAt ? 'ready' : 'expired';
  }
  const timeoutAt = (job.lastVolumeAt ?? job.createdAt) + EXPORT_TIMEOUT_MS;
  return now.getTime() < timeoutAt ? job.status : 'failed';
}

/** Returns the export that can be downloaded at `now`: `job` itself or its `previousJob`. */
export function getAvailableExport(job: ExportJob | null, now: Date): ReadyExportJob | null {
  const readyJob = job?.status === 'ready' ? job : job?.previousJob;
  return readyJob && getExportStatus(readyJob, now) === 'ready' ? readyJob : null;
}

export const exportRequestSchemas = {
  /** Queues an export, unless one is already queued. */
  requestExport: z.strictObject({}),
  checkExport: z.strictObject({}),
  /** `fileKey` selects a volume of the available export. */
  getExportUrl: z.strictObject({ fileKey: z.string().max(256) }),
};

export interface ExportResponses {
  requestExport: void;
  /** `isCurrent` is true when the account has not changed since the available export began. */
  checkExport: { isCurrent: boolean };
  /** Valid until the job's `expiresAt`, unless the export is replaced or deleted earlier. */
  getExportUrl: { url: string };
}
