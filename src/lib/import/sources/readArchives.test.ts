import { addLocalDays } from '@fernday/domain';
import { mapKeys, mapValues, range } from 'es-toolkit';

import { CORRUPT_ENTRY } from '@/testing/fakeZipArchive';

import { MAX_ENTRY_COUNT, MAX_UNPACKED_BYTES } from './archive';
import { MAX_MANIFEST_BYTES } from './manifests';
import {
  type ArchiveFiles,
  buildBeRealFiles,
  buildDayOneFiles,
  buildFerndayFiles,
} from './testing/archiveBuilders';
import { listCandidates, setUpReaders } from './testing/setUpReaders';

const DAYS = [
  { localDate: '2024-01-30', note: 'Παραλία 海' },
  { localDate: '2024-01-31', durationMs: 4_000 },
];

function renameFiles(getPath: (path: string) => string) {
  return (files: ArchiveFiles) => mapKeys(files, (_content, path) => getPath(path));
}

function rewriteManifests(getText: (json: unknown) => string) {
  return (files: ArchiveFiles) =>
    mapValues(files, (content, path) =>
      path.endsWith('.json') ? getText(JSON.parse(String(content))) : content,
    );
}

function addMacMetadata(files: ArchiveFiles) {
  const metadataPaths = Object.keys(files)
    .map(path => path.replace(/[^/]+$/, '._$&'))
    .flatMap(path => [path, `__MACOSX/${path}`]);
  return {
    ...files,
    ...Object.fromEntries(['.DS_Store', ...metadataPaths].map(path => [path, '\0\x05'])),
  };
}

function buildYearOfDays() {
  return range(365).map(index => ({ localDate: addLocalDays('2023-01-01', index) }));
}

describe.each([
  ['day-one', buildDayOneFiles],
  ['bereal', buildBeRealFiles],
  ['fernday', buildFerndayFiles],
])('a %s export', (source, buildFiles) => {
  it.each([
    ['unchanged', (files: ArchiveFiles) => files],
    ['under a top directory', renameFiles(path => `Export 2024.02 (1)/${path}`)],
    [
      'under a decomposed name in another script',
      renameFiles(path => `${'내 일기'.normalize('NFD')}/${path}`),
    ],
    ['with ./ before each path', renameFiles(path => `./${path}`)],
    ['with backslashes', renameFiles(path => `Export/${path}`.replaceAll('/', '\\'))],
    ['with upper-case names', renameFiles(path => path.toUpperCase())],
    ['with the metadata of macOS', addMacMetadata],
    ['with a byte order mark', rewriteManifests(json => `\uFEFF${JSON.stringify(json)}`)],
    ['with CRLF', rewriteManifests(json => JSON.stringify(json, null, 2).replaceAll('\n', '\r\n'))],
    ['beside its original ZIP', (files: ArchiveFiles) => ({ ...files, 'export.zip': 'PK' })],
  ])('is read %s', async (_description, convertFiles) => {
    const contents = await setUpReaders().readArchives(convertFiles(buildFiles(DAYS)));

    expect(contents).toMatchObject({
      days: [
        {
          localDate: '2024-01-30',
          candidates: [{ source, mediaType: 'photo', note: 'Παραλία 海' }],
        },
        { localDate: '2024-01-31', candidates: [{ source, mediaType: 'video', note: null }] },
      ],
      skippedEntries: [],
    });
  });

  it('has one candidate for each file when it is picked twice', async () => {
    const contents = await setUpReaders().readArchives(buildFiles(DAYS), buildFiles(DAYS));

    expect(listCandidates(contents)).toHaveLength(2);
  });

  it('leaves no extracted file', async () => {
    const { readArchives, services } = setUpReaders();

    await readArchives(buildFiles(DAYS));

    expect([...services.fileSystem.files.keys()]).toEqual(['/tmp/1.zip']);
  });

  it('yields to the event loop at least once for every 40 days', async () => {
    const { readArchives, services } = setUpReaders();
    const yieldToEventLoop = jest.spyOn(services.clock, 'yieldToEventLoop');

    await readArchives(buildFiles(buildYearOfDays()));

    expect(yieldToEventLoop.mock.calls.length).toBeGreaterThan(365 / 40);
  });
});

