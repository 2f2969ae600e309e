import { type LocalDate, type Mood, MOODS } from '@fernday/domain';

import type { JournalEntry } from '@/lib/journal/journalTypes';

import type { HistoryBounds } from './emptyDayStatus';

export interface PeriodStatistics {
  entryCount: number;
  /**
   * The days of the period that have a moment or on which the user could have taken one. Null when
   * the period ended before `joinDate`.
   */
  elapsedDayCount: number | null;
  /** The moods that occur, most frequent first. */
  moodCounts: { mood: Mood; count: number }[];
}

export function countMoods(entries: readonly JournalEntry[]): PeriodStatistics['moodCounts'] {
  return MOODS.map(mood => ({ mood, count: entries.filter(entry => entry.mood === mood).length }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
}

/** `entries` are the entries of `localDates`, oldest first. */
export function getPeriodStatistics(
  localDates: readonly LocalDate[],
  entries: readonly JournalEntry[],
  { firstEntryDate, joinDate, today }: HistoryBounds,
): PeriodStatistics {
  // After travel westward the latest entry can be dated after today.
  const latestEntryDate = entries.at(-1)?.localDate ?? today;
  const datesSinceJoining = localDates.filter(localDate => localDate >= joinDate);
  const importedCount = entries.filter(entry => entry.localDate < joinDate).length;
  const elapsedDates = datesSinceJoining
    .filter(localDate => localDate >= firstEntryDate)
    .filter(localDate => localDate <= today || localDate <= latestEntryDate);
  return {
    entryCount: entries.length,
    elapsedDayCount: datesSinceJoining.length === 0 ? null : importedCount + elapsedDates.length,
    moodCounts: countMoods(entries),
  };
}
