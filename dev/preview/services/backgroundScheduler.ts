import { MINUTE_MS, SECOND_MS } from '@fernday/domain';

import type { Services } from '@/lib/services';
import type { BackgroundScheduler, BackgroundTask } from '@/platform/backgroundScheduler';
import type { Unsubscribe } from '@/platform/subscription';

import type { Device } from '../phone/device';

const RUN_TIMEOUT_MS = 25 * SECOND_MS;

interface PreviewScheduler extends BackgroundScheduler {
  /** Runs the task now, and first launches the app's process if it is not running. */
  runTask(): Promise<void>;
}

/** Behaves like Android's WorkManager: a request waits for the network and survives a reload. */
export function createBackgroundScheduler(
  { settings, systemUi }: Device,
  { clock, network }: Pick<Services, 'clock' | 'network'>,
  launchProcess: () => void,
): PreviewScheduler {
  let registeredTask: BackgroundTask | undefined;
  let cancelTimer: Unsubscribe | undefined;

  function requestRun(delayMs: number): void {
    settings.setState({ isBackgroundRunRequested: true });
    cancelTimer?.();
    cancelTimer = clock.setTimer(runRequestedTask, delayMs);
  }

  function runRequestedTask(): void {
    if (settings.getState().isBackgroundRunRequested && network.isOnline()) {
      void runTask();
    }
  }

  async function runTask(): Promise<void> {
    systemUi.setState(state => ({ backgroundRunCount: state.backgroundRunCount + 1 }));
    launchProcess();
    const result = await registeredTask?.(RUN_TIMEOUT_MS);
    systemUi.setState(state => ({ backgroundRunCount: state.backgroundRunCount - 1 }));
    if (result?.isComplete) {
      settings.setState({ isBackgroundRunRequested: false });
    } else {
      requestRun(MINUTE_MS);
    }
  }

  network.subscribe(runRequestedTask);
  cancelTimer = clock.setTimer(runRequestedTask, 0);

  return {
    runTask,
    scheduleRun: () => requestRun(MINUTE_MS),
    requestImmediateRun: () => requestRun(0),

    registerTask(task) {
      registeredTask = task;
    },
  };
}
