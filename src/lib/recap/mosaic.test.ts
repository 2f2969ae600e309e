import { range } from 'es-toolkit/math';

import { buildMosaic } from './mosaic';

function coversEachCellOnce({
  columnCount,
  rowCount,
  lead,
  tiles,
}: ReturnType<typeof buildMosaic>) {
  const cellIndexes = [lead, ...tiles].flatMap(({ column, row, columnSpan, rowSpan }) =>
    range(row, row + rowSpan).flatMap(cellRow =>
      range(column, column + columnSpan).map(cellColumn => cellRow * columnCount + cellColumn),
    ),
  );
  const sortedIndexes = cellIndexes.sort((first, second) => first - second);
  return sortedIndexes.join() === range(columnCount * rowCount).join();
}

it.each([
  ['banner', 0.6],
  ['corner', 0.9],
  ['center', 0.6],
] as const)(
  'has no hole or overlap with a %s lead and 0 to 365 tiles',
  (leadPosition, aspectRatio) => {
    const failingCounts = range(366).filter(
      tileCount => !coversEachCellOnce(buildMosaic({ tileCount, aspectRatio, leadPosition })),
    );

    expect(failingCounts).toEqual([]);
  },
);

it('spans a banner across every column', () => {
  const mosaic = buildMosaic({ tileCount: 27, aspectRatio: 0.6, leadPosition: 'banner' });

  expect(mosaic.lead.columnSpan).toBe(mosaic.columnCount);
});
