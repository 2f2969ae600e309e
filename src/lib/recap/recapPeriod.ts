import { getMonthKey, listMonthDates, type LocalDate } from '@fernday/domain';
import { formatLocalDate } from '@fernday/strings';

import {
  getDayOfMonth,
  getYear,
  listWeekDates,
  listYearMonthKeys,
} from '@/lib/history/calendarDates';

export const RECAP_UNITS = ['week', 'month', 'year'] as const;
export type RecapUnit = (typeof RECAP_UNITS)[number];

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

interface PeriodName {
  /** "2–8 Aug", "September" or "2027". */
  title: string;
  /** The year or years of a week or month. */
  subtitle?: string;
}

export function getPeriodName({ unit, startDate, endDate }: RecapPeriod): PeriodName {
  const years = [...new Set([startDate, endDate].map(getYear))].join('–');
  switch (unit) {
    case 'week':
      return { title: formatDateRange(startDate, endDate), subtitle: years };
    case 'month':
      return { title: formatLocalDate(startDate, 'month'), subtitle: years };
    case 'year':
      return { title: years };
  }
}

function formatDateRange(startDate: LocalDate, endDate: LocalDate): string {
  const end = formatLocalDate(endDate, 'dayShortMonth');
  return getMonthKey(startDate) === getMonthKey(endDate)
    ? `${getDayOfMonth(startDate)}–${end}`
    : `${formatLocalDate(startDate, 'dayShortMonth')} – ${end}`;
}
