import type { Moment } from '@fernday/domain';
import type { QueryKey } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';

import type { Services } from '@/lib/services';
import { getAccountDirectory } from '@/lib/storage/accountStorage';

import { createCacheDirectory } from './cacheDirectory';
import { createMediaDownloader, type DownloadServices } from './mediaDownloader';

const MAX_CACHE_BYTES = 400_000_000;
const STILL_SUFFIX = '.still.jpg';

/** Returns the cache's key for the first frame of a video at full size. The server has no such file. */
export function getVideoStillKey(videoKey: string): string {
  return videoKey + STILL_SUFFIX;
}

/** Returns the key of the full-size photo, or of the video's first frame. */
export function getFullImageKey({
  mediaKey,
  mediaType,
}: Pick<Moment, 'mediaKey' | 'mediaType'>): string {
  return mediaType === 'photo' ? mediaKey : getVideoStillKey(mediaKey);
}

/** The query of `mediaKey` exists only while a mounted view shows that media. */
export function getMediaQueryKey(mediaKey: string | null): QueryKey {
  return ['media', mediaKey];
}

/** Resolves media keys to files on the phone. Caches by key, because signed URLs change. */
export interface MediaCache {
  /** Returns the path of a key that has been resolved before, for a first render without a flash. */
  getCachedPath(key: string): string | undefined;
  /** Downloads `key` if necessary. Rejects with `unreachable` at once when that needs a network. */
  getPath(key: string): Promise<string>;
  /** Caches a copy of the uploaded file at `path`, so that `key` is never downloaded back. */
  addFile(key: string, path: string): Promise<void>;
  /** Resolves `key` to a file outside the cache. Readers wait while `path` is pending. */
  linkFile(key: string, path: string | Promise<string>): void;
  unlinkFile(key: string): void;
  /**
   * Removes cached files and aborts their downloads. Does not affect linked files. An unfinished
   * download has a suffix after its key.
   */
  removeMatchingFiles(matchesKey: (key: string) => boolean): Promise<void>;
  removeByPrefix(keyPrefix: string): Promise<void>;
  /** As `removeByPrefix`, for `keys` and their stills. It lists the directory only once. */
  removeKeys(keys: string[]): Promise<void>;
  /** Aborts all downloads. Resolves when no further file can be added. */
  close(): Promise<void>;
}

export function createMediaCache(
  services: DownloadServices & Pick<Services, 'mediaProcessor'>,
  userId: string,
  maxByteCount = MAX_CACHE_BYTES,
): MediaCache {
  const { fileSystem, mediaProcessor } = services;
  const directoryPath = `${getAccountDirectory(fileSystem, userId, 'cache')}/media`;
  const directory = createCacheDirectory(fileSystem, directoryPath, maxByteCount);
  const downloader = createMediaDownloader(services);
  const links = new Map<string, string | Promise<string>>();
  const loads = new Map<string, { path: Promise<string>; controller: AbortController }>();
  let isClosed = false;

  /**
   * Writes to a temporary name first, so that an interrupted write is never taken for a file. The
   * name is unique because an aborted download of a closed session can still be removing its own.
   */
  async function storeFile(key: string, writeFile: (path: string) => Promise<void>): Promise<void> {
    const partialPath = `${directory.getFilePath(key)}.${createUuid()}.partial`;
    try {
      await writeFile(partialPath);
      await directory.insertFile(key, partialPath);
    } catch (error) {
      await fileSystem.removePath(partialPath);
      throw error;
    }
  }

  async function extractStill(stillKey: string, path: string): Promise<void> {
    const videoPath = await getPath(stillKey.slice(0, -STILL_SUFFIX.length));
    await fileSystem.moveFile(await mediaProcessor.extractVideoFrame(videoPath), path);
  }

  async function loadFile(key: string, signal: AbortSignal): Promise<string> {
    if (!(await directory.hasFile(key))) {
      await storeFile(key, path =>
        key.endsWith(STILL_SUFFIX)
          ? extractStill(key, path)
          : downloader.downloadMedia(key, path, signal),
      );
    }
    return directory.getFilePath(key);
  }

  function startLoad(key: string): Promise<string> {
    const controller = new AbortController();
    if (isClosed) {
      controller.abort();
    }
    const path = loadFile(key, controller.signal).finally(() => loads.delete(key));
    loads.set(key, { path, controller });
    return path;
  }

  async function getPath(key: string): Promise<string> {
    return links.get(key) ?? loads.get(key)?.path ?? startLoad(key);
  }

  function abortLoads(matchesKey: (key: string) => boolean): void {
    for (const [key, { controller }] of loads) {
      if (matchesKey(key)) {
        controller.abort();
      }
    }
  }

  function removeMatchingFiles(matchesKey: (key: string) => boolean): Promise<void> {
    abortLoads(matchesKey);
    return directory.removeMatchingFiles(matchesKey);
  }

  return {
    getPath,
    addFile: (key, path) => storeFile(key, partialPath => fileSystem.copyFile(path, partialPath)),
    linkFile: (key, path) => links.set(key, path),
    unlinkFile: key => links.delete(key),
    removeMatchingFiles,
    removeByPrefix: keyPrefix => removeMatchingFiles(key => key.startsWith(keyPrefix)),

    getCachedPath(key) {
      const linkedPath = links.get(key);
      if (typeof linkedPath === 'string') {
        return linkedPath;
      }
      return directory.isFileKnown(key) ? directory.getFilePath(key) : undefined;
    },

    removeKeys(keys) {
      const cacheKeys = new Set([...keys, ...keys.map(getVideoStillKey)]);
      return removeMatchingFiles(key => cacheKeys.has(key));
    },

    close() {
      isClosed = true;
      abortLoads(() => true);
      return directory.close();
    },
  };
}
