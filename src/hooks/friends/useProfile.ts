import { HOUR_MS, type Person, type Profile } from '@fernday/domain';
import { skipToken, useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { difference } from 'es-toolkit/array/difference';
import { intersection } from 'es-toolkit/array/intersection';

import { useServices } from '@/hooks/app/useServices';
import { useSession, useUser } from '@/hooks/app/useSession';
import { getProfileQuery } from '@/lib/friends/profiles';

/** `startProfileSync` keeps a friend's profile current, so it never expires. */
function getMaxAgeMs(userId: string, friendIds: string[], strangerMaxAgeMs = HOUR_MS): number {
  return friendIds.includes(userId) ? Infinity : strangerMaxAgeMs;
}

/** Returns null when the account is deleted or has blocked the user, and undefined until loaded. */
export function useProfile(userId: string): Profile | null | undefined {
  const services = useServices();
  const user = useUser();
  const isSelf = useSession().userId === userId;
  const { data } = useQuery({
    ...getProfileQuery(services, userId, getMaxAgeMs(userId, user.friendIds)),
    enabled: !isSelf,
  });
  return isSelf ? user : data;
}

/** Returns the profile of each of `userIds`: null when unavailable, or undefined until it is loaded. */
export function useProfiles(userIds: string[]): (Profile | null | undefined)[] {
  const services = useServices();
  const { friendIds } = useUser();
  return useQueries({
    queries: userIds.map(userId =>
      getProfileQuery(services, userId, getMaxAgeMs(userId, friendIds)),
    ),
    combine: results => results.map(result => result.data),
  });
}

/**
 * Returns those of `userIds` whom the user may see: nobody who is deleted, or who is on either side of
 * a block. Only the server knows of a block by a non-friend, so their profile is read on every mount.
 */
export function useVisibleUserIds(userIds: string[]): string[] {
  const services = useServices();
  const session = useSession();
  const { blockedUserIds, friendIds } = useUser();
  const knownIds = [session.userId, ...friendIds];
  const strangerIds = difference(userIds, [...knownIds, ...blockedUserIds]);
  const results = useQueries({
    queries: strangerIds.map(userId => getProfileQuery(services, userId, 0)),
  });
  const visibleStrangerIds = strangerIds.filter((_, index) => results[index]?.data);
  return intersection(userIds, [...knownIds, ...visibleStrangerIds]);
}

/** Reads a non-friend's profile again, since the account can be gone. Returns true until it answers. */
export function useProfileRefresh(userId: string): boolean {
  const maxAgeMs = getMaxAgeMs(userId, useUser().friendIds, 0);
  return useQuery(getProfileQuery(useServices(), userId, maxAgeMs)).isFetching;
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
