import { FieldValue, type Query } from 'firebase-admin/firestore';

import { readPages } from '../core/paging';

/** Removes `userId` from the list `fieldName` of each of `moments`, sealed or not. */
export async function removeUserFromMoments(
  moments: Query,
  fieldName: 'taggedUserIds' | 'untaggedUserIds',
  userId: string,
): Promise<void> {
  for await (const snapshots of readPages(moments.where(fieldName, 'array-contains', userId))) {
    const batch = moments.firestore.batch();
    for (const { ref } of snapshots) {
      batch.update(ref, {
        [fieldName]: FieldValue.arrayRemove(userId),
        updatedAt: FieldValue.serverTimestamp(),
      });
    }
    await batch.commit();
  }
}
