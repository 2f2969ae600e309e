import { Readable } from 'node:stream';

import {
  addCaptureTime,
  type ExportedMoment,
  momentSchema,
  timeZoneSchema,
  toExportedMoment,
} from '@fernday/domain';
import { FieldPath, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { readPages } from '../core/paging';
import { readObject } from '../media/readObject';
import type { ExportContext } from './exportContext';

/** Concurrent downloads overlap the media store's latency. Each buffers up to `MAX_MEDIA_BYTES`. */
const DOWNLOAD_CONCURRENCY = 4;

/** The rules accept a `timeZone` that this runtime does not know, which must not fail an export. */
const exportableMomentSchema = momentSchema.extend({ timeZone: timeZoneSchema.catch('UTC') });

interface LoadedMoment {
  id: string;
  /** Null when the document is corrupt. */
  moment: ExportedMoment | null;
  /** Null when the file is missing. */
  content: Uint8Array | null;
}

async function loadMoment(
  context: ExportContext,
  snapshot: QueryDocumentSnapshot,
): Promise<LoadedMoment> {
  const { id } = snapshot;
  const { data: moment, error } = exportableMomentSchema.safeParse(snapshot.data());
  if (!moment) {
    context.logger.error(`${snapshot.ref.path} does not match momentSchema`, error);
    return { id, moment: null, content: null };
  }
  const [content, tags] = await Promise.all([
    readObject(context.mediaStore, moment.mediaKey),
    Promise.all(moment.taggedUserIds.map(context.readPerson)),
  ]);
  const { placeNames } = context.user;
  const details = { isFileMissing: content === null, placeNames, tags, source: 'server' } as const;
  return {
    id,
    moment: toExportedMoment(moment, details, context.now),
    content:
      content && moment.mediaType === 'photo'
        ? addCaptureTime(content, new Date(moment.capturedAt), moment.timeZone)
        : content,
  };
}

/** Yields the moments from `firstMomentId` on, in date order, which is the order of their ids. */
export function loadMoments(
  context: ExportContext,
  firstMomentId?: string,
): AsyncIterable<LoadedMoment> {
  const query = context.firestore
    .collection('moments')
    .where('ownerId', '==', context.userId)
    .orderBy(FieldPath.documentId());
  return Readable.from(readPages(firstMomentId ? query.startAt(firstMomentId) : query))
    .flatMap(snapshots => snapshots)
    .map(snapshot => loadMoment(context, snapshot), { concurrency: DOWNLOAD_CONCURRENCY });
}
