import type { LocalDate } from '@fernday/domain';

import { useSession } from '@/hooks/app/useSession';
import { useToast } from '@/hooks/ui/useToast';

/** Returns a function that dismisses the notices of a date and shows a toast when that fails. */
export function useDismissNotices(): (localDate: LocalDate) => void {
  const { journal } = useSession();
  const { showErrorToast } = useToast();
  return localDate => void journal.dismissNotices(localDate).catch(showErrorToast);
}
