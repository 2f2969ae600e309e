import { deleteDocuments } from '../core/paging';
import type { Dependencies } from '../dependencies';
import { removeObjectsByPrefix } from '../media/removeObjects';
import { getPostKeyPrefix, postOwnerSchema, queryPostOwners, queryPostReports } from './postOwners';

/**
 * Deletes the posts of `userId` with their media and the reports about them.
 * Call it after `users/{userId}` is deleted, which stops new posts. Safe to interrupt and repeat.
 */
export async function deleteGlobeData(
  { firestore, mediaStore }: Pick<Dependencies, 'firestore' | 'mediaStore'>,
  userId: string,
): Promise<void> {
  const postOwners = queryPostOwners(firestore, 'ownerId', userId);
  const { docs } = await postOwners.get();
  const postIds = docs.map(snapshot => postOwnerSchema.parse(snapshot.data()).postId);

  // The post documents are deleted first, so that a media store failure cannot keep them published.
  await Promise.all(postIds.map(postId => firestore.doc(`globePosts/${postId}`).delete()));
  for (const postId of postIds) {
    await removeObjectsByPrefix(mediaStore, getPostKeyPrefix(postId));
    await deleteDocuments(queryPostReports(firestore, postId));
  }
  await deleteDocuments(postOwners);
}
