import { countCapturedEntries } from '@/lib/calendar/countCapturedEntries';

import { useJoinDate } from './useJoinDate';
import { useJournalValue } from './useJournal';

/**
 * Returns whether the user took at least `minCount` moments in the app, without the imported ones.
 * The count itself would re-render the caller for each page of a restore.
 */
export function useHasCapturedEntries(minCount: number): boolean {
  const joinDate = useJoinDate();
  return useJournalValue(state => countCapturedEntries(state, joinDate) >= minCount);
}
