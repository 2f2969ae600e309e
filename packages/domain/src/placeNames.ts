import { z } from 'zod';

import type { Coordinates } from './place';
import { hasVisibleCharacter, isWithinTextLimit, normalizeLine } from './text';

// firestore.rules has the same limits.
export const MAX_PLACE_NAME_COUNT = 200;
export const MAX_PLACE_NAME_LENGTH = 30;

/** A cell is the area that rounds to one stored position. */
const CELLS_PER_DEGREE = 100;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;

/**
 * The row and column offsets of a cell and its neighbours, nearest first. A degree of longitude is
 * never longer than a degree of latitude, so the order holds everywhere.
 */
const CELL_OFFSETS = [
  [0, 0],
  [0, -1],
  [0, 1],
  [-1, 0],
  [1, 0],
  [-1, -1],
  [-1, 1],
  [1, -1],
  [1, 1],
] as const;

/** The user's private names for places, by `getPlaceKey`. */
export type PlaceNames = Record<string, string>;

export interface NamedPlace extends Coordinates {
  name: string;
}

export const placeNameFormSchema = z.object({
  name: z
    .string()
    .overwrite(normalizeLine)
    .refine(hasVisibleCharacter, 'place-name-required')
    .refine(name => isWithinTextLimit(name, MAX_PLACE_NAME_LENGTH), 'place-name-too-long'),
});

export const PLACE_NAME_ERROR_REASONS = [
  'place-name-required',
  'place-name-too-long',
  'place-name-limit',
] as const;

/** Wraps `column` at the antimeridian. */
function formatCellKey(row: number, column: number): string {
  return `${row}_${column - COLUMN_COUNT * Math.round(column / COLUMN_COUNT)}`;
}

function convertToCellIndex(degrees: number): number {
  return Math.round(degrees * CELLS_PER_DEGREE);
}

/** Returns the coordinates in hundredths of a degree, such as `5252_1340`. */
export function getPlaceKey({ lat, lon }: Coordinates): string {
  return formatCellKey(convertToCellIndex(lat), convertToCellIndex(lon));
}

function createNamedPlace(placeKey: string, name: string): NamedPlace {
  const [row, column] = placeKey.split('_');
  return { lat: Number(row) / CELLS_PER_DEGREE, lon: Number(column) / CELLS_PER_DEGREE, name };
}

export function listNamedPlaces(placeNames: PlaceNames = {}): NamedPlace[] {
  return Object.entries(placeNames)
    .sort(([leftKey], [rightKey]) => (leftKey < rightKey ? -1 : 1))
    .map(([placeKey, name]) => createNamedPlace(placeKey, name));
}

/** Returns the nearest named place with the same or adjacent rounded `coordinates`. */
export function findNamedPlace(
  placeNames: PlaceNames | undefined,
  coordinates: Coordinates | null,
): NamedPlace | null {
  if (!placeNames || !coordinates) {
    return null;
  }
  const row = convertToCellIndex(coordinates.lat);
  const column = convertToCellIndex(coordinates.lon);
  for (const [rowOffset, columnOffset] of CELL_OFFSETS) {
    const placeKey = formatCellKey(row + rowOffset, column + columnOffset);
    const name = placeNames[placeKey];
    if (name !== undefined) {
      return createNamedPlace(placeKey, name);
    }
  }
  return null;
}
