import { readCollection } from '../testing/inspection';
import { deleteGlobeData } from './deleteGlobeData';
import { OWNER_ID, setUpGlobeBackend } from './testing/globeBackend';

const backend = setUpGlobeBackend();

it('deletes the user’s post with its media, owner record and reports', async () => {
  const { post } = await backend.publishMoment();
  await backend.reportPost(post, ['sven']);

  await deleteGlobeData(backend, OWNER_ID);

  expect(await backend.listPosts()).toEqual([]);
  expect(await backend.listGlobeKeys()).toEqual([]);
  expect(await readCollection(backend, 'globePostOwners')).toEqual([]);
  expect(await readCollection(backend, 'reports')).toEqual([]);
});

it('withdraws the post while the media store is down, and removes the media on the retry', async () => {
  await backend.publishMoment();
  jest.spyOn(backend.mediaStore, 'remove').mockRejectedValueOnce(new Error('Down'));

  await expect(deleteGlobeData(backend, OWNER_ID)).rejects.toThrow('Down');
  expect(await backend.listPosts()).toEqual([]);

  await deleteGlobeData(backend, OWNER_ID);
  expect(await backend.listGlobeKeys()).toEqual([]);
});
