import {
  AppError,
  EXPORT_FORMAT_VERSION,
  EXPORT_PATHS,
  getInstant,
  importedWeatherSchema,
  localDateSchema,
  mediaTypeSchema,
  MOODS,
  placeNameFormSchema,
  timeZoneSchema,
} from '@fernday/domain';
import { z } from 'zod';

import { type Archive, type ArchiveFile, indexFiles } from './archive';
import {
  createFallbackSchema,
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
  timeZone: createFallbackSchema(timeZoneSchema),
  capturedAt: createFallbackSchema(instantSchema),
  file: createFallbackSchema(z.string()),
  mediaType: createFallbackSchema(mediaTypeSchema),
  durationMs: createFallbackSchema(z.number().nonnegative()),
  mood: createFallbackSchema(z.enum(MOODS)),
  note: createFallbackSchema(z.string()),
  place: createFallbackSchema(z.object({ lat: z.number(), lon: z.number() })),
  placeName: createFallbackSchema(placeNameFormSchema.shape.name),
  weather: createFallbackSchema(
    importedWeatherSchema.extend({
      fetchedAt: instantSchema.pipe(importedWeatherSchema.shape.fetchedAt),
    }),
  ),
});

/** What the moments of an archive share. */
interface ExportContext {
  filesByPath: Map<string, ArchiveFile>;
  hiddenDates: Set<unknown>;
  defaultTimeZone: string;
}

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
  { filesByPath, hiddenDates, defaultTimeZone }: ExportContext,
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
    weather: moment.weather ?? undefined,
    placeName: moment.placeName ?? undefined,
    isHidden: hiddenDates.has(localDate),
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
  const accounts = manifests.filter(({ name }) => name === EXPORT_PATHS.account);
  accounts.forEach(assertSupportedVersion);
  const hiddenDates = new Set(
    accounts.flatMap(({ json }) => getField(getField(json, 'settings'), 'hiddenDates')),
  );
  const filesByPath = await indexFiles(getStepContext(context, 0, 2), files, file =>
    file.path.toLowerCase(),
  );
  const rawEntries = manifests
    .filter(isFerndayManifest)
    .flatMap(manifest => listRawEntries(manifest, manifest.json));
  return flatMapEntries(getStepContext(context, 1, 2), rawEntries, rawEntry =>
    convertMoment(rawEntry, { filesByPath, hiddenDates, defaultTimeZone: context.timeZone }),
  );
}
