import type { Coordinates } from '@fernday/domain';

import {
  getWorldSize,
  getWrappedOffset,
  projectCoordinates,
  TILE_SIZE,
  unprojectPoint,
} from '@/lib/globe/mercator';
import { type MapCamera, type MapSize, MARKER_SIZE, MAX_MAP_ZOOM } from '@/platform/worldMap';

/** The lowest zoom whose tiles name cities. */
const MIN_FIT_ZOOM = 3;

/** Leaves room for a pin above and beside each point, and for the list of places below. */
const PADDING = { top: MARKER_SIZE, bottom: 60, horizontal: MARKER_SIZE / 2 };

interface WorldBounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Returns an integer, because the labels of the tiles are sharpest at their own zoom. */
function getFittingZoom(
  { left, right, top, bottom }: WorldBounds,
  { width, height }: MapSize,
): number {
  const maxWorldSize = Math.min(
    (width - 2 * PADDING.horizontal) / (right - left),
    (height - PADDING.top - PADDING.bottom) / (bottom - top),
  );
  return Math.min(Math.floor(Math.log2(maxWorldSize / TILE_SIZE)), MAX_MAP_ZOOM);
}

/** Returns the closest camera that shows `mainPlace` and, in order, each of `places` that still fits. */
export function fitCamera(
  mainPlace: Coordinates,
  places: readonly Coordinates[],
  size: MapSize,
): MapCamera {
  const origin = projectCoordinates(mainPlace);
  let bounds = { left: origin.x, right: origin.x, top: origin.y, bottom: origin.y };
  for (const point of places.map(projectCoordinates)) {
    const nearestX = origin.x + getWrappedOffset(origin.x, point.x);
    const extendedBounds = {
      left: Math.min(bounds.left, nearestX),
      right: Math.max(bounds.right, nearestX),
      top: Math.min(bounds.top, point.y),
      bottom: Math.max(bounds.bottom, point.y),
    };
    if (getFittingZoom(extendedBounds, size) >= MIN_FIT_ZOOM) {
      bounds = extendedBounds;
    }
  }
  const zoom = getFittingZoom(bounds, size);
  const paddingOffset = (PADDING.bottom - PADDING.top) / getWorldSize(zoom);
  const center = unprojectPoint({
    x: (bounds.left + bounds.right) / 2,
    y: (bounds.top + bounds.bottom + paddingOffset) / 2,
  });
  return { center, zoom };
}
