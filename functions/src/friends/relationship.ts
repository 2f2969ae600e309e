import {
  AppError,
  type Friendship,
  friendshipSchema,
  getFriendshipId,
  MAX_FRIEND_COUNT,
  type User,
  userSchema,
} from '@fernday/domain';
import { type DocumentReference, FieldValue, type Transaction } from 'firebase-admin/firestore';

import { parseSnapshot } from '../core/documents';
import type { Dependencies } from '../dependencies';

interface Party extends User {
  ref: DocumentReference;
}

/** The documents that link the caller and one other user, as read by `transaction`. */
export interface Relationship {
  transaction: Transaction;
  caller: Party;
  other: Party;
  friendship: Friendship | null;
  friendshipRef: DocumentReference;
}

/**
 * Runs `applyChange` in a transaction that has read both users and their friendship, so that
 * concurrent calls cannot exceed `MAX_FRIEND_COUNT`.
 */
export async function updateRelationship<Result>(
  { firestore }: Dependencies,
  callerId: string,
  otherUserId: string,
  applyChange: (relationship: Relationship) => Result | Promise<Result>,
): Promise<Result> {
  if (callerId === otherUserId) {
    throw new AppError('user-is-self', `userId ${otherUserId} is the caller`);
  }
  const callerRef = firestore.doc(`users/${callerId}`);
  const otherRef = firestore.doc(`users/${otherUserId}`);
  const friendshipRef = firestore.doc(`friendships/${getFriendshipId(callerId, otherUserId)}`);

  return firestore.runTransaction(async transaction => {
    const userSnapshots = await transaction.getAll(callerRef, otherRef);
    const [caller, other] = userSnapshots.map(snapshot => parseSnapshot(userSchema, snapshot));
    if (!caller || !other) {
      throw createUserNotFoundError();
    }
    return applyChange({
      transaction,
      caller: { ...caller, ref: callerRef },
      other: { ...other, ref: otherRef },
      friendship: parseSnapshot(friendshipSchema, await transaction.get(friendshipRef)),
      friendshipRef,
    });
  });
}

/** A missing user and one who blocked the caller give the same error, so a block is not revealed. */
export function createUserNotFoundError(): AppError {
  return new AppError('user-not-found', 'The requested user does not exist');
}

export function hasPendingRequest({ friendship }: Relationship, requester: Party): boolean {
  return friendship?.status === 'pending' && friendship.requesterId === requester.ref.id;
}

export function assertCanBecomeFriends({ caller, other }: Relationship): void {
  if (other.blockedUserIds.includes(caller.ref.id)) {
    throw createUserNotFoundError();
  }
  if (caller.blockedUserIds.includes(other.ref.id)) {
    throw new AppError('user-blocked', `The caller has blocked ${other.ref.id}`);
  }
  if (caller.friendIds.includes(other.ref.id)) {
    throw new AppError('already-friends', `The caller is a friend of ${other.ref.id}`);
  }
  if (caller.friendIds.length >= MAX_FRIEND_COUNT) {
    throw new AppError('own-friend-limit-reached', `The caller has ${MAX_FRIEND_COUNT} friends`);
  }
  if (other.friendIds.length >= MAX_FRIEND_COUNT) {
    const message = `User ${other.ref.id} has ${MAX_FRIEND_COUNT} friends`;
    throw new AppError('other-friend-limit-reached', message);
  }
}

export function writeFriendship(
  { transaction, friendshipRef }: Relationship,
  friendship: Omit<Friendship, 'createdAt'>,
  createdAt: Date,
): void {
  const userIds = [friendship.requesterId, friendship.addresseeId].sort();
  transaction.set(friendshipRef, { ...friendship, userIds, createdAt });
}

/** Accepts the other user's request or invite. The rules grant access from `friendIds`. */
export function startFriendship(relationship: Relationship, now: Date): void {
  const { transaction, caller, other } = relationship;
  assertCanBecomeFriends(relationship);
  writeFriendship(
    relationship,
    { requesterId: other.ref.id, addresseeId: caller.ref.id, status: 'accepted' },
    now,
  );
  transaction.update(caller.ref, { friendIds: FieldValue.arrayUnion(other.ref.id) });
  transaction.update(other.ref, { friendIds: FieldValue.arrayUnion(caller.ref.id) });
}

/**
 * Deletes the friendship and removes each user from the other's `friendIds`. The trigger
 * `syncFriendshipActivity` then removes their tags and activity items.
 */
export function endFriendship({ transaction, caller, other, friendshipRef }: Relationship): void {
  transaction.delete(friendshipRef);
  transaction.update(caller.ref, { friendIds: FieldValue.arrayRemove(other.ref.id) });
  transaction.update(other.ref, { friendIds: FieldValue.arrayRemove(caller.ref.id) });
}
