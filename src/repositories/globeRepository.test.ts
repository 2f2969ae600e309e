import { randomUUID } from 'node:crypto';

import { type GlobePost, HOUR_MS } from '@fernday/domain';
import { disableNetwork } from 'firebase/firestore';

import { buildGlobePost } from '@/testing/globePostFactory';

import { setUpGlobeBackend } from '../../functions/src/globe/testing/globeBackend';
import { toDocumentData } from '../../functions/src/testing/documentBuilders';
import { setUpTestClients } from '../../functions/src/testing/testClients';
import { createGlobeRepository, type GlobeRepository } from './globeRepository';
import { createRecordingObserver } from './testing/createRecordingObserver';

const backend = setUpGlobeBackend();
const { createClients, createOfflineClients } = setUpTestClients(backend);
const WORLD_QUERY = { geohashes: null, maxCount: 10 };

let unsubscribe = (): void => {};
afterEach(() => unsubscribe());

function createRepository(userId: string | null = 'sven'): GlobeRepository {
  return createGlobeRepository(createClients(userId));
}

async function createOfflineRepository(): Promise<GlobeRepository> {
  const clients = createOfflineClients('sven');
  await disableNetwork(clients.firestore);
  return createGlobeRepository(clients);
}

async function storePost(overrides: Partial<GlobePost> = {}): Promise<GlobePost> {
  const { id, ...fields } = buildGlobePost(overrides);
  await backend.firestore.doc(`globePosts/${id}`).set(toDocumentData(fields));
  return { id, ...fields };
}

function subscribeToWorld(repository: GlobeRepository) {
  const observer = createRecordingObserver<GlobePost[]>();
  unsubscribe = repository.subscribeToPosts(WORLD_QUERY, observer);
  return observer;
}

it('listens to an inclusive range of samplingKey within the given cells', async () => {
  const posts = await Promise.all(
    [0.1, 0.2, 0.3, 0.4].map(samplingKey => storePost({ samplingKey })),
  );
  const rangeQuery = { geohashes: ['u3'], maxCount: 10, samplingKeyRange: { min: 0.2, max: 0.3 } };

  const result = await new Promise((onValue, onError) => {
    unsubscribe = createRepository().subscribeToPosts(rangeQuery, { onValue, onError });
  });

  expect(result).toEqual([posts[1], posts[2]]);
});

describe('listPosts', () => {
  it('pages in samplingKey order', async () => {
    const [third, first, second] = await Promise.all(
      [0.3, 0.1, 0.2].map(samplingKey => storePost({ samplingKey })),
    );
    const repository = createRepository();
    const pageQuery = { geohashes: null, maxCount: 2 };

    expect(await repository.listPosts(pageQuery)).toEqual([first, second]);
    expect(await repository.listPosts({ ...pageQuery, afterSamplingKey: 0.2 })).toEqual([third]);
  });

  it('continues past a whole page of malformed posts', async () => {
    const posts = await Promise.all([0.1, 0.2, 0.3].map(samplingKey => storePost({ samplingKey })));
    await backend.firestore.doc(`globePosts/${posts[1]!.id}`).update({ mediaType: 'audio' });

    const pageQuery = { geohashes: null, maxCount: 1, afterSamplingKey: 0.1 };

    expect(await createRepository().listPosts(pageQuery)).toEqual([posts[2]]);
  });

  it('returns only posts in the given cells', async () => {
    const berlinPost = await storePost({ lat: 52.5, lon: 13.4 });
    await storePost({ lat: 35.7, lon: 139.7 });

    const posts = await createRepository().listPosts({ geohashes: ['u2', 'u3'], maxCount: 10 });

    expect(posts).toEqual([berlinPost]);
  });

  it('reads an unknown mood as no mood', async () => {
    const post = await storePost();
    await backend.firestore.doc(`globePosts/${post.id}`).update({ mood: 'curious' });

    expect(await createRepository().listPosts(WORLD_QUERY)).toMatchObject([{ mood: null }]);
  });

  it('rejects as unreachable while offline', async () => {
    const repository = await createOfflineRepository();

    await expect(repository.listPosts(WORLD_QUERY)).rejects.toMatchObject({
      reason: 'unreachable',
    });
  });
});

describe('subscribeToPosts', () => {
  it('reports a withdrawal', async () => {
    const post = await storePost();
    const observer = subscribeToWorld(createRepository());
    expect(await observer.waitForValue()).toEqual([post]);

    await backend.firestore.doc(`globePosts/${post.id}`).delete();

    expect(await observer.waitForValue(posts => posts[0]?.id !== post.id)).toEqual([]);
  });

  it('skips a malformed post', async () => {
    const [post, malformedPost] = await Promise.all([storePost(), storePost()]);
    await backend.firestore.doc(`globePosts/${malformedPost.id}`).update({ mediaType: 'audio' });

    const observer = subscribeToWorld(createRepository());

    expect(await observer.waitForValue()).toEqual([post]);
  });

  it('reports unreachable, not an empty globe, while offline', async () => {
    const observer = subscribeToWorld(await createOfflineRepository());

    expect(await observer.waitForError()).toMatchObject({ reason: 'unreachable' });
  });

  it('reports permission-denied when signed out', async () => {
    const observer = subscribeToWorld(createRepository(null));

    expect(await observer.waitForError()).toMatchObject({ reason: 'permission-denied' });
  });
});

describe('getPostCount', () => {
  it('returns 0 before the job has run', async () => {
    expect(await createRepository().getPostCount()).toBe(0);
  });

  it('returns the count that the job stored', async () => {
    await storePost({ expiresAt: Date.now() + HOUR_MS });
    await backend.runJob('expireGlobePosts');

    expect(await createRepository().getPostCount()).toBe(1);
  });
});

describe('reports', () => {
  it('lists a report on the reporter’s other phone, without their reports of people', async () => {
    const { post } = await backend.publishMoment();
    await backend.invokeCallable('reportUser', 'sven', { userId: 'tara', reason: 'spam' });

    await createRepository().reportPost(post.id, 'spam');

    expect(await createRepository().listReportedPostIds('sven')).toEqual([post.id]);
  });

  it('rejects a report of an unknown post', async () => {
    await expect(createRepository().reportPost(randomUUID(), 'spam')).rejects.toMatchObject({
      reason: 'globe-post-gone',
    });
  });
});
