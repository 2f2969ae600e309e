import type { LocalDate } from '@fernday/domain';
import { compact } from 'es-toolkit/array';

import { useUser } from '@/hooks/app/useSession';
import { useToday } from '@/hooks/device/useClock';
import { getMonthStart } from '@/lib/calendar/calendarDates';
import { listMemoryDates, type Memory } from '@/lib/calendar/memories';
import type { JournalState } from '@/lib/journal/journalTypes';

import { useJournalEntries, useJournalValue } from './useJournal';

/** Returns today's memories, oldest first. An edit of another date causes no render. */
export function useMemories(): Memory[] {
  const today = useToday();
  const { hiddenDates } = useUser();
  const firstEntryDate = useJournalValue(selectFirstEntryDate) ?? today;
  const memoryDates = listMemoryDates(today, firstEntryDate, hiddenDates);
  const entries = useJournalEntries(memoryDates.map(({ localDate }) => localDate));
  return compact(
    memoryDates.map(({ age }, index) => {
      const entry = entries[index];
      return entry && { age, entry };
    }),
  );
}

/** Returns the start of the first month until that month is loaded. */
function selectFirstEntryDate({ months, summary }: JournalState): LocalDate | undefined {
  const [firstMonthKey] = summary.monthKeys;
  return firstMonthKey && (months[firstMonthKey]?.[0]?.localDate ?? getMonthStart(firstMonthKey));
}
