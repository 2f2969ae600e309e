import { ACTIVITY_PAGE_SIZE, AppError, HOUR_MS, MAX_FRIEND_COUNT } from '@fernday/domain';
import { errorMessages } from '@fernday/strings';
import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import { RefreshControl } from 'react-native';

import { createTestServices } from '@/testing/createTestServices';
import {
  buildActivity,
  buildProfiles,
  buildRequest,
  setDisplayName,
} from '@/testing/fakeFriendServer';
import {
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  runAndSettle,
} from '@/testing/renderApp';

import { createFriendsTabServices, shareMoment } from './testing/friendsTab';

const queryButton = (name: string | RegExp) => screen.queryByRole('button', { name });

function pullToRefresh(): Promise<void> {
  return runAndSettle(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);
}

describe('today’s moments', () => {
  it('shows a moment as soon as a friend shares it', async () => {
    const services = await renderApp(createFriendsTabServices());
    expect(screen.getByText('A quiet day so far')).toBeOnTheScreen();

    await runAndSettle(() => shareMoment(services, { mood: 'calm' }));

    expect(queryButton('Ben’s photo, 4 h ago, Calm')).toBeOnTheScreen();
  });

  it('lists friends with a moment today first', async () => {
    const services = createFriendsTabServices();
    shareMoment(services, { ownerId: 'cleo' });

    await renderApp(services);

    expect(screen.getAllByRole('button', { name: /’s story/ })[0]).toHaveAccessibleName(
      'Cleo’s story, new today',
    );
  });

  it('opens a stored moment after an offline restart', async () => {
    const services = createFriendsTabServices();
    shareMoment(services, { note: 'Sailing' });
    await renderApp(services);
    await runAndSettle(() => services.network.setOnline(false));
    await restartApp(services);

    await pressButton(/Ben’s photo/);

    expect(screen.getByText('Sailing')).toBeOnTheScreen();
  });

  it('shows an error when the subscription fails', async () => {
    const services = createFriendsTabServices();
    jest
      .spyOn(services.repositories.sharedMoments, 'subscribeToTodayMoments')
      .mockImplementation((_friendIds, _now, { onError }) => {
        onError(new AppError('unreachable', 'The server is down'));
        return () => {};
      });

    await renderApp(services);

    expect(screen.getByText('Today’s moments didn’t load')).toBeOnTheScreen();
  });
});

