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

type VisibilityFields = Partial<Pick<Moment, 'visibility' | 'visibilityChosenAt'>>;

/** Returns the fields that `choice` sets on `moment` when it may only narrow. It always applies. */
export function getNarrowingFields(
  choice: VisibilityChoice | null,
  moment: Moment,
): VisibilityFields {
  if (!choice || isNarrower(moment.visibility, choice.visibility)) {
    return {};
  }
  const visibilityChosenAt = Math.max(choice.chosenAt, moment.visibilityChosenAt ?? 0);
  return { visibility: choice.visibility, visibilityChosenAt };
}

/** A widening applies only to the capture that the user saw, and only if no phone has chosen since. */
export function getWideningFields(
  choice: VisibilityChoice | null,
  moment: Moment,
): VisibilityFields {
  return choice?.mediaKey === moment.mediaKey && choice.chosenAt > (moment.visibilityChosenAt ?? 0)
    ? { visibility: choice.visibility, visibilityChosenAt: choice.chosenAt }
    : {};
}

/** A capture keeps the visibility that its phone showed, unless another phone narrowed it later. */
export function getCaptureVisibility(capture: PendingCapture, moment: Moment | null): Visibility {
  const isNarrowedLater =
    moment !== null &&
    isNarrower(moment.visibility, capture.visibility) &&
    (moment.visibilityChosenAt ?? 0) > capture.visibilityChosenAt;
  return isNarrowedLater ? moment.visibility : capture.visibility;
}
