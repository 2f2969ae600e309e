import {
  getLastElapsedDate,
  getPeriodName,
  getRecapPeriod,
  listFinishedPeriods,
} from './recapPeriod';

const SUNDAY = 0;
const MONDAY = 1;

describe('getRecapPeriod', () => {
  it('starts a week on 1 August 2027 when weeks start on Sunday', () => {
    expect(getRecapPeriod('week', '2027-08-01', SUNDAY)).toMatchObject({
      startDate: '2027-08-01',
      endDate: '2027-08-07',
    });
  });

  it('ends a week on 1 August 2027 when weeks start on Monday', () => {
    expect(getRecapPeriod('week', '2027-08-01', MONDAY)).toMatchObject({
      startDate: '2027-07-26',
      endDate: '2027-08-01',
    });
  });

  it('covers a whole calendar month', () => {
    expect(getRecapPeriod('month', '2028-02-10', MONDAY)).toMatchObject({
      startDate: '2028-02-01',
      endDate: '2028-02-29',
    });
  });

  it('has 366 dates in a leap year', () => {
    expect(getRecapPeriod('year', '2028-06-10', MONDAY).dates).toHaveLength(366);
  });
});

describe('getLastElapsedDate', () => {
  it('is the end of a past month', () => {
    expect(getLastElapsedDate('2027-02', '2027-03-05')).toBe('2027-02-28');
  });

  it.each(['2027-03', '2027-12'])('is today for the unfinished month %s', monthKey => {
    expect(getLastElapsedDate(monthKey, '2027-03-05')).toBe('2027-03-05');
  });
});

describe('getPeriodName', () => {
  it.each([
    ['week', '2027-08-04', { title: '2–8 Aug', subtitle: '2027' }],
    ['week', '2027-08-01', { title: '26 Jul – 1 Aug', subtitle: '2027' }],
    ['week', '2027-01-01', { title: '28 Dec – 3 Jan', subtitle: '2027' }],
    ['month', '2027-09-15', { title: 'September', subtitle: '2027' }],
    ['year', '2027-09-15', { title: '2027' }],
  ] as const)('names the %s of %s as %j', (unit, localDate, expectedName) => {
    expect(getPeriodName(getRecapPeriod(unit, localDate, MONDAY))).toEqual(expectedName);
  });
});

describe('listFinishedPeriods', () => {
  it.each([
    ['2027-03-07', ['week 2027-02-22', 'month 2027-02-01']],
    ['2027-03-08', ['week 2027-03-01']],
    ['2027-01-14', ['week 2027-01-04', 'year 2026-01-01']],
    ['2027-01-15', ['week 2027-01-04']],
  ])('on %s returns %j', (today, expectedPeriods) => {
    const periods = listFinishedPeriods(today, 1);

    expect(periods.map(({ unit, startDate }) => `${unit} ${startDate}`)).toEqual(expectedPeriods);
  });
});
