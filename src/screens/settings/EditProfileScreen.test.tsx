import { errorMessages } from '@fernday/strings';
import { screen } from '@testing-library/react-native';

import {
  enterText,
  getTextInput,
  pressButton,
  pressControl,
  runAndSettle,
} from '@/testing/renderApp';

import { getServerUser, renderSettings } from './testing/renderSettings';

async function renderEditProfile() {
  const services = await renderSettings();
  await pressButton('Edit profile: Ada Lane, @ada');
  return services;
}

it('shows the normalized new name in Settings', async () => {
  await renderEditProfile();

  await enterText('Name', '  Ada   King ');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Edit profile: Ada King, @ada' })).toBeOnTheScreen();
});

it('refuses a blank name', async () => {
  await renderEditProfile();

  await enterText('Name', ' ');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(errorMessages['name-required']);
});

it('saves a character', async () => {
  const services = await renderEditProfile();

  await pressControl('radio', 'Ghost');
  await pressButton('Save');

  expect(getServerUser(services)).toMatchObject({ avatarKind: 'character', avatarValue: 'ghost' });
});

it('uploads and saves a photo', async () => {
  const services = await renderEditProfile();

  await pressControl('radio', 'Choose a photo');
  await pressButton('Save');

  const [avatarValue] = services.server.media.keys();
  expect(getServerUser(services)).toMatchObject({ avatarKind: 'photo', avatarValue });
});

it('keeps the form when the photo cannot be uploaded', async () => {
  const { network } = await renderEditProfile();
  await enterText('Name', 'Ada King');
  await pressControl('radio', 'Choose a photo');

  await runAndSettle(() => network.setOnline(false));
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(errorMessages.unreachable);
  expect(getTextInput('Name')).toHaveDisplayValue('Ada King');
});

it('discards a change only after asking', async () => {
  await renderEditProfile();
  await enterText('Name', 'Ada King');

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.getByRole('button', { name: 'Edit profile: Ada Lane, @ada' })).toBeOnTheScreen();
});
