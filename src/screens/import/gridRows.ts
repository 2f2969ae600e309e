import { getMonthKey, type MonthKey } from '@fernday/domain';
import { chunk } from 'es-toolkit/array/chunk';
import { groupBy } from 'es-toolkit/array/groupBy';

import type { SourceDay } from '@/lib/import/sources/sourceTypes';

export const COLUMN_COUNT = 5;

export type GridRow =
  | { kind: 'heading'; key: string; monthKey: MonthKey }
  | { kind: 'days'; key: string; days: SourceDay[] };

/** Returns the newest month first, with its days in ascending order. `days` is oldest first. */
export function buildGridRows(days: readonly SourceDay[]): GridRow[] {
  return Object.entries(groupBy(days, day => getMonthKey(day.localDate)))
    .reverse()
    .flatMap(([monthKey, monthDays]): GridRow[] => [
      { kind: 'heading', key: monthKey, monthKey },
      ...chunk(monthDays, COLUMN_COUNT).map((rowDays, rowIndex): GridRow => ({
        kind: 'days',
        key: `${monthKey}/${rowIndex}`,
        days: rowDays,
      })),
    ]);
}
