import { type ExportVolume, parseMomentId } from '@fernday/domain';

import { type ArchiveManifest, generateArchiveEntries, type VolumeOptions } from './archiveEntries';
import type { ExportContext } from './exportContext';
import { createExportKey } from './exportKeys';
import { putZip } from './putZip';

/** Stores one volume under a new key, so concurrent runs never share an object. */
export async function writeVolume(
  context: ExportContext,
  options: VolumeOptions,
): Promise<{ volume: ExportVolume; nextMomentId: string | null }> {
  const manifest: ArchiveManifest = {
    moments: [],
    missingFiles: [],
    unreadableMomentIds: [],
    nextMomentId: null,
  };
  const fileKey = createExportKey(context.userId);
  const entries = generateArchiveEntries(context, options, manifest);
  const { byteCount } = await putZip(context.mediaStore, fileKey, entries);

  const { moments, nextMomentId, unreadableMomentIds } = manifest;
  const first = moments[0]?.localDate;
  const last = moments.at(-1)?.localDate;
  const missingDates = [
    ...moments.filter(moment => moment.isFileMissing),
    ...unreadableMomentIds.map(parseMomentId),
  ]
    .map(({ localDate }) => localDate)
    .sort();
  const volume = {
    fileKey,
    byteCount,
    momentCount: moments.length,
    missingFileCount: missingDates.length,
    missingDates,
    dateRange: first && last ? { first, last } : null,
  };
  return { volume, nextMomentId };
}
