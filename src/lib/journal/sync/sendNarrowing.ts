import isEqual from 'fast-deep-equal';

import type { Narrowing, PendingChange } from '@/lib/journal/outbox/pendingChangeFormat';
import { getNarrowingFields } from '@/lib/journal/outbox/visibility';

import { planUpdate } from './planUpdate';
import { runMomentTransaction } from './runMomentTransaction';
import type { SyncContext } from './syncContext';

/** Applies `narrowing` to the server's moment, whichever capture it has, sealed or not. */
export async function sendNarrowing(
  context: SyncContext,
  sentChange: PendingChange,
  narrowing: Narrowing,
): Promise<void> {
  await runMomentTransaction(context, sentChange, (moment, now) => ({
    write: moment && planUpdate(moment, getNarrowingFields(narrowing, moment), now),
  }));
  await context.outbox.updateChange(sentChange.localDate, change =>
    isEqual(change.narrowing, narrowing) ? { ...change, narrowing: null } : change,
  );
}
