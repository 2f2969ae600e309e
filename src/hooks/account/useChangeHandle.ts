import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/app/useServices';

/** The mutation variable is the new handle, which the user's listener then reports. */
export function useChangeHandle(): UseMutationResult<void, Error, string> {
  const { users } = useServices().repositories;
  return useMutation({ mutationFn: (handle: string) => users.changeHandle(handle) });
}
