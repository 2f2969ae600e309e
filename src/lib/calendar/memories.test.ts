import { getJournalAge, listMemoryDates } from './memories';

function listMemories(
  today: string,
  firstEntryDate: string,
  { joinDate = firstEntryDate, hiddenDates = [] as string[] } = {},
) {
  const journalAge = getJournalAge({ firstEntryDate, joinDate, today });
  return listMemoryDates(today, journalAge, hiddenDates).map(
    ({ age, localDate }) => `${age.count} ${age.unit}: ${localDate}`,
  );
}

it('returns every earlier year and a month ago, oldest first', () => {
  expect(listMemories('2027-03-05', '2025-01-01')).toEqual([
    '2 year: 2025-03-05',
    '1 year: 2026-03-05',
    '1 month: 2027-02-05',
  ]);
});

it('returns a week ago for a journal that is one day short of a month old', () => {
  expect(listMemories('2027-03-05', '2027-02-06')).toContain('1 week: 2027-02-26');
});

it('returns a month ago instead of a week ago for a journal that is a month old', () => {
  expect(listMemories('2027-03-05', '2027-02-05')).toEqual(['1 month: 2027-02-05']);
});

it('returns both 28 and 29 February 2028 on 28 February 2029', () => {
  expect(listMemories('2029-02-28', '2028-01-01').slice(0, 2)).toEqual([
    '1 year: 2028-02-28',
    '1 year: 2028-02-29',
  ]);
});

it('returns no earlier year when the first entry is in a later year', () => {
  expect(listMemories('2026-12-31', '2027-01-01')).toEqual(['1 week: 2026-12-24']);
});

it('excludes a hidden date', () => {
  expect(listMemories('2027-03-05', '2027-01-01', { hiddenDates: ['2027-02-05'] })).toEqual([]);
});

it('still returns a week ago for a new user who has imported older days', () => {
  expect(listMemories('2027-03-05', '2027-01-01', { joinDate: '2027-02-20' })).toEqual([
    '1 month: 2027-02-05',
    '1 week: 2027-02-26',
  ]);
});
