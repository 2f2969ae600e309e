import { AppError } from '@fernday/domain';
import { screen } from '@testing-library/react-native';

import type { PermissionStatus } from '@/platform/permissions';
import { createTestServices } from '@/testing/createTestServices';
import {
  enterText,
  pressButton,
  pressControl,
  restartApp,
  runAndSettle,
} from '@/testing/renderApp';

import {
  getServerUser,
  listAccountKeys,
  renderSettings,
  renderSettingsWithPendingChange,
} from './testing/renderSettings';

describe('the daily reminder', () => {
  const getSwitch = () => screen.getByRole('switch', { name: 'Daily reminder' });
  const pressSwitch = () => pressControl('switch', 'Daily reminder');

  function renderWithPermission(notifications: PermissionStatus, reminderTime: string | null) {
    return renderSettings(
      createTestServices({ user: { reminderTime }, permissions: { notifications } }),
    );
  }

  it('turns off', async () => {
    const services = await renderSettings();

    await pressSwitch();

    expect(getSwitch()).not.toBeChecked();
    expect(getServerUser(services).reminderTime).toBeNull();
  });

  it('returns to its time when it is turned on again after a restart', async () => {
    const services = await renderWithPermission('granted', '07:30');
    await pressSwitch();
    await restartApp(services);
    await pressButton('Settings');

    await pressSwitch();

    expect(screen.getByRole('button', { name: 'Remind me at, 07:30' })).toBeOnTheScreen();
  });

  it.each([
    ['Save', '07:30'],
    ['Dismiss', '20:00'],
  ])('after a new time and %s is at %s', async (buttonName, expectedTime) => {
    const services = await renderSettings();

    await pressButton('Remind me at, 20:00');
    await enterText('Remind me at', '07:30');
    await pressButton(buttonName);

    expect(getServerUser(services).reminderTime).toBe(expectedTime);
  });

  it('asks for permission when it is first turned on', async () => {
    const { permissions } = await renderWithPermission('undetermined', null);

    await pressSwitch();

    expect(permissions.requestPermission).toHaveBeenCalledWith('notifications');
    expect(getSwitch()).toBeChecked();
  });

  it('shows as off while permission is denied', async () => {
    await renderWithPermission('denied', '20:00');

    expect(getSwitch()).not.toBeChecked();
    expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
  });

  it.each([
    ['button', 'Open settings'],
    ['switch', 'Daily reminder'],
  ] as const)('opens system settings from the %s while denied', async (role, name) => {
    const { permissions } = await renderWithPermission('denied', null);

    await pressControl(role, name);

    expect(permissions.openSystemSettings).toHaveBeenCalled();
  });

  it('turns on after permission is granted in system settings', async () => {
    const { appState, permissions } = await renderWithPermission('denied', null);
    await pressSwitch();

    await runAndSettle(() => appState.setActive(false));
    permissions.statuses.notifications = 'granted';
    await runAndSettle(() => appState.setActive(true));

    expect(getSwitch()).toBeChecked();
  });
});

describe('preferences', () => {
  it('sends a default visibility that was chosen offline on reconnect', async () => {
    const services = await renderSettings();
    await runAndSettle(() => services.network.setOnline(false));

    await pressButton('Who sees new moments, Only me');
    await pressControl('radio', 'Friends');
    await runAndSettle(() => services.network.setOnline(true));

    expect(getServerUser(services).defaultVisibility).toBe('friends');
  });

  it('keeps the accent after a restart', async () => {
    const services = await renderSettings();
    await pressButton('Appearance, Green');
    await pressControl('radio', 'Rose');

    await restartApp(services);
    await pressButton('Settings');

    expect(screen.getByRole('button', { name: 'Appearance, Rose' })).toBeOnTheScreen();
  });
});

describe('about', () => {
  it.each(['Terms', 'Privacy notice'])('opens the %s', async name => {
    await renderSettings();

    await pressButton(name);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it('starts an e-mail to support that names the version', async () => {
    const { links } = await renderSettings();

    await pressButton('Contact support');

    expect(links.openExternalUrl).toHaveBeenCalledWith(
      'mailto:support@example.com?subject=Fernday%201.0.0',
    );
  });

  it('shows the support address on a phone without a mail app', async () => {
    const { links } = await renderSettings();
    links.openExternalUrl.mockRejectedValue(new Error('No handler for mailto:'));

    await pressButton('Contact support');

    expect(screen.getByRole('alert')).toHaveTextContent('Write to us at support@example.com');
  });
});

describe('a setting that the server refuses', () => {
  async function renderWithRefusedSetting() {
    const services = await renderSettings();
    jest
      .spyOn(services.repositories.users, 'updateUser')
      .mockRejectedValue(new AppError('permission-denied', ''));
    await pressButton(/^Who sees new moments/);
    await pressControl('radio', /^Friends/);
    return restartApp(services);
  }

  it('is named outside Settings', async () => {
    await renderWithRefusedSetting();

    expect(screen.getByText('Who sees new moments')).toBeOnTheScreen();
  });

  it('is not reported again after the user has dismissed it', async () => {
    const services = await renderWithRefusedSetting();

    await pressButton('Got it');
    await restartApp(services);

    expect(screen.queryByText('Who sees new moments')).toBeNull();
  });
});

describe('sign out', () => {
  it('clears the caches', async () => {
    const services = await renderSettings();

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(await listAccountKeys(services)).toEqual([]);
  });

  it('removes the device token', async () => {
    const { friendServer } = await renderSettings();
    expect(friendServer.getState().deviceTokens).toHaveLength(1);

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(friendServer.getState().deviceTokens).toEqual([]);
  });

  it('warns about an unsent change of a moment', async () => {
    await renderSettingsWithPendingChange();

    await pressButton('Sign out');

    expect(
      screen.getByText('Sharing hasn’t changed yet for your 5 March moment'),
    ).toBeOnTheScreen();
  });

  it('warns about an unsent setting', async () => {
    const { network } = await renderSettings();
    await runAndSettle(() => network.setOnline(false));
    await pressControl('switch', 'Daily reminder');

    await pressButton('Sign out');

    expect(screen.getByText('Your latest settings aren’t saved yet')).toBeOnTheScreen();
  });

  it('keeps a pending upload for the account', async () => {
    const services = await renderSettingsWithPendingChange();

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(await listAccountKeys(services)).toEqual([expect.stringContaining('/outbox/')]);
  });
});
