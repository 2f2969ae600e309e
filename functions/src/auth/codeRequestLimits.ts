import { DAY_MS, getErrorReason, HOUR_MS } from '@fernday/domain';

import { type RateLimit, type Refund, reserveRateLimit } from '../core/rateLimits';
import { reserveToken, type TokenBucket } from '../core/tokenBucket';
import type { Dependencies } from '../dependencies';
import { findUserId } from './authUsers';

/**
 * Limits mail and brute-force attempts to 10 codes a day for each mailbox. Anyone can request codes
 * for an address, so this is a token bucket: an exhausted fixed window would block the owner's
 * sign-in until the window ends.
 */
const MAILBOX_BUCKET: TokenBucket = {
  name: 'codes-per-email',
  capacity: 10,
  refillIntervalMs: DAY_MS / 10,
};

/** Half of `MAILBOX_BUCKET`, so that requests from one network cannot empty it. */
const MAILBOX_NETWORK_BUCKET: TokenBucket = {
  name: 'codes-per-email-and-network',
  capacity: MAILBOX_BUCKET.capacity / 2,
  refillIntervalMs: MAILBOX_BUCKET.refillIntervalMs * 2,
};

/** Limits brute-force attempts on unconfirmed codes, which are refunded to `MAILBOX_BUCKET`. */
const UNCONFIRMED_BUCKET: TokenBucket = { ...MAILBOX_BUCKET, name: 'unconfirmed-codes-per-email' };

/** The network limits exceed the mailbox limits, because users behind carrier NAT share one. */
export const NETWORK_HOURLY_LIMIT: RateLimit = {
  name: 'codes-per-ip-hourly',
  maxCount: 30,
  windowMs: HOUR_MS,
};

export const NETWORK_DAILY_LIMIT: RateLimit = {
  name: 'codes-per-ip-daily',
  maxCount: 100,
  windowMs: DAY_MS,
};

/** Protects the mail account from suspension. Above it, only addresses with an account get codes. */
export const GLOBAL_HOURLY_LIMIT: RateLimit = {
  name: 'codes-hourly',
  maxCount: 1_000,
  windowMs: HOUR_MS,
};

export const GLOBAL_SUBJECT = { address: '*' };

/** Returns `email` without its `+tag`, since all sub-addresses deliver to one mailbox. */
function getMailbox(email: string): string {
  return email.replace(/\+[^@]*@/, '@');
}

/** Runs `reservations` in order. When one rejects, the earlier ones are refunded. */
async function reserveAll(reservations: (() => Promise<Refund>)[]): Promise<Refund> {
  const refunds: Refund[] = [];
  async function refundAll(): Promise<void> {
    await Promise.all(refunds.map(refund => refund()));
  }

  try {
    for (const reserveQuota of reservations) {
      refunds.push(await reserveQuota());
    }
  } catch (error) {
    await refundAll();
    throw error;
  }
  return refundAll;
}

async function reserveGlobalQuota(dependencies: Dependencies, email: string): Promise<Refund> {
  try {
    return await reserveRateLimit(dependencies, GLOBAL_HOURLY_LIMIT, GLOBAL_SUBJECT);
  } catch (error) {
    if (getErrorReason(error) === 'rate-limited') {
      dependencies.logger.error('The hourly limit on all codes is reached', error);
      if (await findUserId(dependencies, email)) {
        return async () => {};
      }
    }
    throw error;
  }
}

/** Counts one code against every limit, or against none when it rejects with `rate-limited`. */
export function reserveCodeQuota(
  dependencies: Dependencies,
  email: string,
  network: string,
): Promise<Refund> {
  const mailbox = getMailbox(email);
  return reserveAll([
    () => reserveRateLimit(dependencies, NETWORK_HOURLY_LIMIT, { address: network }),
    () => reserveRateLimit(dependencies, NETWORK_DAILY_LIMIT, { address: network }),
    () => reserveToken(dependencies, MAILBOX_NETWORK_BUCKET, `${mailbox} ${network}`),
    () => reserveToken(dependencies, MAILBOX_BUCKET, mailbox),
    () => reserveGlobalQuota(dependencies, email),
  ]);
}

/** Resolves with true when one more unconfirmed code for `email` may stay valid. */
export function tryReserveUnconfirmedCode(
  dependencies: Dependencies,
  email: string,
): Promise<boolean> {
  return reserveToken(dependencies, UNCONFIRMED_BUCKET, getMailbox(email)).then(
    () => true,
    () => false,
  );
}
