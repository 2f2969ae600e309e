import { skipToken, useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { useServices } from '@/hooks/app/useServices';
import { type AvatarChoice, uploadAvatar } from '@/lib/profile/avatarChoice';

const CHECK_DELAY_MS = 350;

export type Availability = 'unknown' | 'checking' | 'available' | 'taken';

interface NewProfile {
  displayName: string;
  handle: string;
  avatar: AvatarChoice;
}

/**
 * Returns `unknown` when the request fails. `createProfile` validates `handle` again on the server.
 */
export function useHandleAvailability(handle: string | undefined): Availability {
  const { repositories } = useServices();
  const [debouncedHandle] = useDebounce(handle, CHECK_DELAY_MS);
  const { data: isAvailable, isError } = useQuery({
    queryKey: ['handle-availability', debouncedHandle],
    queryFn: debouncedHandle
      ? () => repositories.users.isHandleAvailable(debouncedHandle)
      : skipToken,
    gcTime: 0,
  });
  if (handle === undefined || isError) {
    return 'unknown';
  }
  if (handle !== debouncedHandle || isAvailable === undefined) {
    return 'checking';
  }
  return isAvailable ? 'available' : 'taken';
}

export function useCreateProfile(
  userId: string,
  onError: (error: Error) => void,
): UseMutationResult<void, Error, NewProfile> {
  const services = useServices();
  return useMutation({
    async mutationFn({ avatar, ...fields }: NewProfile) {
      const avatarFields = await uploadAvatar(services, userId, avatar);
      const timeZone = services.clock.getTimeZone();
      await services.repositories.users.createProfile({ ...fields, ...avatarFields, timeZone });
    },
    onError,
  });
}
