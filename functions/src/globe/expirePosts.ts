import { DAY_MS } from '@fernday/domain';
import { FieldValue, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { deleteDocuments, processDocuments } from '../core/paging';
import type { Dependencies } from '../dependencies';
import { removeObjectsByPrefix } from '../media/removeObjects';
import { getPostKeyPrefix, postOwnerSchema, queryPostReports } from './postOwners';

/** How long the reports, evidence and `globePostOwners` document of a post are kept after it expires. */
const REPORT_RETENTION_MS = 30 * DAY_MS;

/**
 * Changes `visibility` from `globe` to `friends`. The transaction keeps a concurrent change to
 * `private` from being overwritten.
 */
function setFriendsVisibility({ ref }: QueryDocumentSnapshot): Promise<void> {
  return ref.firestore.runTransaction(async transaction => {
    if ((await transaction.get(ref)).get('visibility') === 'globe') {
      transaction.update(ref, {
        visibility: 'friends',
        globeStatus: FieldValue.delete(),
        updatedAt: FieldValue.serverTimestamp(),
      });
    }
  });
}

async function expirePostOwner(
  { firestore, mediaStore }: Dependencies,
  snapshot: QueryDocumentSnapshot,
): Promise<void> {
  const { postId, evidenceKeys, isArchived, expiresAt } = postOwnerSchema.parse(snapshot.data());
  const reports = queryPostReports(firestore, postId);
  if (isArchived) {
    await deleteDocuments(reports);
  }
  const hasNoReports = (await reports.limit(1).get()).empty;
  // Removing by prefix includes a copy that an interrupted trigger did not record in `mediaCopy`.
  await removeObjectsByPrefix(mediaStore, getPostKeyPrefix(postId), {
    excludedKeys: hasNoReports ? [] : evidenceKeys,
  });
  if (hasNoReports) {
    await snapshot.ref.delete();
  } else {
    await snapshot.ref.update({
      isArchived: true,
      mediaCopy: null,
      expiresAt: new Date(expiresAt + REPORT_RETENTION_MS),
    });
  }
}

/**
 * Deletes the posts whose `expiresAt` is at or before `now`, and sets their moments to `friends`.
 */
export async function expirePosts(dependencies: Dependencies, now: Date): Promise<void> {
  const { firestore, logger } = dependencies;
  const posts = firestore.collection('globePosts');
  await deleteDocuments(posts.where('expiresAt', '<=', now));
  await processDocuments(
    logger,
    firestore.collection('globePostOwners').where('expiresAt', '<=', now),
    snapshot => expirePostOwner(dependencies, snapshot),
  );
  await processDocuments(
    logger,
    firestore.collection('moments').where('visibility', '==', 'globe').where('sealAt', '<=', now),
    setFriendsVisibility,
  );

  // The count is stored, because a count query would cost each client one read per 1,000 posts.
  const { count } = (await posts.count().get()).data();
  await firestore.doc('globeStats/current').set({ postCount: count });
}
