import { z } from 'zod';

import {
  storedDetailsSchema,
  storedMediaSchema,
  storedVisibilitySchema,
} from '@/lib/storage/storedMoment';
import type { RecordFormat } from '@/lib/storage/storedRecord';

import { migrateToVersion2 } from './migrateToVersion2';

export type Details = z.infer<typeof storedDetailsSchema>;

/** A photo or video whose files are in the outbox. */
const localMediaSchema = storedMediaSchema.extend({
  /** The last processing step that has completed. */
  stage: z.enum(['captured', 'thumbnailCreated', 'compressed', 'uploaded']),
});
export type LocalMedia = z.infer<typeof localMediaSchema>;

const captureFields = {
  capturedAt: z.number(),
  durationMs: z.number().nullable(),
  visibility: storedVisibilitySchema,
  visibilityChosenAt: z.number(),
};

const pendingCaptureSchema = z.object({
  ...captureFields,
  media: localMediaSchema,
  timeZone: z.string(),
  sealAt: z.number(),
  /** True when the phone shows the capture with the details of the server's moment. */
  isRetake: z.boolean(),
  /** True when a commit has been sent, so that the server can have applied it without a response. */
  isCommitSent: z.boolean(),
  /** The captures that the commit may overwrite. Any other one on the server is a conflict. */
  replacedMediaKeys: z.array(z.string()),
  /** True while the server's capture that this one replaces has no copy in the outbox. */
  isAlternativeMissing: z.boolean().optional(),
  /** Set when the user dismisses the notice that the upload deadline has passed. */
  isNoticeDismissed: z.boolean().optional(),
});
export type PendingCapture = z.infer<typeof pendingCaptureSchema>;

const pendingDeletionSchema = z.object({
  deletedAt: z.number(),
  /** The captures that the user deleted. A moment with any other capture is not deleted. */
  mediaKeys: z.array(z.string()),
});
export type PendingDeletion = z.infer<typeof pendingDeletionSchema>;

const narrowingSchema = z.object({ visibility: storedVisibilitySchema, chosenAt: z.number() });
export type Narrowing = z.infer<typeof narrowingSchema>;

/** `mediaKey` identifies the capture that was on screen when the user chose `visibility`. */
const wideningSchema = narrowingSchema.extend({ mediaKey: z.string() });
export type Widening = z.infer<typeof wideningSchema>;

/** What a replaced capture needs in order to become the day's moment again. */
const alternativeSchema = z.object({
  ...captureFields,
  place: storedDetailsSchema.shape.place,
  taggedUserIds: z.array(z.string()),
});
export type Alternative = z.infer<typeof alternativeSchema>;

/**
 * Content that the server will not receive. It stays on the phone until the user discards it, or,
 * for the reason `retaken`, until its moment is sealed or deleted.
 */
const unsavedContentSchema = z.object({
  id: z.string(),
  reason: z.enum([
    'sealed',
    'superseded',
    'retaken',
    'note-too-long',
    'moment-deleted',
    'future-date',
    'unreadable-record',
  ]),
  media: localMediaSchema.nullable(),
  /** Contains only the fields whose value is not null. */
  details: storedDetailsSchema.partial(),
  taggedUserIds: z.array(z.string()),
  alternative: alternativeSchema.nullable(),
  /** The stored text of the record, for the reason `unreadable-record`. */
  rawRecord: z.string().nullable(),
  isNoticeDismissed: z.boolean(),
});
export type UnsavedContent = z.infer<typeof unsavedContentSchema>;

/**
 * Content that the user removed or replaced but the server still has. Its moment is made private.
 */
const retainedContentSchema = z.object({
  reason: z.enum(['sealed', 'retaken-elsewhere']),
  /** The value `moment` means that the user deleted the whole moment. */
  parts: z.array(z.enum(['moment', 'media', 'mood', 'note', 'place', 'weather', 'tags'])),
  /** False when the moment was private already. */
  wasShared: z.boolean(),
  /** The users whose tags ended when the moment became private. */
  lostTagUserIds: z.array(z.string()),
  isNoticeDismissed: z.boolean(),
});
export type RetainedContent = z.infer<typeof retainedContentSchema>;

/** Everything about one date that the server does not have. One record makes each edit atomic. */
const pendingChangeSchema = z.object({
  ownerId: z.string(),
  localDate: z.iso.date(),
  /** The other fields can describe a new moment that follows the deleted one. */
  deletion: pendingDeletionSchema.nullable(),
  /** The narrowest visibility chosen. It is sent before any content, and never widens. */
  narrowing: narrowingSchema.nullable(),
  capture: pendingCaptureSchema.nullable(),
  /** Only the changed fields, so that another phone's edits of other fields survive. */
  details: storedDetailsSchema.partial(),
  /** A wider visibility. It is sent with the content that it was chosen for. */
  widening: wideningSchema.nullable(),
  taggedUserIds: z.array(z.string()).nullable(),
  /** The keys to remove from the media store, oldest first. The server skips one that is in use. */
  unusedKeys: z.array(z.string()),
  /** The widest visibility that the server can have: the last one read, or any sent since. */
  maxServerVisibility: storedVisibilitySchema,
  unsavedContents: z.array(unsavedContentSchema),
  retainedContent: retainedContentSchema.nullable(),
});
export type PendingChange = z.infer<typeof pendingChangeSchema>;

export const PENDING_CHANGE_FORMAT: RecordFormat<PendingChange> = {
  schema: pendingChangeSchema,
  migrations: [migrateToVersion2],
};
