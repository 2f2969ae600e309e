import { listMonthDates, type LocalDate, type MonthKey, type Mood, MOODS } from '@fernday/domain';

import type { JournalEntry } from '@/lib/journal/journalTypes';

interface MonthStatistics {
  entryCount: number;
  /** The days of the month that have begun. */
  elapsedDayCount: number;
  /** The moods that occur, most frequent first. */
  moodCounts: { mood: Mood; count: number }[];
}

/** `entries` are the entries of `monthKey`, oldest first. */
export function getMonthStatistics(
  monthKey: MonthKey,
  entries: readonly JournalEntry[],
  today: LocalDate,
): MonthStatistics {
  // After travel westward the latest entry can be dated after today.
  const latestEntryDate = entries.at(-1)?.localDate ?? today;
  const elapsedDates = listMonthDates(monthKey).filter(
    localDate => localDate <= today || localDate <= latestEntryDate,
  );
  const moodCounts = MOODS.map(mood => ({
    mood,
    count: entries.filter(entry => entry.mood === mood).length,
  }));
  return {
    entryCount: entries.length,
    elapsedDayCount: elapsedDates.length,
    moodCounts: moodCounts
      .filter(({ count }) => count > 0)
      .sort((first, second) => second.count - first.count),
  };
}
