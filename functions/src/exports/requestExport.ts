import { randomUUID } from 'node:crypto';

import { DAY_MS, exportJobSchema, getExportState } from '@fernday/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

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
  const isQueued = (snapshot: DocumentSnapshot): boolean =>
    getExportState(parseSnapshot(exportJobSchema, snapshot), now).status === 'queued';

  // The transaction repeats this check. Checking first keeps a duplicate request from consuming
  // `EXPORT_RATE_LIMIT`.
  if (isQueued(await jobRef.get())) {
    return;
  }
  await consumeRateLimit(dependencies, EXPORT_RATE_LIMIT, { userId });
  await firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(jobRef);
    if (!isQueued(snapshot)) {
      const previousFileKey = snapshot.get('fileKey') ?? snapshot.get('previousFileKey') ?? null;
      const job = { id: randomUUID(), userId, status: 'queued', createdAt: now, previousFileKey };
      transaction.set(jobRef, job);
    }
  });
}
