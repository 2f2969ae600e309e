import { useToday } from '@/hooks/device/useClock';
import { getMonthRange, type MonthRange } from '@/lib/calendar/calendarDates';

import { useJournalSummary } from './useJournal';

/** Returns the months that the user can browse: from their first moment to now. */
export function useMonthRange(): MonthRange {
  const { monthKeys } = useJournalSummary();
  const today = useToday();
  return getMonthRange(monthKeys, today);
}
