import { getMonthKey, type MonthKey } from '@fernday/domain';
import { groupBy } from 'es-toolkit/array/groupBy';

import type { JournalEntry } from '@/lib/journal/journalTypes';

export type TimelineRow =
  | { kind: 'heading'; monthKey: MonthKey }
  | { kind: 'entry'; monthKey: MonthKey; entry: JournalEntry };

/** Returns the entries of the loaded `months` (newest month first), newest first. */
export function listLoadedEntries(
  months: readonly (readonly JournalEntry[] | undefined)[],
): JournalEntry[] {
  return months.filter(month => month !== undefined).flatMap(month => [...month].reverse());
}

/** Inserts a heading before the first entry of each month. */
export function buildTimelineRows(entries: readonly JournalEntry[]): TimelineRow[] {
  const entriesByMonth = groupBy(entries, entry => getMonthKey(entry.localDate));
  return Object.entries(entriesByMonth).flatMap(([monthKey, monthEntries]): TimelineRow[] => [
    { kind: 'heading', monthKey },
    ...monthEntries.map((entry): TimelineRow => ({ kind: 'entry', monthKey, entry })),
  ]);
}

export function getRowKey(row: TimelineRow): string {
  return row.kind === 'heading' ? row.monthKey : row.entry.localDate;
}
