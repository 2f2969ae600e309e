import { createPlace, getPlaceKey, type PlaceNames } from '@fernday/domain';

import type { MomentOptions } from './moments';
import { SCENES } from './scenes';

const LISBON = { lat: 38.72, lon: -9.14 };
const SINTRA = { lat: 38.8, lon: -9.38 };
const CASCAIS = { lat: 38.7, lon: -9.42 };
const PORTO = { lat: 41.15, lon: -8.61 };

const TRIP_START_DAYS_AGO = 110;
const TRIP_DAYS = [
  { coordinates: LISBON, note: 'Landed late. The whole street smells of grilled sardines' },
  { coordinates: LISBON, note: 'Three custard tarts before noon' },
  { coordinates: LISBON, note: 'Got lost on purpose' },
  { coordinates: SINTRA, note: 'A palace in the fog' },
  { coordinates: CASCAIS, note: 'First swim in the Atlantic' },
  { coordinates: LISBON, note: 'Tram 28, twice' },
  { coordinates: PORTO, note: 'Slow train north' },
  { coordinates: PORTO, note: 'Sunset from the top of the bridge' },
  { coordinates: PORTO, note: 'Not ready to go home' },
];

const SCENE_PLACE_NAMES: Record<string, string> = {
  coffee: 'Home',
  forest: 'Grunewald',
  beach: 'Our beach',
  sailboat: 'Sailing club',
  'snow-cabin': 'The cabin',
};

/** Some places have no name, so that naming one can be tried. */
export const SAM_PLACE_NAMES: PlaceNames = Object.fromEntries([
  ...SCENES.filter(scene => scene.name in SCENE_PLACE_NAMES).map(scene => [
    getPlaceKey(scene.coordinates),
    SCENE_PLACE_NAMES[scene.name],
  ]),
  [getPlaceKey(LISBON), 'Lisbon flat'],
  [getPlaceKey(SINTRA), 'Sintra'],
]);

/** Returns the place and note of a day on the sample trip, and nothing for any other day. */
export function getTripOptions(daysAgo: number): MomentOptions {
  const tripDay = TRIP_DAYS[TRIP_START_DAYS_AGO - daysAgo];
  return tripDay ? { place: createPlace(tripDay.coordinates), note: tripDay.note } : {};
}
