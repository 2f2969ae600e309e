import {
  EXPORT_TTL_MS,
  exportJobSchema,
  type ExportVolume,
  getExportStatus,
  type UnfinishedExportJob,
} from '@fernday/domain';
import { type DocumentData, FieldValue, type Firestore } from 'firebase-admin/firestore';

import type { DocumentChange } from '../core/defineTrigger';
import { parseSnapshot } from '../core/documents';
import type { Dependencies } from '../dependencies';
import { removeObjects } from '../media/removeObjects';
import { computeFingerprint } from './computeFingerprint';
import { createExportContext } from './exportContext';
import { writeVolume } from './writeVolume';

/**
 * Writes `fields` to the document of `job`. Returns false, without writing, when another run has
 * advanced or ended that job, or when it has been replaced or deleted.
 */
function updateJob(
  firestore: Firestore,
  job: UnfinishedExportJob,
  fields: DocumentData,
): Promise<boolean> {
  const jobRef = firestore.doc(`exportJobs/${job.userId}`);
  return firestore.runTransaction(async transaction => {
    const storedJob = parseSnapshot(exportJobSchema, await transaction.get(jobRef));
    const isUnchanged =
      storedJob?.id === job.id &&
      storedJob.status === 'queued' &&
      storedJob.volumes.length === job.volumes.length;
    if (isUnchanged) {
      transaction.update(jobRef, fields);
    }
    return isUnchanged;
  });
}

/** A failure is only logged, since `removeExpiredExports` removes the objects later. */
async function removeVolumes(
  { logger, mediaStore }: Dependencies,
  volumes: ExportVolume[],
): Promise<void> {
  const keys = volumes.map(volume => volume.fileKey);
  await removeObjects(mediaStore, keys).catch(error =>
    logger.warn(`Failed to remove ${keys.join(', ')}`, error),
  );
}

async function buildNextVolume(
  dependencies: Dependencies,
  job: UnfinishedExportJob,
): Promise<void> {
  const { clock, firestore } = dependencies;
  // Cloud Functions retries a terminated run for up to 24 hours. This check ends the retries after
  // `EXPORT_TIMEOUT_MS`.
  if (getExportStatus(job, clock.now()) === 'failed') {
    throw new Error(`Export job ${job.id} timed out`);
  }
  const context = await createExportContext(dependencies, job.userId);
  const fingerprint = job.fingerprint ?? (await computeFingerprint(context));
  const { volume, nextMomentId } = await writeVolume(context, {
    volumeNumber: job.volumes.length + 1,
    firstMomentId: job.nextMomentId,
  });

  const progress = nextMomentId
    ? { nextMomentId, lastVolumeAt: clock.now() }
    : {
        status: 'ready',
        expiresAt: new Date(clock.now().getTime() + EXPORT_TTL_MS),
        previousJob: FieldValue.delete(),
      };
  const volumes = [...job.volumes, volume];
  const isUpdated = await updateJob(firestore, job, { ...progress, fingerprint, volumes });
  if (!isUpdated) {
    await removeVolumes(dependencies, [volume]);
  } else if (!nextMomentId && job.previousJob) {
    await removeVolumes(dependencies, job.previousJob.volumes);
  }
}

/** Builds one volume of a queued job. Its write to the job triggers the run for the next volume. */
export async function runExportJob(
  dependencies: Dependencies,
  { after }: Pick<DocumentChange, 'after'>,
): Promise<void> {
  if (after.get('status') !== 'queued') {
    return;
  }
  const job = parseSnapshot(exportJobSchema, await after.ref.get());
  if (job?.status !== 'queued') {
    return;
  }
  try {
    await buildNextVolume(dependencies, job);
  } catch (error) {
    dependencies.logger.error(`Export job ${job.id} failed`, error);
    if (await updateJob(dependencies.firestore, job, { status: 'failed', volumes: [] })) {
      await removeVolumes(dependencies, job.volumes);
    }
  }
}
