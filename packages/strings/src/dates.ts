import {
  DAY_MS,
  HOUR_MS,
  type LocalDate,
  MINUTE_MS,
  parseLocalDate,
  SECOND_MS,
} from '@fernday/domain';
import { format } from 'date-fns/format';

import { formatCount } from './common';

const DATE_PATTERNS = {
  /** Saturday 23 October */
  weekdayDayMonth: 'EEEE d MMMM',
  /** Saturday 23 October 2027 */
  weekdayDayMonthYear: 'EEEE d MMMM yyyy',
  /** 23 October */
  dayMonth: 'd MMMM',
  /** 23 Oct */
  dayShortMonth: 'd MMM',
  /** 23 Oct 2027 */
  dayShortMonthYear: 'd MMM yyyy',
  month: 'MMMM',
  shortMonth: 'MMM',
  monthYear: 'MMMM yyyy',
  shortWeekday: 'EEE',
  weekdayInitial: 'EEEEE',
} as const;

export function formatLocalDate(localDate: LocalDate, style: keyof typeof DATE_PATTERNS): string {
  return format(parseLocalDate(localDate), DATE_PATTERNS[style]);
}

/** Formats a date with its weekday, adding the year when it is not the year of `today`. */
export function formatFullDate(localDate: LocalDate, today: LocalDate): string {
  const isCurrentYear = localDate.slice(0, 4) === today.slice(0, 4);
  return formatLocalDate(localDate, isCurrentYear ? 'weekdayDayMonth' : 'weekdayDayMonthYear');
}

/** Formats `HH:MM` as "20:00" or "8:00 PM". */
export function formatLocalTime(localTime: string, is24Hour: boolean): string {
  const hour = Number(localTime.slice(0, 2));
  const minutes = localTime.slice(3);
  return is24Hour ? localTime : `${hour % 12 || 12}:${minutes} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** Formats a video length under one minute as "0:08". */
export function formatVideoDuration(durationMs: number): string {
  return `0:${String(Math.round(durationMs / SECOND_MS)).padStart(2, '0')}`;
}

/** Formats a duration in its largest whole unit: "20 min", "14 h" or "3 days". */
export function formatDuration(durationMs: number): string {
  if (durationMs < HOUR_MS) {
    return `${Math.max(1, Math.floor(durationMs / MINUTE_MS))} min`;
  }
  return durationMs < DAY_MS
    ? `${Math.floor(durationMs / HOUR_MS)} h`
    : formatCount(Math.floor(durationMs / DAY_MS), 'day');
}

export function formatTimeAgo(elapsedMs: number): string {
  return elapsedMs < MINUTE_MS ? 'Just now' : `${formatDuration(elapsedMs)} ago`;
}
