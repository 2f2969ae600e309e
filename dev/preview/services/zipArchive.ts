import { unzipSync, zipSync } from 'fflate';

import type { ZipArchive, ZipEntry } from '@/platform/zipArchive';

import type { BlobFileSystem } from './fileSystem';

/** fflate does not report encryption, so this reads bit 0 of the first entry's flags. */
function isFirstEntryEncrypted(archive: Uint8Array): boolean {
  const flagsOffset = 6;
  return (archive[flagsOffset] ?? 0) % 2 === 1;
}

export function createZipArchive(fileSystem: BlobFileSystem): ZipArchive {
  async function extractMatches(
    archivePath: string,
    outputDirectory: string,
    isMatch: (name: string) => boolean,
  ): Promise<void> {
    const archive = await fileSystem.readBytes(archivePath);
    const entries = unzipSync(archive, { filter: ({ name }) => isMatch(name) });
    for (const [name, bytes] of Object.entries(entries)) {
      await fileSystem.writeBytes(`${outputDirectory}/${name}`, bytes);
    }
  }

  return {
    async listEntries(archivePath) {
      const archive = await fileSystem.readBytes(archivePath);
      const isEncrypted = isFirstEntryEncrypted(archive);
      const entries: ZipEntry[] = [];
      unzipSync(archive, {
        filter({ name, originalSize }) {
          entries.push({ path: name, byteCount: originalSize, isEncrypted });
          return false;
        },
      });
      return entries.filter(({ path }) => !path.endsWith('/'));
    },

    async extractEntries(archivePath, entryPaths, outputDirectory) {
      await extractMatches(archivePath, outputDirectory, name => entryPaths.includes(name));
      return entryPaths.map(entryPath => `${outputDirectory}/${entryPath}`);
    },

    extractArchive: (archivePath, outputDirectory) =>
      extractMatches(archivePath, outputDirectory, name => !name.endsWith('/')),

    async createArchive(sourceDirectory, archivePath) {
      const entries: Record<string, Uint8Array> = {};
      for (const { path } of await fileSystem.listFilesRecursively(sourceDirectory)) {
        entries[path.slice(sourceDirectory.length + 1)] = await fileSystem.readBytes(path);
      }
      await fileSystem.writeBlob(archivePath, new Blob([zipSync(entries, { level: 0 })]));
    },
  };
}
