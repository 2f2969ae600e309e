import { AppError } from '@fernday/domain';

import { createFakeFileSystem } from '@/testing/fakeFileSystem';
import { flushPromises } from '@/testing/flushPromises';
import { neverSettle } from '@/testing/neverSettle';

import { createDocumentPicker } from './createDocumentPicker';

const UNAVAILABLE_URI = 'content://drive/unavailable';
const INBOX_DIRECTORY = '/tmp/app.fernday-Inbox';
const CAPTURE_PATH = '/tmp/capture.jpg';
const { signal } = new AbortController();

function setUpPicker(documents: { uri: string; name: string; size?: number; type?: string }[]) {
  const fileSystem = { ...createFakeFileSystem(), getFreeByteCount: async () => 1_000 };
  const pickDocuments = jest.fn(async () => documents);
  const copyContentUri = jest.fn(async (uri, path) => {
    await fileSystem.writeText(path, uri);
    if (uri === UNAVAILABLE_URI) {
      throw new Error('The stream ended early');
    }
  });
  const picker = createDocumentPicker({
    pickDocuments,
    copyContentUri,
    listTemporaryPaths: async () => [INBOX_DIRECTORY, CAPTURE_PATH],
    fileSystem,
  });
  return { picker, fileSystem, pickDocuments, copyContentUri };
}

describe('pickArchives', () => {
  it('gives two documents with one name separate copies', async () => {
    const { picker, fileSystem } = setUpPicker([
      { uri: 'content://drive/1', name: 'export.zip' },
      { uri: 'content://drive/2', name: 'export.zip' },
    ]);

    const files = await picker.pickArchives(signal);

    expect(files.map(({ name, path }) => [name, fileSystem.files.get(path)])).toEqual([
      ['export.zip', 'content://drive/1'],
      ['export.zip', 'content://drive/2'],
    ]);
  });

  it('refuses documents that cannot all fit before it copies any', async () => {
    const { picker, copyContentUri } = setUpPicker([
      { uri: 'content://drive/1', name: 'part-1.zip', size: 600 },
      { uri: 'content://drive/2', name: 'part-2.zip', size: 600 },
    ]);

    await expect(picker.pickArchives(signal)).rejects.toMatchObject({ reason: 'storage-full' });
    expect(copyContentUri).not.toHaveBeenCalled();
  });

  it('moves a document that iOS has copied, which needs no space', async () => {
    const { picker, fileSystem } = setUpPicker([
      { uri: `file://${INBOX_DIRECTORY}/Day%20One.zip`, name: 'Day One.zip', size: 5_000 },
    ]);
    await fileSystem.writeText(`${INBOX_DIRECTORY}/Day One.zip`, 'archive');

    const [file] = await picker.pickArchives(signal);

    expect([...fileSystem.files]).toEqual([[file.path, 'archive']]);
  });

  it('removes the earlier copies and the partial one when a copy fails', async () => {
    const { picker, fileSystem } = setUpPicker([
      { uri: 'content://drive/1', name: 'part-1.zip' },
      { uri: UNAVAILABLE_URI, name: 'part-2.zip' },
    ]);

    await expect(picker.pickArchives(signal)).rejects.toMatchObject({
      reason: 'import-file-missing',
    });
    expect(fileSystem.files.size).toBe(0);
  });

  it('removes the remaining iOS copies when one is missing', async () => {
    const { picker, fileSystem } = setUpPicker([
      { uri: `file://${INBOX_DIRECTORY}/part-1.zip`, name: 'part-1.zip' },
      { uri: `file://${INBOX_DIRECTORY}/part-2.zip`, name: 'part-2.zip' },
    ]);
    await fileSystem.writeText(`${INBOX_DIRECTORY}/part-2.zip`, 'archive');

    await expect(picker.pickArchives(signal)).rejects.toMatchObject({
      reason: 'import-file-missing',
    });
    expect(fileSystem.files.size).toBe(0);
  });

  it('does not open while the library is busy with the previous selection', async () => {
    const { picker, pickDocuments } = setUpPicker([]);
    pickDocuments.mockImplementationOnce(neverSettle);

    void picker.pickAndroidMedia(signal);
    void picker.pickArchives(signal);
    await flushPromises();

    expect(pickDocuments).toHaveBeenCalledTimes(1);
  });

  it('opens while the previous selection is being copied', async () => {
    const { picker, copyContentUri } = setUpPicker([{ uri: 'content://drive/1', name: 'a.zip' }]);
    copyContentUri.mockImplementationOnce(neverSettle);

    void picker.pickArchives(signal);

    expect(await picker.pickArchives(signal)).toHaveLength(1);
  });

  it('does not open after its signal is aborted', async () => {
    const { picker, pickDocuments } = setUpPicker([]);

    await picker.pickArchives(AbortSignal.abort());

    expect(pickDocuments).not.toHaveBeenCalled();
  });
});

