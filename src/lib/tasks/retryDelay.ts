import { MINUTE_MS, SECOND_MS } from '@fernday/domain';

const INITIAL_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
const MAX_JITTER_RATIO = 0.25;

/**
 * Returns the delay after `failureCount` consecutive failures, doubling from 1 s to 5 min. `jitter`,
 * from 0 to 1, shortens it by up to a quarter, so that phones do not retry in step after an outage.
 */
export function getRetryDelayMs(failureCount: number, jitter: number): number {
  const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return Math.round(delayMs * (1 - MAX_JITTER_RATIO * jitter));
}
