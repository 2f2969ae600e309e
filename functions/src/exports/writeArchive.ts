import type { ReadyExportJob } from '@fernday/domain';

import { readUser } from '../core/documents';
import type { Dependencies } from '../dependencies';
import { type ArchiveManifest, generateArchiveEntries } from './archiveEntries';
import { createExportKey } from './exportKeys';
import { createPersonReader } from './personReader';
import { putZip } from './putZip';

type StoredArchive = Pick<
  ReadyExportJob,
  'fileKey' | 'byteCount' | 'momentCount' | 'missingFileCount'
>;

/** Stores an archive of the account under a new key, so concurrent runs never share an object. */
export async function writeArchive(
  dependencies: Dependencies,
  userId: string,
): Promise<StoredArchive> {
  const { clock, firestore, mediaStore } = dependencies;
  const user = await readUser(firestore, userId);
  if (!user) {
    throw new Error(`users/${userId} does not exist`);
  }
  const readPerson = createPersonReader(firestore);
  const context = { ...dependencies, userId, user, now: clock.now(), readPerson };
  const manifest: ArchiveManifest = { moments: [], missingFiles: [], unreadableMomentIds: [] };
  const fileKey = createExportKey(userId);

  const { byteCount } = await putZip(
    mediaStore,
    fileKey,
    generateArchiveEntries(context, manifest),
  );

  const { moments, unreadableMomentIds } = manifest;
  const missingFileCount =
    moments.filter(moment => moment.isFileMissing).length + unreadableMomentIds.length;
  return { fileKey, byteCount, momentCount: moments.length, missingFileCount };
}
