import {
  getEffectiveVisibility,
  getGeohashPrefixes,
  GLOBE_DECIMAL_COUNT,
  type GlobePost,
  type GlobeStatus,
  momentSchema,
  type Place,
  roundCoordinates,
} from '@fernday/domain';
import type { z } from 'zod';

import type { MediaCopy, PostOwner } from './postOwners';

/** The only fields of a moment that publishing reads. */
export const postSourceSchema = momentSchema.pick({
  mediaType: true,
  mediaKey: true,
  thumbKey: true,
  mood: true,
  weather: true,
  place: true,
  visibility: true,
  state: true,
  sealAt: true,
});
type PostSource = z.infer<typeof postSourceSchema>;
export type SharedMoment = PostSource & { place: Place };

export type Publication =
  | { status: 'published'; mediaCopy: MediaCopy }
  | { status: Exclude<GlobeStatus, 'published'> | 'needs-copy'; mediaCopy: null };

export function isSharedToGlobe(moment: PostSource, now: Date): moment is SharedMoment {
  return moment.place !== null && getEffectiveVisibility(moment, now) === 'globe';
}

/**
 * Returns the status of `moment` and the media copy to publish. `newCopy` is used only when its
 * `sourceKey` is `moment.mediaKey` and `postOwner` has no copy of that key.
 */
export function getPublication({
  moment,
  postOwner,
  isBanned,
  newCopy,
}: {
  moment: SharedMoment;
  postOwner: PostOwner;
  isBanned: boolean;
  newCopy: MediaCopy | undefined;
}): Publication {
  if (isBanned || postOwner.isRemoved) {
    return { status: isBanned ? 'banned' : 'removed', mediaCopy: null };
  }
  const mediaCopy = [postOwner.mediaCopy, newCopy].find(
    copy => copy?.sourceKey === moment.mediaKey,
  );
  if (mediaCopy) {
    return { status: 'published', mediaCopy };
  }
  const isInvalid = postOwner.invalidKey === moment.mediaKey;
  return { status: isInvalid ? 'invalid-media' : 'needs-copy', mediaCopy: null };
}

/** Lists each public field explicitly, so that a new moment field is not published by default. */
export function buildPost(
  { place, mediaType, mood, weather, sealAt }: SharedMoment,
  { mediaKey, thumbKey, thumbHash }: MediaCopy,
  samplingKey: number,
): Omit<GlobePost, 'id'> {
  const { lat, lon } = roundCoordinates(place, GLOBE_DECIMAL_COUNT);
  return {
    lat,
    lon,
    geohashPrefixes: getGeohashPrefixes({ lat, lon }),
    mediaType,
    mediaKey,
    thumbKey,
    thumbHash,
    mood,
    // `fetchedAt` would reveal the time of the capture.
    weather: weather && { tempC: weather.tempC, symbol: weather.symbol },
    expiresAt: sealAt,
    samplingKey,
  };
}
