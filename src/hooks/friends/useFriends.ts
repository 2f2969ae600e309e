import type { Profile } from '@fernday/domain';
import { getDisplayName } from '@fernday/strings';
import { useQueries } from '@tanstack/react-query';

import { useServices } from '@/hooks/app/useServices';
import { useSession, useUser } from '@/hooks/app/useSession';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';
import { getProfileQuery } from '@/lib/friends/profiles';

export interface Friend {
  userId: string;
  profile: Profile | null | undefined;
}

interface PendingRequests {
  /** The people who asked the user, newest first. */
  requesterIds: string[];
  /** The people whom the user asked, newest first. */
  addresseeIds: string[];
}

export type Relationship =
  'self' | 'friend' | 'blocked' | 'request-received' | 'request-sent' | 'none';

/** Returns the user's friends in alphabetical order. */
export function useFriends(): Friend[] {
  const services = useServices();
  const { friendIds } = useUser();
  const profiles = useQueries({
    queries: friendIds.map(userId => getProfileQuery(services, userId)),
    combine: results => results.map(result => result.data),
  });
  return friendIds
    .map((userId, index) => ({ userId, profile: profiles[index] }))
    .sort((first, second) =>
      getDisplayName(first.profile).localeCompare(getDisplayName(second.profile)),
    );
}

export function usePendingRequests(): PendingRequests {
  const { friends, userId } = useSession();
  const requests = useLiveQuery(friends.requests).data ?? [];
  return {
    requesterIds: requests.map(request => request.requesterId).filter(id => id !== userId),
    addresseeIds: requests.map(request => request.addresseeId).filter(id => id !== userId),
  };
}

export function useRelationship(otherUserId: string): Relationship {
  const { userId } = useSession();
  const { blockedUserIds, friendIds } = useUser();
  const { addresseeIds, requesterIds } = usePendingRequests();
  const userIdsByRelationship: [Relationship, string[]][] = [
    ['self', [userId]],
    ['friend', friendIds],
    ['blocked', blockedUserIds],
    ['request-received', requesterIds],
    ['request-sent', addresseeIds],
  ];
  return userIdsByRelationship.find(([, userIds]) => userIds.includes(otherUserId))?.[0] ?? 'none';
}
