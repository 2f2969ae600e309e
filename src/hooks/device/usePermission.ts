import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/hooks/app/useServices';
import type { PermissionName, PermissionStatus } from '@/platform/permissions';

interface Permission {
  /** Undefined until the first check completes. */
  status: PermissionStatus | undefined;
  /**
   * For a tap. Always asks the system, which can prompt again after a denial, and opens the system
   * settings when a denied permission stays denied.
   */
  requestPermission(): Promise<PermissionStatus>;
  /** For a request that the user did not start. Prompts only when the user has never been asked. */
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

  async function requestPermission(): Promise<PermissionStatus> {
    const previousStatus = await permissions.getStatus(name);
    const nextStatus = await permissions.requestPermission(name);
    queryClient.setQueryData(queryKey, nextStatus);
    if (previousStatus === 'denied' && nextStatus === 'denied') {
      await permissions.openSystemSettings();
    }
    return nextStatus;
  }

  return { status, requestPermission, requestPermissionOnce };
}
