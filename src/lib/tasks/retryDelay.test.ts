import { getRetryDelayMs } from './retryDelay';

it.each([
  [1, 1_000],
  [2, 2_000],
  [9, 256_000],
  [10, 300_000],
  [5_000, 300_000],
])('after %i failures waits %i ms', (failureCount, expectedDelayMs) => {
  expect(getRetryDelayMs(failureCount, 0)).toBe(expectedDelayMs);
});

it('shortens the delay by at most a quarter', () => {
  expect(getRetryDelayMs(10, 1)).toBe(225_000);
});
