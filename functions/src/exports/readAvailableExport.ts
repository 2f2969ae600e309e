import {
  AppError,
  exportJobSchema,
  getAvailableExport,
  type ReadyExportJob,
} from '@fernday/domain';

import { parseSnapshot } from '../core/documents';
import type { Dependencies } from '../dependencies';

/** Rejects with the reason `export-unavailable` unless `userId` has an export to download. */
export async function readAvailableExport(
  { clock, firestore }: Dependencies,
  userId: string,
): Promise<ReadyExportJob> {
  const job = parseSnapshot(exportJobSchema, await firestore.doc(`exportJobs/${userId}`).get());
  const readyJob = getAvailableExport(job, clock.now());
  if (!readyJob) {
    throw new AppError('export-unavailable', 'No export is ready and unexpired');
  }
  return readyJob;
}
