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
import type { SyncEngine } from './sync/startSyncEngine';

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

function getWarningText(kind: PendingDay['kind']): { title: string; body: string } {
  if (kind === 'new-moment') {
    return uploadStrings.formatUploadWarning(UPLOAD_WARNING_LEAD_HOURS);
  }
  return kind === 'deletion' ? uploadStrings.deletionWarning : uploadStrings.editWarning;
}

function createWarning(userId: string, day: PendingDay, now: Date): ScheduledNotification | null {
  const { localDate, kind, deadline } = day;
  if (deadline === null) {
    return null;
  }
  const isUpload = kind === 'new-moment';
  const leadMs = isUpload
    ? UPLOAD_WARNING_LEAD_HOURS * HOUR_MS
    : SEAL_WARNING_LEADS_MS.find(candidateMs => deadline - candidateMs > now.getTime());
  if (leadMs === undefined) {
    return null;
  }
  return {
    notification: {
      ...getWarningText(kind),
      id: getWarningId(day),
      channel: 'uploads',
      url: isUpload ? getMomentLink(getMomentId(userId, localDate)) : TODAY_LINK,
      displayDurationMs: leadMs,
    },
    deliveryTime: new Date(deadline - leadMs),
  };
}

/**
 * Keeps one notification scheduled for each pending day of `store`, ahead of its deadline, and removes
 * it when the day settles or the deadline passes. `engine` notifies of both.
 */
export function startDeadlineWarnings(
  services: Pick<Services, 'clock' | 'logger' | 'notifications'>,
  userId: string,
  store: StoreApi<JournalState>,
  engine: SyncEngine,
): ScheduleUpdates {
  const { clock, notifications } = services;
  let scheduledWarnings: ScheduledNotification[] | null = null;
  let warnedDays = store.getState().pendingDays;

  async function reconcileWarnings(): Promise<void> {
    const now = clock.now();
    const daysBeforeDeadline = store
      .getState()
      .pendingDays.filter(({ deadline }) => deadline !== null && deadline > now.getTime());
    const warnings = compact(daysBeforeDeadline.map(day => createWarning(userId, day, now)));
    const obsoleteDays = differenceBy(warnedDays, daysBeforeDeadline, day => day.localDate);
    if (obsoleteDays.length === 0 && isEqual(warnings, scheduledWarnings)) {
      return;
    }
    // A warning that has been delivered is no longer scheduled, but is still displayed.
    await notifications.cancelNotifications(obsoleteDays.map(getWarningId));
    await replaceSchedule(services, WARNING_ID_PREFIX, warnings);
    scheduledWarnings = warnings;
    warnedDays = daysBeforeDeadline;
  }

  return startScheduleUpdates(services, 'deadline warnings', reconcileWarnings, engine.subscribe);
}
