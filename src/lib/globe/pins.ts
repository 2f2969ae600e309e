import type { Coordinates } from '@fernday/domain';
import Supercluster from 'supercluster';

import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@/platform/worldMap';

import { TILE_SIZE } from './mercator';
import { getRelativeDistance, type Viewport } from './viewport';

const MAX_PIN_COUNT = 60;
const CLUSTER_RADIUS = 60;

/** Pins up to half a screen outside the viewport are mounted, so a pan does not reveal a blank map. */
const MAX_RELATIVE_DISTANCE = 2;

/** After an animation to an integer zoom, a map can report a slightly smaller value. */
const ZOOM_TOLERANCE = 0.1;

type PinIndex<Item> = Supercluster<{ item: Item; itemIndex: number }, Record<never, never>>;

/** One item, or several that would overlap. */
export interface Pin<Item> {
  coordinates: Coordinates;
  /** The first of `items`, so it remains the `coverItem` of one pin after this pin splits. */
  coverItem: Item;
  /** In the order in which `createPinIndex` received them. */
  items: Item[];
  /** The zoom at which the pin splits, or null when no zoom separates its items. */
  expansionZoom: number | null;
}

export function createPinIndex<Item extends Coordinates>(items: readonly Item[]): PinIndex<Item> {
  const index: PinIndex<Item> = new Supercluster({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    minZoom: MIN_MAP_ZOOM,
    maxZoom: MAX_MAP_ZOOM,
  });
  return index.load(
    items.map((item, itemIndex) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [item.lon, item.lat] },
      properties: { item, itemIndex },
    })),
  );
}

function listPins<Item>(index: PinIndex<Item>, zoom: number): Pin<Item>[] {
  const features = index.getClusters([-180, -90, 180, 90], Math.floor(zoom + ZOOM_TOLERANCE));
  return features.map(({ geometry, properties }) => {
    const [lon, lat] = geometry.coordinates as [number, number];
    const coordinates = { lat, lon };
    if ('item' in properties) {
      const { item } = properties;
      return { coordinates, coverItem: item, items: [item], expansionZoom: null };
    }
    const items = index
      .getLeaves(properties.cluster_id, Infinity)
      .sort((left, right) => left.properties.itemIndex - right.properties.itemIndex)
      .map(leaf => leaf.properties.item);
    const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id);
    return {
      coordinates,
      coverItem: items[0] as Item,
      items,
      expansionZoom: expansionZoom <= MAX_MAP_ZOOM ? expansionZoom : null,
    };
  });
}

/** Returns the pin that contains `item` at `zoom`, in view or not. */
export function findPin<Item>(
  index: PinIndex<Item>,
  item: Item,
  zoom: number,
): Pin<Item> | undefined {
  return listPins(index, zoom).find(pin => pin.items.includes(item));
}

function listPinsByDistance<Item>(
  index: PinIndex<Item>,
  viewport: Viewport,
): { pin: Pin<Item>; distance: number }[] {
  return listPins(index, viewport.zoom)
    .map(pin => ({ pin, distance: getRelativeDistance(viewport, pin.coordinates) }))
    .sort((left, right) => left.distance - right.distance);
}

/** Returns the pins to mount for `viewport`, from north to south. */
export function selectPins<Item>(index: PinIndex<Item>, viewport: Viewport): Pin<Item>[] {
  return listPinsByDistance(index, viewport)
    .filter(({ distance }) => distance <= MAX_RELATIVE_DISTANCE)
    .slice(0, MAX_PIN_COUNT)
    .map(({ pin }) => pin)
    .sort((left, right) => right.coordinates.lat - left.coordinates.lat);
}

/** Returns the nearest pin when none is in view, and otherwise null. */
export function findOffscreenPin<Item>(
  index: PinIndex<Item>,
  viewport: Viewport,
): Pin<Item> | null {
  const [nearest] = listPinsByDistance(index, viewport);
  return nearest && nearest.distance > 1 ? nearest.pin : null;
}
