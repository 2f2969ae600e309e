import type { LocalDate } from './dates';
import { LOCAL_DATE_PATTERN, USER_ID_PATTERN } from './ids';
import type { MediaType } from './moment';

const RANDOM_ID_PATTERN = '[A-Za-z0-9-]{1,64}';
const MEDIA_FILE_PATTERN = `${RANDOM_ID_PATTERN}\\.(?:jpg|mp4|thumb\\.jpg)`;

const MOMENT_KEY_REGEX = new RegExp(
  `^moments/${USER_ID_PATTERN}/${LOCAL_DATE_PATTERN}/${MEDIA_FILE_PATTERN}$`,
);
const AVATAR_KEY_REGEX = new RegExp(`^avatars/${USER_ID_PATTERN}/${RANDOM_ID_PATTERN}\\.jpg$`);
const GLOBE_KEY_REGEX = new RegExp(`^globe/${RANDOM_ID_PATTERN}/${MEDIA_FILE_PATTERN}$`);

export const MEDIA_FILE_EXTENSIONS: Record<MediaType, string> = { photo: 'jpg', video: 'mp4' };

export interface MediaKeys {
  mediaKey: string;
  thumbKey: string;
}

export type ParsedMediaKey =
  | { kind: 'moment'; ownerId: string; localDate: LocalDate }
  | { kind: 'avatar'; ownerId: string }
  | { kind: 'globe'; postId: string };

/** Returns what `key` belongs to, or null when it is not a well-formed media key. */
export function parseMediaKey(key: string): ParsedMediaKey | null {
  const [, parentId = '', localDate = ''] = key.split('/');
  if (MOMENT_KEY_REGEX.test(key)) {
    return { kind: 'moment', ownerId: parentId, localDate };
  }
  if (AVATAR_KEY_REGEX.test(key)) {
    return { kind: 'avatar', ownerId: parentId };
  }
  return GLOBE_KEY_REGEX.test(key) ? { kind: 'globe', postId: parentId } : null;
}

function getMediaKeys(keyStem: string, mediaType: MediaType): MediaKeys {
  return {
    mediaKey: `${keyStem}.${MEDIA_FILE_EXTENSIONS[mediaType]}`,
    thumbKey: `${keyStem}.thumb.jpg`,
  };
}

export function getMomentMediaKeys(capture: {
  ownerId: string;
  localDate: LocalDate;
  captureId: string;
  mediaType: MediaType;
}): MediaKeys {
  const { ownerId, localDate, captureId, mediaType } = capture;
  return getMediaKeys(`moments/${ownerId}/${localDate}/${captureId}`, mediaType);
}

export function getGlobeMediaKeys(postId: string, copyId: string, mediaType: MediaType): MediaKeys {
  return getMediaKeys(`globe/${postId}/${copyId}`, mediaType);
}

export function getAvatarKey(ownerId: string, photoId: string): string {
  return `avatars/${ownerId}/${photoId}.jpg`;
}

export function getMediaContentType(key: string): string {
  return key.endsWith('.mp4') ? 'video/mp4' : 'image/jpeg';
}
