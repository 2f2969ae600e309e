import type { Moment } from '@fernday/domain';
import { pick } from 'es-toolkit/object/pick';

import type { MediaCache } from '@/lib/media/mediaCache';

const THUMBNAIL_CONCURRENCY = 6;
/** A second download hides the latency of the first. More would delay the file that is due next. */
const FULL_SIZE_CONCURRENCY = 2;

type MediaKeys = Pick<Moment, 'mediaKey' | 'thumbKey'>;
type LoadStatus = 'loading' | 'loaded' | 'failed';
export type PathsByKey = Readonly<Partial<Record<string, string>>>;

interface Preloader {
  /** Starts the first missing files of `queue`, up to the concurrency limits. */
  loadQueue(queue: readonly MediaKeys[]): void;
  /** Returns the loaded files of the queue. */
  getPaths(): PathsByKey;
  /** Returns the status of the full-size file, or of the thumbnail when that file has failed. */
  getStatus(media: MediaKeys): LoadStatus;
  clearFailures(): void;
}

/** Calls `onSettle` after each file has loaded or failed, when `loadQueue` can start another. */
export function createPreloader(mediaCache: MediaCache, onSettle: () => void): Preloader {
  const failedKeys = new Set<string>();
  const activeThumbnailKeys = new Set<string>();
  const activeFullSizeKeys = new Set<string>();
  let pathsByKey: PathsByKey = {};

  function getFileStatus(key: string): LoadStatus {
    if (failedKeys.has(key)) {
      return 'failed';
    }
    return key in pathsByKey ? 'loaded' : 'loading';
  }

  async function loadFile(key: string, activeKeys: Set<string>): Promise<void> {
    activeKeys.add(key);
    try {
      const path = await mediaCache.getPath(key);
      pathsByKey = { ...pathsByKey, [key]: path };
    } catch {
      failedKeys.add(key);
    }
    activeKeys.delete(key);
    onSettle();
  }

  function startLoads(keys: string[], activeKeys: Set<string>, concurrency: number): void {
    keys
      .filter(key => getFileStatus(key) === 'loading' && !activeKeys.has(key))
      .slice(0, concurrency - activeKeys.size)
      .forEach(key => void loadFile(key, activeKeys));
  }

  return {
    getPaths: () => pathsByKey,
    getStatus: ({ mediaKey, thumbKey }) =>
      getFileStatus(failedKeys.has(mediaKey) ? thumbKey : mediaKey),
    clearFailures: () => failedKeys.clear(),

    loadQueue(queue) {
      const thumbKeys = queue.map(media => media.thumbKey);
      const mediaKeys = queue.map(media => media.mediaKey);
      // The cache can evict a file that has left the queue, so its path is resolved again.
      pathsByKey = pick(pathsByKey, [...thumbKeys, ...mediaKeys]);
      startLoads(thumbKeys, activeThumbnailKeys, THUMBNAIL_CONCURRENCY);
      startLoads(mediaKeys, activeFullSizeKeys, FULL_SIZE_CONCURRENCY);
    },
  };
}
