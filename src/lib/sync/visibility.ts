import {
  getEffectiveVisibility,
  type Moment,
  VISIBILITIES,
  type Visibility,
} from '@fernday/domain';

import type { PendingCapture, VisibilityChoice } from './pendingChange';

export function isNarrower(visibility: Visibility, otherVisibility: Visibility): boolean {
  return VISIBILITIES.indexOf(visibility) < VISIBILITIES.indexOf(otherVisibility);
}

/** Globe needs a place and an unsealed moment. Otherwise it becomes friends, which it includes. */
export function getAllowedVisibility(
  moment: Pick<Moment, 'visibility' | 'place' | 'state' | 'sealAt'>,
  now: Date,
): Visibility {
  const visibility = getEffectiveVisibility(moment, now);
  return visibility === 'globe' && !moment.place ? 'friends' : visibility;
}

/**
 * Narrowing always applies. Widening applies only to the capture that the user was looking at, and
 * only when no phone has chosen since.
 */
export function isChoiceApplicable(choice: VisibilityChoice, moment: Moment): boolean {
  return (
    isNarrower(choice.visibility, moment.visibility) ||
    (choice.mediaKey === moment.mediaKey && choice.chosenAt > (moment.visibilityChosenAt ?? 0))
  );
}

/** A capture keeps the visibility that its phone showed, unless another phone narrowed it later. */
export function getCaptureVisibility(capture: PendingCapture, moment: Moment | null): Visibility {
  const isNarrowedLater =
    moment !== null &&
    isNarrower(moment.visibility, capture.visibility) &&
    (moment.visibilityChosenAt ?? 0) > capture.visibilityChosenAt;
  return isNarrowedLater ? moment.visibility : capture.visibility;
}
