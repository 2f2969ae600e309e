import { AppError } from '@fernday/domain';

import { createFakeJournalServices } from '@/testing/fakeJournalServices';
import { flushPromises } from '@/testing/flushPromises';

import { createMediaCache, getVideoStillKey } from './mediaCache';

const CONTENT = 'ten bytes!';
const getKey = (index: number) => `moments/ben/2027-03-05/${index}.thumb.jpg`;
const KEY = getKey(0);
const KEYS = Array.from({ length: 31 }, (_, index) => getKey(index));

function setUpCache(maxByteCount?: number) {
  const services = createFakeJournalServices();
  KEYS.forEach(key => services.server.media.set(key, CONTENT));

  /** Holds every download until its function in the returned list is called. */
  function pauseDownloads() {
    const { downloadFile } = services.fileTransfer;
    const resumeCallbacks: (() => void)[] = [];
    jest.spyOn(services.fileTransfer, 'downloadFile').mockImplementation(async request => {
      await new Promise<void>(resume => resumeCallbacks.push(resume));
      return downloadFile(request);
    });
    return resumeCallbacks;
  }

  return {
    ...services,
    services,
    pauseDownloads,
    cache: createMediaCache(services, 'ada', maxByteCount),
  };
}

describe('a cached key', () => {
  it('resolves offline after a restart', async () => {
    const { cache, fileSystem, network, services } = setUpCache();
    await cache.getPath(KEY);
    network.setOnline(false);

    const path = await createMediaCache(services, 'ada').getPath(KEY);

    expect(await fileSystem.readText(path)).toBe(CONTENT);
  });

  it('resolves synchronously once it has been loaded', async () => {
    const { cache } = setUpCache();
    expect(cache.getCachedPath(KEY)).toBeUndefined();

    const path = await cache.getPath(KEY);

    expect(cache.getCachedPath(KEY)).toBe(path);
  });

  it('is not available to another account', async () => {
    const { cache, network, services } = setUpCache();
    await cache.getPath(KEY);
    network.setOnline(false);

    await expect(createMediaCache(services, 'cleo').getPath(KEY)).rejects.toMatchObject({
      reason: 'unreachable',
    });
  });

  it('is downloaded again after the operating system clears the directory', async () => {
    const { cache, fileSystem } = setUpCache();
    await cache.getPath(KEY);
    await fileSystem.removePath(fileSystem.cacheDirectory);

    expect(await fileSystem.readText(await cache.getPath(KEY))).toBe(CONTENT);
  });
});

describe('a download', () => {
  it('is shared by concurrent readers', async () => {
    const { cache, server } = setUpCache();

    await Promise.all([cache.getPath(KEY), cache.getPath(KEY)]);

    expect(server.usage.downloadCount).toBe(1);
  });

  it('fails offline without a request', async () => {
    const { cache, network, repositories } = setUpCache();
    const getUrl = jest.spyOn(repositories.media, 'getUrl');
    network.setOnline(false);

    await expect(cache.getPath(KEY)).rejects.toMatchObject({ reason: 'unreachable' });
    expect(getUrl).not.toHaveBeenCalled();
  });

  it('requests its URL at once but runs among at most six', async () => {
    const { cache, pauseDownloads, repositories } = setUpCache();
    const getUrl = jest.spyOn(repositories.media, 'getUrl');
    const runningDownloads = pauseDownloads();

    KEYS.forEach(key => void cache.getPath(key));
    await flushPromises();

    expect(getUrl).toHaveBeenCalledTimes(31);
    expect(runningDownloads).toHaveLength(6);
  });

  it('of a photo does not wait for thumbnails', async () => {
    const { cache, pauseDownloads, server } = setUpCache();
    const { mediaKey } = server.seedMoment();
    const runningDownloads = pauseDownloads();

    [...KEYS, mediaKey].forEach(key => void cache.getPath(key));
    await flushPromises();

    expect(runningDownloads).toHaveLength(7);
  });

  it('is repeated with a new URL when the first has expired', async () => {
    const { cache, fileSystem, fileTransfer } = setUpCache();
    jest.spyOn(fileTransfer, 'downloadFile').mockResolvedValueOnce({ status: 403 });

    expect(await fileSystem.readText(await cache.getPath(KEY))).toBe(CONTENT);
  });

  it('leaves no file when it is interrupted', async () => {
    const { cache, fileSystem, fileTransfer } = setUpCache();
    jest.spyOn(fileTransfer, 'downloadFile').mockImplementationOnce(async ({ path }) => {
      await fileSystem.writeText(path, 'ten b');
      throw new AppError('unreachable', 'The connection was reset');
    });

    await expect(cache.getPath(KEY)).rejects.toMatchObject({ reason: 'unreachable' });
    expect(fileSystem.files.size).toBe(0);
  });

  it('rejects with server-error for status 500', async () => {
    const { cache, fileTransfer } = setUpCache();
    jest.spyOn(fileTransfer, 'downloadFile').mockResolvedValueOnce({ status: 500 });

    await expect(cache.getPath(KEY)).rejects.toMatchObject({ reason: 'server-error' });
  });

  it('does not cache an error page', async () => {
    const { cache, fileSystem, repositories } = setUpCache();
    jest.spyOn(repositories.media, 'getUrl').mockResolvedValue('https://media.example.test/gone');

    await expect(cache.getPath(KEY)).rejects.toMatchObject({ reason: 'not-found' });
    expect(fileSystem.files.size).toBe(0);
  });

  it.each(['close', 'removeByPrefix'] as const)(
    'leaves no file when it ends after %s',
    async method => {
      const { cache, fileSystem, pauseDownloads } = setUpCache();
      const runningDownloads = pauseDownloads();
      const load = cache.getPath(KEY);
      await flushPromises();

      await cache[method]('moments/ben/');
      runningDownloads.forEach(resume => resume());

      await expect(load).rejects.toMatchObject({ reason: 'unreachable' });
      expect(fileSystem.files.size).toBe(0);
    },
  );
});

