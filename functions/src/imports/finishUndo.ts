import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { readPages } from '../core/paging';
import type { Dependencies } from '../dependencies';
import { getRecordRef, isUndoneSnapshot, parseRecord } from './importDocuments';
import type { ServerImportRecord } from './importRecord';
import { createSweep, runDueSweeps } from './importSweeps';

/** The number of moments that one transaction deletes and one sweep covers. */
export const UNDO_PAGE_SIZE = 200;

/** Deletes those of `moments` that are undone, atomically with creating the sweep of their media. */
export async function deleteUndoneMoments(
  dependencies: Dependencies,
  userId: string,
  record: ServerImportRecord,
  moments: DocumentSnapshot[],
): Promise<void> {
  const isUndone = (moment: DocumentSnapshot): boolean => isUndoneSnapshot(moment, record);
  const refs = moments.filter(isUndone).map(moment => moment.ref);
  if (refs.length === 0) {
    return;
  }
  await dependencies.firestore.runTransaction(async transaction => {
    // A date can have been imported again since `moments` was read.
    const undoneMoments = (await transaction.getAll(...refs)).filter(isUndone);
    if (undoneMoments.length > 0) {
      undoneMoments.forEach(moment => transaction.delete(moment.ref));
      const days = undoneMoments.map(moment => ({
        mediaKey: moment.get('mediaKey'),
        thumbKey: moment.get('thumbKey'),
      }));
      createSweep(dependencies, transaction, { userId, cause: 'undo', days });
    }
  });
}

/**
 * Deletes the undone moments of `userId`, and only then their media, so that an outage of the media
 * store leaves none of them visible. It is safe to interrupt and to repeat.
 */
export async function finishUndo(dependencies: Dependencies, userId: string): Promise<void> {
  const { firestore } = dependencies;
  const recordRef = getRecordRef(firestore, userId);
  const record = parseRecord(await recordRef.get());
  if (record.unfinishedUndoAt === null) {
    return;
  }
  const candidates = firestore
    .collection('moments')
    .where('ownerId', '==', userId)
    .where('permanentAt', '>', new Date(record.unfinishedUndoAt))
    .select('createdAt', 'permanentAt');
  for await (const moments of readPages(candidates, UNDO_PAGE_SIZE)) {
    await deleteUndoneMoments(dependencies, userId, record, moments);
  }
  await firestore.runTransaction(async transaction => {
    const { undoTimes } = parseRecord(await transaction.get(recordRef));
    // A later undo raises its own trigger event, whose run clears the field.
    if (undoTimes.length === record.undoTimes.length) {
      transaction.update(recordRef, { unfinishedUndoAt: null });
    }
  });
  await runDueSweeps(
    dependencies,
    firestore.collection('importSweeps').where('userId', '==', userId),
  );
}
