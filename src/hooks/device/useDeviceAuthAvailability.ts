import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/app/useServices';
import type { DeviceAuthAvailability } from '@/platform/deviceAuth';

/** Is `available` until checked, and is checked again on each return from the system settings. */
export function useDeviceAuthAvailability(): DeviceAuthAvailability {
  const { deviceAuth } = useServices();
  const { data: availability = 'available' } = useQuery({
    queryKey: ['device-auth-availability'],
    queryFn: () => deviceAuth.getAvailability(),
    staleTime: 0,
  });
  return availability;
}
