import {
  addLocalDays,
  getInstant,
  getLocalDate,
  getReminderId,
  type LocalDate,
  TODAY_LINK,
} from '@fernday/domain';
import { getReminderText } from '@fernday/strings';
import { memoize } from 'es-toolkit/function/memoize';

import type { ScheduledNotification } from '@/lib/notifications/replaceSchedule';
import type { LocalNotification } from '@/platform/notifications';

/** Android allows 50 pending notifications, and upload warnings need some of them. */
const REMINDER_DAY_COUNT = 30;

export interface ReminderInputs {
  dates: LocalDate[];
  capturedDates: LocalDate[];
  /** Null when reminders are off or not permitted. */
  reminderTime: string | null;
  timeZone: string;
}

/** Memoized, because every change of the journal asks for the same dates. */
const listDatesFrom = memoize((firstDate: LocalDate) =>
  Array.from({ length: REMINDER_DAY_COUNT }, (_, dayIndex) => addLocalDays(firstDate, dayIndex)),
);

/** Memoized, because a capture changes no other date's time, and each takes four Intl calls. */
const getDeliveryTime = memoize(
  (parameters: Parameters<typeof getInstant>) => getInstant(...parameters),
  { getCacheKey: String },
);

/** Returns the dates for which the phone decides on reminders, starting with today. */
export function listReminderDates(now: Date, timeZone: string): LocalDate[] {
  return listDatesFrom(getLocalDate(now, timeZone));
}

function createNotification(localDate: LocalDate): LocalNotification {
  const id = getReminderId(localDate);
  return { ...getReminderText(localDate), id, channel: 'reminders', url: TODAY_LINK };
}

/** Each date gets its own trigger: a repeating one cannot skip a date or follow a clock change. */
export function listReminders(inputs: ReminderInputs, now: Date): ScheduledNotification[] {
  const { dates, capturedDates, reminderTime, timeZone } = inputs;
  if (reminderTime === null) {
    return [];
  }
  return dates
    .filter(localDate => !capturedDates.includes(localDate))
    .map(localDate => ({
      notification: createNotification(localDate),
      deliveryTime: getDeliveryTime([localDate, reminderTime, timeZone]),
    }))
    .filter(({ deliveryTime }) => deliveryTime > now);
}
