import { AppError } from '@fernday/domain';
import { fromByteArray, toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';

import type { FileSystem } from '@/platform/fileSystem';

import { getParentDirectory, toFileUri } from './filePaths';

const { fs } = BlobUtil;

/** No library has an error code for a full disk, so a failure below this much space counts as one. */
const MIN_FREE_BYTES = 50_000_000;

async function getFreeByteCount(): Promise<number> {
  const diskUsage = await fs.df();
  return Number(diskUsage.free ?? diskUsage.internal_free);
}

export async function isStorageFull(): Promise<boolean> {
  return (await getFreeByteCount()) < MIN_FREE_BYTES;
}

/** Returns the error of a failed write, with the reason `storage-full` when the disk is full. */
export async function classifyWriteError(error: unknown): Promise<unknown> {
  return (await isStorageFull())
    ? new AppError('storage-full', `A write failed below ${MIN_FREE_BYTES} free bytes: ${error}`)
    : error;
}

async function createDirectory(directory: string): Promise<void> {
  try {
    await fs.mkdir(directory);
  } catch (error) {
    // mkdir also rejects when the directory exists.
    if (!(await fs.isDir(directory))) {
      throw error;
    }
  }
}

async function removePath(path: string): Promise<void> {
  try {
    await fs.unlink(path);
  } catch (error) {
    // On Android, unlink also rejects when the path does not exist.
    if (await fs.exists(path)) {
      throw error;
    }
  }
}

/** Runs `write` on an unoccupied `path`: iOS refuses to copy or move onto an existing file. */
export async function replacePath(path: string, write: () => Promise<unknown>): Promise<void> {
  try {
    await createDirectory(getParentDirectory(path));
    await removePath(path);
    await write();
  } catch (error) {
    throw await classifyWriteError(error);
  }
}

export async function assertFileExists(path: string): Promise<void> {
  if (!(await fs.exists(path))) {
    throw new AppError('media-missing', `There is no file at "${path}"`);
  }
}

/** Decodes `base64` into a new file in the cache directory and returns its path. */
export async function writeTemporaryFile(base64: string, extension: string): Promise<string> {
  const path = `${fs.dirs.CacheDir}/${createUuid()}.${extension}`;
  await replacePath(path, () => fs.writeFile(path, base64, 'base64'));
  return path;
}

/** Copies the content at an Android `content:` URI. A failure can leave a partial file. */
export function copyContentUri(uri: string, destinationPath: string): Promise<void> {
  return replacePath(destinationPath, () => fs.cp(uri, destinationPath));
}

/** Lists the files and directories in the system's temporary directory, which libraries share. */
export async function listTemporaryPaths(): Promise<string[]> {
  const directory =
    Platform.OS === 'ios' ? `${getParentDirectory(fs.dirs.DocumentDir)}/tmp` : fs.dirs.CacheDir;
  const names = await fs.ls(directory);
  return names.map(name => `${directory}/${name}`);
}

export const fileSystem: FileSystem = {
  documentDirectory: fs.dirs.DocumentDir,
  cacheDirectory: fs.dirs.CacheDir,

  getUri: toFileUri,

  getByteCount: async path => ((await fs.exists(path)) ? (await fs.stat(path)).size : null),

  getFreeByteCount,

  async listFiles(directory) {
    const entries = (await fs.isDir(directory)) ? await fs.lstat(directory) : [];
    // Unlike stat, lstat returns its numbers as strings.
    return entries
      .filter(entry => entry.type === 'file')
      .map(entry => ({
        name: entry.filename,
        byteCount: Number(entry.size),
        modifiedAt: Number(entry.lastModified),
      }));
  },

  readText: path => fs.readFile(path, 'utf8'),

  writeText: (path, text) => replacePath(path, () => fs.writeFile(path, text, 'utf8')),

  readBytes: async path => toByteArray(await fs.readFile(path, 'base64')),

  // The library reads a range only into another file.
  async readByteRange(path, offset, byteCount) {
    // On iOS, slice requests a negative length for an offset beyond the end of the file.
    if (offset >= (await fs.stat(path)).size) {
      return new Uint8Array();
    }
    const slicePath = `${fs.dirs.CacheDir}/${createUuid()}.part`;
    try {
      await replacePath(slicePath, () => fs.slice(path, slicePath, offset, offset + byteCount));
      return await fileSystem.readBytes(slicePath);
    } finally {
      await removePath(slicePath);
    }
  },

  writeBytes: (path, bytes) =>
    replacePath(path, () => fs.writeFile(path, fromByteArray(bytes), 'base64')),

  async appendFile(sourcePath, destinationPath) {
    const initialByteCount = (await fileSystem.getByteCount(destinationPath)) ?? 0;
    const expectedByteCount = initialByteCount + (await fs.stat(sourcePath)).size;
    try {
      await fs.appendFile(destinationPath, sourcePath, 'uri');
      // On iOS, appendFile ignores a failed write.
      const { size } = await fs.stat(destinationPath);
      if (size !== expectedByteCount) {
        throw new Error(
          `Expected ${expectedByteCount} bytes at "${destinationPath}", found ${size}`,
        );
      }
    } catch (error) {
      const writeError = await classifyWriteError(error);
      // The file can have a gap, so it must not be continued.
      await removePath(destinationPath);
      throw writeError;
    }
  },

  async copyFile(sourcePath, destinationPath) {
    await assertFileExists(sourcePath);
    await replacePath(destinationPath, () => fs.cp(sourcePath, destinationPath));
  },

  async moveFile(sourcePath, destinationPath) {
    await assertFileExists(sourcePath);
    await replacePath(destinationPath, () => fs.mv(sourcePath, destinationPath));
  },

  removePath,

  // On Android the manifest excludes every file.
  async excludeFromBackups(directory) {
    if (Platform.OS === 'ios') {
      await createDirectory(directory);
      await BlobUtil.ios.excludeFromBackupKey(directory);
    }
  },
};
