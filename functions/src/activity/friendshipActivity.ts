import { type Friendship, friendshipSchema, userSchema } from '@fernday/domain';

import type { DocumentChange } from '../core/defineTrigger';
import { parseSnapshot, readUser } from '../core/documents';
import { deleteDocuments } from '../core/paging';
import type { Dependencies } from '../dependencies';
import { removeUserFromMoments } from '../tags/removeUserFromMoments';
import { sendActivityPushes } from './activityPushes';
import { type ActivityEvent, reconcileActivity } from './reconcileActivity';

function getFriendshipEvent(refId: string, friendship: Friendship | null): ActivityEvent | null {
  if (!friendship || friendship.status === 'declined') {
    return null;
  }
  const { requesterId, addresseeId, status } = friendship;
  return status === 'pending'
    ? { kind: 'request', userId: addresseeId, actorId: requesterId, refId, thumbnail: null }
    : { kind: 'accepted', userId: requesterId, actorId: addresseeId, refId, thumbnail: null };
}

/**
 * Writes the `request` or `accepted` activity item that matches the current status of
 * `friendshipId`.
 */
export async function reconcileFriendship(
  dependencies: Dependencies,
  friendshipId: string,
): Promise<void> {
  const { firestore } = dependencies;
  const { actor, pushEvents } = await firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(firestore.doc(`friendships/${friendshipId}`));
    const event = getFriendshipEvent(friendshipId, parseSnapshot(friendshipSchema, snapshot));
    const actorSnapshot = event && (await transaction.get(firestore.doc(`users/${event.actorId}`)));
    return {
      actor: actorSnapshot && parseSnapshot(userSchema, actorSnapshot),
      pushEvents: await reconcileActivity(dependencies, transaction, {
        refId: friendshipId,
        events: event && actorSnapshot?.exists ? [event] : [],
      }),
    };
  });
  await sendActivityPushes(dependencies, actor, pushEvents);
}

/**
 * Removes the tags and activity items that `viewerId` has for moments of `ownerId`. Does nothing
 * when the two users are friends again.
 */
async function removeFormerViewer(
  { firestore }: Dependencies,
  ownerId: string,
  viewerId: string,
): Promise<void> {
  const owner = await readUser(firestore, ownerId);
  if (owner?.friendIds.includes(viewerId)) {
    return;
  }
  const ownerMoments = firestore.collection('moments').where('ownerId', '==', ownerId);
  await removeUserFromMoments(ownerMoments, 'taggedUserIds', viewerId);
  await deleteDocuments(
    firestore
      .collection('activity')
      .where('userId', '==', viewerId)
      .where('actorId', '==', ownerId)
      .where('kind', 'in', ['posted', 'tagged']),
  );
}

export async function syncFriendshipActivity(
  dependencies: Dependencies,
  { before, after }: DocumentChange,
): Promise<void> {
  await reconcileFriendship(dependencies, after.id);
  const previousFriendship = parseSnapshot(friendshipSchema, before);
  if (previousFriendship?.status === 'accepted') {
    await removeFormerViewer(
      dependencies,
      previousFriendship.requesterId,
      previousFriendship.addresseeId,
    );
    await removeFormerViewer(
      dependencies,
      previousFriendship.addresseeId,
      previousFriendship.requesterId,
    );
  }
}
