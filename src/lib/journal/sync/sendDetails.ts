import { isSealed, type Moment } from '@fernday/domain';
import isEqual from 'fast-deep-equal';

import { getDetailFields } from '@/lib/journal/outbox/applyPendingChange';
import { listRetainedParts, settleLateEdit } from '@/lib/journal/outbox/lateEdits';
import { hasMediaChange, omitUnchangedFields } from '@/lib/journal/outbox/pendingChange';
import type { PendingChange } from '@/lib/journal/outbox/pendingChangeFormat';
import { settleOrphanedEdits } from '@/lib/journal/outbox/unsavedContent';
import { getWideningFields, raiseMaxServerVisibility } from '@/lib/journal/outbox/visibility';
import type { WritePlan } from '@/repositories/momentTransaction';

import { planUpdate } from './planUpdate';
import { runMomentTransaction } from './runMomentTransaction';
import type { SyncContext } from './syncContext';

/** Writes `details` and `widening` together, so that a new audience never sees the old details. */
export function planDetails(
  { details, widening }: PendingChange,
  moment: Moment | null,
  now: Date,
): WritePlan & { isSealed: boolean } {
  if (!moment) {
    return { isSealed: false, write: null };
  }
  const wideningFields = getWideningFields(widening, moment);
  if (!isSealed(moment, now)) {
    const update = { ...getDetailFields(details), ...wideningFields };
    return { isSealed: false, write: planUpdate(moment, update, now) };
  }
  const hasRetainedParts = listRetainedParts(moment, { details }).length > 0;
  return {
    isSealed: true,
    write: hasRetainedParts ? null : planUpdate(moment, wideningFields, now),
  };
}

export async function sendDetails(context: SyncContext, sentChange: PendingChange): Promise<void> {
  const { outbox, services } = context;
  const { localDate, widening: sentWidening } = sentChange;
  if (sentWidening) {
    await outbox.updateChange(localDate, change =>
      raiseMaxServerVisibility(change, sentWidening.visibility),
    );
  }
  const { moment, plan } = await runMomentTransaction(context, sentChange, (serverMoment, now) =>
    planDetails(sentChange, serverMoment, now),
  );
  await outbox.updateChange(localDate, change => {
    // The details now belong to a retake or a new moment, and are sent with its commit.
    if (hasMediaChange(change)) {
      return change;
    }
    if (!moment) {
      return settleOrphanedEdits(change);
    }
    const { details } = change;
    const nextChange = plan.isSealed
      ? settleLateEdit({ ...change, details: {} }, moment, services.clock.now(), { details })
      : { ...change, details: omitUnchangedFields(details, sentChange.details) };
    return isEqual(change.widening, sentWidening) ? { ...nextChange, widening: null } : nextChange;
  });
}
