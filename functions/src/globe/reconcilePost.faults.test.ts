import { readAllDocuments, readDocument } from '../testing/inspection';
import { OWNER_ID, setUpGlobeBackend } from './testing/globeBackend';

const backend = setUpGlobeBackend();
const STORE_ERROR = new Error('The media store is down');

/** Calls `runAction` after the trigger has read the moment and before it publishes the copy. */
function runDuringCopy(runAction: () => Promise<unknown>): void {
  const { put } = backend.mediaStore;
  jest.spyOn(backend.mediaStore, 'put').mockImplementationOnce(async (...args) => {
    await runAction();
    await put(...args);
  });
}

describe('event delivery', () => {
  it('ends in the same state when every event is redelivered in reverse order', async () => {
    const moment = await backend.createGlobeMoment();
    const changes = await backend.runTriggers();
    for (const visibility of ['friends', 'globe'] as const) {
      await backend.updateMoment(moment, { visibility });
      changes.push(...(await backend.runTriggers()));
    }
    const expectedState = [await readAllDocuments(backend), await backend.listGlobeKeys()];

    await backend.deliverChanges(changes.reverse());

    expect([await readAllDocuments(backend), await backend.listGlobeKeys()]).toEqual(expectedState);
  });

  it('publishes nothing when the share arrives after its withdrawal', async () => {
    const moment = await backend.createGlobeMoment();
    const shareChanges = await backend.takeChanges();
    await backend.updateMoment(moment, { visibility: 'private' });
    await backend.runTriggers();

    await backend.deliverChanges(shareChanges);

    expect(await backend.listPosts()).toEqual([]);
  });

  it('publishes nothing when the share arrives after sealAt', async () => {
    const moment = await backend.createGlobeMoment();
    backend.clock.setTime(moment.sealAt);

    await backend.runTriggers();

    expect(await backend.listPosts()).toEqual([]);
  });

  it('keeps one copy when two deliveries overlap', async () => {
    await backend.createGlobeMoment();
    const changes = await backend.takeChanges();
    runDuringCopy(() => backend.deliverChanges(changes));

    await backend.deliverChanges(changes);

    const posts = await backend.listPosts();
    expect(posts).toHaveLength(1);
    expect(await backend.listGlobeKeys()).toEqual([posts[0]?.mediaKey, posts[0]?.thumbKey]);
  });
});

describe('a change during the copy', () => {
  it('discards the copy when the moment has become private', async () => {
    const moment = await backend.createGlobeMoment();
    runDuringCopy(() => backend.updateMoment(moment, { visibility: 'private' }));

    await backend.deliverChanges(await backend.takeChanges());

    expect(await backend.listPosts()).toEqual([]);
    expect(await backend.listGlobeKeys()).toEqual([]);
  });

  it('discards the copy when the account has been deleted', async () => {
    await backend.createGlobeMoment();
    runDuringCopy(() => backend.firestore.doc(`users/${OWNER_ID}`).delete());

    await backend.deliverChanges(await backend.takeChanges());

    expect(await backend.listPosts()).toEqual([]);
    expect(await backend.listGlobeKeys()).toEqual([]);
  });

  it('does not publish media that a retake has replaced', async () => {
    const moment = await backend.createGlobeMoment();
    runDuringCopy(() => backend.retakeMoment(moment));

    await backend.deliverChanges(await backend.takeChanges());

    expect(await backend.listPosts()).toEqual([]);
  });
});

describe('with the media store down', () => {
  it.each(['getStream', 'put'] as const)(
    'publishes on the retry after %s fails',
    async methodName => {
      const moment = await backend.createGlobeMoment();
      const changes = await backend.takeChanges();
      jest.spyOn(backend.mediaStore, methodName).mockRejectedValueOnce(STORE_ERROR);
      await expect(backend.deliverChanges(changes)).rejects.toBe(STORE_ERROR);

      await backend.deliverChanges(changes);

      expect(await backend.readMoment(moment)).toMatchObject({ globeStatus: 'published' });
    },
  );

  it('withdraws the post and refuses its media', async () => {
    const { moment, post } = await backend.publishMoment();
    jest.spyOn(backend.mediaStore, 'remove').mockRejectedValue(STORE_ERROR);

    await backend.updateMoment(moment, { visibility: 'private' });
    await expect(backend.runTriggers()).rejects.toBe(STORE_ERROR);

    expect(await backend.listPosts()).toEqual([]);
    expect(await backend.getStrangerUrls(post)).toEqual([null, null]);
  });

  it('withdraws the old media of a retake before the new media is copied', async () => {
    const { moment } = await backend.publishMoment();
    await backend.retakeMoment(moment);
    jest.spyOn(backend.mediaStore, 'getStream').mockRejectedValue(STORE_ERROR);

    await expect(backend.runTriggers()).rejects.toBe(STORE_ERROR);

    expect(await backend.listPosts()).toEqual([]);
  });

  it('removes a withdrawn copy on the retry', async () => {
    const { moment } = await backend.publishMoment();
    await backend.updateMoment(moment, { visibility: 'private' });
    const changes = await backend.takeChanges();
    jest.spyOn(backend.mediaStore, 'remove').mockRejectedValueOnce(STORE_ERROR);
    await expect(backend.deliverChanges(changes)).rejects.toBe(STORE_ERROR);

    await backend.deliverChanges(changes);

    expect(await backend.listGlobeKeys()).toEqual([]);
    expect(await readDocument(backend, `globePostOwners/${moment.id}`)).toMatchObject({
      obsoleteKeys: [],
    });
  });
});
