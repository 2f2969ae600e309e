import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/app/useServices';
import { useJournalValue } from '@/hooks/journal/useJournal';

/** Asks the server whether the export `jobId` matches the account, and again after each upload. */
export function useIsExportCurrent(jobId: string | undefined): UseQueryResult<boolean> {
  const { account } = useServices().repositories;
  const pendingDayCount = useJournalValue(state => state.pendingDays.length);
  return useQuery({
    queryKey: ['is-export-current', jobId, pendingDayCount],
    queryFn: jobId ? () => account.isExportCurrent() : skipToken,
    placeholderData: (wasCurrent, query) => (query?.queryKey[1] === jobId ? wasCurrent : undefined),
    gcTime: 0,
    staleTime: 0,
  });
}
