import { tzOffset } from '@date-fns/tz/tzOffset';
import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { z } from 'zod';

import { DAY_MS, MINUTE_MS } from './durations';

/** A calendar date without a time zone, as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;

/** A calendar month, as `YYYY-MM`. */
export type MonthKey = string;

export const localDateSchema = z.iso.date();

/** Parses a Firestore Timestamp of either SDK, or stored epoch milliseconds, to epoch milliseconds. */
export const timestampSchema = z.preprocess(
  value => (hasToMillis(value) ? value.toMillis() : value),
  z.number(),
);

export const timeZoneSchema = z.string().max(64).refine(isValidTimeZone);

function hasToMillis(value: unknown): value is { toMillis(): number } {
  return typeof value === 'object' && value !== null && 'toMillis' in value;
}

/** A phone that is set to a fixed offset reports it in place of a name. */
const UTC_OFFSET_REGEX = /^(GMT|UTC)?[+-](0\d|1[0-4])(:?[0-5]\d)?$/;

/** Caches the names that Intl has accepted, because constructing a formatter is slow. */
const validTimeZones = new Set<string>();

export function isValidTimeZone(timeZone: string): boolean {
  if (validTimeZones.has(timeZone) || UTC_OFFSET_REGEX.test(timeZone)) {
    return true;
  }
  try {
    Intl.DateTimeFormat('en', { timeZone });
  } catch {
    return false;
  }
  validTimeZones.add(timeZone);
  return true;
}

function getUtcOffsetMs(instant: Date, timeZone: string): number {
  const offsetMinutes = tzOffset(timeZone, instant);
  if (Number.isNaN(offsetMinutes)) {
    throw new RangeError(`timeZone must be an IANA time zone name, received "${timeZone}"`);
  }
  return offsetMinutes * MINUTE_MS;
}

function formatUtcDate(date: Date): LocalDate {
  return date.toISOString().slice(0, 10);
}

/** Returns `localDate` as a Date whose getters use UTC, so date-fns ignores the host's time zone. */
export function parseLocalDate(localDate: LocalDate): Date {
  return new UTCDateMini(Date.parse(`${localDate}T00:00:00Z`));
}

/** Returns a Date whose UTC fields are the wall-clock time of `instant` in `timeZone`. */
export function getWallClockTime(instant: Date, timeZone: string): Date {
  return new Date(instant.getTime() + getUtcOffsetMs(instant, timeZone));
}

/** Returns the UTC offset of `timeZone` at `instant`, as `+05:45` or `-08:00`. */
export function formatUtcOffset(instant: Date, timeZone: string): string {
  const offsetMs = getUtcOffsetMs(instant, timeZone);
  return (offsetMs < 0 ? '-' : '+') + new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
}

export function getLocalDate(instant: Date, timeZone: string): LocalDate {
  return formatUtcDate(getWallClockTime(instant, timeZone));
}

/** Returns the wall-clock time of `instant` in `timeZone`, as `HH:MM`. */
export function getLocalTime(instant: Date, timeZone: string): string {
  return getWallClockTime(instant, timeZone).toISOString().slice(11, 16);
}

/**
 * Returns the instant at which `timeZone` shows `localTime` (`HH:MM`) on `localDate`. A time that
 * occurs twice resolves to its first occurrence. A skipped time moves forward by the clock change.
 */
export function getInstant(localDate: LocalDate, localTime: string, timeZone: string): Date {
  const wallClockMs = Date.parse(`${localDate}T${localTime}:00Z`);
  const candidatesMs = [wallClockMs - DAY_MS, wallClockMs + DAY_MS]
    .map(sampleMs => wallClockMs - getUtcOffsetMs(new Date(sampleMs), timeZone))
    .filter(timeMs => timeMs + getUtcOffsetMs(new Date(timeMs), timeZone) >= wallClockMs);
  return new Date(Math.min(...candidatesMs));
}

/** Returns the first instant of the date after `localDate` in `timeZone`. */
export function getSealTime(localDate: LocalDate, timeZone: string): Date {
  return getInstant(addLocalDays(localDate, 1), '00:00', timeZone);
}

export function addLocalDays(localDate: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(addDays(parseLocalDate(localDate), dayCount));
}

/** Adds calendar months, clamping to the last day of a shorter month. */
export function addLocalMonths(localDate: LocalDate, monthCount: number): LocalDate {
  return formatUtcDate(addMonths(parseLocalDate(localDate), monthCount));
}

export function getMonthKey(localDate: LocalDate): MonthKey {
  return localDate.slice(0, 7);
}

export function addMonthsToKey(monthKey: MonthKey, monthCount: number): MonthKey {
  return getMonthKey(addLocalMonths(`${monthKey}-01`, monthCount));
}

export function listMonthDates(monthKey: MonthKey): LocalDate[] {
  const dayCount = getDaysInMonth(parseLocalDate(`${monthKey}-01`));
  return Array.from(
    { length: dayCount },
    (_, index) => `${monthKey}-${String(index + 1).padStart(2, '0')}`,
  );
}

/**
 * Returns the dates whose anniversary after `monthCount` months falls on `localDate`. An anniversary
 * on a day that its month lacks is clamped to that month's last day, so every date has exactly one.
 */
export function listAnniversaryDates(localDate: LocalDate, monthCount: number): LocalDate[] {
  const date = parseLocalDate(localDate);
  const dayOfMonth = date.getDate();
  const isLastDay = dayOfMonth === getDaysInMonth(date);
  const pastDates = listMonthDates(addMonthsToKey(getMonthKey(localDate), -monthCount));
  return pastDates.slice(dayOfMonth - 1, isLastDay ? undefined : dayOfMonth);
}
