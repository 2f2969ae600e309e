import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { errorMessages } from '@fernday/strings';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import { unzipSync } from 'fflate';

import {
  type ArchiveFiles,
  buildBeRealFiles,
  buildDayOneFiles,
  buildZip,
} from '@/lib/import/sources/testing/archiveBuilders';

import { runInspection } from './runInspection';

const VERSION_1_DIRECTORY = 'functions/src/testing/releasedFormats/version1';
const VERSION_1_EXPORT = readFileSync(`${VERSION_1_DIRECTORY}/export.zip`);
const ONE_SECOND_VIDEO = unzipSync(VERSION_1_EXPORT)['media/2027-01-07.mp4'];

const JOURNAL_FILES = buildDayOneFiles([{ localDate: '2025-06-10', note: 'Ferry' }]);
const JOURNAL_REPORT = {
  days: [
    { localDate: '2025-06-10', mediaType: 'photo', mediaPath: 'photos/hash0.jpeg', note: 'Ferry' },
  ],
  skippedEntries: [],
};

const directory = mkdtempSync(path.join(tmpdir(), 'fernday-inspection-test-'));
afterAll(() => rmSync(directory, { recursive: true }));

async function inspectPaths(...archivePaths: string[]) {
  const output = { log: jest.fn(), error: jest.fn() };
  const exitCode = await runInspection(archivePaths, output);
  const stdout = output.log.mock.calls.join('\n');
  return {
    exitCode,
    report: stdout && JSON.parse(stdout),
    stderr: output.error.mock.calls.join('\n'),
  };
}

function inspectArchive(content: Uint8Array | string) {
  const archivePath = path.join(directory, randomUUID());
  writeFileSync(archivePath, content);
  return inspectPaths(archivePath);
}

async function buildZipWithOptions(files: ArchiveFiles, options: object) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), options);
  for (const [name, content] of Object.entries(files)) {
    await writer.add(name, new Uint8ArrayReader(new Uint8Array(Buffer.from(content))));
  }
  return writer.close();
}

function replaceBytes(archive: Buffer, original: string, replacement: string) {
  return Buffer.from(archive.toString('latin1').replaceAll(original, replacement), 'latin1');
}

it('reads the export of release 1', async () => {
  const { report } = await inspectArchive(VERSION_1_EXPORT);

  expect(report).toMatchObject({
    days: [
      {
        localDate: '2027-01-07',
        mediaType: 'video',
        mediaPath: 'media/2027-01-07.mp4',
        note: null,
      },
      { localDate: '2027-01-08', mediaType: 'photo', note: 'Café with "everyone"\n👨‍👩‍👧‍👦' },
      { localDate: '2027-01-09', mediaType: 'photo', mediaPath: 'media/2027-01-09.jpg' },
    ],
    skippedEntries: [],
  });
});

it('prints only the documented fields', async () => {
  const files = buildDayOneFiles([
    { localDate: '2025-06-10', note: 'Ferry' },
    { localDate: '2025-06-11', note: 'No photo', fields: { photos: [] } },
  ]);

  expect(await inspectArchive(buildZip(files))).toEqual({
    exitCode: 0,
    report: {
      days: JOURNAL_REPORT.days,
      skippedEntries: [{ path: 'Journal.json', localDate: '2025-06-11', reason: 'no-media' }],
    },
    stderr: '',
  });
});

it('reads a compressed ZIP64 archive', async () => {
  const { report } = await inspectArchive(
    await buildZipWithOptions(JOURNAL_FILES, { zip64: true }),
  );

  expect(report).toEqual(JOURNAL_REPORT);
});

it('reads a journal whose name is not UTF-8', async () => {
  const archive = replaceBytes(buildZip(JOURNAL_FILES), 'Journal', '\x84\xad\xa5\xa2\xad\xa8\xaa');

  expect((await inspectArchive(archive)).report).toEqual(JOURNAL_REPORT);
});

it('reads a BeReal export that has realmojis.json twice', async () => {
  const files = {
    ...buildBeRealFiles([{ localDate: '2024-01-31' }]),
    'realmojis.json': '[]',
    'realmoji2.json': '[]',
  };

  const { report } = await inspectArchive(replaceBytes(buildZip(files), 'realmoji2', 'realmojis'));

  expect(report.days).toMatchObject([{ localDate: '2024-01-31' }]);
});

it('measures a video, and lists one that fails its checksum', async () => {
  const files = buildBeRealFiles([
    { localDate: '2024-01-30', durationMs: 1_000, content: ONE_SECOND_VIDEO },
    {
      localDate: '2024-01-31',
      durationMs: 1_000,
      content: Buffer.concat([ONE_SECOND_VIDEO, Buffer.from('intact')]),
    },
  ]);

  const { report } = await inspectArchive(replaceBytes(buildZip(files), 'intact', 'broken'));

  expect(report).toMatchObject({
    days: [{ localDate: '2024-01-30', mediaType: 'video' }],
    skippedEntries: [{ localDate: '2024-01-31', reason: 'unreadable' }],
  });
});

it.each([
  ['a truncated archive', () => buildZip(JOURNAL_FILES).subarray(0, 200), 'archive-truncated'],
  ['an empty file', () => '', 'archive-truncated'],
  ['an archive without files', () => buildZip({}), 'archive-empty'],
  [
    'an encrypted archive',
    () => buildZipWithOptions(JOURNAL_FILES, { password: 'secret' }),
    'archive-encrypted',
  ],
  ['BeReal’s analytics file', () => gzipSync('{}'), 'archive-data-only'],
  ['a bare JSON file', () => `\uFEFF${JOURNAL_FILES['Journal.json']}`, 'archive-data-only'],
  ['a PDF', () => '%PDF-1.7', 'archive-not-zip'],
] as const)('refuses %s in the user’s words', async (_description, buildContent, reason) => {
  expect(await inspectArchive(await buildContent())).toEqual({
    exitCode: 1,
    report: '',
    stderr: errorMessages[reason],
  });
});

it('names a path that is not a file', async () => {
  expect(await inspectPaths(directory)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(`There is no file at "${directory}"`),
  });
});

it('prints its usage without an archive', async () => {
  expect(await inspectPaths()).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^Usage/),
  });
});

it('resolves a relative path from the directory in which npm was called', () => {
  const { stdout } = spawnSync(
    'npm',
    ['run', '--silent', 'inspect:import', '--', `../${VERSION_1_DIRECTORY}/export.zip`],
    { cwd: 'scripts', encoding: 'utf8' },
  );

  expect(JSON.parse(stdout).days).toHaveLength(3);
});
