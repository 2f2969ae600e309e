import { type CallableResponse, DAY_MS } from '@fernday/domain';

import type { Caller } from '../core/callers';
import { consumeRateLimit, type RateLimit } from '../core/rateLimits';
import type { Dependencies } from '../dependencies';
import { getRecordRef, parseRecord, toRecordData } from './importDocuments';
import { addUndo } from './importRecord';

/** Each call refunds the quota and appends to `undoTimes`, which is never truncated. */
const UNDO_LIMIT: RateLimit = { name: 'import-undo', maxCount: 50, windowMs: DAY_MS };

/** Records the undo in one write, whatever the number of days. `finishUndo` deletes them. */
export async function undoImport(
  dependencies: Dependencies,
  _request: unknown,
  { userId }: Caller,
): Promise<CallableResponse<'undoImport'>> {
  const { clock, firestore } = dependencies;
  await consumeRateLimit(dependencies, UNDO_LIMIT, { userId });
  const recordRef = getRecordRef(firestore, userId);
  return firestore.runTransaction(async transaction => {
    const record = parseRecord(await transaction.get(recordRef));
    const { nextRecord, removedDayCount } = addUndo(record, clock.now());
    transaction.set(recordRef, toRecordData(userId, nextRecord));
    return { removedDayCount };
  });
}
