import { createWriteLock } from '@/lib/tasks/writeLock';
import type { FileInfo, FileSystem } from '@/platform/fileSystem';

/** Eviction stops below the cap, so that the next download does not start another one. */
const EVICTION_TARGET_RATIO = 0.8;

/** A flat directory with one file for each media key, and a cap on their total size. */
export interface CacheDirectory {
  getFilePath(key: string): string;
  /** Returns the URI that `loadUri` last returned for `key`, unless its file has been removed. */
  getLoadedUri(key: string): string | undefined;
  /** Returns null when `key` has no file. */
  loadUri(key: string): Promise<string | null>;
  /** Makes `sourcePath` the file of `key`, evicting others if necessary, and returns its URI. */
  insertFile(key: string, sourcePath: string): Promise<string>;
  removeByPrefix(keyPrefix: string): Promise<void>;
  close(): Promise<void>;
}

/** Media keys contain no "_", so distinct keys get distinct names. */
function getFileName(key: string): string {
  return key.replaceAll('/', '_');
}

function sumByteCounts(files: FileInfo[]): number {
  return files.reduce((sum, file) => sum + file.byteCount, 0);
}

export function createCacheDirectory(
  fileSystem: FileSystem,
  directory: string,
  maxByteCount: number,
): CacheDirectory {
  /** The files used since the app started, by name, least recently used first. */
  const uris = new Map<string, string>();
  const lock = createWriteLock();
  /** Unknown until the first new file, so that startup never lists the directory. */
  let totalByteCount: number | null = null;

  const getFilePath = (key: string): string => `${directory}/${getFileName(key)}`;

  async function markAsUsed(key: string): Promise<string> {
    const fileName = getFileName(key);
    const uri = uris.get(fileName) ?? (await fileSystem.getUri(getFilePath(key)));
    uris.delete(fileName);
    uris.set(fileName, uri);
    return uri;
  }

  function removeFile({ name }: FileInfo): Promise<void> {
    uris.delete(name);
    return fileSystem.removePath(`${directory}/${name}`);
  }

  /** Evicts files unused since startup, oldest first, then the least recently used. */
  async function evictFiles(newFileName: string): Promise<void> {
    const files = await fileSystem.listFiles(directory);
    const useIndexes = new Map([...uris.keys()].map((name, index) => [name, index]));
    const getUseIndex = (file: FileInfo): number => useIndexes.get(file.name) ?? -1;
    files.sort((a, b) => getUseIndex(a) - getUseIndex(b) || a.modifiedAt - b.modifiedAt);
    totalByteCount = sumByteCounts(files);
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
    getLoadedUri: key => uris.get(getFileName(key)),

    async loadUri(key) {
      // The operating system can clear the directory while the app runs.
      if (await fileSystem.getByteCount(getFilePath(key))) {
        return markAsUsed(key);
      }
      uris.delete(getFileName(key));
      return null;
    },

    insertFile: (key, sourcePath) =>
      lock.runExclusive(async () => {
        await fileSystem.moveFile(sourcePath, getFilePath(key));
        totalByteCount =
          totalByteCount === null
            ? sumByteCounts(await fileSystem.listFiles(directory))
            : totalByteCount + ((await fileSystem.getByteCount(getFilePath(key))) ?? 0);
        if (totalByteCount > maxByteCount) {
          await evictFiles(getFileName(key));
        }
        return markAsUsed(key);
      }),

    removeByPrefix: keyPrefix =>
      lock.runExclusive(async () => {
        const files = await fileSystem.listFiles(directory);
        const namePrefix = getFileName(keyPrefix);
        totalByteCount = null;
        await Promise.all(files.filter(({ name }) => name.startsWith(namePrefix)).map(removeFile));
      }),
  };
}
