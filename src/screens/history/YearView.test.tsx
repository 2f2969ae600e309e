import { screen } from '@testing-library/react-native';

import { getThumbHashColor } from '@/lib/calendar/thumbHashColor';
import { createTestServices } from '@/testing/createTestServices';
import { buildMoment } from '@/testing/momentFactory';
import { neverSettle } from '@/testing/neverSettle';
import { pressButton, pressControl, restartApp } from '@/testing/renderApp';
import { MOOD_COLORS } from '@/theme/fixedColors';

import { openCalendar } from './testing/openCalendar';

async function openYear(services = createTestServices()) {
  await openCalendar(
    [{ localDate: '2027-01-17', mood: 'calm', note: 'Snow on the ferns' }],
    services,
  );
  await pressControl('radio', 'Year');
  return services;
}

it('counts and marks as missed only the days from the earliest moment to today', async () => {
  await openYear();

  const cellCounts = ['filled', 'missed', 'today', 'outside'].map(
    status => screen.getAllByTestId(`year-day-${status}`).length,
  );

  expect(cellCounts).toEqual([1, 46, 1, 16 + 301]);
  expect(screen.getByText('1 of 48 days')).toBeOnTheScreen();
});

it('has 366 cells in a leap year', async () => {
  const services = createTestServices();
  services.clock.setTime('2028-03-05T12:00:00Z');

  await openYear(services);

  expect(screen.getAllByTestId(/^year-day-/)).toHaveLength(366);
});

it('paints a day in its stored colour while the thumbnail downloads', async () => {
  const services = createTestServices();
  jest.spyOn(services.fileTransfer, 'downloadFile').mockImplementation(neverSettle);

  await openYear(services);

  const backgroundColor = getThumbHashColor(buildMoment().thumbHash);
  expect(screen.getByTestId('year-day-filled')).toHaveStyle({ backgroundColor });
});

it('shows the thumbnails after a restart without a download', async () => {
  const services = await openYear();
  const downloadFile = jest.spyOn(services.fileTransfer, 'downloadFile');

  await restartApp(services);
  await pressControl('tab', 'Calendar');
  await pressControl('radio', 'Year');

  expect(screen.getByTestId('year-thumbnail')).toHaveProp('resizeMethod', 'resize');
  expect(downloadFile).not.toHaveBeenCalled();
});

it('switches from photos to moods', async () => {
  await openYear();

  await pressControl('radio', 'Moods');

  expect(screen.getByTestId('year-day-filled')).toHaveStyle({ backgroundColor: MOOD_COLORS.calm });
  expect(screen.queryByTestId('year-thumbnail')).toBeNull();
});

it('plays the year', async () => {
  await openYear();

  await pressButton('Play');

  expect(screen.getByRole('adjustable', { name: '2027' })).toHaveAccessibilityValue({
    text: '1 of 1',
  });
});

it('keeps its year for the month view', async () => {
  const services = createTestServices();
  services.clock.setTime('2028-03-05T12:00:00Z');
  await openYear(services);
  await pressButton('Previous year');

  await pressControl('radio', 'Month');

  expect(screen.getByRole('heading', { name: 'March 2027' })).toBeOnTheScreen();
});

it('opens the moment of a day', async () => {
  await openYear();

  await pressButton('Sunday 17 January, photo, calm');

  expect(screen.getByText('Snow on the ferns')).toBeOnTheScreen();
});

it('opens a month by its name', async () => {
  await openYear();

  await pressButton('January 2027, 1 moment');

  expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
});
