import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/hooks/app/useServices';
import type { PermissionName, PermissionStatus } from '@/platform/permissions';

interface Permission {
  /** Undefined until the first check completes. */
  status: PermissionStatus | undefined;
  /** Shows the system prompt unless the user has already answered it. */
  requestPermissionOnce(): Promise<PermissionStatus>;
}

/** The status is checked again on each return to the app, since system settings can change it. */
export function usePermission(name: PermissionName): Permission {
  const { permissions } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['permission', name];
  const { data: status } = useQuery({
    queryKey,
    queryFn: () => permissions.getStatus(name),
    staleTime: 0,
  });

  async function requestPermissionOnce(): Promise<PermissionStatus> {
    const currentStatus = await permissions.getStatus(name);
    const nextStatus =
      currentStatus === 'undetermined' ? await permissions.requestPermission(name) : currentStatus;
    queryClient.setQueryData(queryKey, nextStatus);
    return nextStatus;
  }

  return { status, requestPermissionOnce };
}
