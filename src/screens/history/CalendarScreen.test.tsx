import { AppError } from '@fernday/domain';
import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/testing/createTestServices';
import { neverSettle } from '@/testing/neverSettle';
import { pressButton, pressControl, restartApp, runAndSettle } from '@/testing/renderApp';

import { openCalendar } from './testing/openCalendar';

const EMPTY_TITLE = 'Your first moment starts today';

it('invites a new user to keep their first moment', async () => {
  await openCalendar([]);
  expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();

  await pressButton('Capture today');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

it('shows the stored history after a restart without a network', async () => {
  const services = await openCalendar([{ localDate: '2027-03-01' }, { localDate: '2025-06-09' }]);
  await runAndSettle(() => services.network.setOnline(false));

  await restartApp(services);
  await pressControl('tab', 'Calendar');

  expect(screen.getByText('2 moments kept')).toBeOnTheScreen();
  expect(screen.getByLabelText('Monday 1 March, photo')).toBeOnTheScreen();
});

describe('on a new phone', () => {
  function openDuringRestore() {
    const services = createTestServices();
    jest.spyOn(services.repositories.moments, 'listMoments').mockImplementation(neverSettle);
    return openCalendar([{ localDate: '2027-03-01' }], services);
  }

  it('shows a skeleton instead of the empty state during the restore', async () => {
    await openDuringRestore();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_TITLE)).toBeNull();
  });

  it('says that the restore waits for a connection', async () => {
    const { network } = await openDuringRestore();

    await runAndSettle(() => network.setOnline(false));

    expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();
  });

  it('retries a failed restore', async () => {
    const services = createTestServices();
    jest
      .spyOn(services.repositories.moments, 'listMoments')
      .mockRejectedValueOnce(new AppError('unreachable', 'The server did not respond'));
    await openCalendar([{ localDate: '2027-03-01' }], services);

    await pressButton('Try again');

    expect(screen.getByText('1 moment kept')).toBeOnTheScreen();
  });
});
