import { toExportedMoment } from '@fernday/domain';
import { mapKeys, omit } from 'es-toolkit';

import { buildMoment } from '@/testing/momentFactory';

import { buildFerndayFiles } from './testing/archiveBuilders';
import { listCandidates, listDates, listEntryPaths, setUpReaders } from './testing/setUpReaders';

const DATE = '2026-03-04';
const FIRST_VOLUME = buildFerndayFiles([{ localDate: DATE }]);
const SECOND_VOLUME = buildFerndayFiles([{ localDate: '2026-03-05' }]);

it.each(['server', 'phone'] as const)(
  'reads every detail of a moment that the %s exported',
  async source => {
    const details = {
      mediaType: 'video',
      timeZone: 'Asia/Tokyo',
      capturedAt: Date.parse('2026-03-03T16:12:41.250Z'),
      mood: 'calm',
      note: 'Night train',
    } as const;
    const place = { lat: 35.68, lon: 139.77, label: '35.68° N, 139.77° E' };
    const moment = buildMoment({ ...details, localDate: DATE, durationMs: 10_000, place });
    const exported = toExportedMoment(
      moment,
      { source, isFileMissing: false, tags: [], placeNames: undefined },
      new Date(),
    );

    const { days } = await setUpReaders().readArchives({
      'moments.json': JSON.stringify([exported]),
      [exported.file]: '10040ms video',
    });

    expect(days).toMatchObject([
      {
        localDate: DATE,
        candidates: [{ ...details, source: 'fernday', coordinates: { lat: 35.68, lon: 139.77 } }],
      },
    ]);
  },
);

it.each(['  # *Not* Markdown\\!\r\n\n\ne\u0301\u200B ', '👨‍👩‍👧‍👦'.repeat(280), ''])(
  'keeps a note exactly (case %#)',
  async note => {
    const contents = await setUpReaders().readArchives(
      buildFerndayFiles([{ localDate: DATE, note }]),
    );

    expect(listCandidates(contents)).toMatchObject([{ note, isNoteShortened: false }]);
  },
);

it('reads volumes in any order', async () => {
  const contents = await setUpReaders().readArchives(SECOND_VOLUME, FIRST_VOLUME);

  expect(listCandidates(contents).map(({ location }) => location)).toMatchObject([
    { fileName: '2.zip', entryPath: 'media/2026-03-04.jpg' },
    { fileName: '1.zip', entryPath: 'media/2026-03-05.jpg' },
  ]);
});

it('reads volumes that were unpacked and zipped together', async () => {
  const contents = await setUpReaders().readArchives({
    ...mapKeys(FIRST_VOLUME, (_content, path) => `Fernday/part-1/${path}`),
    ...mapKeys(SECOND_VOLUME, (_content, path) => `Fernday/part-2/${path}`),
  });

  expect(listEntryPaths(contents)).toEqual([
    'Fernday/part-1/media/2026-03-04.jpg',
    'Fernday/part-2/media/2026-03-05.jpg',
  ]);
});

it('lists a moment whose file is missing', async () => {
  const contents = await setUpReaders().readArchives(omit(FIRST_VOLUME, ['media/2026-03-04.jpg']));

  expect(contents.skippedEntries).toEqual([
    { path: 'media/2026-03-04.jpg', localDate: DATE, reason: 'media-missing' },
  ]);
});

it('imports the other days when a moment has no media type', async () => {
  const files = buildFerndayFiles([
    { localDate: DATE, fields: { mediaType: null } },
    { localDate: '2026-03-05' },
  ]);

  const contents = await setUpReaders().readArchives(files);

  expect(listDates(contents)).toEqual(['2026-03-05']);
  expect(contents.skippedEntries).toEqual([
    { path: 'moments.json', localDate: DATE, reason: 'unreadable' },
  ]);
});

it('imports a moment without a mood that it does not know', async () => {
  const files = buildFerndayFiles([{ localDate: DATE, fields: { mood: 'curious' } }]);

  expect(listCandidates(await setUpReaders().readArchives(files))).toMatchObject([{ mood: null }]);
});

it.each([FIRST_VOLUME['moments.json'], '{"days":[]}'])(
  'refuses a later format version (case %#)',
  async moments => {
    const files = { 'moments.json': moments, 'account.json': '{"formatVersion":2}' };

    await expect(setUpReaders().readArchives(files)).rejects.toMatchObject({
      reason: 'archive-too-new',
    });
  },
);
