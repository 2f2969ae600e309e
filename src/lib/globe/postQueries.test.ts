import { getGeohashPrefixes } from '@fernday/domain';
import fc from 'fast-check';

import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@/platform/worldMap';
import { buildGlobePost } from '@/testing/globePostFactory';

import { getWorldSize, projectCoordinates, unprojectPoint } from './mercator';
import { getViewportQuery, listAreaGeohashes } from './postQueries';
import { buildViewport } from './testing/buildViewport';

function createRange(min: number, max: number): fc.Arbitrary<number> {
  return fc.integer({ min: min * 100, max: max * 100 }).map(value => value / 100);
}

const phoneViewports = fc
  .record({
    center: fc.record({ lat: createRange(-85, 85), lon: createRange(-180, 180) }),
    zoom: createRange(MIN_MAP_ZOOM, MAX_MAP_ZOOM),
  })
  .map(buildViewport);

describe('getViewportQuery', () => {
  it('covers every point of the screen', () => {
    fc.assert(
      fc.property(
        phoneViewports,
        createRange(-0.5, 0.5),
        createRange(-0.5, 0.5),
        (viewport, offsetX, offsetY) => {
          const { x, y } = projectCoordinates(viewport.center);
          const worldSize = getWorldSize(viewport.zoom);
          const prefixes = getGeohashPrefixes(
            unprojectPoint({
              x: x + (offsetX * viewport.width) / worldSize,
              y: y + (offsetY * viewport.height) / worldSize,
            }),
          );

          const { geohashes } = getViewportQuery(viewport);

          expect(geohashes?.filter(geohash => prefixes.includes(geohash))).toHaveLength(1);
        },
      ),
      { seed: 1 },
    );
  });

  it('stays within Firestore’s limit of 30 values', () => {
    fc.assert(
      fc.property(phoneViewports, viewport => {
        expect(getViewportQuery(viewport).geohashes?.length).toBeLessThanOrEqual(30);
      }),
      { seed: 1 },
    );
  });

  it('uses smaller cells at a closer zoom', () => {
    expect(getViewportQuery(buildViewport({ zoom: 2 })).geohashes).toContain('u');
    expect(getViewportQuery(buildViewport({ zoom: 5 })).geohashes).toContain('u3');
  });

  it('returns an equal query after a short pan', () => {
    const pannedViewport = buildViewport({ center: { lat: 53, lon: 14 } });

    expect(getViewportQuery(pannedViewport)).toEqual(getViewportQuery(buildViewport()));
  });

  it('has no cell filter when the whole world is in view', () => {
    const viewport = buildViewport({ zoom: 2, width: 1_024, height: 1_366 });

    expect(getViewportQuery(viewport).geohashes).toBeNull();
  });
});

describe('listAreaGeohashes', () => {
  it('lists the smallest cell of each post once', () => {
    const posts = [buildGlobePost(), buildGlobePost(), buildGlobePost({ lat: 43.5, lon: 11.9 })];

    expect(listAreaGeohashes(posts)).toEqual(['u33', 'sr8']);
  });
});
