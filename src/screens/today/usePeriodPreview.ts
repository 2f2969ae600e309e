import { getMonthKey } from '@fernday/domain';
import { difference } from 'es-toolkit/array/difference';
import { uniq } from 'es-toolkit/array/uniq';
import { sumBy } from 'es-toolkit/math/sumBy';
import { pick } from 'es-toolkit/object/pick';
import { useShallow } from 'zustand/react/shallow';

import { useUser } from '@/hooks/app/useSession';
import { useJournalMonths, useJournalValue } from '@/hooks/journal/useJournal';
import { useIsDateRestored } from '@/hooks/journal/useRestore';
import type { JournalEntry } from '@/lib/journal/journalTypes';
import type { RecapPeriod } from '@/lib/recap/recapPeriod';

const LATEST_ENTRY_COUNT = 3;

/** Both fields exclude hidden days. */
interface PeriodPreview {
  entryCount: number;
  /** Oldest first. */
  latestEntries: JournalEntry[];
}

/** Returns undefined while the period is restored or read from storage. */
export function usePeriodPreview({
  dates,
  startDate,
  endDate,
}: RecapPeriod): PeriodPreview | undefined {
  const { hiddenDates } = useUser();
  const isRestored = useIsDateRestored(startDate);
  const monthKeys = uniq(dates.map(getMonthKey));
  const entryCounts = useJournalValue(
    useShallow(state => pick(state.summary.entryCountsByMonth, monthKeys)),
  );
  // The summary has the count of a year's earlier months, unless they contain a hidden date.
  const unreadMonthKeys = difference(monthKeys, hiddenDates.map(getMonthKey))
    .filter(monthKey => entryCounts[monthKey])
    .slice(0, -LATEST_ENTRY_COUNT);
  const months = useJournalMonths(difference(monthKeys, unreadMonthKeys));
  if (!isRestored || !months.every(entries => entries !== undefined)) {
    return undefined;
  }
  const entries = months
    .flat()
    .filter(({ localDate }) => localDate >= startDate && localDate <= endDate)
    .filter(({ localDate }) => !hiddenDates.includes(localDate));
  return {
    entryCount: entries.length + sumBy(unreadMonthKeys, monthKey => entryCounts[monthKey] ?? 0),
    latestEntries: entries.slice(-LATEST_ENTRY_COUNT),
  };
}
