import { AppError } from '@fernday/domain';
import { type DBSchema, openDB } from 'idb';

import type { FileSystem } from '@/platform/fileSystem';

import type { Device } from '../phone/device';

interface StoredFile {
  path: string;
  blob: Blob;
  modifiedAt: number;
}

interface FileDatabase extends DBSchema {
  files: { key: string; value: StoredFile };
}

/** Adds the binary access that native modules have and the app does not. */
export interface BlobFileSystem extends FileSystem {
  readBlob(path: string): Promise<Blob>;
  writeBlob(path: string, blob: Blob): Promise<void>;
  /** Writes `blob` under a new name and returns its path. */
  writeTemporaryFile(blob: Blob, extension: string): Promise<string>;
  listFilesRecursively(directory: string): Promise<StoredFile[]>;
}

function getDirectoryRange(directory: string): IDBKeyRange {
  return IDBKeyRange.bound(`${directory}/`, `${directory}/\uffff`);
}

/** Opens a file system in IndexedDB, so files survive a page reload as they survive a restart. */
export async function openFileSystem({ settings }: Device): Promise<BlobFileSystem> {
  const database = await openDB<FileDatabase>('file-system', 1, {
    upgrade: newDatabase => newDatabase.createObjectStore('files', { keyPath: 'path' }),
  });
  const objectUrlsByPath = new Map<string, string>();

  async function readBlob(path: string): Promise<Blob> {
    const file = await database.get('files', path);
    if (!file) {
      throw new Error(`There is no file at path "${path}"`);
    }
    return file.blob;
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    if (settings.getState().isStorageFull) {
      throw new AppError('storage-full', `No space is left to write "${path}"`);
    }
    await database.put('files', { path, blob, modifiedAt: Date.now() });
    objectUrlsByPath.delete(path);
  }

  function listFilesRecursively(directory: string): Promise<StoredFile[]> {
    return database.getAll('files', getDirectoryRange(directory));
  }

  async function copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    await writeBlob(destinationPath, await readBlob(sourcePath));
  }

  return {
    documentDirectory: '/documents',
    cacheDirectory: '/cache',
    readBlob,
    writeBlob,
    listFilesRecursively,
    copyFile,

    async writeTemporaryFile(blob, extension) {
      const path = `/tmp/${crypto.randomUUID()}.${extension}`;
      await writeBlob(path, blob);
      return path;
    },

    async getUri(path) {
      const blob = await readBlob(path);
      const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(blob);
      objectUrlsByPath.set(path, objectUrl);
      return objectUrl;
    },

    getByteCount: async path => (await database.get('files', path))?.blob.size ?? null,

    async listFiles(directory) {
      const files = await listFilesRecursively(directory);
      return files
        .map(({ path, blob, modifiedAt }) => ({
          name: path.slice(directory.length + 1),
          byteCount: blob.size,
          modifiedAt,
        }))
        .filter(({ name }) => !name.includes('/'));
    },

    readText: async path => (await readBlob(path)).text(),

    writeText: (path, text) => writeBlob(path, new Blob([text])),

    async moveFile(sourcePath, destinationPath) {
      await copyFile(sourcePath, destinationPath);
      await database.delete('files', sourcePath);
    },

    async removePath(path) {
      await database.delete('files', path);
      await database.delete('files', getDirectoryRange(path));
    },
  };
}
