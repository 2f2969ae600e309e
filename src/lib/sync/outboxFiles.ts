import { getMomentMediaKeys, type LocalDate, type MediaKeys } from '@fernday/domain';

import { getAccountDirectory } from '@/lib/storage/accountStorage';
import { createWriteLock } from '@/lib/tasks/writeLock';
import type { FileSystem } from '@/platform/fileSystem';

import type { LocalMedia } from './pendingChange';

const ORIGINAL_NAME_REGEX = /^(.+)_(.+)\.original\.(jpg|mp4)$/;

interface MediaPaths {
  originalPath: string;
  mediaPath: string;
  thumbPath: string;
}

/** The files of pending and rejected captures. Paths derive from keys, so none is ever stored. */
export interface OutboxFiles {
  getPaths(keys: MediaKeys): MediaPaths;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  removeMedia(keys: MediaKeys): Promise<void>;
  /** Removes every file that does not belong to `usedMedia`. */
  removeUnusedFiles(usedMedia: MediaKeys[]): Promise<void>;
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

  function removePaths(paths: string[]): Promise<void> {
    return lock.runExclusive(async () => {
      await Promise.all(paths.map(path => fileSystem.removePath(path)));
    });
  }

  return {
    getPaths,
    close: lock.close,
    moveFile: (...paths) => lock.runExclusive(() => fileSystem.moveFile(...paths)),
    copyFile: (...paths) => lock.runExclusive(() => fileSystem.copyFile(...paths)),
    removeMedia: keys => removePaths(Object.values(getPaths(keys))),

    async removeUnusedFiles(usedMedia) {
      const usedPaths = new Set(usedMedia.flatMap(keys => Object.values(getPaths(keys))));
      const paths = (await fileSystem.listFiles(directory)).map(
        ({ name }) => `${directory}/${name}`,
      );
      await removePaths(paths.filter(path => !usedPaths.has(path)));
    },

    async findMedia(localDate) {
      return (await fileSystem.listFiles(directory)).flatMap(({ name }) => {
        const [, fileDate, captureId, extension] = ORIGINAL_NAME_REGEX.exec(name) ?? [];
        if (fileDate !== localDate || !captureId) {
          return [];
        }
        const mediaType = extension === 'mp4' ? 'video' : 'photo';
        const keys = getMomentMediaKeys({ ownerId, localDate, captureId, mediaType });
        return { ...keys, mediaType, thumbHash: '', isCompressed: false };
      });
    },
  };
}
