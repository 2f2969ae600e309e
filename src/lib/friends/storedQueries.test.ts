import { createTestServices, type TestServices } from '@/testing/createTestServices';
import { flushPromises } from '@/testing/flushPromises';
import { loadPhoneSnapshot } from '@/testing/releasedFormats/loadPhoneSnapshot';

import { getProfileQuery } from './profiles';
import { openTestFriends } from './testing/openTestFriends';

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
});

function restartOffline({ close }: { close(): void }) {
  close();
  services.network.setOnline(false);
  return openTestFriends(services);
}

it('keeps a profile whose refetch has failed', async () => {
  const profileQuery = getProfileQuery(services, 'ben');
  const friends = await openTestFriends(services);
  services.network.setOnline(false);
  await friends.queryClient.prefetchQuery({ ...profileQuery, staleTime: 0 });

  const { queryClient } = await restartOffline(friends);

  expect(queryClient.getQueryData(profileQuery.queryKey)).toMatchObject({ displayName: 'Ben' });
});

it('does not store the sealed moments of a story', async () => {
  services.server.seedMoment({ ownerId: 'ben', visibility: 'friends', localDate: '2027-03-01' });
  const friends = await openTestFriends(services);
  await friends.moments.loadStoryPage('ben', null);

  const { moments } = await restartOffline(friends);

  expect(moments.query.getData()).toEqual([]);
});

it('writes nothing after a change to a query that is not stored', async () => {
  const { queryClient } = await openTestFriends(services);
  const setItem = jest.spyOn(services.storage, 'setItem');

  queryClient.setQueryData(['invite'], { code: 'ABCDE12345' });
  await flushPromises();

  expect(setItem).not.toHaveBeenCalled();
});

it('writes nothing when the listeners repeat the stored data after a restart', async () => {
  services.server.seedMoment({ ownerId: 'ben', visibility: 'friends' });
  (await openTestFriends(services)).close();
  const setItem = jest.spyOn(services.storage, 'setItem');

  await openTestFriends(services);

  expect(setItem).not.toHaveBeenCalled();
});

describe('the records of release 1', () => {
  const RELEASE_1_KEY = 'accounts/ada/cache/friend-moments';

  beforeEach(() => {
    loadPhoneSnapshot(services, 'version1/phone/signedIn.json');
    services.network.setOnline(false);
  });

  it('still show on the second offline start', async () => {
    const { moments } = await restartOffline(await openTestFriends(services));

    expect(moments.query.getData()).toMatchObject([{ note: 'First swim' }]);
  });

  it('are removed once they are migrated', async () => {
    await openTestFriends(services);

    expect(await services.storage.getAllKeys()).not.toContain(RELEASE_1_KEY);
  });

  it('are kept when the migrated record cannot be written', async () => {
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('The storage is full'));

    await openTestFriends(services);

    expect(await services.storage.getAllKeys()).toContain(RELEASE_1_KEY);
  });
});
