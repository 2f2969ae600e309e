import { AppError, getErrorReason, getMomentId, type Moment } from '@fernday/domain';

import type { MomentWrite, Tombstone } from '@/repositories/momentDocuments';
import type { WritePlan, WriteResult } from '@/repositories/momentTransaction';

import type { PendingChange } from './pendingChange';
import type { SyncContext } from './syncContext';

/**
 * Returns the document after `write`. Only the server knows its `updatedAt`, so the result has a
 * lower bound, which outranks every earlier version and yields to the server's copy.
 */
function applyWrite(moment: Moment | null, write: MomentWrite | null): Moment | null {
  switch (write?.kind) {
    case 'create': {
      const createdAt = write.fields.capturedAt;
      return { ...write.fields, state: 'draft', taggedUserIds: [], createdAt, updatedAt: 0 };
    }
    case 'update':
      return moment && { ...moment, ...write.fields, updatedAt: moment.updatedAt + 1 };
    case 'delete':
      return null;
    default:
      return moment;
  }
}

/**
 * Commits the plan for the server's current copy, and stores the result in history, so that screens
 * keep showing an edit after it has left the queue.
 */
export async function runMomentTransaction<Plan extends WritePlan>(
  { history, services }: SyncContext,
  { ownerId, localDate }: PendingChange,
  createPlan: (moment: Moment | null, now: Date, tombstone: Tombstone | null) => Plan,
): Promise<{ moment: Moment | null; plan: Plan }> {
  const writeMoment = (): Promise<WriteResult<Plan>> =>
    services.repositories.moments.writeMoment(
      getMomentId(ownerId, localDate),
      (moment, tombstone) => createPlan(moment, services.clock.now(), tombstone),
    );

  const initialCopy = history.getMoment(localDate);
  // The rules also refuse a plan that midnight or another phone invalidated after the read.
  const { previousMoment, plan } = await writeMoment().catch(error =>
    isPermissionDenied(error) ? writeMoment() : Promise.reject(error),
  );
  const moment = applyWrite(previousMoment, plan.write);
  await history.updateMoment(localDate, storedCopy => {
    const hasNewerCopy =
      storedCopy !== initialCopy && (storedCopy?.updatedAt ?? 0) > (previousMoment?.updatedAt ?? 0);
    return hasNewerCopy ? storedCopy : moment;
  });
  return { moment, plan };
}

export function isPermissionDenied(error: unknown): boolean {
  return getErrorReason(error) === 'permission-denied';
}

/** The phone checks every other condition of the rules, which leaves a disagreement about time. */
export function throwContentError(error: unknown): never {
  throw isPermissionDenied(error) ? new AppError('clock-incorrect', String(error)) : error;
}
