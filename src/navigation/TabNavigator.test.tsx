import { screen } from '@testing-library/react-native';

import { openCalendar } from '@/screens/history/testing/openCalendar';
import { pressButton, pressControl, renderApp } from '@/testing/renderApp';

const MOMENTS = [
  { localDate: '2026-06-09' },
  { localDate: '2027-02-10' },
  { localDate: '2027-03-01' },
];

it.each(['Today', 'Calendar', 'Friends'])('opens Settings from the avatar on %s', async tabName => {
  await renderApp();
  await pressControl('tab', tabName);

  await pressButton('Settings');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

it('opens the poster of the displayed month', async () => {
  await openCalendar(MOMENTS);
  await pressButton('Previous month');

  await pressButton('Poster');

  expect(screen.getByRole('img', { name: /^Poster for February 2027/ })).toBeOnTheScreen();
});

it('opens the poster of the displayed year', async () => {
  await openCalendar(MOMENTS);
  await pressControl('radio', 'Year');
  await pressButton('Previous year');

  await pressButton('Poster');

  expect(screen.getByRole('img', { name: /^Poster for 2026/ })).toBeOnTheScreen();
});

it('returns to the displayed month after a search', async () => {
  await openCalendar(MOMENTS);
  await pressButton('Previous month');
  await pressButton('Search and filter');

  await pressButton('Close search');

  expect(screen.getByLabelText('Thursday 11 February, no moment')).toBeOnTheScreen();
});
