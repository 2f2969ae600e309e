import { HOUR_MS } from '@fernday/domain';

import { readCollection } from '../testing/inspection';
import { setUpTestBackend } from '../testing/testBackend';
import { consumeRateLimit, type RateLimit, reserveRateLimit } from './rateLimits';

const backend = setUpTestBackend();
const LIMIT: RateLimit = { name: 'test', maxCount: 2, windowMs: HOUR_MS };

function consumeUses(userId: string, useCount: number): Promise<void> {
  return consumeRateLimit(backend, LIMIT, { userId }, useCount);
}

beforeEach(() => consumeUses('ada', LIMIT.maxCount));

it('refuses a use above maxCount', () =>
  expect(consumeUses('ada', 1)).rejects.toMatchObject({ reason: 'rate-limited' }));

it('counts each subject separately', () => expect(consumeUses('ben', 1)).resolves.toBeUndefined());

it('does not count a refused use', async () => {
  await consumeUses('ben', LIMIT.maxCount + 1).catch(() => {});

  await expect(consumeUses('ben', LIMIT.maxCount)).resolves.toBeUndefined();
});

it('does not count a refunded use', async () => {
  const refundUse = await reserveRateLimit(backend, LIMIT, { userId: 'ben' });

  await refundUse();

  await expect(consumeUses('ben', LIMIT.maxCount)).resolves.toBeUndefined();
});

it('resets the count in the next window', async () => {
  backend.clock.advanceTime(LIMIT.windowMs);

  await expect(consumeUses('ada', 1)).resolves.toBeUndefined();
});

it('admits at most maxCount concurrent uses', async () => {
  const results = await Promise.allSettled(Array.from({ length: 5 }, () => consumeUses('ben', 1)));

  const admittedCount = results.filter(result => result.status === 'fulfilled').length;
  expect(admittedCount).toBeLessThanOrEqual(LIMIT.maxCount);
});

it('stores the user id, so that account deletion finds the counter', async () => {
  expect(await readCollection(backend, 'rateLimits')).toMatchObject([{ userId: 'ada' }]);
});
