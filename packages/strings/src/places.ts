import { MAX_PLACE_NAME_COUNT, MAX_PLACE_NAME_LENGTH } from '@fernday/domain';

import { formatCount } from './common';

export const placeErrorMessages = {
  'place-name-required': 'Type a name for this place.',
  'place-name-too-long': `A name can have up to ${MAX_PLACE_NAME_LENGTH} characters.`,
  'place-name-limit': `You can name up to ${MAX_PLACE_NAME_COUNT} places. Remove a name to add this one.`,
};

export const mapStrings = {
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  shortCredit: 'Natural Earth · GeoNames',
  credit:
    'Maps are made with Natural Earth. City names are from GeoNames (geonames.org), under CC BY 4.0.',
} as const;

export const placeStrings = {
  formatPlaceLabel: (title: string, momentCount: number): string =>
    `${title}, ${formatCount(momentCount, 'moment')}`,
  formatClusterTitle: (title: string, otherPlaceCount: number): string =>
    otherPlaceCount === 0 ? title : `${title} and ${formatCount(otherPlaceCount, 'more place')}`,
  formatAllPlacesLabel: (placeCount: number): string => `All ${formatCount(placeCount, 'place')}`,
  formatMapLabel: (title: string): string => `Map of ${title}`,
  formatPlayLabel: (title: string): string => `Play ${title}`,
  listLabel: 'Places',
  listAll: 'All',
  showOnMap: 'Shows this place on a map',
  restoreNotice: 'Some days aren’t on this phone yet, so places may be missing.',
  empty: {
    title: 'No places yet',
    body: 'Add a place to today’s moment to start a map that only you can see.',
    action: 'Go to Today',
  },
  naming: {
    add: 'Name this place',
    rename: 'Rename this place',
    body: 'Only you see this name. It shows on all your moments within about 1 km.',
    field: 'Place name',
    placeholder: 'Home, Work, Grandma’s…',
    formatSeparateNameLabel: (currentName: string): string =>
      `Keep “${currentName}” for the place nearby`,
    remove: 'Remove name',
    formatChangeLabel: (name: string | null): string =>
      name === null ? 'Removing a place’s name' : `Naming a place “${name}”`,
  },
} as const;
