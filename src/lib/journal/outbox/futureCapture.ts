import { HOUR_MS, type Moment } from '@fernday/domain';

import { clearContent } from './pendingChange';
import type { PendingCapture, PendingChange } from './pendingChangeFormat';
import { addUnsavedContent } from './unsavedContent';

/** firestore.rules refuses a new moment whose `sealAt` is further ahead than this. */
const MAX_TIME_UNTIL_SEAL_MS = 26 * HOUR_MS;

/** Returns true when the date of `capture` has not begun at `now`, so a clock is or was incorrect. */
export function isFutureCapture(capture: PendingCapture, now: Date): boolean {
  return capture.sealAt - now.getTime() > MAX_TIME_UNTIL_SEAL_MS;
}

/** Turns a first capture whose date has not begun at `now`, with its details, into unsaved content. */
export function settleFutureCapture(
  change: PendingChange,
  storedMoment: Moment | null,
  now: Date,
): PendingChange {
  const { capture, details } = change;
  if (storedMoment || !capture || !isFutureCapture(capture, now)) {
    return change;
  }
  return addUnsavedContent(
    { ...clearContent(change), narrowing: null },
    { reason: 'future-date', media: capture.media, details },
  );
}
