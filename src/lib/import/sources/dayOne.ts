import { getLocalDate, type MediaType, SECOND_MS, timeZoneSchema } from '@fernday/domain';
import { compact } from 'es-toolkit/array/compact';
import { z } from 'zod';

import { type Archive, type ArchiveFile, indexFiles } from './archive';
import { createDayOneNote, listEmbeddedIdentifiers } from './dayOneText';
import {
  createFallbackSchema,
  getField,
  instantSchema,
  isEntryList,
  listRawEntries,
  type Manifest,
  skipInvalidEntry,
} from './manifests';
import { flatMapChunks, flatMapEntries, getStepContext, type ReadContext } from './readContext';
import { createArchiveItem, type EntryDetails, skipEntry, type SourceItem } from './sourceItems';

const MEDIA_DIRECTORIES: Record<MediaType, string> = { photo: 'photos/', video: 'videos/' };

/** The Markdown of a long entry takes a twentieth of a task's budget on Hermes. */
const CONVERSIONS_PER_TASK = 10;

const attachmentSchema = z.object({
  identifier: createFallbackSchema(z.string()),
  md5: createFallbackSchema(z.string()),
  type: createFallbackSchema(z.string()),
  orderInEntry: createFallbackSchema(z.number()),
  /** In seconds. */
  duration: createFallbackSchema(z.number().nonnegative()),
});
type Attachment = z.infer<typeof attachmentSchema> & { fileType: MediaType };

const entrySchema = z.object({
  creationDate: instantSchema,
  timeZone: createFallbackSchema(timeZoneSchema),
  text: createFallbackSchema(z.string()),
  location: createFallbackSchema(
    z.object({
      latitude: z.number().default(NaN),
      longitude: z.number().default(NaN),
      timeZoneName: createFallbackSchema(timeZoneSchema),
    }),
  ),
  photos: createFallbackSchema(z.array(createFallbackSchema(attachmentSchema))),
  videos: createFallbackSchema(z.array(createFallbackSchema(attachmentSchema))),
});
type Entry = z.infer<typeof entrySchema>;

interface MediaIndex {
  /** By lower-case path without the extension, which differs between devices. */
  filesByStem: Map<string, ArchiveFile>;
  attachmentsByIdentifier: Map<string | null, Attachment>;
}

/** Checks only `entries`: the user chooses the file name, and `metadata.version` varies by device. */
export function isDayOneManifest({ json }: Manifest): boolean {
  return isEntryList(getField(json, 'entries'), 'creationDate');
}

function getStem({ directory, name }: ArchiveFile): string {
  return directory.toLowerCase() + name.split('.')[0];
}

/** Lists the photos and videos of `entry` in display order. */
function listAttachments({ photos, videos }: Entry): Attachment[] {
  return [
    ...compact(photos ?? []).map((photo): Attachment => ({ ...photo, fileType: 'photo' })),
    ...compact(videos ?? []).map((video): Attachment => ({ ...video, fileType: 'video' })),
  ].sort((first, second) => (first.orderInEntry ?? 0) - (second.orderInEntry ?? 0));
}

function getDetails(entry: Entry, defaultTimeZone: string): EntryDetails {
  const { creationDate, location } = entry;
  const timeZone = entry.timeZone ?? location?.timeZoneName ?? defaultTimeZone;
  return {
    source: 'day-one',
    localDate: getLocalDate(new Date(creationDate), timeZone),
    capturedAt: creationDate,
    timeZone,
    text: createDayOneNote(entry.text ?? ''),
    mood: null,
    coordinates: location && { lat: location.latitude, lon: location.longitude },
  };
}

function convertEntry(
  entry: Entry,
  manifest: Manifest,
  { filesByStem, attachmentsByIdentifier }: MediaIndex,
  defaultTimeZone: string,
): SourceItem[] {
  const details = getDetails(entry, defaultTimeZone);
  const ownAttachments = listAttachments(entry);
  // A reused photo is embedded in the text, and has its record in another entry.
  const reusedAttachments = listEmbeddedIdentifiers(entry.text ?? '')
    .filter(identifier => !ownAttachments.some(attachment => attachment.identifier === identifier))
    .map(identifier => attachmentsByIdentifier.get(identifier));

  const items = [...ownAttachments, ...reusedAttachments].map((attachment): SourceItem => {
    if (!attachment?.md5) {
      return skipEntry(details, manifest.path, 'media-missing');
    }
    const { fileType, md5, type, duration } = attachment;
    const stem = manifest.directory + MEDIA_DIRECTORIES[fileType] + md5;
    return createArchiveItem(details, {
      path: type ? `${stem}.${type}` : stem,
      location: filesByStem.get(stem.toLowerCase())?.location,
      fileType,
      durationMs: duration && duration * SECOND_MS,
    });
  });
  return items.length > 0 ? items : [skipEntry(details, manifest.path, 'no-media')];
}

export async function readDayOneItems(
  context: ReadContext,
  { files }: Archive,
  manifests: Manifest[],
): Promise<SourceItem[]> {
  const rawEntries = manifests
    .filter(isDayOneManifest)
    .flatMap(manifest => listRawEntries(manifest, getField(manifest.json, 'entries')));
  const mediaIndex: MediaIndex = {
    filesByStem: await indexFiles(getStepContext(context, 0, 3), files, getStem),
    attachmentsByIdentifier: new Map(),
  };
  const parsedEntries = await flatMapEntries(
    getStepContext(context, 1, 3),
    rawEntries,
    rawEntry => {
      const entry = entrySchema.safeParse(rawEntry.value).data;
      for (const attachment of entry ? listAttachments(entry) : []) {
        mediaIndex.attachmentsByIdentifier.set(attachment.identifier, attachment);
      }
      return { rawEntry, entry };
    },
  );
  return flatMapChunks(
    getStepContext(context, 2, 3),
    parsedEntries,
    CONVERSIONS_PER_TASK,
    chunkEntries =>
      chunkEntries.flatMap(({ rawEntry, entry }) =>
        entry
          ? convertEntry(entry, rawEntry.manifest, mediaIndex, context.timeZone)
          : [skipInvalidEntry(rawEntry)],
      ),
  );
}
