import type { Moment } from '@fernday/domain';

import { createTestServices, type TestServices } from '@/testing/createTestServices';
import { flushPromises } from '@/testing/flushPromises';

import type { Friends } from './openFriends';
import { openTestFriends } from './testing/openTestFriends';

let services: TestServices;

function shareMoment(ownerId: string, fields: Partial<Moment> = {}): Moment {
  return services.server.seedMoment({ ownerId, visibility: 'friends', ...fields });
}

function getOwnerIds({ todayMoments }: Friends): string[] | undefined {
  return todayMoments.store.getState().value?.map(moment => moment.ownerId);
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

it('keeps a moment after the viewer’s midnight while its owner’s day goes on', async () => {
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

it('has no value before the first answer from the server', async () => {
  services.network.setOnline(false);

  expect(getOwnerIds(await openTestFriends(services))).toBeUndefined();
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

it('keeps its state, error included, when a minute passes without a change', async () => {
  shareMoment('ben');
  const { todayMoments } = await openTestFriends(services);
  services.network.setOnline(false);
  await flushPromises();
  const expectedState = todayMoments.store.getState();

  services.clock.advanceTime(60_000);

  expect(todayMoments.store.getState()).toBe(expectedState);
});
