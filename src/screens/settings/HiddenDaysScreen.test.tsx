import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '@/testing/createTestServices';
import { pressButton, runAndSettle } from '@/testing/renderApp';

import { getServerUser, renderSettings } from './testing/renderSettings';

async function renderHiddenDays(hiddenDates: string[]) {
  const services = createTestServices({ user: { hiddenDates } });
  hiddenDates.forEach(localDate => services.server.seedMoment({ localDate, note: 'A hard day' }));
  await renderSettings(services);
  await pressButton(/^Hidden days/);
  return services;
}

it('links to the calendar when no day is hidden', async () => {
  await renderHiddenDays([]);

  await pressButton('Open the calendar');

  expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
});

it('lists the days newest first', async () => {
  await renderHiddenDays(['2026-09-30', '2027-02-14', '2025-12-01']);

  const dates = screen.getAllByText(/^\d+ \w+ 20\d\d$/).map(element => element.props.children);

  expect(dates).toEqual(['14 Feb 2027', '30 Sep 2026', '1 Dec 2025']);
});

it('opens the moment of a day', async () => {
  await renderHiddenDays(['2027-02-14']);

  await pressButton('Sunday 14 February 2027');

  expect(screen.getByText('A hard day')).toBeOnTheScreen();
});

it('labels a hidden day in its detail until it is unhidden', async () => {
  await renderHiddenDays(['2027-02-14']);
  await pressButton('Sunday 14 February 2027');
  expect(screen.getByText(/^Hidden day:/)).toBeOnTheScreen();

  await pressButton('More');
  await pressButton('Include in On this day and recaps');

  expect(screen.queryByText(/^Hidden day:/)).toBeNull();
});

it('unhides one day', async () => {
  const services = await renderHiddenDays(['2026-09-30', '2027-02-14']);

  await pressButton('Unhide Sunday 14 February 2027');

  expect(getServerUser(services).hiddenDates).toEqual(['2026-09-30']);
});

it('unhides one day when the first row is tapped twice', async () => {
  const services = await renderHiddenDays(['2026-09-30', '2027-02-14']);
  const pressFirstRow = () =>
    runAndSettle(() =>
      fireEvent.press(screen.getAllByRole('button', { name: /^(Unhide|Shown) / })[0]!),
    );

  await pressFirstRow();
  await pressFirstRow();

  expect(getServerUser(services).hiddenDates).toEqual(['2026-09-30']);
});

it('hides the day again on Undo', async () => {
  const services = await renderHiddenDays(['2027-02-14']);

  await pressButton('Unhide Sunday 14 February 2027');
  await pressButton('Undo');

  expect(getServerUser(services).hiddenDates).toEqual(['2027-02-14']);
});
