import type { PickedFile } from '@/platform/pickedFile';

import type { FakeFileSystem } from './fakeFileSystem';

/** A picker with nothing queued is cancelled. */
function createFakePicker(fileSystem: FakeFileSystem) {
  const selections: Record<string, string>[] = [];
  const copies: PickedFile[] = [];

  return {
    /** Queues what the user selects when the picker next opens, as content by file name. */
    queueFiles: (contentsByName: Record<string, string>) => void selections.push(contentsByName),

    async pickFiles(): Promise<PickedFile[]> {
      const files = Object.entries(selections.shift() ?? {}).map(([name, content]) => ({
        path: fileSystem.createTemporaryFile(content, name.split('.').at(-1)),
        name,
      }));
      copies.push(...files);
      return files;
    },

    removeTemporaryFiles: async () => copies.forEach(({ path }) => fileSystem.files.delete(path)),
  };
}

export function createFakeDocumentPicker(fileSystem: FakeFileSystem) {
  const { pickFiles, ...picker } = createFakePicker(fileSystem);
  return { ...picker, pickArchives: jest.fn(pickFiles) };
}

export function createFakeImagePicker(fileSystem: FakeFileSystem) {
  const { pickFiles, ...picker } = createFakePicker(fileSystem);
  return {
    ...picker,
    pickMedia: jest.fn(pickFiles),
    pickPhoto: jest.fn(async (): Promise<string | null> =>
      fileSystem.createTemporaryFile('portrait', 'jpg'),
    ),
  };
}
