import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/app/useServices';

/** Sends a sign-in code to the email address that the mutation takes. */
export function useRequestCode(): UseMutationResult<void, Error, string> {
  const { auth } = useServices().repositories;
  return useMutation({ mutationFn: (email: string) => auth.requestCode(email) });
}

/** Signs `email` in with the code that the mutation takes. */
export function useSignIn(
  email: string,
  onError: (error: Error) => void,
): UseMutationResult<void, Error, string> {
  const { auth } = useServices().repositories;
  return useMutation({ mutationFn: (code: string) => auth.signInWithCode(email, code), onError });
}
