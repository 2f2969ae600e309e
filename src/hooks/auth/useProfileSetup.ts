import { handleSchema } from '@fernday/domain';
import { skipToken, useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { randomInt } from 'es-toolkit/math/randomInt';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';

import { useServices } from '@/hooks/app/useServices';
import { type AvatarChoice, uploadAvatar } from '@/lib/profile/avatarChoice';
import { listHandleSuggestions } from '@/lib/profile/handleSuggestions';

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
function useHandleAvailability(handle: string | undefined): Availability {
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

function createRandomSuffixes(): number[] {
  return [randomInt(10, 100), randomInt(100, 1_000), randomInt(10_000, 100_000)];
}

/**
 * Returns `typedHandle` and its availability. While `typedHandle` is null, returns the first
 * suggestion for `displayName` that the server has not reported as taken.
 */
export function useHandleChoice(
  displayName: string,
  typedHandle: string | null,
): { handle: string; availability: Availability } {
  const [suffixes] = useState(createRandomSuffixes);
  const [takenHandles, setTakenHandles] = useState<string[]>([]);
  const suggestion = listHandleSuggestions(displayName, suffixes).find(
    candidate => !takenHandles.includes(candidate),
  );
  const handle = typedHandle ?? suggestion ?? '';
  const availability = useHandleAvailability(handleSchema.safeParse(handle).data);
  // Set during the render, so that a taken suggestion is never displayed as an error.
  if (typedHandle === null && availability === 'taken') {
    setTakenHandles([...takenHandles, handle]);
  }
  return { handle, availability };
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
