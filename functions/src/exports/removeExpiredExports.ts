import { EXPORT_TTL_MS, exportJobSchema, getAvailableExport } from '@fernday/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { parseSnapshot } from '../core/documents';
import type { Dependencies } from '../dependencies';
import { removeObjects } from '../media/removeObjects';
import { EXPORT_KEY_PREFIX, getExportOwnerId } from './exportKeys';

/** `EXPORT_TTL_MS` counts from the last volume of a job, so an earlier volume can be older. */
async function isAvailable(firestore: Firestore, key: string, now: Date): Promise<boolean> {
  const snapshot = await firestore.doc(`exportJobs/${getExportOwnerId(key)}`).get();
  const job = getAvailableExport(parseSnapshot(exportJobSchema, snapshot), now);
  return job !== null && job.volumes.some(volume => volume.fileKey === key);
}

/** Finds archives in the store, not by job, which includes those of interrupted jobs. */
export async function removeExpiredExports(
  { firestore, mediaStore }: Dependencies,
  now: Date,
): Promise<void> {
  for await (const archives of mediaStore.listPages(EXPORT_KEY_PREFIX)) {
    const expiredKeys = [];
    for (const { key, modifiedAt } of archives) {
      const isPastTtl = now.getTime() - modifiedAt >= EXPORT_TTL_MS;
      if (isPastTtl && !(await isAvailable(firestore, key, now))) {
        expiredKeys.push(key);
      }
    }
    await removeObjects(mediaStore, expiredKeys);
  }
}
