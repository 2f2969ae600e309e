import { buildGlobePost } from '@/testing/globePostFactory';

import { createPinIndex, findOffscreenPin, selectPins } from './pins';
import { buildViewport } from './testing/buildViewport';

const berlinPost = buildGlobePost({ lat: 52.5, lon: 13.4, samplingKey: 0.9 });
const praguePost = buildGlobePost({ lat: 50.1, lon: 14.4, samplingKey: 0.1 });
const tokyoPost = buildGlobePost({ lat: 35.7, lon: 139.7 });

describe('selectPins', () => {
  it('clusters overlapping items, with the first as coverItem', () => {
    const pins = selectPins(createPinIndex([praguePost, berlinPost]), buildViewport());

    expect(pins).toMatchObject([{ coverItem: praguePost, items: [praguePost, berlinPost] }]);
  });

  it('splits a cluster at its expansion zoom, within the zoom tolerance', () => {
    const index = createPinIndex([berlinPost, praguePost]);
    const [cluster] = selectPins(index, buildViewport());

    const pins = selectPins(index, buildViewport({ zoom: cluster!.expansionZoom! - 0.01 }));

    expect(pins).toHaveLength(2);
  });

  it('gives posts at one position no expansion zoom', () => {
    const index = createPinIndex([buildGlobePost(), buildGlobePost()]);

    expect(selectPins(index, buildViewport())).toMatchObject([{ expansionZoom: null }]);
  });

  it('omits a pin far outside the viewport', () => {
    expect(selectPins(createPinIndex([tokyoPost]), buildViewport())).toEqual([]);
  });

  it('includes a pin across the antimeridian', () => {
    const index = createPinIndex([buildGlobePost({ lat: -13.8, lon: -171.8 })]);

    expect(selectPins(index, buildViewport({ center: { lat: -18, lon: 178 } }))).toHaveLength(1);
  });

  it('keeps the 60 pins nearest to the centre', () => {
    const posts = Array.from({ length: 121 }, (_, index) =>
      buildGlobePost({ lat: (Math.floor(index / 11) - 5) * 12, lon: ((index % 11) - 5) * 12 }),
    );

    const pins = selectPins(createPinIndex(posts), buildViewport({ center: { lat: 0, lon: 0 } }));

    expect(pins).toHaveLength(60);
    expect(pins.map(pin => pin.coordinates)).toContainEqual({ lat: 0, lon: 0 });
  });
});

describe('findOffscreenPin', () => {
  it('returns the nearest pin when none is in view', () => {
    const viewport = buildViewport({ center: { lat: 20, lon: -170 } });

    const pin = findOffscreenPin(createPinIndex([berlinPost, tokyoPost]), viewport);

    expect(pin?.coverItem).toBe(tokyoPost);
  });

  it('returns null while a pin is in view', () => {
    expect(findOffscreenPin(createPinIndex([berlinPost, tokyoPost]), buildViewport())).toBeNull();
  });
});
