import { getMonthKey, type MonthKey } from '@fernday/domain';
import { groupBy } from 'es-toolkit/array/groupBy';

import type { JournalEntry } from '@/lib/journal/journalTypes';

export type ResultRow =
  { kind: 'heading'; monthKey: MonthKey } | { kind: 'entry'; entry: JournalEntry };

/** Inserts a heading before the first entry of each month. */
export function buildResultRows(entries: readonly JournalEntry[]): ResultRow[] {
  const entriesByMonth = groupBy(entries, entry => getMonthKey(entry.localDate));
  return Object.entries(entriesByMonth).flatMap(([monthKey, monthEntries]): ResultRow[] => [
    { kind: 'heading', monthKey },
    ...monthEntries.map((entry): ResultRow => ({ kind: 'entry', entry })),
  ]);
}

export function getRowKey(row: ResultRow): string {
  return row.kind === 'heading' ? row.monthKey : row.entry.localDate;
}
