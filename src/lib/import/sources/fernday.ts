import {
  AppError,
  EXPORT_FORMAT_VERSION,
  EXPORT_PATHS,
  getInstant,
  localDateSchema,
  mediaTypeSchema,
  MOODS,
  timeZoneSchema,
} from '@fernday/domain';
import { z } from 'zod';

import { type Archive, type ArchiveFile, indexFiles } from './archive';
import {
  allowInvalid,
  getField,
  instantSchema,
  isEntryList,
  listRawEntries,
  type Manifest,
  type RawEntry,
  skipInvalidEntry,
} from './manifests';
import { createExactNote } from './noteText';
import { flatMapEntries, getStepContext, type ReadContext } from './readContext';
import { createArchiveItem, type EntryDetails, type SourceItem } from './sourceItems';

/** The fields of `ExportedMoment` that an import keeps. Every released format has them. */
const momentSchema = z.object({
  localDate: localDateSchema,
  timeZone: allowInvalid(timeZoneSchema),
  capturedAt: allowInvalid(instantSchema),
  file: allowInvalid(z.string()),
  mediaType: allowInvalid(mediaTypeSchema),
  durationMs: allowInvalid(z.number().nonnegative()),
  mood: allowInvalid(z.enum(MOODS)),
  note: allowInvalid(z.string()),
  place: allowInvalid(z.object({ lat: z.number(), lon: z.number() })),
});

export function isFerndayManifest({ name, json }: Manifest): boolean {
  return (
    (name === EXPORT_PATHS.moments && isEntryList(json, 'localDate')) ||
    (name === EXPORT_PATHS.account && getField(json, 'formatVersion') !== undefined)
  );
}

function assertSupportedVersion({ json }: Manifest): void {
  const formatVersion = Number(getField(json, 'formatVersion'));
  if (formatVersion > EXPORT_FORMAT_VERSION) {
    throw new AppError(
      'archive-too-new',
      `formatVersion must be at most ${EXPORT_FORMAT_VERSION}, received ${formatVersion}`,
    );
  }
}

function convertMoment(
  rawEntry: RawEntry,
  filesByPath: Map<string, ArchiveFile>,
  defaultTimeZone: string,
): SourceItem {
  const moment = momentSchema.safeParse(rawEntry.value).data;
  if (!moment) {
    return skipInvalidEntry(rawEntry);
  }
  const { localDate, file, mediaType, durationMs } = moment;
  if (!file || !mediaType) {
    return { path: rawEntry.manifest.path, localDate, reason: 'unreadable' };
  }
  const timeZone = moment.timeZone ?? defaultTimeZone;
  const details: EntryDetails = {
    source: 'fernday',
    localDate,
    capturedAt: moment.capturedAt ?? getInstant(localDate, '12:00', timeZone).getTime(),
    timeZone,
    text: moment.note === null ? undefined : createExactNote(moment.note),
    mood: moment.mood,
    coordinates: moment.place,
  };
  const path = rawEntry.manifest.directory + file;
  const location = filesByPath.get(path.toLowerCase())?.location;
  return createArchiveItem(details, { path, location, fileType: mediaType, durationMs });
}

/** Reads the moments of every volume in the archive. Content under unsaved/ is not a moment. */
export async function readFerndayItems(
  context: ReadContext,
  { files }: Archive,
  manifests: Manifest[],
): Promise<SourceItem[]> {
  manifests.filter(({ name }) => name === EXPORT_PATHS.account).forEach(assertSupportedVersion);
  const filesByPath = await indexFiles(getStepContext(context, 0, 2), files, file =>
    file.path.toLowerCase(),
  );
  const rawEntries = manifests
    .filter(isFerndayManifest)
    .flatMap(manifest => listRawEntries(manifest, manifest.json));
  return flatMapEntries(getStepContext(context, 1, 2), rawEntries, rawEntry =>
    convertMoment(rawEntry, filesByPath, context.timeZone),
  );
}
