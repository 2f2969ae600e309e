import { AppError, type CallableRequest, DAY_MS } from '@fernday/domain';

import type { Caller } from '../core/callers';
import { consumeRateLimit, type RateLimit } from '../core/rateLimits';
import type { Dependencies } from '../dependencies';
import { postOwnerSchema, queryPostOwners, queryPostReports } from './postOwners';
import { writePost } from './writePost';

/** The number of distinct reporters at which a post is withdrawn for all users. */
const REMOVAL_REPORT_COUNT = 3;

const REPORT_RATE_LIMIT: RateLimit = { name: 'post-report', maxCount: 50, windowMs: DAY_MS };

export async function reportPost(
  dependencies: Dependencies,
  { postId, reason }: CallableRequest<'reportGlobePost'>,
  { userId }: Caller,
): Promise<void> {
  const { clock, firestore } = dependencies;
  await consumeRateLimit(dependencies, REPORT_RATE_LIMIT, { userId });

  const removedMomentId = await firestore.runTransaction(async transaction => {
    const [ownerSnapshot] = (await transaction.get(queryPostOwners(firestore, 'postId', postId)))
      .docs;
    const postOwner = ownerSnapshot && postOwnerSchema.parse(ownerSnapshot.data());
    if (!postOwner || postOwner.isArchived) {
      throw new AppError('globe-post-gone', `postId ${postId} is unknown or has expired`);
    }

    const reports = await transaction.get(queryPostReports(firestore, postId));
    const reporterIds = new Set(reports.docs.map(report => report.get('reporterId')));
    if (!reporterIds.has(userId)) {
      reporterIds.add(userId);
      // The reporter can read this document, so it must not contain `ownerId`.
      transaction.create(firestore.doc(`reports/${userId}_${postId}`), {
        kind: 'globe-post',
        reporterId: userId,
        globePostId: postId,
        reason,
        createdAt: clock.now(),
      });
    }

    const isRemoved = postOwner.isRemoved || reporterIds.size >= REMOVAL_REPORT_COUNT;
    const reportedKey = postOwner.mediaCopy?.sourceKey ?? postOwner.reportedKey;
    transaction.update(ownerSnapshot.ref, { isRemoved, reportedKey });
    return isRemoved ? ownerSnapshot.id : null;
  });

  if (removedMomentId !== null) {
    await writePost(dependencies, removedMomentId);
  }
}
