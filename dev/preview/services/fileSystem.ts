import { AppError, BYTES_PER_GB } from '@fernday/domain';
import { type DBSchema, openDB } from 'idb';

import type { FileSystem } from '@/platform/fileSystem';

import type { Device } from '../phone/device';

/** Fails to load in an image or a video, as the URI of a missing file does on a phone. */
const EMPTY_FILE_URL = 'data:,';

const FREE_BYTE_COUNT = 64 * BYTES_PER_GB;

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
  // `getUri` is synchronous, so every file has its URL in advance.
  const objectUrlsByPath = new Map(
    (await database.getAll('files')).map(({ path, blob }) => [path, URL.createObjectURL(blob)]),
  );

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
    objectUrlsByPath.set(path, URL.createObjectURL(blob));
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

    getUri: path => objectUrlsByPath.get(path) ?? EMPTY_FILE_URL,

    getByteCount: async path => (await database.get('files', path))?.blob.size ?? null,

    getFreeByteCount: async () => (settings.getState().isStorageFull ? 0 : FREE_BYTE_COUNT),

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

    readBytes: async path => new Uint8Array(await (await readBlob(path)).arrayBuffer()),

    async readByteRange(path, offset, byteCount) {
      const blob = await readBlob(path);
      return new Uint8Array(await blob.slice(offset, offset + byteCount).arrayBuffer());
    },

    writeBytes: (path, bytes) => writeBlob(path, new Blob([new Uint8Array(bytes)])),

    async appendFile(sourcePath, destinationPath) {
      const destination = await database.get('files', destinationPath);
      await writeBlob(
        destinationPath,
        new Blob([destination?.blob ?? '', await readBlob(sourcePath)]),
      );
    },

    async moveFile(sourcePath, destinationPath) {
      await copyFile(sourcePath, destinationPath);
      await database.delete('files', sourcePath);
    },

    async removePath(path) {
      await database.delete('files', path);
      await database.delete('files', getDirectoryRange(path));
    },

    async excludeFromBackups() {},
  };
}
