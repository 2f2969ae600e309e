import { SECOND_MS } from '@fernday/domain';

import { createEmitter } from '@/lib/tasks/emitter';
import type { AppStateMonitor } from '@/platform/appState';
import type { BackgroundScheduler, BackgroundTask } from '@/platform/backgroundScheduler';
import type { NetworkMonitor } from '@/platform/network';

import type { Suspension } from '../../dev/suspension';

export const BACKGROUND_TIMEOUT_MS = 25 * SECOND_MS;

interface FakeBackgroundScheduler extends BackgroundScheduler, Suspension {
  /** Runs the task without a request, as the system does to refresh the widget. */
  runTask(): ReturnType<BackgroundTask>;
  /** Removes the task, as the end of the process does. A request waits for the next process. */
  unregisterTask(): void;
}

/** Runs a requested task as soon as the app is in the background and the phone is online. */
export function createFakeBackgroundScheduler(
  appState: AppStateMonitor,
  network: NetworkMonitor,
): FakeBackgroundScheduler {
  const resumptions = createEmitter();
  let registeredTask: BackgroundTask | null = null;
  let isRunRequested = false;
  let activeRunCount = 0;

  async function runTask() {
    if (!registeredTask) {
      throw new Error('No background task is registered');
    }
    activeRunCount += 1;
    resumptions.emit();
    const result = await registeredTask(BACKGROUND_TIMEOUT_MS);
    activeRunCount -= 1;
    isRunRequested = !result.isComplete;
    return result;
  }

  function runRequestedTask() {
    if (isRunRequested && registeredTask && network.isOnline() && !appState.isActive()) {
      void runTask();
    }
  }

  function requestRun() {
    isRunRequested = true;
    // A native scheduler never runs the task inside the call that requests it.
    void Promise.resolve().then(runRequestedTask);
  }

  appState.subscribe(isActive => isActive && resumptions.emit());
  network.subscribe(runRequestedTask);

  return {
    runTask,
    scheduleRun: requestRun,
    requestImmediateRun: requestRun,
    isSuspended: () => !appState.isActive() && activeRunCount === 0,
    onResume: resumptions.subscribe,

    registerTask(task) {
      registeredTask = task;
      runRequestedTask();
    },

    unregisterTask() {
      registeredTask = null;
    },
  };
}
