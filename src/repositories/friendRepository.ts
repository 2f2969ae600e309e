import {
  type CallableResponse,
  type Friendship,
  friendshipSchema,
  type Invite,
  type Person,
  type Profile,
  profileSchema,
  type UserReportReason,
} from '@fernday/domain';
import {
  collection,
  doc,
  getDocFromServer,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';

import type { Unsubscribe } from '@/platform/subscription';

import { callFunction } from './callFunction';
import type { FirebaseClients } from './firebaseClients';
import { throwAppError } from './firebaseErrors';
import { observeQuery, type Observer } from './snapshotObserver';

const MAX_PENDING_REQUEST_COUNT = 50;

export interface FriendRepository {
  /** Resolves with null for a deleted account. */
  getProfile(userId: string): Promise<Profile | null>;
  findUser(handle: string): Promise<Person>;
  /** Reports the pending requests from and to `userId`, newest first. */
  subscribeToRequests(userId: string, observer: Observer<Friendship[]>): Unsubscribe;
  sendRequest(otherUserId: string): Promise<CallableResponse<'sendFriendRequest'>>;
  acceptRequest(otherUserId: string): Promise<void>;
  declineRequest(otherUserId: string): Promise<void>;
  cancelRequest(otherUserId: string): Promise<void>;
  removeFriend(otherUserId: string): Promise<void>;
  blockUser(otherUserId: string): Promise<void>;
  unblockUser(otherUserId: string): Promise<void>;
  reportUser(otherUserId: string, reason: UserReportReason): Promise<void>;
  getOrCreateInvite(): Promise<Invite>;
  revokeInvites(): Promise<void>;
  findInviter(code: string): Promise<Person>;
  acceptInvite(code: string): Promise<void>;
}

export function createFriendRepository({
  firestore,
  functions,
}: FirebaseClients): FriendRepository {
  return {
    async getProfile(userId) {
      const profileRef = doc(firestore, 'profiles', userId);
      const snapshot = await getDocFromServer(profileRef).catch(throwAppError);
      return snapshot.exists() ? profileSchema.parse(snapshot.data()) : null;
    },

    subscribeToRequests: (userId, observer) =>
      observeQuery(
        query(
          collection(firestore, 'friendships'),
          where('userIds', 'array-contains', userId),
          where('status', '==', 'pending'),
          orderBy('createdAt', 'desc'),
          limit(MAX_PENDING_REQUEST_COUNT),
        ),
        ({ docs }) => docs.map(snapshot => friendshipSchema.parse(snapshot.data())),
        observer,
      ),

    findUser: handle => callFunction(functions, 'findUser', { handle }),
    sendRequest: userId => callFunction(functions, 'sendFriendRequest', { userId }),
    acceptRequest: userId => callFunction(functions, 'acceptFriendRequest', { userId }),
    declineRequest: userId => callFunction(functions, 'declineFriendRequest', { userId }),
    cancelRequest: userId => callFunction(functions, 'cancelFriendRequest', { userId }),
    removeFriend: userId => callFunction(functions, 'removeFriend', { userId }),
    blockUser: userId => callFunction(functions, 'blockUser', { userId }),
    unblockUser: userId => callFunction(functions, 'unblockUser', { userId }),
    reportUser: (userId, reason) => callFunction(functions, 'reportUser', { userId, reason }),
    getOrCreateInvite: () => callFunction(functions, 'getOrCreateInvite', {}),
    revokeInvites: () => callFunction(functions, 'revokeInvites', {}),
    findInviter: code => callFunction(functions, 'findInviter', { code }),
    acceptInvite: code => callFunction(functions, 'acceptInvite', { code }),
  };
}
