import type { LocalDate } from '@fernday/domain';

import { useIsOnline } from '@/hooks/device/useDeviceState';
import { isDateRestored } from '@/lib/calendar/isDateRestored';

import { useJournalValue } from './useJournal';

export function useIsDateRestored(localDate: LocalDate): boolean {
  return useJournalValue(state => isDateRestored(localDate, state.summary.restoreCursor));
}

/** Returns true when an unfinished restore waits for a network or for its next attempt. */
export function useIsRestorePaused(): boolean {
  const isOnline = useIsOnline();
  return useJournalValue(
    ({ summary }) => summary.isRestoring && (!isOnline || summary.restoreError !== null),
  );
}
