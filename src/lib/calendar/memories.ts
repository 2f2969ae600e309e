import {
  addLocalDays,
  addLocalMonths,
  listAnniversaryDates,
  type LocalDate,
} from '@fernday/domain';
import { range } from 'es-toolkit/math/range';

import type { JournalEntry } from '@/lib/journal/journalTypes';

import { DAYS_PER_WEEK, getYear, MONTHS_PER_YEAR } from './calendarDates';
import type { HistoryBounds } from './emptyDayStatus';

interface MemoryAge {
  unit: 'week' | 'month' | 'year';
  count: number;
}

interface MemoryDate {
  age: MemoryAge;
  localDate: LocalDate;
}

export interface Memory {
  age: MemoryAge;
  entry: JournalEntry;
}

/** Decides which dates are memories. Unlike `firstEntryDate`, it rarely changes during a restore. */
interface JournalAge {
  earlierYearCount: number;
  /** True while `firstEntryDate` or `joinDate` is less than a month ago. */
  isUnderOneMonthOld: boolean;
}

export function getJournalAge({
  firstEntryDate,
  joinDate,
  today,
}: Omit<HistoryBounds, 'restoreCursor'>): JournalAge {
  return {
    earlierYearCount: getYear(today) - getYear(firstEntryDate),
    isUnderOneMonthOld:
      today < addLocalMonths(joinDate > firstEntryDate ? joinDate : firstEntryDate, 1),
  };
}

/**
 * Returns the dates whose moments are memories on `today`, oldest first: every earlier year, a
 * month ago and, while `isUnderOneMonthOld`, a week ago.
 */
export function listMemoryDates(
  today: LocalDate,
  { earlierYearCount, isUnderOneMonthOld }: JournalAge,
  hiddenDates: readonly LocalDate[],
): MemoryDate[] {
  const yearCounts = range(earlierYearCount, 0, -1);
  const ages: MemoryAge[] = [
    ...yearCounts.map<MemoryAge>(count => ({ unit: 'year', count })),
    { unit: 'month', count: 1 },
  ];
  if (isUnderOneMonthOld) {
    ages.push({ unit: 'week', count: 1 });
  }
  return ages
    .flatMap(age => listDatesOfAge(today, age).map(localDate => ({ age, localDate })))
    .filter(({ localDate }) => !hiddenDates.includes(localDate));
}

function listDatesOfAge(today: LocalDate, { unit, count }: MemoryAge): LocalDate[] {
  switch (unit) {
    case 'week':
      return [addLocalDays(today, -count * DAYS_PER_WEEK)];
    case 'month':
      return listAnniversaryDates(today, count);
    case 'year':
      return listAnniversaryDates(today, count * MONTHS_PER_YEAR);
  }
}
