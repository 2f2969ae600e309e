import { AppError } from '@fernday/domain';

import { buildFakeArchive, CORRUPT_ENTRY } from '@/testing/fakeZipArchive';

import { extractMedia } from './extractMedia';
import { setUpReaders } from './testing/setUpReaders';

function setUpExtraction() {
  const { services, controller } = setUpReaders();
  const { files } = services.fileSystem;
  files.set(
    '/picked/1.zip',
    buildFakeArchive({ 'a.jpg': 'first a', 'b #1.MOV': 'first b', 'c.jpg': CORRUPT_ENTRY }),
  );
  files.set('/picked/2.zip', buildFakeArchive({ 'a.jpg': 'second a' }));
  files.set('/picked/3.jpg', 'library photo');

  /** Each of `references` is a picked file's name, followed by `:` and an entry's path for an archive. */
  function extractPaths(...references: string[]) {
    const locations = references
      .map(reference => reference.split(':'))
      .map(([fileName, entryPath = null]) => ({ fileName, entryPath, byteCount: 100 }));
    return extractMedia(services, '/picked', locations, '/output', controller.signal);
  }

  async function extractContents(...references: string[]) {
    return (await extractPaths(...references)).map(path => path && files.get(path));
  }

  return { services, controller, extractPaths, extractContents };
}

it('returns the files in the order of the locations', async () => {
  const contents = await setUpExtraction().extractContents(
    '1.zip:b #1.MOV',
    '2.zip:a.jpg',
    '3.jpg',
    '1.zip:a.jpg',
  );

  expect(contents).toEqual(['first b', 'second a', 'library photo', 'first a']);
});

it('returns a picked photo itself', async () => {
  expect(await setUpExtraction().extractPaths('3.jpg')).toEqual(['/picked/3.jpg']);
});

it('gives an entry a plain name with its extension', async () => {
  const [path] = await setUpExtraction().extractPaths('1.zip:b #1.MOV');

  expect(path).toMatch(/^\/output\/[\w-]+\.mov$/);
});

it('returns an entry that two days share for both', async () => {
  expect(await setUpExtraction().extractContents('1.zip:a.jpg', '1.zip:a.jpg')).toEqual([
    'first a',
    'first a',
  ]);
});

it('makes one ZIP call for each archive', async () => {
  const { services, extractPaths } = setUpExtraction();
  const extractEntries = jest.spyOn(services.zipArchive, 'extractEntries');

  await extractPaths('1.zip:a.jpg', '2.zip:a.jpg', '1.zip:b #1.MOV', '3.jpg');

  expect(extractEntries).toHaveBeenCalledTimes(2);
});

it('returns null only for a corrupt entry', async () => {
  const contents = await setUpExtraction().extractContents(
    '1.zip:a.jpg',
    '1.zip:c.jpg',
    '1.zip:b #1.MOV',
  );

  expect(contents).toEqual(['first a', null, 'first b']);
});

it('rejects when the entries cannot fit', async () => {
  const { services, extractPaths } = setUpExtraction();
  jest.spyOn(services.fileSystem, 'getFreeByteCount').mockResolvedValue(99);

  await expect(extractPaths('1.zip:a.jpg')).rejects.toMatchObject({ reason: 'storage-full' });
});

it('rejects when the disk fills during the extraction', async () => {
  const { services, extractPaths } = setUpExtraction();
  jest
    .spyOn(services.zipArchive, 'extractEntries')
    .mockRejectedValue(new AppError('storage-full', 'No space'));

  await expect(extractPaths('1.zip:a.jpg')).rejects.toMatchObject({ reason: 'storage-full' });
});

it.each(['4.zip:a.jpg', '4.jpg'])('rejects when the picked file of %s is gone', async reference => {
  await expect(setUpExtraction().extractPaths(reference)).rejects.toMatchObject({
    reason: 'import-file-missing',
  });
});

it('does not report an aborted extraction as a corrupt entry', async () => {
  const { services, controller, extractPaths } = setUpExtraction();
  jest.spyOn(services.zipArchive, 'extractEntries').mockImplementation(async () => {
    controller.abort();
    throw new Error('Operation cancelled');
  });

  await expect(extractPaths('1.zip:a.jpg')).rejects.toThrow('aborted');
});