it('reads the exports of two apps in one archive', async () => {
  const contents = await setUpReaders().readArchives({
    ...renameFiles(path => `BeReal/${path}`)(buildBeRealFiles([{ localDate: '2024-01-30' }])),
    ...renameFiles(path => `Day One/${path}`)(buildDayOneFiles([{ localDate: '2024-01-31' }])),
  });

  expect(listCandidates(contents)).toMatchObject([{ source: 'bereal' }, { source: 'day-one' }]);
});

it('offers no entry whose path leaves the archive', async () => {
  const file = '../../documents/photo.jpg';
  const files = buildFerndayFiles([{ localDate: '2024-01-31', fields: { file } }]);

  expect(await setUpReaders().readArchives({ ...files, [file]: 'photo' })).toEqual({
    days: [],
    skippedEntries: [{ path: file, localDate: '2024-01-31', reason: 'media-missing' }],
  });
});

it('reports progress that rises to 1', async () => {
  const { readArchives, options } = setUpReaders();

  await readArchives(buildDayOneFiles(buildYearOfDays()), buildBeRealFiles(DAYS));

  const fractions = options.onProgress.mock.calls.flat();
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

it('stops at the next chunk when it is aborted', async () => {
  const { readArchives, options, controller } = setUpReaders();
  options.onProgress.mockImplementation(fraction => fraction > 0.5 && controller.abort());

  await expect(readArchives(buildDayOneFiles(buildYearOfDays()))).rejects.toThrow('aborted');
  expect(options.onProgress.mock.calls.filter(([fraction]) => fraction > 0.5)).toHaveLength(1);
});

describe('refusals', () => {
  it.each([
    [
      'Day One Classic',
      { 'Journal.dayone/entries/A1.doentry': '<plist/>' },
      'archive-day-one-classic',
    ],
    [
      'Apple Journal',
      {
        'AppleJournalEntries/Entries/2024-01-31_Ferry.html': '<html>',
        'AppleJournalEntries/Resources/A1.json': '{}',
      },
      'archive-apple-journal',
    ],
    ['a ZIP inside a ZIP', { 'Downloads/export.ZIP': 'PK' }, 'archive-nested'],
    [
      'another app’s entries',
      { 'daily_you_export.json': '{"entries":[{"timeCreate":"2024-01-31"}]}' },
      'archive-unrecognized',
    ],
    ['loose photos', { 'IMG_1.jpg': 'photo' }, 'archive-unrecognized'],
    ['only the metadata of macOS', addMacMetadata({}), 'archive-empty'],
    ['an export without days', buildFerndayFiles([]), 'archive-empty'],
    ['a truncated manifest', { 'moments.json': '[{"localDate":' }, 'archive-manifest-invalid'],
    [
      'a corrupt journal beside an intact one',
      { ...buildDayOneFiles(DAYS), 'Travel.json': CORRUPT_ENTRY },
      'archive-manifest-invalid',
    ],
  ])('names the cause for %s', async (_description, files, reason) => {
    await expect(setUpReaders().readArchives(files)).rejects.toMatchObject({ reason });
  });

  it('refuses two journals whose names decode to one path', async () => {
    const { readArchives, services } = setUpReaders();
    const { listEntries } = services.zipArchive;
    jest.spyOn(services.zipArchive, 'listEntries').mockImplementation(async archivePath => {
      const entries = await listEntries(archivePath);
      return [...entries, ...entries];
    });

    await expect(readArchives(buildDayOneFiles(DAYS))).rejects.toMatchObject({
      reason: 'archive-manifest-invalid',
    });
  });

  const entry = { path: 'Journal.json', byteCount: 1, isEncrypted: false };

  it.each([
    ['an encrypted entry', [{ ...entry, isEncrypted: true }], 'archive-encrypted'],
    ['too many entries', new Array(MAX_ENTRY_COUNT + 1).fill(entry), 'archive-too-large'],
    [
      'too many bytes',
      [entry, { ...entry, path: 'videos/a.mov', byteCount: MAX_UNPACKED_BYTES }],
      'archive-too-large',
    ],
    [
      'too large a manifest',
      [{ ...entry, byteCount: MAX_MANIFEST_BYTES + 1 }],
      'archive-too-large',
    ],
  ])('refuses %s without extracting anything', async (_description, entries, reason) => {
    const { readArchives, services } = setUpReaders();
    jest.spyOn(services.zipArchive, 'listEntries').mockResolvedValue(entries);
    const extractEntries = jest.spyOn(services.zipArchive, 'extractEntries');

    await expect(readArchives({})).rejects.toMatchObject({ reason });
    expect(extractEntries).not.toHaveBeenCalled();
  });
});
