import type { LocalDate } from '@fernday/domain';

import { useIsOnline } from '@/hooks/device/useDeviceState';
import { isDateRestored } from '@/lib/calendar/isDateRestored';

import { useJournalValue } from './useJournal';

/** True while the account's moments are downloaded to a new phone, or to replace a corrupt month. */
export function useIsRestoring(): boolean {
  return useJournalValue(state => state.summary.restoreCursor !== null);
}

export function useIsDateRestored(localDate: LocalDate): boolean {
  return useJournalValue(state => isDateRestored(localDate, state.summary.restoreCursor));
}

/** Returns true when an unfinished restore waits for a network or for its next attempt. */
export function useIsRestorePaused(): boolean {
  const isOnline = useIsOnline();
  const hasFailed = useJournalValue(state => state.summary.restoreError !== null);
  return useIsRestoring() && (!isOnline || hasFailed);
}
