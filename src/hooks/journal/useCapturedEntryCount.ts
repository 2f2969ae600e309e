import { countCapturedEntries } from '@/lib/calendar/countCapturedEntries';

import { useJoinDate } from './useJoinDate';
import { useJournalValue } from './useJournal';

/** Returns the number of moments that the user took in the app, without the imported ones. */
export function useCapturedEntryCount(): number {
  const joinDate = useJoinDate();
  return useJournalValue(state => countCapturedEntries(state, joinDate));
}
