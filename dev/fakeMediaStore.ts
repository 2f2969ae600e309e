import { createReadStream } from 'node:fs';
import { rm, stat } from 'node:fs/promises';
import { Readable } from 'node:stream';

import type { Clock } from '../functions/src/dependencies';
import type { MediaStore } from '../functions/src/media/mediaStore';
import { openObjectDirectory, STREAM_OPTIONS } from './fakeMedia/objectDirectory';
import { createSignedUrl } from './fakeMedia/signatures';

const DEFAULT_PAGE_SIZE = 1_000;

interface FakeMediaStoreOptions {
  directory: string;
  clock: Clock;
  /** Returns the address of the `startFakeMediaServer` instance that serves `directory`. */
  getBaseUrl(): string;
}

/** A media store in a local directory. Several processes can share one directory. */
export function createFakeMediaStore(options: FakeMediaStoreOptions): MediaStore {
  const { directory, clock, getBaseUrl } = options;
  const objects = openObjectDirectory(directory, clock);
  const getExpiryTime = (ttlMs: number): number => clock.now().getTime() + ttlMs;

  return {
    async createUploadUrl(key, { byteCount, contentType, ttlMs }) {
      const headers = { 'content-type': contentType, 'if-none-match': '*' };
      const url = createSignedUrl(getBaseUrl(), {
        method: 'PUT',
        key,
        expiresAt: getExpiryTime(ttlMs),
        headers: { ...headers, 'content-length': String(byteCount) },
      });
      return { url, headers };
    },

    getUrl: async (key, ttlMs) =>
      createSignedUrl(getBaseUrl(), { method: 'GET', key, expiresAt: getExpiryTime(ttlMs) }),

    put: (key, content) => objects.replaceObject(key, Readable.from(content)),

    async putStream(key, content) {
      await objects.replaceObject(key, content);
      return { byteCount: (await stat(objects.getPath(key))).size };
    },

    getStream: async key =>
      objects.findObject(key) && createReadStream(objects.getPath(key), STREAM_OPTIONS),

    getByteCount: async key => objects.findObject(key)?.byteCount ?? null,

    remove: key => rm(objects.getPath(key), { force: true }),

    async *listPages(prefix, { pageSize = DEFAULT_PAGE_SIZE } = {}) {
      const allKeys = await objects.listKeys();
      const matches = allKeys
        .filter(key => key.startsWith(prefix))
        .map(objects.findObject)
        .filter(object => object !== null);
      for (let index = 0; index < matches.length; index += pageSize) {
        yield matches.slice(index, index + pageSize);
      }
    },
  };
}
