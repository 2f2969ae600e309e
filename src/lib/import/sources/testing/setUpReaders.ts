import { createFakeClock } from '@/testing/fakeClock';
import { createFakeFileSystem } from '@/testing/fakeFileSystem';
import { createFakeMediaProcessor } from '@/testing/fakeMediaProcessor';
import { buildFakeArchive, createFakeZipArchive } from '@/testing/fakeZipArchive';
import { TEST_TIME } from '@/testing/momentFactory';

import { readArchives } from '../readArchives';
import { readLibraryFiles } from '../readLibraryFiles';
import type { SourceContents } from '../sourceTypes';
import type { ArchiveFiles } from './archiveBuilders';

export const PHONE_TIME_ZONE = 'America/New_York';

export function setUpReaders() {
  const fileSystem = createFakeFileSystem();
  const services = {
    clock: createFakeClock(TEST_TIME, PHONE_TIME_ZONE),
    fileSystem,
    mediaProcessor: createFakeMediaProcessor(fileSystem),
    zipArchive: createFakeZipArchive(fileSystem),
  };
  const controller = new AbortController();
  const options = { timeZone: PHONE_TIME_ZONE, signal: controller.signal, onProgress: jest.fn() };

  function createPickedFile(name: string, content: string) {
    return { name, path: fileSystem.createTemporaryFile(content, name.split('.').at(-1)) };
  }

  return {
    services,
    options,
    controller,
    createPickedFile,

    readArchives: (...archives: ArchiveFiles[]) =>
      readArchives(
        services,
        archives.map(files => createPickedFile('export.zip', buildFakeArchive(files))),
        options,
      ),

    readLibrary: (contentsByName: Record<string, string>) =>
      readLibraryFiles(
        services,
        Object.entries(contentsByName).map(([name, content]) => createPickedFile(name, content)),
        options,
      ),
  };
}

export function listDates({ days }: SourceContents) {
  return days.map(day => day.localDate);
}

export function listCandidates({ days }: SourceContents) {
  return days.flatMap(day => day.candidates);
}

export function listEntryPaths(contents: SourceContents) {
  return listCandidates(contents).map(candidate => candidate.location.entryPath);
}
