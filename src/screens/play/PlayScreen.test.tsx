import { type Moment, SECOND_MS } from '@fernday/domain';
import { commonStrings, playStrings } from '@fernday/strings';
import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { DEFAULT_LOCK_SETTINGS, writeLockSettings } from '@/lib/lock/lockSettings';
import { createTestServices } from '@/testing/createTestServices';
import { neverSettle } from '@/testing/neverSettle';
import { pressButton, pressControl, renderApp, runAndSettle } from '@/testing/renderApp';

const MOMENTS: Partial<Moment>[] = [
  { localDate: '2027-03-01', mood: 'calm', note: 'First crocus' },
  { localDate: '2027-03-02', mediaType: 'video' },
  { localDate: '2027-03-04' },
];

async function playMonth(services = createTestServices()) {
  MOMENTS.forEach(moment => services.server.seedMoment(moment));
  await renderApp(services);
  await pressControl('tab', 'Calendar');
  await pressButton('Play');
  return services;
}

function expectPosition(text: string): void {
  expect(screen.getByRole('adjustable', { name: 'March 2027' })).toHaveAccessibilityValue({ text });
}

it('advances after one second', async () => {
  const { clock } = await playMonth();

  await runAndSettle(() => clock.advanceTime(SECOND_MS));

  expectPosition('2 of 3');
});

it('steps to a video, which plays with sound', async () => {
  await playMonth();

  await pressButton('Next moment');

  const { props } = screen.getByTestId('video-player', { includeHiddenElements: true });
  expect(props).toMatchObject({ isMuted: false, isPaused: false });
});

it('pauses while the frame is held', async () => {
  const { clock } = await playMonth();

  await runAndSettle(() =>
    fireEvent(screen.getByRole('button', { name: 'Next moment' }), 'pressIn'),
  );
  await runAndSettle(() => clock.advanceTime(SECOND_MS));

  expectPosition('1 of 3');
});

it('seeks to the end of the progress bar', async () => {
  await playMonth();
  const event = { x: 380 };

  await runAndSettle(() =>
    fireGestureHandler(getByGestureTestId('play-scrubber'), [event, event, event]),
  );

  expectPosition('3 of 3');
});

it('opens the day from its date, mood and note', async () => {
  await playMonth();

  await pressButton('Monday 1 March. Calm. First crocus');

  expect(screen.getByRole('heading', { name: /1 March/ })).toBeOnTheScreen();
});

it('plays next month’s moment after travel west across the date line', async () => {
  const services = createTestServices();
  services.clock.setTime('2027-03-31T20:00:00Z');
  services.clock.setTimeZone('Pacific/Honolulu');
  services.server.seedMoment({ localDate: '2027-04-01', timeZone: 'Pacific/Auckland' });
  await renderApp(services);
  await pressControl('tab', 'Calendar');
  await pressButton('Next month');

  await pressButton('Play');

  expect(screen.getByRole('adjustable', { name: 'April 2027' })).toBeOnTheScreen();
});

it('leaves out a hidden day', async () => {
  await playMonth(createTestServices({ user: { hiddenDates: ['2027-03-01'] } }));

  expectPosition('1 of 2');
  expect(screen.queryByText('First crocus')).toBeNull();
});

it('keeps the screen awake until it is closed', async () => {
  const { screenAwake } = await playMonth();
  expect(screenAwake.setKeepAwakeEnabled).toHaveBeenLastCalledWith(true);

  await pressButton('Close');

  expect(screenAwake.setKeepAwakeEnabled).toHaveBeenLastCalledWith(false);
});

it('does not advance in the background', async () => {
  const { appState, clock } = await playMonth();

  await runAndSettle(() => appState.setActive(false));
  await runAndSettle(() => clock.advanceTime(600 * SECOND_MS));
  await runAndSettle(() => appState.setActive(true));

  expectPosition('1 of 3');
});

it('does not advance under the lock', async () => {
  const services = createTestServices();
  const { appState, clock, deviceAuth } = services;
  await writeLockSettings(services, { ...DEFAULT_LOCK_SETTINGS, isEnabled: true });
  await playMonth(services);
  deviceAuth.authenticateOwner.mockResolvedValueOnce(false);
  await runAndSettle(() => appState.setActive(false));
  await runAndSettle(() => appState.setActive(true));

  await runAndSettle(() => clock.advanceTime(600 * SECOND_MS));
  await pressButton('Unlock');

  expectPosition('1 of 3');
});

it('shows a spinner while a download is slow', async () => {
  const services = createTestServices();
  jest.spyOn(services.fileTransfer, 'downloadFile').mockImplementation(neverSettle);
  await playMonth(services);

  await runAndSettle();

  expect(screen.getByLabelText(commonStrings.loading)).toBeOnTheScreen();
});

it('offers a retry when no moment can be downloaded', async () => {
  const services = createTestServices();
  const downloadFile = jest
    .spyOn(services.fileTransfer, 'downloadFile')
    .mockResolvedValue({ status: 500 });
  await playMonth(services);
  expect(screen.getByText(playStrings.unavailableTitle)).toBeOnTheScreen();

  downloadFile.mockRestore();
  await pressButton('Try again');

  expectPosition('1 of 3');
});
