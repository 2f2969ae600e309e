import { listMemoryMonthKeys, selectMemories } from './memories';
import { buildEntries } from './testing/buildEntry';

function listMemories(entryDates: string[], today: string, hiddenDates: string[] = []): string[] {
  return selectMemories(buildEntries(entryDates), today, hiddenDates).map(
    ({ age, entry }) => `${age}: ${entry.localDate}`,
  );
}

describe('selectMemories', () => {
  it('returns the moment from a month ago, then the one from a year ago', () => {
    expect(listMemories(['2026-03-05', '2027-02-05'], '2027-03-05')).toEqual([
      'month: 2027-02-05',
      'year: 2026-03-05',
    ]);
  });

  it('returns 19 December 2026 as a year ago on 19 December 2027 only', () => {
    const dates = ['2027-12-18', '2027-12-19', '2027-12-20'];

    expect(dates.map(today => listMemories(['2026-12-19'], today))).toEqual([
      [],
      ['year: 2026-12-19'],
      [],
    ]);
  });

  it('returns both 28 and 29 February 2028 on 28 February 2029', () => {
    expect(listMemories(['2028-02-28', '2028-02-29'], '2029-02-28')).toEqual([
      'year: 2028-02-28',
      'year: 2028-02-29',
    ]);
  });

  it('excludes a hidden date', () => {
    expect(listMemories(['2026-03-05'], '2027-03-05', ['2026-03-05'])).toEqual([]);
  });
});

describe('listMemoryMonthKeys', () => {
  it('returns the previous month and the same month of the previous year', () => {
    expect(listMemoryMonthKeys('2027-01-31')).toEqual(['2026-12', '2026-01']);
  });
});
