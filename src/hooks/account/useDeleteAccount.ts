import { deleteAccountStrings } from '@fernday/strings';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/app/useServices';
import { useSessionManager } from '@/hooks/app/useSession';
import { useToast } from '@/hooks/ui/useToast';

/**
 * Deletes the account on the server, then on the phone. The mutation variable is the typed
 * confirmation.
 */
export function useDeleteAccount(): UseMutationResult<void, Error, string> {
  const { account } = useServices().repositories;
  const { eraseAccount } = useSessionManager();
  const { showToast, showErrorToast } = useToast();
  return useMutation({
    mutationFn: (confirmation: string) =>
      account.deleteAccount(confirmation).then(() => eraseAccount()),
    onSuccess: () => showToast(deleteAccountStrings.done),
    onError: error => showErrorToast(error),
  });
}
