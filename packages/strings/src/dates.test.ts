import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fernday/domain';

import { formatFullDate, formatLocalTime, formatTimeAgo, formatVideoDuration } from './dates';

describe('formatFullDate', () => {
  it('omits the current year', () => {
    expect(formatFullDate('2027-01-17', '2027-03-05')).toBe('Sunday 17 January');
  });

  it('includes another year', () => {
    expect(formatFullDate('2026-12-31', '2027-03-05')).toBe('Thursday 31 December 2026');
  });
});

describe('formatLocalTime', () => {
  it.each([
    ['00:05', '12:05 AM'],
    ['12:00', '12:00 PM'],
    ['20:30', '8:30 PM'],
  ])('formats %s as %s on a 12-hour clock', (localTime, expectedText) => {
    expect(formatLocalTime(localTime, false)).toBe(expectedText);
  });

  it('keeps the time on a 24-hour clock', () => {
    expect(formatLocalTime('20:30', true)).toBe('20:30');
  });
});

describe('formatTimeAgo', () => {
  it.each([
    [-MINUTE_MS, 'Just now'],
    [20 * MINUTE_MS, '20 min ago'],
    [2.9 * HOUR_MS, '2 h ago'],
    [DAY_MS, '1 day ago'],
  ])('formats %d ms as %p', (elapsedMs, expectedText) => {
    expect(formatTimeAgo(elapsedMs)).toBe(expectedText);
  });
});

describe('formatVideoDuration', () => {
  it('rounds to whole seconds', () => {
    expect(formatVideoDuration(7_600)).toBe('0:08');
  });
});
