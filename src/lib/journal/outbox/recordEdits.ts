import {
  getSealTime,
  isSealed,
  isWithinTextLimit,
  type LocalDate,
  MAX_NOTE_LENGTH,
  MAX_VIDEO_DURATION_MS,
  type MediaType,
  type Moment,
  type Visibility,
} from '@fernday/domain';
import { union } from 'es-toolkit/array/union';
import { clamp } from 'es-toolkit/math/clamp';

import { addAlternative } from './alternatives';
import { recordLateNote, settleLateEdit } from './lateEdits';
import {
  addUnusedMedia,
  clearContent,
  getPendingMedia,
  omitUnchangedFields,
} from './pendingChange';
import type {
  Alternative,
  Details,
  LocalMedia,
  PendingCapture,
  PendingChange,
} from './pendingChangeFormat';
import { addUnsavedContent, removeContentsByReason, settleOrphanedEdits } from './unsavedContent';
import { getAllowedVisibility, getCaptureVisibility, recordVisibility } from './visibility';

// Each function returns `change` with one action of the user added. `moment` is what the user saw.

export interface Capture {
  /** The camera's temporary file. `saveCapture` moves it to the outbox. */
  path: string;
  mediaType: MediaType;
  durationMs: number | null;
  /** The time of the shutter press, in epoch milliseconds. */
  capturedAt: number;
  /** The date and time zone at the shutter press. */
  localDate: LocalDate;
  timeZone: string;
}

export type MomentDetails = Details & Pick<Moment, 'visibility' | 'taggedUserIds'>;

interface StoredCapture extends Capture {
  media: LocalMedia;
  visibility: Visibility;
  /**
   * The files of the capture that a retake replaces, to keep as an alternative. Null when they are
   * not on the phone, and undefined when that capture is not to be kept.
   */
  retakenMedia?: LocalMedia | null;
}

export function recordCapture(
  change: PendingChange,
  moment: Moment | null,
  now: Date,
  capture: StoredCapture,
): PendingChange {
  const { media, retakenMedia, visibility, capturedAt, localDate, timeZone } = capture;
  const durationMs = media.mediaType === 'video' ? clampDuration(capture.durationMs ?? 0) : null;
  if (!moment) {
    const firstCapture: PendingCapture = {
      media,
      capturedAt,
      durationMs,
      timeZone,
      sealAt: getSealTime(localDate, timeZone).getTime(),
      visibility,
      visibilityChosenAt: capturedAt,
      isRetake: false,
      isCommitSent: false,
      replacedMediaKeys: [],
    };
    return { ...settleOrphanedEdits(change), capture: firstCapture };
  }
  if (isSealed(moment, now)) {
    return settleLateEdit(change, moment, now, { media, isMediaReplaced: true });
  }
  const nextChange = recordRetake(
    retakenMedia ? replaceRetakenCapture(change, moment, retakenMedia) : change,
    moment,
    { media, capturedAt, durationMs, ...(retakenMedia === null && { isAlternativeMissing: true }) },
  );
  return visibility === moment.visibility
    ? nextChange
    : recordDetails(nextChange, { ...moment, mediaKey: media.mediaKey }, now, { visibility });
}

/**
 * Replaces the capture of `moment` with `media`, a copy of an alternative's files. The visibility,
 * tags and place of `alternative` return with it, unless the user has since withheld them.
 */
export function recordAlternative(
  change: PendingChange,
  moment: Moment,
  { place, taggedUserIds, ...capture }: Alternative,
  media: LocalMedia,
): PendingChange {
  const visibility = getCaptureVisibility(capture, moment);
  const isSharedAgain = moment.visibility === 'private' && visibility !== 'private';
  return {
    ...recordRetake(change, moment, { ...capture, media, visibility }),
    details: place && moment.place ? { ...change.details, place } : change.details,
    widening: null,
    taggedUserIds: isSharedAgain ? taggedUserIds : change.taggedUserIds,
  };
}

