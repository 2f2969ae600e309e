import { getMonthKey, type LocalDate, type MonthKey } from '@fernday/domain';
import { omit } from 'es-toolkit/object/omit';
import { pick } from 'es-toolkit/object/pick';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/hooks/app/useServices';
import { useSession } from '@/hooks/app/useSession';
import { selectEntry } from '@/lib/journal/journalStore';
import type {
  EditorMoment,
  JournalEntry,
  JournalState,
  JournalSummary,
} from '@/lib/journal/journalTypes';

/** Re-renders when the selected value changes. `selectValue` must return a stable reference. */
export function useJournalValue<Value>(selectValue: (state: JournalState) => Value): Value {
  return useStore(useSession().journal.store, selectValue);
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
  return useJournalValue(state => state.summary);
}

/** Returns null for a date without a moment, or undefined while its month is read from storage. */
export function useJournalEntry(localDate: LocalDate): JournalEntry | null | undefined {
  useMonthLoading([getMonthKey(localDate)]);
  return useJournalValue(state => selectEntry(state, localDate));
}

/** As `useJournalEntry`, but re-renders only when a field that `selectFields` returns changes. */
export function useEntryFields<Fields extends object>(
  localDate: LocalDate,
  selectFields: (entry: JournalEntry) => Fields,
): Fields | null | undefined {
  useMonthLoading([getMonthKey(localDate)]);
  return useJournalValue(
    useShallow(state => {
      const entry = selectEntry(state, localDate);
      return entry && selectFields(entry);
    }),
  );
}

/** As `useJournalEntry`, but the progress and the completion of a save cause no render. */
export function useEditorMoment(localDate: LocalDate): EditorMoment | null | undefined {
  return useEntryFields(localDate, entry =>
    omit(entry, [
      'audienceStatus',
      'syncStatus',
      'thumbKey',
      'thumbHash',
      'createdAt',
      'updatedAt',
      'visibilityChosenAt',
    ]),
  );
}

export function useEntryThumbnail(
  localDate: LocalDate,
): Pick<JournalEntry, 'thumbKey' | 'thumbHash'> | null | undefined {
  return useEntryFields(localDate, entry => pick(entry, ['thumbKey', 'thumbHash']));
}

/** As `useJournalEntry`, for each of `localDates`. An edit of another date causes no render. */
export function useJournalEntries(
  localDates: readonly LocalDate[],
): (JournalEntry | null | undefined)[] {
  useMonthLoading([...new Set(localDates.map(getMonthKey))]);
  return useJournalValue(
    useShallow(state => localDates.map(localDate => selectEntry(state, localDate))),
  );
}

/** Returns the entries of each month, oldest first; undefined while it is read from storage. */
export function useJournalMonths(
  monthKeys: readonly MonthKey[],
): (readonly JournalEntry[] | undefined)[] {
  useMonthLoading(monthKeys);
  return useJournalValue(useShallow(state => monthKeys.map(monthKey => state.months[monthKey])));
}

/** Returns the entries of `monthKeys` as one list, without the months that are still loading. */
export function useLoadedEntries(monthKeys: readonly MonthKey[]): JournalEntry[] {
  return useJournalMonths(monthKeys)
    .filter(entries => entries !== undefined)
    .flat();
}

/** Returns the entries of `monthKeys` as one list, or undefined until every month is loaded. */
export function useCompleteEntries(monthKeys: readonly MonthKey[]): JournalEntry[] | undefined {
  const months = useJournalMonths(monthKeys);
  return months.every(entries => entries !== undefined) ? months.flat() : undefined;
}
