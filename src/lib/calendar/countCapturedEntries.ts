import { getMonthKey, type LocalDate } from '@fernday/domain';
import { takeWhile } from 'es-toolkit/array/takeWhile';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { JournalState } from '@/lib/journal/journalTypes';

/**
 * Returns the number of entries that were not imported. Only the month of `joinDate` has both kinds;
 * until it is loaded, all its entries count.
 */
export function countCapturedEntries(
  { months, summary }: JournalState,
  joinDate: LocalDate,
): number {
  const joinMonthKey = getMonthKey(joinDate);
  const earlierEntryCount = sumBy(
    takeWhile(summary.monthKeys, monthKey => monthKey < joinMonthKey),
    monthKey => summary.entryCountsByMonth[monthKey] ?? 0,
  );
  const importedEntries = months[joinMonthKey]?.filter(entry => entry.importedFrom) ?? [];
  return summary.entryCount - earlierEntryCount - importedEntries.length;
}
