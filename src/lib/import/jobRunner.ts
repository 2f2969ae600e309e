import { type ErrorReason, getErrorReason } from '@fernday/domain';

import { getAccountStorageKey } from '@/lib/storage/accountStorage';
import { readRecord, writeRecord } from '@/lib/storage/storedRecord';
import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import { createTaskRunner, type Task } from '@/lib/tasks/taskRunner';
import { createWriteLock } from '@/lib/tasks/writeLock';

import { readBatch } from './batchFiles';
import type { BatchRun } from './batchRun';
import { type ImportContext, removeImportFiles } from './importContext';
import type { JobState, WaitReason } from './importTypes';
import { type ImportJob, JOB_FORMAT } from './jobFormat';
import { getJobProgress, isJobFinished } from './jobProgress';
import { prepareBatch } from './prepareBatch';
import { sendBatch } from './sendBatch';

const TASK_ID = 'import/batch';

/** A retry cannot succeed without an action of the user. */
const FINAL_REASONS: ErrorReason[] = [
  'import-file-missing',
  'import-limit-reached',
  'import-undone',
  'invalid-request',
  'storage-full',
];

export interface JobRunner {
  /** Unpausing also repeats a failed or waiting attempt. */
  setPaused(isPaused: boolean): Promise<void>;
  /** Resolves when the job's record can no longer be written. */
  stop(): Promise<void>;
}

function getJobKey(userId: string): string {
  return getAccountStorageKey(userId, 'outbox', 'import-job');
}

export function readJob({ services, userId }: ImportContext): Promise<ImportJob | null> {
  return readRecord(services, getJobKey(userId), JOB_FORMAT);
}

export function writeJob({ services, userId }: ImportContext, job: ImportJob): Promise<void> {
  return writeRecord(services, getJobKey(userId), JOB_FORMAT, job);
}

export function removeJob({ services, userId }: ImportContext): Promise<void> {
  return services.storage.removeItem(getJobKey(userId));
}

/** Imports the batches of `storedJob` in order, whenever the phone's state allows it. */
export function startJobRunner(
  context: ImportContext,
  storedJob: ImportJob,
  onChange: (state: JobState) => void,
): JobRunner {
  const { journal, services } = context;
  const lock = createWriteLock();
  const runner = createTaskRunner(services, {
    listTasks,
    isRetryable: reason => !FINAL_REASONS.includes(reason),
  });
  let job = storedJob;

  const updateJob: BatchRun['updateJob'] = getFields =>
    lock.runExclusive(async () => {
      const updatedJob = { ...job, ...getFields(job) };
      await writeJob(context, updatedJob);
      job = updatedJob;
      runner.reconcileTasks();
    });

  async function importBatch(signal: AbortSignal): Promise<void> {
    const run: BatchRun = { ...context, importId: job.id, signal, getJob: () => job, updateJob };
    const days = await readBatch(context, job);
    await prepareBatch(run, days);
    await sendBatch(run, days);
    if (isJobFinished(job)) {
      await lock.runExclusive(() => removeImportFiles(context));
    }
  }

  function getBlockingReason(): WaitReason | null {
    if (!services.network.isOnline()) {
      return 'offline';
    }
    if (journal.store.getState().hasPendingSteps) {
      return 'outbox';
    }
    return services.appState.isActive() ? null : 'background';
  }

  function listTasks(): Task[] {
    const canRun = !isJobFinished(job) && !job.isPaused && getBlockingReason() === null;
    return canRun ? [{ id: TASK_ID, run: importBatch }] : [];
  }

  function getState(): JobState {
    const progress = getJobProgress(job);
    const taskState = runner.getTaskState(TASK_ID);
    if (isJobFinished(job)) {
      return { status: 'finished', progress };
    }
    if (job.isPaused) {
      return { status: 'paused', progress };
    }
    if (taskState?.kind === 'failed') {
      return { status: 'failed', reason: taskState.reason, progress };
    }
    const reason =
      taskState?.kind === 'waiting' ? getErrorReason(taskState.error) : getBlockingReason();
    return reason ? { status: 'waiting', reason, progress } : { status: 'running', progress };
  }

  const stopTasks = combineUnsubscribes([
    runner.subscribe(() => onChange(getState())),
    journal.store.subscribe(runner.reconcileTasks),
    services.appState.subscribe(runner.reconcileTasks),
    services.network.subscribe(runner.reconcileTasks),
    runner.stop,
  ]);
  runner.reconcileTasks();

  return {
    async setPaused(isPaused) {
      await updateJob(() => ({ isPaused }));
      runner.retryTasks();
    },

    stop() {
      stopTasks();
      return lock.close();
    },
  };
}
