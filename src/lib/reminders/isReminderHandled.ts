import { getReminderId, type LocalDate, REMINDER_ID_PREFIX } from '@fernday/domain';
import { z } from 'zod';

import type { Services } from '@/lib/services';
import { getAccountStorageKey } from '@/lib/storage/accountStorage';
import { readActiveUserId } from '@/lib/storage/activeUserId';
import { readRecord, type RecordFormat, writeRecord } from '@/lib/storage/storedRecord';

const HANDLED_DATES_FORMAT: RecordFormat<LocalDate[]> = {
  schema: z.array(z.string()),
  migrations: [],
};

function getStorageKey(userId: string): string {
  return getAccountStorageKey(userId, 'cache', 'handled-reminder-dates');
}

export function writeHandledDates(
  services: Pick<Services, 'storage'>,
  userId: string,
  localDates: LocalDate[],
): Promise<void> {
  return writeRecord(services, getStorageKey(userId), HANDLED_DATES_FORMAT, localDates);
}

/**
 * Returns true when `notificationId` is a reminder for a date on which the phone has already
 * scheduled or skipped its own, or an earlier date. The server's copy must then be dropped.
 */
export async function isReminderHandled(
  services: Pick<Services, 'logger' | 'storage'>,
  notificationId: string,
): Promise<boolean> {
  const userId = await readActiveUserId(services);
  if (userId === null || !notificationId.startsWith(REMINDER_ID_PREFIX)) {
    return false;
  }
  const handledDates = await readRecord(services, getStorageKey(userId), HANDLED_DATES_FORMAT);
  return (handledDates ?? []).some(localDate => notificationId <= getReminderId(localDate));
}
