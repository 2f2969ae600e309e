import {
  addMonthsToKey,
  getMonthKey,
  getOnThisDayDates,
  type LocalDate,
  type MonthKey,
} from '@fernday/domain';

import type { JournalEntry } from '@/lib/journal/journalTypes';

export interface Memory {
  age: 'month' | 'year';
  entry: JournalEntry;
}

/** Returns the only two months that can hold a memory for `today`. */
export function listMemoryMonthKeys(today: LocalDate): MonthKey[] {
  return [-1, -12].map(monthCount => addMonthsToKey(getMonthKey(today), monthCount));
}

/** Returns the entries from a month and a year before `today`, without the hidden ones. */
export function selectMemories(
  entries: readonly JournalEntry[],
  today: LocalDate,
  hiddenDates: readonly LocalDate[],
): Memory[] {
  const { monthAgoDates, yearAgoDates } = getOnThisDayDates(today);
  const selectByDates = (age: Memory['age'], dates: LocalDate[]): Memory[] =>
    entries
      .filter(({ localDate }) => dates.includes(localDate) && !hiddenDates.includes(localDate))
      .map(entry => ({ age, entry }));
  return [...selectByDates('month', monthAgoDates), ...selectByDates('year', yearAgoDates)];
}
