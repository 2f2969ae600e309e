import { DAY_MS, type ErrorReason, type LocalDate } from '@fernday/domain';

import type { SyncStatus } from '@/lib/journal/journalTypes';
import type { MomentChange } from '@/lib/storedHistory/historyStore';
import { createTaskRunner } from '@/lib/tasks/taskRunner';
import { combineUnsubscribes, type Unsubscribe } from '@/platform/subscription';

import { hasUnsyncedEdits, type PendingChange } from './pendingChange';
import type { SyncContext } from './syncContext';
import { createSyncTasks, getMediaTaskId, getWriteTaskId, predictOutcome } from './syncTasks';

const RETRYABLE_REASONS: ErrorReason[] = [
  'unreachable',
  'unauthenticated',
  'rate-limited',
  'unknown',
];

export interface SyncEngine {
  getStatus(change: PendingChange): SyncStatus;
  /** Sends the date's next write at once, even when an earlier one is refused or backing off. */
  retryWrite(localDate: LocalDate): void;
  /** Also repeats a failed compression or upload. */
  retryDate(localDate: LocalDate): void;
  /** Calls `listener` after every change of the queue, the stored history or a status. */
  subscribe(listener: () => void): Unsubscribe;
  stop(): void;
}

/** Drains the queue whenever the network, the clock and the server allow it. */
export function startSyncEngine(context: SyncContext): SyncEngine {
  const { history, mediaCache, queue, services } = context;
  const { appState, clock, logger, network } = services;
  const syncTasks = createSyncTasks(context, isTaskRunning);
  const runner = createTaskRunner(services, {
    listTasks: syncTasks.listTasks,
    isRetryable: reason => RETRYABLE_REASONS.includes(reason),
  });
  let cancelWakeTimer: Unsubscribe | undefined;

  function isTaskRunning(taskId: string): boolean {
    return runner.getTaskState(taskId)?.kind === 'running';
  }

  function listTaskIds({ capture, localDate }: PendingChange): string[] {
    return [
      getWriteTaskId(localDate),
      ...(capture ? [getMediaTaskId(capture.media.mediaKey)] : []),
    ];
  }

  function getStatus(change: PendingChange): SyncStatus {
    const { capture } = change;
    if (!hasUnsyncedEdits(change)) {
      return { kind: 'saved' };
    }
    if (capture && predictOutcome(context, change, capture) === 'moment-too-late') {
      return { kind: 'local-only' };
    }
    const states = listTaskIds(change).flatMap(taskId => runner.getTaskState(taskId) ?? []);
    const reason = states.find(state => state.kind === 'refused')?.reason;
    if (reason) {
      return reason === 'moment-too-late' ? { kind: 'local-only' } : { kind: 'refused', reason };
    }
    if (!network.isOnline() || states.some(state => state.kind === 'waiting')) {
      return { kind: 'waiting' };
    }
    return { kind: capture ? 'uploading' : 'saving' };
  }

  function resetWakeTimer(): void {
    const nowMs = clock.now().getTime();
    const delaysMs = syncTasks.listWakeTimes().flatMap(time => (time > nowMs ? time - nowMs : []));
    cancelWakeTimer?.();
    if (delaysMs.length > 0) {
      // The cap keeps a deadline set by an incorrect clock within the range of a timer.
      cancelWakeTimer = clock.setTimer(runner.reconcileTasks, Math.min(...delaysMs, DAY_MS));
    }
  }

  function evictReplacedMedia({ before, after }: MomentChange): void {
    if (before && before.mediaKey !== after?.mediaKey) {
      Promise.all([before.mediaKey, before.thumbKey].map(mediaCache.removeByPrefix)).catch(error =>
        logger.warn(`Evicting mediaKey "${before.mediaKey}" failed`, error),
      );
    }
  }

  const unsubscribeAll = combineUnsubscribes([
    runner.subscribe(resetWakeTimer),
    queue.subscribe(runner.reconcileTasks),
    network.subscribe(runner.reconcileTasks),
    appState.subscribe(isActive => (isActive ? runner.retryTasks() : runner.reconcileTasks())),
    history.subscribe(changes => {
      changes.forEach(evictReplacedMedia);
      runner.retryTasks(changes.map(({ localDate }) => getWriteTaskId(localDate)));
    }),
  ]);
  runner.reconcileTasks();

  return {
    getStatus,
    retryWrite: localDate => runner.retryTasks([getWriteTaskId(localDate)]),
    retryDate: localDate => runner.retryTasks(listTaskIds(queue.getChange(localDate))),
    subscribe: runner.subscribe,

    stop() {
      unsubscribeAll();
      cancelWakeTimer?.();
      runner.stop();
    },
  };
}
