import { unzipSync, zipSync } from 'fflate';

import type { ZipArchive } from '@/platform/zipArchive';

import type { BlobFileSystem } from './fileSystem';

export function createZipArchive(fileSystem: BlobFileSystem): ZipArchive {
  const readBytes = async (blob: Blob): Promise<Uint8Array> =>
    new Uint8Array(await blob.arrayBuffer());

  return {
    async extractArchive(archivePath, outputDirectory) {
      const archive = await readBytes(await fileSystem.readBlob(archivePath));
      const entries = unzipSync(archive, { filter: ({ name }) => !name.endsWith('/') });
      for (const [name, bytes] of Object.entries(entries)) {
        await fileSystem.writeBlob(`${outputDirectory}/${name}`, new Blob([bytes]));
      }
    },

    async createArchive(sourceDirectory, archivePath) {
      const entries: Record<string, Uint8Array> = {};
      for (const { path, blob } of await fileSystem.listFilesRecursively(sourceDirectory)) {
        entries[path.slice(sourceDirectory.length + 1)] = await readBytes(blob);
      }
      await fileSystem.writeBlob(archivePath, new Blob([zipSync(entries, { level: 0 })]));
    },
  };
}
