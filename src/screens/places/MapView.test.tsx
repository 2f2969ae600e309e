import { createPlace, getPlaceKey, MAX_PLACE_NAME_COUNT, type User } from '@fernday/domain';
import { screen, within } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';

import { createTestServices } from '@/testing/createTestServices';
import { TEST_USER_ID } from '@/testing/momentFactory';
import { neverSettle } from '@/testing/neverSettle';
import { enterText, pressButton, pressControl, renderApp, runAndSettle } from '@/testing/renderApp';

const HOME = createPlace({ lat: 52.52, lon: 13.4 });
const ADJACENT_PLACE = createPlace({ lat: 52.53, lon: 13.4 });
const FOREST = createPlace({ lat: 52.48, lon: 13.22 });
const SYDNEY = createPlace({ lat: -33.87, lon: 151.21 });
const PLACE_NAMES = { [getPlaceKey(HOME)]: 'Home' };

/** Seeds one moment for each of `places`, from 1 March on. */
async function openMap(user: Partial<User>, places = [HOME, ADJACENT_PLACE, FOREST, SYDNEY]) {
  const services = createTestServices({ user });
  services.server.seedMoment({ localDate: '2027-02-01', place: null });
  const moments = places.map((place, index) =>
    services.server.seedMoment({ localDate: `2027-03-0${index + 1}`, place }),
  );
  await renderApp(services);
  await pressControl('tab', 'Calendar');
  await pressControl('radio', 'Map');
  const getServerNames = () => services.repositories.users.getUser(TEST_USER_ID).placeNames;
  return { ...services, getServerNames, moments };
}

async function saveName(name: string) {
  await enterText('Place name', name);
  await pressButton('Save');
}

it('says how to add a place when no moment has one', async () => {
  await openMap({}, []);

  expect(screen.getByText('No places yet')).toBeOnTheScreen();
});

it('clusters nearby places and lists them', async () => {
  await openMap({ placeNames: PLACE_NAMES });

  expect(
    screen.getByRole('button', { name: 'Home and 1 more place, 3 moments' }),
  ).toBeOnTheScreen();
  expect(within(screen.getByLabelText('Places')).getAllByRole('radio')).toHaveLength(2);
});

it('moves to a distant place from the list of all places', async () => {
  await openMap({ placeNames: PLACE_NAMES });

  await pressButton('All 3 places');
  await pressControl('radio', `${SYDNEY.label}, 1 moment`);

  expect(screen.getByRole('button', { name: `${SYDNEY.label}, 1 moment` })).toBeOnTheScreen();
});

it('does not use a hidden day as the thumbnail of a pin', async () => {
  const { moments } = await openMap({ hiddenDates: ['2027-03-02'] }, [HOME, HOME]);

  const pin = within(screen.getByRole('button', { name: `${HOME.label}, 2 moments` }));
  expect(pin.getByTestId(moments[0]!.thumbKey, { includeHiddenElements: true })).toBeOnTheScreen();
});

it('shows a name chosen offline on a sealed moment at an adjacent position', async () => {
  const { network } = await openMap({}, [ADJACENT_PLACE, HOME, HOME]);
  await runAndSettle(() => network.setOnline(false));
  await pressButton(/Name this place/);
  await saveName('Home');

  await pressButton('Monday 1 March, photo');

  expect(screen.getByRole('button', { name: 'Home' })).toBeOnTheScreen();
});

it('plays the moments of the selected place', async () => {
  await openMap({ placeNames: PLACE_NAMES });

  await pressButton('Play Home');

  expect(screen.getByRole('adjustable', { name: 'Home' })).toHaveAccessibilityValue({
    text: '1 of 2',
  });
});

it('credits the map data', async () => {
  await openMap({});

  expect(screen.getByText('Natural Earth · GeoNames')).toBeOnTheScreen();
});

it('removes a name', async () => {
  const { getServerNames } = await openMap({ placeNames: PLACE_NAMES });

  await pressButton(/Rename this place/);
  await pressButton('Remove name');

  expect(getServerNames()).toEqual({});
});

it('closes the name sheet without waiting for storage', async () => {
  const { storage } = await openMap({}, [HOME]);
  await pressButton(/Name this place/);
  jest.spyOn(storage, 'setItem').mockImplementation(neverSettle);

  await saveName('Home');

  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

it('refuses a name beyond MAX_PLACE_NAME_COUNT', async () => {
  const placeNames = Object.fromEntries(
    range(MAX_PLACE_NAME_COUNT).map(row => [`${row}_0`, 'Camp']),
  );
  await openMap({ placeNames }, [HOME]);

  await pressButton(/Name this place/);
  await saveName('Home');

  expect(screen.getByText(/You can name up to 200 places/)).toBeOnTheScreen();
});

describe('the place of a moment beside a named position', () => {
  async function openPlaceSheet() {
    const services = await openMap({ placeNames: PLACE_NAMES }, [ADJACENT_PLACE]);
    await pressButton('Monday 1 March, photo');
    await pressButton('Home');
    return services;
  }

  it('opens on a small map', async () => {
    await openPlaceSheet();

    expect(screen.getByLabelText(`Map of ${ADJACENT_PLACE.label}`)).toBeOnTheScreen();
  });

  it('renames the named position', async () => {
    const { getServerNames } = await openPlaceSheet();

    await pressButton('Rename this place');
    await saveName('Flat');

    expect(getServerNames()).toEqual({ [getPlaceKey(HOME)]: 'Flat' });
  });

  it('can get a name of its own', async () => {
    const { getServerNames } = await openPlaceSheet();

    await pressButton('Rename this place');
    await pressControl('switch', /Keep “Home”/);
    await saveName('Bakery');

    expect(getServerNames()).toEqual({ ...PLACE_NAMES, [getPlaceKey(ADJACENT_PLACE)]: 'Bakery' });
  });
});
