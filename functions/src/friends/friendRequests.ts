import { AppError, type CallableRequest, type CallableResponse } from '@fernday/domain';

import { recordNotifications } from '../activity/notificationLog';
import type { Caller } from '../core/callers';
import { consumeRateLimit } from '../core/rateLimits';
import type { Dependencies } from '../dependencies';
import { REQUEST_LIMIT } from './friendRateLimits';
import {
  assertCanBecomeFriends,
  hasPendingRequest,
  type Relationship,
  startFriendship,
  updateRelationship,
  writeFriendship,
} from './relationship';

/**
 * Creates a pending request to `addresseeId`, unless one exists. When `addresseeId` already has a
 * pending request to the caller, accepts that request instead.
 */
export async function sendFriendRequest(
  dependencies: Dependencies,
  { userId: addresseeId }: CallableRequest<'sendFriendRequest'>,
  { userId: requesterId }: Caller,
): Promise<CallableResponse<'sendFriendRequest'>> {
  await consumeRateLimit(dependencies, REQUEST_LIMIT, { userId: requesterId });
  const now = dependencies.clock.now();

  return updateRelationship(dependencies, requesterId, addresseeId, relationship => {
    if (hasPendingRequest(relationship, relationship.other)) {
      startFriendship(relationship, now);
      return { status: 'accepted' };
    }
    assertCanBecomeFriends(relationship);
    if (!hasPendingRequest(relationship, relationship.caller)) {
      writeFriendship(relationship, { requesterId, addresseeId, status: 'pending' }, now);
    }
    return { status: 'pending' };
  });
}

export function acceptFriendRequest(
  dependencies: Dependencies,
  { userId }: CallableRequest<'acceptFriendRequest'>,
  caller: Caller,
): Promise<void> {
  return updateRelationship(dependencies, caller.userId, userId, relationship => {
    if (hasPendingRequest(relationship, relationship.other)) {
      startFriendship(relationship, dependencies.clock.now());
    } else if (relationship.friendship?.status !== 'accepted') {
      throw new AppError('friend-request-not-found', `User ${userId} has no pending request`);
    }
  });
}

/** A late decline or cancellation must fail, because `other` can now read the caller's moments. */
function assertNotAccepted({ friendship, other }: Relationship): void {
  if (friendship?.status === 'accepted') {
    throw new AppError('already-friends', `The caller is already a friend of ${other.ref.id}`);
  }
}

export function declineFriendRequest(
  dependencies: Dependencies,
  { userId }: CallableRequest<'declineFriendRequest'>,
  caller: Caller,
): Promise<void> {
  return updateRelationship(dependencies, caller.userId, userId, relationship => {
    assertNotAccepted(relationship);
    if (hasPendingRequest(relationship, relationship.other)) {
      const { transaction, friendshipRef } = relationship;
      transaction.update(friendshipRef, { status: 'declined' });
      // Renews the log entry, so that `userId` cannot notify the caller for 30 days from now.
      recordNotifications(dependencies, transaction, friendshipRef.id, [
        { kind: 'request', userId: caller.userId, actorId: userId },
      ]);
    }
  });
}

export function cancelFriendRequest(
  dependencies: Dependencies,
  { userId }: CallableRequest<'cancelFriendRequest'>,
  caller: Caller,
): Promise<void> {
  return updateRelationship(dependencies, caller.userId, userId, relationship => {
    assertNotAccepted(relationship);
    if (hasPendingRequest(relationship, relationship.caller)) {
      relationship.transaction.delete(relationship.friendshipRef);
    }
  });
}
