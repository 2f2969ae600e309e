import { useSession } from '@/hooks/app/useSession';
import { useToast } from '@/hooks/ui/useToast';
import type { UserChange } from '@/lib/settings/settingsFormats';

/** Returns a function that queues a change, and shows a toast when it cannot be stored. */
export function useUpdateUser(): (change: UserChange) => void {
  const { updateUser } = useSession();
  const { showErrorToast } = useToast();
  return change => void updateUser(change).catch(showErrorToast);
}
