import { getLocalDate, listMonthDates, MEDIA_URL_TTL_MS } from '@fernday/domain';

import { createFakeFileSystem } from '@/testing/fakeFileSystem';

import { createMoment, createUser } from '../../functions/src/testing/factories';
import { setUpTestBackend } from '../../functions/src/testing/testBackend';
import { setUpTestClients } from '../../functions/src/testing/testClients';
import { createMediaStore, type MediaStore } from './mediaStore';
import { createFetchFileTransfer } from './testing/fetchFileTransfer';

const KEY = `moments/ada/${getLocalDate(new Date(), 'UTC')}/capture.jpg`;

const backend = setUpTestBackend();
const { createClients } = setUpTestClients(backend);
const fileSystem = createFakeFileSystem();
const fileTransfer = createFetchFileTransfer(fileSystem);
let store: MediaStore;

async function fetchText(url: string) {
  return (await fetch(url)).text();
}

async function readStoredText(key: string) {
  return fetchText(await backend.mediaStore.getUrl(key, MEDIA_URL_TTL_MS));
}

beforeEach(async () => {
  await createUser(backend, 'ada');
  store = createMediaStore(createClients('ada'), { fileSystem, fileTransfer });
});

describe('put', () => {
  it('stores the bytes of the file', async () => {
    await store.put(KEY, fileSystem.createTemporaryFile('beach'));

    expect(await readStoredText(KEY)).toBe('beach');
  });

  it('succeeds for an existing key without changing it', async () => {
    await store.put(KEY, fileSystem.createTemporaryFile('beach'));

    await store.put(KEY, fileSystem.createTemporaryFile('dunes'));

    expect(await readStoredText(KEY)).toBe('beach');
  });

  it('refuses a missing file', async () => {
    await expect(store.put(KEY, '/tmp/missing.jpg')).rejects.toMatchObject({
      reason: 'media-missing',
    });
  });

  it('rejects with server-error for status 503', async () => {
    jest.spyOn(fileTransfer, 'uploadFile').mockResolvedValueOnce({ status: 503 });

    const upload = store.put(KEY, fileSystem.createTemporaryFile('beach'));

    await expect(upload).rejects.toMatchObject({ reason: 'server-error' });
  });

  it('rejects with the reason that the callable returns', async () => {
    const upload = store.put(
      'moments/ada/2020-01-01/capture.jpg',
      fileSystem.createTemporaryFile('beach'),
    );

    await expect(upload).rejects.toMatchObject({ reason: 'moment-too-late' });
  });
});

describe('getUrl', () => {
  it('signs the thumbnails of a month in one call', async () => {
    const moments = await Promise.all(
      listMonthDates('2025-01').map(localDate =>
        createMoment(backend, { ownerId: 'ada', localDate }),
      ),
    );
    const keys = moments.map(moment => moment.thumbKey);
    const invokeCallable = jest.spyOn(backend, 'invokeCallable');

    const urls = await Promise.all(keys.map(key => store.getUrl(key, MEDIA_URL_TTL_MS)));

    expect(invokeCallable).toHaveBeenCalledTimes(1);
    expect(await Promise.all(urls.map(fetchText))).toEqual(keys);
  });

  it('fails only the keys of a batch that the user cannot see', async () => {
    const moments = await Promise.all(
      ['ada', 'ben'].map(ownerId => createMoment(backend, { ownerId })),
    );

    const results = await Promise.allSettled(
      moments.map(({ mediaKey }) => store.getUrl(mediaKey, MEDIA_URL_TTL_MS)),
    );

    expect(results).toMatchObject([{ status: 'fulfilled' }, { reason: { reason: 'not-found' } }]);
  });
});

describe('remove', () => {
  it('removes a key that nothing refers to', async () => {
    await store.put(KEY, fileSystem.createTemporaryFile('beach'));

    await store.remove(KEY);

    expect(await backend.mediaStore.getByteCount(KEY)).toBeNull();
  });

  it('keeps a key that a moment refers to', async () => {
    const { mediaKey } = await createMoment(backend, { ownerId: 'ada' });

    await store.remove(mediaKey);

    expect(await backend.mediaStore.getByteCount(mediaKey)).not.toBeNull();
  });
});
