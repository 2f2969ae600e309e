import type { ErrorReason, Moment } from '@fernday/domain';
import { v4 as createUuid } from 'uuid';

import type { PendingChange, Rejection } from './pendingChange';

export function addRejection(
  change: PendingChange,
  rejection: Omit<Rejection, 'id'>,
): PendingChange {
  return { ...change, rejections: [...change.rejections, { id: createUuid(), ...rejection }] };
}

export function removeRejections(
  change: PendingChange,
  isRemoved: (rejection: Rejection) => boolean,
): PendingChange {
  return { ...change, rejections: change.rejections.filter(rejection => !isRemoved(rejection)) };
}

export function removeMomentRejection(change: PendingChange, moment: Moment | null): PendingChange {
  return moment
    ? removeRejections(change, ({ media }) => media?.mediaKey === moment.mediaKey)
    : change;
}

/** Adds nothing when the user has typed on, and the longer note is already kept. */
export function rejectNote(
  change: PendingChange,
  note: string,
  reason: ErrorReason,
): PendingChange {
  const isKept = change.rejections.some(rejection => rejection.note?.startsWith(note));
  return isKept ? change : addRejection(change, { reason, media: null, note });
}
