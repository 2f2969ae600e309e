import { DAY_MS, getErrorReason } from '@fernday/domain';
import type { Firestore } from 'firebase-admin/firestore';

import type { Caller } from '../core/callers';
import { consumeRateLimit, type RateLimit } from '../core/rateLimits';
import type { Dependencies } from '../dependencies';

const MIN_ACCOUNT_AGE_MS = 7 * DAY_MS;
const MIN_SEALED_MOMENT_COUNT = 3;
const TRUSTED_REPORT_LIMIT: RateLimit = { name: 'trusted-report', maxCount: 5, windowMs: DAY_MS };

async function hasSealedMoments(firestore: Firestore, userId: string): Promise<boolean> {
  // Results are ordered by id, which ends with `localDate`, so these are the oldest moments.
  const { docs } = await firestore
    .collection('moments')
    .where('ownerId', '==', userId)
    .limit(MIN_SEALED_MOMENT_COUNT)
    .get();
  return docs.filter(moment => moment.get('state') === 'sealed').length === MIN_SEALED_MOMENT_COUNT;
}

/**
 * Returns whether the caller's next report counts towards the removal of a post, and if so consumes
 * one use of `TRUSTED_REPORT_LIMIT`.
 */
export async function claimTrustedReport(
  dependencies: Dependencies,
  { userId, user }: Caller,
): Promise<boolean> {
  const { clock, firestore } = dependencies;
  const isNewAccount = clock.now().getTime() - user.createdAt < MIN_ACCOUNT_AGE_MS;
  if (isNewAccount || user.isGlobeBanned || !(await hasSealedMoments(firestore, userId))) {
    return false;
  }
  try {
    await consumeRateLimit(dependencies, TRUSTED_REPORT_LIMIT, { userId });
    return true;
  } catch (error) {
    if (getErrorReason(error) === 'rate-limited') {
      return false;
    }
    throw error;
  }
}
