import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/app/useServices';
import { useSession } from '@/hooks/app/useSession';
import { readDeviceToken } from '@/lib/push/deviceToken';

export function useRevokeOtherSessions(): UseMutationResult<void, Error, void> {
  const services = useServices();
  const { userId } = useSession();
  return useMutation({
    mutationFn: async () =>
      services.repositories.auth.revokeOtherSessions(await readDeviceToken(services, userId)),
  });
}
