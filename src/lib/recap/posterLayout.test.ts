import { range } from 'es-toolkit/math';

import { POSTER_FILE_SIZE, POSTER_SIZE, splitIntoRows } from './posterLayout';

describe('splitIntoRows', () => {
  it.each([
    [0, []],
    [1, [1]],
    [2, [2]],
    [7, [2, 3, 2]],
    [12, [4, 4, 4]],
    [30, [6, 6, 6, 6, 6]],
    [31, [6, 6, 7, 6, 6]],
  ])('splits %i items into rows of %j', (itemCount, expectedLengths) => {
    expect(splitIntoRows(range(itemCount)).map(row => row.length)).toEqual(expectedLengths);
  });

  it('keeps every item once and in order, for any count up to 31', () => {
    const itemLists = range(32).map(itemCount => range(itemCount));

    expect(itemLists.map(items => splitIntoRows(items).flat())).toEqual(itemLists);
  });
});

it('gives the file the aspect ratio of the poster, so a capture is not stretched', () => {
  expect(POSTER_FILE_SIZE.widthPx / POSTER_FILE_SIZE.heightPx).toBe(
    POSTER_SIZE.width / POSTER_SIZE.height,
  );
});
