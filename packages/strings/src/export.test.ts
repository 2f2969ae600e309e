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
