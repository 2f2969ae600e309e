import { buildTimelineLayout, findHeading, findHeadingAtOffset } from './timelineLayout';

const LAYOUT = buildTimelineLayout(
  { monthKeys: ['2026-11', '2027-03'], entryCountsByMonth: { '2026-11': 1, '2027-03': 2 } },
  { headingHeight: 40, cardHeight: 500 },
);

it('positions a heading and the entries of each month, newest first', () => {
  expect(LAYOUT.items.map(item => [item.monthKey, item.entryIndex, item.offset])).toEqual([
    ['2027-03', null, 0],
    ['2027-03', 1, 40],
    ['2027-03', 0, 540],
    ['2026-11', null, 1_040],
    ['2026-11', 0, 1_080],
  ]);
});

it('finds the nearest earlier heading for a month without entries', () => {
  expect(findHeading(LAYOUT, '2027-01')?.monthKey).toBe('2026-11');
});

it.each([
  [1_039, '2027-03'],
  [1_040, '2026-11'],
])('finds offset %i in %s', (offset, expectedKey) => {
  expect(findHeadingAtOffset(LAYOUT, offset)?.monthKey).toBe(expectedKey);
});
