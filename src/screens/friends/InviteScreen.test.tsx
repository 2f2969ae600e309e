import { getInviteLink } from '@fernday/domain';
import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/testing/createTestServices';
import { TEST_SIGN_IN_CODE } from '@/testing/fakeAuthRepository';
import { enterText, pressButton, renderApp, runAndSettle } from '@/testing/renderApp';

const CODE = 'MNPQR12345';

function renderInvite(inviterId: string, options: Parameters<typeof createTestServices>[0] = {}) {
  const services = createTestServices({ initialUrl: getInviteLink(CODE), ...options });
  services.friendServer.setState({ inviterIdsByCode: { [CODE]: inviterId } });
  return renderApp(services);
}

it('names the inviter and says that earlier moments become visible', async () => {
  await renderInvite('ben');

  expect(screen.getByText(/@ben.*earlier ones too/)).toBeOnTheScreen();
});

it('navigates to the Friends tab with the new friend once accepted', async () => {
  await renderInvite('ben');

  await pressButton('Accept invite');

  expect(screen.getByRole('button', { name: 'Ben’s story' })).toBeOnTheScreen();
});

it('starts no friendship when dismissed', async () => {
  await renderInvite('ben');

  await pressButton('Not now');

  expect(screen.getByText('No friends yet')).toBeOnTheScreen();
});

it('survives sign-in and profile setup', async () => {
  await renderInvite('ben', { isSignedIn: false, user: null });

  await enterText('Email address', 'ada@example.com');
  await pressButton('Send me a code');
  await enterText('Sign-in code', TEST_SIGN_IN_CODE);
  await pressButton('Continue');
  await enterText('Name', 'Ada');
  await enterText('Username', 'ada');
  await pressButton('Start my journal');

  expect(screen.getByText('Ben invited you')).toBeOnTheScreen();
});

it('recognizes the user’s own invite', async () => {
  await renderInvite('ada');

  expect(screen.getByText('This is your own invite')).toBeOnTheScreen();
});

it('offers the story of an inviter who is already a friend', async () => {
  await renderInvite('ben', { user: { friendIds: ['ben'] } });

  await pressButton('See their moments');

  expect(screen.getByRole('heading', { name: 'Ben' })).toBeOnTheScreen();
});

it.each([
  ['an expired', 'ZZZZZ99999'],
  ['a truncated', 'MNPQR'],
])('explains %s link', async (_title, code) => {
  await renderInvite('ben', { initialUrl: getInviteLink(code) });

  expect(screen.getByText('This invite doesn’t work')).toBeOnTheScreen();
});

it('reloads automatically after a reconnect', async () => {
  const { links, network } = await renderInvite('ben', { initialUrl: undefined });
  await runAndSettle(() => network.setOnline(false));
  await runAndSettle(() => links.openUrl(getInviteLink(CODE)));
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();

  await runAndSettle(() => network.setOnline(true));

  expect(screen.getByText('Ben invited you')).toBeOnTheScreen();
});
