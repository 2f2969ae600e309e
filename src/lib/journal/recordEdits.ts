import {
  AppError,
  getSealTime,
  isSealed,
  isWithinTextLimit,
  MAX_NOTE_LENGTH,
  MAX_VIDEO_DURATION_MS,
  type Moment,
  type Visibility,
} from '@fernday/domain';
import { clamp } from 'es-toolkit/math';

import {
  addObsoleteKeys,
  clearContent,
  type LocalMedia,
  type PendingCapture,
  type PendingChange,
  type Rejection,
} from '@/lib/sync/pendingChange';
import {
  addRejection,
  rejectNote,
  removeMomentRejection,
  removeRejections,
} from '@/lib/sync/rejections';
import { getAllowedVisibility, isNarrower } from '@/lib/sync/visibility';
import { omitUnchangedFields } from '@/lib/sync/writePlans';

import type { Capture, MomentDetails } from './journalTypes';

// Each function returns `change` with one action of the user added. `moment` is what the user sees.

export function recordCapture(
  change: PendingChange,
  moment: Moment | null,
  now: Date,
  capture: Capture & { media: LocalMedia; visibility: Visibility },
): PendingChange {
  const { media, visibility, capturedAt } = capture;
  const firstCapture: PendingCapture = {
    media,
    capturedAt,
    durationMs: media.mediaType === 'video' ? clampDuration(capture.durationMs ?? 0) : null,
    timeZone: capture.timeZone,
    sealAt: getSealTime(capture.localDate, capture.timeZone).getTime(),
    visibility,
    visibilityChosenAt: capturedAt,
    isRetake: false,
  };
  if (!moment) {
    return { ...clearOrphanedEdits(change), capture: firstCapture };
  }
  if (isSealed(moment, now)) {
    return addRejection(change, { reason: 'moment-sealed', media, note: null });
  }
  const retake: PendingCapture = {
    ...firstCapture,
    timeZone: moment.timeZone,
    sealAt: moment.sealAt,
    visibilityChosenAt: moment.visibilityChosenAt ?? 0,
    isRetake: change.capture?.isRetake ?? true,
  };
  const nextChange = { ...discardMedia(change, moment), capture: retake };
  return visibility === moment.visibility
    ? nextChange
    : recordDetails(nextChange, { ...moment, mediaKey: media.mediaKey }, now, { visibility });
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
  const nextChange = isSealed(moment, now)
    ? recordLateNote(change, changedContent.note)
    : recordContent(change, { ...moment, visibility }, changedContent);
  return chosenVisibility || visibility !== moment.visibility
    ? recordVisibility(nextChange, moment, now, visibility)
    : nextChange;
}

export function recordDeletion(change: PendingChange, moment: Moment, now: Date): PendingChange {
  return { ...discardMedia(clearContent(change), moment), deletedAt: now.getTime() };
}

/** Returns to `serverMoment`, but never by undoing a deletion or a narrower visibility. */
export function recordDiscard(
  change: PendingChange,
  serverMoment: Moment | null,
  now: Date,
): PendingChange {
  // The commit of a first capture can have succeeded without its response arriving.
  const isDeletion = change.capture !== null && !serverMoment;
  return { ...clearContent(change), deletedAt: isDeletion ? now.getTime() : change.deletedAt };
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

/** Autosave submits a note several times, and each version replaces the one before it. */
function recordLateNote(change: PendingChange, note: string | null | undefined): PendingChange {
  const isEarlierVersion = ({ media, reason }: Rejection): boolean =>
    media === null && reason === 'moment-sealed';
  return note
    ? rejectNote(removeRejections(change, isEarlierVersion), note, 'moment-sealed')
    : change;
}

function recordVisibility(
  change: PendingChange,
  { mediaKey, visibilityChosenAt = 0 }: Moment,
  now: Date,
  visibility: Visibility,
): PendingChange {
  // A choice outranks the one that it replaces, even when that phone's clock was ahead.
  const chosenAt = Math.max(now.getTime(), visibilityChosenAt + 1);
  const choice = { visibility, mediaKey, chosenAt };
  // Friends is the widest choice that can narrow anything.
  const isNarrowest = !isNarrower(change.narrowing?.visibility ?? 'friends', visibility);
  return {
    ...change,
    capture: change.capture && { ...change.capture, visibility, visibilityChosenAt: chosenAt },
    narrowing: isNarrowest ? choice : change.narrowing,
    widening: visibility === 'private' ? null : choice,
  };
}

function discardMedia(change: PendingChange, moment: Moment): PendingChange {
  return removeMomentRejection(addObsoleteKeys(change, moment), moment);
}

/** Edits of a moment that another phone has deleted must not become part of a new one. */
function clearOrphanedEdits(change: PendingChange): PendingChange {
  const { note } = change.details;
  return clearContent(note ? rejectNote(change, note, 'not-found') : change);
}

function clampDuration(durationMs: number): number {
  return clamp(Math.round(durationMs), 1, MAX_VIDEO_DURATION_MS);
}
