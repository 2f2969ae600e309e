import { BYTES_PER_GB } from '@fernday/domain';

import type { FileSystem } from '@/platform/fileSystem';

/** Every file holds text, and has one byte for each character. */
export interface FakeFileSystem extends FileSystem {
  /** Content by absolute path, oldest write first. */
  readonly files: Map<string, string>;
  /** Writes a file in /tmp, as a camera or an encoder does, and returns its path. */
  createTemporaryFile(content: string, extension?: string): string;
  /** Lists the files that a backup of the phone would contain. */
  listBackupPaths(): string[];
}

function toBytes(content: string): Uint8Array {
  return Uint8Array.from(content, character => character.charCodeAt(0));
}

function isWithinPath(path: string, ancestorPath: string): boolean {
  return path === ancestorPath || path.startsWith(`${ancestorPath}/`);
}

export function createFakeFileSystem(): FakeFileSystem {
  const files = new Map<string, string>();
  const backupExclusions = new Set<string>();
  let temporaryFileCount = 0;

  function readFile(path: string): string {
    const content = files.get(path);
    if (content === undefined) {
      throw new Error(`There is no file at path "${path}"`);
    }
    return content;
  }

  function writeFile(path: string, content: string): void {
    files.delete(path);
    files.set(path, content);
  }

  return {
    files,
    documentDirectory: '/documents',
    cacheDirectory: '/cache',
    getUri: path => `file://${path}`,
    getByteCount: async path => files.get(path)?.length ?? null,
    getFreeByteCount: async () => 64 * BYTES_PER_GB,
    readText: async path => readFile(path),
    writeText: async (path, text) => writeFile(path, text),
    readBytes: async path => toBytes(readFile(path)),
    readByteRange: async (path, offset, byteCount) =>
      toBytes(readFile(path).slice(offset, offset + byteCount)),
    writeBytes: async (path, bytes) =>
      writeFile(path, Array.from(bytes, byte => String.fromCharCode(byte)).join('')),
    appendFile: async (sourcePath, destinationPath) =>
      writeFile(destinationPath, (files.get(destinationPath) ?? '') + readFile(sourcePath)),
    copyFile: async (sourcePath, destinationPath) =>
      writeFile(destinationPath, readFile(sourcePath)),

    listFiles: async directory =>
      [...files]
        .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === directory)
        .map(([path, content], index) => ({
          name: path.slice(directory.length + 1),
          byteCount: content.length,
          modifiedAt: index,
        })),

    async moveFile(sourcePath, destinationPath) {
      const content = readFile(sourcePath);
      files.delete(sourcePath);
      writeFile(destinationPath, content);
    },

    async removePath(path) {
      [...files.keys()]
        .filter(filePath => isWithinPath(filePath, path))
        .forEach(filePath => files.delete(filePath));
      [...backupExclusions]
        .filter(directory => isWithinPath(directory, path))
        .forEach(directory => backupExclusions.delete(directory));
    },

    excludeFromBackups: async directory => void backupExclusions.add(directory),

    listBackupPaths: () =>
      [...files.keys()]
        .filter(path => isWithinPath(path, '/documents'))
        .filter(path => ![...backupExclusions].some(directory => isWithinPath(path, directory))),

    createTemporaryFile(content, extension = 'jpg') {
      temporaryFileCount += 1;
      const path = `/tmp/${temporaryFileCount}.${extension}`;
      writeFile(path, content);
      return path;
    },
  };
}
