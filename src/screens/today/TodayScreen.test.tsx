import { AppError, DAY_MS, MINUTE_MS } from '@fernday/domain';
import { errorMessages } from '@fernday/strings';
import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '@/testing/createTestServices';
import { TEST_DATE, TEST_USER_ID } from '@/testing/momentFactory';
import { neverSettle } from '@/testing/neverSettle';
import { pressButton, renderApp, runAndSettle } from '@/testing/renderApp';
import { renderWithMoment } from '@/testing/renderMoment';

const PLACE = { lat: 52.52, lon: 13.4, label: '52.52° N, 13.40° E' };

describe('a new moment', () => {
  it('shows before it is compressed', async () => {
    const { mediaProcessor } = await renderApp();
    jest.spyOn(mediaProcessor, 'resizePhoto').mockImplementation(neverSettle);

    await pressButton('Shutter');

    expect(screen.getByRole('button', { name: 'Open today’s moment' })).toBeOnTheScreen();
  });

  it.each(['private', 'friends'] as const)(
    'takes the default visibility %s',
    async defaultVisibility => {
      const { server } = await renderApp(createTestServices({ user: { defaultVisibility } }));

      await pressButton('Shutter');

      expect(server.getMoment(TEST_USER_ID, TEST_DATE)?.visibility).toBe(defaultVisibility);
    },
  );

  it('gets the rounded place', async () => {
    const { server } = await renderApp();

    await pressButton('Shutter');

    expect(server.getMoment(TEST_USER_ID, TEST_DATE)?.place).toEqual(PLACE);
  });

  it('uploads without waiting for a position', async () => {
    const { location } = await renderApp();
    location.getCoordinates.mockImplementation(neverSettle);

    await pressButton('Shutter');

    expect(screen.getByText(/^Saved/)).toBeOnTheScreen();
  });

  it('reads no position when location is denied', async () => {
    const { location } = await renderApp(
      createTestServices({ permissions: { location: 'denied' } }),
    );

    await pressButton('Shutter');

    expect(location.getCoordinates).not.toHaveBeenCalled();
  });

  it('is followed by no system prompt', async () => {
    const { permissions } = await renderApp(
      createTestServices({
        permissions: { location: 'undetermined', notifications: 'undetermined' },
      }),
    );

    await pressButton('Shutter');

    expect(permissions.requestPermission).not.toHaveBeenCalled();
  });

  it('can still be saved a minute after the disk was full', async () => {
    const { fileSystem } = await renderApp();
    jest.spyOn(fileSystem, 'moveFile').mockRejectedValueOnce(new AppError('storage-full', ''));
    await pressButton('Shutter');
    await runAndSettle(() => jest.advanceTimersByTime(MINUTE_MS));

    await pressButton('Try again');

    expect(screen.getByText(/^Saved/)).toBeOnTheScreen();
  });

  it('is reported as unsaved when the disk is full', async () => {
    const { fileSystem } = await renderApp();
    jest.spyOn(fileSystem, 'moveFile').mockRejectedValueOnce(new AppError('storage-full', ''));

    await pressButton('Shutter');

    expect(screen.getByRole('alert')).toHaveTextContent(errorMessages['storage-full']);
  });
});

describe('the sync status', () => {
  it('explains sealing when it is pressed', async () => {
    await renderWithMoment();

    await pressButton('Saved · editable until midnight');

    expect(screen.getByText(/can’t be edited or deleted/)).toBeOnTheScreen();
  });

  it('shows an upload in progress', async () => {
    const { repositories } = await renderApp();
    jest.spyOn(repositories.media, 'put').mockImplementation(neverSettle);

    await pressButton('Shutter');

    expect(screen.getByText('Uploading')).toBeOnTheScreen();
  });

  it('shows that an offline capture is waiting', async () => {
    const { network } = await renderApp();
    await runAndSettle(() => network.setOnline(false));

    await pressButton('Shutter');

    expect(screen.getByText('Waiting for network')).toBeOnTheScreen();
  });

  it.each([
    ['unreachable', 'Can’t reach the server'],
    ['server-error', 'Server trouble, retrying'],
    ['upload-limit-reached', 'Daily limit, uploads later'],
    ['clock-incorrect', 'Check this phone’s date'],
  ] as const)('names the cause %s', async (reason, expectedText) => {
    const { repositories } = await renderApp();
    jest.spyOn(repositories.media, 'put').mockRejectedValue(new AppError(reason, ''));

    await pressButton('Shutter');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['media-too-large', 0],
    ['permission-denied', 1],
  ] as const)('for the failure %s has %d Try again buttons', async (reason, expectedCount) => {
    const { repositories } = await renderApp();
    jest.spyOn(repositories.media, 'put').mockRejectedValue(new AppError(reason, ''));

    await pressButton('Shutter');

    expect(screen.queryAllByRole('button', { name: 'Try again' })).toHaveLength(expectedCount);
  });

  it('shows the reason of a failure', async () => {
    const { repositories } = await renderApp();
    jest.spyOn(repositories.media, 'put').mockRejectedValue(new AppError('media-too-large', ''));

    await pressButton('Shutter');

    expect(screen.getByText(errorMessages['media-too-large'])).toBeOnTheScreen();
  });
});

describe('a double tap', () => {
  it.each(['Retake', 'Tag friends', 'Don’t suggest this again'])(
    'on "%s" is blocked only until the new controls have settled',
    async name => {
      await renderWithMoment();
      const queryGuard = () =>
        screen.queryByTestId('double-tap-guard', { includeHiddenElements: true });

      fireEvent.press(screen.getByRole('button', { name }));
      expect(queryGuard()).not.toBeNull();

      await runAndSettle();
      expect(queryGuard()).toBeNull();
    },
  );
});

describe('the date', () => {
  it('rolls over at midnight while the app is open', async () => {
    const { clock, moment } = await renderWithMoment();

    await runAndSettle(() => clock.setTime(moment.sealAt));

    expect(screen.getByText('Saturday 6 March')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Shutter' })).toBeOnTheScreen();
  });

  it('rolls over on resume, when no timer ran in the background', async () => {
    const { appState, clock } = await renderWithMoment();
    await runAndSettle(() => appState.setActive(false));
    jest.spyOn(clock, 'now').mockReturnValue(new Date(clock.now().getTime() + DAY_MS));

    await runAndSettle(() => appState.setActive(true));

    expect(screen.getByText('Saturday 6 March')).toBeOnTheScreen();
  });

  it('shows the sealed moment when it repeats after a flight from Auckland to Honolulu', async () => {
    const services = createTestServices();
    services.server.seedMoment({ timeZone: 'Pacific/Auckland' });
    services.clock.setTimeZone('Pacific/Honolulu');

    await renderApp(services);

    expect(screen.getByText('Sealed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Shutter|Retake/ })).toBeNull();
  });
});
