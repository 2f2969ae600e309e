import { z } from 'zod';

const PLACE_DECIMAL_COUNT = 2;

export interface Coordinates {
  lat: number;
  lon: number;
}

export const placeSchema = z.object({ lat: z.number(), lon: z.number(), label: z.string() });
export type Place = z.infer<typeof placeSchema>;

export function roundCoordinates({ lat, lon }: Coordinates, decimalCount: number): Coordinates {
  // Adding 0 converts -0 to 0.
  const roundDegrees = (degrees: number): number => Number(degrees.toFixed(decimalCount)) + 0;
  return { lat: roundDegrees(lat), lon: roundDegrees(lon) };
}

/** Formats coordinates as `52.52° N, 13.40° E`. */
export function formatCoordinates({ lat, lon }: Coordinates, decimalCount: number): string {
  const latitude = `${Math.abs(lat).toFixed(decimalCount)}° ${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${Math.abs(lon).toFixed(decimalCount)}° ${lon < 0 ? 'W' : 'E'}`;
  return `${latitude}, ${longitude}`;
}

/** Rounds to about 1 km, so that the exact position is never stored. */
export function createPlace(coordinates: Coordinates): Place {
  const rounded = roundCoordinates(coordinates, PLACE_DECIMAL_COUNT);
  return { ...rounded, label: formatCoordinates(rounded, PLACE_DECIMAL_COUNT) };
}
