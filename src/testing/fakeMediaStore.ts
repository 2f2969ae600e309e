import { AppError, MAX_MEDIA_BYTES } from '@fernday/domain';

import type { FileTransfer } from '@/platform/fileTransfer';
import type { NetworkMonitor } from '@/platform/network';
import type { MediaStore } from '@/repositories/mediaStore';

import type { FakeFileSystem } from './fakeFileSystem';
import { assertOnline } from './fakeNetwork';
import type { FakeServer } from './fakeServer';

export const URL_PREFIX = 'https://media.example.test/';

export interface FakeDevice {
  fileSystem: FakeFileSystem;
  network: NetworkMonitor;
}

/** One phone's connection to the media of `server`. It signs a URL for every key that exists. */
export function createFakeMediaStore(
  server: FakeServer,
  { fileSystem, network }: FakeDevice,
): MediaStore {
  return {
    async put(key, path, signal) {
      const content = fileSystem.files.get(path);
      if (!content) {
        throw new AppError('media-missing', `The file at path "${path}" is missing or empty`);
      }
      assertOnline(network);
      if (signal?.aborted) {
        throw new AppError('unreachable', `The upload of key "${key}" was aborted`);
      }
      if (content.length > MAX_MEDIA_BYTES) {
        throw new AppError('media-too-large', `The file at path "${path}" is too large`);
      }
      server.media.set(key, server.media.get(key) ?? content);
    },

    async getUrl(key) {
      assertOnline(network);
      if (!server.media.has(key)) {
        throw new AppError('not-found', `The key "${key}" is missing`);
      }
      return URL_PREFIX + key;
    },

    async remove(key) {
      assertOnline(network);
      const moments = [...server.moments.values()];
      if (!moments.some(moment => moment.mediaKey === key || moment.thumbKey === key)) {
        server.media.delete(key);
      }
    },
  };
}

/** Serves the URLs of `createFakeMediaStore`. */
export function createFakeFileTransfer(
  server: FakeServer,
  { fileSystem, network }: FakeDevice,
): FileTransfer {
  return {
    async uploadFile({ url, path }) {
      assertOnline(network);
      server.media.set(url.slice(URL_PREFIX.length), await fileSystem.readText(path));
      return { status: 200 };
    },

    async downloadFile({ url, path, headers, onProgress }) {
      assertOnline(network);
      const content = server.media.get(url.slice(URL_PREFIX.length));
      server.usage.downloadCount += 1;
      const range = /^bytes=(\d+)-(\d+)$/.exec(headers?.Range ?? '');
      const body = range ? content?.slice(Number(range[1]), Number(range[2]) + 1) : content;
      await fileSystem.writeText(path, body ?? 'Not Found');
      onProgress?.(1);
      const successStatus = range ? 206 : 200;
      return { status: content === undefined ? 404 : successStatus };
    },
  };
}
