import type { Coordinates } from '@fernday/domain';
import { clamp } from 'es-toolkit/math/clamp';

/** The width of the world at zoom 0, and of every tile at its own zoom, in points. */
export const TILE_SIZE = 256;

const MAX_LATITUDE = 85.051129;

/** A Web Mercator position, from (0, 0) in the north-west to (1, 1). `x` repeats every 1. */
export interface WorldPoint {
  x: number;
  y: number;
}

export interface WorldCamera extends WorldPoint {
  zoom: number;
}

export function getWorldSize(zoom: number): number {
  'worklet';
  return TILE_SIZE * 2 ** zoom;
}

/** Returns the signed distance from `fromX` to the nearest repetition of `toX`. */
export function getWrappedOffset(fromX: number, toX: number): number {
  'worklet';
  return toX - fromX - Math.round(toX - fromX);
}

export function projectCoordinates({ lat, lon }: Coordinates): WorldPoint {
  const latitudeRadians = (clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitudeRadians)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: WorldPoint): Coordinates {
  return {
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    lon: getWrappedOffset(0.5, x) * 360,
  };
}
