import { listMonthDates } from '@fernday/domain';

import { getPeriodStatistics } from './periodStatistics';
import { buildEntries, buildEntry } from './testing/buildEntry';

const BOUNDS = {
  firstEntryDate: '2026-06-09',
  joinDate: '2026-06-09',
  today: '2027-03-16',
  restoreCursor: null,
};
const MARCH = listMonthDates('2027-03');

it('counts the days of the current period up to today', () => {
  const statistics = getPeriodStatistics(MARCH, buildEntries(['2027-03-02', '2027-03-03']), BOUNDS);

  expect(statistics).toMatchObject({ entryCount: 2, elapsedDayCount: 16 });
});

it('does not count the days before the earliest moment', () => {
  const bounds = { ...BOUNDS, firstEntryDate: '2027-03-09' };

  expect(getPeriodStatistics(MARCH, buildEntries(['2027-03-09']), bounds).elapsedDayCount).toBe(8);
});

it('counts every day of a past period', () => {
  expect(getPeriodStatistics(listMonthDates('2027-02'), [], BOUNDS).elapsedDayCount).toBe(28);
});

it('counts a date after today as elapsed when it has an entry', () => {
  expect(getPeriodStatistics(MARCH, buildEntries(['2027-03-17']), BOUNDS).elapsedDayCount).toBe(17);
});

it('lists the moods that occur, most frequent first', () => {
  const entries = (['happy', 'tired', null, 'tired'] as const).map(mood => buildEntry({ mood }));

  expect(getPeriodStatistics(MARCH, entries, BOUNDS).moodCounts).toEqual([
    { mood: 'tired', count: 2 },
    { mood: 'happy', count: 1 },
  ]);
});

it('counts a date before joinDate only when it has an entry', () => {
  const bounds = { ...BOUNDS, joinDate: '2027-03-15' };

  expect(getPeriodStatistics(MARCH, buildEntries(['2027-03-02']), bounds).elapsedDayCount).toBe(3);
});

it('has no elapsedDayCount for a period that ended before joinDate', () => {
  const bounds = { ...BOUNDS, joinDate: '2027-03-01' };

  expect(getPeriodStatistics(listMonthDates('2027-02'), [], bounds).elapsedDayCount).toBeNull();
});
