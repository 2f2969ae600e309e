import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@/platform/worldMap';

import { convertToCamera, convertToRegion } from './regions';

const SIZE = { width: 390, height: 844 };
const CENTER = { lat: 52.5, lon: 13.4 };

it.each([MIN_MAP_ZOOM, 4])('converts a camera at zoom %i to a region and back', zoom => {
  const region = convertToRegion({ center: CENTER, zoom }, SIZE);

  expect(convertToCamera(region, SIZE)).toEqual({ center: CENTER, zoom: expect.closeTo(zoom) });
});

it('limits a region to a span that MapKit can animate to', () => {
  expect(convertToRegion({ center: CENTER, zoom: 1 }, SIZE).longitudeDelta).toBe(155);
});

it('limits the zoom of a pinch that overshoots', () => {
  const region = convertToRegion({ center: CENTER, zoom: 9 }, SIZE);

  expect(convertToCamera(region, SIZE).zoom).toBe(MAX_MAP_ZOOM);
});
