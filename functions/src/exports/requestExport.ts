import { randomUUID } from 'node:crypto';

import {
  DAY_MS,
  exportJobSchema,
  getAvailableExport,
  getExportStatus,
  HOUR_MS,
} from '@fernday/domain';

import type { Caller } from '../core/callers';
import { parseSnapshot } from '../core/documents';
import { consumeRateLimit, type RateLimit } from '../core/rateLimits';
import type { Dependencies } from '../dependencies';

const EXPORT_RATE_LIMIT: RateLimit = { name: 'export', maxCount: 10, windowMs: DAY_MS };
/** Applies after a failed job, so that an outage does not use up the exports of a day. */
const RETRY_RATE_LIMIT: RateLimit = { name: 'export-retry', maxCount: 10, windowMs: HOUR_MS };

export async function requestExport(
  dependencies: Dependencies,
  _request: unknown,
  { userId }: Caller,
): Promise<void> {
  const { clock, firestore } = dependencies;
  const now = clock.now();
  const jobRef = firestore.doc(`exportJobs/${userId}`);

  const latestJob = parseSnapshot(exportJobSchema, await jobRef.get());
  if (getExportStatus(latestJob, now) !== 'queued') {
    const limit = latestJob?.status === 'failed' ? RETRY_RATE_LIMIT : EXPORT_RATE_LIMIT;
    await consumeRateLimit(dependencies, limit, { userId });
  }
  await firestore.runTransaction(async transaction => {
    const job = parseSnapshot(exportJobSchema, await transaction.get(jobRef));
    if (getExportStatus(job, now) !== 'queued') {
      const previousJob = getAvailableExport(job, now);
      transaction.set(jobRef, {
        id: randomUUID(),
        userId,
        status: 'queued',
        createdAt: now,
        previousJob,
      });
    }
  });
}
