import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fernday/domain';

import {
  formatDateRange,
  formatFullDate,
  formatLocalDate,
  formatLocalTime,
  formatTimeAgo,
  formatVideoDuration,
  setDateRegion,
} from './dates';

beforeEach(() => setDateRegion('GB'));

describe('formatLocalDate', () => {
  it.each([
    ['US', 'Saturday, October 23'],
    ['JP', 'Saturday, October 23'],
    ['GB', 'Saturday 23 October'],
    ['BR', 'Saturday 23 October'],
  ])('formats a date in %s as %p', (region, expectedText) => {
    setDateRegion(region);

    expect(formatLocalDate('2027-10-23', 'weekdayDayMonth')).toBe(expectedText);
  });

  it.each([
    ['weekdayDayMonthYear', 'Saturday, October 23, 2027'],
    ['dayMonth', 'October 23'],
    ['dayShortMonth', 'Oct 23'],
    ['dayShortMonthYear', 'Oct 23, 2027'],
  ] as const)('formats the style %s in the US as %p', (style, expectedText) => {
    setDateRegion('US');

    expect(formatLocalDate('2027-10-23', style)).toBe(expectedText);
  });
});

describe('formatDateRange', () => {
  it.each([
    ['GB', '2027-08-02', '2027-08-08', '2–8 Aug'],
    ['US', '2027-08-02', '2027-08-08', 'Aug 2–8'],
    ['US', '2027-07-26', '2027-08-01', 'Jul 26 – Aug 1'],
  ])('in %s formats %s to %s as %p', (region, startDate, endDate, expectedText) => {
    setDateRegion(region);

    expect(formatDateRange(startDate, endDate)).toBe(expectedText);
  });
});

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
