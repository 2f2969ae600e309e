import { createFakeFileSystem } from '@/testing/fakeFileSystem';

import { createDocumentPicker } from './createDocumentPicker';

const UNAVAILABLE_URI = 'content://drive/unavailable';

function setUpPicker(documents: { uri: string; name: string; size: number }[]) {
  const fileSystem = { ...createFakeFileSystem(), getFreeByteCount: async () => 1_000 };
  const keepLocalCopy = jest.fn(async ({ files: [{ uri, fileName }] }) => {
    if (uri === UNAVAILABLE_URI) {
      return [{ status: 'error', copyError: 'No data was copied' }];
    }
    await fileSystem.writeText(`/cache/copy/${fileName}`, uri);
    return [{ status: 'success', localUri: `file:///cache/copy/${fileName}` }];
  });
  const picker = createDocumentPicker({
    pickDocuments: async () => documents,
    keepLocalCopy,
    classifyWriteError: async error => error,
    fileSystem,
  });
  return { picker, fileSystem, keepLocalCopy };
}

it('gives two documents with one name separate copies', async () => {
  const { picker, fileSystem } = setUpPicker([
    { uri: 'content://drive/1', name: 'export.zip', size: 100 },
    { uri: 'content://drive/2', name: 'export.zip', size: 100 },
  ]);

  const files = await picker.pickArchives();

  expect(files.map(({ name, path }) => [name, fileSystem.files.get(path)])).toEqual([
    ['export.zip', 'content://drive/1'],
    ['export.zip', 'content://drive/2'],
  ]);
});

it('refuses documents that cannot all fit before it copies any', async () => {
  const { picker, keepLocalCopy } = setUpPicker([
    { uri: 'content://drive/1', name: 'part-1.zip', size: 600 },
    { uri: 'content://drive/2', name: 'part-2.zip', size: 600 },
  ]);

  await expect(picker.pickArchives()).rejects.toMatchObject({ reason: 'storage-full' });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

it('needs no space for a document that iOS has copied', async () => {
  const { picker } = setUpPicker([
    { uri: 'file:///tmp/export.zip', name: 'export.zip', size: 5_000 },
  ]);

  expect(await picker.pickArchives()).toHaveLength(1);
});

it('removes the earlier copies when one fails', async () => {
  const { picker, fileSystem } = setUpPicker([
    { uri: 'content://drive/1', name: 'part-1.zip', size: 100 },
    { uri: UNAVAILABLE_URI, name: 'part-2.zip', size: 100 },
  ]);

  await expect(picker.pickArchives()).rejects.toMatchObject({ reason: 'import-file-missing' });
  expect(fileSystem.files.size).toBe(0);
});
