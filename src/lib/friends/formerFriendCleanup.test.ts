import { createTestServices } from '@/testing/createTestServices';
import { flushPromises } from '@/testing/flushPromises';

import { openTestFriends } from './testing/openTestFriends';

it('removes the files of a former friend and no others', async () => {
  const services = createTestServices();
  const { mediaCache, userStore } = await openTestFriends(services);
  await mediaCache.getPath(services.server.seedMoment({ ownerId: 'ben' }).mediaKey);
  const keptPath = await mediaCache.getPath(
    services.server.seedMoment({ ownerId: 'cleo' }).mediaKey,
  );

  userStore.setState({ friendIds: ['cleo'] });
  await flushPromises();

  expect([...services.fileSystem.files.keys()]).toEqual([keptPath]);
});

it('removes the loaded story of a former friend', async () => {
  const services = createTestServices();
  services.server.seedMoment({ ownerId: 'ben', visibility: 'friends', localDate: '2027-03-01' });
  const { moments, userStore } = await openTestFriends(services);
  await moments.loadStoryPage('ben', null);
  expect(moments.query.getData()).toHaveLength(1);

  userStore.setState({ friendIds: ['cleo'] });

  expect(moments.query.getData()).toEqual([]);
});
