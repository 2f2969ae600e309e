import { findNamedPlace, getPlaceKey, placeNameFormSchema } from './placeNames';

const HOME = { lat: 52.52, lon: 13.4 };

describe('findNamedPlace', () => {
  const placeNames = { [getPlaceKey(HOME)]: 'Home' };

  it.each([HOME, { lat: 52.53, lon: 13.4 }, { lat: 52.51, lon: 13.39 }])(
    'returns the name of the same or an adjacent position for %j',
    coordinates => {
      expect(findNamedPlace(placeNames, coordinates)).toEqual({ ...HOME, name: 'Home' });
    },
  );

  it('returns null two positions away', () => {
    expect(findNamedPlace(placeNames, { lat: 52.54, lon: 13.4 })).toBeNull();
  });

  it.each([
    [{ lat: 52.53, lon: 13.41 }, 'Park'],
    [{ lat: 52.53, lon: 13.4 }, 'Park'],
    [{ lat: 52.52, lon: 13.41 }, 'Home'],
  ])('returns the nearer of two names for %j', (coordinates, expectedName) => {
    const twoNames = { ...placeNames, '5253_1341': 'Park' };

    expect(findNamedPlace(twoNames, coordinates)?.name).toBe(expectedName);
  });

  it.each([
    [
      { lat: 0, lon: 0 },
      { lat: -0.01, lon: -0.01 },
    ],
    [
      { lat: -16.8, lon: 180 },
      { lat: -16.8, lon: -179.99 },
    ],
    [
      { lat: -16.8, lon: 179.99 },
      { lat: -16.8, lon: -180 },
    ],
  ])('treats %j and %j as adjacent', (namedCoordinates, coordinates) => {
    expect(findNamedPlace({ [getPlaceKey(namedCoordinates)]: 'Boat' }, coordinates)?.name).toBe(
      'Boat',
    );
  });

  it('returns null for a user without placeNames', () => {
    expect(findNamedPlace(undefined, HOME)).toBeNull();
  });
});

describe('placeNameFormSchema', () => {
  it('normalizes a pasted name to one line', () => {
    expect(placeNameFormSchema.parse({ name: ' Mum’s\n\u202Ehouse ' })).toEqual({
      name: 'Mum’s house',
    });
  });

  it.each([
    ['\u3164', 'place-name-required'],
    ['a'.repeat(31), 'place-name-too-long'],
  ])('refuses %j as %s', (name, expectedReason) => {
    expect(placeNameFormSchema.safeParse({ name }).error?.issues[0]?.message).toBe(expectedReason);
  });
});
