import type { ZipArchive } from '@/platform/zipArchive';

import type { FakeFileSystem } from './fakeFileSystem';

/** The content of an entry whose extraction fails. */
export const CORRUPT_ENTRY = '<corrupt>';

/** An archive is a JSON object of file contents by relative path. */
export function buildFakeArchive(files: Record<string, unknown>): string {
  return JSON.stringify(files);
}

export function createFakeZipArchive(fileSystem: FakeFileSystem): ZipArchive {
  async function readFiles(archivePath: string): Promise<Record<string, string>> {
    return JSON.parse(await fileSystem.readText(archivePath));
  }

  return {
    listEntries: async archivePath =>
      Object.entries(await readFiles(archivePath)).map(([path, content]) => ({
        path,
        byteCount: content.length,
        isEncrypted: false,
      })),

    async extractEntries(archivePath, entryPaths, outputDirectory) {
      const files = await readFiles(archivePath);
      for (const path of entryPaths) {
        const content = files[path];
        if (content === undefined || content === CORRUPT_ENTRY) {
          throw new Error(`The entry "${path}" cannot be extracted`);
        }
        await fileSystem.writeText(`${outputDirectory}/${path}`, content);
      }
      return entryPaths.map(path => `${outputDirectory}/${path}`);
    },

    async extractArchive(archivePath, outputDirectory) {
      for (const [path, content] of Object.entries(await readFiles(archivePath))) {
        await fileSystem.writeText(`${outputDirectory}/${path}`, content);
      }
    },

    async createArchive(sourceDirectory, archivePath) {
      const files = [...fileSystem.files]
        .filter(([path]) => path.startsWith(`${sourceDirectory}/`))
        .map(([path, content]) => [path.slice(sourceDirectory.length + 1), content]);
      await fileSystem.writeText(archivePath, buildFakeArchive(Object.fromEntries(files)));
    },
  };
}
