import { useJournalMonths, useJournalSummary } from '@/hooks/journal/useJournal';
import { listLoadedEntries } from '@/lib/calendar/timelineRows';
import type { JournalEntry } from '@/lib/journal/journalTypes';

interface TimelineEntries {
  /** Newest first. */
  entries: JournalEntry[];
  isLoading: boolean;
  hasOlderMonths: boolean;
}

/** Loads the latest `monthCount` months that have entries. */
export function useTimelineEntries(monthCount: number): TimelineEntries {
  const { monthKeys } = useJournalSummary();
  const months = useJournalMonths(monthKeys.slice(-monthCount).reverse());
  return {
    entries: listLoadedEntries(months),
    isLoading: months.includes(undefined),
    hasOlderMonths: monthKeys.length > monthCount,
  };
}
