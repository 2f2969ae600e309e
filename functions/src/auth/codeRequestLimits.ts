import { DAY_MS, HOUR_MS } from '@fernday/domain';

import type { RateLimit } from '../core/rateLimits';
import type { TokenBucket } from '../core/tokenBucket';

export const EMAIL_HOURLY_LIMIT: RateLimit = {
  name: 'codes-per-email-hourly',
  maxCount: 5,
  windowMs: HOUR_MS,
};

/**
 * Bounds guessing at ten codes a day. Anyone can request the codes of an address, so they refill
 * one at a time: a fixed window would lock the owner out until it ends.
 */
export const EMAIL_BUCKET: TokenBucket = {
  name: 'codes-per-email',
  capacity: 10,
  refillIntervalMs: DAY_MS / 10,
};

/** Higher than the e-mail limits, because a mobile network puts many people behind one address. */
export const IP_HOURLY_LIMIT: RateLimit = {
  name: 'codes-per-ip-hourly',
  maxCount: 30,
  windowMs: HOUR_MS,
};

export const IP_DAILY_LIMIT: RateLimit = {
  name: 'codes-per-ip-daily',
  maxCount: 100,
  windowMs: DAY_MS,
};
