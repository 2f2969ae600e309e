import { MAX_MAP_ZOOM } from '@/platform/globeMap';

import { convertToCamera, convertToRegion } from './regions';

const SIZE = { width: 390, height: 844 };
const CENTER = { lat: 52.5, lon: 13.4 };

it('converts a camera to a region and back', () => {
  const region = convertToRegion({ center: CENTER, zoom: 4 }, SIZE);

  expect(convertToCamera(region, SIZE)).toEqual({ center: CENTER, zoom: expect.closeTo(4) });
});

it('limits a region to a span that MapKit can animate to', () => {
  expect(convertToRegion({ center: CENTER, zoom: 2 }, SIZE).longitudeDelta).toBe(80);
});

it('limits the zoom of a pinch that overshoots', () => {
  const region = convertToRegion({ center: CENTER, zoom: 9 }, SIZE);

  expect(convertToCamera(region, SIZE).zoom).toBe(MAX_MAP_ZOOM);
});