describe('pickAndroidMedia', () => {
  const photos = [
    { uri: 'content://media/1', name: 'IMG-20240131-WA0001.jpg' },
    { uri: 'content://media/2', name: 'IMG-20240201-WA0001.jpg' },
  ];

  it('uses the mode that Android does not redirect to the photo picker', async () => {
    const { picker, pickDocuments } = setUpPicker([]);

    await picker.pickAndroidMedia(signal);

    expect(pickDocuments).toHaveBeenCalledWith(expect.objectContaining({ mode: 'open' }));
  });

  it.each([
    ['IMG-20240131-WA0001.jpg', 'image/jpeg', 'jpg'],
    ['2024-01-31.MOV', 'video/quicktime', 'MOV'],
    ['Ferry', 'video/mp4', 'mp4'],
    ['a./../b', 'image/png', 'png'],
  ])('keeps the name %s of type %s, with the extension %s', async (name, type, expected) => {
    const { picker } = setUpPicker([{ uri: 'content://media/18', name, type }]);

    const [file] = await picker.pickAndroidMedia(signal);

    expect(file.name).toBe(name);
    expect(file.path).toMatch(new RegExp(`^/cache/picked-documents/[\\w-]+\\.${expected}$`));
  });

  it('returns an empty file for an unavailable document, and copies the others', async () => {
    const { picker, fileSystem } = setUpPicker([
      { uri: UNAVAILABLE_URI, name: 'ferry.mp4' },
      photos[0],
    ]);

    const files = await picker.pickAndroidMedia(signal);

    expect(files.map(({ path }) => fileSystem.files.get(path))).toEqual(['', photos[0].uri]);
  });

  it('refuses the selection when the disk fills up', async () => {
    const { picker, copyContentUri } = setUpPicker(photos);
    copyContentUri.mockRejectedValueOnce(new AppError('storage-full', 'A write failed'));

    await expect(picker.pickAndroidMedia(signal)).rejects.toMatchObject({ reason: 'storage-full' });
  });

  it('copies no further document after its signal is aborted', async () => {
    const { picker, copyContentUri } = setUpPicker(photos);
    const controller = new AbortController();
    copyContentUri.mockImplementationOnce(async () => controller.abort());

    await expect(picker.pickAndroidMedia(controller.signal)).rejects.toThrow('aborted');
    expect(copyContentUri).toHaveBeenCalledTimes(1);
  });
});

describe('removeTemporaryFiles', () => {
  it('removes only the copies of picked documents', async () => {
    const { picker, fileSystem } = setUpPicker([{ uri: 'content://drive/1', name: 'a.zip' }]);
    await picker.pickArchives(signal);
    await fileSystem.writeText(`${INBOX_DIRECTORY}/b.zip`, 'archive');
    await fileSystem.writeText(CAPTURE_PATH, 'beach');

    await picker.removeTemporaryFiles();

    expect([...fileSystem.files.keys()]).toEqual([CAPTURE_PATH]);
  });
});
