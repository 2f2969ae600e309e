import { getErrorReason, getMomentId, type LocalDate, type Moment } from '@fernday/domain';

import type { PendingChange } from '@/lib/journal/outbox/pendingChangeFormat';
import type { Tombstone } from '@/repositories/momentDocuments';
import type { WritePlan, WriteResult } from '@/repositories/momentTransaction';

import type { SyncContext } from './syncContext';

/**
 * Commits the write that `createPlan` derives from the server's moment. Returns the plan and the
 * server's moment after it, which is then in the replica too.
 */
export async function runMomentTransaction<Plan extends WritePlan>(
  context: SyncContext,
  change: PendingChange,
  createPlan: (moment: Moment | null, now: Date, tombstone: Tombstone | null) => Plan,
): Promise<{ moment: Moment | null; plan: Plan }> {
  const { clock, repositories } = context.services;
  const { ownerId, localDate } = change;

  function writeMoment(getNow: () => Date): Promise<WriteResult<Plan>> {
    return repositories.moments.writeMoment(getMomentId(ownerId, localDate), (moment, tombstone) =>
      createPlan(moment, getNow(), tombstone),
    );
  }

  const initialCopy = context.replica.getMoment(localDate);
  const { previousMoment, plan } = await writeMoment(clock.now).catch(async error => {
    if (getErrorReason(error) !== 'permission-denied') {
      throw error;
    }
    // The rules use the server's clock. A plan made with its time shows whether that was the cause.
    const serverTime = await repositories.moments.fetchServerTime();
    return writeMoment(() => serverTime);
  });
  if (plan.write) {
    return { moment: await refreshMoment(context, change), plan };
  }
  await storeServerMoment(context, localDate, previousMoment, initialCopy);
  return { moment: previousMoment, plan };
}

/** Reads the server's moment for the date of `change`, stores it in the replica and returns it. */
export async function refreshMoment(
  context: SyncContext,
  { ownerId, localDate }: PendingChange,
): Promise<Moment | null> {
  const { replica, services } = context;
  const initialCopy = replica.getMoment(localDate);
  const moment = await services.repositories.moments.fetchMoment(getMomentId(ownerId, localDate));
  await storeServerMoment(context, localDate, moment, initialCopy);
  return moment;
}

/** Stores `moment`, unless a listener has replaced `initialCopy` with a newer version meanwhile. */
async function storeServerMoment(
  { outbox, replica }: SyncContext,
  localDate: LocalDate,
  moment: Moment | null,
  initialCopy: Moment | null,
): Promise<void> {
  await replica.updateMoment(localDate, storedCopy => {
    const isNewer =
      storedCopy !== null &&
      storedCopy !== initialCopy &&
      (moment === null || storedCopy.updatedAt > moment.updatedAt);
    return isNewer ? storedCopy : moment;
  });
  const maxServerVisibility = moment?.visibility ?? 'private';
  await outbox.updateChange(localDate, change => ({ ...change, maxServerVisibility }));
}
