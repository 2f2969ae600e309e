import { encode } from 'ngeohash';
import { z } from 'zod';

import { localDateSchema, timestampSchema } from './dates';
import { mediaTypeSchema, MOODS, weatherSchema } from './moment';
import type { Coordinates } from './place';

/** One decimal of a degree is about 10 km. */
export const GLOBE_DECIMAL_COUNT = 1;

/** A cell of this length is about 150 km wide, less than a pin at the map's closest zoom. */
export const MAX_GEOHASH_LENGTH = 3;

export const GLOBE_REPORT_REASONS = [
  'sexual',
  'violence',
  'hate',
  'privacy',
  'spam',
  'other',
] as const;
export type GlobeReportReason = (typeof GLOBE_REPORT_REASONS)[number];

/** Parses `globePosts/{postId}`. Every user can read it, so no field may identify its owner. */
export const globePostSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  mediaType: mediaTypeSchema,
  mediaKey: z.string(),
  thumbKey: z.string(),
  thumbHash: z.base64(),
  /**
   * An unknown value parses as null, so that a mood from a newer release does not hide the post.
   */
  mood: z.enum(MOODS).nullable().catch(null),
  weather: weatherSchema.omit({ fetchedAt: true }).nullable(),
  expiresAt: timestampSchema,
  geohashPrefixes: z.array(z.string()),
  /**
   * A random sort key. A limited query ordered by `expiresAt` would return posts from only a few
   * adjacent time zones.
   */
  samplingKey: z.number(),
});
export type GlobePost = z.infer<typeof globePostSchema> & { id: string };

export const globeRequestSchemas = {
  findOwnGlobePost: z.strictObject({ localDate: localDateSchema }),
  /** Hides the post for the caller. Idempotent. */
  reportGlobePost: z.strictObject({ postId: z.uuid(), reason: z.enum(GLOBE_REPORT_REASONS) }),
};

export interface GlobeResponses {
  /** Null when the caller's moment of `localDate` is not on the globe. */
  findOwnGlobePost: { postId: string | null };
  reportGlobePost: void;
}

export const GLOBE_ERROR_REASONS = ['globe-post-gone', 'globe-post-is-own'] as const;

export function getGeohash({ lat, lon }: Coordinates): string {
  return encode(lat, lon, MAX_GEOHASH_LENGTH);
}

/** Returns the cells that contain `coordinates`, from the largest to the smallest. */
export function getGeohashPrefixes(coordinates: Coordinates): string[] {
  const geohash = getGeohash(coordinates);
  return Array.from(geohash, (_, index) => geohash.slice(0, index + 1));
}
