/**
 * Resolves within `timeoutMs` and never rejects. When `isComplete` is false, the system runs the
 * task again later.
 */
export type BackgroundTask = (timeoutMs: number) => Promise<{ isComplete: boolean }>;

/**
 * In the background, timers and requests run only while the system runs the registered task. A
 * request for a run outlives the process: the system starts a new one, without a window.
 */
export interface BackgroundScheduler {
  /** Call it once, while the entry file loads. Runs of `task` can overlap. */
  registerTask(task: BackgroundTask): void;
  /** Requests a run in a minute or later, when the phone is online. */
  scheduleRun(): void;
  /** Requests a run now or, when the phone is offline, after the network has returned. */
  requestImmediateRun(): void;
}
