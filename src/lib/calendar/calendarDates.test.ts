import { listMonthDates } from '@fernday/domain';

import {
  buildMonthGrid,
  clampMonthKey,
  getAdjacentYears,
  getMonthIndex,
  getMonthRange,
  isMonthInRange,
  listYearMonthKeys,
} from './calendarDates';

const SUNDAY = 0;
const MONDAY = 1;
const SATURDAY = 6;

describe('buildMonthGrid', () => {
  it.each([
    { weekday: 'Sunday', firstWeekday: SUNDAY, column: 1, rowCount: 5 },
    { weekday: 'Monday', firstWeekday: MONDAY, column: 7, rowCount: 6 },
    { weekday: 'Saturday', firstWeekday: SATURDAY, column: 2, rowCount: 5 },
  ])(
    'puts 1 August 2027 in column $column, with $rowCount rows, when weeks start on $weekday',
    ({ firstWeekday, column, rowCount }) => {
      const rows = buildMonthGrid('2027-08', firstWeekday);

      expect(rows[0]?.[column - 1]).toBe('2027-08-01');
      expect(rows.map(row => row.length)).toEqual(Array(rowCount).fill(7));
    },
  );

  it('adds no empty cell to a month that fills four weeks', () => {
    expect(buildMonthGrid('2027-02', MONDAY).flat()).toEqual(listMonthDates('2027-02'));
  });

  it.each([
    { year: 2027, dayCount: 365 },
    { year: 2028, dayCount: 366 },
    { year: 2100, dayCount: 365 },
  ])('has $dayCount dates in $year', ({ year, dayCount }) => {
    const cells = listYearMonthKeys(year).flatMap(key => buildMonthGrid(key, MONDAY).flat());

    expect(cells.filter(cell => cell !== null)).toHaveLength(dayCount);
  });
});

describe('getMonthIndex', () => {
  it('increases by 1 across the end of a year', () => {
    expect(getMonthIndex('2027-01') - getMonthIndex('2026-12')).toBe(1);
  });
});

describe('getMonthRange', () => {
  it('runs from the first moment to the current month', () => {
    expect(getMonthRange(['2025-11', '2026-02'], '2027-03-05')).toEqual({
      firstMonthKey: '2025-11',
      lastMonthKey: '2027-03',
    });
  });

  it('is the current month when there are no moments', () => {
    expect(getMonthRange([], '2027-03-05')).toEqual({
      firstMonthKey: '2027-03',
      lastMonthKey: '2027-03',
    });
  });

  it('includes a moment of next month that was captured east of the date line', () => {
    expect(getMonthRange(['2027-04'], '2027-03-31')).toEqual({
      firstMonthKey: '2027-03',
      lastMonthKey: '2027-04',
    });
  });
});

describe('a range from November 2026 to March 2027', () => {
  const range = { firstMonthKey: '2026-11', lastMonthKey: '2027-03' };

  it('contains both of its ends and nothing beyond them', () => {
    const monthKeys = ['2026-10', '2026-11', '2027-03', '2027-04'];

    expect(monthKeys.filter(key => isMonthInRange(key, range))).toEqual(['2026-11', '2027-03']);
  });

  it.each([
    ['2026-10', '2026-11'],
    ['2027-01', '2027-01'],
    ['2027-04', '2027-03'],
  ])('clamps %s to %s', (monthKey, expectedKey) => {
    expect(clampMonthKey(monthKey, range)).toBe(expectedKey);
  });
});

it('skips the years without a moment, but not the current one', () => {
  expect(getAdjacentYears(2011, ['1998-07', '2011-02'], '2027-03-05')).toEqual({
    previousYear: 1998,
    nextYear: 2027,
  });
});
