import { addLocalDays } from '@fernday/domain';

import { useToday } from '@/hooks/device/useClock';
import { useCapturedEntryCount } from '@/hooks/journal/useCapturedEntryCount';
import { useJoinDate } from '@/hooks/journal/useJoinDate';
import { useJournalValue } from '@/hooks/journal/useJournal';

import { useHasImport } from './useHasImport';

const NEW_ACCOUNT_DAY_COUNT = 14;

/** Returns true for a new account that has neither imported a day nor begun to. */
export function useIsImportSuggested(): boolean {
  const isNewAccount = useToday() < addLocalDays(useJoinDate(), NEW_ACCOUNT_DAY_COUNT);
  const capturedEntryCount = useCapturedEntryCount();
  const hasOnlyCapturedEntries = useJournalValue(
    ({ summary }) => summary.restoreCursor === null && summary.entryCount === capturedEntryCount,
  );
  const hasImport = useHasImport();
  return isNewAccount && hasOnlyCapturedEntries && !hasImport;
}
