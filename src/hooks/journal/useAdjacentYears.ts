import { useToday } from '@/hooks/device/useClock';
import { type AdjacentYears, getAdjacentYears } from '@/lib/calendar/calendarDates';

import { useJournalSummary } from './useJournal';

export function useAdjacentYears(year: number): AdjacentYears {
  const { monthKeys } = useJournalSummary();
  return getAdjacentYears(year, monthKeys, useToday());
}
