import { DAY_MS, type ErrorReason, type LocalDate } from '@fernday/domain';
import { compact } from 'es-toolkit/array/compact';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { getDownloadDeadline } from '@/lib/journal/outbox/alternatives';
import { getUploadDeadline } from '@/lib/journal/outbox/pendingChange';
import type { PendingChange } from '@/lib/journal/outbox/pendingChangeFormat';
import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import { createTaskRunner, type Task } from '@/lib/tasks/taskRunner';
import type { Unsubscribe } from '@/platform/subscription';

import { getNextStep, listMediaSteps, type SyncStep } from './getNextStep';
import { createStepRunner } from './stepRunner';
import type { SyncContext } from './syncContext';
import { getSyncStatus, type SyncStatus } from './syncStatus';

const RETRYABLE_REASONS: ErrorReason[] = [
  'clock-incorrect',
  'rate-limited',
  'server-error',
  'session-revoked',
  'unauthenticated',
  'unknown',
  'unreachable',
  'upload-limit-reached',
];

export interface SyncEngine {
  getStatus(change: PendingChange): SyncStatus;
  /** Returns true when a step is left that has not failed, even if it cannot run now. */
  hasPendingSteps(): boolean;
  /** Retries every step. Resolves when none is running or backing off, or after `timeoutMs`. */
  drainOutbox(timeoutMs: number): Promise<void>;
  /** Defers the commit of the capture of `localDate` until `edit` has settled. */
  deferCommit(localDate: LocalDate, edit: Promise<unknown>): Promise<void>;
  /** Sends the next write of `localDate` at once, even when an earlier one has failed. */
  retryWrite(localDate: LocalDate): void;
  /** As `retryWrite`, and also repeats a failed compression or upload. */
  retryDate(localDate: LocalDate): void;
  /** Calls `listener` after every change of the outbox, the replica or a status. */
  subscribe(listener: () => void): Unsubscribe;
  stop(): void;
}

/** The steps of one media file share a task, and so do the writes of one date. */
function getTaskId(step: SyncStep, { localDate }: PendingChange): string {
  if ('media' in step) {
    return step.media.mediaKey;
  }
  const isWrite = step.kind !== 'download-retaken-media' && step.kind !== 'remove-unused-media';
  return isWrite ? getWriteTaskId(localDate) : `${step.kind}/${localDate}`;
}

function getWriteTaskId(localDate: LocalDate): string {
  return `write/${localDate}`;
}

/** Runs the steps of every pending change whenever the phone's state allows it. */
export function startSyncEngine(context: SyncContext): SyncEngine {
  const { outbox, replica, services } = context;
  const { appState, clock, mediaProcessor, network } = services;
  const runStep = createStepRunner(context);
  const runner = createTaskRunner(services, {
    listTasks,
    isRetryable: reason => RETRYABLE_REASONS.includes(reason),
  });
  const deferredDates = new Set<LocalDate>();
  let cancelDeadlineTimer: Unsubscribe | undefined;

  const isRunning = (taskId: string): boolean => runner.getTaskState(taskId)?.kind === 'running';
  const hasFailed = (taskId: string): boolean => runner.getTaskState(taskId)?.kind === 'failed';

  function listSteps(change: PendingChange): SyncStep[] {
    const storedMoment = replica.getMoment(change.localDate);
    const now = clock.now();
    const nextStep = getNextStep(change, storedMoment, now);
    const steps = compact([nextStep, ...listMediaSteps(change, storedMoment, now)]);
    return uniqBy(steps, step => getTaskId(step, change));
  }

  function listTaskIds(change: PendingChange): string[] {
    return listSteps(change).map(step => getTaskId(step, change));
  }

  function canRunStep(step: SyncStep, change: PendingChange): boolean {
    switch (step.kind) {
      case 'create-thumbnail':
      case 'remove-retaken-media':
        return true;
      case 'compress-media':
        return (
          step.media.mediaType === 'photo' ||
          appState.isActive() ||
          mediaProcessor.canCompressVideoInBackground
        );
      case 'commit-capture':
        return network.isOnline() && !deferredDates.has(change.localDate);
      case 'remove-unused-media':
        // An aborted upload that is still running could store its key after the removal.
        return network.isOnline() && !change.unusedKeys.some(isRunning);
      default:
        return network.isOnline();
    }
  }

  function listTasks(): Task[] {
    return outbox.listChanges().flatMap(change =>
      listSteps(change)
        .filter(step => canRunStep(step, change))
        .map<Task>(step => ({
          id: getTaskId(step, change),
          run: signal => runStep(step, change, signal),
        })),
    );
  }

  /** Reconciles at the next seal or deadline, where the time alone changes a step or a status. */
  function resetDeadlineTimer(): void {
    const deadlines = outbox
      .listChanges()
      .flatMap(({ capture, localDate }) => [
        replica.getMoment(localDate)?.sealAt,
        capture?.sealAt,
        capture && getDownloadDeadline(capture),
        capture && getUploadDeadline(capture),
      ]);
    const delaysMs = compact(deadlines)
      .map(deadline => deadline - clock.now().getTime())
      .filter(delayMs => delayMs > 0);
    cancelDeadlineTimer?.();
    if (delaysMs.length > 0) {
      // The cap keeps a deadline from an incorrect clock within the range of a timer.
      cancelDeadlineTimer = clock.setTimer(runner.reconcileTasks, Math.min(...delaysMs, DAY_MS));
    }
  }

  const stopEngine = combineUnsubscribes([
    runner.subscribe(resetDeadlineTimer),
    outbox.subscribe(runner.reconcileTasks),
    network.subscribe(runner.reconcileTasks),
    appState.subscribe(isActive => (isActive ? runner.retryTasks() : runner.reconcileTasks())),
    replica.subscribe(changes =>
      runner.retryTasks(changes.map(({ localDate }) => getWriteTaskId(localDate))),
    ),
    () => cancelDeadlineTimer?.(),
    runner.stop,
  ]);
  runner.reconcileTasks();

  return {
    drainOutbox: runner.drainTasks,
    hasPendingSteps: () => !outbox.listChanges().flatMap(listTaskIds).every(hasFailed),
    retryWrite: localDate => runner.retryTasks([getWriteTaskId(localDate)]),
    retryDate: localDate => runner.retryTasks(listTaskIds(outbox.getChange(localDate))),
    subscribe: runner.subscribe,

    async deferCommit(localDate, edit) {
      deferredDates.add(localDate);
      await edit.finally(() => {
        deferredDates.delete(localDate);
        runner.reconcileTasks();
      });
    },

    getStatus: change =>
      getSyncStatus(change, replica.getMoment(change.localDate), clock.now(), {
        isOnline: network.isOnline(),
        taskStates: compact(listTaskIds(change).map(runner.getTaskState)),
      }),

    stop: stopEngine,
  };
}
