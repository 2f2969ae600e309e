import { addLocalDays, type Moment, SECOND_MS } from '@fernday/domain';
import { range } from 'es-toolkit';

import { createMediaCache } from '@/lib/media/mediaCache';
import { createFakeJournalServices } from '@/testing/fakeJournalServices';
import { flushPromises } from '@/testing/flushPromises';

import { createPlayer, type PlayerState } from './player';
import { throttleDownloads, TICK_MS } from './testing/throttleDownloads';

const buildPhotos = (count: number) => range(count).map(() => ({}));

function setUpPlayer(overridesList: Partial<Moment>[]) {
  const services = createFakeJournalServices();
  const moments = overridesList.map((overrides, index) =>
    services.server.seedMoment({ localDate: addLocalDays('2026-01-01', index), ...overrides }),
  );
  const mediaCache = createMediaCache(services, 'ada');
  const player = createPlayer(services, {
    mediaCache,
    initialMoments: moments,
    photoDurationMs: SECOND_MS,
  });
  /** The state at each change of `index`. */
  const transitions: PlayerState[] = [];
  player.store.subscribe((state, previousState) => {
    if (state.index !== previousState.index) {
      transitions.push(state);
    }
  });

  async function startPlayback() {
    const stopLoading = player.startLoading();
    player.setPaused(false);
    await flushPromises();
    return stopLoading;
  }

  async function advanceTime(durationMs: number) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TICK_MS) {
      services.clock.advanceTime(TICK_MS);
      await flushPromises();
    }
  }

  const { getState } = player.store;
  return {
    services,
    moments,
    mediaCache,
    player,
    transitions,
    getState,
    startPlayback,
    advanceTime,
  };
}

describe('timing', () => {
  it('shows each photo for one second', async () => {
    const { advanceTime, getState, startPlayback } = setUpPlayer(buildPhotos(5));
    await startPlayback();

    await advanceTime(2_500);

    expect(getState().index).toBe(2);
  });

  it('plays a video for its whole duration', async () => {
    const { advanceTime, getState, startPlayback } = setUpPlayer([
      { mediaType: 'video', durationMs: 4_000 },
      ...buildPhotos(5),
    ]);
    await startPlayback();

    await advanceTime(4_500);

    expect(getState().index).toBe(1);
  });

  it('ends on the last moment', async () => {
    const { advanceTime, getState, startPlayback } = setUpPlayer(buildPhotos(2));
    await startPlayback();

    await advanceTime(2_000);

    expect(getState()).toMatchObject({ index: 1, status: 'ended' });
  });

  it('resumes with the time that remained at the pause', async () => {
    const { advanceTime, getState, player, startPlayback } = setUpPlayer(buildPhotos(5));
    await startPlayback();
    await advanceTime(600);
    player.setPaused(true);
    await advanceTime(3_000);

    player.setPaused(false);
    await advanceTime(400);

    expect(getState().index).toBe(1);
  });

  it('does not advance after it is stopped', async () => {
    const { advanceTime, getState, startPlayback } = setUpPlayer(buildPhotos(5));
    const stopLoading = await startPlayback();

    stopLoading();
    await advanceTime(2_000);

    expect(getState().index).toBe(0);
  });
});

describe('loading ahead', () => {
  const hasFullSizeFile = ({ moments, index, pathsByKey }: PlayerState) =>
    moments[index]!.mediaKey in pathsByKey;

  it('plays 31 full-size photos within 33 s at 10 Mbit/s and 100 ms of latency', async () => {
    const { advanceTime, getState, services, startPlayback, transitions } = setUpPlayer(
      buildPhotos(31),
    );
    throttleDownloads(services, { bitsPerSecond: 10_000_000, latencyMs: 100 });
    await startPlayback();

    await advanceTime(33_000);

    expect(transitions.filter(hasFullSizeFile)).toHaveLength(30);
    expect(getState().status).toBe('ended');
  });

  it('waits for the next photo at 1 Mbit/s', async () => {
    const { advanceTime, services, startPlayback, transitions } = setUpPlayer(buildPhotos(4));
    throttleDownloads(services, { bitsPerSecond: 1_000_000, latencyMs: 100 });
    await startPlayback();

    await advanceTime(30_000);

    expect(transitions.map(hasFullSizeFile)).toEqual([true, true, true]);
  });

  it.each([31, 365])('mounts 3 and downloads 9 of %i moments after 2 s', async momentCount => {
    const { advanceTime, getState, services, startPlayback } = setUpPlayer(
      buildPhotos(momentCount),
    );
    await startPlayback();

    await advanceTime(2_000);

    expect(getState().mountedMoments).toHaveLength(3);
    expect(services.server.usage.downloadCount).toBe(9 * 2);
  });

  it('does not download the moments that a scrub passes', async () => {
    const { mediaCache, moments, player, startPlayback } = setUpPlayer(buildPhotos(100));
    await startPlayback();

    range(100).forEach(index => player.seekToIndex(index));
    await flushPromises();

    expect(mediaCache.getCachedPath(moments[50]!.mediaKey)).toBeUndefined();
    expect(mediaCache.getCachedPath(moments[99]!.mediaKey)).toBeDefined();
  });
});

describe('offline', () => {
  it('plays only the moments with a cached photo or thumbnail', async () => {
    const { advanceTime, mediaCache, moments, services, startPlayback, transitions } = setUpPlayer(
      buildPhotos(31),
    );
    await mediaCache.getPath(moments[3]!.mediaKey);
    await mediaCache.getPath(moments[20]!.thumbKey);
    services.network.setOnline(false);
    await startPlayback();

    await advanceTime(2_000);

    expect(transitions.map(state => state.index)).toEqual([3, 20]);
  });

  it('fails when nothing is cached', async () => {
    const { getState, services, startPlayback } = setUpPlayer(buildPhotos(10));
    services.network.setOnline(false);

    await startPlayback();

    expect(getState().status).toBe('failed');
  });

  it('starts from the first moment after a reconnect', async () => {
    const { getState, services, startPlayback } = setUpPlayer(buildPhotos(10));
    services.network.setOnline(false);
    await startPlayback();

    services.network.setOnline(true);
    await flushPromises();

    expect(getState()).toMatchObject({ index: 0, status: 'ready', hasSkippedMoments: false });
  });
});

describe('setMoments', () => {
  it.each([
    { removedIndex: 0, expectedDate: '2026-01-02' },
    { removedIndex: 1, expectedDate: '2026-01-03' },
  ])(
    'shows $expectedDate when index $removedIndex is removed at index 1',
    async ({ removedIndex, expectedDate }) => {
      const { getState, moments, player, startPlayback } = setUpPlayer(buildPhotos(3));
      await startPlayback();
      player.seekToIndex(1);

      player.setMoments(moments.filter((_, index) => index !== removedIndex));

      expect(getState().moments[getState().index]?.localDate).toBe(expectedDate);
    },
  );
});
