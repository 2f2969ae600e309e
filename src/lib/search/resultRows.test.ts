import { buildEntries } from '@/lib/calendar/testing/buildEntry';

import { buildResultRows, getRowKey } from './resultRows';

describe('buildResultRows', () => {
  it('puts one heading before the entries of each month', () => {
    const rows = buildResultRows(buildEntries(['2027-03-02', '2027-03-01', '2026-03-09']));

    expect(rows.map(getRowKey)).toEqual([
      '2027-03',
      '2027-03-02',
      '2027-03-01',
      '2026-03',
      '2026-03-09',
    ]);
  });
});
