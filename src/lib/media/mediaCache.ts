import { v4 as createUuid } from 'uuid';

import { getAccountDirectory } from '@/lib/storage/accountStorage';

import { createCacheDirectory } from './cacheDirectory';
import { createMediaDownloader, type DownloadServices } from './mediaDownloader';

const MAX_CACHE_BYTES = 400_000_000;

/** Resolves media keys to files on the phone. Caches by key, because signed URLs change. */
export interface MediaCache {
  /** Returns the URI of a key that has been resolved before, for a first render without a flash. */
  getCachedUri(key: string): string | undefined;
  /** Downloads `key` if necessary. Rejects with `unreachable` at once when that needs a network. */
  getUri(key: string): Promise<string>;
  getPath(key: string): Promise<string>;
  /** Caches a copy of the uploaded file at `path`, so that `key` is never downloaded back. */
  addFile(key: string, path: string): Promise<void>;
  /** Resolves `key` to a file outside the cache. Readers wait while `path` is pending. */
  linkFile(key: string, path: string | Promise<string>): Promise<void>;
  unlinkFile(key: string): void;
  /** Removes cached files and aborts their downloads. Leaves linked files alone. */
  removeByPrefix(keyPrefix: string): Promise<void>;
  /** Aborts all downloads. Resolves when no further file can be added. */
  close(): Promise<void>;
}

interface MediaFile {
  path: string;
  uri: string;
}

export function createMediaCache(
  services: DownloadServices,
  userId: string,
  maxByteCount = MAX_CACHE_BYTES,
): MediaCache {
  const { fileSystem } = services;
  const directoryPath = `${getAccountDirectory(fileSystem, userId, 'cache')}/media`;
  const directory = createCacheDirectory(fileSystem, directoryPath, maxByteCount);
  const downloader = createMediaDownloader(services);
  const links = new Map<string, Promise<MediaFile>>();
  const linkedUris = new Map<string, string>();
  const loads = new Map<string, { file: Promise<MediaFile>; controller: AbortController }>();
  let isClosed = false;

  /**
   * Writes to a temporary name first, so that an interrupted write is never taken for a file. The
   * name is unique because the widget's task can use the same directory.
   */
  async function storeFile(
    key: string,
    writeFile: (path: string) => Promise<void>,
  ): Promise<string> {
    const partialPath = `${directory.getFilePath(key)}.${createUuid()}.partial`;
    try {
      await writeFile(partialPath);
      return await directory.insertFile(key, partialPath);
    } catch (error) {
      await fileSystem.removePath(partialPath);
      throw error;
    }
  }

  async function loadFile(key: string, signal: AbortSignal): Promise<MediaFile> {
    const uri =
      (await directory.loadUri(key)) ??
      (await storeFile(key, path => downloader.downloadMedia(key, path, signal)));
    return { path: directory.getFilePath(key), uri };
  }

  function startLoad(key: string): Promise<MediaFile> {
    const controller = new AbortController();
    if (isClosed) {
      controller.abort();
    }
    const file = loadFile(key, controller.signal).finally(() => loads.delete(key));
    loads.set(key, { file, controller });
    return file;
  }

  function getFile(key: string): Promise<MediaFile> {
    return links.get(key) ?? loads.get(key)?.file ?? startLoad(key);
  }

  function abortLoads(keyPrefix: string): void {
    for (const [key, { controller }] of loads) {
      if (key.startsWith(keyPrefix)) {
        controller.abort();
      }
    }
  }

  async function resolveLink(pendingPath: string | Promise<string>): Promise<MediaFile> {
    const path = await pendingPath;
    return { path, uri: await fileSystem.getUri(path) };
  }

  return {
    getCachedUri: key => linkedUris.get(key) ?? directory.getLoadedUri(key),
    getUri: async key => (await getFile(key)).uri,
    getPath: async key => (await getFile(key)).path,

    async addFile(key, path) {
      await storeFile(key, partialPath => fileSystem.copyFile(path, partialPath));
    },

    async linkFile(key, path) {
      const link = resolveLink(path);
      links.set(key, link);
      const { uri } = await link;
      if (links.get(key) === link) {
        linkedUris.set(key, uri);
      }
    },

    unlinkFile(key) {
      links.delete(key);
      linkedUris.delete(key);
    },

    removeByPrefix(keyPrefix) {
      abortLoads(keyPrefix);
      return directory.removeByPrefix(keyPrefix);
    },

    close() {
      isClosed = true;
      abortLoads('');
      return directory.close();
    },
  };
}
