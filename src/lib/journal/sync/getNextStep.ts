import type { Moment } from '@fernday/domain';
import { compact } from 'es-toolkit/array/compact';
import { difference } from 'es-toolkit/array/difference';

import {
  getDownloadDeadline,
  listExpiredMedia,
  listRetakenMedia,
} from '@/lib/journal/outbox/alternatives';
import { hasDetails, listLocalMedia } from '@/lib/journal/outbox/pendingChange';
import type {
  LocalMedia,
  Narrowing,
  PendingCapture,
  PendingChange,
  PendingDeletion,
} from '@/lib/journal/outbox/pendingChangeFormat';

import { planCapture } from './planCapture';

/** Every step is safe to repeat, so the app can be killed during any of them. */
export type SyncStep =
  | { kind: 'send-deletion'; deletion: PendingDeletion }
  | { kind: 'send-narrowing'; narrowing: Narrowing }
  | { kind: 'verify-capture-date' }
  | { kind: 'create-thumbnail'; media: LocalMedia }
  | { kind: 'compress-media'; media: LocalMedia }
  | { kind: 'upload-media'; media: LocalMedia }
  | { kind: 'download-retaken-media'; capture: PendingCapture }
  | { kind: 'remove-retaken-media'; media: LocalMedia }
  | { kind: 'commit-capture'; capture: PendingCapture }
  | { kind: 'send-details' }
  | { kind: 'send-tags'; taggedUserIds: string[] }
  | { kind: 'remove-unused-media' };

/**
 * Returns the most urgent step of `change`, or null when it has none. `storedMoment` is the
 * replica's copy. Steps that hide content come first, and a wider visibility follows its content.
 */
export function getNextStep(
  change: PendingChange,
  storedMoment: Moment | null,
  now: Date,
): SyncStep | null {
  const { deletion, narrowing, capture, widening, taggedUserIds, unusedKeys } = change;
  if (deletion) {
    return { kind: 'send-deletion', deletion };
  }
  if (narrowing) {
    return { kind: 'send-narrowing', narrowing };
  }
  if (capture) {
    return getCaptureStep(change, capture, storedMoment, now);
  }
  if (hasDetails(change) || widening) {
    return { kind: 'send-details' };
  }
  if (taggedUserIds) {
    return { kind: 'send-tags', taggedUserIds };
  }
  return unusedKeys.length > 0 ? { kind: 'remove-unused-media' } : null;
}

/**
 * Returns the steps that process the files of `change`. They run beside the next step, so that a
 * pending deletion or narrowing neither blocks compression while offline nor aborts an upload.
 */
export function listMediaSteps(
  change: PendingChange,
  storedMoment: Moment | null,
  now: Date,
): SyncStep[] {
  const { capture } = change;
  const captureStep = capture && getCaptureStep(change, capture, storedMoment, now);
  return compact([
    // Retaken media is processed only if the user chooses it, so that it cannot delay the retake.
    ...difference(listLocalMedia(change), listRetakenMedia(change)).map(getProcessingStep),
    ...listExpiredMedia(change, storedMoment, now).map<SyncStep>(media => ({
      kind: 'remove-retaken-media',
      media,
    })),
    captureStep?.kind === 'upload-media' && captureStep,
    capture?.isAlternativeMissing && { kind: 'download-retaken-media' as const, capture },
  ]);
}

function getCaptureStep(
  change: PendingChange,
  capture: PendingCapture,
  storedMoment: Moment | null,
  now: Date,
): SyncStep | null {
  const { media } = capture;
  switch (planCapture(change, capture, storedMoment, now).outcome) {
    case 'too-late':
      return null;
    case 'future-date':
      return { kind: 'verify-capture-date' };
    case 'upload-required':
      return getProcessingStep(media) ?? { kind: 'upload-media', media };
    default:
      return capture.isAlternativeMissing && now.getTime() < getDownloadDeadline(capture)
        ? null
        : { kind: 'commit-capture', capture };
  }
}

function getProcessingStep(media: LocalMedia): SyncStep | null {
  switch (media.stage) {
    case 'captured':
      return { kind: 'create-thumbnail', media };
    case 'thumbnailCreated':
      return { kind: 'compress-media', media };
    default:
      return null;
  }
}
