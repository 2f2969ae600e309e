import { getErrorReason } from '@fernday/domain';
import { deleteAccountStrings } from '@fernday/strings';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/app/useServices';
import { useSessionManager } from '@/hooks/app/useSession';
import { useToast } from '@/hooks/ui/useToast';
import { takeDeletionNotice } from '@/lib/session/deletionNotice';

/**
 * Deletes the account on the server, then on the phone. The mutation variable is the typed
 * confirmation. `useDeletionNotice` reports the success.
 */
export function useDeleteAccount(): UseMutationResult<void, Error, string> {
  const { deleteAccount, stateStore } = useSessionManager();
  const { showToast, showErrorToast } = useToast();
  return useMutation({
    mutationFn: deleteAccount,
    onError(error) {
      // The session has ended, so only the reply was lost.
      if (stateStore.getState().status === 'signed-out') {
        return;
      }
      if (getErrorReason(error) === 'unreachable') {
        showToast(deleteAccountStrings.unconfirmed);
      } else {
        showErrorToast(error);
      }
    },
  });
}

/** Tells the user when their session has ended because the account was deleted. */
export function useDeletionNotice(): void {
  const services = useServices();
  const { showToast } = useToast();
  const isSignedOut = useStore(
    useSessionManager().stateStore,
    ({ status }) => status === 'signed-out',
  );
  useEffect(() => {
    if (isSignedOut) {
      takeDeletionNotice(services).then(
        hasNotice => hasNotice && showToast(deleteAccountStrings.done),
        error => services.logger.warn('Failed to read the deletion notice', error),
      );
    }
  }, [isSignedOut, services, showToast]);
}
