import { ACTIVITY_PAGE_SIZE } from '@fernday/domain';

import { createTestServices, type TestServices } from '@/testing/createTestServices';
import { buildActivity } from '@/testing/fakeFriendServer';
import { flushPromises } from '@/testing/flushPromises';

import type { ActivityFeed } from './activityFeed';
import { openTestFriends } from './testing/openTestFriends';

const createIds = (prefix: string, count: number) =>
  Array.from({ length: count }, (_, index) => `${prefix}-${index}`);
const ALL_IDS = createIds('old', ACTIVITY_PAGE_SIZE + 5);
const FIRST_PAGE_IDS = ALL_IDS.slice(0, ACTIVITY_PAGE_SIZE);

let services: TestServices;
let feed: ActivityFeed;
let closeFriends: () => void;

async function setServerItems(ids: string[]): Promise<void> {
  services.friendServer.setState({ activity: ids.map(id => buildActivity({ id })) });
  await flushPromises();
}

function getLoadedState() {
  const value = feed.query.getData();
  return { ids: value?.items.map(item => item.id), hasMore: value?.hasMore };
}

beforeEach(async () => {
  services = createTestServices();
  await setServerItems(ALL_IDS);
  ({ activity: feed, close: closeFriends } = await openTestFriends(services));
});

it('starts with the first page', () => {
  expect(getLoadedState()).toEqual({ ids: FIRST_PAGE_IDS, hasMore: true });
});

it('appends the next page', async () => {
  await feed.loadNextPage();

  expect(getLoadedState()).toEqual({ ids: ALL_IDS, hasMore: false });
});

it('appends a page once when it is requested twice', async () => {
  await Promise.all([feed.loadNextPage(), feed.loadNextPage()]);

  expect(getLoadedState().ids).toEqual(ALL_IDS);
});

it('loses no item when a new one pushes it out of the first page', async () => {
  await feed.loadNextPage();

  await setServerItems(['new', ...ALL_IDS]);

  expect(getLoadedState().ids).toEqual(['new', ...ALL_IDS]);
});

it('repeats no item when a deletion pulls it into the first page', async () => {
  await feed.loadNextPage();

  await setServerItems(ALL_IDS.slice(1));

  expect(getLoadedState().ids).toEqual(ALL_IDS.slice(1));
});

it('leaves no gap when more than a page of new items arrives', async () => {
  const serverIds = [...createIds('new', ACTIVITY_PAGE_SIZE + 1), ...ALL_IDS];
  await feed.loadNextPage();

  await setServerItems(serverIds);

  expect(getLoadedState()).toEqual({
    ids: serverIds.slice(0, 2 * ACTIVITY_PAGE_SIZE),
    hasMore: true,
  });
});

it('keeps the next page when the subscription has skipped a whole page', async () => {
  const { activity } = services.repositories;
  const { subscribeToActivity } = activity;
  activity.subscribeToActivity = (userId, maxCount, observer) =>
    subscribeToActivity(userId, maxCount - ACTIVITY_PAGE_SIZE, observer);
  feed = (await openTestFriends(services)).activity;

  await feed.loadNextPage();
  await flushPromises();

  expect(getLoadedState()).toEqual({ ids: FIRST_PAGE_IDS, hasMore: true });
});

it('returns to the first page on a refresh', async () => {
  await feed.loadNextPage();

  await feed.refreshItems();

  expect(getLoadedState()).toEqual({ ids: FIRST_PAGE_IDS, hasMore: true });
});

it('stays live after a refresh that fails', async () => {
  jest
    .spyOn(services.repositories.activity, 'listActivity')
    .mockRejectedValue(new Error('Offline'));
  await expect(feed.refreshItems()).rejects.toThrow('Offline');

  await setServerItems(['new']);

  expect(getLoadedState().ids).toEqual(['new']);
});

it('marks an item of a later page as read', async () => {
  const lastIds = ALL_IDS.slice(-1);
  await feed.loadNextPage();

  await feed.markAsRead(lastIds);

  const readItems = feed.query.getData()?.items.filter(item => item.readAt !== null);
  expect(readItems?.map(item => item.id)).toEqual(lastIds);
});

it('drops an item of a later page as soon as it is deleted', async () => {
  await feed.loadNextPage();

  await setServerItems(ALL_IDS.slice(0, -1));

  expect(getLoadedState().ids).toEqual(ALL_IDS.slice(0, -1));
});

it('starts no subscription for a page that arrives after sign-out', async () => {
  const loading = feed.loadNextPage();
  closeFriends();
  const subscribeToActivity = jest.spyOn(services.repositories.activity, 'subscribeToActivity');

  await loading;

  expect(subscribeToActivity).not.toHaveBeenCalled();
});

it('stores no reply that arrives after sign-out', async () => {
  const loading = feed.loadNextPage();
  closeFriends();
  const setItem = jest.spyOn(services.storage, 'setItem');

  await loading;

  expect(setItem).not.toHaveBeenCalled();
});

it('shows new items although the storage is full', async () => {
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('The storage is full'));

  await setServerItems(['new']);

  expect(getLoadedState().ids).toEqual(['new']);
});
