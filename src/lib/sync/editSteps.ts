import { AppError, getMomentId, type Moment } from '@fernday/domain';
import isEqual from 'fast-deep-equal';

import { hasDetailsChange, hasMediaChange, type PendingChange } from './pendingChange';
import { rejectNote, removeMomentRejection } from './rejections';
import {
  isPermissionDenied,
  runMomentTransaction,
  throwContentError,
} from './runMomentTransaction';
import type { SyncContext } from './syncContext';
import {
  NO_WRITE,
  omitUnchangedFields,
  planDeletion,
  planDetails,
  planNarrowing,
} from './writePlans';

// Each step sends one part of `sentChange`, then removes that part from the queue unless the user
// has changed it meanwhile. Repeating a step is harmless, so the app can be killed at any point.

export async function sendDeletion(context: SyncContext, sentChange: PendingChange): Promise<void> {
  const { moment } = await runMomentTransaction(context, sentChange, (serverMoment, now) =>
    planDeletion(sentChange, serverMoment, now),
  ).catch(error => {
    if (!isPermissionDenied(error)) {
      throw error;
    }
    // The server's clock has passed sealAt, although the phone's has not.
    return runMomentTransaction(context, sentChange, (serverMoment, now) =>
      planDeletion(sentChange, serverMoment && { ...serverMoment, state: 'sealed' }, now),
    );
  });
  await context.queue.updateChange(sentChange.localDate, change =>
    isEqual(change.obsoleteKeys, sentChange.obsoleteKeys)
      ? removeMomentRejection({ ...change, deletedAt: null }, moment)
      : change,
  );
}

export async function sendNarrowing(
  context: SyncContext,
  sentChange: PendingChange,
): Promise<void> {
  const { localDate, narrowing } = sentChange;
  await runMomentTransaction(context, sentChange, (moment, now) =>
    planNarrowing(narrowing, moment, now),
  );
  await context.queue.updateChange(localDate, change =>
    isEqual(change.narrowing, narrowing) ? { ...change, narrowing: null } : change,
  );
}

/** Sends the details and a widening in one write, so that nobody sees one without the other. */
export async function sendDetails(context: SyncContext, sentChange: PendingChange): Promise<void> {
  const { localDate } = sentChange;
  const { moment, plan } = await runMomentTransaction(context, sentChange, (serverMoment, now) =>
    planDetails(sentChange, serverMoment, now),
  ).catch(throwContentError);
  await context.queue.updateChange(localDate, change => {
    if (hasMediaChange(change)) {
      return change;
    }
    const widening = isEqual(change.widening, sentChange.widening) ? null : change.widening;
    const remainingChange = removeSyncedDetails({ ...change, widening }, moment);
    return plan.isEditable ? remainingChange : rejectDetails(remainingChange, moment);
  });
  if (!plan.isEditable && hasDetailsChange(context.queue.getChange(localDate))) {
    throw new AppError(
      'moment-sealed',
      `The moment of ${localDate} sealed before the edit arrived`,
    );
  }
}

export async function sendTags(
  context: SyncContext,
  sentChange: PendingChange,
  sentUserIds: string[],
): Promise<void> {
  const { ownerId, localDate } = sentChange;
  const { moment } = await runMomentTransaction(context, sentChange, () => NO_WRITE);
  // Another phone can have made the moment private, which allows no tags.
  const isAllowed = moment?.visibility !== 'private' || sentUserIds.length === 0;
  if (moment && isAllowed && !isEqual(moment.taggedUserIds, sentUserIds)) {
    const { moments } = context.services.repositories;
    const taggedUserIds = await moments.setTags(getMomentId(ownerId, localDate), sentUserIds);
    await context.history.updateMoment(localDate, storedCopy =>
      storedCopy?.updatedAt === moment.updatedAt ? { ...storedCopy, taggedUserIds } : storedCopy,
    );
  }
  await context.queue.updateChange(localDate, change =>
    !hasMediaChange(change) && isEqual(change.taggedUserIds, sentUserIds)
      ? { ...change, taggedUserIds: null }
      : change,
  );
}

export function removeSyncedDetails(change: PendingChange, moment: Moment | null): PendingChange {
  return moment ? { ...change, details: omitUnchangedFields(change.details, moment) } : change;
}

/** Keeps the note for the user. Other details stay queued, unless their moment has been deleted. */
function rejectDetails(change: PendingChange, moment: Moment | null): PendingChange {
  const { note, ...otherDetails } = change.details;
  const remainingChange = { ...change, details: moment ? otherDetails : {} };
  const reason = moment ? 'moment-sealed' : 'not-found';
  return note ? rejectNote(remainingChange, note, reason) : remainingChange;
}
