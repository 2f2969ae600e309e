import type { Clock } from '@/platform/clock';
import type { Unsubscribe } from '@/platform/subscription';

/** A phone suspends an app that is in the background, unless a background task is running. */
export interface Suspension {
  isSuspended(): boolean;
  onResume(listener: () => void): Unsubscribe;
}

/** Calls `callback` now, or when the suspended app resumes. The result cancels the call. */
export function runWhenResumed(suspension: Suspension, callback: () => void): Unsubscribe {
  if (!suspension.isSuspended()) {
    callback();
    return () => {};
  }
  const unsubscribe = suspension.onResume(() => {
    unsubscribe();
    callback();
  });
  return unsubscribe;
}

/** Returns `clock` with timers that do not fire while the app is suspended. */
export function createSuspendableClock<BaseClock extends Clock>(
  clock: BaseClock,
  suspension: Suspension,
): BaseClock {
  return {
    ...clock,

    setTimer(callback: () => void, delayMs: number) {
      let cancelCallback: Unsubscribe | undefined;
      const cancelTimer = clock.setTimer(() => {
        cancelCallback = runWhenResumed(suspension, callback);
      }, delayMs);
      return () => {
        cancelTimer();
        cancelCallback?.();
      };
    },
  };
}
