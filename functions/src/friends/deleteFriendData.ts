import { FieldValue, type Firestore, type Query } from 'firebase-admin/firestore';

import { queryActorPushMessages } from '../activity/activityPushes';
import { deleteDocuments, updateDocuments } from '../core/paging';
import type { Dependencies } from '../dependencies';
import { removeUserFromMoments } from '../tags/removeUserFromMoments';
import { queryInvites } from './invites';

/** The fields that hold a user id, by collection. */
const USER_ID_FIELDS = {
  activity: ['userId', 'actorId'],
  reports: ['reporterId', 'reportedUserId'],
  tags: ['taggedUserId', 'taggedById'],
};

function removeUserFromLists(documents: Query, fieldName: string, userId: string): Promise<void> {
  return updateDocuments(documents.where(fieldName, 'array-contains', userId), {
    [fieldName]: FieldValue.arrayRemove(userId),
  });
}

/** Ends every friendship and request of `userId`. */
async function endAllFriendships(firestore: Firestore, userId: string): Promise<void> {
  await removeUserFromLists(firestore.collection('users'), 'friendIds', userId);
  await deleteDocuments(
    firestore.collection('friendships').where('userIds', 'array-contains', userId),
  );
}

/** Removes every friendship, tag, invite, activity item, block and report that names `userId`. */
export async function deleteFriendData({ firestore }: Dependencies, userId: string): Promise<void> {
  // Friendships are deleted first, so that no trigger creates activity for `userId` afterwards.
  await endAllFriendships(firestore, userId);
  await removeUserFromLists(firestore.collection('users'), 'blockedUserIds', userId);
  await removeUserFromLists(firestore.collection('invites'), 'excludedUserIds', userId);
  await removeUserFromMoments(firestore.collection('moments'), 'taggedUserIds', userId);
  await removeUserFromMoments(firestore.collection('moments'), 'untaggedUserIds', userId);
  await deleteDocuments(queryInvites(firestore, userId));
  await deleteDocuments(queryActorPushMessages(firestore, userId));
  for (const [collectionName, fieldNames] of Object.entries(USER_ID_FIELDS)) {
    for (const fieldName of fieldNames) {
      await deleteDocuments(firestore.collection(collectionName).where(fieldName, '==', userId));
    }
  }
}
