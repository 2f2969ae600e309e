import { createPlace, getPlaceKey } from '@fernday/domain';
import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/testing/createTestServices';
import { enterText, pressButton, pressControl } from '@/testing/renderApp';

import { openCalendar } from './testing/openCalendar';

const PLACE = createPlace({ lat: 54.18, lon: 12.08 });
const MOMENTS = [
  {
    localDate: '2027-03-01',
    note: 'Low tide',
    place: PLACE,
    taggedUserIds: ['ben'],
    visibility: 'friends' as const,
  },
  {
    localDate: '2027-03-02',
    note: 'Rain',
    taggedUserIds: ['cleo'],
    visibility: 'friends' as const,
  },
];
const USER = {
  friendIds: ['ben'],
  blockedUserIds: ['cleo'],
  placeNames: { [getPlaceKey(PLACE)]: 'Our beach' },
};

async function openSearch(viewName = 'Month') {
  await openCalendar(MOMENTS, createTestServices({ user: USER }));
  await pressControl('radio', viewName);
  await pressButton('Search and filter');
}

it.each(['Year', 'Map'])('finds a moment by person and place name from %s', async viewName => {
  await openSearch(viewName);

  await enterText('Search your moments', 'ben beach');

  expect(screen.getByText('1 moment found')).toBeOnTheScreen();
  expect(screen.getByText('Our beach · With Ben')).toBeOnTheScreen();
});

it('filters by a tagged person', async () => {
  await openSearch();

  await pressControl('checkbox', 'Ben');

  expect(screen.getByText('1 moment found')).toBeOnTheScreen();
});

it('plays the results', async () => {
  await openSearch();
  await enterText('Search your moments', 'tide');

  await pressButton('Play these moments');

  expect(screen.getByRole('adjustable', { name: '“tide”' })).toHaveAccessibilityValue({
    text: '1 of 1',
  });
});

it('does not name a tagged person who is blocked', async () => {
  await openSearch();

  expect(screen.queryByText(/Cleo/)).toBeNull();
});
