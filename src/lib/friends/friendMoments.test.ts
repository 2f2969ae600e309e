import { addLocalDays, getMomentId, type Moment, STORY_PAGE_SIZE } from '@fernday/domain';

import { createTestServices, type TestServices } from '@/testing/createTestServices';
import { flushPromises } from '@/testing/flushPromises';
import { TEST_DATE } from '@/testing/momentFactory';

import { selectTodayMoments } from './friendMoments';
import type { Friends } from './openFriends';
import { openTestFriends } from './testing/openTestFriends';

let services: TestServices;

function shareMoment(ownerId: string, fields: Partial<Moment> = {}): Moment {
  return services.server.seedMoment({ ownerId, visibility: 'friends', ...fields });
}

function getOwnerIds({ moments }: Friends): string[] {
  return selectTodayMoments(moments.query.getData(), services.clock.now()).map(
    moment => moment.ownerId,
  );
}

beforeEach(() => {
  services = createTestServices();
});

it('adds a new moment at the front', async () => {
  const { capturedAt } = shareMoment('ben');
  const friends = await openTestFriends(services);

  shareMoment('cleo', { capturedAt: capturedAt + 1 });
  await flushPromises();

  expect(getOwnerIds(friends)).toEqual(['cleo', 'ben']);
});

it('includes a friend whose date is ahead of the viewer’s', async () => {
  shareMoment('ben', { localDate: '2027-03-06', timeZone: 'Pacific/Auckland' });

  expect(getOwnerIds(await openTestFriends(services))).toEqual(['ben']);
});

it('keeps a moment after the viewer’s midnight until its sealAt', async () => {
  shareMoment('ben', { timeZone: 'America/Los_Angeles' });
  const friends = await openTestFriends(services);

  services.clock.setTime('2027-03-06T00:30:00+01:00');

  expect(getOwnerIds(friends)).toEqual(['ben']);
});

it('drops a moment when it seals, without the server', async () => {
  const { sealAt } = shareMoment('ben', { timeZone: 'Asia/Tokyo' });
  const friends = await openTestFriends(services);
  services.network.setOnline(false);

  services.clock.setTime(sealAt);

  expect(getOwnerIds(friends)).toEqual([]);
});

it('drops a former friend’s moment at once', async () => {
  shareMoment('ben');
  const friends = await openTestFriends(services);

  friends.userStore.setState({ friendIds: ['cleo'] });

  expect(getOwnerIds(friends)).toEqual([]);
});

it('adds the moment of a new friend', async () => {
  shareMoment('ben');
  const friends = await openTestFriends(services, []);

  friends.userStore.setState({ friendIds: ['ben'] });
  await flushPromises();

  expect(getOwnerIds(friends)).toEqual(['ben']);
});

it('runs no query for a user without friends', async () => {
  const subscribe = jest.spyOn(services.repositories.sharedMoments, 'subscribeToTodayMoments');

  await openTestFriends(services, []);

  expect(subscribe).not.toHaveBeenCalled();
});

it('is not loaded before the first result from the server', async () => {
  services.network.setOnline(false);

  const { moments } = await openTestFriends(services);

  expect(moments.isTodayLoaded.getData()).toBeUndefined();
});

it('restores the stored moments after an offline restart', async () => {
  shareMoment('ben');
  (await openTestFriends(services)).close();
  services.network.setOnline(false);

  expect(getOwnerIds(await openTestFriends(services))).toEqual(['ben']);
});

it('does not restore a moment that sealed while the app was closed', async () => {
  const { sealAt } = shareMoment('ben');
  (await openTestFriends(services)).close();
  services.network.setOnline(false);
  services.clock.setTime(sealAt);

  expect(getOwnerIds(await openTestFriends(services))).toEqual([]);
});

it('keeps the moments of other pages when a story page loads again', async () => {
  for (let dayCount = 0; dayCount <= STORY_PAGE_SIZE; dayCount++) {
    shareMoment('ben', { localDate: addLocalDays(TEST_DATE, -dayCount) });
  }
  const { moments } = await openTestFriends(services);
  const { startDate } = await moments.loadStoryPage('ben', null);
  await moments.loadStoryPage('ben', startDate);

  await moments.loadStoryPage('ben', null);

  expect(moments.query.getData()).toHaveLength(STORY_PAGE_SIZE + 1);
});

describe('a withdrawal', () => {
  it('leaves a loaded story when the listener for today reports it', async () => {
    const moment = shareMoment('ben');
    const { moments } = await openTestFriends(services);
    await moments.loadStoryPage('ben', null);

    services.server.saveMoment({ ...moment, visibility: 'private' });
    await flushPromises();

    expect(moments.query.getData()).toEqual([]);
  });

  it('leaves today’s moments when a story page reveals it', async () => {
    shareMoment('ben');
    shareMoment('cleo');
    const friends = await openTestFriends(services);
    jest.spyOn(services.repositories.sharedMoments, 'listStoryMoments').mockResolvedValue([]);

    await friends.moments.loadStoryPage('ben', null);

    expect(getOwnerIds(friends)).toEqual(['cleo']);
  });

  it('is not undone by a story page that was requested before it', async () => {
    shareMoment('ben');
    const friends = await openTestFriends(services);
    const pageRequest = friends.moments.loadStoryPage('ben', null);

    friends.moments.setMoment(getMomentId('ben', TEST_DATE), null);
    await pageRequest;

    expect(getOwnerIds(friends)).toEqual([]);
  });

  it('is not undone by an offline restart', async () => {
    shareMoment('ben');
    const friends = await openTestFriends(services);
    friends.moments.setMoment(getMomentId('ben', TEST_DATE), null);

    friends.close();
    services.network.setOnline(false);

    expect(getOwnerIds(await openTestFriends(services))).toEqual([]);
  });
});
