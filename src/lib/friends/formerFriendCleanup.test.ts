import { createTestServices } from '@/testing/createTestServices';
import { flushPromises } from '@/testing/flushPromises';
import { buildMoment, TEST_DATE } from '@/testing/momentFactory';

import { findStoryMoment, getStoryQueryKey } from './stories';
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
  const { queryClient, userStore } = await openTestFriends(createTestServices());
  queryClient.setQueryData(getStoryQueryKey('ben'), { pages: [[buildMoment({ ownerId: 'ben' })]] });
  expect(findStoryMoment(queryClient, 'ben', TEST_DATE)).toBeDefined();

  userStore.setState({ friendIds: [] });

  expect(findStoryMoment(queryClient, 'ben', TEST_DATE)).toBeUndefined();
});
