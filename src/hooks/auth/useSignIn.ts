import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/app/useServices';

/** Sends a sign-in code. The mutation variable is the email address. */
export function useRequestCode(): UseMutationResult<void, Error, string> {
  const { auth } = useServices().repositories;
  return useMutation({ mutationFn: (email: string) => auth.requestCode(email) });
}

/** Signs in as `email`. The mutation variable is the sign-in code. */
export function useSignIn(
  email: string,
  onError: (error: Error) => void,
): UseMutationResult<void, Error, string> {
  const { auth } = useServices().repositories;
  return useMutation({ mutationFn: (code: string) => auth.signInWithCode(email, code), onError });
}
