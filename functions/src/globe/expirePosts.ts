import { DAY_MS } from '@fernday/domain';
import { FieldValue, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { deleteDocuments, processDocuments } from '../core/paging';
import type { Dependencies } from '../dependencies';
import { removeObjectsByPrefix } from '../media/removeObjects';
import { getPostKeyPrefix, postOwnerSchema, queryPostReports } from './postOwners';

/** How long after a reported post expires the operator can still find its owner. */
const REPORT_RETENTION_MS = 30 * DAY_MS;

/** A transaction, so that a moment that its owner has just made private is not widened. */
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
  const { postId, isArchived, expiresAt } = postOwnerSchema.parse(snapshot.data());
  // By prefix, which includes a copy that an interrupted trigger never recorded.
  await removeObjectsByPrefix(mediaStore, getPostKeyPrefix(postId));

  const reports = queryPostReports(firestore, postId);
  if (isArchived) {
    await deleteDocuments(reports);
  }
  if ((await reports.limit(1).get()).empty) {
    await snapshot.ref.delete();
  } else {
    await snapshot.ref.update({
      isArchived: true,
      mediaCopy: null,
      expiresAt: new Date(expiresAt + REPORT_RETENTION_MS),
    });
  }
}

/** Takes every moment whose day has ended off the globe. */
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

  // Counted once here, because a count costs every phone one read for each 1,000 posts.
  const { count } = (await posts.count().get()).data();
  await firestore.doc('globeStats/current').set({ postCount: count });
}
