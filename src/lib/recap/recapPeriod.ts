import {
  addLocalDays,
  getMonthKey,
  listMonthDates,
  type LocalDate,
  type MonthKey,
} from '@fernday/domain';
import { formatDateRange, formatLocalDate } from '@fernday/strings';

import {
  getMonthStart,
  getYear,
  listWeekDates,
  listYearMonthKeys,
} from '@/lib/calendar/calendarDates';

export const RECAP_UNITS = ['week', 'month', 'year'] as const;
export type RecapUnit = (typeof RECAP_UNITS)[number];

/** For how many days after its end a period counts as just finished. */
const FINISHED_DAY_COUNTS: Record<RecapUnit, number> = { week: 7, month: 7, year: 14 };

export interface RecapPeriod {
  unit: RecapUnit;
  startDate: LocalDate;
  /** The last date of the period, inclusive. */
  endDate: LocalDate;
  dates: LocalDate[];
}

function listPeriodDates(unit: RecapUnit, localDate: LocalDate, firstWeekday: number): LocalDate[] {
  switch (unit) {
    case 'week':
      return listWeekDates(localDate, firstWeekday);
    case 'month':
      return listMonthDates(getMonthKey(localDate));
    case 'year':
      return listYearMonthKeys(getYear(localDate)).flatMap(listMonthDates);
  }
}

/** Returns the week, month or year that contains `localDate`. */
export function getRecapPeriod(
  unit: RecapUnit,
  localDate: LocalDate,
  firstWeekday: number,
): RecapPeriod {
  const dates = listPeriodDates(unit, localDate, firstWeekday);
  return { unit, dates, startDate: dates[0] ?? localDate, endDate: dates.at(-1) ?? localDate };
}

/** Returns the last date of `monthKey`, or `today` if that is earlier. */
export function getLastElapsedDate(monthKey: MonthKey, today: LocalDate): LocalDate {
  return listMonthDates(monthKey).findLast(localDate => localDate <= today) ?? today;
}

/** Returns the week, month and year that have just finished on `today`, in that order. */
export function listFinishedPeriods(today: LocalDate, firstWeekday: number): RecapPeriod[] {
  const startDates: Record<RecapUnit, LocalDate> = {
    week: getRecapPeriod('week', today, firstWeekday).startDate,
    month: getMonthStart(getMonthKey(today)),
    year: `${getYear(today)}-01-01`,
  };
  return RECAP_UNITS.filter(
    unit => today < addLocalDays(startDates[unit], FINISHED_DAY_COUNTS[unit]),
  ).map(unit => getRecapPeriod(unit, addLocalDays(startDates[unit], -1), firstWeekday));
}

interface PeriodName {
  /** "2–8 Aug", "September" or "2027". */
  title: string;
  /** The year in which a week or month ends. */
  subtitle?: string;
}

export function getPeriodName({ unit, startDate, endDate }: RecapPeriod): PeriodName {
  const year = String(getYear(endDate));
  switch (unit) {
    case 'week':
      return { title: formatDateRange(startDate, endDate), subtitle: year };
    case 'month':
      return { title: formatLocalDate(startDate, 'month'), subtitle: year };
    case 'year':
      return { title: year };
  }
}

/** Returns "2–8 Aug 2027", "September 2027" or "2027". */
export function formatPeriodName(period: RecapPeriod): string {
  const { title, subtitle } = getPeriodName(period);
  return subtitle === undefined ? title : `${title} ${subtitle}`;
}

/** Identifies a period in storage and in file names, such as "month-2027-09-01". */
export function getPeriodKey({ unit, startDate }: RecapPeriod): string {
  return `${unit}-${startDate}`;
}
