import {
  addLocalDays,
  addMonthsToKey,
  getMonthKey,
  listMonthDates,
  type LocalDate,
  type MonthKey,
  parseLocalDate,
} from '@fernday/domain';
import { chunk } from 'es-toolkit/array/chunk';

export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

export interface MonthRange {
  firstMonthKey: MonthKey;
  lastMonthKey: MonthKey;
}

export function getYear(date: LocalDate | MonthKey): number {
  return Number(date.slice(0, 4));
}

export function getDayOfMonth(localDate: LocalDate): number {
  return Number(localDate.slice(8));
}

export function getMonthStart(monthKey: MonthKey): LocalDate {
  return `${monthKey}-01`;
}

/** Returns a number that increases by 1 from each month to the next. */
export function getMonthIndex(monthKey: MonthKey): number {
  return getYear(monthKey) * MONTHS_PER_YEAR + Number(monthKey.slice(5));
}

export function listYearMonthKeys(year: number): MonthKey[] {
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) => addMonthsToKey(`${year}-01`, index));
}

/** `firstWeekday` is from 0 (Sunday) to 6 (Saturday). */
function getColumnIndex(localDate: LocalDate, firstWeekday: number): number {
  return (parseLocalDate(localDate).getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

function getWeekStart(localDate: LocalDate, firstWeekday: number): LocalDate {
  return addLocalDays(localDate, -getColumnIndex(localDate, firstWeekday));
}

export function listWeekDates(localDate: LocalDate, firstWeekday: number): LocalDate[] {
  const weekStart = getWeekStart(localDate, firstWeekday);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addLocalDays(weekStart, index));
}

/** Returns rows of seven cells. A cell outside the month is null. */
export function buildMonthGrid(monthKey: MonthKey, firstWeekday: number): (LocalDate | null)[][] {
  const dates = listMonthDates(monthKey);
  const leadingCount = getColumnIndex(getMonthStart(monthKey), firstWeekday);
  const cellCount = Math.ceil((leadingCount + dates.length) / DAYS_PER_WEEK) * DAYS_PER_WEEK;
  const cells = Array.from(
    { length: cellCount },
    (_, index) => dates[index - leadingCount] ?? null,
  );
  return chunk(cells, DAYS_PER_WEEK);
}

/**
 * Returns the months from the first moment to `today`. After travel westward the latest moment can
 * be dated after `today`; the range then extends to it. `monthKeys` is in ascending order.
 */
export function getMonthRange(monthKeys: readonly MonthKey[], today: LocalDate): MonthRange {
  const currentKey = getMonthKey(today);
  return {
    firstMonthKey: monthKeys.find(monthKey => monthKey < currentKey) ?? currentKey,
    lastMonthKey: monthKeys.findLast(monthKey => monthKey >= currentKey) ?? currentKey,
  };
}

export interface AdjacentYears {
  previousYear: number | undefined;
  nextYear: number | undefined;
}

/**
 * Returns the nearest years to `year` that have a moment or contain `today`, because an imported
 * photo can be decades before the next one.
 */
export function getAdjacentYears(
  year: number,
  monthKeys: readonly MonthKey[],
  today: LocalDate,
): AdjacentYears {
  const years = [...monthKeys, getMonthKey(today)].sort().map(getYear);
  return {
    previousYear: years.findLast(otherYear => otherYear < year),
    nextYear: years.find(otherYear => otherYear > year),
  };
}

export function isMonthInRange(monthKey: MonthKey, range: MonthRange): boolean {
  return monthKey >= range.firstMonthKey && monthKey <= range.lastMonthKey;
}

export function clampMonthKey(monthKey: MonthKey, range: MonthRange): MonthKey {
  if (monthKey < range.firstMonthKey) {
    return range.firstMonthKey;
  }
  return monthKey > range.lastMonthKey ? range.lastMonthKey : monthKey;
}
