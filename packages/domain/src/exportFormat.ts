import { getMomentId } from './ids';
import { MEDIA_FILE_EXTENSIONS } from './mediaKeys';
import {
  getEffectiveVisibility,
  type ImportSource,
  isSealed,
  type Moment,
  type Weather,
} from './moment';
import { findNamedPlace, type PlaceNames } from './placeNames';
import type { Profile } from './user';

/** Increase this when a field is removed or changes meaning. docs/export.md describes the format. */
export const EXPORT_FORMAT_VERSION = 1;
export const EXPORT_CONTENT_TYPE = 'application/zip';

export const EXPORT_PATHS = {
  account: 'account.json',
  avatar: 'avatar.jpg',
  moments: 'moments.json',
  page: 'index.html',
  unsavedItems: 'unsaved/unsaved.json',
} as const;

/** `handle` and `displayName` are null when the person's account is deleted or blocks the user. */
export interface ExportedPerson {
  id: string;
  handle: string | null;
  displayName: string | null;
}

/** One entry of moments.json. Instants are ISO 8601 strings in UTC. */
export interface ExportedMoment extends Pick<
  Moment,
  | 'localDate'
  | 'timeZone'
  | 'mediaType'
  | 'durationMs'
  | 'mood'
  | 'note'
  | 'place'
  | 'visibility'
  | 'state'
> {
  id: string;
  file: string;
  isFileMissing: boolean;
  weather: (Omit<Weather, 'fetchedAt'> & { fetchedAt: string }) | null;
  /** The user's own name for `place`. */
  placeName: string | null;
  tags: ExportedPerson[];
  source: 'server' | 'phone';
  importedFrom: ImportSource | null;
  capturedAt: string;
  sealAt: string;
  createdAt: string;
  updatedAt: string;
}

/** The fields that the entries of moments.json and unsaved.json share. */
export interface ExportedDay extends Pick<
  ExportedMoment,
  'localDate' | 'timeZone' | 'isFileMissing' | 'mood' | 'note' | 'place' | 'placeName' | 'tags'
> {
  mediaType: Moment['mediaType'] | null;
  /** Null when the entry has details only. */
  file: string | null;
  capturedAt: string | null;
}

export function formatInstant(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** Returns the path of a moment's media inside the archive. */
export function getExportMediaPath(moment: Pick<Moment, 'localDate' | 'mediaType'>): string {
  return `media/${moment.localDate}.${MEDIA_FILE_EXTENSIONS[moment.mediaType]}`;
}

export function toExportedPerson(id: string, profile: Profile | null): ExportedPerson {
  return { id, handle: profile?.handle ?? null, displayName: profile?.displayName ?? null };
}

interface ExportDetails extends Pick<ExportedMoment, 'isFileMissing' | 'tags' | 'source'> {
  placeNames: PlaceNames | undefined;
}

export function toExportedMoment(
  moment: Moment,
  { isFileMissing, placeNames, tags, source }: ExportDetails,
  now: Date,
): ExportedMoment {
  const { weather } = moment;
  return {
    id: getMomentId(moment.ownerId, moment.localDate),
    localDate: moment.localDate,
    timeZone: moment.timeZone,
    mediaType: moment.mediaType,
    durationMs: moment.durationMs,
    file: getExportMediaPath(moment),
    isFileMissing,
    mood: moment.mood,
    note: moment.note,
    weather: weather && { ...weather, fetchedAt: formatInstant(weather.fetchedAt) },
    place: moment.place,
    placeName: findNamedPlace(placeNames, moment.place)?.name ?? null,
    tags,
    visibility: getEffectiveVisibility(moment, now),
    state: isSealed(moment, now) ? 'sealed' : 'draft',
    source,
    importedFrom: moment.importedFrom ?? null,
    capturedAt: formatInstant(moment.capturedAt),
    sealAt: formatInstant(moment.sealAt),
    createdAt: formatInstant(moment.createdAt),
    updatedAt: formatInstant(moment.updatedAt),
  };
}
