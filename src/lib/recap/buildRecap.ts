import type { LocalDate } from '@fernday/domain';

import type { JournalEntry } from '@/lib/journal/journalTypes';

import type { RecapPeriod } from './recapPeriod';

export interface RecapDay {
  localDate: LocalDate;
  entry: JournalEntry | undefined;
}

/** The content of a poster. An excluded day is indistinguishable from a day without a moment. */
export interface Recap {
  period: RecapPeriod;
  days: RecapDay[];
  /** The included entries, oldest first. */
  entries: JournalEntry[];
  videoCount: number;
  /** The length of the longest run of consecutive days with an included entry. */
  longestStreak: number;
  /** The number of entries excluded only because `includesPrivate` is false. */
  excludedPrivateCount: number;
}

interface RecapOptions {
  hiddenDates: readonly LocalDate[];
  includesPrivate: boolean;
}

export function buildRecap(
  period: RecapPeriod,
  journalEntries: readonly JournalEntry[],
  { hiddenDates, includesPrivate }: RecapOptions,
): Recap {
  const candidates = journalEntries
    .filter(({ localDate }) => localDate >= period.startDate && localDate <= period.endDate)
    .filter(({ localDate }) => !hiddenDates.includes(localDate));
  const entries = candidates.filter(entry => includesPrivate || entry.visibility !== 'private');
  const entriesByDate = new Map(entries.map(entry => [entry.localDate, entry]));
  const days = period.dates.map(localDate => ({ localDate, entry: entriesByDate.get(localDate) }));
  return {
    period,
    days,
    entries,
    videoCount: entries.filter(entry => entry.mediaType === 'video').length,
    longestStreak: getLongestStreak(days),
    excludedPrivateCount: candidates.length - entries.length,
  };
}

function getLongestStreak(days: readonly RecapDay[]): number {
  let currentStreak = 0;
  let longestStreak = 0;
  for (const { entry } of days) {
    currentStreak = entry ? currentStreak + 1 : 0;
    longestStreak = Math.max(longestStreak, currentStreak);
  }
  return longestStreak;
}
