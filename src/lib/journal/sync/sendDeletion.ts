import { isSealed, type Moment } from '@fernday/domain';
import isEqual from 'fast-deep-equal';

import { recordRetainedContent } from '@/lib/journal/outbox/lateEdits';
import type {
  PendingChange,
  PendingDeletion,
  RetainedContent,
} from '@/lib/journal/outbox/pendingChangeFormat';
import type { WritePlan } from '@/repositories/momentTransaction';

import { runMomentTransaction } from './runMomentTransaction';
import type { SyncContext } from './syncContext';

interface DeletionPlan extends WritePlan {
  /** Why the moment cannot be deleted and must become private instead, or null. */
  retentionReason: RetainedContent['reason'] | null;
}

/** Deletes `moment` only when it is unsealed and has a capture that the user saw. */
export function planDeletion(
  deletion: PendingDeletion,
  moment: Moment | null,
  now: Date,
): DeletionPlan {
  const isSeen = moment !== null && deletion.mediaKeys.includes(moment.mediaKey);
  if (!moment || (!isSeen && moment.capturedAt > deletion.deletedAt)) {
    return { write: null, retentionReason: null };
  }
  if (isSealed(moment, now)) {
    return { write: null, retentionReason: 'sealed' };
  }
  if (!isSeen) {
    return { write: null, retentionReason: 'retaken-elsewhere' };
  }
  const { localDate, mediaKey, capturedAt } = moment;
  const tombstone = { localDate, mediaKey, capturedAt };
  return { write: { kind: 'delete', tombstone }, retentionReason: null };
}

export async function sendDeletion(
  context: SyncContext,
  sentChange: PendingChange,
  deletion: PendingDeletion,
): Promise<void> {
  const { outbox, services } = context;
  const { moment, plan } = await runMomentTransaction(context, sentChange, (serverMoment, now) =>
    planDeletion(deletion, serverMoment, now),
  );
  const reason = plan.retentionReason;
  await outbox.updateChange(sentChange.localDate, change => {
    if (!isEqual(change.deletion, deletion)) {
      return change;
    }
    const nextChange = { ...change, deletion: null };
    return moment && reason
      ? recordRetainedContent(nextChange, moment, services.clock.now(), {
          reason,
          parts: ['moment'],
        })
      : nextChange;
  });
}
