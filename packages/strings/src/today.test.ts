import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fernday/domain';

import { todayStrings } from './today';

it.each([
  [DAY_MS + HOUR_MS, '25 h left today'],
  [DAY_MS, '24 h left today'],
  [59 * MINUTE_MS, '59 min left today'],
])('formats remainingMs %d as "%s"', (remainingMs, expectedText) => {
  expect(todayStrings.formatRemainingTime(remainingMs)).toBe(expectedText);
});
