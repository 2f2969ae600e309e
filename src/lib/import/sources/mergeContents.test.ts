import { buildFakeJpeg } from '@/testing/fakeMediaProcessor';

import { mergeContents } from './mergeContents';
import { buildDayOneFiles } from './testing/archiveBuilders';
import { listCandidates, listDates, setUpReaders } from './testing/setUpReaders';

const { readArchives, readLibrary } = setUpReaders();

function readPhotos(...names: string[]) {
  return readLibrary(Object.fromEntries(names.map(name => [name, buildFakeJpeg('photo')])));
}

it('keeps the days in date order', async () => {
  const merged = mergeContents(
    await readPhotos('2024-01-02.jpg'),
    await readPhotos('2024-01-03.jpg', '2024-01-01.jpg'),
  );

  expect(listDates(merged)).toEqual(['2024-01-01', '2024-01-02', '2024-01-03']);
});

it('adds an earlier photo after the candidates that a day has', async () => {
  const merged = mergeContents(
    await readPhotos('20240131_180000.jpg'),
    await readPhotos('20240131_060000.jpg'),
  );

  expect(listCandidates(merged).map(candidate => candidate.originalName)).toEqual([
    '20240131_180000.jpg',
    '20240131_060000.jpg',
  ]);
});

it('adds nothing for photos that are picked again', async () => {
  const first = await readPhotos('2024-01-31.jpg', 'undated.jpg');

  expect(mergeContents(first, await readPhotos('2024-01-31.jpg', 'undated.jpg'))).toEqual(first);
});

it('adds nothing for an archive that is picked again', async () => {
  const files = buildDayOneFiles([
    { localDate: '2024-01-30', note: 'Ferry' },
    { localDate: '2024-01-31', fields: { photos: [] } },
  ]);
  const first = await readArchives(files);

  expect(mergeContents(first, await readArchives(files))).toEqual(first);
});

it('completes a journal day without a photo with a library photo', async () => {
  const journal = await readArchives(
    buildDayOneFiles([{ localDate: '2024-01-31', note: 'Ferry', fields: { photos: [] } }]),
  );

  expect(mergeContents(journal, await readPhotos('2024-01-31.jpg'))).toMatchObject({
    days: [{ candidates: [{ source: 'photos', note: 'Ferry', hasOmittedText: false }] }],
    skippedEntries: [],
  });
});

it('reports the second text of a completed journal day as omitted', async () => {
  const days = ['Ferry', 'Dinner'].map(note => ({
    localDate: '2024-01-31',
    note,
    fields: { photos: [] },
  }));

  const merged = mergeContents(
    await readArchives(buildDayOneFiles(days)),
    await readPhotos('2024-01-31.jpg'),
  );

  expect(listCandidates(merged)).toMatchObject([{ note: 'Ferry', hasOmittedText: true }]);
});
