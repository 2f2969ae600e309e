import { FieldValue, type Firestore, type Query } from 'firebase-admin/firestore';

import { queryActorPushMessages } from '../activity/activityPushes';
import { deleteNotificationLogs } from '../activity/notificationLog';
import { deleteDocuments, readPages, updateDocuments } from '../core/paging';
import type { Dependencies } from '../dependencies';
import { removeUserFromMoments } from '../tags/removeUserFromMoments';
import { queryInvites } from './invites';

/** The fields that hold a user id, by collection. */
const USER_ID_FIELDS = {
  activity: ['userId'],
  reports: ['reportedUserId'],
  tags: ['taggedUserId', 'taggedById'],
};

function removeUserFromLists(documents: Query, fieldName: string, userId: string): Promise<void> {
  return updateDocuments(documents.where(fieldName, 'array-contains', userId), {
    [fieldName]: FieldValue.arrayRemove(userId),
  });
}

/** Keeps the reports by `userId` for the operator, under ids and with fields that do not name them. */
async function anonymizeReports(firestore: Firestore, userId: string): Promise<void> {
  const reports = firestore.collection('reports');
  for await (const snapshots of readPages(reports.where('reporterId', '==', userId))) {
    const batch = firestore.batch();
    for (const snapshot of snapshots) {
      batch.create(reports.doc(), { ...snapshot.data(), reporterId: null });
      // The precondition keeps an overlapping run from creating a second copy.
      batch.delete(snapshot.ref, { exists: true });
    }
    await batch.commit();
  }
}

/** Removes `userId` from what other people see: friendships, requests, tags, activity and pushes. */
export async function deleteVisibleFriendData(
  { firestore }: Dependencies,
  userId: string,
): Promise<void> {
  // Friendships are deleted first, so that no trigger creates activity for `userId` afterwards.
  await removeUserFromLists(firestore.collection('users'), 'friendIds', userId);
  await deleteDocuments(
    firestore.collection('friendships').where('userIds', 'array-contains', userId),
  );
  await removeUserFromMoments(firestore.collection('moments'), 'taggedUserIds', userId);
  await deleteDocuments(firestore.collection('activity').where('actorId', '==', userId));
  await deleteDocuments(queryActorPushMessages(firestore, userId));
}

/** Removes `userId` from every friendship, tag, invite, activity item, block and report. */
export async function deleteFriendData(dependencies: Dependencies, userId: string): Promise<void> {
  const { firestore } = dependencies;
  await deleteVisibleFriendData(dependencies, userId);
  await removeUserFromLists(firestore.collection('users'), 'blockedUserIds', userId);
  await removeUserFromLists(firestore.collection('invites'), 'excludedUserIds', userId);
  await removeUserFromMoments(firestore.collection('moments'), 'untaggedUserIds', userId);
  await deleteDocuments(queryInvites(firestore, userId));
  await deleteNotificationLogs(firestore, userId);
  await anonymizeReports(firestore, userId);
  for (const [collectionName, fieldNames] of Object.entries(USER_ID_FIELDS)) {
    for (const fieldName of fieldNames) {
      await deleteDocuments(firestore.collection(collectionName).where(fieldName, '==', userId));
    }
  }
}
