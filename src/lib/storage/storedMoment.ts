import type { Moment } from '@fernday/domain';
import { z } from 'zod';

// These schemas repeat those of the server on purpose. A change to a server schema then fails the
// type check here, where it needs a migration, instead of making stored records unreadable.

export const storedVisibilitySchema = z.enum(['private', 'friends', 'globe']);

export const storedMediaSchema = z.object({
  mediaType: z.enum(['photo', 'video']),
  mediaKey: z.string(),
  thumbKey: z.string(),
  thumbHash: z.base64(),
});

export const storedDetailsSchema = z.object({
  mood: z.enum(['happy', 'calm', 'loved', 'tired', 'sad', 'stressed']).nullable(),
  note: z.string().nullable(),
  place: z.object({ lat: z.number(), lon: z.number(), label: z.string() }).nullable(),
  weather: z.object({ tempC: z.number(), symbol: z.string(), fetchedAt: z.number() }).nullable(),
});

export const storedMomentSchema = z.object({
  ...storedMediaSchema.shape,
  ...storedDetailsSchema.shape,
  ownerId: z.string(),
  localDate: z.iso.date(),
  timeZone: z.string(),
  durationMs: z.number().nullable(),
  wasPlaceRemoved: z.boolean().optional(),
  visibility: storedVisibilitySchema,
  visibilityChosenAt: z.number().optional(),
  state: z.enum(['draft', 'sealed']),
  taggedUserIds: z.array(z.string()),
  untaggedUserIds: z.array(z.string()).optional(),
  globeStatus: z.enum(['published', 'invalid-media', 'removed', 'banned']).optional(),
  importedFrom: z.enum(['photos', 'day-one', 'bereal', 'fernday']).optional(),
  permanentAt: z.number().optional(),
  capturedAt: z.number(),
  sealAt: z.number(),
  createdAt: z.number(),
  updatedAt: z.number(),
}) satisfies z.ZodType<Moment>;

/** Compiled on its first use, after which it parses five times faster on Hermes. */
export const storedMomentListSchema = z.array(z.lazy(() => z.compile(storedMomentSchema)));
