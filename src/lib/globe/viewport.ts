import { type Coordinates, DAY_MS, getLocalDate, getSealTime } from '@fernday/domain';

import type { Clock } from '@/platform/clock';
import { type MapCamera, type MapSize, MARKER_SIZE } from '@/platform/worldMap';

import { getWorldSize, getWrappedOffset, projectCoordinates, unprojectPoint } from './mercator';

/** A continent fills the width of a phone. */
const INITIAL_ZOOM = 3;
const INITIAL_LATITUDE = 28;

export type Viewport = MapCamera & MapSize;

interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** Starts at `place`, or at the longitude of the phone's time zone, which needs no permission. */
export function getInitialCamera(clock: Clock, place: Coordinates | null): MapCamera {
  const timeZone = clock.getTimeZone();
  const today = getLocalDate(clock.now(), timeZone);
  const utcOffsetMs = getSealTime(today, 'UTC').getTime() - getSealTime(today, timeZone).getTime();
  const lon = getWrappedOffset(0, utcOffsetMs / DAY_MS) * 360;
  return { center: place ?? { lat: INITIAL_LATITUDE, lon }, zoom: INITIAL_ZOOM };
}

/** Returns the area in view: one box, or two when it crosses the antimeridian. */
export function listViewportBounds({ center, zoom, width, height }: Viewport): Bounds[] {
  const { x, y } = projectCoordinates(center);
  const halfWidth = width / 2 / getWorldSize(zoom);
  const halfHeight = height / 2 / getWorldSize(zoom);
  const { lat: north, lon: west } = unprojectPoint({ x: x - halfWidth, y: y - halfHeight });
  const { lat: south, lon: east } = unprojectPoint({ x: x + halfWidth, y: y + halfHeight });
  if (width >= getWorldSize(zoom)) {
    return [{ south, west: -180, north, east: 180 }];
  }
  return west <= east
    ? [{ south, west, north, east }]
    : [
        { south, west, north, east: 180 },
        { south, west: -180, north, east },
      ];
}

/** Returns 0 for the centre of `viewport`, 1 for any point of its edge, and more outside it. */
export function getRelativeDistance(viewport: Viewport, coordinates: Coordinates): number {
  const center = projectCoordinates(viewport.center);
  const point = projectCoordinates(coordinates);
  const worldSize = getWorldSize(viewport.zoom);
  return Math.max(
    (Math.abs(getWrappedOffset(center.x, point.x)) * worldSize) / (viewport.width / 2),
    (Math.abs(point.y - center.y) * worldSize) / (viewport.height / 2),
  );
}

/** The heights that other views cover at the top and the bottom of the map, in points. */
export interface MapInsets {
  top: number;
  bottom: number;
}

/** The room for a city's name below the tip of its pin, in points. */
const LABEL_HEIGHT = 28;

/**
 * Returns the camera that centres the pin at `coordinates` between `insets`, or null when the whole
 * pin is already in view there.
 */
export function getRevealCamera(
  { center, zoom, width, height }: Viewport,
  insets: MapInsets,
  coordinates: Coordinates,
): MapCamera | null {
  const worldSize = getWorldSize(zoom);
  const centerPoint = projectCoordinates(center);
  const point = projectCoordinates(coordinates);
  const offsetX = getWrappedOffset(centerPoint.x, point.x) * worldSize;
  const offsetY = (point.y - centerPoint.y) * worldSize;
  const minOffsetY = insets.top + MARKER_SIZE - height / 2;
  const maxOffsetY = height / 2 - insets.bottom - LABEL_HEIGHT;
  if (
    Math.abs(offsetX) <= (width - MARKER_SIZE) / 2 &&
    offsetY >= minOffsetY &&
    offsetY <= maxOffsetY
  ) {
    return null;
  }
  const targetOffsetY = (minOffsetY + maxOffsetY) / 2;
  return { center: unprojectPoint({ x: point.x, y: point.y - targetOffsetY / worldSize }), zoom };
}
