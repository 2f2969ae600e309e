import { keyBy } from 'es-toolkit/array/keyBy';
import isEqual from 'fast-deep-equal';

import type { Services } from '@/lib/services';
import type { LocalNotification } from '@/platform/notifications';

export interface ScheduledNotification {
  notification: LocalNotification;
  deliveryTime: Date;
}

/**
 * Schedules the future entries of `schedule` that are not in `appliedSchedule`, and cancels every id
 * with `idPrefix` that `schedule` lacks.
 */
export async function replaceSchedule(
  { clock, notifications }: Pick<Services, 'clock' | 'notifications'>,
  idPrefix: string,
  schedule: ScheduledNotification[],
  appliedSchedule: ScheduledNotification[] = [],
): Promise<void> {
  const expectedIds = schedule.map(({ notification }) => notification.id);
  const scheduledIds = await notifications.listScheduledIds();
  await notifications.cancelNotifications(
    scheduledIds.filter(id => id.startsWith(idPrefix) && !expectedIds.includes(id)),
  );
  const appliedEntries = keyBy(appliedSchedule, entry => entry.notification.id);
  const changedEntries = schedule.filter(
    entry => !isEqual(entry, appliedEntries[entry.notification.id]),
  );
  for (const { notification, deliveryTime } of changedEntries) {
    if (deliveryTime > clock.now()) {
      await notifications.scheduleNotification(notification, deliveryTime);
    }
  }
}
