import type { Firestore } from 'firebase-admin/firestore';

import { deleteDocuments } from '../core/paging';
import { postOwnerSchema, queryPostOwners, queryPostReports } from './postOwners';

export async function listPostIds(firestore: Firestore, userId: string): Promise<string[]> {
  const { docs } = await queryPostOwners(firestore, 'ownerId', userId).get();
  return docs.map(snapshot => postOwnerSchema.parse(snapshot.data()).postId);
}

/**
 * Deletes the posts of `userId` and the reports about them, but not their media.
 * Call it after `users/{userId}` is deleted, which stops new posts. Safe to interrupt and repeat.
 */
export async function deleteGlobeData(firestore: Firestore, userId: string): Promise<void> {
  for (const postId of await listPostIds(firestore, userId)) {
    await firestore.doc(`globePosts/${postId}`).delete();
    await deleteDocuments(queryPostReports(firestore, postId));
  }
  await deleteDocuments(queryPostOwners(firestore, 'ownerId', userId));
}
