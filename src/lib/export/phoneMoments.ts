import {
  EXPORT_MOMENTS_PATH,
  type ExportedMoment,
  type ExportedPerson,
  getExportMediaPath,
  type ReadyExportJob,
  toExportedMoment,
  toExportedPerson,
} from '@fernday/domain';
import { differenceBy, sortBy } from 'es-toolkit/array';

import type { Journal, JournalEntry } from '@/lib/journal/journalTypes';

import type { ExportServices, ExportSession } from './exportTypes';

/** Lists the entries that the server may not have had when `job` was created. */
async function listCandidates(journal: Journal, job: ReadyExportJob): Promise<JournalEntry[]> {
  const { monthKeys } = journal.store.getState().summary;
  await journal.loadMonths(monthKeys);
  return monthKeys
    .flatMap(monthKey => journal.store.getState().months[monthKey] ?? [])
    .filter(entry => entry.syncStatus.kind !== 'saved' || entry.createdAt >= job.createdAt);
}

async function readPerson({ repositories }: ExportServices, id: string): Promise<ExportedPerson> {
  return toExportedPerson(id, await repositories.friends.getProfile(id));
}

/** Copies the media of `entry` into `outputDirectory` and returns its entry for moments.json. */
async function exportEntry(
  services: ExportServices,
  { mediaCache }: ExportSession,
  entry: JournalEntry,
  outputDirectory: string,
): Promise<ExportedMoment> {
  const { clock, fileSystem } = services;
  const mediaPath = await mediaCache.getPath(entry.mediaKey);
  const isFileMissing = (await fileSystem.getByteCount(mediaPath)) === null;
  if (!isFileMissing) {
    await fileSystem.copyFile(mediaPath, `${outputDirectory}/${getExportMediaPath(entry)}`);
  }
  const tags = await Promise.all(entry.taggedUserIds.map(id => readPerson(services, id)));
  return toExportedMoment(entry, { isFileMissing, tags, source: 'phone' }, clock.now());
}

/** Adds the journal's moments that the archive of `job` lacks. Never replaces one that it has. */
export async function addPhoneMoments(
  services: ExportServices,
  session: ExportSession,
  job: ReadyExportJob,
  archivePath: string,
): Promise<void> {
  const { fileSystem, zipArchive } = services;
  const candidates = await listCandidates(session.journal, job);
  if (candidates.length === 0) {
    return;
  }

  const contentDirectory = `${archivePath}.contents`;
  const momentsPath = `${contentDirectory}/${EXPORT_MOMENTS_PATH}`;
  await zipArchive.extractArchive(archivePath, contentDirectory);
  const moments: ExportedMoment[] = JSON.parse(await fileSystem.readText(momentsPath));
  const missingEntries = differenceBy(candidates, moments, ({ localDate }) => localDate);

  if (missingEntries.length > 0) {
    for (const entry of missingEntries) {
      moments.push(await exportEntry(services, session, entry, contentDirectory));
    }
    const sortedMoments = sortBy(moments, ['localDate']);
    await fileSystem.writeText(momentsPath, JSON.stringify(sortedMoments, null, 2));
    await zipArchive.createArchive(contentDirectory, archivePath);
  }
  await fileSystem.removePath(contentDirectory);
}
