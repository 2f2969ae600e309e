import { defineGlobals, engine, parameters, recordError, result } from './globals';

const FRAME_DURATION_MS = 16;

interface Task {
  run(): void;
  /** False for work that the JavaScript thread of a phone would not do, such as a server's. */
  isCounted: boolean;
}

interface Timer {
  id: number;
  run(): void;
  dueTimeMs: number;
  intervalMs?: number;
}

/** Ignores its delay on both engines, and drains the microtask queue after the callback. */
const scheduleEngineTask = setTimeout;
const getRealTime = Date.now;

const tasks: Task[] = [];
const timers = new Map<number, Timer>();
let lastTimerId = 0;
/** Virtual time, which advances only when no task is ready. */
let elapsedMs = 0;
let stepName: string | null = null;

export const getElapsedMs = (): number => elapsedMs;

/** Attributes the following tasks to the step `name`, or to none. */
export function setStepName(name: string | null): void {
  stepName = name;
}

export function scheduleTask(run: () => void): void {
  tasks.push({ run, isCounted: true });
}

export function scheduleUncountedTask(run: () => void): void {
  tasks.push({ run, isCounted: false });
}

/** Resolves in a later task, as the promise of a native method does. */
export function resolveInTask<Value>(value: Value): Promise<Value> {
  return new Promise(resolve => scheduleTask(() => resolve(value)));
}

function scheduleTimerTask(timer: Timer): void {
  scheduleTask(() => {
    // The timer can have been cleared since the task was scheduled.
    if (!timers.delete(timer.id)) {
      return;
    }
    if (timer.intervalMs !== undefined) {
      timers.set(timer.id, { ...timer, dueTimeMs: elapsedMs + timer.intervalMs });
    }
    timer.run();
  });
}

export function startTimer(run: () => void, delayMs = 0, intervalMs?: number): number {
  lastTimerId += 1;
  const timer = { id: lastTimerId, run, dueTimeMs: elapsedMs + delayMs, intervalMs };
  timers.set(timer.id, timer);
  if (delayMs <= 0) {
    scheduleTimerTask(timer);
  }
  return timer.id;
}

export function clearTimer(timerId: number): void {
  timers.delete(timerId);
}

function advanceToNextTimer(): void {
  const nextTimer = [...timers.values()].reduce((earliest, timer) =>
    timer.dueTimeMs < earliest.dueTimeMs ? timer : earliest,
  );
  elapsedMs = nextTimer.dueTimeMs;
  scheduleTimerTask(nextTimer);
}

/** Runs tasks and timers until `isFinished` returns true. */
export function startEventLoop(isFinished: () => boolean): void {
  let previousStepName: string | null = null;
  let previousStartTime = 0;

  function recordPreviousTask(): void {
    const { durationsMsByStepName: durationsMs, taskStepNames } = result;
    const time = getRealTime();
    if (previousStepName !== null) {
      durationsMs[previousStepName] =
        (durationsMs[previousStepName] ?? 0) + time - previousStartTime;
    }
    previousStartTime = time;
    taskStepNames.push(previousStepName);
    engine.markTaskBoundary();
  }

  function runNextTask(): void {
    if (isFinished()) {
      return;
    }
    if (tasks.length === 0) {
      advanceToNextTimer();
    }
    const task = tasks.shift();
    const taskStepName = task?.isCounted ? stepName : null;
    if (previousStepName !== null || taskStepName !== null) {
      recordPreviousTask();
    }
    previousStepName = taskStepName;
    scheduleEngineTask(runNextTask);
    try {
      task?.run();
    } catch (error) {
      recordError(error);
    }
  }

  scheduleEngineTask(runNextTask);
}

/** Replaces `Date` and the timers, so that a run does not depend on the real date or on speed. */
export function installVirtualClock(): void {
  Date.now = () => parameters.server.startTimeMs + Math.floor(elapsedMs);
  defineGlobals({
    Date: new Proxy(Date, {
      construct: (target, values, subclass) =>
        Reflect.construct(target, values.length > 0 ? values : [target.now()], subclass),
    }),
    nativePerformanceNow: getElapsedMs,
    setTimeout: (run: (...values: unknown[]) => void, delayMs?: number, ...values: unknown[]) =>
      startTimer(() => run(...values), delayMs),
    setInterval: (run: () => void, delayMs: number) =>
      startTimer(run, delayMs, Math.max(delayMs, 1)),
    requestAnimationFrame: (run: (timeMs: number) => void) =>
      startTimer(() => run(elapsedMs), FRAME_DURATION_MS),
    clearTimeout: clearTimer,
    clearInterval: clearTimer,
    cancelAnimationFrame: clearTimer,
  });
}
