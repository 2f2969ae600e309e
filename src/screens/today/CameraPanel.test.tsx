import type { Coordinates } from '@fernday/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createTestServices } from '@/testing/createTestServices';
import { TEST_DATE, TEST_USER_ID } from '@/testing/momentFactory';
import { pressButton, pressControl, renderApp, runAndSettle } from '@/testing/renderApp';

function getCameraProps() {
  return screen.getByTestId('camera', { includeHiddenElements: true }).props;
}

function fireShutterEvent(eventName: string, event?: unknown) {
  const shutter = screen.getByRole('button', { name: /Shutter|Stop recording/ });
  return runAndSettle(() => fireEvent(shutter, eventName, event));
}

describe('the shutter', () => {
  it('records from the hold to the release', async () => {
    const { clock, server } = await renderApp();
    await fireShutterEvent('longPress');
    await runAndSettle(() => clock.advanceTime(6_000));

    await fireShutterEvent('pressOut');

    expect(server.getMoment(TEST_USER_ID, TEST_DATE)?.mediaType).toBe('video');
  });

  it('shows the elapsed time while recording', async () => {
    const { clock } = await renderApp();
    await fireShutterEvent('longPress');

    await runAndSettle(() => clock.advanceTime(6_000));

    expect(screen.getByRole('timer')).toHaveTextContent('0:06');
  });

  it('lets a screen reader record without holding', async () => {
    const { clock, server } = await renderApp();
    await fireShutterEvent('accessibilityAction', { nativeEvent: { actionName: 'recordVideo' } });
    await runAndSettle(() => clock.advanceTime(2_000));

    await pressButton('Stop recording');

    expect(server.getMoment(TEST_USER_ID, TEST_DATE)?.mediaType).toBe('video');
  });

  it('has no hint after three moments', async () => {
    const services = createTestServices();
    for (const localDate of ['2027-03-02', '2027-03-03', '2027-03-04']) {
      services.server.seedMoment({ localDate });
    }

    await renderApp(services);

    expect(screen.queryByText(/hold for video/)).toBeNull();
  });

  it('keeps the hint after three imported videos', async () => {
    const services = createTestServices();
    for (const localDate of ['1998-07-14', '2027-03-03', '2027-03-04']) {
      services.server.seedMoment({ localDate, mediaType: 'video', importedFrom: 'photos' });
    }

    await renderApp(services);

    expect(screen.getByText(/hold for video/)).toBeOnTheScreen();
  });

  it('says so when the camera fails', async () => {
    const { camera } = await renderApp();
    camera.takePhoto.mockRejectedValue(new Error('The session is not running'));

    await pressButton('Shutter');

    expect(screen.getByRole('alert')).toHaveTextContent(/camera isn’t responding/);
  });
});

describe('a video that crosses midnight', () => {
  async function recordAcrossMidnight(services = createTestServices()) {
    await renderApp(services);
    await runAndSettle(() => services.clock.setTime('2027-03-05T22:59:57Z'));
    await fireShutterEvent('longPress');
    await runAndSettle(() => services.clock.advanceTime(6_000));
    await fireShutterEvent('pressOut');
    return services;
  }

  it('is reported as saved to yesterday', async () => {
    await recordAcrossMidnight();

    expect(screen.getByRole('alert')).toHaveTextContent(/Saved to yesterday/);
  });

  it('keeps its place', async () => {
    const { server } = await recordAcrossMidnight();

    expect(server.getMoment(TEST_USER_ID, TEST_DATE)?.place).toMatchObject({ lat: 52.52 });
  });

  it('keeps a place that arrives after the upload', async () => {
    const services = createTestServices();
    let resolvePosition!: (coordinates: Coordinates) => void;
    services.location.getCoordinates.mockReturnValue(
      new Promise(resolve => (resolvePosition = resolve)),
    );
    const { server } = await recordAcrossMidnight(services);

    await runAndSettle(() => resolvePosition({ lat: 48.14, lon: 11.58 }));

    expect(server.getMoment(TEST_USER_ID, TEST_DATE)?.place).toMatchObject({ lat: 48.14 });
  });

  it('is committed without a place when the position request times out', async () => {
    const services = createTestServices();
    let rejectPosition!: (error: Error) => void;
    services.location.getCoordinates.mockReturnValue(
      new Promise((_, reject) => (rejectPosition = reject)),
    );
    const { server } = await recordAcrossMidnight(services);

    await runAndSettle(() => rejectPosition(new Error('The position request timed out')));

    expect(server.getMoment(TEST_USER_ID, TEST_DATE)).toMatchObject({ place: null });
  });
});

