import { isSealed, type Moment } from '@fernday/domain';

import type { Tombstone } from '@/repositories/momentDocuments';
import type { WritePlan } from '@/repositories/momentTransaction';

import { getMediaFields } from './applyPendingChange';
import {
  EMPTY_DETAILS,
  getUploadDeadline,
  type PendingCapture,
  type PendingChange,
} from './pendingChange';
import { getAllowedVisibility, getCaptureVisibility, isNarrower } from './visibility';
import { NO_WRITE, planUpdate } from './writePlans';

export interface CapturePlan extends WritePlan {
  outcome:
    | 'commit'
    /** The server has this capture; the response to an earlier commit was lost. */
    | 'replay'
    /** As `replay`, but another phone has deleted the moment since. */
    | 'deleted'
    /** The server has an earlier capture that the user has not seen on this phone. */
    | 'conflict'
    | 'moment-superseded'
    | 'moment-sealed'
    | 'moment-too-late';
}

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
    return { outcome: 'replay', ...planReplay(capture, moment, now) };
  }
  if (isSealed(moment, now)) {
    return { outcome: 'moment-sealed', ...NO_WRITE };
  }
  if (!change.obsoleteKeys.includes(moment.mediaKey)) {
    const isLater = capture.capturedAt > moment.capturedAt;
    return { outcome: isLater ? 'conflict' : 'moment-superseded', ...NO_WRITE };
  }
  const update = {
    ...(!capture.isRetake && EMPTY_DETAILS),
    ...change.details,
    ...getMediaFields(capture),
    visibility: getCaptureVisibility(capture, moment),
  };
  return { outcome: 'commit', ...planUpdate(moment, update, now) };
}

function planCreation(
  change: PendingChange,
  capture: PendingCapture,
  now: Date,
  tombstone: Tombstone | null,
): CapturePlan {
  if (tombstone?.mediaKey === capture.media.mediaKey) {
    return { outcome: 'deleted', ...NO_WRITE };
  }
  // The later capture wins even after its deletion, since it can have been a retake of this one.
  if (tombstone && tombstone.capturedAt > capture.capturedAt) {
    return { outcome: 'moment-superseded', ...NO_WRITE };
  }
  if (now.getTime() >= getUploadDeadline(capture)) {
    return { outcome: 'moment-too-late', ...NO_WRITE };
  }
  const fields = {
    ...EMPTY_DETAILS,
    ...change.details,
    ...getMediaFields(capture),
    ownerId: change.ownerId,
    localDate: change.localDate,
    timeZone: capture.timeZone,
    sealAt: capture.sealAt,
    visibility: capture.visibility,
  };
  const visibility = getAllowedVisibility({ ...fields, state: 'draft' }, now);
  return { outcome: 'commit', write: { kind: 'create', fields: { ...fields, visibility } } };
}

/** A commit that timed out can reach the server after the narrower choice that followed it. */
function planReplay(capture: PendingCapture, moment: Moment, now: Date): WritePlan {
  const isTooVisible =
    isNarrower(capture.visibility, moment.visibility) &&
    capture.visibilityChosenAt >= (moment.visibilityChosenAt ?? 0);
  return isTooVisible ? planUpdate(moment, { visibility: capture.visibility }, now) : NO_WRITE;
}
