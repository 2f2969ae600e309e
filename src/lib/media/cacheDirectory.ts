import { sumBy } from 'es-toolkit/math/sumBy';

import { createWriteLock } from '@/lib/tasks/writeLock';
import type { FileInfo, FileSystem } from '@/platform/fileSystem';

/** Eviction stops below the cap, so that the next download does not start another one. */
const EVICTION_TARGET_RATIO = 0.8;

/** A flat directory with one file for each media key, and a cap on their total size. */
export interface CacheDirectory {
  getFilePath(key: string): string;
  /** Returns true when the file of `key` has been found or inserted since the app started. */
  isFileKnown(key: string): boolean;
  /** Checks the disk, and marks an existing file as recently used. */
  hasFile(key: string): Promise<boolean>;
  /** Makes `sourcePath` the file of `key`, evicting others if necessary. */
  insertFile(key: string, sourcePath: string): Promise<void>;
  removeMatchingFiles(matchesKey: (key: string) => boolean): Promise<void>;
  close(): Promise<void>;
}

/** Media keys contain no "_", so distinct keys get distinct names. */
function getFileName(key: string): string {
  return key.replaceAll('/', '_');
}

function getKey({ name }: FileInfo): string {
  return name.replaceAll('_', '/');
}

export function createCacheDirectory(
  fileSystem: FileSystem,
  directory: string,
  maxByteCount: number,
): CacheDirectory {
  /** The files used since the app started, least recently used first. */
  const usedFileNames = new Set<string>();
  const lock = createWriteLock();
  /** Unknown until the first new file, so that startup never lists the directory. */
  let totalByteCount: number | null = null;

  const getFilePath = (key: string): string => `${directory}/${getFileName(key)}`;

  function markAsUsed(key: string): void {
    usedFileNames.delete(getFileName(key));
    usedFileNames.add(getFileName(key));
  }

  function removeFile({ name }: FileInfo): Promise<void> {
    usedFileNames.delete(name);
    return fileSystem.removePath(`${directory}/${name}`);
  }

  /** Evicts files unused since startup, oldest first, then the least recently used. */
  async function evictFiles(newFileName: string): Promise<void> {
    const files = await fileSystem.listFiles(directory);
    const useIndexes = new Map([...usedFileNames].map((name, index) => [name, index]));
    const getUseIndex = (file: FileInfo): number => useIndexes.get(file.name) ?? -1;
    files.sort(
      (first, second) =>
        getUseIndex(first) - getUseIndex(second) || first.modifiedAt - second.modifiedAt,
    );
    totalByteCount = sumBy(files, file => file.byteCount);
    for (const file of files.filter(({ name }) => name !== newFileName)) {
      if (totalByteCount <= maxByteCount * EVICTION_TARGET_RATIO) {
        break;
      }
      await removeFile(file);
      totalByteCount -= file.byteCount;
    }
  }

  return {
    getFilePath,
    close: lock.close,
    isFileKnown: key => usedFileNames.has(getFileName(key)),

    async hasFile(key) {
      // The operating system can clear the directory while the app runs.
      if (await fileSystem.getByteCount(getFilePath(key))) {
        markAsUsed(key);
        return true;
      }
      usedFileNames.delete(getFileName(key));
      return false;
    },

    insertFile: (key, sourcePath) =>
      lock.runExclusive(async () => {
        await fileSystem.moveFile(sourcePath, getFilePath(key));
        totalByteCount =
          totalByteCount === null
            ? sumBy(await fileSystem.listFiles(directory), file => file.byteCount)
            : totalByteCount + ((await fileSystem.getByteCount(getFilePath(key))) ?? 0);
        if (totalByteCount > maxByteCount) {
          await evictFiles(getFileName(key));
        }
        markAsUsed(key);
      }),

    removeMatchingFiles: matchesKey =>
      lock.runExclusive(async () => {
        const files = await fileSystem.listFiles(directory);
        totalByteCount = null;
        await Promise.all(files.filter(file => matchesKey(getKey(file))).map(removeFile));
      }),
  };
}
