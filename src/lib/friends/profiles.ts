import { HOUR_MS, type Person, type Profile, profileSchema } from '@fernday/domain';
import type { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import type { Unsubscribe } from '@/platform/subscription';
import type { FriendRepository } from '@/repositories/friendRepository';

import type { FriendServices } from './friendServices';
import { openStoredValue } from './storedValue';

const QUERY_NAME = 'profile';
const MAX_STORED_PROFILE_COUNT = 200;

const storedProfileSchema = z.object({
  userId: z.string(),
  profile: profileSchema.nullable(),
  updatedAt: z.number(),
});
type StoredProfile = z.infer<typeof storedProfileSchema>;

interface ProfileQuery {
  queryKey: string[];
  queryFn(): Promise<Profile | null>;
}

export function getProfileQuery(
  { repositories }: { repositories: { friends: Pick<FriendRepository, 'getProfile'> } },
  userId: string,
): ProfileQuery {
  return { queryKey: [QUERY_NAME, userId], queryFn: () => repositories.friends.getProfile(userId) };
}

export function cacheProfile(queryClient: QueryClient, { userId, profile }: Person): void {
  queryClient.setQueryData([QUERY_NAME, userId], profile);
}

function listRecentProfiles(queryClient: QueryClient): StoredProfile[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [QUERY_NAME], predicate: query => query.state.data !== undefined })
    .map(({ queryKey, state }) => ({
      userId: String(queryKey[1]),
      profile: queryClient.getQueryData<Profile>(queryKey) ?? null,
      updatedAt: state.dataUpdatedAt,
    }))
    .sort((first, second) => second.updatedAt - first.updatedAt)
    .slice(0, MAX_STORED_PROFILE_COUNT);
}

/** Restores and stores the profile queries, so names show offline and a restart rereads none. */
export async function startProfileStorage(
  services: FriendServices,
  accountId: string,
  queryClient: QueryClient,
): Promise<Unsubscribe> {
  const stored = await openStoredValue(
    services,
    accountId,
    'profiles',
    storedProfileSchema.array(),
  );
  queryClient.setQueryDefaults([QUERY_NAME], { staleTime: HOUR_MS, gcTime: Infinity });
  for (const { userId, profile, updatedAt } of stored.store.getState().value ?? []) {
    queryClient.setQueryData([QUERY_NAME, userId], profile, { updatedAt });
  }

  return queryClient.getQueryCache().subscribe(event => {
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    if (hasNewData && event.query.queryKey[0] === QUERY_NAME) {
      stored.setValue(listRecentProfiles(queryClient));
    }
  });
}
