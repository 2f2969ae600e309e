import type { DocumentChange } from '../core/defineTrigger';
import { hasFieldChanged } from '../core/hasFieldChanged';
import { processDocuments } from '../core/paging';
import type { Dependencies } from '../dependencies';
import { finishUndo } from './finishUndo';
import { runDueSweeps } from './importSweeps';

export async function removeUndoneDays(
  dependencies: Dependencies,
  change: DocumentChange,
): Promise<void> {
  if (hasFieldChanged(change, ['undoTimes'])) {
    await finishUndo(dependencies, change.after.id);
  }
}

/** Finishes each undo that `removeUndoneDays` has not, and removes the media without a moment. */
export async function cleanUpImports(dependencies: Dependencies, now: Date): Promise<void> {
  const { firestore, logger } = dependencies;
  const records = firestore.collection('imports').where('unfinishedUndoAt', '<=', now);
  await processDocuments(logger, records, record => finishUndo(dependencies, record.id));
  await runDueSweeps(dependencies, firestore.collection('importSweeps'));
}
