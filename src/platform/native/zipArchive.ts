import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { cancel, listContents, NO_COMPRESSION, unzip, zip } from 'react-native-zip-archive';

import type { ZipArchive } from '@/platform/zipArchive';

import { classifyWriteError, replacePath } from './fileSystem';

/** `cancel` stops every operation that the library has received, so it receives one at a time. */
const enqueueOperation = pLimit(1);

/** Android treats a backslash as a separator, and iOS as a part of the file name. */
function getOutputPath(outputDirectory: string, entryPath: string): string {
  const relativePath = Platform.OS === 'android' ? entryPath.replaceAll('\\', '/') : entryPath;
  return `${outputDirectory}/${relativePath}`;
}

export const zipArchive: ZipArchive = {
  async listEntries(archivePath) {
    const entries = await enqueueOperation(() => listContents(archivePath));
    return entries
      .filter(entry => !entry.isDirectory)
      .map(({ path, size, isEncrypted }) => ({ path, byteCount: size, isEncrypted }));
  },

  extractEntries: (archivePath, entryPaths, outputDirectory, signal) =>
    enqueueOperation(async () => {
      if (signal.aborted) {
        throw new Error(`The extraction from "${archivePath}" was aborted`);
      }
      // The library's own `signal` option rejects while the native side is still writing.
      signal.addEventListener('abort', cancel);
      try {
        await unzip(archivePath, outputDirectory, { entries: entryPaths });
        return entryPaths.map(entryPath => getOutputPath(outputDirectory, entryPath));
      } catch (error) {
        throw await classifyWriteError(error);
      } finally {
        signal.removeEventListener('abort', cancel);
      }
    }),

  extractArchive: (archivePath, outputDirectory) =>
    replacePath(outputDirectory, () => enqueueOperation(() => unzip(archivePath, outputDirectory))),

  // JPEG and MP4 data does not compress further.
  createArchive: (sourceDirectory, archivePath) =>
    replacePath(archivePath, () =>
      enqueueOperation(() => zip(sourceDirectory, archivePath, NO_COMPRESSION)),
    ),
};
