import type { ErrorReason } from '@fernday/domain';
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

/** Autosave submits a note several times as it grows, so only its longest version is kept. */
export function rejectNote(
  change: PendingChange,
  note: string,
  reason: ErrorReason,
): PendingChange {
  if (change.rejections.some(rejection => rejection.note?.startsWith(note))) {
    return change;
  }
  const isShorterVersion = (rejection: Rejection): boolean =>
    rejection.media === null && note.startsWith(rejection.note ?? '');
  return addRejection(removeRejections(change, isShorterVersion), { reason, media: null, note });
}
