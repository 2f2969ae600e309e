import { type LocalDate, type Mood } from '@fernday/domain';

import { countMoods } from '@/lib/calendar/periodStatistics';
import type { JournalEntry } from '@/lib/journal/journalTypes';

import type { DaySelection } from './recapChoices';
import { getPeriodKey, type RecapPeriod } from './recapPeriod';

const MAX_TOP_MOOD_COUNT = 3;

/** The fields that a poster may show. Notes, tags and places are not among them. */
export type PosterEntry = Pick<
  JournalEntry,
  'localDate' | 'mediaType' | 'mediaKey' | 'thumbKey' | 'thumbHash' | 'mood'
>;

/** The content of a poster. An excluded day is indistinguishable from a day without a moment. */
export interface Recap {
  period: RecapPeriod;
  /** The included entries: the lead, then the others, oldest first. */
  entries: PosterEntry[];
  videoCount: number;
  privateCount: number;
  /** Most frequent first. */
  topMoods: Mood[];
}

/** Returns the entries of `period` that the user can choose from. */
export function listRecapCandidates(
  { startDate, endDate }: RecapPeriod,
  journalEntries: readonly JournalEntry[],
  hiddenDates: readonly LocalDate[],
): JournalEntry[] {
  return journalEntries
    .filter(({ localDate }) => localDate >= startDate && localDate <= endDate)
    .filter(({ localDate }) => !hiddenDates.includes(localDate));
}

export function buildRecap(
  period: RecapPeriod,
  candidates: readonly JournalEntry[],
  { includesPrivate, excludedDates, leadDates }: DaySelection,
): Recap {
  const entries = candidates
    .filter(entry => includesPrivate || entry.visibility !== 'private')
    .filter(entry => !excludedDates.includes(entry.localDate));
  const leadEntry = findLeadEntry(entries, leadDates[getPeriodKey(period)]);
  return {
    period,
    entries: leadEntry ? [leadEntry, ...entries.filter(entry => entry !== leadEntry)] : [],
    videoCount: entries.filter(entry => entry.mediaType === 'video').length,
    privateCount: entries.filter(entry => entry.visibility === 'private').length,
    topMoods: countMoods(entries)
      .slice(0, MAX_TOP_MOOD_COUNT)
      .map(({ mood }) => mood),
  };
}

/**
 * Without an included `chosenDate`, prefers the latest photo that the user has already shared. A
 * video comes last, because its frame requires downloading the whole file.
 */
function findLeadEntry(
  entries: readonly JournalEntry[],
  chosenDate: LocalDate | undefined,
): JournalEntry | undefined {
  const photos = entries.filter(entry => entry.mediaType === 'photo');
  return (
    entries.find(entry => entry.localDate === chosenDate) ??
    photos.findLast(entry => entry.visibility !== 'private') ??
    photos.at(-1) ??
    entries.at(-1)
  );
}