describe('the camera', () => {
  it('flips', async () => {
    await renderApp();

    await pressButton('Flip camera');

    expect(getCameraProps().facing).toBe('front');
  });

  it('turns the flash on', async () => {
    await renderApp();

    await pressButton('Turn flash on');

    expect(getCameraProps().isFlashEnabled).toBe(true);
  });

  it('focuses on a tapped point', async () => {
    const { camera } = await renderApp();

    await runAndSettle(() =>
      fireGestureHandler(getByGestureTestId('camera-tap'), [{ state: State.ACTIVE, x: 40, y: 90 }]),
    );

    expect(camera.focusAt).toHaveBeenCalledWith({ x: 40, y: 90 });
  });

  it('zooms with a pinch', async () => {
    await renderApp();

    await runAndSettle(() =>
      fireGestureHandler(getByGestureTestId('camera-pinch'), [
        { scale: 1 },
        { scale: 1 },
        { scale: 2 },
      ]),
    );

    expect(screen.getByText('2×')).toBeOnTheScreen();
  });

  it('stays mounted but inactive behind the draft', async () => {
    await renderApp();

    await pressButton('Shutter');

    expect(getCameraProps().isActive).toBe(false);
  });

  it('is inactive on another tab', async () => {
    await renderApp();

    await pressControl('tab', 'Calendar');

    expect(getCameraProps().isActive).toBe(false);
  });
});

describe('permissions', () => {
  it('asks for the camera and then the microphone after an explanation', async () => {
    const { permissions } = await renderApp(
      createTestServices({ permissions: { camera: 'undetermined', microphone: 'undetermined' } }),
    );

    await pressButton('Continue');

    expect(permissions.requestPermission.mock.calls).toEqual([['camera'], ['microphone']]);
  });

  it('offers no shutter when the camera is denied', async () => {
    await renderApp(createTestServices({ permissions: { camera: 'denied' } }));

    expect(screen.queryByRole('button', { name: 'Shutter' })).toBeNull();
  });

  it('links to system settings when the camera is denied', async () => {
    const { permissions } = await renderApp(
      createTestServices({ permissions: { camera: 'denied' } }),
    );

    await pressButton('Open settings');

    expect(permissions.openSystemSettings).toHaveBeenCalled();
  });

  it('shows the shutter on return from granting the camera in system settings', async () => {
    const { appState, permissions } = await renderApp(
      createTestServices({ permissions: { camera: 'denied' } }),
    );
    await runAndSettle(() => appState.setActive(false));
    permissions.statuses.camera = 'granted';

    await runAndSettle(() => appState.setActive(true));

    expect(screen.getByRole('button', { name: 'Shutter' })).toBeOnTheScreen();
  });

  it('does not ask for the microphone without a press', async () => {
    const { permissions } = await renderApp(
      createTestServices({ permissions: { microphone: 'undetermined' } }),
    );

    await fireShutterEvent('longPress');

    expect(permissions.requestPermission).not.toHaveBeenCalled();
  });

  it('links to system settings when the microphone is denied', async () => {
    const { permissions } = await renderApp(
      createTestServices({ permissions: { microphone: 'denied' } }),
    );

    await pressButton(/Microphone is off/);

    expect(permissions.openSystemSettings).toHaveBeenCalled();
  });

  it('records without audio when the microphone is denied', async () => {
    await renderApp(createTestServices({ permissions: { microphone: 'denied' } }));

    expect(getCameraProps().isAudioEnabled).toBe(false);
  });
});
