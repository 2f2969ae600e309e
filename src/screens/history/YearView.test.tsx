import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/testing/createTestServices';
import { pressButton, pressControl } from '@/testing/renderApp';

import { openCalendar } from './testing/openCalendar';

async function openYear(services = createTestServices()): Promise<void> {
  await openCalendar([{ localDate: '2027-01-17', note: 'Snow on the ferns' }], services);
  await pressControl('radio', 'Year');
}

it('divides the 365 days into filled, missed, today and future', async () => {
  await openYear();

  const cellCounts = ['filled', 'missed', 'today', 'future'].map(
    status => screen.getAllByTestId(`year-day-${status}`).length,
  );

  expect(cellCounts).toEqual([1, 62, 1, 301]);
  expect(screen.getByText('1 of 365 days')).toBeOnTheScreen();
});

it('has 366 cells in a leap year', async () => {
  const services = createTestServices();
  services.clock.setTime('2028-03-05T12:00:00Z');

  await openYear(services);

  expect(screen.getAllByTestId(/^year-day-/)).toHaveLength(366);
});

it('requests no image', async () => {
  const services = createTestServices();
  const getUrl = jest.spyOn(services.repositories.media, 'getUrl');

  await openYear(services);

  expect(getUrl).not.toHaveBeenCalled();
});

it('opens the moment of a day', async () => {
  await openYear();

  await pressButton('Sunday 17 January, photo');

  expect(screen.getByText('Snow on the ferns')).toBeOnTheScreen();
});

it('opens a month by its name', async () => {
  await openYear();

  await pressButton('January 2027, 1 moment');

  expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
});
