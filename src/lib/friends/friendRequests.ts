import { type Friendship, friendshipSchema } from '@fernday/domain';
import type { StoreApi } from 'zustand/vanilla';

import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import { keepSubscribed } from '@/lib/tasks/keepSubscribed';

import type { FriendServices } from './friendServices';
import { openStoredValue, type ServerValue } from './storedValue';

export interface FriendRequests {
  /** The pending requests from and to the user, newest first. */
  store: StoreApi<ServerValue<Friendship[]>>;
  close(): void;
}

export async function openFriendRequests(
  services: FriendServices,
  userId: string,
): Promise<FriendRequests> {
  const stored = await openStoredValue(
    services,
    userId,
    'friend-requests',
    friendshipSchema.array(),
  );
  const unsubscribe = keepSubscribed<Friendship[]>(
    services.clock,
    observer => services.repositories.friends.subscribeToRequests(userId, observer),
    { onValue: stored.setValue, onError: stored.setError },
  );
  return { store: stored.store, close: combineUnsubscribes([unsubscribe, stored.close]) };
}
