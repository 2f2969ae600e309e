import fc from 'fast-check';

import { getWrappedOffset, projectCoordinates, unprojectPoint } from './mercator';

it('projects Berlin into tile 8/5 of zoom 4', () => {
  const { x, y } = projectCoordinates({ lat: 52.5, lon: 13.4 });

  expect([Math.floor(x * 16), Math.floor(y * 16)]).toEqual([8, 5]);
});

it('projects a pole onto the edge of the map', () => {
  expect(projectCoordinates({ lat: 90, lon: 0 }).y).toBeCloseTo(0);
});

it('unprojects a point in any repetition of the world to its coordinates', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -85, max: 85 }),
      fc.integer({ min: -179, max: 179 }),
      fc.integer({ min: -3, max: 3 }),
      (lat, lon, worldIndex) => {
        const { x, y } = projectCoordinates({ lat, lon });

        expect(unprojectPoint({ x: x + worldIndex, y })).toEqual({
          lat: expect.closeTo(lat),
          lon: expect.closeTo(lon),
        });
      },
    ),
    { seed: 1 },
  );
});

it('returns the shortest offset across the antimeridian', () => {
  expect(getWrappedOffset(0.95, 0.05)).toBeCloseTo(0.1);
});
