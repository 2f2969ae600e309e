import { getMonthKey } from '@fernday/domain';

import { useUser } from '@/hooks/app/useSession';
import { useJournalMonths } from '@/hooks/journal/useJournal';
import { useIsDateRestored } from '@/hooks/journal/useRestore';
import { buildRecap, type Recap } from '@/lib/recap/buildRecap';
import type { RecapPeriod } from '@/lib/recap/recapPeriod';

/** Returns undefined until every month of `period` has been restored and read from storage. */
export function useRecap(period: RecapPeriod, includesPrivate: boolean): Recap | undefined {
  const { hiddenDates } = useUser();
  const months = useJournalMonths([...new Set(period.dates.map(getMonthKey))]);
  const isRestored = useIsDateRestored(period.startDate);
  const entries = months.filter(month => month !== undefined).flat();
  return !isRestored || months.includes(undefined)
    ? undefined
    : buildRecap(period, entries, { hiddenDates, includesPrivate });
}
