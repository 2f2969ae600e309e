import { EXPORT_TTL_MS } from '@fernday/domain';

import type { Dependencies } from '../dependencies';
import { removeObjects } from '../media/removeObjects';
import { EXPORT_KEY_PREFIX, getExportOwnerId } from './exportKeys';
import { readAvailableExport } from './readAvailableExport';

/** `EXPORT_TTL_MS` counts from the last volume of a job, so an earlier volume can be older. */
async function isVolumeAvailable(dependencies: Dependencies, key: string): Promise<boolean> {
  const job = await readAvailableExport(dependencies, getExportOwnerId(key));
  return job !== null && job.volumes.some(volume => volume.fileKey === key);
}

/** Finds archives in the store, not by job, which includes those of interrupted jobs. */
export async function removeExpiredExports(dependencies: Dependencies, now: Date): Promise<void> {
  const { mediaStore } = dependencies;
  for await (const archives of mediaStore.listPages(EXPORT_KEY_PREFIX)) {
    const expiredKeys = [];
    for (const { key, modifiedAt } of archives) {
      const isPastTtl = now.getTime() - modifiedAt >= EXPORT_TTL_MS;
      if (isPastTtl && !(await isVolumeAvailable(dependencies, key))) {
        expiredKeys.push(key);
      }
    }
    await removeObjects(mediaStore, expiredKeys);
  }
}
