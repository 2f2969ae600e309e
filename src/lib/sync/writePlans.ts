import { isSealed, type Moment } from '@fernday/domain';
import isEqual from 'fast-deep-equal';

import type { MomentUpdate, MomentWrite } from '@/repositories/momentDocuments';
import type { WritePlan } from '@/repositories/momentRepository';

import { getMediaFields } from './applyPendingChange';
import {
  EMPTY_DETAILS,
  getUploadDeadline,
  type PendingCapture,
  type PendingChange,
  type VisibilityChoice,
} from './pendingChange';
import {
  getAllowedVisibility,
  getCaptureVisibility,
  isChoiceApplicable,
  isNarrower,
} from './visibility';

export interface CapturePlan extends WritePlan {
  outcome:
    | 'commit'
    /** The server has this capture; the response to an earlier commit was lost. */
    | 'replay'
    /** The server has an earlier capture that the user has not seen on this phone. */
    | 'conflict'
    | 'moment-superseded'
    | 'moment-sealed'
    | 'moment-too-late';
}

export const NO_WRITE: WritePlan = { write: null };

/** Returns the entries of `fields` whose values differ from those of `moment`. */
export function omitUnchangedFields<Fields extends Partial<Moment>>(
  fields: Fields,
  moment: Moment,
): Partial<Fields> {
  const currentValues: Record<string, unknown> = moment;
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => value !== undefined && !isEqual(value, currentValues[name]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

function planUpdate(moment: Moment, update: MomentUpdate, now: Date): WritePlan {
  const visibility = getAllowedVisibility({ ...moment, ...update }, now);
  const fields = omitUnchangedFields({ ...update, visibility }, moment);
  return Object.keys(fields).length > 0 ? { write: { kind: 'update', fields } } : NO_WRITE;
}

export function planVisibility(
  choice: VisibilityChoice,
  moment: Moment | null,
  now: Date,
): WritePlan {
  if (!moment || !isChoiceApplicable(choice, moment)) {
    return NO_WRITE;
  }
  const visibilityChosenAt = Math.max(choice.chosenAt, moment.visibilityChosenAt ?? 0);
  return planUpdate(moment, { visibility: choice.visibility, visibilityChosenAt }, now);
}

/** A moment that is sealed, or whose capture the user has not seen, becomes private instead. */
export function planDeletion(
  { deletedAt, obsoleteKeys }: PendingChange,
  moment: Moment | null,
  now: Date,
): WritePlan {
  if (!moment || deletedAt === null) {
    return NO_WRITE;
  }
  const { mediaKey, capturedAt } = moment;
  const isObsolete = obsoleteKeys.includes(mediaKey);
  if (isObsolete && !isSealed(moment, now)) {
    return { write: { kind: 'delete' } };
  }
  return isObsolete || capturedAt <= deletedAt
    ? planVisibility({ visibility: 'private', mediaKey, chosenAt: deletedAt }, moment, now)
    : NO_WRITE;
}

export function planDetails(
  change: PendingChange,
  moment: Moment | null,
  now: Date,
): WritePlan & { isEditable: boolean } {
  return moment && !isSealed(moment, now)
    ? { isEditable: true, ...planUpdate(moment, change.details, now) }
    : { isEditable: false, ...NO_WRITE };
}

export function planCapture(
  change: PendingChange,
  capture: PendingCapture,
  moment: Moment | null,
  now: Date,
): CapturePlan {
  if (!moment) {
    return now.getTime() < getUploadDeadline(capture)
      ? { outcome: 'commit', write: planCreation(change, capture, now) }
      : { outcome: 'moment-too-late', ...NO_WRITE };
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

function planCreation(change: PendingChange, capture: PendingCapture, now: Date): MomentWrite {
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
  return { kind: 'create', fields: { ...fields, visibility } };
}

/** A commit that timed out can reach the server after the narrower choice that followed it. */
function planReplay(capture: PendingCapture, moment: Moment, now: Date): WritePlan {
  const isTooVisible =
    isNarrower(capture.visibility, moment.visibility) &&
    capture.visibilityChosenAt >= (moment.visibilityChosenAt ?? 0);
  return isTooVisible ? planUpdate(moment, { visibility: capture.visibility }, now) : NO_WRITE;
}
