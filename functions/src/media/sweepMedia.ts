import { dirname } from 'node:path/posix';

import { DAY_MS, HOUR_MS } from '@fernday/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { processDocuments } from '../core/paging';
import type { Dependencies } from '../dependencies';
import { removeUnreferencedObjects } from './mediaReferences';

/** An unreferenced object below this age is kept, because its document may not be committed yet. */
const MIN_ORPHAN_AGE_MS = DAY_MS;
/** The delay from `commitDeadline` to the sweep. It allows an hour for an upload to complete. */
const SWEEP_DELAY_MS = MIN_ORPHAN_AGE_MS + HOUR_MS;

export interface PendingUpload {
  key: string;
  /** The last time at which a write is expected to refer to `key`, in epoch milliseconds. */
  commitDeadline: number;
}

/** Records each upload's key prefix, so that the sweep never has to list the whole store. */
export async function scheduleSweeps(
  firestore: Firestore,
  userId: string,
  uploads: PendingUpload[],
): Promise<void> {
  const deadlinesByPrefix = new Map(
    uploads.map(({ key, commitDeadline }) => [`${dirname(key)}/`, commitDeadline]),
  );
  const batch = firestore.batch();
  for (const [prefix, commitDeadline] of deadlinesByPrefix) {
    // Each day has its own document, so that a new upload does not postpone an earlier day's sweep.
    const dayIndex = Math.floor(commitDeadline / DAY_MS);
    const sweepRef = firestore.doc(`mediaSweeps/${prefix.replaceAll('/', '_')}${dayIndex}`);
    batch.set(sweepRef, { userId, prefix, dueAt: new Date(commitDeadline + SWEEP_DELAY_MS) });
  }
  await batch.commit();
}

async function removeOrphans(dependencies: Dependencies, prefix: string, now: Date): Promise<void> {
  for await (const objects of dependencies.mediaStore.listPages(prefix)) {
    const keys = objects
      .filter(object => object.modifiedAt <= now.getTime() - MIN_ORPHAN_AGE_MS)
      .map(object => object.key);
    await removeUnreferencedObjects(dependencies, keys);
  }
}

/** Removes the uploads and globe copies that no document refers to. */
export async function sweepMedia(dependencies: Dependencies, now: Date): Promise<void> {
  const dueSweeps = dependencies.firestore.collection('mediaSweeps').where('dueAt', '<=', now);
  await processDocuments(dependencies.logger, dueSweeps, async sweep => {
    await removeOrphans(dependencies, sweep.get('prefix'), now);
    // `lastUpdateTime` makes the delete fail when a new upload has changed `dueAt` since the read.
    await sweep.ref.delete({ lastUpdateTime: sweep.updateTime });
  });
  await removeOrphans(dependencies, 'globe/', now);
}
