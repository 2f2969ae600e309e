import { HOUR_MS } from '@fernday/domain';

import { setUpTestBackend } from '../testing/testBackend';
import { reserveToken, type TokenBucket } from './tokenBucket';

const backend = setUpTestBackend();
const BUCKET: TokenBucket = { name: 'test', capacity: 2, refillIntervalMs: HOUR_MS };

/** Requests one token more than the capacity, and returns how many were granted. */
async function drainBucket(address = 'ada@example.test'): Promise<number> {
  let tokenCount = 0;
  for (let index = 0; index <= BUCKET.capacity; index++) {
    await reserveToken(backend, BUCKET, address).then(
      () => tokenCount++,
      error => expect(error).toMatchObject({ reason: 'rate-limited' }),
    );
  }
  return tokenCount;
}

beforeEach(() => drainBucket());

it('gives each address a full bucket', async () => {
  expect(await drainBucket('ben@example.test')).toBe(BUCKET.capacity);
});

it.each([
  { elapsedMs: HOUR_MS - 1, expectedCount: 0 },
  { elapsedMs: HOUR_MS, expectedCount: 1 },
  { elapsedMs: 10 * HOUR_MS, expectedCount: BUCKET.capacity },
])('refills to $expectedCount after $elapsedMs ms', async ({ elapsedMs, expectedCount }) => {
  backend.clock.advanceTime(elapsedMs);

  expect(await drainBucket()).toBe(expectedCount);
});
