import { exportStrings } from './export';

it.each([
  [1, 900, '1 moment · 0.1 MB'],
  [3, 1_240_000, '3 moments · 1.2 MB'],
  [365, 84_400_000, '365 moments · 84 MB'],
  [365, 999_700_000, '365 moments · 1.0 GB'],
  [3_650, 29_200_000_000, '3,650 moments · 29.2 GB'],
])(
  'summarizes an export of %d moments and %d bytes as "%s"',
  (momentCount, byteCount, expected) => {
    expect(exportStrings.formatSummary(momentCount, byteCount)).toBe(expected);
  },
);

describe('formatMissingBody', () => {
  const LOCAL_DATES = ['01', '02', '03', '04', '05', '06', '07'].map(day => `2027-03-${day}`);

  it('lists the dates', () => {
    expect(exportStrings.formatMissingBody(LOCAL_DATES.slice(0, 2))).toBe(
      'Missing: 1 Mar 2027 and 2 Mar 2027. Everything else is included.',
    );
  });

  it('counts the dates after the fifth', () => {
    expect(exportStrings.formatMissingBody(LOCAL_DATES)).toContain('5 Mar 2027 and 2 more days.');
  });

  it('omits the list when localDates is empty', () => {
    expect(exportStrings.formatMissingBody([])).toBe('Everything else is included.');
  });
});
