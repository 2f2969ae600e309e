import { MAX_FRIEND_COUNT } from '@fernday/domain';
import { errorMessages } from '@fernday/strings';
import { screen } from '@testing-library/react-native';

import { buildRequest } from '@/testing/fakeFriendServer';
import { enterText, pressButton, renderApp, runAndSettle } from '@/testing/renderApp';

import { createFriendsTabServices } from './testing/friendsTab';

async function renderAddFriend(friendIds = ['ben']) {
  const services = await renderApp(createFriendsTabServices(friendIds));
  await pressButton('Add a friend');
  return services;
}

async function findHandle(handle: string): Promise<void> {
  await enterText('Find by username', handle);
  await pressButton('Find');
}

async function enterInviteCode(code: string): Promise<void> {
  await pressButton('Enter an invite code');
  await enterText('Code or link', code);
  await pressButton('Open invite');
}

describe('by handle', () => {
  it('normalizes the typed handle before sending a request', async () => {
    const { friendServer } = await renderAddFriend();

    await findHandle(' @Cleo ');
    await pressButton('Add friend: Cleo');

    expect(friendServer.getState().requests).toMatchObject([{ addresseeId: 'cleo' }]);
    expect(screen.getByRole('alert')).toHaveTextContent('Request sent to Cleo');
  });

  it.each([
    ['nobody', 'user-not-found'],
    ['cleo smith', 'handle-invalid'],
    ['ben', 'already-friends'],
    ['ada', 'user-is-self'],
  ] as const)('for the handle "%s" shows the %s message', async (handle, reason) => {
    await renderAddFriend();

    await findHandle(handle);

    expect(screen.getByText(errorMessages[reason])).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Add friend/ })).not.toBeOnTheScreen();
  });

  it('keeps the typed handle when the server is unreachable', async () => {
    const { network } = await renderAddFriend();
    await runAndSettle(() => network.setOnline(false));

    await findHandle('cleo');

    expect(screen.getByRole('alert')).toHaveTextContent(errorMessages.unreachable);
    expect(screen.getByDisplayValue('cleo')).toBeOnTheScreen();
  });

  it('hides the result when the handle changes', async () => {
    await renderAddFriend();
    await findHandle('cleo');

    await enterText('Find by username', 'cle');

    expect(screen.queryByText('Cleo')).not.toBeOnTheScreen();
  });

  it('cancels a sent request', async () => {
    const { friendServer } = await renderAddFriend();
    await runAndSettle(() => friendServer.setState({ requests: [buildRequest('ada', 'cleo')] }));

    await pressButton('Cancel request to Cleo');

    expect(friendServer.getState().requests).toEqual([]);
  });
});

describe('by invite', () => {
  it('shows a new code after revoking', async () => {
    await renderAddFriend();
    expect(screen.getByText('ABCDE-12345')).toBeOnTheScreen();

    await pressButton('Cancel this link');
    await pressButton('Cancel link');

    expect(screen.getByText('FGHJK-67890')).toBeOnTheScreen();
  });

  it('opens the invite of a typed code', async () => {
    const { friendServer } = await renderAddFriend();
    await runAndSettle(() => friendServer.setState({ inviterIdsByCode: { MNPQR10000: 'cleo' } }));

    await enterInviteCode('mnpqr-1oooo');

    expect(screen.getByText('Cleo invited you')).toBeOnTheScreen();
  });

  it('explains an incomplete code', async () => {
    await renderAddFriend();

    await enterInviteCode('MNPQR');

    expect(screen.getByRole('alert')).toHaveTextContent(errorMessages['invite-code-invalid']);
  });
});

it('shows the limit message at 25 friends', async () => {
  await renderAddFriend(Array.from({ length: MAX_FRIEND_COUNT }, (_, index) => `friend-${index}`));

  expect(screen.getByText(errorMessages['own-friend-limit-reached'])).toBeOnTheScreen();
});
