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
import * as full from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';

import type { Unsubscribe } from '@/platform/subscription';

import { callFunction } from './callFunction';
import type { FirebaseClients } from './firebaseClients';
import { rethrowUnlessReason } from './firebaseErrors';
import { fetchDocument } from './firestoreRequests';
import { observeQuery, type Observer } from './snapshotObserver';

const MAX_PENDING_REQUEST_COUNT = 50;

export interface FriendRepository {
  /** Resolves with null for a deleted account, and for one that has blocked the user. */
  getProfile(userId: string): Promise<Profile | null>;
  /** Resolves with false for an account that has blocked the user. */
  isAccountDeleted(userId: string): Promise<boolean>;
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
  firestoreLite,
  functions,
}: FirebaseClients): FriendRepository {
  /** The rules deny the read when `userId` exists and has blocked the user. */
  async function fetchProfile(userId: string): Promise<Profile | 'denied' | null> {
    try {
      return await fetchDocument(lite.doc(firestoreLite, 'profiles', userId), profileSchema);
    } catch (error) {
      rethrowUnlessReason(error, 'permission-denied');
      return 'denied';
    }
  }

  return {
    async getProfile(userId) {
      const profile = await fetchProfile(userId);
      return profile === 'denied' ? null : profile;
    },

    isAccountDeleted: async userId => (await fetchProfile(userId)) === null,

    subscribeToRequests: (userId, observer) =>
      observeQuery(
        full.query(
          full.collection(firestore, 'friendships'),
          full.where('userIds', 'array-contains', userId),
          full.where('status', '==', 'pending'),
          full.orderBy('createdAt', 'desc'),
          full.limit(MAX_PENDING_REQUEST_COUNT),
        ),
        friendshipSchema,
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
