import {
  addLocalDays,
  getInstant,
  getLocalDate,
  isValidTimeZone,
  type User,
} from '@fernday/domain';

type ReminderSettings = Pick<User, 'reminderTime' | 'timeZone'>;

/**
 * Returns the first reminder time after `now`, or null when `reminderTime` is null or `timeZone` is
 * invalid.
 */
export function getNextReminderTime(
  { reminderTime, timeZone }: ReminderSettings,
  now: Date,
): Date | null {
  if (reminderTime === null || !isValidTimeZone(timeZone)) {
    return null;
  }
  const today = getLocalDate(now, timeZone);
  const timeToday = getInstant(today, reminderTime, timeZone);
  return timeToday > now ? timeToday : getInstant(addLocalDays(today, 1), reminderTime, timeZone);
}

export function isReminderTime(settings: ReminderSettings, time: Date): boolean {
  const timeMs = time.getTime();
  return getNextReminderTime(settings, new Date(timeMs - 1))?.getTime() === timeMs;
}
