import { AppError } from '@fernday/domain';
import { errorMessages } from '@fernday/strings';
import { screen } from '@testing-library/react-native';

import { buildRequest, setDisplayName } from '@/testing/fakeFriendServer';
import { pressButton, renderApp, runAndSettle } from '@/testing/renderApp';

import { createFriendsTabServices } from './testing/friendsTab';

describe.each([
  ['with friends', ['ben']],
  ['without friends', []],
])('a request to a user %s', (_title, friendIds) => {
  function renderRequest() {
    const services = createFriendsTabServices(friendIds);
    services.friendServer.setState({ requests: [buildRequest('cleo', 'ada')] });
    return renderApp(services);
  }

  it('is accepted after a notice about earlier moments', async () => {
    await renderRequest();

    await pressButton('Accept Cleo’s request, @cleo');
    expect(screen.getByText(/earlier ones too/)).toBeOnTheScreen();
    await pressButton('Accept');

    expect(screen.getByRole('button', { name: 'Cleo’s story' })).toBeOnTheScreen();
  });

  it('disappears when declined', async () => {
    await renderRequest();

    await pressButton('Decline Cleo’s request, @cleo');

    expect(screen.queryByText('Cleo')).not.toBeOnTheScreen();
  });

  it('shows the limit message when the server refuses the accept', async () => {
    const { repositories } = await renderRequest();
    jest
      .spyOn(repositories.friends, 'acceptRequest')
      .mockRejectedValue(new AppError('other-friend-limit-reached', 'Full'));

    await pressButton('Accept Cleo’s request, @cleo');
    await pressButton('Accept');

    expect(
      screen.getByText(/already have 25 friends/, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
});

describe('requests', () => {
  function renderNamesakeRequests() {
    const services = createFriendsTabServices(['ben']);
    setDisplayName(services, 'dev', 'Cleo');
    services.friendServer.setState({
      requests: [buildRequest('cleo', 'ada'), buildRequest('dev', 'ada')],
    });
    return renderApp(services);
  }

  it('shows the handle in each row', async () => {
    await renderNamesakeRequests();

    expect(screen.getByText('@cleo')).toBeOnTheScreen();
    expect(screen.getByText('@dev')).toBeOnTheScreen();
  });

  it('shows the handle in the confirmation', async () => {
    await renderNamesakeRequests();

    await pressButton('Accept Cleo’s request, @dev');

    expect(screen.getByRole('heading', { name: 'Be friends with Cleo (@dev)?' })).toBeOnTheScreen();
  });

  it('shows a failure at the top edge, clear of the confirmation’s buttons', async () => {
    const { network } = await renderNamesakeRequests();
    await pressButton('Accept Cleo’s request, @dev');
    await runAndSettle(() => network.setOnline(false));

    await pressButton('Accept');

    const toastLayer = screen.getByTestId('toast-layer', { includeHiddenElements: true });
    expect(toastLayer).toHaveTextContent(errorMessages.unreachable);
    expect(toastLayer).toHaveStyle({ justifyContent: 'flex-start' });
  });
});
