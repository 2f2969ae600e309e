import { mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AppError } from '@fernday/domain';
import { getErrorMessage } from '@fernday/strings';

import { readArchives } from '@/lib/import/sources/readArchives';
import type { SourceContents } from '@/lib/import/sources/sourceTypes';

import { createNodeServices, getByteCount } from './nodeServices';

const USAGE = 'Usage: npm run inspect:import -- <archive>...';

/** The readers write beside the archives, so they are given links in a temporary directory. */
async function readLinkedArchives(archivePaths: string[]): Promise<SourceContents> {
  const directory = await mkdtemp(path.join(tmpdir(), 'fernday-import-'));
  try {
    const files = archivePaths.map((name, index) => ({ name, path: `${directory}/${index}.zip` }));
    await Promise.all(files.map(file => symlink(path.resolve(file.name), file.path)));
    return await readArchives(createNodeServices(), files, {
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      signal: new AbortController().signal,
      onProgress() {},
    });
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

/** Reports the default candidate of each day. */
function createReport({ days, skippedEntries }: SourceContents): object {
  return {
    days: days.map(({ localDate, candidates: [candidate] }) => ({
      localDate,
      mediaType: candidate?.mediaType,
      mediaPath: candidate?.location.entryPath?.replaceAll('\\', '/'),
      note: candidate?.note,
    })),
    skippedEntries: skippedEntries.map(entry => ({
      path: entry.path,
      localDate: entry.localDate,
      reason: entry.reason,
    })),
  };
}

/** Prints the days that an import would find in `archivePaths`, and returns the exit code. */
export async function runInspection(
  archivePaths: string[],
  output: Pick<Console, 'error' | 'log'>,
): Promise<number> {
  if (archivePaths.length === 0) {
    output.error(USAGE);
    return 1;
  }
  for (const archivePath of archivePaths) {
    if ((await getByteCount(archivePath)) === null) {
      output.error(`There is no file at "${archivePath}".\n${USAGE}`);
      return 1;
    }
  }
  try {
    output.log(JSON.stringify(createReport(await readLinkedArchives(archivePaths)), null, 2));
    return 0;
  } catch (error) {
    if (!(error instanceof AppError)) {
      throw error;
    }
    output.error(getErrorMessage(error));
    return 1;
  }
}
