import { createTestServices } from '@/testing/createTestServices';
import { setDisplayName } from '@/testing/fakeFriendServer';
import { flushPromises } from '@/testing/flushPromises';

import { getProfileQuery } from './profiles';
import { openTestFriends } from './testing/openTestFriends';

it.each([
  ['a profile', 'ben', expect.objectContaining({ displayName: 'Ben' })],
  ['the absence of a deleted profile', 'deleted', null],
])('restores %s after a restart, without the network', async (_title, userId, expectedProfile) => {
  const services = createTestServices();
  const profileQuery = getProfileQuery(services, userId);
  const firstSession = await openTestFriends(services);
  await firstSession.queryClient.fetchQuery(profileQuery);
  firstSession.close();
  services.network.setOnline(false);

  const { queryClient } = await openTestFriends(services);

  expect(queryClient.getQueryData(profileQuery.queryKey)).toEqual(expectedProfile);
});

it('reads each friend’s profile once, before any screen asks for it', async () => {
  const services = createTestServices();
  const getProfile = jest.spyOn(services.repositories.friends, 'getProfile');

  (await openTestFriends(services, ['ben'])).close();
  await openTestFriends(services, ['ben', 'cleo']);

  expect(getProfile.mock.calls).toEqual([['ben'], ['cleo']]);
});

it('reads an unavailable profile again when that person becomes a friend', async () => {
  const services = createTestServices();
  const { queryKey } = getProfileQuery(services, 'ben');
  const firstSession = await openTestFriends(services, []);
  firstSession.queryClient.setQueryData(queryKey, null);
  firstSession.close();

  const { queryClient } = await openTestFriends(services, ['ben']);

  expect(queryClient.getQueryData(queryKey)).toMatchObject({ displayName: 'Ben' });
});

describe('a friend’s new name', () => {
  async function openRenamedFriend() {
    const services = createTestServices();
    const { queryClient, userStore } = await openTestFriends(services, ['ben']);
    setDisplayName(services, 'ben', 'Benjamin');
    const getCachedProfile = () =>
      queryClient.getQueryData(getProfileQuery(services, 'ben').queryKey);
    return { ...services, userStore, getCachedProfile };
  }

  it('is read when the server reports the change', async () => {
    const { getCachedProfile, userStore } = await openRenamedFriend();

    userStore.setState({ friendProfilesChangedAt: 1 });
    await flushPromises();

    expect(getCachedProfile()).toMatchObject({ displayName: 'Benjamin' });
  });

  it('is read after a reconnect when the first read failed', async () => {
    const { getCachedProfile, network, userStore } = await openRenamedFriend();
    network.setOnline(false);
    userStore.setState({ friendProfilesChangedAt: 1 });
    await flushPromises();

    network.setOnline(true);
    await flushPromises();

    expect(getCachedProfile()).toMatchObject({ displayName: 'Benjamin' });
  });
});