export function recordDetails(
  change: PendingChange,
  moment: Moment,
  now: Date,
  { visibility: chosenVisibility, ...content }: Partial<MomentDetails>,
): PendingChange {
  const note = content.note?.trim() === '' ? null : content.note;
  const changedContent = omitUnchangedFields({ ...content, note }, moment);
  const visibility = getAllowedVisibility(
    { ...moment, ...changedContent, visibility: chosenVisibility ?? moment.visibility },
    now,
  );
  const editedChange =
    note === undefined ? change : removeContentsByReason(change, 'note-too-long');
  const nextChange =
    chosenVisibility || visibility !== moment.visibility
      ? recordVisibility(editedChange, moment, now, visibility)
      : editedChange;
  if (!isSealed(moment, now)) {
    return recordContent(nextChange, { ...moment, visibility }, changedContent);
  }
  // The place of a video that crossed midnight follows its capture, and is part of the same commit.
  const isCreationUnsent =
    change.capture && !change.capture.isRetake && !change.capture.isCommitSent;
  if (changedContent.place && !moment.place && isCreationUnsent) {
    return { ...nextChange, details: { ...nextChange.details, place: changedContent.place } };
  }
  return note === undefined ? nextChange : recordLateNote(nextChange, moment, now, note);
}

export function recordDeletion(change: PendingChange, moment: Moment, now: Date): PendingChange {
  const mediaKeys = union(change.deletion?.mediaKeys ?? [], listSeenMediaKeys(change, moment));
  const clearedChange = removeContentsByReason(clearContent(change), 'retaken', 'note-too-long');
  return {
    ...addUnusedMedia(clearedChange, moment),
    deletion: { deletedAt: now.getTime(), mediaKeys },
    retainedContent: null,
  };
}

/**
 * Removes the pending content of `change`, and keeps its deletion and narrowing. Records a deletion
 * when the server can have committed the first capture.
 */
export function recordDiscard(change: PendingChange, moment: Moment, now: Date): PendingChange {
  const { capture } = change;
  const isCreationUnconfirmed = capture !== null && capture.isCommitSent && !capture.isRetake;
  return isCreationUnconfirmed ? recordDeletion(change, moment, now) : clearContent(change);
}

/** Makes the capture of `moment` the only alternative with the reason `retaken`. */
function replaceRetakenCapture(
  change: PendingChange,
  moment: Moment,
  media: LocalMedia,
): PendingChange {
  // The stage of a pending capture can have advanced since `media` was read.
  const currentMedia = getPendingMedia(change, moment) ?? media;
  return addAlternative(removeContentsByReason(change, 'retaken'), 'retaken', moment, currentMedia);
}

function recordRetake(
  change: PendingChange,
  moment: Moment,
  fields: Pick<PendingCapture, 'media' | 'capturedAt' | 'durationMs'> & Partial<PendingCapture>,
): PendingChange {
  const capture: PendingCapture = {
    timeZone: moment.timeZone,
    sealAt: moment.sealAt,
    visibility: moment.visibility,
    visibilityChosenAt: moment.visibilityChosenAt ?? 0,
    isRetake: change.capture?.isRetake ?? true,
    isCommitSent: change.capture?.isCommitSent ?? false,
    isAlternativeMissing: change.capture?.isAlternativeMissing ?? false,
    replacedMediaKeys: listSeenMediaKeys(change, moment),
    ...fields,
  };
  return { ...addUnusedMedia(change, moment), capture };
}

/**
 * Returns `moment.mediaKey` and the `replacedMediaKeys` of `capture`. The server can have any of
 * them.
 */
function listSeenMediaKeys({ capture }: PendingChange, moment: Moment): string[] {
  return union(capture?.replacedMediaKeys ?? [], [moment.mediaKey]);
}

function recordContent(
  change: PendingChange,
  moment: Moment,
  content: Partial<Omit<MomentDetails, 'visibility'>>,
): PendingChange {
  const { note, ...otherContent } = content;
  if (note && !isWithinTextLimit(note, MAX_NOTE_LENGTH)) {
    const nextChange = addUnsavedContent(change, { reason: 'note-too-long', details: { note } });
    return recordContent(nextChange, moment, otherContent);
  }
  const { taggedUserIds = change.taggedUserIds, ...details } = content;
  const hasTags = (taggedUserIds ?? moment.taggedUserIds).length > 0;
  return {
    ...change,
    details: { ...change.details, ...details },
    taggedUserIds: moment.visibility === 'private' && hasTags ? [] : taggedUserIds,
  };
}

function clampDuration(durationMs: number): number {
  return clamp(Math.round(durationMs), 1, MAX_VIDEO_DURATION_MS);
}
