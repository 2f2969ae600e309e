import {
  getMomentMediaKeys,
  type LocalDate,
  type MediaKeys,
  type MediaType,
} from '@fernday/domain';
import { zip } from 'es-toolkit/array/zip';
import { v4 as createUuid } from 'uuid';

import { getAccountDirectory } from '@/lib/storage/accountStorage';
import { createWriteLock } from '@/lib/tasks/writeLock';
import type { FileSystem } from '@/platform/fileSystem';

import type { LocalMedia } from './pendingChangeFormat';

/** Matches an original or compressed file, with its date, capture id and extension. */
const MEDIA_PATH_REGEX = /\/([\d-]+)_([\w-]+)(?:\.original)?\.(jpg|mp4)$/;

interface MediaPaths {
  originalPath: string;
  mediaPath: string;
  thumbPath: string;
}

/** The files of pending and unsaved captures. Paths derive from keys, so none is ever stored. */
export interface OutboxFiles {
  /** Returns keys that have never been used, since an object in the media store is immutable. */
  createKeys(localDate: LocalDate, mediaType: MediaType): MediaKeys;
  getPaths(keys: MediaKeys): MediaPaths;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Copies each file of `sourceKeys` that exists. A removal requested meanwhile waits for all. */
  copyMedia(sourceKeys: MediaKeys, destinationKeys: MediaKeys): Promise<void>;
  removeMedia(keys: MediaKeys): Promise<void>;
  /** Removes every file that does not belong to `usedMedia`. */
  removeOtherFiles(usedMedia: MediaKeys[]): Promise<void>;
  /** Rebuilds the captures of `localDate` from the names of their files. */
  findMedia(localDate: LocalDate): Promise<LocalMedia[]>;
  close(): Promise<void>;
}

export function createOutboxFiles(fileSystem: FileSystem, ownerId: string): OutboxFiles {
  const directory = `${getAccountDirectory(fileSystem, ownerId, 'outbox')}/captures`;
  const lock = createWriteLock();

  /** Maps `moments/<ownerId>/<localDate>/<fileName>` to `<localDate>_<fileName>`. */
  function getPath(key: string): string {
    return `${directory}/${key.split('/').slice(-2).join('_')}`;
  }

  function getPaths({ mediaKey, thumbKey }: MediaKeys): MediaPaths {
    return {
      originalPath: getPath(mediaKey).replace(/\.(\w+)$/, '.original.$1'),
      mediaPath: getPath(mediaKey),
      thumbPath: getPath(thumbKey),
    };
  }

  async function listPaths(): Promise<string[]> {
    return (await fileSystem.listFiles(directory)).map(({ name }) => `${directory}/${name}`);
  }

  function removePaths(paths: string[]): Promise<void> {
    return lock.runExclusive(async () => {
      await Promise.all(paths.map(path => fileSystem.removePath(path)));
    });
  }

  return {
    createKeys: (localDate, mediaType) =>
      getMomentMediaKeys({ ownerId, localDate, mediaType, captureId: createUuid() }),
    getPaths,
    close: lock.close,
    moveFile: (...paths) => lock.runExclusive(() => fileSystem.moveFile(...paths)),
    copyFile: (...paths) => lock.runExclusive(() => fileSystem.copyFile(...paths)),
    removeMedia: keys => removePaths(Object.values(getPaths(keys))),

    async removeOtherFiles(usedMedia) {
      const usedPaths = new Set(usedMedia.flatMap(keys => Object.values(getPaths(keys))));
      await removePaths((await listPaths()).filter(path => !usedPaths.has(path)));
    },

    copyMedia: (sourceKeys, destinationKeys) =>
      lock.runExclusive(async () => {
        const sourcePaths = Object.values(getPaths(sourceKeys));
        const destinationPaths = Object.values(getPaths(destinationKeys));
        for (const [sourcePath, destinationPath] of zip(sourcePaths, destinationPaths)) {
          if (await fileSystem.getByteCount(sourcePath)) {
            await fileSystem.copyFile(sourcePath, destinationPath);
          }
        }
      }),

    async findMedia(localDate) {
      const paths = await listPaths();
      const mediaByCaptureId = new Map<string, LocalMedia>();
      for (const path of paths) {
        const [, fileDate, captureId, extension] = MEDIA_PATH_REGEX.exec(path) ?? [];
        if (fileDate === localDate && captureId) {
          const mediaType = extension === 'mp4' ? 'video' : 'photo';
          const keys = getMomentMediaKeys({ ownerId, localDate, captureId, mediaType });
          const stage = paths.includes(getPaths(keys).mediaPath) ? 'compressed' : 'captured';
          mediaByCaptureId.set(captureId, { ...keys, mediaType, thumbHash: '', stage });
        }
      }
      return [...mediaByCaptureId.values()];
    },
  };
}
