import { getMonthKey, type LocalDate } from '@fernday/domain';

import { useJournalSummary, useLoadedEntries } from '@/hooks/journal/useJournal';

interface AdjacentDates {
  earlierDate: LocalDate | null;
  laterDate: LocalDate | null;
}

/** Returns the nearest dates that have a moment. It loads at most three months, whatever the gap. */
export function useAdjacentDates(localDate: LocalDate): AdjacentDates {
  const { monthKeys } = useJournalSummary();
  const currentMonthKey = getMonthKey(localDate);
  const nearbyMonthKeys = [
    monthKeys.findLast(monthKey => monthKey < currentMonthKey),
    currentMonthKey,
    monthKeys.find(monthKey => monthKey > currentMonthKey),
  ].filter(monthKey => monthKey !== undefined);
  const dates = useLoadedEntries(nearbyMonthKeys).map(entry => entry.localDate);
  return {
    earlierDate: dates.findLast(date => date < localDate) ?? null,
    laterDate: dates.find(date => date > localDate) ?? null,
  };
}
