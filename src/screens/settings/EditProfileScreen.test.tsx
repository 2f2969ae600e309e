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

it('does not write a name that the user did not edit', async () => {
  const services = await renderEditProfile();
  await runAndSettle(() => services.network.setOnline(false));
  services.updateUser(() => ({ displayName: 'Ada Byron' }));

  await pressControl('radio', 'Ghost');
  await pressButton('Save');
  await runAndSettle(() => services.network.setOnline(true));

  expect(getServerUser(services)).toMatchObject({ displayName: 'Ada Byron', avatarValue: 'ghost' });
});

it('shows the name from another phone in an unedited field', async () => {
  const services = await renderEditProfile();

  await runAndSettle(() => services.updateUser(() => ({ displayName: 'Ada Byron' })));

  expect(getTextInput('Name')).toHaveDisplayValue('Ada Byron');
});

it('saves an edited name although another phone changed it meanwhile', async () => {
  const services = await renderEditProfile();
  await enterText('Name', 'Ada King');

  await runAndSettle(() => services.updateUser(() => ({ displayName: 'Ada Byron' })));
  await pressButton('Save');

  expect(getServerUser(services).displayName).toBe('Ada King');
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

it('saves nothing when the changes are discarded during the upload of a photo', async () => {
  const services = await renderEditProfile();
  let finishUpload = () => {};
  jest
    .spyOn(services.repositories.media, 'put')
    .mockImplementation(() => new Promise(resolve => (finishUpload = resolve)));
  await pressControl('radio', 'Choose a photo');
  await pressButton('Save');
  await pressButton('Back');

  await pressButton('Discard');
  await runAndSettle(finishUpload);

  expect(getServerUser(services).avatarKind).toBe('character');
});
