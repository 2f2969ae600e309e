import { type LocalDate, type Mood, MOODS } from '@fernday/domain';

import type { JournalEntry } from '@/lib/journal/journalTypes';

import type { HistoryBounds } from './emptyDayStatus';

export interface PeriodStatistics {
  entryCount: number;
  /** The days of the period from the user's earliest moment to today. */
  elapsedDayCount: number;
  /** The moods that occur, most frequent first. */
  moodCounts: { mood: Mood; count: number }[];
}

/** `entries` are the entries of `localDates`, oldest first. */
export function getPeriodStatistics(
  localDates: readonly LocalDate[],
  entries: readonly JournalEntry[],
  { firstEntryDate, today }: HistoryBounds,
): PeriodStatistics {
  // After travel westward the latest entry can be dated after today.
  const latestEntryDate = entries.at(-1)?.localDate ?? today;
  const elapsedDates = localDates
    .filter(localDate => localDate >= firstEntryDate)
    .filter(localDate => localDate <= today || localDate <= latestEntryDate);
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
