import { getMonthKey, type LocalDate, type Moment } from '@fernday/domain';
import { difference } from 'es-toolkit/array/difference';
import { uniq } from 'es-toolkit/array/uniq';

import { useUser } from '@/hooks/app/useSession';
import { useCompleteEntries, useJournalSummary } from '@/hooks/journal/useJournal';
import { isDateRestored } from '@/lib/calendar/isDateRestored';

export interface Playlist {
  /** Oldest first, without the hidden dates. Empty while `isLoading`. */
  moments: readonly Moment[];
  isLoading: boolean;
  /** False while the restore can still add moments. */
  isRestored: boolean;
}

export function usePlaylist(localDates: readonly LocalDate[]): Playlist {
  const { hiddenDates } = useUser();
  const { restoreCursor } = useJournalSummary();
  const entries = useCompleteEntries(uniq(localDates.map(getMonthKey)).sort());
  const includedDates = new Set(difference(localDates, hiddenDates));
  return {
    moments: entries?.filter(entry => includedDates.has(entry.localDate)) ?? [],
    isLoading: entries === undefined,
    isRestored: localDates.every(localDate => isDateRestored(localDate, restoreCursor)),
  };
}
