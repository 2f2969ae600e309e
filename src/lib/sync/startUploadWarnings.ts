import { getMomentId, getMomentLink, HOUR_MS } from '@fernday/domain';
import { uploadStrings } from '@fernday/strings';
import isEqual from 'fast-deep-equal';

import { replaceSchedule, type ScheduledNotification } from '@/lib/notifications/replaceSchedule';
import { createWriteLock } from '@/lib/tasks/writeLock';
import type { LocalNotification } from '@/platform/notifications';

import { getUploadDeadline, type PendingChange } from './pendingChange';
import type { SyncContext } from './syncContext';

const WARNING_ID_PREFIX = 'upload-';

/** The deadline is a midnight, so the warning arrives at noon. */
const WARNING_LEAD_HOURS = 12;

function listWarnings({ ownerId, localDate, capture }: PendingChange): ScheduledNotification[] {
  if (!capture) {
    return [];
  }
  const notification: LocalNotification = {
    id: WARNING_ID_PREFIX + localDate,
    channel: 'uploads',
    title: uploadStrings.warningTitle,
    body: uploadStrings.getWarningBody(WARNING_LEAD_HOURS),
    url: getMomentLink(getMomentId(ownerId, localDate)),
  };
  const deliveryTime = new Date(getUploadDeadline(capture) - WARNING_LEAD_HOURS * HOUR_MS);
  return [{ notification, deliveryTime }];
}

/**
 * Keeps one notification scheduled for each pending capture, ahead of its upload deadline. They stay
 * scheduled after stopping, since they matter most while the app is closed. The returned function
 * resolves when no further warning can be scheduled.
 */
export function startUploadWarnings({ queue, services }: SyncContext): () => Promise<void> {
  const { logger, notifications } = services;
  const lock = createWriteLock();
  let scheduledWarnings: ScheduledNotification[] | null = null;

  async function reconcileWarnings(): Promise<void> {
    const warnings = queue.listChanges().flatMap(listWarnings);
    if (isEqual(warnings, scheduledWarnings)) {
      return;
    }
    const ids = warnings.map(warning => warning.notification.id);
    const previousIds = scheduledWarnings?.map(warning => warning.notification.id) ?? [];
    // A warning that has been delivered is no longer scheduled, but is still on display.
    await notifications.cancelNotifications(previousIds.filter(id => !ids.includes(id)));
    await replaceSchedule(services, WARNING_ID_PREFIX, warnings);
    scheduledWarnings = warnings;
  }

  function requestReconciliation(): void {
    lock
      .runExclusive(reconcileWarnings)
      .catch(error => logger.warn('Scheduling upload warnings failed', error));
  }

  requestReconciliation();
  const unsubscribe = queue.subscribe(requestReconciliation);
  return () => {
    unsubscribe();
    return lock.close();
  };
}
