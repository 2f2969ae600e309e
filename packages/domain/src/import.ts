import { z } from 'zod';

import { BYTES_PER_GB } from './byteUnits';
import {
  getLocalDate,
  type LocalDate,
  localDateSchema,
  timestampSchema,
  timeZoneSchema,
} from './dates';
import {
  MAX_MEDIA_BYTES,
  MAX_PREVIEW_IMAGE_BYTES,
  MAX_VIDEO_DURATION_MS,
  type SignedUpload,
} from './media';
import { IMPORT_SOURCES, MAX_NOTE_LENGTH, mediaTypeSchema, type Moment, MOODS } from './moment';
import { isWithinTextLimit } from './text';
import type { User } from './user';

export const MAX_DAYS_PER_IMPORT_REQUEST = 25;

/** Ten years of the largest videos are 29.2 GB, without their thumbnails. */
export const MAX_IMPORTED_BYTES = 32 * BYTES_PER_GB;

export const MIN_IMPORT_DATE: LocalDate = '1971-01-01';

/** Parses `imports/{userId}`, which only the server writes. */
export const importRecordSchema = z.object({
  /** The size of the account's imported media and thumbnails. */
  byteCount: z.number(),
  /** The number of imported days for each `permanentAt`. An entry can have expired. */
  recentDays: z.array(z.object({ permanentAt: timestampSchema, dayCount: z.number() })),
  /** When the user pressed Undo, oldest first. */
  undoTimes: z.array(timestampSchema),
});
export type ImportRecord = z.infer<typeof importRecordSchema>;

const dayMediaShape = {
  localDate: localDateSchema,
  /** With `localDate` and `mediaType`, it gives the keys of `getMomentMediaKeys`. */
  captureId: z.uuid(),
  mediaType: mediaTypeSchema,
};

const importUploadSchema = z.strictObject({
  ...dayMediaShape,
  mediaByteCount: z.int().min(1).max(MAX_MEDIA_BYTES, 'media-too-large'),
  thumbnailByteCount: z.int().min(1).max(MAX_PREVIEW_IMAGE_BYTES, 'media-too-large'),
});

/** The conditions of `isWeather` in firestore.rules. */
export const importedWeatherSchema = z.strictObject({
  tempC: z.number().min(-100).max(100),
  symbol: z.string().regex(/^(sunny|clear|cloudy|fog|rain|snow|storm|wind)$/),
  fetchedAt: z.int().min(0).max(Date.UTC(9999, 0)),
});

const importedDaySchema = z.strictObject({
  ...dayMediaShape,
  source: z.enum(IMPORT_SOURCES),
  timeZone: timeZoneSchema,
  /** Epoch milliseconds. */
  capturedAt: z.int(),
  durationMs: z.int().min(0).max(MAX_VIDEO_DURATION_MS).nullable(),
  thumbHash: z.base64().max(64),
  mood: z.enum(MOODS).nullable(),
  note: z
    .string()
    .refine(note => isWithinTextLimit(note, MAX_NOTE_LENGTH), 'note-too-long')
    .nullable(),
  weather: importedWeatherSchema.nullish(),
  coordinates: z
    .strictObject({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) })
    .nullable(),
});

export const importRequestSchemas = {
  createImportUploadUrls: z.strictObject({
    days: z.array(importUploadSchema).min(1).max(MAX_DAYS_PER_IMPORT_REQUEST),
  }),
  importDays: z.strictObject({
    days: z.array(importedDaySchema).min(1).max(MAX_DAYS_PER_IMPORT_REQUEST),
    /** From the import's first `createImportUploadUrls`. A later Undo causes `import-undone`. */
    undoCount: z.int().min(0),
  }),
  undoImport: z.strictObject({}),
};

export interface ImportResponses {
  createImportUploadUrls: {
    /** In the order of `days`; null for a date that has a moment, is out of range or is repeated. */
    uploads: ({ media: SignedUpload; thumbnail: SignedUpload } | null)[];
    /** The length of the record's `undoTimes`. */
    undoCount: number;
  };
  importDays: {
    /** The dates of `days` whose moment now has their media, also from an earlier, identical call. */
    importedDates: LocalDate[];
    /** The latest `permanentAt` of those moments, or 0 when there are none. */
    permanentAt: number;
  };
  undoImport: { removedDayCount: number };
}

export const IMPORT_ERROR_REASONS = [
  'import-limit-reached',
  'import-undone',
  'import-file-missing',
  'archive-not-zip',
  'archive-truncated',
  'archive-encrypted',
  'archive-empty',
  'archive-nested',
  'archive-data-only',
  'archive-day-one-classic',
  'archive-apple-journal',
  'archive-too-new',
  'archive-unrecognized',
  'archive-manifest-invalid',
  'archive-too-large',
] as const;

/** Returns the date on which `user` created the account. Only earlier dates can be imported. */
export function getJoinDate(user: Pick<User, 'createdAt' | 'joinDate' | 'timeZone'>): LocalDate {
  const { createdAt, joinDate, timeZone } = user;
  // The rules accept a `timeZone` that this runtime does not know.
  return joinDate ?? getLocalDate(new Date(createdAt), timeZoneSchema.catch('UTC').parse(timeZone));
}

/** Returns whether one of `undoTimes` has removed `moment`, whose document can still exist. */
export function isUndone(
  moment: Pick<Moment, 'createdAt' | 'permanentAt'>,
  undoTimes: readonly number[],
): boolean {
  const { createdAt, permanentAt } = moment;
  return (
    permanentAt !== undefined &&
    undoTimes.some(undoTime => undoTime >= createdAt && undoTime < permanentAt)
  );
}

/** Returns the number of imported days that Undo would remove at `now`. */
export function countUndoableDays(record: ImportRecord | null, now: Date): number {
  return (record?.recentDays ?? [])
    .filter(({ permanentAt }) => now.getTime() < permanentAt)
    .reduce((total, { dayCount }) => total + dayCount, 0);
}
