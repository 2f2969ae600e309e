import { FieldValue } from 'firebase-admin/firestore';

import type { Dependencies } from '../../functions/src/dependencies';

/** Sets `sealAt` of the drafts of `userId`, and `expiresAt` of their globe posts, to the present. */
export async function expireDrafts(
  { clock, firestore }: Dependencies,
  userId: string,
): Promise<void> {
  const now = clock.now();
  const drafts = await firestore
    .collection('moments')
    .where('ownerId', '==', userId)
    .where('state', '==', 'draft')
    .get();

  const batch = firestore.batch();
  for (const draft of drafts.docs) {
    batch.update(draft.ref, { sealAt: now, updatedAt: FieldValue.serverTimestamp() });
    const postOwner = await firestore.doc(`globePostOwners/${draft.id}`).get();
    if (postOwner.exists) {
      batch.update(postOwner.ref, { expiresAt: now });
      const post = await firestore.doc(`globePosts/${postOwner.get('postId')}`).get();
      if (post.exists) {
        batch.update(post.ref, { expiresAt: now });
      }
    }
  }
  await batch.commit();
}
