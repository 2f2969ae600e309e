import { getMonthKey, type LocalDate, type MonthKey } from '@fernday/domain';
import { useEffect, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Journal, JournalEntry, JournalSummary } from '@/lib/journal/journalTypes';

import { useServices } from './useServices';
import { useSession } from './useSession';

/** Re-renders when the selected value changes. `selectValue` must return a stable reference. */
export function useJournalValue<Value>(selectValue: (journal: Journal) => Value): Value {
  const { journal } = useSession();
  return useSyncExternalStore(journal.subscribe, () => selectValue(journal));
}

function useMonthLoading(monthKeys: readonly MonthKey[]): void {
  const { logger } = useServices();
  const { journal } = useSession();
  useEffect(() => {
    journal
      .loadMonths(monthKeys)
      .catch(error => logger.error(`Failed to load the months ${monthKeys.join(', ')}`, error));
  }, [journal, logger, monthKeys]);
}

export function useJournalSummary(): JournalSummary {
  return useJournalValue(journal => journal.getSummary());
}

/** Returns null for a date without a moment, or undefined while its month is read from storage. */
export function useJournalEntry(localDate: LocalDate): JournalEntry | null | undefined {
  useMonthLoading([getMonthKey(localDate)]);
  return useJournalValue(journal => journal.getEntry(localDate));
}

/** Returns the entries of each month, oldest first; undefined while it is read from storage. */
export function useJournalMonths(
  monthKeys: readonly MonthKey[],
): (readonly JournalEntry[] | undefined)[] {
  useMonthLoading(monthKeys);
  return useJournalValue(
    useShallow(journal => monthKeys.map(monthKey => journal.getMonth(monthKey))),
  );
}
