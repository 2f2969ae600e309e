import { isSealed, type Moment } from '@fernday/domain';

import { getDetailFields, getMediaFields } from '@/lib/journal/outbox/applyPendingChange';
import { isFutureCapture } from '@/lib/journal/outbox/futureCapture';
import { EMPTY_DETAILS, getUploadDeadline } from '@/lib/journal/outbox/pendingChange';
import type { PendingCapture, PendingChange } from '@/lib/journal/outbox/pendingChangeFormat';
import {
  getAllowedVisibility,
  getCaptureVisibility,
  isNarrower,
} from '@/lib/journal/outbox/visibility';
import type { MomentWrite, Tombstone } from '@/repositories/momentDocuments';
import type { WritePlan } from '@/repositories/momentTransaction';

import { planUpdate } from './planUpdate';

type CaptureOutcome =
  | { outcome: 'commit' }
  /** The server would accept the capture, but its media is not uploaded yet. */
  | { outcome: 'upload-required' }
  /** Another phone can have removed the uploaded media after an unconfirmed commit. */
  | { outcome: 'upload-uncertain' }
  /** `moment` has this capture already; the response to its commit was lost. */
  | { outcome: 'already-committed'; moment: Moment }
  /** As `already-committed`, but another phone has deleted the moment since. */
  | { outcome: 'already-deleted' }
  /** `moment` has an earlier capture that the user has not seen on this phone. */
  | { outcome: 'conflict'; moment: Moment }
  /** Another phone has made a later capture. */
  | { outcome: 'superseded' }
  | { outcome: 'sealed'; moment: Moment }
  | { outcome: 'too-late' }
  | { outcome: 'future-date' };

type CapturePlan = CaptureOutcome & WritePlan;

/** Decides what a commit of `capture` does when the server has `moment`, or else `tombstone`. */
export function planCapture(
  change: PendingChange,
  capture: PendingCapture,
  moment: Moment | null,
  now: Date,
  tombstone: Tombstone | null = null,
): CapturePlan {
  if (!moment) {
    return planCreation(change, capture, now, tombstone);
  }
  if (moment.mediaKey === capture.media.mediaKey) {
    return { outcome: 'already-committed', moment, write: planLateNarrowing(capture, moment, now) };
  }
  if (isSealed(moment, now)) {
    return { outcome: 'sealed', moment, write: null };
  }
  if (!capture.replacedMediaKeys.includes(moment.mediaKey)) {
    return capture.capturedAt > moment.capturedAt
      ? { outcome: 'conflict', moment, write: null }
      : { outcome: 'superseded', write: null };
  }
  const visibility = getCaptureVisibility(capture, moment);
  const update = { ...getDetailFields(change.details), ...getMediaFields(capture), visibility };
  return planCommit(capture, planUpdate(moment, update, now));
}

function planCreation(
  change: PendingChange,
  capture: PendingCapture,
  now: Date,
  tombstone: Tombstone | null,
): CapturePlan {
  // `capturedAt` also identifies the copy that another phone commits when the user chooses it.
  if (capture.isCommitSent && tombstone?.capturedAt === capture.capturedAt) {
    return { outcome: 'already-deleted', write: null };
  }
  // A later capture wins even after its deletion, since it can have been a retake of this one.
  if (tombstone && tombstone.capturedAt > capture.capturedAt) {
    return { outcome: 'superseded', write: null };
  }
  if (now.getTime() >= getUploadDeadline(capture)) {
    return { outcome: 'too-late', write: null };
  }
  if (isFutureCapture(capture, now)) {
    return { outcome: 'future-date', write: null };
  }
  if (capture.isCommitSent && tombstone) {
    return { outcome: 'upload-uncertain', write: null };
  }
  const fields = {
    ...EMPTY_DETAILS,
    ...getDetailFields(change.details),
    ...getMediaFields(capture),
    ownerId: change.ownerId,
    localDate: change.localDate,
    timeZone: capture.timeZone,
    sealAt: capture.sealAt,
    visibility: capture.visibility,
  };
  const visibility = getAllowedVisibility({ ...fields, state: 'draft' }, now);
  return planCommit(capture, { kind: 'create', fields: { ...fields, visibility } });
}

/** Withholds `write` until `capture` is uploaded, so that no moment refers to missing media. */
function planCommit(capture: PendingCapture, write: MomentWrite | null): CapturePlan {
  return capture.media.stage === 'uploaded'
    ? { outcome: 'commit', write }
    : { outcome: 'upload-required', write: null };
}

/** A commit that timed out can reach the server after the narrowing that followed it. */
function planLateNarrowing(capture: PendingCapture, moment: Moment, now: Date): MomentWrite | null {
  const exceedsChosenVisibility =
    isNarrower(capture.visibility, moment.visibility) &&
    capture.visibilityChosenAt >= (moment.visibilityChosenAt ?? 0);
  return exceedsChosenVisibility
    ? planUpdate(moment, { visibility: capture.visibility }, now)
    : null;
}
