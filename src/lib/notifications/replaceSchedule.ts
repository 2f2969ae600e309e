import type { Services } from '@/lib/services';
import type { LocalNotification } from '@/platform/notifications';

export interface ScheduledNotification {
  notification: LocalNotification;
  deliveryTime: Date;
}

/** Schedules the future entries of `schedule`, and cancels every other id with `idPrefix`. */
export async function replaceSchedule(
  { clock, notifications }: Pick<Services, 'clock' | 'notifications'>,
  idPrefix: string,
  schedule: ScheduledNotification[],
): Promise<void> {
  const expectedIds = schedule.map(({ notification }) => notification.id);
  const scheduledIds = await notifications.listScheduledIds();
  await notifications.cancelNotifications(
    scheduledIds.filter(id => id.startsWith(idPrefix) && !expectedIds.includes(id)),
  );
  for (const { notification, deliveryTime } of schedule) {
    if (deliveryTime > clock.now()) {
      await notifications.scheduleNotification(notification, deliveryTime);
    }
  }
}
