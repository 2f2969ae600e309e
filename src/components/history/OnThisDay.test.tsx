import { AppError } from '@fernday/domain';
import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/testing/createTestServices';
import { neverSettle } from '@/testing/neverSettle';
import { pressButton, renderApp } from '@/testing/renderApp';

it('is absent when no moment is from a month or a year ago', async () => {
  const services = createTestServices();
  services.server.seedMoment({ localDate: '2026-03-04' });

  await renderApp(services);

  expect(screen.queryByText('On this day')).toBeNull();
});

it('opens the moment from a month ago, also when today has been captured', async () => {
  const services = createTestServices();
  services.server.seedMoment({ localDate: '2027-02-05', note: 'Pancakes' });
  services.server.seedMoment({ localDate: '2027-03-05' });
  await renderApp(services);

  await pressButton(/^A month ago, .*Pancakes/);

  expect(screen.getByRole('heading', { name: /February/ })).toBeOnTheScreen();
});

it('shows 28 and 29 February 2028 with their true dates on 28 February 2029', async () => {
  const services = createTestServices();
  services.clock.setTime('2029-02-28T12:00:00Z');
  services.server.seedMoment({ localDate: '2028-02-28' });
  services.server.seedMoment({ localDate: '2028-02-29' });

  await renderApp(services);

  expect(screen.getByRole('button', { name: 'A year ago, 28 Feb 2028' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'A year ago, 29 Feb 2028' })).toBeOnTheScreen();
});

it('excludes a date in hiddenDates', async () => {
  const services = createTestServices({ user: { hiddenDates: ['2026-03-05'] } });
  services.server.seedMoment({ localDate: '2026-03-05' });

  await renderApp(services);

  expect(screen.queryByText('On this day')).toBeNull();
});

it('is counted by a hint on the frame, including every earlier year', async () => {
  const services = createTestServices();
  services.server.seedMoment({ localDate: '2019-03-05' });
  services.server.seedMoment({ localDate: '2026-03-05' });

  await renderApp(services);

  expect(screen.getByRole('button', { name: '2 memories' })).toBeOnTheScreen();
});

it('is followed by a card that plays last week', async () => {
  const services = createTestServices();
  services.server.seedMoment({ localDate: '2027-02-23' });
  services.server.seedMoment({ localDate: '2027-03-04' });
  await renderApp(services);

  await pressButton('Last week, 1 moment');

  expect(screen.getByRole('adjustable', { name: '22–28 Feb 2027' })).toBeOnTheScreen();
});

describe('during a restore', () => {
  /** Restores a first page with the moment of a year ago. `fetchNextPage` answers every later one. */
  async function renderAfterFirstPage(fetchNextPage: () => Promise<never>) {
    const services = createTestServices();
    const moment = services.server.seedMoment({ localDate: '2026-03-05' });
    jest
      .spyOn(services.repositories.moments, 'listMoments')
      .mockResolvedValueOnce({ moments: [moment], nextBeforeDate: moment.localDate })
      .mockImplementation(fetchNextPage);
    await renderApp(services);
  }

  it('shows no earlier year while pages are arriving', async () => {
    await renderAfterFirstPage(neverSettle);

    expect(screen.queryByText('A year ago')).toBeNull();
  });

  it('shows the restored years while the restore is paused', async () => {
    await renderAfterFirstPage(() => Promise.reject(new AppError('unreachable', 'No response')));

    expect(screen.getByText('A year ago')).toBeOnTheScreen();
  });
});
