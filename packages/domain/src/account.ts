import { z } from 'zod';

import { timestampSchema } from './dates';
import { DAY_MS, MINUTE_MS } from './durations';

export const EXPORT_TTL_MS = DAY_MS;

/**
 * The time after which a queued job counts as failed. It allows two runs of the export function.
 */
export const EXPORT_TIMEOUT_MS = 20 * MINUTE_MS;

export const DELETE_CONFIRMATION = 'DELETE';

const exportRequestSchema = z.object({
  id: z.string(),
  userId: z.string(),
  createdAt: timestampSchema,
  /** The archive that this job replaces once it is ready. */
  previousFileKey: z.string().nullish(),
});

const readyExportJobSchema = exportRequestSchema.extend({
  status: z.literal('ready'),
  fileKey: z.string(),
  byteCount: z.number(),
  momentCount: z.number(),
  /** The number of moments whose media is not in the archive. */
  missingFileCount: z.number(),
  expiresAt: timestampSchema,
});
export type ReadyExportJob = z.infer<typeof readyExportJobSchema>;

/** Parses `exportJobs/{userId}`. One document for each user allows only one active job. */
export const exportJobSchema = z.discriminatedUnion('status', [
  exportRequestSchema.extend({ status: z.enum(['queued', 'failed']) }),
  readyExportJobSchema,
]);
export type ExportJob = z.infer<typeof exportJobSchema>;

type ExportState = ReadyExportJob | { status: 'none' | 'queued' | 'failed' | 'expired' };

/**
 * Returns the state of `job` at `now`. A timeout and an expiry are computed from `createdAt` and
 * `expiresAt`, without a write.
 */
export function getExportState(job: ExportJob | null, now: Date): ExportState {
  if (job === null) {
    return { status: 'none' };
  }
  if (job.status === 'ready') {
    return now.getTime() < job.expiresAt ? job : { status: 'expired' };
  }
  return { status: now.getTime() < job.createdAt + EXPORT_TIMEOUT_MS ? job.status : 'failed' };
}

export const accountRequestSchemas = {
  /** Queues an export, unless one is already queued. */
  requestExport: z.strictObject({}),
  getExportUrl: z.strictObject({}),
  deleteAccount: z.strictObject({
    confirmation: z
      .string()
      .normalize('NFKC')
      .trim()
      .refine((text): boolean => text === DELETE_CONFIRMATION, 'confirmation-incorrect'),
  }),
};

export interface AccountResponses {
  requestExport: void;
  /** Valid until the job's `expiresAt`. */
  getExportUrl: { url: string };
  deleteAccount: void;
}

export const ACCOUNT_ERROR_REASONS = ['export-unavailable', 'confirmation-incorrect'] as const;
