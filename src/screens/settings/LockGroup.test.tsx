import { deleteAccountStrings } from '@fernday/strings';
import { screen } from '@testing-library/react-native';

import { DEFAULT_LOCK_SETTINGS, writeLockSettings } from '@/lib/lock/lockSettings';
import { createTestServices } from '@/testing/createTestServices';
import {
  enterText,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  runAndSettle,
} from '@/testing/renderApp';

import { getServerUser, renderSettings } from './testing/renderSettings';

const queryLockScreen = () => screen.queryByRole('heading', { name: 'Fernday is locked' });

async function renderLockedApp(services = createTestServices()) {
  await writeLockSettings(services, { ...DEFAULT_LOCK_SETTINGS, isEnabled: true });
  services.deviceAuth.authenticateOwner.mockResolvedValue(false);
  return renderApp(services);
}

it('locks the next launch once it is switched on', async () => {
  const services = await renderSettings();
  await pressControl('switch', 'Lock Fernday');
  services.deviceAuth.authenticateOwner.mockResolvedValue(false);

  await restartApp(services);

  expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Unlock' })]);
});

it('stays on when the prompt for switching it off is cancelled', async () => {
  const { deviceAuth } = await renderSettings();
  await pressControl('switch', 'Lock Fernday');
  deviceAuth.authenticateOwner.mockResolvedValue(false);

  await pressControl('switch', 'Lock Fernday');

  expect(screen.getByRole('switch', { name: 'Lock Fernday' })).toBeChecked();
});

it('keeps the result of a picker behind which the app has locked', async () => {
  const services = await renderSettings();
  const { appState, deviceAuth, fileSystem, imagePicker } = services;
  await pressControl('switch', 'Lock Fernday');
  await pressButton(/^Edit profile/);
  deviceAuth.authenticateOwner.mockResolvedValueOnce(false);
  imagePicker.pickPhoto.mockImplementation(async () => {
    appState.setActive(false);
    appState.setActive(true);
    return fileSystem.createTemporaryFile('portrait');
  });

  await pressControl('radio', 'Choose a photo');
  await pressButton('Unlock');
  await pressButton('Save');

  expect(getServerUser(services).avatarKind).toBe('photo');
});

describe('a locked app', () => {
  it('keeps the camera inactive', async () => {
    const { CameraView } = await renderLockedApp();

    expect(screen.UNSAFE_getByType(CameraView).props.isActive).toBe(false);
  });

  it('pauses the video of today', async () => {
    const services = createTestServices();
    services.server.seedMoment({ mediaType: 'video' });

    const { VideoPlayer } = await renderLockedApp(services);

    expect(screen.UNSAFE_getByType(VideoPlayer).props.isPaused).toBe(true);
  });

  it('opens a link only after the unlock', async () => {
    const services = createTestServices({ initialUrl: 'fernday://moment/ada_2027-01-17' });
    services.server.seedMoment({ localDate: '2027-01-17', note: 'First snow' });
    await renderLockedApp(services);
    expect(screen.queryByText('First snow', { includeHiddenElements: true })).toBeNull();
    services.deviceAuth.authenticateOwner.mockResolvedValue(true);

    await pressButton('Unlock');

    expect(screen.getByText('First snow')).toBeOnTheScreen();
  });

  it('stays locked after a sign-out and a restart', async () => {
    const services = await renderLockedApp();

    await runAndSettle(() => services.repositories.auth.signOut());
    await restartApp(services);

    expect(queryLockScreen()).toBeOnTheScreen();
  });

  it('opens only after a sign-out on a phone without a passcode', async () => {
    const services = createTestServices();
    services.deviceAuth.getAvailability.mockResolvedValue('no-passcode');
    await renderLockedApp(services);

    await pressButton('Sign in again');

    expect(await services.repositories.auth.getUserId()).toBeNull();
    expect(queryLockScreen()).toBeNull();
  });
});

describe('with the lock off, a cancelled prompt', () => {
  it('does not open the export', async () => {
    const { deviceAuth } = await renderSettings();
    deviceAuth.authenticateOwner.mockResolvedValue(false);

    await pressButton(/^Export/);

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('does not delete the account', async () => {
    const { deviceAuth, repositories } = await renderSettings();
    const deleteAccount = jest.spyOn(repositories.account, 'deleteAccount');
    deviceAuth.authenticateOwner.mockResolvedValue(false);
    await pressButton('Delete account');
    await enterText(deleteAccountStrings.confirmationLabel, 'DELETE');

    await pressButton(deleteAccountStrings.action);

    expect(deviceAuth.authenticateOwner).toHaveBeenCalledWith('Delete your account');
    expect(deleteAccount).not.toHaveBeenCalled();
  });
});
