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
    await deleteGlobeData(backend.firestore, OWNER_ID);

    expect(await readCollection(backend, collectionName)).toEqual([]);
  },
);
