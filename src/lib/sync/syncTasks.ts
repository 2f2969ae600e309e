import type { LocalDate } from '@fernday/domain';

import type { Task } from '@/lib/tasks/taskRunner';

import { commitCapture } from './commitCapture';
import { sendDeletion, sendDetails, sendNarrowing, sendTags } from './editSteps';
import { createMediaSteps } from './mediaSteps';
import { canDelayNote, NOTE_WRITE_INTERVAL_MS } from './noteThrottle';
import {
  getUploadDeadline,
  hasDetailsChange,
  hasMediaChange,
  listLocalMedia,
  type LocalMedia,
  type PendingCapture,
  type PendingChange,
} from './pendingChange';
import { type CapturePlan, planCapture } from './planCapture';
import type { SyncContext } from './syncContext';

type Step = Task['run'];

/** Derives from the queue what to do next. Transfers are separate tasks, so no write waits for one. */
export interface SyncTasks {
  listTasks(): Task[];
  /** Returns the times, past or future, at which the clock alone changes a task or a status. */
  listWakeTimes(): number[];
}

export const getWriteTaskId = (localDate: LocalDate): string => `write/${localDate}`;
export const getMediaTaskId = (mediaKey: string): string => `media/${mediaKey}`;

/** Returns what a commit of `capture` would do if the stored copy of its moment is current. */
export function predictOutcome(
  { history, services }: SyncContext,
  change: PendingChange,
  capture: PendingCapture,
): CapturePlan['outcome'] {
  const storedCopy = history.getMoment(change.localDate);
  return planCapture(change, capture, storedCopy, services.clock.now()).outcome;
}

export function createSyncTasks(
  context: SyncContext,
  isTaskRunning: (taskId: string) => boolean,
): SyncTasks {
  const { clock, network } = context.services;
  const mediaSteps = createMediaSteps(context);
  /** Not stored: by the next start, another phone or the server can have removed the media. */
  const uploadedMediaKeys = new Set<string>();
  let nextNoteWriteTime = 0;

  function getMediaStep(change: PendingChange, media: LocalMedia): Step | null {
    const { capture, localDate } = change;
    if (!media.thumbHash) {
      return () => mediaSteps.prepareThumbnail(localDate, media);
    }
    if (!media.isCompressed) {
      return () => mediaSteps.prepareMedia(localDate, media);
    }
    const isUploadRequired =
      capture?.media === media &&
      !uploadedMediaKeys.has(media.mediaKey) &&
      predictOutcome(context, change, capture) === 'commit';
    // A privacy write delays the start of an upload, but does not abort one.
    const isDelayed = getPrivacyStep(change) && !isTaskRunning(getMediaTaskId(media.mediaKey));
    if (!isUploadRequired || !network.isOnline() || isDelayed) {
      return null;
    }
    return async signal => {
      await mediaSteps.uploadMedia(media, signal);
      uploadedMediaKeys.add(media.mediaKey);
    };
  }

  function getPrivacyStep(change: PendingChange): Step | null {
    if (change.deletedAt !== null) {
      return () => sendDeletion(context, change);
    }
    return change.narrowing && (() => sendNarrowing(context, change));
  }

  function getCommitStep(change: PendingChange, capture: PendingCapture): Step | null {
    const { mediaKey } = capture.media;
    const isUploaded = uploadedMediaKeys.has(mediaKey);
    const outcome = predictOutcome(context, change, capture);
    if (outcome === 'moment-too-late' || (outcome === 'commit' && !isUploaded)) {
      return null;
    }
    return () => commitCapture(context, change, capture, isUploaded);
  }

  function getEditStep(change: PendingChange): Step | null {
    const { taggedUserIds } = change;
    const isDelayed = clock.now().getTime() < nextNoteWriteTime && canDelayNote(context, change);
    if (change.widening || (hasDetailsChange(change) && !isDelayed)) {
      return async () => {
        await sendDetails(context, change);
        if ('note' in change.details) {
          nextNoteWriteTime = clock.now().getTime() + NOTE_WRITE_INTERVAL_MS;
        }
      };
    }
    return taggedUserIds && (() => sendTags(context, change, taggedUserIds));
  }

  function getWriteStep(change: PendingChange): Step | null {
    const { capture } = change;
    return (
      getPrivacyStep(change) ?? (capture ? getCommitStep(change, capture) : getEditStep(change))
    );
  }

  /** Waits for an aborted upload to end, since it could otherwise store its key after the removal. */
  function getCleanupStep(change: PendingChange): Step | null {
    const { obsoleteKeys } = change;
    const isDelayed =
      hasMediaChange(change) || obsoleteKeys.map(getMediaTaskId).some(isTaskRunning);
    return obsoleteKeys.length > 0 && !isDelayed
      ? () => mediaSteps.removeObsoleteMedia(change)
      : null;
  }

  function listChangeTasks(change: PendingChange): Task[] {
    const steps = new Map<string, Step | null>();
    for (const media of listLocalMedia(change)) {
      steps.set(getMediaTaskId(media.mediaKey), getMediaStep(change, media));
    }
    if (network.isOnline()) {
      steps.set(getWriteTaskId(change.localDate), getWriteStep(change));
      steps.set(`cleanup/${change.localDate}`, getCleanupStep(change));
    }
    return [...steps].flatMap(([id, run]) => (run ? { id, run } : []));
  }

  return {
    listTasks: () => context.queue.listChanges().flatMap(listChangeTasks),

    listWakeTimes: () => [
      nextNoteWriteTime,
      ...context.queue
        .listChanges()
        .flatMap(({ capture }) => (capture ? getUploadDeadline(capture) : [])),
    ],
  };
}
