import { type CallableResponse, DAY_MS } from '@fernday/domain';

import type { Caller } from '../core/callers';
import { consumeRateLimit, type RateLimit } from '../core/rateLimits';
import type { Dependencies } from '../dependencies';
import { getLedgerRef, parseLedger, toLedgerData } from './importDocuments';
import { recordUndo } from './importLedger';

/** Each call lengthens `undoTimes` for good, and refunds the quota. */
const UNDO_LIMIT: RateLimit = { name: 'import-undo', maxCount: 50, windowMs: DAY_MS };

/** Records the undo in one write, whatever the number of days. `finishUndo` deletes them. */
export async function undoImport(
  dependencies: Dependencies,
  _request: unknown,
  { userId }: Caller,
): Promise<CallableResponse<'undoImport'>> {
  const { clock, firestore } = dependencies;
  await consumeRateLimit(dependencies, UNDO_LIMIT, { userId });
  const ledgerRef = getLedgerRef(firestore, userId);
  return firestore.runTransaction(async transaction => {
    const ledger = parseLedger(await transaction.get(ledgerRef));
    const { nextLedger, removedDayCount } = recordUndo(ledger, clock.now());
    transaction.set(ledgerRef, toLedgerData(userId, nextLedger));
    return { removedDayCount };
  });
}
