import { getErrorReason, getMomentId, type Moment } from '@fernday/domain';
import isEqual from 'fast-deep-equal';

import { settleLateEdit } from '@/lib/journal/outbox/lateEdits';
import { hasMediaChange } from '@/lib/journal/outbox/pendingChange';
import type { PendingChange } from '@/lib/journal/outbox/pendingChangeFormat';

import { refreshMoment } from './runMomentTransaction';
import type { SyncContext } from './syncContext';

/** Returns false when `moment` has `taggedUserIds` already, or another phone has made it private. */
function needsTags(moment: Moment, taggedUserIds: string[]): boolean {
  const isAllowed = moment.visibility !== 'private' || taggedUserIds.length === 0;
  return isAllowed && !isEqual(moment.taggedUserIds, taggedUserIds);
}

export async function sendTags(
  context: SyncContext,
  sentChange: PendingChange,
  taggedUserIds: string[],
): Promise<void> {
  const { outbox, services } = context;
  const { ownerId, localDate } = sentChange;
  const moment = await refreshMoment(context, sentChange);
  let isSealed = false;
  if (moment && needsTags(moment, taggedUserIds)) {
    try {
      await services.repositories.moments.setTags(getMomentId(ownerId, localDate), taggedUserIds);
      await refreshMoment(context, sentChange);
    } catch (error) {
      // `sealAt` alone does not decide this: a moment created after its `sealAt` accepts its first
      // tags.
      isSealed = getErrorReason(error) === 'moment-sealed';
      if (!isSealed) {
        throw error;
      }
    }
  }
  await outbox.updateChange(localDate, change => {
    if (hasMediaChange(change) || !isEqual(change.taggedUserIds, taggedUserIds)) {
      return change;
    }
    const nextChange =
      moment && isSealed
        ? settleLateEdit(change, moment, services.clock.now(), { taggedUserIds })
        : change;
    return { ...nextChange, taggedUserIds: null };
  });
}