describe('activity', () => {
  async function renderUnreadItem() {
    const services = createTestServices({ user: { friendIds: ['ben'] } });
    services.friendServer.setState({ activity: [buildActivity()] });
    shareMoment(services, { note: 'Sailing' });
    return renderApp(services);
  }

  it('clears the tab’s badge on a visit', async () => {
    await renderUnreadItem();

    await pressControl('tab', 'Friends, 1 new');

    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Friends');
  });

  it('clears the tab’s badge on a visit by a user without friends', async () => {
    const services = createTestServices();
    services.friendServer.setState({
      activity: [buildActivity({ kind: 'request' })],
      requests: [buildRequest('ben', 'ada')],
    });
    await renderApp(services);

    await pressControl('tab', 'Friends, 1 new');

    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Friends');
  });

  it('marks an item as new only during the first visit', async () => {
    await renderUnreadItem();
    await pressControl('tab', /Friends/);
    expect(queryButton('Ben shared a moment, Just now, new')).toBeOnTheScreen();

    await pressControl('tab', 'Today');
    await pressControl('tab', 'Friends');

    expect(queryButton('Ben shared a moment, Just now')).toBeOnTheScreen();
  });

  it('marks each item as read once, although the feed changes meanwhile', async () => {
    const { friendServer, repositories } = await renderApp(createFriendsTabServices());
    const markAsRead = jest.spyOn(repositories.activity, 'markAsRead').mockResolvedValue();
    const [first, second] = [buildActivity({ id: 'first' }), buildActivity({ id: 'second' })];

    await runAndSettle(() => friendServer.setState({ activity: [first] }));
    await runAndSettle(() => friendServer.setState({ activity: [second, first] }));

    expect(markAsRead.mock.calls).toEqual([[['first']], [['second']]]);
  });

  it('opens the moment of an item', async () => {
    await renderUnreadItem();
    await pressControl('tab', /Friends/);

    await pressButton(/Ben shared a moment/);

    expect(screen.getByText('Sailing')).toBeOnTheScreen();
  });

  it('clears the badge of a request that arrives again during a visit', async () => {
    const { friendServer } = await renderApp(createFriendsTabServices());
    const activity = [buildActivity({ kind: 'request', actorId: 'dev' })];
    await runAndSettle(() => friendServer.setState({ activity }));

    await runAndSettle(() => friendServer.setState({ activity }));

    expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Friends');
  });

  it('shows a name as its owner wrote it', async () => {
    const services = createFriendsTabServices();
    setDisplayName(services, 'ben', 'Dr. A B');
    services.friendServer.setState({ activity: [buildActivity({ kind: 'tagged' })] });

    await renderApp(services);

    expect(screen.getByText('Dr. A B tagged you')).toBeOnTheScreen();
  });

  it('shows a tag that is older than the first page', async () => {
    const services = createFriendsTabServices();
    const posts = range(ACTIVITY_PAGE_SIZE).map(index => buildActivity({ id: `post-${index}` }));
    services.friendServer.setState({ activity: [...posts, buildActivity({ kind: 'tagged' })] });

    await renderApp(services);

    expect(screen.getByText('Ben tagged you')).toBeOnTheScreen();
  });

  it('pages through the posts of a day from their row', async () => {
    const services = createFriendsTabServices();
    const activity = ['ben', 'cleo'].map(ownerId => {
      shareMoment(services, { ownerId, localDate: '2027-03-03', note: `From ${ownerId}` });
      return buildActivity({ id: ownerId, actorId: ownerId, refId: `${ownerId}_2027-03-03` });
    });
    services.friendServer.setState({ activity });
    await renderApp(services);

    await pressButton(/^Ben and Cleo shared moments/);
    await pressButton('Next: Cleo');

    expect(screen.getByText('From cleo')).toBeOnTheScreen();
  });

  it('opens the story of a new friend', async () => {
    const services = createFriendsTabServices();
    services.friendServer.setState({ activity: [buildActivity({ kind: 'accepted' })] });
    await renderApp(services);

    await pressButton(/Ben is now your friend/);

    expect(screen.getByRole('heading', { name: 'Ben' })).toBeOnTheScreen();
  });

  it('runs the query again on pull-to-refresh', async () => {
    const { repositories } = await renderApp(createFriendsTabServices());
    jest.spyOn(repositories.activity, 'subscribeToActivity').mockReturnValue(() => {});
    jest
      .spyOn(repositories.activity, 'listActivity')
      .mockResolvedValue([buildActivity({ kind: 'tagged', readAt: 1 })]);

    await pullToRefresh();

    expect(queryButton(/Ben tagged you/)).toBeOnTheScreen();
  });

  it('ends a pull-to-refresh with a message while offline', async () => {
    const { network } = await renderApp(createFriendsTabServices());
    await runAndSettle(() => network.setOnline(false));

    await pullToRefresh();

    expect(screen.getByRole('alert')).toHaveTextContent(errorMessages.unreachable);
    expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
  });

  it.each([
    ['shown items', 'ben'],
    ['only the hidden items of a former friend', 'cleo'],
  ])('requests the next page after a page of %s', async (_title, actorId) => {
    const services = createFriendsTabServices();
    const activity = Array.from({ length: ACTIVITY_PAGE_SIZE }, (_, index) =>
      buildActivity({ id: `item-${index}`, actorId, readAt: 1 }),
    );
    services.friendServer.setState({ activity });
    const listActivity = jest.spyOn(services.repositories.activity, 'listActivity');
    await renderApp(services);

    await pressButton('Show earlier activity');

    expect(listActivity.mock.calls).toEqual([['ada', activity.at(-1)]]);
  });
});

it('reads at most 80 documents on a warm start with 25 friends who have all posted', async () => {
  const friendIds = range(MAX_FRIEND_COUNT).map(index => `friend${index}`);
  const services = createTestServices({ user: { friendIds, friendProfilesChangedAt: 1 } });
  const { clock, friendServer, network, server } = services;
  friendServer.setState({ profiles: buildProfiles(['ada', ...friendIds]) });
  server.seedMoment();
  await renderApp(services);
  await runAndSettle(() => network.setOnline(false));
  await runAndSettle(() => clock.advanceTime(2 * HOUR_MS));
  await runAndSettle(() => {
    const activity = friendIds.flatMap(actorId => [
      buildActivity({ id: `${actorId}-post`, actorId }),
      buildActivity({ id: `${actorId}-tag`, actorId, kind: 'tagged' }),
    ]);
    friendServer.setState({ activity });
    friendIds.forEach(ownerId => shareMoment(services, { ownerId }));
  });
  server.usage.documentReadCount = 0;

  await restartApp(services);
  await runAndSettle(() => network.setOnline(true));
  await pressControl('tab', /Friends/);

  expect(screen.getByText('25 shared today')).toBeOnTheScreen();
  expect(server.usage.documentReadCount).toBeLessThanOrEqual(80);
});

it('lets a user without friends share an invite', async () => {
  const { shareSheet } = await renderApp(createFriendsTabServices([]));

  await pressButton('Invite a friend');
  await pressButton('Share invite link');

  expect(shareSheet.shareText).toHaveBeenCalledWith(
    expect.stringContaining('https://example.com/invite/ABCDE12345'),
  );
});

it('opens the moment of a tapped push notification', async () => {
  const services = await renderApp(createFriendsTabServices());
  await runAndSettle(() => shareMoment(services, { note: 'Sailing' }));

  await runAndSettle(() =>
    services.pushGateway.openNotification('fernday://moment/ben_2027-03-05'),
  );

  expect(screen.getByText('Sailing')).toBeOnTheScreen();
});
