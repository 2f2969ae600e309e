import { EXPORT_TTL_MS, type ExportJob, exportJobSchema, getExportState } from '@fernday/domain';
import type { DocumentData, Firestore } from 'firebase-admin/firestore';

import type { DocumentChange } from '../core/defineTrigger';
import { parseSnapshot } from '../core/documents';
import type { Dependencies } from '../dependencies';
import { writeArchive } from './writeArchive';

/**
 * Writes `result` to the document of `job`. Returns false, without writing, when that job is no
 * longer queued or has been replaced or deleted.
 */
function finishJob(firestore: Firestore, job: ExportJob, result: DocumentData): Promise<boolean> {
  return firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(firestore.doc(`exportJobs/${job.userId}`));
    const isCurrent = snapshot.get('id') === job.id && snapshot.get('status') === 'queued';
    if (isCurrent) {
      transaction.update(snapshot.ref, result);
    }
    return isCurrent;
  });
}

async function buildExport(dependencies: Dependencies, job: ExportJob): Promise<void> {
  const { clock, firestore, mediaStore } = dependencies;
  // Cloud Functions retries a terminated run for up to 24 hours. This check ends the retries after
  // `EXPORT_TIMEOUT_MS`.
  if (getExportState(job, clock.now()).status === 'failed') {
    throw new Error(`Export job ${job.id} timed out`);
  }
  const archive = await writeArchive(dependencies, job.userId);
  const expiresAt = new Date(clock.now().getTime() + EXPORT_TTL_MS);
  const isCurrent = await finishJob(firestore, job, { ...archive, status: 'ready', expiresAt });
  if (!isCurrent) {
    await mediaStore.remove(archive.fileKey);
  } else if (job.previousFileKey) {
    await mediaStore.remove(job.previousFileKey);
  }
}

export async function runExportJob(
  dependencies: Dependencies,
  { after }: DocumentChange,
): Promise<void> {
  if (after.get('status') !== 'queued') {
    return;
  }
  const job = parseSnapshot(exportJobSchema, await after.ref.get());
  if (job?.status !== 'queued') {
    return;
  }
  try {
    await buildExport(dependencies, job);
  } catch (error) {
    dependencies.logger.error(`Export job ${job.id} failed`, error);
    await finishJob(dependencies.firestore, job, { status: 'failed' });
  }
}
