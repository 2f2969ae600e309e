import { AppError, MAX_MEDIA_KEYS_PER_REQUEST, type SignedUpload } from '@fernday/domain';
import DataLoader from 'dataloader';

import type { FileSystem } from '@/platform/fileSystem';
import type { FileTransfer } from '@/platform/fileTransfer';

import { callFunction } from './callFunction';
import type { FirebaseClients } from './firebaseClients';
import { requireByteCount, sendSignedUpload } from './signedUpload';

export interface MediaStore {
  /** Uploads the file at `path`. Keys are immutable, so an existing key counts as uploaded. */
  put(key: string, path: string, signal?: AbortSignal): Promise<void>;
  /**
   * Returns a URL that is valid for at most `ttlMs`. Rejects with `not-found` when `key` is missing
   * or not visible to the user.
   */
  getUrl(key: string, ttlMs: number): Promise<string>;
  /** Removes `key` unless a moment or profile refers to it. */
  remove(key: string): Promise<void>;
}

/** The images of one screen ask for URLs over several ticks, as each finishes its disk lookup. */
const BATCH_WINDOW_MS = 20;

const LOADER_OPTIONS = {
  cache: false,
  maxBatchSize: MAX_MEDIA_KEYS_PER_REQUEST,
  batchScheduleFn: (dispatchBatch: () => void): void => {
    setTimeout(dispatchBatch, BATCH_WINDOW_MS);
  },
};

export function createMediaStore(
  { functions }: FirebaseClients,
  { fileSystem, fileTransfer }: { fileSystem: FileSystem; fileTransfer: FileTransfer },
): MediaStore {
  /** Not batched: one refused key fails the whole call, and would block the uploads of other days. */
  async function signUpload(key: string, byteCount: number): Promise<SignedUpload> {
    const files = [{ key, byteCount }];
    const [upload] = (await callFunction(functions, 'createUploadUrls', { files })).uploads;
    if (!upload) {
      throw new AppError('unknown', `createUploadUrls returned no upload for key "${key}"`);
    }
    return upload;
  }

  const urlLoader = new DataLoader<{ key: string; ttlMs: number }, string | null>(
    async requests => {
      const keys = requests.map(request => request.key);
      const ttlMs = Math.min(...requests.map(request => request.ttlMs));
      const { urls } = await callFunction(functions, 'getMediaUrls', { keys, ttlMs });
      return urls;
    },
    LOADER_OPTIONS,
  );

  const removalLoader = new DataLoader<string, void>(async keys => {
    await callFunction(functions, 'removeMedia', { keys: [...keys] });
    return keys.map(() => undefined);
  }, LOADER_OPTIONS);

  return {
    async put(key, path, signal) {
      const upload = await signUpload(key, await requireByteCount(fileSystem, path));
      await sendSignedUpload(fileTransfer, upload, path, signal);
    },

    async getUrl(key, ttlMs) {
      const url = await urlLoader.load({ key, ttlMs });
      if (url === null) {
        throw new AppError('not-found', `The key "${key}" is missing or not visible`);
      }
      return url;
    },

    remove: key => removalLoader.load(key),
  };
}
