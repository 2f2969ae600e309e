import type { PickedFile } from '@/platform/pickedFile';

import type { FakeFileSystem } from './fakeFileSystem';

/** A picker with nothing queued is cancelled. */
function createSelectionQueue(fileSystem: FakeFileSystem) {
  const selections: Record<string, string>[] = [];

  return {
    /** Queues what the user selects when the picker next opens, as content by file name. */
    queueFiles: (contentsByName: Record<string, string>) => void selections.push(contentsByName),

    pickFiles: async (): Promise<PickedFile[]> =>
      Object.entries(selections.shift() ?? {}).map(([name, content]) => ({
        path: fileSystem.createTemporaryFile(content, name.split('.').at(-1)),
        name,
      })),
  };
}

export function createFakeDocumentPicker(fileSystem: FakeFileSystem) {
  const { queueFiles, pickFiles } = createSelectionQueue(fileSystem);
  return { queueFiles, pickArchives: jest.fn(pickFiles) };
}

export function createFakeImagePicker(fileSystem: FakeFileSystem) {
  const { queueFiles, pickFiles } = createSelectionQueue(fileSystem);
  return {
    queueFiles,
    pickMedia: jest.fn(pickFiles),
    pickPhoto: jest.fn(async (): Promise<string | null> =>
      fileSystem.createTemporaryFile('portrait', 'jpg'),
    ),
  };
}
