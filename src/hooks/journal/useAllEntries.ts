import { useState } from 'react';

import { listLoadedEntries } from '@/lib/calendar/listLoadedEntries';
import type { JournalEntry } from '@/lib/journal/journalTypes';

import { useJournalMonths, useJournalSummary } from './useJournal';

/** Returns every entry on this phone, newest first, or undefined while they are read from storage. */
export function useAllEntries(): JournalEntry[] | undefined {
  const { monthKeys } = useJournalSummary();
  const months = useJournalMonths([...monthKeys].reverse());
  const [hasLoaded, setHasLoaded] = useState(false);
  // A month that a restore adds later must not return the view to its loading state.
  if (!hasLoaded && !months.includes(undefined)) {
    setHasLoaded(true);
  }
  return hasLoaded ? listLoadedEntries(months) : undefined;
}
