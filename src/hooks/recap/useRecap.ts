import { getMonthKey } from '@fernday/domain';

import { useUser } from '@/hooks/app/useSession';
import { useCompleteEntries } from '@/hooks/journal/useJournal';
import { useIsDateRestored } from '@/hooks/journal/useRestore';
import type { JournalEntry } from '@/lib/journal/journalTypes';
import { buildRecap, listRecapCandidates, type Recap } from '@/lib/recap/buildRecap';
import type { DaySelection } from '@/lib/recap/recapChoices';
import type { RecapPeriod } from '@/lib/recap/recapPeriod';

interface RecapContent {
  /** Undefined until every month of the period has been restored and read from storage. */
  recap: Recap | undefined;
  /** The entries that the user can choose from, oldest first. */
  candidates: JournalEntry[];
}

export function useRecap(period: RecapPeriod, daySelection: DaySelection): RecapContent {
  const { hiddenDates } = useUser();
  const entries = useCompleteEntries([...new Set(period.dates.map(getMonthKey))]);
  const isRestored = useIsDateRestored(period.startDate);
  if (!isRestored || !entries) {
    return { recap: undefined, candidates: [] };
  }
  const candidates = listRecapCandidates(period, entries, hiddenDates);
  return { recap: buildRecap(period, candidates, daySelection), candidates };
}
