import { Readable } from 'node:stream';

import {
  EXPORT_MOMENTS_PATH,
  type ExportedMoment,
  type Moment,
  momentSchema,
  toExportedMoment,
} from '@fernday/domain';

import { readPages } from '../core/paging';
import { readObject } from '../media/readObject';
import type { ExportContext } from './exportContext';
import type { ZipEntry } from './putZip';
import { EXPORT_AVATAR_PATH, readExportedAccount } from './readExportedAccount';

/** Concurrent downloads overlap the media store's latency. Each buffers up to `MAX_MEDIA_BYTES`. */
const DOWNLOAD_CONCURRENCY = 4;

/** `generateArchiveEntries` appends to these lists as it yields entries. */
export interface ArchiveManifest {
  moments: ExportedMoment[];
  missingFiles: string[];
  unreadableMomentIds: string[];
}

interface LoadedMoment {
  moment: ExportedMoment;
  content: Buffer | null;
}

/** Yields the moments in date order, which is the order of their ids. */
async function* readMoments(
  { firestore, logger, userId }: ExportContext,
  manifest: ArchiveManifest,
): AsyncGenerator<Moment> {
  const query = firestore.collection('moments').where('ownerId', '==', userId);
  for await (const snapshots of readPages(query)) {
    for (const snapshot of snapshots) {
      const { data: moment, error } = momentSchema.safeParse(snapshot.data());
      if (moment) {
        yield moment;
      } else {
        logger.error(`${snapshot.ref.path} does not match momentSchema`, error);
        manifest.unreadableMomentIds.push(snapshot.id);
      }
    }
  }
}

async function loadMoment(context: ExportContext, moment: Moment): Promise<LoadedMoment> {
  const [content, tags] = await Promise.all([
    readObject(context.mediaStore, moment.mediaKey),
    Promise.all(moment.taggedUserIds.map(context.readPerson)),
  ]);
  const details = { isFileMissing: content === null, tags, source: 'server' } as const;
  return { moment: toExportedMoment(moment, details, context.now), content };
}

/** Yields the media of each moment and the avatar photo, with null content for a missing file. */
async function* loadMediaFiles(
  context: ExportContext,
  manifest: ArchiveManifest,
): AsyncGenerator<Omit<ZipEntry, 'content'> & { content: Buffer | null }> {
  const { now, user } = context;
  const loadedMoments: AsyncIterable<LoadedMoment> = Readable.from(
    readMoments(context, manifest),
  ).map(moment => loadMoment(context, moment), { concurrency: DOWNLOAD_CONCURRENCY });

  for await (const { moment, content } of loadedMoments) {
    manifest.moments.push(moment);
    yield { path: moment.file, content, modifiedAt: new Date(moment.capturedAt) };
  }
  if (user.avatarKind === 'photo') {
    const content = await readObject(context.mediaStore, user.avatarValue);
    yield { path: EXPORT_AVATAR_PATH, content, modifiedAt: now };
  }
}

function createJsonEntry(path: string, value: unknown, modifiedAt: Date): ZipEntry {
  return { path, content: JSON.stringify(value, null, 2), modifiedAt };
}

/** Yields the media files, then the JSON files, which include `manifest.missingFiles`. */
export async function* generateArchiveEntries(
  context: ExportContext,
  manifest: ArchiveManifest,
): AsyncGenerator<ZipEntry> {
  const account = await readExportedAccount(context);
  for await (const { path, content, modifiedAt } of loadMediaFiles(context, manifest)) {
    if (content) {
      yield { path, content, modifiedAt };
    } else {
      manifest.missingFiles.push(path);
    }
  }
  const { moments, ...omissions } = manifest;
  yield createJsonEntry(EXPORT_MOMENTS_PATH, moments, context.now);
  yield createJsonEntry('account.json', { ...account, ...omissions }, context.now);
}
