import { AppError, getMomentId, type Moment } from '@fernday/domain';
import isEqual from 'fast-deep-equal';

import {
  hasDetailsChange,
  hasMediaChange,
  type PendingChange,
  type VisibilityChoice,
} from './pendingChange';
import { rejectNote } from './rejections';
import { isPermissionDenied, runMomentTransaction } from './runMomentTransaction';
import type { SyncContext } from './syncContext';
import {
  NO_WRITE,
  omitUnchangedFields,
  planDeletion,
  planDetails,
  planVisibility,
} from './writePlans';

// Each step sends one part of `sentChange`, then removes that part from the queue unless the user
// has changed it meanwhile. Repeating a step is harmless, so the app can be killed at any point.

export async function sendDeletion(context: SyncContext, sentChange: PendingChange): Promise<void> {
  try {
    await runMomentTransaction(context, sentChange, (moment, now) =>
      planDeletion(sentChange, moment, now),
    );
  } catch (error) {
    if (!isPermissionDenied(error)) {
      throw error;
    }
    // The server's clock has passed sealAt, although the phone's has not.
    await runMomentTransaction(context, sentChange, (moment, now) =>
      planDeletion(sentChange, moment && { ...moment, state: 'sealed' }, now),
    );
  }
  await context.queue.updateChange(sentChange.localDate, change =>
    isEqual(change.obsoleteKeys, sentChange.obsoleteKeys) ? { ...change, deletedAt: null } : change,
  );
}

export async function sendVisibility(
  context: SyncContext,
  sentChange: PendingChange,
  sentChoice: VisibilityChoice,
): Promise<void> {
  await runMomentTransaction(context, sentChange, (moment, now) =>
    planVisibility(sentChoice, moment, now),
  );
  await context.queue.updateChange(sentChange.localDate, change => ({
    ...change,
    visibilityChoices: change.visibilityChoices.filter(choice => !isEqual(choice, sentChoice)),
  }));
}

export async function sendDetails(context: SyncContext, sentChange: PendingChange): Promise<void> {
  const { localDate } = sentChange;
  const { moment, plan } = await runMomentTransaction(context, sentChange, (serverMoment, now) =>
    planDetails(sentChange, serverMoment, now),
  );
  await context.queue.updateChange(localDate, change => {
    if (hasMediaChange(change)) {
      return change;
    }
    const remainingChange = removeSyncedDetails(change, moment);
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
  // The server removes the tags of a private moment by itself.
  if (moment && moment.visibility !== 'private' && !isEqual(moment.taggedUserIds, sentUserIds)) {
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
