import { MAX_PLACE_NAME_COUNT, MAX_PLACE_NAME_LENGTH } from '@fernday/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { setUpRulesTest } from './testing/rulesTest';

const { ada, ben } = setUpRulesTest();

const FIELDS = {
  placeNames: { '5252_1340': 'Home', '-3387_-7065': 'Mum’s, by the café' },
  placeNamesChosenAt: { '5252_1340': 1 },
};

function buildPlaceMap(keyCount: number, value: unknown) {
  return Object.fromEntries(Array.from({ length: keyCount }, (_, index) => [`${index}_0`, value]));
}

it('lets the owner name places', () => assertSucceeds(ada.update('users/ada', FIELDS)));

it('denies the same write from a friend', () => assertFails(ben.update('users/ada', FIELDS)));

it('lets the owner remove every name', async () => {
  await ada.update('users/ada', FIELDS);

  await assertSucceeds(ada.update('users/ada', { placeNames: {} }));
});

it('accepts the maximum number of names, each of 30 family emoji', () => {
  const placeNames = buildPlaceMap(MAX_PLACE_NAME_COUNT, '👨‍👩‍👧‍👦'.repeat(MAX_PLACE_NAME_LENGTH));
  return assertSucceeds(ada.update('users/ada', { placeNames }));
});

it('denies one name more than the maximum', () =>
  assertFails(
    ada.update('users/ada', { placeNames: buildPlaceMap(MAX_PLACE_NAME_COUNT + 1, 'Home') }),
  ));

it('denies a name of 451 UTF-16 units', () =>
  assertFails(ada.update('users/ada', { placeNames: buildPlaceMap(1, 'a'.repeat(451)) })));

it('accepts choice times for 400 places', () =>
  assertSucceeds(ada.update('users/ada', { placeNamesChosenAt: buildPlaceMap(400, 1) })));

it('denies choice times for 401 places', () =>
  assertFails(ada.update('users/ada', { placeNamesChosenAt: buildPlaceMap(401, 1) })));

it.each([
  { placeNames: { home: 'Home' } },
  { placeNames: { '5252_1340,5252_1341': 'Home' } },
  { placeNames: { '5252_1340': 'Two\nlines' } },
  { placeNames: { '5252_1340': { name: 'Home' } } },
  { placeNames: ['Home'] },
  { placeNamesChosenAt: { home: 1 } },
])('denies the invalid value %j', fields => assertFails(ada.update('users/ada', fields)));
