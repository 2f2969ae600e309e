import { compact } from 'es-toolkit/array/compact';

import { useUser } from '@/hooks/app/useSession';
import { listMemoryDates, type Memory } from '@/lib/calendar/memories';

import { useHistoryBounds } from './useHistoryBounds';
import { useJournalEntries } from './useJournal';

/** Returns today's memories, oldest first. An edit of another date causes no render. */
export function useMemories(): Memory[] {
  const bounds = useHistoryBounds();
  const { hiddenDates } = useUser();
  const memoryDates = listMemoryDates(bounds, hiddenDates);
  const entries = useJournalEntries(memoryDates.map(({ localDate }) => localDate));
  return compact(
    memoryDates.map(({ age }, index) => {
      const entry = entries[index];
      return entry && { age, entry };
    }),
  );
}
