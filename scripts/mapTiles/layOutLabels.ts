import type { Coordinates } from '@fernday/domain';
import { orderBy, partition } from 'es-toolkit';

import { projectCoordinates } from '@/lib/globe/mercator';
import { TILE_SIZE_PX } from '@/map/tiles';

import { outlineText, type TextOutline } from './outlineText';

// A tile has 2 pixels for each point on screen.
const CITY_FONT_SIZE_PX = 22;
const COUNTRY_FONT_SIZE_PX = 20;
const COUNTRY_LETTER_SPACING_PX = 2;
const LABEL_GAP_PX = { horizontal: 20, vertical: 26 };

/** A city's name is below its dot, because a pin covers the space above. */
export const CITY_BASELINE_OFFSET_PX = 28;

/** A country's name moves by the first of these offsets at which it overlaps no other label. */
const COUNTRY_BASELINE_OFFSETS_PX = [8, 28, -12, 48, -32];

/** By zoom. Levels 0 to 2 have no cities. */
const MIN_CITY_WEIGHTS = [Infinity, Infinity, Infinity, 2_000_000, 700_000, 200_000];
const MIN_MAJOR_CITY_WEIGHT = 3_000_000;
const CAPITAL_WEIGHT_FACTOR = 6;

export interface City extends Coordinates {
  name: string;
  population: number;
  isCapital: boolean;
}

export interface Country extends Coordinates {
  name: string;
  /** The side of a square with the projected area of its mainland. The world's side is 1. */
  extent: number;
}

export interface Label extends TextOutline {
  kind: 'city' | 'country';
  name: string;
  /** The middle of the baseline, in pixels from the north-west corner of the world. */
  x: number;
  y: number;
}

function getCityWeight({ population, isCapital }: City): number {
  return isCapital ? population * CAPITAL_WEIGHT_FACTOR : population;
}

function createCityLabel(city: City, worldSizePx: number): Label {
  const { x, y } = projectCoordinates(city);
  return {
    ...outlineText(city.name, CITY_FONT_SIZE_PX),
    kind: 'city',
    name: city.name,
    x: x * worldSizePx,
    y: Math.round(y * worldSizePx) + CITY_BASELINE_OFFSET_PX,
  };
}

/** Returns the alternative positions of the name, or none when it is much wider than `country`. */
function listCountryLabels(country: Country, worldSizePx: number): Label[] {
  const { name, extent } = country;
  const { x, y } = projectCoordinates(country);
  const outline = outlineText(name.toUpperCase(), COUNTRY_FONT_SIZE_PX, COUNTRY_LETTER_SPACING_PX);
  const extentPx = extent * worldSizePx;
  if (outline.widthPx > extentPx * 1.7) {
    return [];
  }
  return COUNTRY_BASELINE_OFFSETS_PX.filter(offsetPx => Math.abs(offsetPx) < extentPx / 3).map(
    offsetPx => ({
      ...outline,
      kind: 'country',
      name,
      x: x * worldSizePx,
      y: Math.round(y * worldSizePx) + offsetPx,
    }),
  );
}

function areOverlapping(left: Label, right: Label): boolean {
  return (
    Math.abs(left.x - right.x) < (left.widthPx + right.widthPx) / 2 + LABEL_GAP_PX.horizontal &&
    Math.abs(left.y - right.y) < CITY_FONT_SIZE_PX + LABEL_GAP_PX.vertical
  );
}

/** Returns the labels that fit at `zoom`. Major cities take precedence, then countries. */
export function layOutLabels(
  { cities, countries }: { cities: City[]; countries: Country[] },
  zoom: number,
): Label[] {
  const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
  const eligibleCities = cities.filter(
    city => getCityWeight(city) >= (MIN_CITY_WEIGHTS[zoom] ?? 0),
  );
  const [majorCities, otherCities] = partition(
    orderBy(eligibleCities, [getCityWeight], ['desc']),
    city => getCityWeight(city) >= MIN_MAJOR_CITY_WEIGHT,
  );
  const alternativesList = [
    ...majorCities.map(city => [createCityLabel(city, worldSizePx)]),
    ...orderBy(countries, ['extent'], ['desc']).map(country =>
      listCountryLabels(country, worldSizePx),
    ),
    ...otherCities.map(city => [createCityLabel(city, worldSizePx)]),
  ];

  const labels: Label[] = [];
  const canPlaceLabel = (label: Label): boolean =>
    Math.min(label.x, worldSizePx - label.x) > label.widthPx / 2 &&
    !labels.some(placedLabel => areOverlapping(placedLabel, label));
  for (const alternatives of alternativesList) {
    const label = alternatives.find(canPlaceLabel);
    if (label) {
      labels.push(label);
    }
  }
  return labels;
}
