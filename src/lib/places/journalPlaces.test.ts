import { createPlace } from '@fernday/domain';

import { buildEntry } from '@/lib/calendar/testing/buildEntry';

import { groupEntriesByPlace } from './journalPlaces';

const homeEntry = buildEntry({ place: createPlace({ lat: 52.52, lon: 13.4 }) });
const adjacentEntry = buildEntry({ place: createPlace({ lat: 52.53, lon: 13.41 }) });
const lisbonEntry = buildEntry({ place: createPlace({ lat: 38.72, lon: -9.14 }) });

it('omits an entry without a place', () => {
  expect(groupEntriesByPlace([buildEntry({ place: null })], {})).toEqual([]);
});

it('lists the place with the most entries first', () => {
  const places = groupEntriesByPlace([lisbonEntry, homeEntry, homeEntry], undefined);

  expect(places.map(place => place.key)).toEqual(['5252_1340', '3872_-914']);
});

it('keeps adjacent positions without a name apart', () => {
  expect(groupEntriesByPlace([homeEntry, adjacentEntry], {})).toHaveLength(2);
});

it('merges the positions that one name covers, at the named position', () => {
  expect(groupEntriesByPlace([adjacentEntry, homeEntry], { '5252_1340': 'Home' })).toMatchObject([
    { name: 'Home', label: '52.52° N, 13.40° E', entries: [adjacentEntry, homeEntry] },
  ]);
});

it('keeps distant places with the same name apart', () => {
  const placeNames = { '5252_1340': 'Home', '3872_-914': 'Home' };

  expect(groupEntriesByPlace([homeEntry, lisbonEntry], placeNames)).toHaveLength(2);
});
