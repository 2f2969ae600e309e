import type { Profile } from '@fernday/domain';
import { getDisplayName } from '@fernday/strings';

import { useSession, useUser } from '@/hooks/app/useSession';
import { useLiveQuery } from '@/hooks/queries/useLiveQuery';

import { useProfiles } from './useProfile';

/** On Hermes, `localeCompare` would create a collator for each comparison. */
const NAME_COLLATOR = new Intl.Collator();

export interface Friend {
  userId: string;
  profile: Profile | null | undefined;
}

interface PendingRequests {
  /** The senders of incoming requests, newest first. */
  requesterIds: string[];
  /** The recipients of outgoing requests, newest first. */
  addresseeIds: string[];
}

export type Relationship =
  'self' | 'friend' | 'blocked' | 'request-received' | 'request-sent' | 'none';

/** Returns the user's friends in alphabetical order. */
export function useFriends(): Friend[] {
  const { friendIds } = useUser();
  const profiles = useProfiles(friendIds);
  return friendIds
    .map((userId, index) => ({ userId, profile: profiles[index] }))
    .sort((first, second) =>
      NAME_COLLATOR.compare(getDisplayName(first.profile), getDisplayName(second.profile)),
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
