import { addLocalDays, AppError, STORY_PAGE_SIZE } from '@fernday/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import type { TestServices } from '@/testing/createTestServices';
import { buildProfiles, buildRequest } from '@/testing/fakeFriendServer';
import { TEST_DATE } from '@/testing/momentFactory';
import { pressButton, pressControl, renderApp, runAndSettle } from '@/testing/renderApp';

import { createFriendsTabServices, shareMoment } from './testing/friendsTab';

async function renderStory(services = createFriendsTabServices()) {
  await renderApp(services);
  await pressButton(/Ben’s story/);
  return services;
}

async function chooseMenuAction(name: string): Promise<void> {
  await pressButton('More');
  await pressButton(name);
}

function failNextStoryQuery({ repositories }: TestServices): void {
  jest
    .spyOn(repositories.sharedMoments, 'listStoryMoments')
    .mockRejectedValueOnce(new AppError('unreachable', 'The server is down'));
}

function getTileNames(): string[] {
  return screen
    .queryAllByRole('button', { name: /’s (photo|video)/ })
    .map(tile => tile.props.accessibilityLabel);
}

describe('moments', () => {
  it('lists the shared ones, newest first', async () => {
    const services = createFriendsTabServices();
    shareMoment(services, { localDate: '2026-12-24', mediaType: 'video' });
    shareMoment(services, { localDate: '2027-03-03' });
    shareMoment(services, { localDate: '2027-03-04', visibility: 'private' });
    shareMoment(services);

    await renderStory(services);

    expect(getTileNames()).toEqual([
      'Ben’s photo, Today',
      'Ben’s photo, Wednesday 3 March',
      'Ben’s video, Thursday 24 December 2026',
    ]);
  });

  it('requests the next page at the end of the list', async () => {
    const services = createFriendsTabServices();
    const localDates = Array.from({ length: STORY_PAGE_SIZE }, (_, index) =>
      addLocalDays(TEST_DATE, -index),
    );
    localDates.forEach(localDate => shareMoment(services, { localDate }));
    const listStoryMoments = jest.spyOn(services.repositories.sharedMoments, 'listStoryMoments');
    await renderStory(services);

    await runAndSettle(() => fireEvent(screen.getByTestId('story-list'), 'endReached'));

    expect(listStoryMoments).toHaveBeenLastCalledWith('ben', localDates.at(-1));
  });

  it('opens a listed moment without the network', async () => {
    const services = createFriendsTabServices();
    shareMoment(services, { localDate: '2027-03-03' });
    await renderStory(services);
    await runAndSettle(() => services.network.setOnline(false));

    await pressButton(/Ben’s photo/);

    expect(screen.getByText('Sealed')).toBeOnTheScreen();
  });

  it('removes a sealed moment as soon as it turns private', async () => {
    const services = createFriendsTabServices();
    const moment = shareMoment(services, { localDate: '2027-03-03' });
    await renderStory(services);

    await runAndSettle(() => services.server.saveMoment({ ...moment, visibility: 'private' }));

    expect(screen.getByText('Nothing shared yet')).toBeOnTheScreen();
  });

  it('does not show offline a moment that turned private after the last visit', async () => {
    const services = createFriendsTabServices();
    const moment = shareMoment(services, { localDate: '2027-03-03' });
    await renderStory(services);
    await pressButton('Back');
    await runAndSettle(() => services.server.saveMoment({ ...moment, visibility: 'private' }));
    await runAndSettle(() => services.network.setOnline(false));

    await pressButton(/Ben’s story/);

    expect(getTileNames()).toEqual([]);
  });

  it('shows today’s stored moment after a failure, and the rest after a retry', async () => {
    const services = createFriendsTabServices();
    shareMoment(services);
    shareMoment(services, { localDate: '2027-03-03' });
    failNextStoryQuery(services);
    await renderStory(services);
    expect(getTileNames()).toEqual(['Ben’s photo, Today']);

    await pressButton('Try again');

    expect(getTileNames()).toHaveLength(2);
  });

  it('can be retried after a failure', async () => {
    const services = createFriendsTabServices();
    shareMoment(services, { localDate: '2027-03-03' });
    failNextStoryQuery(services);
    await renderStory(services);

    await pressButton('Try again');

    expect(getTileNames()).toHaveLength(1);
  });
});

