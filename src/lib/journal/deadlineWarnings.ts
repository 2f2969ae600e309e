import { getMomentId, getMomentLink, HOUR_MS, MINUTE_MS, TODAY_LINK } from '@fernday/domain';
import { uploadStrings } from '@fernday/strings';
import { compact } from 'es-toolkit/array/compact';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import isEqual from 'fast-deep-equal';
import type { StoreApi } from 'zustand/vanilla';

import { replaceSchedule, type ScheduledNotification } from '@/lib/notifications/replaceSchedule';
import { type ScheduleUpdates, startScheduleUpdates } from '@/lib/notifications/scheduleUpdates';
import type { Services } from '@/lib/services';

import type { JournalState, PendingDay } from './journalTypes';

const WARNING_ID_PREFIX = 'upload-';

/** The upload deadline is a midnight, so its warning arrives at noon. */
const UPLOAD_WARNING_LEAD_HOURS = 12;

/**
 * The warning for a saved moment uses the first lead time for which `sealAt - leadMs` is in the
 * future.
 */
const SEAL_WARNING_LEADS_MS = [2 * HOUR_MS, 30 * MINUTE_MS, 5 * MINUTE_MS, MINUTE_MS];

function getWarningId({ localDate }: PendingDay): string {
  return WARNING_ID_PREFIX + localDate;
}

function createWarning(userId: string, day: PendingDay, now: Date): ScheduledNotification | null {
  const { localDate, kind, deadline } = day;
  if (deadline === null) {
    return null;
  }
  const id = getWarningId(day);
  if (kind === 'new-moment') {
    const text = uploadStrings.formatUploadWarning(UPLOAD_WARNING_LEAD_HOURS);
    const url = getMomentLink(getMomentId(userId, localDate));
    const deliveryTime = new Date(deadline - UPLOAD_WARNING_LEAD_HOURS * HOUR_MS);
    return { notification: { ...text, id, channel: 'uploads', url }, deliveryTime };
  }
  const text = kind === 'deletion' ? uploadStrings.deletionWarning : uploadStrings.editWarning;
  const deliveryTime = SEAL_WARNING_LEADS_MS.map(leadMs => new Date(deadline - leadMs)).find(
    time => time > now,
  );
  return deliveryTime
    ? { notification: { ...text, id, channel: 'uploads', url: TODAY_LINK }, deliveryTime }
    : null;
}

/** Keeps one notification scheduled for each pending day of `store`, ahead of its deadline. */
export function startDeadlineWarnings(
  services: Pick<Services, 'clock' | 'logger' | 'notifications'>,
  userId: string,
  store: StoreApi<JournalState>,
): ScheduleUpdates {
  const { clock, notifications } = services;
  let scheduledWarnings: ScheduledNotification[] | null = null;
  let warnedDays = store.getState().pendingDays;

  async function reconcileWarnings(): Promise<void> {
    const { pendingDays } = store.getState();
    const warnings = compact(pendingDays.map(day => createWarning(userId, day, clock.now())));
    const settledDays = differenceBy(warnedDays, pendingDays, day => day.localDate);
    if (settledDays.length === 0 && isEqual(warnings, scheduledWarnings)) {
      return;
    }
    // A warning that has been delivered is no longer scheduled, but is still displayed.
    await notifications.cancelNotifications(settledDays.map(getWarningId));
    await replaceSchedule(services, WARNING_ID_PREFIX, warnings);
    scheduledWarnings = warnings;
    warnedDays = pendingDays;
  }

  return startScheduleUpdates(services, 'deadline warnings', reconcileWarnings, updateSchedule =>
    store.subscribe(({ pendingDays }, previousState) => {
      if (pendingDays !== previousState.pendingDays) {
        updateSchedule();
      }
    }),
  );
}
