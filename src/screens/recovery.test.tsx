import {
  ACTIVITY_PAGE_SIZE,
  addLocalDays,
  AppError,
  getMomentLink,
  MINUTE_MS,
  SECOND_MS,
  STORY_PAGE_SIZE,
} from '@fernday/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import type { TestServices } from '@/testing/createTestServices';
import { buildActivity } from '@/testing/fakeFriendServer';
import { TEST_DATE } from '@/testing/momentFactory';
import { enterText, pressButton, pressControl, renderApp, runAndSettle } from '@/testing/renderApp';

import { createFriendsTabServices, shareMoment } from './friends/testing/friendsTab';

const SERVER_ERROR = new AppError('server-error', 'The server responded with status 500');

let services: TestServices;

beforeEach(() => {
  services = createFriendsTabServices(['ben']);
  services.updateUser(() => ({ blockedUserIds: ['dev'] }));
  services.repositories.globe.seedPost();
  shareMoment(services, { localDate: '2027-03-03', note: 'Sailing' });
});

const openGlobe = () => pressControl('tab', 'Globe');
const openStory = () => pressButton(/Ben’s story/);
const openAddFriend = () => pressButton('Add a friend');
const openFriendMoment = () =>
  runAndSettle(() => services.links.openUrl(getMomentLink('ben_2027-03-03')));

async function openGlobeList(): Promise<void> {
  await openGlobe();
  await pressButton('Show as a list');
}

async function openSetting(name: RegExp): Promise<void> {
  await pressControl('tab', 'Today');
  await pressButton('Settings');
  await pressButton(name);
}

async function searchHandle(handle: string): Promise<void> {
  await openAddFriend();
  await enterText('Username or invite code', handle);
  await pressButton('Find');
}

/** Queries use Jest's timers, and listeners use the fake clock. */
function advanceTime(durationMs: number): Promise<void> {
  return runAndSettle(() => {
    jest.advanceTimersByTime(durationMs);
    services.clock.advanceTime(durationMs);
  });
}

it.each([
  ['the globe', openGlobe, /You’re offline/, '1 moment today'],
  ['the globe list', openGlobeList, /You’re offline/, /^Someone’s photo/],
  ['the export', () => openSetting(/^Export/), /You’re offline/, 'Your journal, to keep'],
  ['the blocked list', () => openSetting(/^Blocked/), /Name didn’t load/, '@dev'],
  ['a story', openStory, /You’re offline/, /^Ben’s photo/],
  ['a friend’s moment', openFriendMoment, /You’re offline/, 'Sailing'],
  ['the user’s invite', openAddFriend, /can’t reach Fernday/, 'ABCDE 12345'],
  ['a handle search', () => searchHandle('cleo'), /can’t reach Fernday/, '@cleo'],
])(
  'replaces the offline message of %s after a reconnect',
  async (_title, openScreen, offlineMessage, content) => {
    await renderApp(services);
    await runAndSettle(() => services.network.setOnline(false));
    await openScreen();
    expect(screen.queryAllByText(offlineMessage)).not.toHaveLength(0);

    await runAndSettle(() => services.network.setOnline(true));

    expect(screen.queryAllByText(offlineMessage)).toHaveLength(0);
    expect(screen.queryByText(content) ?? screen.queryByLabelText(content)).toBeOnTheScreen();
  },
);

describe('after a server failure', () => {
  it('retries a query', async () => {
    jest
      .spyOn(services.repositories.globe, 'listReportedPostIds')
      .mockRejectedValueOnce(SERVER_ERROR);
    await renderApp(services);
    await openGlobe();
    expect(screen.getByText('That didn’t load')).toBeOnTheScreen();

    await advanceTime(SECOND_MS);

    expect(screen.getByText('1 moment today')).toBeOnTheScreen();
  });

  it('restarts a listener', async () => {
    jest
      .spyOn(services.repositories.sharedMoments, 'subscribeToMoment')
      .mockImplementationOnce((_momentId, { onError }) => {
        onError(SERVER_ERROR);
        return () => {};
      });
    await renderApp(services);
    await openFriendMoment();
    expect(screen.getByText('That didn’t load')).toBeOnTheScreen();

    await advanceTime(SECOND_MS);

    expect(screen.getByText('Sailing')).toBeOnTheScreen();
  });

  it('retries the next page of the activity', async () => {
    services.friendServer.setState({
      activity: Array.from({ length: ACTIVITY_PAGE_SIZE }, (_, index) =>
        buildActivity({ id: `item-${index}` }),
      ),
    });
    const listActivity = jest
      .spyOn(services.repositories.activity, 'listActivity')
      .mockRejectedValueOnce(SERVER_ERROR);
    await renderApp(services);
    await pressButton('Show earlier activity');

    await advanceTime(SECOND_MS);

    expect(listActivity).toHaveBeenCalledTimes(2);
  });

  it('retries the next page of a story', async () => {
    for (let dayCount = 0; dayCount < STORY_PAGE_SIZE; dayCount++) {
      shareMoment(services, { localDate: addLocalDays(TEST_DATE, -dayCount) });
    }
    const { sharedMoments } = services.repositories;
    const { listStoryMoments } = sharedMoments;
    const listNextPage = jest.fn().mockRejectedValueOnce(SERVER_ERROR).mockResolvedValue([]);
    sharedMoments.listStoryMoments = (ownerId, beforeDate) =>
      beforeDate === null ? listStoryMoments(ownerId, null) : listNextPage();
    await renderApp(services);
    await openStory();
    await runAndSettle(() => fireEvent(screen.getByTestId('story-list'), 'endReached'));

    await advanceTime(SECOND_MS);

    expect(listNextPage).toHaveBeenCalledTimes(2);
  });
});

it('does not retry a search that found nobody', async () => {
  const findUser = jest.spyOn(services.repositories.friends, 'findUser');
  await renderApp(services);
  await searchHandle('nobody');

  await advanceTime(MINUTE_MS);

  expect(findUser).toHaveBeenCalledTimes(1);
});
