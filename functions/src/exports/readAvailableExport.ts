import { exportJobSchema, getAvailableExport, type ReadyExportJob } from '@fernday/domain';

import { parseSnapshot } from '../core/documents';
import type { Dependencies } from '../dependencies';

/** Resolves with null when `userId` has no export to download. */
export async function readAvailableExport(
  { clock, firestore }: Dependencies,
  userId: string,
): Promise<ReadyExportJob | null> {
  const job = parseSnapshot(exportJobSchema, await firestore.doc(`exportJobs/${userId}`).get());
  return getAvailableExport(job, clock.now());
}
