import { addLocalDays } from '@fernday/domain';

import { useToday } from '@/hooks/device/useClock';
import { useJoinDate } from '@/hooks/journal/useJoinDate';
import { useJournalValue } from '@/hooks/journal/useJournal';
import { countCapturedEntries } from '@/lib/calendar/countCapturedEntries';

import { useHasImport } from './useHasImport';

const NEW_ACCOUNT_DAY_COUNT = 14;

/** Returns true for a new account that has neither imported a day nor begun to. */
export function useIsImportSuggested(): boolean {
  const joinDate = useJoinDate();
  const isNewAccount = useToday() < addLocalDays(joinDate, NEW_ACCOUNT_DAY_COUNT);
  const hasOnlyCapturedEntries = useJournalValue(
    state =>
      state.summary.restoreCursor === null &&
      state.summary.entryCount === countCapturedEntries(state, joinDate),
  );
  const hasImport = useHasImport();
  return isNewAccount && hasOnlyCapturedEntries && !hasImport;
}
