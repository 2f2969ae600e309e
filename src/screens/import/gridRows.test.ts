import { listMonthDates } from '@fernday/domain';

import { buildGridRows } from './gridRows';

it('lists the newest month first, with its days in rows of five', () => {
  const localDates = ['1998-07-14', ...listMonthDates('2025-06').slice(0, 6)];

  const rows = buildGridRows(localDates.map(localDate => ({ localDate, candidates: [] })));

  expect(rows.map(row => (row.kind === 'heading' ? row.monthKey : row.days[0]?.localDate))).toEqual(
    ['2025-06', '2025-06-01', '2025-06-06', '1998-07', '1998-07-14'],
  );
});
