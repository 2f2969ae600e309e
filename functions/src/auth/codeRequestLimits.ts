import { DAY_MS, getErrorReason, HOUR_MS, MINUTE_MS } from '@fernday/domain';

import { getAddressBlock } from '../core/ipNetwork';
import {
  consumeRateLimit,
  type RateLimit,
  type Refund,
  reserveRateLimit,
} from '../core/rateLimits';
import { reserveToken, type TokenBucket } from '../core/tokenBucket';
import type { Dependencies } from '../dependencies';
import { findUserId } from './signInEmails';

function createDailyBucket(name: string, capacity: number): TokenBucket {
  return { name, capacity, refillIntervalMs: DAY_MS / capacity };
}

/**
 * With `FALLBACK_BUCKET`, limits each mailbox to 20 codes, and so to 100 guesses, a day. Anyone can
 * request codes for an address, so a stranger can empty this bucket.
 */
const MAILBOX_BUCKET = createDailyBucket('codes-per-email', 4);

/**
 * Supplies a mailbox's codes while `MAILBOX_BUCKET` is empty. Each requester gets only a small
 * share, so emptying it takes at least eight networks in four address blocks.
 */
const FALLBACK_BUCKET = createDailyBucket('fallback-codes-per-email', 16);
/** One code and its resend. */
const FALLBACK_NETWORK_BUCKET = createDailyBucket('fallback-codes-per-email-and-network', 2);
/** A phone on mobile data gets another network in the same address block by reconnecting. */
const FALLBACK_BLOCK_BUCKET = createDailyBucket('fallback-codes-per-email-and-block', 4);

/** Limits guesses of unconfirmed codes, which stay valid although their quota is refunded. */
const UNCONFIRMED_BUCKET = createDailyBucket('unconfirmed-codes-per-email', 10);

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

/**
 * The only limit that counts failed messages too. `windowMs` is short, because a network that reaches
 * `maxCount` during a mail outage is refused until the window ends.
 */
export const SEND_ATTEMPT_LIMIT: RateLimit = {
  name: 'send-attempts-per-ip',
  maxCount: 30,
  windowMs: 5 * MINUTE_MS,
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

const skipRefund: Refund = async () => {};

/** Runs `reservations` in order. When one rejects, the earlier ones are refunded. */
async function reserveQuotas(reservations: (() => Promise<Refund>)[]): Promise<Refund> {
  const refunds: Refund[] = [];
  async function refundAll(): Promise<void> {
    await Promise.all(refunds.map(refundQuota => refundQuota()));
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

async function reserveMailboxQuota(
  dependencies: Dependencies,
  mailbox: string,
  network: string,
): Promise<Refund> {
  try {
    return await reserveToken(dependencies, MAILBOX_BUCKET, mailbox);
  } catch (error) {
    if (getErrorReason(error) !== 'rate-limited') {
      throw error;
    }
    const addressBlock = getAddressBlock(network);
    return reserveQuotas([
      () => reserveToken(dependencies, FALLBACK_NETWORK_BUCKET, `${mailbox} ${network}`),
      () => reserveToken(dependencies, FALLBACK_BLOCK_BUCKET, `${mailbox} ${addressBlock}`),
      () => reserveToken(dependencies, FALLBACK_BUCKET, mailbox),
    ]);
  }
}

async function reserveGlobalQuota(dependencies: Dependencies, email: string): Promise<Refund> {
  try {
    return await reserveRateLimit(dependencies, GLOBAL_HOURLY_LIMIT, GLOBAL_SUBJECT);
  } catch (error) {
    if (getErrorReason(error) === 'rate-limited') {
      dependencies.logger.error('The hourly limit on all codes is reached', error);
      if (await findUserId(dependencies, email)) {
        return skipRefund;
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
  return reserveQuotas([
    () => reserveRateLimit(dependencies, NETWORK_HOURLY_LIMIT, { address: network }),
    () => reserveRateLimit(dependencies, NETWORK_DAILY_LIMIT, { address: network }),
    () => reserveMailboxQuota(dependencies, getMailbox(email), network),
    () => reserveGlobalQuota(dependencies, email),
    async () => {
      await consumeRateLimit(dependencies, SEND_ATTEMPT_LIMIT, { address: network });
      return skipRefund;
    },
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
