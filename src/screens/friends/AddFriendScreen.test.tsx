import { MAX_FRIEND_COUNT } from '@fernday/domain';
import { addFriendStrings, errorMessages, inviteStrings } from '@fernday/strings';
import { screen } from '@testing-library/react-native';

import { buildRequest } from '@/testing/fakeFriendServer';
import { enterText, pressButton, renderApp, runAndSettle } from '@/testing/renderApp';

import { createFriendsTabServices } from './testing/friendsTab';

async function renderAddFriend(friendIds = ['ben']) {
  const services = await renderApp(createFriendsTabServices(friendIds));
  await pressButton('Add a friend');
  return services;
}

async function submitSearch(input: string): Promise<void> {
  await enterText('Username or invite code', input);
  await pressButton('Find');
}

describe('by handle', () => {
  it('normalizes the typed handle before sending a request', async () => {
    const { friendServer } = await renderAddFriend();

    await submitSearch(' @Cleo ');
    await pressButton('Add friend: Cleo');

    expect(friendServer.getState().requests).toMatchObject([{ addresseeId: 'cleo' }]);
    expect(screen.getByRole('alert')).toHaveTextContent('Request sent to Cleo');
  });

  it.each([
    ['nobody', 'user-not-found'],
    ['ben', 'already-friends'],
    ['ada', 'user-is-self'],
  ] as const)('for the handle "%s" shows the %s message', async (handle, reason) => {
    await renderAddFriend();

    await submitSearch(handle);

    expect(screen.getByText(errorMessages[reason])).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Add friend/ })).not.toBeOnTheScreen();
  });

  it('keeps the typed handle when the server is unreachable', async () => {
    const { network } = await renderAddFriend();
    await runAndSettle(() => network.setOnline(false));

    await submitSearch('cleo');

    expect(screen.getByRole('alert')).toHaveTextContent(errorMessages.unreachable);
    expect(screen.getByDisplayValue('cleo')).toBeOnTheScreen();
  });

  it('hides the result when the handle changes', async () => {
    await renderAddFriend();
    await submitSearch('cleo');

    await enterText('Username or invite code', 'cle');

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
  it.each([
    'mnpqr-1oooo',
    'MNPQR10000',
    inviteStrings.formatInviteMessage(
      'Cleo',
      'https://example.com/invite/MNPQR10000',
      'MNPQR10000',
    ),
  ])('opens the invite of %p', async input => {
    const { friendServer } = await renderAddFriend();
    await runAndSettle(() => friendServer.setState({ inviterIdsByCode: { MNPQR10000: 'cleo' } }));

    await submitSearch(input);

    expect(screen.getByText('Cleo invited you')).toBeOnTheScreen();
  });

  it('searches for the handle when ten letters match no invite', async () => {
    const { repositories } = await renderAddFriend();
    const findUser = jest.spyOn(repositories.friends, 'findUser');

    await submitSearch('Alexandria');

    expect(findUser).toHaveBeenCalledWith('alexandria');
  });

  it.each([
    ['MNPQR-10', addFriendStrings.invalidSearch],
    ['MNPQR 10000', errorMessages['invite-not-found']],
    ['MNPQR10000', addFriendStrings.noMatch],
  ])('explains why %p finds nothing', async (input, expectedMessage) => {
    await renderAddFriend();

    await submitSearch(input);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });
});

describe('the user’s invite', () => {
  it('is shared as an https link on a line of its own', async () => {
    const { shareSheet } = await renderAddFriend();

    await pressButton('Share invite link');

    expect(shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringContaining('\nhttps://example.com/invite/ABCDE12345\n'),
    );
  });

  it('has a new code after revoking', async () => {
    await renderAddFriend();
    expect(screen.getByText('ABCDE 12345')).toBeOnTheScreen();

    await pressButton('Cancel this link');
    await pressButton('Cancel link');

    expect(screen.getByText('FGHJK 67890')).toBeOnTheScreen();
  });

  it('has a new code on reopening, after the server replaced it', async () => {
    const { repositories } = await renderAddFriend();
    await pressButton('Back');
    await runAndSettle(() => repositories.friends.revokeInvites());

    await pressButton('Add a friend');

    expect(screen.getByText('FGHJK 67890')).toBeOnTheScreen();
  });
});

it('shows the limit message at 25 friends', async () => {
  await renderAddFriend(Array.from({ length: MAX_FRIEND_COUNT }, (_, index) => `friend-${index}`));

  expect(screen.getByText(errorMessages['own-friend-limit-reached'])).toBeOnTheScreen();
});
