import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/hooks/app/useServices';
import { useToast } from '@/hooks/ui/useToast';
import type { Repositories } from '@/repositories/createRepositories';

export interface FriendAction {
  isPending: boolean;
  /** Does nothing while an earlier call is pending. */
  run(): void;
}

/** Runs a server call and shows a toast: the text that `callServer` resolves with, or its failure. */
export function useFriendAction(
  callServer: (repositories: Repositories) => Promise<string>,
): FriendAction {
  const { repositories } = useServices();
  const { showErrorToast, showToast } = useToast();
  const { isPending, mutate } = useMutation({
    mutationFn: () => callServer(repositories),
    onSuccess: message => showToast(message),
    onError: error => showErrorToast(error),
  });
  return {
    isPending,
    run() {
      if (!isPending) {
        mutate();
      }
    },
  };
}
