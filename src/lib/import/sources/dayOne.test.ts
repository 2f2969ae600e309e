import { omit } from 'es-toolkit';

import { UNDECODABLE_MEDIA } from '@/testing/fakeMediaProcessor';

import { type ArchiveFiles, buildDayOneFiles } from './testing/archiveBuilders';
import {
  listCandidates,
  listDates,
  listEntryPaths,
  PHONE_TIME_ZONE,
  setUpReaders,
} from './testing/setUpReaders';

const DATE = '2025-06-10';

function readFiles(files: ArchiveFiles) {
  return setUpReaders().readArchives(files);
}

/** Builds a journal with one entry on `DATE` for each of `entryFields`. */
function buildEntries(...entryFields: object[]) {
  return buildDayOneFiles(entryFields.map(fields => ({ localDate: DATE, fields })));
}

describe('dates', () => {
  it('dates an all-day entry by its local midnight', async () => {
    const files = buildEntries({
      creationDate: '2025-06-09T22:00:00Z',
      timeZone: 'Europe/Oslo',
      isAllDay: true,
    });

    expect(listDates(await readFiles(files))).toEqual(['2025-06-10']);
  });

  it.each(['2025-06-10 10:00:00Z', '2025-06-10T12:00:00+0200'])(
    'reads the instant %s',
    async creationDate => {
      const [candidate] = listCandidates(await readFiles(buildEntries({ creationDate })));

      expect(candidate.capturedAt).toBe(Date.parse('2025-06-10T10:00:00Z'));
    },
  );

  it('ignores the date of a photo', async () => {
    const files = buildEntries({ photos: [{ md5: 'hash0', date: '2025-05-01T10:00:00Z' }] });

    expect(listDates(await readFiles(files))).toEqual([DATE]);
  });

  it('sorts entries from decades ago to the future', async () => {
    const dates = ['2040-01-01', '1985-05-05', '2025-06-10'];

    const contents = await readFiles(buildDayOneFiles(dates.map(localDate => ({ localDate }))));

    expect(listDates(contents)).toEqual(['1985-05-05', '2025-06-10', '2040-01-01']);
  });

  it.each([
    [{ timeZone: 'GMT+1200' }, 'GMT+1200', '2025-06-11'],
    [{ timeZone: undefined, location: { timeZoneName: 'Asia/Tokyo' } }, 'Asia/Tokyo', '2025-06-11'],
    [{ timeZone: undefined }, PHONE_TIME_ZONE, '2025-06-10'],
    [{ timeZone: 'Unknown/Zone' }, PHONE_TIME_ZONE, '2025-06-10'],
  ])('reads %j in the zone %s', async (fields, timeZone, localDate) => {
    const { days } = await readFiles(
      buildEntries({ creationDate: '2025-06-10T23:00:00Z', ...fields }),
    );

    expect(days).toMatchObject([{ localDate, candidates: [{ timeZone }] }]);
  });

  it.each([undefined, 'yesterday', '2025-02-30T10:00:00Z'])(
    'lists an entry with the date %j as undated',
    async creationDate => {
      const contents = await readFiles(buildEntries({}, { creationDate }));

      expect(listEntryPaths(contents)).toEqual(['photos/hash0.jpeg']);
      expect(contents.skippedEntries).toEqual([
        { path: 'Journal.json', localDate: null, reason: 'undated' },
      ]);
    },
  );

  it('lists a day before 1971 as too early', async () => {
    const contents = await readFiles(
      buildDayOneFiles([{ localDate: '1970-12-31' }, { localDate: '1971-01-01' }]),
    );

    expect(listDates(contents)).toEqual(['1971-01-01']);
    expect(contents.skippedEntries).toMatchObject([
      { localDate: '1970-12-31', reason: 'too-early' },
    ]);
  });
});

