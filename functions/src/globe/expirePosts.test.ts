import { DAY_MS } from '@fernday/domain';

import {
  listMediaKeys,
  readAllDocuments,
  readCollection,
  readDocument,
} from '../testing/inspection';
import { setUpGlobeBackend, type StoredMoment } from './testing/globeBackend';

const backend = setUpGlobeBackend();

function runJobAt(time: number): Promise<void> {
  backend.clock.setTime(time);
  return backend.runJob('expireGlobePosts');
}

describe('at the sealAt of a published moment', () => {
  let moment: StoredMoment;

  beforeEach(async () => {
    ({ moment } = await backend.publishMoment());
    await runJobAt(moment.sealAt);
    await backend.runTriggers();
  });

  it.each(['globePosts', 'globePostOwners'])('deletes its document in %s', async collectionName => {
    expect(await readCollection(backend, collectionName)).toEqual([]);
  });

  it('removes the media copy and no other media', async () => {
    expect(await listMediaKeys(backend)).toEqual([moment.mediaKey, moment.thumbKey]);
  });

  it('sets friends visibility', async () => {
    expect(await backend.readMoment(moment)).toMatchObject({ visibility: 'friends' });
  });
});

it('keeps a post 1 ms before sealAt', async () => {
  const { moment, post } = await backend.publishMoment();

  await runJobAt(moment.sealAt - 1);

  expect(await backend.listPosts()).toEqual([post]);
});

it('counts only unexpired posts in postCount', async () => {
  const { moment } = await backend.publishMoment();
  await backend.publishMoment({ ownerId: 'tara', timeZone: 'America/New_York' });

  await runJobAt(moment.sealAt);

  expect(await readDocument(backend, 'globeStats/current')).toEqual({ postCount: 1 });
});

it('sets friends visibility on a moment that was never published', async () => {
  const moment = await backend.createGlobeMoment();

  await runJobAt(moment.sealAt);

  expect(await backend.readMoment(moment)).toMatchObject({ visibility: 'friends' });
});

it('keeps private visibility that was set before the trigger ran', async () => {
  const { moment } = await backend.publishMoment();
  await backend.updateMoment(moment, { visibility: 'private' });

  await runJobAt(moment.sealAt);

  expect(await backend.readMoment(moment)).toMatchObject({ visibility: 'private' });
});

it('refuses the media of an expired post while the job is late', async () => {
  const { moment, post } = await backend.publishMoment();

  backend.clock.setTime(moment.sealAt);

  expect(await backend.getStrangerUrls(post)).toEqual([null, null]);
});

it('changes nothing when it runs again', async () => {
  const { moment, post } = await backend.publishMoment();
  await backend.reportPost(post, ['sven']);
  await runJobAt(moment.sealAt);
  const expectedDocuments = await readAllDocuments(backend);

  await runJobAt(moment.sealAt);

  expect(await readAllDocuments(backend)).toEqual(expectedDocuments);
});

it('completes on the next run after an interruption', async () => {
  const { moment, post } = await backend.publishMoment();
  // The state after the job's first step.
  await backend.firestore.doc(`globePosts/${post.id}`).delete();

  await runJobAt(moment.sealAt);

  expect(await backend.listGlobeKeys()).toEqual([]);
  expect(await backend.readMoment(moment)).toMatchObject({ visibility: 'friends' });
});

describe('with the media store down', () => {
  async function expireDuringOutage() {
    const { moment } = await backend.publishMoment();
    const removeSpy = jest.spyOn(backend.mediaStore, 'remove').mockRejectedValue(new Error('Down'));
    await runJobAt(moment.sealAt);
    removeSpy.mockRestore();
    return moment;
  }

  it('still deletes the post', async () => {
    await expireDuringOutage();

    expect(await backend.listPosts()).toEqual([]);
  });

  it('still sets friends visibility', async () => {
    const moment = await expireDuringOutage();

    expect(await backend.readMoment(moment)).toMatchObject({ visibility: 'friends' });
  });

  it('removes the media copy on the next run', async () => {
    const moment = await expireDuringOutage();

    await runJobAt(moment.sealAt);

    expect(await backend.listGlobeKeys()).toEqual([]);
  });
});

it.each([
  { dayCount: 29, expectedCount: 1 },
  { dayCount: 30, expectedCount: 0 },
])(
  'leaves $expectedCount report and owner record $dayCount days after a reported post expires',
  async ({ dayCount, expectedCount }) => {
    const { moment, post } = await backend.publishMoment();
    await backend.reportPost(post, ['sven']);
    await runJobAt(moment.sealAt);
    await backend.runTriggers();

    await runJobAt(moment.sealAt + dayCount * DAY_MS);

    expect(await readCollection(backend, 'reports')).toHaveLength(expectedCount);
    expect(await readCollection(backend, 'globePostOwners')).toHaveLength(expectedCount);
  },
);
