import { AppError, MINUTE_MS } from '@fernday/domain';
import { screen } from '@testing-library/react-native';

import { TEST_USER_ID } from '@/testing/momentFactory';
import { enterText, pressButton, runAndSettle } from '@/testing/renderApp';

import {
  listAccountKeys,
  renderSettings,
  renderSettingsWithPendingChange,
} from './testing/renderSettings';

async function enterConfirmation(text: string) {
  await pressButton('Delete account');
  await enterText('Type DELETE to confirm', text);
}

it('offers an export first', async () => {
  await renderSettings();

  await pressButton('Delete account');
  await pressButton('Export first');

  expect(screen.getByRole('button', { name: 'Create export' })).toBeOnTheScreen();
});

it.each(['', 'DELET', 'delete'])('stays disabled for the confirmation "%s"', async text => {
  await renderSettings();

  await enterConfirmation(text);

  expect(screen.getByRole('button', { name: 'Delete forever' })).toBeDisabled();
});

it('explains that the confirmation is in capital letters', async () => {
  await renderSettings();

  await enterConfirmation('delete');

  expect(screen.getByRole('alert')).toHaveTextContent('Type DELETE, in capital letters.');
});

it('sends the trimmed confirmation', async () => {
  const { repositories } = await renderSettings();
  const deleteAccount = jest.spyOn(repositories.account, 'deleteAccount');

  await enterConfirmation('DELETE ');
  await pressButton('Delete forever');

  expect(deleteAccount).toHaveBeenCalledWith('DELETE');
});

it('returns to sign-in after the deletion', async () => {
  await renderSettings();

  await enterConfirmation('DELETE');
  await pressButton('Delete forever');

  expect(screen.getByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
});

it('confirms a deletion that completed in the background when the user returns', async () => {
  const { appState, repositories } = await renderSettings();
  await runAndSettle(() => appState.setActive(false));
  await runAndSettle(() => repositories.users.setUser(TEST_USER_ID, null));
  await runAndSettle(() => jest.advanceTimersByTime(MINUTE_MS));

  await runAndSettle(() => appState.setActive(true));

  expect(screen.getByText('Your account has been deleted')).toBeOnTheScreen();
});

it('confirms the deletion although its reply is lost', async () => {
  const { repositories } = await renderSettings();
  jest.spyOn(repositories.account, 'deleteAccount').mockImplementation(async () => {
    repositories.users.setUser(TEST_USER_ID, null);
    throw new AppError('unreachable', 'No reply');
  });

  await enterConfirmation('DELETE');
  await pressButton('Delete forever');

  expect(screen.getByRole('alert')).toHaveTextContent('Your account has been deleted');
});

it('erases the account’s stored data, pending changes included', async () => {
  const services = await renderSettingsWithPendingChange();

  await enterConfirmation('DELETE');
  await pressButton('Delete forever');

  expect(await listAccountKeys(services)).toEqual([]);
  expect([...services.fileSystem.files.keys()]).toEqual([]);
});

it('erases nothing when the server cannot be reached', async () => {
  const services = await renderSettingsWithPendingChange();
  const accountKeys = await listAccountKeys(services);
  jest
    .spyOn(services.repositories.account, 'deleteAccount')
    .mockRejectedValue(new AppError('unreachable', 'Offline'));

  await enterConfirmation('DELETE');
  await pressButton('Delete forever');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t confirm the deletion/);
  expect(await listAccountKeys(services)).toEqual(accountKeys);
});
