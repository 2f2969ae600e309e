import {
  getEffectiveVisibility,
  type Moment,
  VISIBILITIES,
  type Visibility,
} from '@fernday/domain';

import type { Narrowing, PendingCapture, PendingChange, Widening } from './pendingChangeFormat';

type VisibilityFields = Partial<Pick<Moment, 'visibility' | 'visibilityChosenAt'>>;

export function isNarrower(visibility: Visibility, otherVisibility: Visibility): boolean {
  return VISIBILITIES.indexOf(visibility) < VISIBILITIES.indexOf(otherVisibility);
}

export function getWiderVisibility(first: Visibility, second: Visibility): Visibility {
  return isNarrower(first, second) ? second : first;
}

/** Returns `moment.visibility`, or friends when it is globe and `moment` is sealed or has no place. */
export function getAllowedVisibility(
  moment: Pick<Moment, 'visibility' | 'place' | 'state' | 'sealAt'>,
  now: Date,
): Visibility {
  const visibility = getEffectiveVisibility(moment, now);
  return visibility === 'globe' && !moment.place ? 'friends' : visibility;
}

/** Returns the fields that `narrowing` sets on `moment`: none when `moment` is narrower already. */
export function getNarrowingFields(narrowing: Narrowing | null, moment: Moment): VisibilityFields {
  if (!narrowing || isNarrower(moment.visibility, narrowing.visibility)) {
    return {};
  }
  const visibilityChosenAt = Math.max(narrowing.chosenAt, moment.visibilityChosenAt ?? 0);
  return { visibility: narrowing.visibility, visibilityChosenAt };
}

/**
 * Returns the fields that `widening` sets on `moment`: none when `moment` has a capture that the
 * user has not seen, or a visibility that was chosen later.
 */
export function getWideningFields(widening: Widening | null, moment: Moment): VisibilityFields {
  const isApplicable =
    widening?.mediaKey === moment.mediaKey && widening.chosenAt > (moment.visibilityChosenAt ?? 0);
  return isApplicable
    ? { visibility: widening.visibility, visibilityChosenAt: widening.chosenAt }
    : {};
}

/** Returns `capture.visibility`, unless `moment` has a narrower one that was chosen later. */
export function getCaptureVisibility(
  capture: Pick<PendingCapture, 'visibility' | 'visibilityChosenAt'>,
  moment: Moment | null,
): Visibility {
  const isNarrowedLater =
    moment !== null &&
    isNarrower(moment.visibility, capture.visibility) &&
    (moment.visibilityChosenAt ?? 0) > capture.visibilityChosenAt;
  return isNarrowedLater ? moment.visibility : capture.visibility;
}

/** Records in `change` that the server can have `visibility`. */
export function raiseMaxServerVisibility(
  change: PendingChange,
  visibility: Visibility,
): PendingChange {
  return {
    ...change,
    maxServerVisibility: getWiderVisibility(change.maxServerVisibility, visibility),
  };
}

/** Returns `change` with a choice of `visibility` for `moment`, as a narrowing or a widening. */
export function recordVisibility(
  change: PendingChange,
  moment: Moment,
  now: Date,
  visibility: Visibility,
): PendingChange {
  // The choice must be later than the one it replaces, even if that phone's clock was ahead.
  const chosenAt = Math.max(now.getTime(), (moment.visibilityChosenAt ?? 0) + 1);
  const capture = change.capture && { ...change.capture, visibility, visibilityChosenAt: chosenAt };
  const widening = { visibility, chosenAt, mediaKey: moment.mediaKey };
  if (isNarrower(moment.visibility, visibility)) {
    return { ...change, capture, widening, retainedContent: null };
  }
  const hasNarrowerChoice = change.narrowing && isNarrower(change.narrowing.visibility, visibility);
  return {
    ...change,
    capture,
    narrowing: hasNarrowerChoice ? change.narrowing : { visibility, chosenAt },
    // After private, then globe, a choice of friends still has to widen the server's moment.
    widening: change.widening && visibility !== 'private' ? widening : null,
  };
}
