import { range, sum } from 'es-toolkit/math';

import {
  buildPosterLayout,
  getPosterFileSize,
  POSTER_SHAPES,
  POSTER_SIZES,
  POSTER_STYLES,
} from './posterLayout';

const ENTRY_COUNTS = range(1, 367);

describe.each(POSTER_STYLES)('the %s style', posterStyle => {
  describe.each(POSTER_SHAPES)('as a %s with 1 to 366 entries', shape => {
    const { width, height } = POSTER_SIZES[shape];
    const tileAreaLists = ENTRY_COUNTS.map(entryCount =>
      buildPosterLayout(posterStyle, shape, entryCount).tileFrames.map(
        frame => frame.width * frame.height,
      ),
    );

    it('has one frame for each entry', () => {
      expect(tileAreaLists.map(areas => areas.length)).toEqual(ENTRY_COUNTS);
    });

    it('fills more than half of the poster with photos', () => {
      expect(Math.min(...tileAreaLists.map(sum))).toBeGreaterThan((width * height) / 2);
    });

    it('makes the lead the largest frame', () => {
      const failingLists = tileAreaLists.filter(([leadArea = 0, ...areas]) =>
        areas.some(area => area > leadArea * 1.01),
      );

      expect(failingLists).toEqual([]);
    });
  });
});

it.each([
  ['post', { widthPx: 1080, heightPx: 1350 }],
  ['story', { widthPx: 1080, heightPx: 1920 }],
] as const)('gives a %s the file size %j', (shape, expectedSize) => {
  expect(getPosterFileSize(shape)).toEqual(expectedSize);
});
