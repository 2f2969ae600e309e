import { AppError, type CallableRequest, DAY_MS, userSchema } from '@fernday/domain';
import { union } from 'es-toolkit';

import type { Caller } from '../core/callers';
import { parseSnapshot } from '../core/documents';
import { consumeRateLimit, type RateLimit } from '../core/rateLimits';
import type { Dependencies } from '../dependencies';
import { claimTrustedReport } from './claimTrustedReport';
import { type PostOwner, postOwnerSchema, queryPostOwners } from './postOwners';
import { writePost } from './writePost';

/** The number of trusted reports at which a post is withdrawn for all users. */
const REMOVAL_REPORT_COUNT = 3;

const REPORT_RATE_LIMIT: RateLimit = { name: 'post-report', maxCount: 50, windowMs: DAY_MS };

/** Returns the fields of `postOwner` after one more report. */
function applyReport(
  postOwner: PostOwner,
  isTrusted: boolean,
): Pick<PostOwner, 'evidenceKeys' | 'isRemoved' | 'trustedReportCount'> {
  const { approvedKey, evidenceKeys, isRemoved, mediaCopy } = postOwner;
  const isApproved = mediaCopy?.sourceKey === approvedKey;
  const trustedReportCount = postOwner.trustedReportCount + (isTrusted && !isApproved ? 1 : 0);
  return {
    evidenceKeys: union(evidenceKeys, mediaCopy ? [mediaCopy.mediaKey, mediaCopy.thumbKey] : []),
    isRemoved: isRemoved || trustedReportCount >= REMOVAL_REPORT_COUNT,
    trustedReportCount,
  };
}

export async function reportPost(
  dependencies: Dependencies,
  { postId, reason }: CallableRequest<'reportGlobePost'>,
  caller: Caller,
): Promise<void> {
  const { clock, firestore } = dependencies;
  const { userId } = caller;
  await consumeRateLimit(dependencies, REPORT_RATE_LIMIT, { userId });
  const isTrusted = await claimTrustedReport(dependencies, caller);
  const reportRef = firestore.doc(`reports/${userId}_${postId}`);

  const { momentId, isRemoved } = await firestore.runTransaction(async transaction => {
    const [snapshot] = (await transaction.get(queryPostOwners(firestore, 'postId', postId))).docs;
    const postOwner = snapshot && postOwnerSchema.parse(snapshot.data());
    if (!postOwner || postOwner.isArchived) {
      throw new AppError('globe-post-gone', `postId ${postId} is unknown or has expired`);
    }
    if (postOwner.ownerId === userId) {
      throw new AppError('globe-post-is-own', `postId ${postId} belongs to the caller`);
    }
    if ((await transaction.get(reportRef)).exists) {
      return { momentId: snapshot.id, isRemoved: postOwner.isRemoved };
    }

    const ownerRef = firestore.doc(`users/${postOwner.ownerId}`);
    const owner = parseSnapshot(userSchema, await transaction.get(ownerRef));
    const fields = applyReport(postOwner, isTrusted && !owner?.blockedUserIds.includes(userId));
    transaction.update(snapshot.ref, fields);
    // The reporter can read this document, so it must not contain `ownerId`.
    transaction.create(reportRef, {
      kind: 'globe-post',
      reporterId: userId,
      globePostId: postId,
      reason,
      createdAt: clock.now(),
    });
    return { momentId: snapshot.id, isRemoved: fields.isRemoved };
  });

  if (isRemoved) {
    await writePost(dependencies, momentId);
  }
}
