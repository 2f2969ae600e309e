import { getMonthStatistics } from './monthStatistics';
import { buildEntries, buildEntry } from './testing/buildEntry';

const TODAY = '2027-03-05';

describe('getMonthStatistics', () => {
  it('counts the days of the current month up to today', () => {
    const statistics = getMonthStatistics(
      '2027-03',
      buildEntries(['2027-03-01', '2027-03-03']),
      TODAY,
    );

    expect(statistics).toMatchObject({ entryCount: 2, elapsedDayCount: 5 });
  });

  it('counts every day of a past month', () => {
    expect(getMonthStatistics('2027-02', [], TODAY).elapsedDayCount).toBe(28);
  });

  it('counts a date after today as elapsed when it has an entry', () => {
    expect(getMonthStatistics('2027-03', buildEntries(['2027-03-06']), TODAY).elapsedDayCount).toBe(
      6,
    );
  });

  it('lists the moods that occur, most frequent first', () => {
    const entries = (['happy', 'tired', null, 'tired'] as const).map(mood => buildEntry({ mood }));

    expect(getMonthStatistics('2027-03', entries, TODAY).moodCounts).toEqual([
      { mood: 'tired', count: 2 },
      { mood: 'happy', count: 1 },
    ]);
  });
});
