import { exportJobSchema } from '@fernday/domain';

import type { DocumentChange } from '../core/defineTrigger';
import type { Dependencies } from '../dependencies';
import { removeObjects } from '../media/removeObjects';

/** Removes the volumes of a deleted job. No later job can refer to them, since keys are random. */
export async function removeDeletedExport(
  { mediaStore }: Dependencies,
  { before, after }: DocumentChange,
): Promise<void> {
  if (after.exists) {
    return;
  }
  const job = exportJobSchema.parse(before.data());
  const previousJob = job.status === 'ready' ? null : job.previousJob;
  const keys = [...job.volumes, ...(previousJob?.volumes ?? [])].map(volume => volume.fileKey);
  await removeObjects(mediaStore, keys);
}
