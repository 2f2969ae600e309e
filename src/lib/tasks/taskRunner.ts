import { type ErrorReason, getErrorReason } from '@fernday/domain';

import type { Services } from '@/lib/services';
import type { Unsubscribe } from '@/platform/subscription';

import { combineUnsubscribes } from './combineUnsubscribes';
import { createEmitter } from './emitter';
import { getRetryDelayMs } from './retryDelay';

export interface Task {
  /** Tasks with the same id never run concurrently. */
  id: string;
  /**
   * `signal` aborts when the task is no longer listed. A long-running task calls `resetBackoff` when
   * it makes progress, so that its next failure is retried after the shortest delay.
   */
  run(signal: AbortSignal, resetBackoff: () => void): Promise<void>;
}

export type TaskState =
  | { kind: 'running'; controller: AbortController; isRetryRequested: boolean }
  | { kind: 'waiting'; error: unknown; cancelTimer: Unsubscribe }
  | { kind: 'failed'; reason: ErrorReason };

interface TaskRunnerOptions {
  /** Returns the tasks that should be running now. A task that succeeds must change this list. */
  listTasks(): Task[];
  /** A retryable failure backs off and runs again. Any other waits for `retryTasks`. */
  isRetryable(reason: ErrorReason): boolean;
}

export interface TaskRunner {
  /** Starts the listed tasks and aborts the others. Call it whenever `listTasks` may differ. */
  reconcileTasks(): void;
  /** Clears the backoff or failure of `taskIds`, or of every task. */
  retryTasks(taskIds?: string[]): void;
  getTaskState(taskId: string): TaskState | undefined;
  /** Retries every task. Resolves when none is running or backing off, or after `timeoutMs`. */
  drainTasks(timeoutMs: number): Promise<void>;
  /** Calls `listener` after each reconciliation. */
  subscribe(listener: () => void): Unsubscribe;
  stop(): void;
}

export function createTaskRunner(
  { clock, logger }: Pick<Services, 'clock' | 'logger'>,
  { listTasks, isRetryable }: TaskRunnerOptions,
): TaskRunner {
  const states = new Map<string, TaskState>();
  const failureCounts = new Map<string, number>();
  const emitter = createEmitter();
  let isStopped = false;

  function reconcileTasks(): void {
    const tasks = isStopped ? [] : listTasks();
    [...states.keys()].filter(id => !tasks.some(task => task.id === id)).forEach(cancelTask);
    tasks.filter(task => !states.has(task.id)).forEach(task => void runTask(task));
    emitter.emit();
  }

  async function runTask({ id, run }: Task): Promise<void> {
    const controller = new AbortController();
    const state: TaskState = { kind: 'running', controller, isRetryRequested: false };
    states.set(id, state);
    try {
      await run(controller.signal, () => failureCounts.delete(id));
      resetTask(id);
    } catch (error) {
      if (controller.signal.aborted || state.isRetryRequested) {
        resetTask(id);
      } else {
        recordFailure(id, error);
      }
    }
    reconcileTasks();
  }

  function recordFailure(taskId: string, error: unknown): void {
    logger.warn(`The task "${taskId}" failed`, error);
    const reason = getErrorReason(error);
    if (!isRetryable(reason)) {
      states.set(taskId, { kind: 'failed', reason });
      return;
    }
    const failureCount = (failureCounts.get(taskId) ?? 0) + 1;
    const delayMs = getRetryDelayMs(failureCount, Math.random());
    const cancelTimer = clock.setTimer(() => {
      states.delete(taskId);
      reconcileTasks();
    }, delayMs);
    failureCounts.set(taskId, failureCount);
    states.set(taskId, { kind: 'waiting', error, cancelTimer });
  }

  function resetTask(taskId: string): void {
    const state = states.get(taskId);
    if (state?.kind === 'waiting') {
      state.cancelTimer();
    }
    states.delete(taskId);
    failureCounts.delete(taskId);
  }

  function cancelTask(taskId: string): void {
    const state = states.get(taskId);
    if (state?.kind === 'running') {
      state.controller.abort();
    } else {
      resetTask(taskId);
    }
  }

  function retryTask(taskId: string): void {
    const state = states.get(taskId);
    if (state?.kind === 'running') {
      // The attempt in progress predates the cause of this retry, so its failure must not count.
      state.isRetryRequested = true;
    } else {
      resetTask(taskId);
    }
  }

  function retryTasks(taskIds = [...states.keys()]): void {
    taskIds.forEach(retryTask);
    reconcileTasks();
  }

  function drainTasks(timeoutMs: number): Promise<void> {
    const isIdle = (): boolean => [...states.values()].every(state => state.kind === 'failed');
    let stopWaiting: Unsubscribe;
    return new Promise<void>(resolve => {
      stopWaiting = combineUnsubscribes([
        clock.setTimer(resolve, timeoutMs),
        emitter.subscribe(() => isIdle() && resolve()),
      ]);
      retryTasks();
    }).finally(() => stopWaiting());
  }

  return {
    reconcileTasks,
    retryTasks,
    drainTasks,
    getTaskState: taskId => states.get(taskId),
    subscribe: emitter.subscribe,

    stop() {
      isStopped = true;
      reconcileTasks();
    },
  };
}
