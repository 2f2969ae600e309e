import { errorMessages } from '@fernday/strings';
import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/testing/createTestServices';
import { pressButton, runAndSettle } from '@/testing/renderApp';

import { renderSettings } from './testing/renderSettings';

async function renderBlockedPeople(blockedUserIds: string[]) {
  const services = await renderSettings(createTestServices({ user: { blockedUserIds } }));
  await pressButton(/^Blocked people/);
  return services;
}

it('shows the empty state when nobody is blocked', async () => {
  await renderBlockedPeople([]);

  expect(screen.getByRole('heading', { name: 'Nobody is blocked' })).toBeOnTheScreen();
});

it('removes a person from the list after a confirmed unblock', async () => {
  await renderBlockedPeople(['ben', 'cleo']);

  await pressButton('Unblock Ben');
  await pressButton('Unblock');

  expect(screen.queryByText('Ben')).not.toBeOnTheScreen();
  expect(screen.getByText('Cleo')).toBeOnTheScreen();
});

it('keeps the person, and says why, when the unblock fails', async () => {
  const { network } = await renderBlockedPeople(['ben']);
  await runAndSettle(() => network.setOnline(false));

  await pressButton('Unblock Ben');
  await pressButton('Unblock');
  await pressButton('Cancel');

  expect(screen.getByRole('alert')).toHaveTextContent(errorMessages.unreachable);
  expect(screen.getByText('Ben')).toBeOnTheScreen();
});
