import { getRelativeDistance } from '@/lib/globe/viewport';
import { MAX_MAP_ZOOM } from '@/platform/worldMap';

import { fitCamera } from './fitCamera';

const SIZE = { width: 362, height: 400 };
const BERLIN = { lat: 52.52, lon: 13.4 };
const LISBON = { lat: 38.72, lon: -9.14 };
const SYDNEY = { lat: -33.87, lon: 151.21 };

it('uses the closest zoom for one place', () => {
  expect(fitCamera(BERLIN, [BERLIN], SIZE).zoom).toBe(MAX_MAP_ZOOM);
});

it('shows both of two places on one continent', () => {
  const viewport = { ...fitCamera(BERLIN, [LISBON], SIZE), ...SIZE };

  expect(getRelativeDistance(viewport, BERLIN)).toBeLessThan(1);
  expect(getRelativeDistance(viewport, LISBON)).toBeLessThan(1);
});

it('ignores a place that is too far away to fit', () => {
  expect(fitCamera(BERLIN, [SYDNEY, LISBON], SIZE)).toEqual(fitCamera(BERLIN, [LISBON], SIZE));
});

it('centres between places on both sides of the antimeridian', () => {
  const { center } = fitCamera({ lat: -18, lon: 178 }, [{ lat: -14, lon: -172 }], SIZE);

  expect(center.lon).toBeCloseTo(-177);
});
