import { compact } from 'es-toolkit/array/compact';
import { useShallow } from 'zustand/react/shallow';

import { useUser } from '@/hooks/app/useSession';
import { useToday } from '@/hooks/device/useClock';
import { getJournalAge, listMemoryDates, type Memory } from '@/lib/calendar/memories';

import { selectFirstEntryDate } from './useHistoryBounds';
import { useJoinDate } from './useJoinDate';
import { useJournalEntries, useJournalValue } from './useJournal';
import { useIsRestorePaused, useIsRestoring } from './useRestore';

/** Returns today's memories, oldest first. An edit of another date causes no render. */
export function useMemories(): Memory[] {
  const today = useToday();
  const joinDate = useJoinDate();
  // Each restored year would insert a card before the others, so the years appear together.
  const isRestorePaused = useIsRestorePaused();
  const isRestoreRunning = useIsRestoring() && !isRestorePaused;
  const journalAge = useJournalValue(
    useShallow(state => {
      const firstEntryDate = selectFirstEntryDate(state) ?? today;
      const age = getJournalAge({ firstEntryDate, joinDate, today });
      return isRestoreRunning ? { ...age, earlierYearCount: 0 } : age;
    }),
  );
  const { hiddenDates } = useUser();
  const memoryDates = listMemoryDates(today, journalAge, hiddenDates);
  const entries = useJournalEntries(memoryDates.map(({ localDate }) => localDate));
  return compact(
    memoryDates.map(({ age }, index) => {
      const entry = entries[index];
      return entry && { age, entry };
    }),
  );
}
