import { DAY_MS, HOUR_MS } from '@fernday/domain';

import type { RateLimit } from '../core/rateLimits';
import type { TokenBucket } from '../core/tokenBucket';

export const EMAIL_HOURLY_LIMIT: RateLimit = {
  name: 'codes-per-email-hourly',
  maxCount: 5,
  windowMs: HOUR_MS,
};

/**
 * Limits brute-force attempts to 10 codes a day for each e-mail address. Anyone can request codes
 * for an address, so this is a token bucket: an exhausted fixed window would block the owner's
 * sign-in until the window ends.
 */
export const EMAIL_BUCKET: TokenBucket = {
  name: 'codes-per-email',
  capacity: 10,
  refillIntervalMs: DAY_MS / 10,
};

/** The IP limits exceed the e-mail limits, because users behind carrier NAT share an IP address. */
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
