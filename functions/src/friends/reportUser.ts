import type { CallableRequest } from '@fernday/domain';

import type { Caller } from '../core/callers';
import { consumeRateLimit } from '../core/rateLimits';
import type { Dependencies } from '../dependencies';
import { REPORT_LIMIT } from './friendRateLimits';
import { updateRelationship } from './relationship';

/**
 * Stores a report for the operator. It replaces an earlier report by `reporterId` about
 * `reportedUserId`.
 */
export async function reportUser(
  dependencies: Dependencies,
  { userId: reportedUserId, reason }: CallableRequest<'reportUser'>,
  { userId: reporterId }: Caller,
): Promise<void> {
  const { clock, firestore } = dependencies;
  await consumeRateLimit(dependencies, REPORT_LIMIT, { userId: reporterId });
  const reportRef = firestore.doc(`reports/${reporterId}_person_${reportedUserId}`);
  await updateRelationship(dependencies, reporterId, reportedUserId, ({ transaction }) => {
    transaction.set(reportRef, {
      kind: 'person',
      reporterId,
      reportedUserId,
      reason,
      createdAt: clock.now(),
    });
  });
}
