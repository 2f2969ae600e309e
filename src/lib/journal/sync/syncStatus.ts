import {
  type ErrorReason,
  getEffectiveVisibility,
  getErrorReason,
  type Moment,
  type Visibility,
} from '@fernday/domain';

import { applyPendingChange } from '@/lib/journal/outbox/applyPendingChange';
import { hasUnsentEdits } from '@/lib/journal/outbox/pendingChange';
import type { PendingChange } from '@/lib/journal/outbox/pendingChangeFormat';
import { getWiderVisibility, isNarrower } from '@/lib/journal/outbox/visibility';
import type { TaskState } from '@/lib/tasks/taskRunner';

import { planCapture } from './planCapture';

export type SyncStatus =
  | { kind: 'saved' }
  /** The moment is saved, but an edit of it is not, and remains as unsaved content. */
  | { kind: 'partly-saved' }
  /** New media is being compressed or uploaded. */
  | { kind: 'uploading' }
  /** An edit without new media is being sent. */
  | { kind: 'saving' }
  /** The change cannot be sent now, for `reason`. The engine retries by itself. */
  | { kind: 'waiting'; reason: ErrorReason | 'offline' }
  /** A step failed for a `reason` that needs the user, who can retry or discard the change. */
  | { kind: 'failed'; reason: ErrorReason }
  /** The upload deadline has passed. The moment exists only on this phone. */
  | { kind: 'local-only' };

/** Whether the people who can see a moment now are those of the visibility that the phone shows. */
export type AudienceStatus =
  | { kind: 'confirmed' }
  /** The audience of `serverVisibility`, a wider one, can still see the moment. */
  | { kind: 'narrowing'; serverVisibility: Visibility }
  /** The chosen audience cannot see this capture yet. */
  | { kind: 'widening' };

/** Returns the status of `change`, given the `taskStates` of its steps. */
export function getSyncStatus(
  change: PendingChange,
  storedMoment: Moment | null,
  now: Date,
  { isOnline, taskStates }: { isOnline: boolean; taskStates: TaskState[] },
): SyncStatus {
  const { capture, unsavedContents } = change;
  if (!hasUnsentEdits(change)) {
    const hasUnsavedEdit = unsavedContents.some(
      ({ reason }) =>
        reason === 'sealed' || reason === 'note-too-long' || reason === 'unreadable-record',
    );
    return { kind: hasUnsavedEdit ? 'partly-saved' : 'saved' };
  }
  const failure = taskStates.find(state => state.kind === 'failed');
  const outcome = capture && planCapture(change, capture, storedMoment, now).outcome;
  if (outcome === 'too-late' || failure?.reason === 'moment-too-late') {
    return { kind: 'local-only' };
  }
  if (failure) {
    return { kind: 'failed', reason: failure.reason };
  }
  if (!isOnline) {
    return { kind: 'waiting', reason: 'offline' };
  }
  const backoff = taskStates.find(state => state.kind === 'waiting');
  if (backoff) {
    return { kind: 'waiting', reason: getErrorReason(backoff.error) };
  }
  return { kind: capture ? 'uploading' : 'saving' };
}

/** Returns `visibility`, or friends when it is globe and the server withholds `storedMoment`. */
export function getActualAudience(
  visibility: Visibility,
  { capture, deletion }: PendingChange,
  storedMoment: Moment | null,
): Visibility {
  const isWithheld =
    storedMoment?.visibility === 'globe' &&
    (storedMoment.globeStatus ?? 'published') !== 'published';
  // `globeStatus` does not describe a retake that the server can have committed without a response.
  const hasUnconfirmedRetake =
    capture?.isCommitSent || deletion?.mediaKeys.some(key => key !== storedMoment?.mediaKey);
  return visibility === 'globe' && isWithheld && !hasUnconfirmedRetake ? 'friends' : visibility;
}

/** Compares the visibility that the phone shows for `change` with the one that the server can have. */
export function getAudienceStatus(
  change: PendingChange,
  storedMoment: Moment | null,
  now: Date,
): AudienceStatus {
  const moment = applyPendingChange(storedMoment, change);
  const visibility = moment ? getEffectiveVisibility(moment, now) : 'private';
  const storedVisibility = storedMoment ? getEffectiveVisibility(storedMoment, now) : 'private';
  const knownMoment = moment ?? storedMoment;
  const maxVisibility = knownMoment
    ? getEffectiveVisibility({ ...knownMoment, visibility: change.maxServerVisibility }, now)
    : change.maxServerVisibility;
  const widestVisibility =
    change.deletion || change.narrowing
      ? getWiderVisibility(storedVisibility, maxVisibility)
      : storedVisibility;
  const serverVisibility = getActualAudience(widestVisibility, change, storedMoment);
  if (isNarrower(visibility, serverVisibility)) {
    return { kind: 'narrowing', serverVisibility };
  }
  const isWidening = isNarrower(change.capture ? 'private' : storedVisibility, visibility);
  return { kind: isWidening ? 'widening' : 'confirmed' };
}
