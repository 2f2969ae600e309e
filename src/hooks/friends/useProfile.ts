import type { Person, Profile } from '@fernday/domain';
import { skipToken, useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/app/useServices';
import { useSession, useUser } from '@/hooks/app/useSession';
import { getProfileQuery } from '@/lib/friends/profiles';

/** Returns null for a deleted account, or undefined until the profile has been loaded once. */
export function useProfile(userId: string): Profile | null | undefined {
  const services = useServices();
  const user = useUser();
  const isSelf = useSession().userId === userId;
  const { data } = useQuery({ ...getProfileQuery(services, userId), enabled: !isSelf });
  return isSelf ? user : data;
}

/** Returns the profile of each of `userIds`: null when deleted, or undefined until it is loaded. */
export function useProfiles(userIds: string[]): (Profile | null | undefined)[] {
  const services = useServices();
  return useQueries({
    queries: userIds.map(userId => getProfileQuery(services, userId)),
    combine: results => results.map(result => result.data),
  });
}

/** Returns true while the phone has no profile of `userId` and its request has failed. */
export function useHasProfileFailed(userId: string): boolean {
  return useQuery({ ...getProfileQuery(useServices(), userId), enabled: false }).isLoadingError;
}

/** Finds the person with `handle`, and caches their profile. Null sends no request. */
export function usePersonSearch(handle: string | null): UseQueryResult<Person> {
  const services = useServices();
  return useQuery({
    queryKey: ['person-search', handle],
    queryFn:
      handle === null
        ? skipToken
        : async ({ client }) => {
            const person = await services.repositories.friends.findUser(handle);
            client.setQueryData(getProfileQuery(services, person.userId).queryKey, person.profile);
            return person;
          },
    // The server limits the number of searches, so a result on screen is not refetched.
    staleTime: Infinity,
    gcTime: 0,
  });
}
