import type { ZipArchive } from '@/platform/zipArchive';

import type { FakeFileSystem } from './fakeFileSystem';

/** An archive is a JSON object of file contents by relative path. */
export function createFakeZipArchive(fileSystem: FakeFileSystem): ZipArchive {
  return {
    async extractArchive(archivePath, outputDirectory) {
      const files: Record<string, string> = JSON.parse(await fileSystem.readText(archivePath));
      for (const [path, content] of Object.entries(files)) {
        await fileSystem.writeText(`${outputDirectory}/${path}`, content);
      }
    },

    async createArchive(sourceDirectory, archivePath) {
      const files = [...fileSystem.files]
        .filter(([path]) => path.startsWith(`${sourceDirectory}/`))
        .map(([path, content]) => [path.slice(sourceDirectory.length + 1), content]);
      await fileSystem.writeText(archivePath, JSON.stringify(Object.fromEntries(files)));
    },
  };
}
