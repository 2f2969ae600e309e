import { getMomentId, getMomentLink, HOUR_MS } from '@fernday/domain';
import { uploadStrings } from '@fernday/strings';
import isEqual from 'fast-deep-equal';
import pLimit from 'p-limit';

import type { LocalNotification } from '@/platform/notifications';
import type { Unsubscribe } from '@/platform/subscription';

import { getUploadDeadline, type PendingChange } from './pendingChange';
import type { SyncContext } from './syncContext';

const WARNING_ID_PREFIX = 'upload-';

/** The deadline is a midnight, so the warning arrives at noon. */
const WARNING_LEAD_HOURS = 12;

interface Warning {
  notification: LocalNotification;
  deliveryTime: Date;
}

function listWarnings({ ownerId, localDate, capture }: PendingChange): Warning[] {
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
 * scheduled after stopping, since they matter most while the app is closed.
 */
export function startUploadWarnings({ queue, services }: SyncContext): Unsubscribe {
  const { clock, logger, notifications } = services;
  const enqueue = pLimit(1);
  let scheduledWarnings: Warning[] | null = null;

  async function reconcileWarnings(): Promise<void> {
    const warnings = queue.listChanges().flatMap(listWarnings);
    if (isEqual(warnings, scheduledWarnings)) {
      return;
    }
    const ids = warnings.map(warning => warning.notification.id);
    // A warning that has been delivered is no longer listed, but is still on display.
    const knownIds = (await notifications.listScheduledIds())
      .filter(id => id.startsWith(WARNING_ID_PREFIX))
      .concat(scheduledWarnings?.map(warning => warning.notification.id) ?? []);
    await notifications.cancelNotifications(knownIds.filter(id => !ids.includes(id)));
    for (const { notification, deliveryTime } of warnings) {
      if (deliveryTime > clock.now()) {
        await notifications.scheduleNotification(notification, deliveryTime);
      }
    }
    scheduledWarnings = warnings;
  }

  function requestReconciliation(): void {
    enqueue(reconcileWarnings).catch(error =>
      logger.warn('Scheduling upload warnings failed', error),
    );
  }

  requestReconciliation();
  return queue.subscribe(requestReconciliation);
}
