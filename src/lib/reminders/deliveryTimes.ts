import { DAY_MS } from '@fernday/domain';
import { z } from 'zod';

import type { ScheduledNotification } from '@/lib/notifications/replaceSchedule';
import type { Services } from '@/lib/services';
import { getAccountStorageKey } from '@/lib/storage/accountStorage';
import { readReplaceableRecord, type RecordFormat, writeRecord } from '@/lib/storage/storedRecord';

/** Longer than a date can last for somebody who travels west. */
const RETENTION_MS = 3 * DAY_MS;

/** The delivery time of each scheduled or recently delivered reminder, by notification id. */
const DELIVERY_TIMES_FORMAT: RecordFormat<Record<string, number>> = {
  schema: z.record(z.string(), z.number()),
  migrations: [],
};

/**
 * Records the delivery times of `reminders`, and returns those that have not been delivered at an
 * earlier recorded time. A date thus gets one reminder, however its time or the time zone changes.
 */
export async function recordDeliveryTimes(
  services: Pick<Services, 'clock' | 'logger' | 'storage'>,
  userId: string,
  reminders: ScheduledNotification[],
): Promise<ScheduledNotification[]> {
  const key = getAccountStorageKey(userId, 'cache', 'reminder-delivery-times');
  const storedTimes = (await readReplaceableRecord(services, key, DELIVERY_TIMES_FORMAT)) ?? {};
  const nowMs = services.clock.now().getTime();
  const pastEntries = Object.entries(storedTimes).filter(
    ([, timeMs]) => timeMs <= nowMs && timeMs > nowMs - RETENTION_MS,
  );
  const deliveredIds = pastEntries.map(([id]) => id);
  const undeliveredReminders = reminders.filter(
    ({ notification }) => !deliveredIds.includes(notification.id),
  );
  const futureEntries = undeliveredReminders.map(
    ({ notification, deliveryTime }) => [notification.id, deliveryTime.getTime()] as const,
  );
  const times = Object.fromEntries([...pastEntries, ...futureEntries]);
  await writeRecord(services, key, DELIVERY_TIMES_FORMAT, times);
  return undeliveredReminders;
}
