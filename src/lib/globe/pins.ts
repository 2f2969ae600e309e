import type { Coordinates, GlobePost } from '@fernday/domain';
import Supercluster from 'supercluster';

import { MAX_MAP_ZOOM } from '@/platform/globeMap';

import { TILE_SIZE } from './mercator';
import { getRelativeDistance, type Viewport } from './viewport';

const MAX_PIN_COUNT = 60;
const CLUSTER_RADIUS = 60;

/** Pins up to half a screen outside the viewport are mounted, so a pan does not reveal a blank map. */
const MAX_RELATIVE_DISTANCE = 2;

/** After an animation to an integer zoom, a map can report a slightly smaller value. */
const ZOOM_TOLERANCE = 0.1;

type PinIndex = Supercluster<{ post: GlobePost }, Record<never, never>>;

/** One post, or several that would overlap. */
export interface Pin {
  coordinates: Coordinates;
  /** The first of `posts`, so it remains the `coverPost` of one pin after this pin splits. */
  coverPost: GlobePost;
  posts: GlobePost[];
  /** The zoom at which the pin splits, or null when no zoom separates its posts. */
  expansionZoom: number | null;
}

export function createPinIndex(posts: readonly GlobePost[]): PinIndex {
  const index: PinIndex = new Supercluster({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_MAP_ZOOM,
  });
  return index.load(
    posts.map(post => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [post.lon, post.lat] },
      properties: { post },
    })),
  );
}

function listPins(index: PinIndex, zoom: number): Pin[] {
  const features = index.getClusters([-180, -90, 180, 90], Math.floor(zoom + ZOOM_TOLERANCE));
  return features.map(({ geometry, properties }) => {
    if ('post' in properties) {
      const { post } = properties;
      const coordinates = { lat: post.lat, lon: post.lon };
      return { coordinates, coverPost: post, posts: [post], expansionZoom: null };
    }
    const [lon, lat] = geometry.coordinates as [number, number];
    const posts = index
      .getLeaves(properties.cluster_id, Infinity)
      .map(leaf => leaf.properties.post)
      .sort((left, right) => left.samplingKey - right.samplingKey);
    const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id);
    return {
      coordinates: { lat, lon },
      coverPost: posts[0] as GlobePost,
      posts,
      expansionZoom: expansionZoom <= MAX_MAP_ZOOM ? expansionZoom : null,
    };
  });
}

function listPinsByDistance(index: PinIndex, viewport: Viewport): { pin: Pin; distance: number }[] {
  return listPins(index, viewport.zoom)
    .map(pin => ({ pin, distance: getRelativeDistance(viewport, pin.coordinates) }))
    .sort((left, right) => left.distance - right.distance);
}

/** Returns the pins to mount for `viewport`, from north to south. */
export function selectPins(index: PinIndex, viewport: Viewport): Pin[] {
  return listPinsByDistance(index, viewport)
    .filter(({ distance }) => distance <= MAX_RELATIVE_DISTANCE)
    .slice(0, MAX_PIN_COUNT)
    .map(({ pin }) => pin)
    .sort((left, right) => right.coordinates.lat - left.coordinates.lat);
}

/** Returns the nearest pin when none is in view, and otherwise null. */
export function findOffscreenPin(index: PinIndex, viewport: Viewport): Pin | null {
  const [nearest] = listPinsByDistance(index, viewport);
  return nearest && nearest.distance > 1 ? nearest.pin : null;
}
