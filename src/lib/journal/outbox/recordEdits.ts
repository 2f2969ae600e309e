import {
  AppError,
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
import { union } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';

import { recordLateNote, settleLateEdit } from './lateEdits';
import { addUnusedMedia, clearContent, omitUnchangedFields } from './pendingChange';
import type {
  Alternative,
  Details,
  LocalMedia,
  PendingCapture,
  PendingChange,
} from './pendingChangeFormat';
import { settleOrphanedEdits } from './unsavedContent';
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

export function recordCapture(
  change: PendingChange,
  moment: Moment | null,
  now: Date,
  capture: Capture & { media: LocalMedia; visibility: Visibility },
): PendingChange {
  const { media, visibility, capturedAt, localDate, timeZone } = capture;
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
  const nextChange = recordRetake(change, moment, { media, capturedAt, durationMs });
  return visibility === moment.visibility
    ? nextChange
    : recordDetails(nextChange, { ...moment, mediaKey: media.mediaKey }, now, { visibility });
}

/**
 * Replaces the capture of `moment` with `media`, a copy of one that lost a conflict. The visibility,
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
  const nextChange =
    chosenVisibility || visibility !== moment.visibility
      ? recordVisibility(change, moment, now, visibility)
      : change;
  if (!isSealed(moment, now)) {
    return recordContent(nextChange, { ...moment, visibility }, changedContent);
  }
  return note === undefined ? nextChange : recordLateNote(nextChange, moment, now, note);
}

export function recordDeletion(change: PendingChange, moment: Moment, now: Date): PendingChange {
  const mediaKeys = union(change.deletion?.mediaKeys ?? [], listSeenMediaKeys(change, moment));
  return {
    ...addUnusedMedia(clearContent(change), moment),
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
  const { taggedUserIds = change.taggedUserIds, ...details } = content;
  if (details.note && !isWithinTextLimit(details.note, MAX_NOTE_LENGTH)) {
    throw new AppError('note-too-long', `note must have at most ${MAX_NOTE_LENGTH} graphemes`);
  }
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
