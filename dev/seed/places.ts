import { getPlaceKey, type PlaceNames } from '@fernday/domain';

import { SCENES } from './scenes';
import { LILLEHAMMER, LISBON, MERZOUGA, SINTRA } from './trips';

const PLACE_NAMES_BY_SCENE: Record<string, string> = {
  coffee: 'Home',
  forest: 'Grunewald',
  beach: 'Our beach',
  dog: 'Tempelhof Field',
  market: 'The market',
  rain: 'Work',
  noodles: 'The noodle place',
  sailboat: 'Sailing club',
  'snow-cabin': 'The cabin',
};

/** Some places have no name, so that naming one can be tried. */
export const SAM_PLACE_NAMES: PlaceNames = Object.fromEntries([
  ...SCENES.filter(scene => scene.name in PLACE_NAMES_BY_SCENE).map(scene => [
    getPlaceKey(scene.coordinates),
    PLACE_NAMES_BY_SCENE[scene.name],
  ]),
  [getPlaceKey(LISBON), 'Lisbon flat'],
  [getPlaceKey(SINTRA), 'Sintra'],
  [getPlaceKey(MERZOUGA), 'Desert camp'],
  [getPlaceKey(LILLEHAMMER), 'Aunt Ingrid’s'],
]);
