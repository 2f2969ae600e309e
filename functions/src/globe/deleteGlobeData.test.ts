import { readCollection } from '../testing/inspection';
import { deleteGlobeData } from './deleteGlobeData';
import { OWNER_ID, setUpGlobeBackend } from './testing/globeBackend';

const backend = setUpGlobeBackend();

beforeEach(async () => {
  const { post } = await backend.publishMoment();
  await backend.reportPost(post, ['sven']);
});

it.each(['globePosts', 'globePostOwners', 'reports'])(
  'deletes the post’s document in %s',
  async collectionName => {
    await deleteGlobeData(backend, OWNER_ID);

    expect(await readCollection(backend, collectionName)).toEqual([]);
  },
);

it('removes the media copy', async () => {
  await deleteGlobeData(backend, OWNER_ID);

  expect(await backend.listGlobeKeys()).toEqual([]);
});

describe('when the media store fails', () => {
  beforeEach(async () => {
    jest.spyOn(backend.mediaStore, 'remove').mockRejectedValueOnce(new Error('Unavailable'));
    await expect(deleteGlobeData(backend, OWNER_ID)).rejects.toThrow('Unavailable');
  });

  it('still deletes the post', async () => {
    expect(await backend.listPosts()).toEqual([]);
  });

  it('removes the media copy on the retry', async () => {
    await deleteGlobeData(backend, OWNER_ID);

    expect(await backend.listGlobeKeys()).toEqual([]);
  });
});
