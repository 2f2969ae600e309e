import type { LocalDate } from '@fernday/domain';

import { useSession } from '@/hooks/app/useSession';
import { useToast } from '@/hooks/ui/useToast';
import type { MomentDetails } from '@/lib/journal/journalTypes';

/** Returns a function that edits the moment of `localDate` and shows a toast when that fails. */
export function useUpdateDetails(localDate: LocalDate): (details: Partial<MomentDetails>) => void {
  const { journal } = useSession();
  const { showErrorToast } = useToast();
  return details => void journal.updateDetails(localDate, details).catch(showErrorToast);
}
