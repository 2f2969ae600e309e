import {
  DAY_MS,
  getMonthKey,
  HOUR_MS,
  type LocalDate,
  MINUTE_MS,
  parseLocalDate,
  SECOND_MS,
} from '@fernday/domain';
import { format } from 'date-fns/format';

import { formatCount } from './common';

const DAY_FIRST_PATTERNS = {
  /** Saturday 23 Oct */
  weekdayDayShortMonth: 'EEEE d MMM',
  /** Saturday 23 October */
  weekdayDayMonth: 'EEEE d MMMM',
  /** Saturday 23 October 2027 */
  weekdayDayMonthYear: 'EEEE d MMMM yyyy',
  /** 23 October 2027 */
  dayMonthYear: 'd MMMM yyyy',
  /** 23 October */
  dayMonth: 'd MMMM',
  /** 23 Oct */
  dayShortMonth: 'd MMM',
  /** 23 Oct 2027 */
  dayShortMonthYear: 'd MMM yyyy',
  day: 'd',
  month: 'MMMM',
  shortMonth: 'MMM',
  monthYear: 'MMMM yyyy',
  shortMonthYear: 'MMM yyyy',
  weekday: 'EEEE',
  shortWeekday: 'EEE',
  weekdayInitial: 'EEEEE',
};

type DateStyle = keyof typeof DAY_FIRST_PATTERNS;

/** Lists every style, so that a new one does not compile without its month-first pattern. */
const MONTH_FIRST_PATTERNS: Record<DateStyle, string> = {
  weekdayDayShortMonth: 'EEEE, MMM d',
  weekdayDayMonth: 'EEEE, MMMM d',
  weekdayDayMonthYear: 'EEEE, MMMM d, yyyy',
  dayMonthYear: 'MMMM d, yyyy',
  dayMonth: 'MMMM d',
  dayShortMonth: 'MMM d',
  dayShortMonthYear: 'MMM d, yyyy',
  day: 'd',
  month: 'MMMM',
  shortMonth: 'MMM',
  monthYear: 'MMMM yyyy',
  shortMonthYear: 'MMM yyyy',
  weekday: 'EEEE',
  shortWeekday: 'EEE',
  weekdayInitial: 'EEEEE',
};

/**
 * The regions that write the month before the day. `Intl` cannot decide this for English text: it
 * falls back to the US order for a region that has no English locale, such as Brazil.
 */
const MONTH_FIRST_REGIONS = new Set(
  'AS CA CN FM GU HU JP KP KR LT MH MN MP PH PR PW TW UM US VI'.split(' '),
);

let isMonthFirst = false;

/** Sets the order of day and month for every later date. `region` is an ISO 3166-1 alpha-2 code. */
export function setDateRegion(region: string): void {
  isMonthFirst = MONTH_FIRST_REGIONS.has(region);
}

export function formatLocalDate(localDate: LocalDate, style: DateStyle): string {
  const patterns = isMonthFirst ? MONTH_FIRST_PATTERNS : DAY_FIRST_PATTERNS;
  return format(parseLocalDate(localDate), patterns[style]);
}

/** Formats a range as "2–8 Aug" or "Aug 2–8", and names both months when they differ. */
export function formatDateRange(startDate: LocalDate, endDate: LocalDate): string {
  const start = formatLocalDate(startDate, 'dayShortMonth');
  const end = formatLocalDate(endDate, 'dayShortMonth');
  if (getMonthKey(startDate) !== getMonthKey(endDate)) {
    return `${start} – ${end}`;
  }
  return isMonthFirst
    ? `${start}–${formatLocalDate(endDate, 'day')}`
    : `${formatLocalDate(startDate, 'day')}–${end}`;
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