it('lists the days together from both people’s moments', async () => {
  const services = createFriendsTabServices();
  shareMoment(services, { localDate: '2027-03-03', taggedUserIds: ['ada'] });
  shareMoment(services, { localDate: '2027-03-02' });
  shareMoment(services, { localDate: '2027-03-01', ownerId: 'ada', taggedUserIds: ['ben'] });
  await renderStory(services);

  await pressControl('radio', 'Together');

  expect(getTileNames()).toEqual([
    'Ben’s photo, Wednesday 3 March',
    'Ada Lane’s photo, Monday 1 March',
  ]);
});

it('says that the account is unavailable when the friend deletes it', async () => {
  const { friendServer, updateUser } = await renderStory();

  await runAndSettle(() => {
    friendServer.setState({ profiles: buildProfiles(['ada', 'cleo']) });
    updateUser(() => ({ friendIds: ['cleo'] }));
  });

  expect(screen.getByText('This account isn’t available')).toBeOnTheScreen();
});

describe('the menu', () => {
  it('replaces the user’s invite code after a removal', async () => {
    const { repositories } = await renderApp(createFriendsTabServices());
    await pressButton('Add a friend');
    await pressButton('Back');
    await pressButton(/Ben’s story/);
    const newInvite = { ...(await repositories.friends.getOrCreateInvite()), code: 'FGHJK67890' };
    jest.spyOn(repositories.friends, 'getOrCreateInvite').mockResolvedValue(newInvite);
    await chooseMenuAction('Remove friend');
    await pressButton('Remove');
    await pressButton('Back');

    await pressButton('Add a friend');

    expect(screen.getByText('FGHJK 67890')).toBeOnTheScreen();
  });

  it('removes the friend and hides their moments', async () => {
    const services = createFriendsTabServices();
    shareMoment(services);
    await renderStory(services);

    await chooseMenuAction('Remove friend');
    await pressButton('Remove');

    expect(services.repositories.users.getUser('ada').friendIds).toEqual(['cleo']);
    expect(getTileNames()).toEqual([]);
  });

  it('keeps the friend when the removal is cancelled', async () => {
    const { repositories } = await renderStory();

    await chooseMenuAction('Remove friend');
    await pressButton('Cancel');

    expect(repositories.users.getUser('ada').friendIds).toContain('ben');
  });

  it('blocks the person', async () => {
    const { repositories } = await renderStory();

    await chooseMenuAction('Block');
    await pressButton('Block');

    expect(repositories.users.getUser('ada').blockedUserIds).toEqual(['ben']);
  });

  it('unblocks a blocked person', async () => {
    const { repositories } = await renderStory();
    await chooseMenuAction('Block');
    await pressButton('Block');

    await pressButton('Unblock');

    expect(repositories.users.getUser('ada').blockedUserIds).toEqual([]);
  });

  it('sends no report before a reason is chosen', async () => {
    await renderStory();

    await chooseMenuAction('Report');

    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });

  it('reports the person with the chosen reason', async () => {
    const { repositories } = await renderStory();
    const reportUser = jest.spyOn(repositories.friends, 'reportUser');

    await chooseMenuAction('Report');
    await pressControl('radio', 'Spam or a scam');
    await pressButton('Send report');

    expect(reportUser).toHaveBeenCalledWith('ben', 'spam');
  });
});

describe('a person who sent a request', () => {
  async function renderRequester() {
    const services = createFriendsTabServices([]);
    services.friendServer.setState({ requests: [buildRequest('ben', 'ada')] });
    shareMoment(services);
    await renderApp(services);
    await pressButton('Ben, Wants to be friends');
  }

  it('shows no moments', async () => {
    await renderRequester();

    expect(screen.getByRole('heading', { name: 'Wants to be friends' })).toBeOnTheScreen();
    expect(getTileNames()).toEqual([]);
  });

  it('shows their story once accepted', async () => {
    await renderRequester();

    await pressButton('Accept');

    expect(getTileNames()).toEqual(['Ben’s photo, Today']);
  });
});
