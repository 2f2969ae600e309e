import { DAY_MS, HOUR_MS } from '@fernday/domain';

import type { RateLimit } from '../core/rateLimits';

/** Applies to lookups by handle and by invite code, so that neither can be enumerated. */
export const LOOKUP_LIMIT: RateLimit = { name: 'friend-lookup', maxCount: 60, windowMs: HOUR_MS };

export const REQUEST_LIMIT: RateLimit = { name: 'friend-request', maxCount: 40, windowMs: DAY_MS };

export const REPORT_LIMIT: RateLimit = { name: 'user-report', maxCount: 20, windowMs: DAY_MS };

/** Applies to new invites. Returning a stored one is not limited. */
export const INVITE_LIMIT: RateLimit = { name: 'invite', maxCount: 20, windowMs: DAY_MS };
