import type { LocalDate } from '@fernday/domain';

import { useToday } from '@/hooks/device/useClock';
import { getMonthStart } from '@/lib/calendar/calendarDates';
import type { HistoryBounds } from '@/lib/calendar/emptyDayStatus';
import type { JournalState } from '@/lib/journal/journalTypes';

import { useJoinDate } from './useJoinDate';
import { useJournalValue } from './useJournal';

export function useHistoryBounds(): HistoryBounds {
  const today = useToday();
  const joinDate = useJoinDate();
  const firstEntryDate = useJournalValue(selectFirstEntryDate) ?? today;
  const restoreCursor = useJournalValue(state => state.summary.restoreCursor);
  return { firstEntryDate, joinDate, today, restoreCursor };
}

/** Returns the start of the first month until that month is loaded. */
export function selectFirstEntryDate({ months, summary }: JournalState): LocalDate | undefined {
  const [firstMonthKey] = summary.monthKeys;
  return firstMonthKey && (months[firstMonthKey]?.[0]?.localDate ?? getMonthStart(firstMonthKey));
}
