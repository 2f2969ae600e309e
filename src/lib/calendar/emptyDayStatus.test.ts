import { getEmptyDayStatus } from './emptyDayStatus';

const BOUNDS = {
  firstEntryDate: '2027-03-09',
  joinDate: '2027-03-07',
  today: '2027-03-16',
  restoreCursor: null,
};

it.each([
  ['2027-03-08', 'outside'],
  ['2027-03-10', 'missed'],
  ['2027-03-16', 'today'],
  ['2027-03-17', 'outside'],
])('classifies %s as %s', (localDate, expectedStatus) => {
  expect(getEmptyDayStatus(localDate, BOUNDS)).toBe(expectedStatus);
});

it('classifies a date before the earliest restored moment as unknown', () => {
  const bounds = { ...BOUNDS, restoreCursor: '2027-03-09' };

  expect(getEmptyDayStatus('2027-03-08', bounds)).toBe('unknown');
});

it('does not classify a date between an imported day and joinDate as missed', () => {
  const bounds = { ...BOUNDS, firstEntryDate: '1998-07-14' };

  expect(getEmptyDayStatus('2027-03-06', bounds)).toBe('outside');
});
