import { FieldValue, type Query } from 'firebase-admin/firestore';

import { updateDocuments } from '../core/paging';

/** Removes `userId` from the list `fieldName` of each of `moments`, sealed or not. */
export function removeUserFromMoments(
  moments: Query,
  fieldName: 'taggedUserIds' | 'untaggedUserIds',
  userId: string,
): Promise<void> {
  return updateDocuments(moments.where(fieldName, 'array-contains', userId), {
    [fieldName]: FieldValue.arrayRemove(userId),
    updatedAt: FieldValue.serverTimestamp(),
  });
}
