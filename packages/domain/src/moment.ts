import { z } from 'zod';

import { localDateSchema, timestampSchema } from './dates';
import { HOUR_MS } from './durations';
import { placeSchema } from './place';

export const MAX_NOTE_LENGTH = 280;

/** The server accepts a new moment until this long after its `sealAt`. */
export const LATE_UPLOAD_WINDOW_MS = 48 * HOUR_MS;

export const MOODS = ['happy', 'calm', 'loved', 'tired', 'sad', 'stressed'] as const;
export type Mood = (typeof MOODS)[number];

/** Ordered from the narrowest audience to the widest. */
export const VISIBILITIES = ['private', 'friends', 'globe'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export const mediaTypeSchema = z.enum(['photo', 'video']);
export type MediaType = z.infer<typeof mediaTypeSchema>;

export const IMPORT_SOURCES = ['photos', 'day-one', 'bereal', 'fernday'] as const;
export type ImportSource = (typeof IMPORT_SOURCES)[number];

/** The publication status that the server writes to a moment with `globe` visibility. */
const globeStatusSchema = z.enum(['published', 'invalid-media', 'removed', 'banned']);
export type GlobeStatus = z.infer<typeof globeStatusSchema>;

export const weatherSchema = z.object({
  tempC: z.number(),
  symbol: z.string(),
  fetchedAt: timestampSchema,
});
export type Weather = z.infer<typeof weatherSchema>;

/** Parses `moments/{ownerId}_{localDate}` or its stored copy. Timestamps become epoch milliseconds. */
export const momentSchema = z.object({
  ownerId: z.string(),
  localDate: localDateSchema,
  timeZone: z.string(),
  mediaType: mediaTypeSchema,
  durationMs: z.number().nullable(),
  mediaKey: z.string(),
  thumbKey: z.string(),
  thumbHash: z.base64(),
  mood: z.enum(MOODS).nullable(),
  note: z.string().nullable(),
  weather: weatherSchema.nullable(),
  place: placeSchema.nullable(),
  /** Set once the owner has removed a `place`. A retake then leaves a null `place` unchanged. */
  wasPlaceRemoved: z.boolean().optional(),
  visibility: z.enum(VISIBILITIES),
  /**
   * When the owner last chose `visibility`. A client does not apply a wider visibility that was
   * chosen before this time.
   */
  visibilityChosenAt: timestampSchema.optional(),
  state: z.enum(['draft', 'sealed']),
  taggedUserIds: z.array(z.string()),
  /** Users who removed their own tag. The owner cannot tag them again. */
  untaggedUserIds: z.array(z.string()).optional(),
  globeStatus: globeStatusSchema.optional(),
  /** Present only on an imported moment. */
  importedFrom: z.enum(IMPORT_SOURCES).optional(),
  /** The midnight after the import, until which Undo removes the moment. */
  permanentAt: timestampSchema.optional(),
  capturedAt: timestampSchema,
  sealAt: timestampSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Moment = z.infer<typeof momentSchema>;

export const momentRequestSchemas = { getServerTime: z.strictObject({}) };

export interface MomentResponses {
  /** `timeMs` is in epoch milliseconds. */
  getServerTime: { timeMs: number };
}

export const MOMENT_ERROR_REASONS = [
  'moment-sealed',
  'moment-too-late',
  'clock-incorrect',
  'note-too-long',
] as const;

/** A moment is sealed from `sealAt` on, even when the seal job has not updated `state` yet. */
export function isSealed(moment: Pick<Moment, 'state' | 'sealAt'>, now: Date): boolean {
  return moment.state === 'sealed' || now.getTime() >= moment.sealAt;
}

/** Returns the visibility of `moment` at `now`: `globe` becomes `friends` once it is sealed. */
export function getEffectiveVisibility(
  moment: Pick<Moment, 'state' | 'sealAt' | 'visibility'>,
  now: Date,
): Visibility {
  return moment.visibility === 'globe' && isSealed(moment, now) ? 'friends' : moment.visibility;
}
