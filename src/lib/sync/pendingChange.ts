import {
  type ErrorReason,
  isErrorReason,
  LATE_UPLOAD_WINDOW_MS,
  type LocalDate,
  localDateSchema,
  type MediaKeys,
  momentSchema,
} from '@fernday/domain';
import { z } from 'zod';

/** A capture whose files are in the outbox. `thumbHash` is empty until its thumbnail exists. */
const localMediaSchema = momentSchema
  .pick({ mediaType: true, mediaKey: true, thumbKey: true, thumbHash: true })
  .extend({ isCompressed: z.boolean() });
export type LocalMedia = z.infer<typeof localMediaSchema>;

const pendingCaptureSchema = momentSchema
  .pick({ timeZone: true, sealAt: true, capturedAt: true, durationMs: true, visibility: true })
  .extend({
    media: localMediaSchema,
    visibilityChosenAt: z.number(),
    /** A retake keeps the details of the server's copy. A first capture has never shown them. */
    isRetake: z.boolean(),
  });
export type PendingCapture = z.infer<typeof pendingCaptureSchema>;

/** `mediaKey` identifies the capture that was on screen when the user chose. */
const visibilityChoiceSchema = momentSchema
  .pick({ visibility: true, mediaKey: true })
  .extend({ chosenAt: z.number() });
export type VisibilityChoice = z.infer<typeof visibilityChoiceSchema>;

const detailsSchema = momentSchema.pick({ mood: true, note: true, place: true, weather: true });
export type Details = z.infer<typeof detailsSchema>;

export const EMPTY_DETAILS: Details = { mood: null, note: null, place: null, weather: null };

const rejectionSchema = z.object({
  id: z.string(),
  reason: z.custom<ErrorReason>(isErrorReason),
  media: localMediaSchema.nullable(),
  note: z.string().nullable(),
});
export type Rejection = z.infer<typeof rejectionSchema>;

/** Everything about one date that the server does not have. One record makes each edit atomic. */
export const pendingChangeSchema = z.object({
  ownerId: z.string(),
  localDate: localDateSchema,
  /** When the user deleted the moment. The other fields can describe a new moment that follows. */
  deletedAt: z.number().nullable(),
  /** The narrowest choice. It is sent ahead of content, and only ever narrows. */
  narrowing: visibilityChoiceSchema.nullable(),
  /** The last choice, unless private. It is sent with the content that it was chosen for. */
  widening: visibilityChoiceSchema.nullable(),
  capture: pendingCaptureSchema.nullable(),
  /** Only the changed fields, so that edits of other fields on another phone survive. */
  details: detailsSchema.partial(),
  taggedUserIds: z.array(z.string()).nullable(),
  /** The media that this phone may overwrite, delete and remove from the media store. */
  obsoleteKeys: z.array(z.string()),
  rejections: z.array(rejectionSchema),
});
export type PendingChange = z.infer<typeof pendingChangeSchema>;

export function createEmptyChange(ownerId: string, localDate: LocalDate): PendingChange {
  return {
    ownerId,
    localDate,
    deletedAt: null,
    narrowing: null,
    widening: null,
    capture: null,
    details: {},
    taggedUserIds: null,
    obsoleteKeys: [],
    rejections: [],
  };
}

export function hasMediaChange(change: PendingChange): boolean {
  return change.deletedAt !== null || change.capture !== null;
}

export function hasDetailsChange(change: PendingChange): boolean {
  return Object.keys(change.details).length > 0;
}

export function hasUnsyncedEdits(change: PendingChange): boolean {
  return (
    hasMediaChange(change) ||
    hasDetailsChange(change) ||
    change.narrowing !== null ||
    change.widening !== null ||
    change.taggedUserIds !== null
  );
}

export function listLocalMedia({ capture, rejections }: PendingChange): LocalMedia[] {
  return [capture, ...rejections].flatMap(content => content?.media ?? []);
}

/** Rejected media is obsolete on the server as well, but its files on the phone must stay. */
export function isMediaDiscarded(change: PendingChange, mediaKey: string): boolean {
  const isKept = listLocalMedia(change).some(media => media.mediaKey === mediaKey);
  return change.obsoleteKeys.includes(mediaKey) && !isKept;
}

export function getUploadDeadline(capture: PendingCapture): number {
  return capture.sealAt + LATE_UPLOAD_WINDOW_MS;
}

export function addObsoleteKeys(
  change: PendingChange,
  { mediaKey, thumbKey }: MediaKeys,
): PendingChange {
  return { ...change, obsoleteKeys: [...new Set([...change.obsoleteKeys, mediaKey, thumbKey])] };
}

/** Drops the capture, details and tags, and a widening chosen for them. */
export function clearContent(change: PendingChange): PendingChange {
  const clearedChange = {
    ...change,
    capture: null,
    details: {},
    taggedUserIds: null,
    widening: null,
  };
  return change.capture ? addObsoleteKeys(clearedChange, change.capture.media) : clearedChange;
}

export function updateLocalMedia(
  change: PendingChange,
  mediaKey: string,
  fields: Partial<LocalMedia>,
): PendingChange {
  function updateContent<Content extends { media: LocalMedia | null }>(content: Content): Content {
    const { media } = content;
    return media?.mediaKey === mediaKey ? { ...content, media: { ...media, ...fields } } : content;
  }
  return {
    ...change,
    capture: change.capture && updateContent(change.capture),
    rejections: change.rejections.map(updateContent),
  };
}
