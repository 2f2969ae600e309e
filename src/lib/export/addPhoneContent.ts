import {
  addCaptureTime,
  EXPORT_PATHS,
  type ExportedDay,
  type ExportedMoment,
  type ExportedPerson,
  findNamedPlace,
  formatInstant,
  getExportMediaPath,
  getInstant,
  getPlaceKey,
  MEDIA_FILE_EXTENSIONS,
  type Moment,
  type NamedPlace,
  type PlaceNames,
  toExportedMoment,
  toExportedPerson,
} from '@fernday/domain';
import { renderExportPage } from '@fernday/strings';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { sortBy } from 'es-toolkit/array/sortBy';

import type { MediaCache } from '@/lib/media/mediaCache';

import type { ExportServices } from './exportTypes';
import type { PhoneContent } from './listPhoneContent';
import { listUnsavedItems, type UnsavedItem } from './listUnsavedItems';

interface ArchiveContext extends ExportServices {
  mediaCache: MediaCache;
  /** Holds the extracted archive. */
  contentDirectory: string;
}

/** One entry of unsaved/unsaved.json. */
type ExportedUnsavedItem = ExportedDay & Pick<UnsavedItem, 'reason' | 'rawRecord'>;

function readPeople({ repositories }: ArchiveContext, ids: string[]): Promise<ExportedPerson[]> {
  return Promise.all(
    ids.map(async id => toExportedPerson(id, await repositories.friends.getProfile(id))),
  );
}

/** Writes a capture to `file` in the archive. Returns false when the phone has lost its file. */
async function copyMedia(
  { contentDirectory, fileSystem, mediaCache }: ArchiveContext,
  capture: Pick<Moment, 'capturedAt' | 'mediaKey' | 'mediaType' | 'timeZone'>,
  file: string,
): Promise<boolean> {
  const sourcePath = await mediaCache.getPath(capture.mediaKey);
  const outputPath = `${contentDirectory}/${file}`;
  if ((await fileSystem.getByteCount(sourcePath)) === null) {
    return false;
  }
  if (capture.mediaType === 'photo') {
    const jpeg = await fileSystem.readBytes(sourcePath);
    await fileSystem.writeBytes(
      outputPath,
      addCaptureTime(jpeg, new Date(capture.capturedAt), capture.timeZone),
    );
  } else {
    await fileSystem.copyFile(sourcePath, outputPath);
  }
  return true;
}

async function exportMoment(
  context: ArchiveContext,
  moment: Moment,
  placeNames: PlaceNames,
): Promise<ExportedMoment> {
  const isFileMissing = !(await copyMedia(context, moment, getExportMediaPath(moment)));
  const tags = await readPeople(context, moment.taggedUserIds);
  return toExportedMoment(
    moment,
    { isFileMissing, placeNames, tags, source: 'phone' },
    context.clock.now(),
  );
}

async function exportUnsavedItem(
  context: ArchiveContext,
  { capturedAt, media, taggedUserIds, ...fields }: UnsavedItem,
  itemNumber: number,
  placeNames: PlaceNames,
): Promise<ExportedUnsavedItem> {
  const { localDate, timeZone } = fields;
  const details = {
    ...fields,
    capturedAt: capturedAt === null ? null : formatInstant(capturedAt),
    placeName: findNamedPlace(placeNames, fields.place)?.name ?? null,
    tags: await readPeople(context, taggedUserIds),
  };
  if (!media) {
    return { ...details, mediaType: null, file: null, isFileMissing: false };
  }
  const file = `unsaved/${localDate}-${itemNumber}.${MEDIA_FILE_EXTENSIONS[media.mediaType]}`;
  // Without a capture time, noon still files the photo under `localDate`.
  const noonMs = getInstant(localDate, '12:00', timeZone).getTime();
  const isCopied = await copyMedia(
    context,
    { ...media, timeZone, capturedAt: capturedAt ?? noonMs },
    file,
  );
  return { ...details, mediaType: media.mediaType, file, isFileMissing: !isCopied };
}

/**
 * Adds `content` to an extracted archive. A date that the archive lacks becomes a moment. Anything
 * else goes under unsaved/, so that no entry from the server is replaced.
 */
export async function addPhoneContent(
  context: ArchiveContext,
  content: PhoneContent,
): Promise<void> {
  const { clock, contentDirectory, fileSystem } = context;
  const readFile = (file: string): Promise<string> =>
    fileSystem.readText(`${contentDirectory}/${file}`);
  const writeFile = (file: string, text: string): Promise<void> =>
    fileSystem.writeText(`${contentDirectory}/${file}`, text);

  const account = JSON.parse(await readFile(EXPORT_PATHS.account));
  const serverMoments: ExportedMoment[] = JSON.parse(await readFile(EXPORT_PATHS.moments));
  const namedPlaces: NamedPlace[] = account.namedPlaces ?? [];
  const placeNames = Object.fromEntries(namedPlaces.map(place => [getPlaceKey(place), place.name]));

  const phoneMoments: ExportedMoment[] = [];
  for (const entry of differenceBy(content.entries, serverMoments, day => day.localDate)) {
    phoneMoments.push(await exportMoment(context, entry, placeNames));
  }
  const unsavedItems: ExportedUnsavedItem[] = [];
  for (const item of listUnsavedItems(content, serverMoments, clock.getTimeZone())) {
    unsavedItems.push(await exportUnsavedItem(context, item, unsavedItems.length + 1, placeNames));
  }

  const moments = sortBy([...serverMoments, ...phoneMoments], ['localDate']);
  await writeFile(EXPORT_PATHS.moments, JSON.stringify(moments, null, 2));
  await writeFile(EXPORT_PATHS.page, renderExportPage({ account, moments, unsavedItems }));
  if (unsavedItems.length > 0) {
    await writeFile(EXPORT_PATHS.unsavedItems, JSON.stringify(unsavedItems, null, 2));
  }
}
