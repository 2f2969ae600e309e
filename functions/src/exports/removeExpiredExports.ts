import { EXPORT_TIMEOUT_MS, EXPORT_TTL_MS } from '@fernday/domain';

import type { Dependencies } from '../dependencies';
import { removeObjects } from '../media/removeObjects';
import { EXPORT_KEY_PREFIX } from './exportKeys';

/**
 * `modifiedAt` can be the start time of an upload, whereas `EXPORT_TTL_MS` counts from its end, up
 * to `EXPORT_TIMEOUT_MS` later.
 */
const MAX_ARCHIVE_AGE_MS = EXPORT_TTL_MS + EXPORT_TIMEOUT_MS;

/**
 * Removes archives by `modifiedAt`, not by job, which includes those of replaced and interrupted
 * jobs.
 */
export async function removeExpiredExports({ mediaStore }: Dependencies, now: Date): Promise<void> {
  for await (const archives of mediaStore.listPages(EXPORT_KEY_PREFIX)) {
    const expiredKeys = archives
      .filter(archive => now.getTime() - archive.modifiedAt >= MAX_ARCHIVE_AGE_MS)
      .map(archive => archive.key);
    await removeObjects(mediaStore, expiredKeys);
  }
}