describe('media', () => {
  it.each([
    ['has no md5', { type: 'jpeg' }, 'Journal.json'],
    ['has neither md5 nor type', {}, 'Journal.json'],
    ['has no file', { md5: 'absent', type: 'jpeg' }, 'photos/absent.jpeg'],
  ])('imports the other days when a photo %s', async (_description, photo, path) => {
    const contents = await readFiles(
      buildDayOneFiles([
        { localDate: '2025-06-09' },
        { localDate: DATE, fields: { photos: [photo] } },
      ]),
    );

    expect(listDates(contents)).toEqual(['2025-06-09']);
    expect(contents.skippedEntries).toEqual([{ path, localDate: DATE, reason: 'media-missing' }]);
  });

  it.each(['jpg', 'heic', undefined])('finds a .jpeg file whose type is %j', async type => {
    const files = buildEntries({
      photos: [{ md5: 'hash0', type, width: 0, height: 0, fileSize: 0 }],
    });

    expect(listEntryPaths(await readFiles(files))).toEqual(['photos/hash0.jpeg']);
  });

  it('lists an empty file as unreadable', async () => {
    const { skippedEntries } = await readFiles(
      buildDayOneFiles([{ localDate: DATE, content: '' }]),
    );

    expect(skippedEntries).toEqual([
      { path: 'photos/hash0.jpeg', localDate: DATE, reason: 'unreadable' },
    ]);
  });

  it('orders media by orderInEntry, with a photo before a video of the same value', async () => {
    const files = buildEntries({
      photos: [
        { md5: 'last', orderInEntry: 1 },
        { md5: 'hash0', orderInEntry: 0 },
      ],
      videos: [{ md5: 'clip', orderInEntry: 0, duration: 5 }],
    });

    const contents = await readFiles({
      ...files,
      'photos/last.png': 'photo',
      'videos/clip.mov': 'video',
    });

    expect(listEntryPaths(contents)).toEqual([
      'photos/hash0.jpeg',
      'videos/clip.mov',
      'photos/last.png',
    ]);
  });

  it('finds a reused photo through the record of another entry', async () => {
    const files = buildDayOneFiles([
      { localDate: '2025-06-11', note: '![](dayone-moment://ID1)', fields: { photos: undefined } },
      { localDate: DATE, note: '![](dayone-moment://ID1)' },
    ]);

    expect(listEntryPaths(await readFiles(files))).toEqual([
      'photos/hash1.jpeg',
      'photos/hash1.jpeg',
    ]);
  });

  it.each([
    [10_000, 'video'],
    [10_001, 'photo'],
  ])('imports a clip of %i ms as a %s', async (durationMs, mediaType) => {
    const contents = await readFiles(
      buildDayOneFiles([{ localDate: DATE, durationMs, content: 'video' }]),
    );

    expect(listCandidates(contents)).toMatchObject([{ fileType: 'video', mediaType }]);
  });

  it.each([0, undefined])('measures a clip whose duration is %j', async duration => {
    const fields = { videos: [{ md5: 'hash0', duration }] };

    const contents = await readFiles(
      buildDayOneFiles([{ localDate: DATE, durationMs: 12_000, fields }]),
    );

    expect(listCandidates(contents)).toMatchObject([{ fileType: 'video', mediaType: 'photo' }]);
  });

  it('keeps the text of an entry whose clip cannot be measured', async () => {
    const fields = { videos: [{ md5: 'hash0' }] };

    const contents = await readFiles(
      buildDayOneFiles([
        { localDate: DATE, note: 'Ferry', durationMs: 1_000, content: UNDECODABLE_MEDIA, fields },
        { localDate: DATE },
      ]),
    );

    expect(listCandidates(contents)).toMatchObject([{ fileType: 'photo', note: 'Ferry' }]);
  });
});

describe('several entries on one day', () => {
  const morning = { creationDate: '2025-06-10T06:00:00Z' };
  const evening = { creationDate: '2025-06-10T18:00:00Z' };

  it('gives each photo the text of its own entry, earliest first', async () => {
    const contents = await readFiles(
      buildEntries({ ...evening, text: 'Dinner' }, { ...morning, text: 'Coffee' }),
    );

    expect(listCandidates(contents)).toMatchObject([
      { note: 'Coffee', hasOmittedText: true },
      { note: 'Dinner', hasOmittedText: true },
    ]);
  });

  it('gives a photo without text the earliest other text', async () => {
    const contents = await readFiles(
      buildEntries(
        {},
        { ...evening, text: 'Dinner', photos: [] },
        { ...morning, text: 'Coffee', photos: [] },
      ),
    );

    expect(listCandidates(contents)).toMatchObject([{ note: 'Coffee', hasOmittedText: true }]);
  });

  it('reports nothing as left out when the only text becomes the note', async () => {
    const contents = await readFiles(buildEntries({}, { text: 'Coffee', photos: [] }));

    expect(listCandidates(contents)).toMatchObject([{ note: 'Coffee', hasOmittedText: false }]);
    expect(contents.skippedEntries).toEqual([]);
  });

  it('lists a day without a photo once', async () => {
    const contents = await readFiles(
      buildEntries({ text: 'Coffee', photos: [] }, { text: 'Dinner', photos: [] }),
    );

    expect(contents.skippedEntries).toMatchObject([{ localDate: DATE, reason: 'no-media' }]);
  });
});

describe('journals', () => {
  it('reads several journals that share their photos', async () => {
    const travelJournal = buildDayOneFiles([{ localDate: '2025-06-11' }])['Journal.json'];

    const contents = await readFiles({ ...buildEntries({}), '旅行.json': travelJournal });

    expect(listDates(contents)).toEqual([DATE, '2025-06-11']);
  });

  it.each(['Moments', 'memories', 'posts', 'user', 'Journe\u0301e', 'يوميات'])(
    'reads a journal named %s',
    async name => {
      const files = buildEntries({});

      const contents = await readFiles({
        ...omit(files, ['Journal.json']),
        [`${name}.json`]: files['Journal.json'],
      });

      expect(listCandidates(contents)).toMatchObject([{ source: 'day-one' }]);
    },
  );

  it('accepts the version that Android writes', async () => {
    const files = buildEntries({});
    const journal = String(files['Journal.json']).replace('"1.0"', '"2025.12"');

    expect(listDates(await readFiles({ ...files, 'Journal.json': journal }))).toEqual([DATE]);
  });

  it('lists an entry that is not an object as unreadable', async () => {
    const files = buildEntries({});
    const journal = String(files['Journal.json']).replace('"entries":[', '"entries":[null,');

    const { skippedEntries } = await readFiles({ ...files, 'Journal.json': journal });

    expect(skippedEntries).toEqual([
      { path: 'Journal.json', localDate: null, reason: 'unreadable' },
    ]);
  });
});

it.each([
  [
    { latitude: 59.91273, longitude: 10.74609, placeName: 'Pier 3' },
    { lat: 59.91, lon: 10.75 },
  ],
  [{ latitude: 0, longitude: 0 }, null],
  [{ latitude: 91, longitude: 10 }, null],
  [{ placeName: 'Pier 3' }, null],
  ['Oslo', null],
])('converts the location %j to %j', async (location, coordinates) => {
  const [candidate] = listCandidates(await readFiles(buildEntries({ location })));

  expect(candidate.coordinates).toEqual(coordinates);
});
