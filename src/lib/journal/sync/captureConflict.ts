import { getErrorReason, type Moment } from '@fernday/domain';
import { pickBy } from 'es-toolkit/object/pickBy';

import { addAlternative } from '@/lib/journal/outbox/alternatives';
import { linkLocalMedia } from '@/lib/journal/outbox/localMedia';
import {
  addUnusedMedia,
  clearCapture,
  hasDetails,
  resetUploadStage,
} from '@/lib/journal/outbox/pendingChange';
import type {
  Details,
  LocalMedia,
  PendingCapture,
  PendingChange,
} from '@/lib/journal/outbox/pendingChangeFormat';
import { addUnsavedContent, settleOrphanedEdits } from '@/lib/journal/outbox/unsavedContent';
import { isNarrower, recordVisibility } from '@/lib/journal/outbox/visibility';

import type { SyncContext } from './syncContext';

// When two phones capture on one day, the later capture becomes the moment and the details of both
// are merged. The phone that syncs second keeps the earlier capture as an alternative, which the
// user can choose until midnight. The other phone cannot tell a conflict from a retake.

/**
 * Lets `capture` replace the earlier capture of `moment`, and keeps `media`, the download of that
 * one, as an alternative.
 */
export function settleLaterCapture(
  change: PendingChange,
  capture: PendingCapture,
  moment: Moment,
  media: LocalMedia | null,
): PendingChange {
  // The user chose the visibility of a first capture without seeing the details that it now gains.
  const exposesDetails = !capture.isRetake && isNarrower(moment.visibility, capture.visibility);
  const nextChange: PendingChange = {
    ...addUnusedMedia(change, moment),
    capture: {
      ...resetUpload(capture),
      isRetake: true,
      replacedMediaKeys: [...capture.replacedMediaKeys, moment.mediaKey],
      visibility: exposesDetails ? moment.visibility : capture.visibility,
    },
    details: capture.isRetake ? change.details : pickBy(change.details, value => value !== null),
    widening: exposesDetails ? null : change.widening,
  };
  const { note = moment.note } = nextChange.details;
  return addReplacedNote(
    addAlternative(nextChange, 'superseded', moment, media),
    moment.note,
    note,
  );
}

/** Keeps `capture` as an alternative to the later capture of `moment`, which is null if deleted. */
export function settleEarlierCapture(
  change: PendingChange,
  capture: PendingCapture,
  moment: Moment | null,
  now: Date,
): PendingChange {
  const earlierMoment = {
    ...capture,
    place: change.details.place ?? null,
    taggedUserIds: change.taggedUserIds ?? [],
  };
  const nextChange = addAlternative(
    clearCapture(change),
    'superseded',
    earlierMoment,
    capture.media,
  );
  if (!moment) {
    return settleOrphanedEdits(nextChange);
  }
  return capture.isRetake ? nextChange : mergeFirstDetails(nextChange, capture, moment, now);
}

/** Returns `capture` at a stage that repeats its upload, which another phone can have removed. */
export function resetUpload(capture: PendingCapture): PendingCapture {
  return { ...capture, media: resetUploadStage(capture.media), isCommitSent: false };
}

/** Copies the media of `moment` to the outbox. Returns null when the media store no longer has it. */
export async function downloadAlternative(
  context: SyncContext,
  moment: Moment,
): Promise<LocalMedia | null> {
  const { files, mediaCache } = context;
  const { mediaType, mediaKey, thumbKey, thumbHash } = moment;
  const keys = files.createKeys(moment.localDate, mediaType);
  const { mediaPath, thumbPath } = files.getPaths(keys);
  try {
    await files.copyFile(await mediaCache.getPath(mediaKey), mediaPath);
    await files.copyFile(await mediaCache.getPath(thumbKey), thumbPath);
  } catch (error) {
    if (getErrorReason(error) === 'not-found') {
      return null;
    }
    throw error;
  }
  const media: LocalMedia = { ...keys, mediaType, thumbHash, stage: 'compressed' };
  linkLocalMedia(context, media);
  return media;
}

/**
 * Adds the mood and note of a first capture to `moment` where it has none. They were written for
 * the audience of `capture`, so `moment` is narrowed to that.
 */
function mergeFirstDetails(
  change: PendingChange,
  capture: PendingCapture,
  moment: Moment,
  now: Date,
): PendingChange {
  const { mood, note = null } = change.details;
  const details: Partial<Details> = {
    ...(mood && !moment.mood && { mood }),
    ...(note && !moment.note && { note }),
  };
  const nextChange = addReplacedNote(
    { ...change, details, taggedUserIds: null },
    note,
    moment.note,
  );
  return hasDetails(nextChange) && isNarrower(capture.visibility, moment.visibility)
    ? recordVisibility(nextChange, moment, now, capture.visibility)
    : nextChange;
}

/** Keeps `earlierNote` as unsaved content when the moment has a different `laterNote`. */
function addReplacedNote(
  change: PendingChange,
  earlierNote: string | null,
  laterNote: string | null,
): PendingChange {
  return laterNote === null || laterNote === earlierNote
    ? change
    : addUnsavedContent(change, { reason: 'superseded', details: { note: earlierNote } });
}
