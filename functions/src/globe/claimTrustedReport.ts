import { DAY_MS, getErrorReason } from '@fernday/domain';
import type { Firestore } from 'firebase-admin/firestore';

import type { Caller } from '../core/callers';
import { consumeRateLimit, type RateLimit } from '../core/rateLimits';
import type { Dependencies } from '../dependencies';

const MIN_ACCOUNT_AGE_MS = 7 * DAY_MS;
const MIN_SEALED_MOMENT_COUNT = 3;
/** The rules accept a `sealAt` up to 26 hours ahead, and the seal job can be late. */
const MAX_DRAFT_COUNT = 3;
const TRUSTED_REPORT_LIMIT: RateLimit = { name: 'trusted-report', maxCount: 5, windowMs: DAY_MS };

/** Imported moments do not count, because one call creates many. They are always the oldest. */
async function hasSealedMoments(firestore: Firestore, userId: string): Promise<boolean> {
  const { docs } = await firestore
    .collection('moments')
    .where('ownerId', '==', userId)
    .orderBy('localDate', 'desc')
    .limit(MAX_DRAFT_COUNT + MIN_SEALED_MOMENT_COUNT)
    .get();
  const sealedCaptures = docs.filter(
    moment => moment.get('state') === 'sealed' && !moment.get('importedFrom'),
  );
  return sealedCaptures.length >= MIN_SEALED_MOMENT_COUNT;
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
