import { randomUUID } from 'node:crypto';

import { DAY_MS, exportJobSchema, getAvailableExport, getExportStatus } from '@fernday/domain';

import type { Caller } from '../core/callers';
import { parseSnapshot } from '../core/documents';
import { consumeRateLimit, type RateLimit } from '../core/rateLimits';
import type { Dependencies } from '../dependencies';

const EXPORT_RATE_LIMIT: RateLimit = { name: 'export', maxCount: 10, windowMs: DAY_MS };

export async function requestExport(
  dependencies: Dependencies,
  _request: unknown,
  { userId }: Caller,
): Promise<void> {
  const { clock, firestore } = dependencies;
  const now = clock.now();
  const jobRef = firestore.doc(`exportJobs/${userId}`);

  // Neither a duplicate request nor the retry of a failed job consumes `EXPORT_RATE_LIMIT`.
  const latestJob = parseSnapshot(exportJobSchema, await jobRef.get());
  if (getExportStatus(latestJob, now) !== 'queued' && latestJob?.status !== 'failed') {
    await consumeRateLimit(dependencies, EXPORT_RATE_LIMIT, { userId });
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
