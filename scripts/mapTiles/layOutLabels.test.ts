import { projectCoordinates } from '@/lib/globe/mercator';
import { MAX_TILE_ZOOM, TILE_SIZE_PX } from '@/map/tiles';
import { MAX_MAP_ZOOM } from '@/platform/worldMap';

import { layOutLabels } from './layOutLabels';
import { outlineText } from './outlineText';
import { readAtlas } from './readAtlas';

const BERLIN = { name: 'Berlin', lat: 52.52, lon: 13.4, population: 3_400_000, isCapital: true };

it('labels countries and cities from the open data at the closest zoom', async () => {
  const names = layOutLabels(await readAtlas(), MAX_MAP_ZOOM).map(label => label.name);

  expect(names).toEqual(
    expect.arrayContaining(['France', 'Brazil', 'Lisbon', 'Barcelona', 'São Paulo', 'Tokyo']),
  );
});

it('bundles the closest zoom, so that its labels are not enlarged', () => {
  expect(MAX_TILE_ZOOM).toBe(MAX_MAP_ZOOM);
});

it('keeps the capital when a larger city overlaps it', () => {
  const suburb = { ...BERLIN, name: 'Suburb', lon: 13.5, population: 9_000_000, isCapital: false };

  expect(layOutLabels({ cities: [suburb, BERLIN], countries: [] }, 5)).toMatchObject([
    { name: 'Berlin' },
  ]);
});

it('puts the name of a city below its point', () => {
  const [label] = layOutLabels({ cities: [BERLIN], countries: [] }, 5);

  expect(label!.y).toBeGreaterThan(projectCoordinates(BERLIN).y * TILE_SIZE_PX * 2 ** 5 + 20);
});

it('omits a label that the antimeridian would cut', () => {
  expect(layOutLabels({ cities: [{ ...BERLIN, lon: 179.9 }], countries: [] }, 5)).toEqual([]);
});

it.each(['é', 'Ł', 'ẩ'])('outlines the letter %s', letter => {
  expect(outlineText(letter, 22).pathData).not.toBe('');
});
