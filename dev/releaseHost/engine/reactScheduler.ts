import { getElapsedMs, scheduleTask } from './eventLoop';

/**
 * A phone interrupts a concurrent render by time. To keep counts repeatable, this scheduler does so
 * after a number of components, which take about 5 ms there.
 */
const YIELD_INTERVAL = 25;
const NORMAL_PRIORITY = 3;

/** Returns its continuation when it has been interrupted. */
type SchedulerCallback = (hasTimedOut: boolean) => SchedulerCallback | null | undefined;

interface SchedulerTask {
  callback: SchedulerCallback | null;
}

let yieldCheckCount = 0;

function enqueueSchedulerTask(task: SchedulerTask): SchedulerTask {
  scheduleTask(() => {
    yieldCheckCount = 0;
    const continuation = task.callback?.(false);
    if (task.callback && typeof continuation === 'function') {
      task.callback = continuation;
      enqueueSchedulerTask(task);
    }
  });
  return task;
}

/** Stands in for the RuntimeScheduler of React Native. */
export const nativeRuntimeScheduler: object = {
  unstable_ImmediatePriority: 1,
  unstable_UserBlockingPriority: 2,
  unstable_NormalPriority: NORMAL_PRIORITY,
  unstable_LowPriority: 4,
  unstable_IdlePriority: 5,
  unstable_getCurrentPriorityLevel: () => NORMAL_PRIORITY,
  unstable_now: getElapsedMs,
  unstable_requestPaint: () => {},
  unstable_scheduleCallback: (_priority: number, callback: SchedulerCallback) =>
    enqueueSchedulerTask({ callback }),
  unstable_cancelCallback(task: SchedulerTask): void {
    task.callback = null;
  },
  unstable_shouldYield(): boolean {
    yieldCheckCount += 1;
    return yieldCheckCount > YIELD_INTERVAL;
  },
};