describe('removal', () => {
  it('by prefix keeps the media of other owners', async () => {
    const { cache, fileSystem, server } = setUpCache();
    const { mediaKey } = server.seedMoment({ ownerId: 'benjamin' });
    const keptPath = await cache.getPath(mediaKey);
    await cache.getPath(KEY);

    await cache.removeByPrefix('moments/ben/');

    expect([...fileSystem.files.keys()]).toEqual([keptPath]);
    expect(cache.getCachedPath(KEY)).toBeUndefined();
  });

  it('by key includes the still of a video, and keeps other keys', async () => {
    const { cache, fileSystem, server } = setUpCache();
    const { mediaKey } = server.seedMoment({ mediaType: 'video' });
    await cache.getPath(getVideoStillKey(mediaKey));
    const keptPath = await cache.getPath(KEY);

    await cache.removeKeys([mediaKey]);

    expect([...fileSystem.files.keys()]).toEqual([keptPath]);
  });

  it('over the size cap takes the least recently used files', async () => {
    const { cache, fileSystem } = setUpCache(3 * CONTENT.length);

    for (const index of [0, 1, 2, 0, 3]) {
      await cache.getPath(getKey(index));
    }

    expect(KEYS.filter(cache.getCachedPath)).toEqual([getKey(0), getKey(3)]);
    expect(fileSystem.files.size).toBe(2);
  });

  it('over the size cap counts the files of earlier runs', async () => {
    const { cache, fileSystem, services } = setUpCache();
    await Promise.all(KEYS.slice(1).map(cache.getPath));

    await createMediaCache(services, 'ada', 5 * CONTENT.length).getPath(KEY);

    expect(fileSystem.files.size).toBe(4);
  });
});

describe('a video still', () => {
  const VIDEO_KEY = 'moments/ada/2027-03-05/1.mp4';

  it('is the unscaled first frame of the stored video', async () => {
    const { cache, fileSystem, server } = setUpCache();
    server.media.set(VIDEO_KEY, 'waves');

    const path = await cache.getPath(getVideoStillKey(VIDEO_KEY));

    expect(await fileSystem.readText(path)).toBe('waves|frame');
  });

  it('is not extracted again after a restart', async () => {
    const { cache, mediaProcessor, server, services } = setUpCache();
    server.media.set(VIDEO_KEY, 'waves');
    await cache.getPath(getVideoStillKey(VIDEO_KEY));
    const extractVideoFrame = jest.spyOn(mediaProcessor, 'extractVideoFrame');

    await createMediaCache(services, 'ada').getPath(getVideoStillKey(VIDEO_KEY));

    expect(extractVideoFrame).not.toHaveBeenCalled();
  });
});
