import {
  BYTES_PER_MB,
  EXPORT_PATHS,
  type ExportedMoment,
  getWallClockTime,
  MINUTE_MS,
  timeZoneSchema,
} from '@fernday/domain';
import { renderExportPage } from '@fernday/strings';

import { readObject } from '../media/readObject';
import type { ExportContext } from './exportContext';
import { loadMoments } from './loadMoments';
import type { ZipEntry } from './putZip';
import { readExportedAccount } from './readExportedAccount';

const MAX_VOLUME_BYTES = 1_000 * BYTES_PER_MB;

/** Ends a volume early when the media store is slow, so that the run finishes within its 540 s. */
const MAX_VOLUME_DURATION_MS = 6 * MINUTE_MS;

export interface VolumeOptions {
  /** Counts from 1. */
  volumeNumber: number;
  firstMomentId?: string;
  /** The volume ends with the file that reaches this size. */
  maxByteCount?: number;
}

/** `generateArchiveEntries` fills this in as it yields entries. */
export interface ArchiveManifest {
  moments: ExportedMoment[];
  missingFiles: string[];
  unreadableMomentIds: string[];
  /** The first moment that did not fit, or null in the last volume. */
  nextMomentId: string | null;
}

async function* generateMediaEntries(
  context: ExportContext,
  { firstMomentId, maxByteCount = MAX_VOLUME_BYTES }: VolumeOptions,
  manifest: ArchiveManifest,
): AsyncGenerator<ZipEntry> {
  const deadline = context.now.getTime() + MAX_VOLUME_DURATION_MS;
  let byteCount = 0;
  let isFull = false;
  for await (const { id, moment, content } of loadMoments(context, firstMomentId)) {
    if (isFull) {
      manifest.nextMomentId = id;
      return;
    }
    if (!moment) {
      manifest.unreadableMomentIds.push(id);
      continue;
    }
    manifest.moments.push(moment);
    if (content) {
      const wallClockTime = getWallClockTime(new Date(moment.capturedAt), moment.timeZone);
      yield { path: moment.file, content, wallClockTime };
      byteCount += content.length;
    } else {
      manifest.missingFiles.push(moment.file);
    }
    isFull = byteCount >= maxByteCount || context.clock.now().getTime() >= deadline;
  }
}

/** Yields the media files of one volume, then the files that describe them. */
export async function* generateArchiveEntries(
  context: ExportContext,
  options: VolumeOptions,
  manifest: ArchiveManifest,
): AsyncGenerator<ZipEntry> {
  const { mediaStore, now, user } = context;
  const wallClockTime = getWallClockTime(now, timeZoneSchema.catch('UTC').parse(user.timeZone));
  const accountFields = await readExportedAccount(context);
  yield* generateMediaEntries(context, options, manifest);

  if (user.avatarKind === 'photo') {
    const content = await readObject(mediaStore, user.avatarValue);
    if (content) {
      yield { path: EXPORT_PATHS.avatar, content, wallClockTime };
    } else {
      manifest.missingFiles.push(EXPORT_PATHS.avatar);
    }
  }

  const { moments, nextMomentId, ...omissions } = manifest;
  const volume = { number: options.volumeNumber, isLast: nextMomentId === null };
  const account = { ...accountFields, exportedAt: now.toISOString(), volume, ...omissions };
  yield { path: EXPORT_PATHS.moments, content: JSON.stringify(moments, null, 2), wallClockTime };
  yield { path: EXPORT_PATHS.account, content: JSON.stringify(account, null, 2), wallClockTime };
  yield { path: EXPORT_PATHS.page, content: renderExportPage({ account, moments }), wallClockTime };
}
