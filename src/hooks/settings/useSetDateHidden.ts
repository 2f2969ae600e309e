import type { LocalDate } from '@fernday/domain';
import { commonStrings, momentStrings } from '@fernday/strings';

import { useToast } from '@/hooks/ui/useToast';

import { useUpdateUser } from './useUpdateUser';

/** Returns a function that hides a date from memories or unhides it, and offers to undo that. */
export function useSetDateHidden(): (localDate: LocalDate, isHidden: boolean) => void {
  const updateUser = useUpdateUser();
  const { showToast } = useToast();

  return (localDate, isHidden) => {
    updateUser({ kind: 'hidden-date', localDate, isHidden });
    showToast(isHidden ? momentStrings.detail.hidden : momentStrings.detail.unhidden, {
      label: commonStrings.undo,
      onPress: () => updateUser({ kind: 'hidden-date', localDate, isHidden: !isHidden }),
    });
  };
}
