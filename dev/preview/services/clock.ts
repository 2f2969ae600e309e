import type { Clock } from '@/platform/clock';

import type { Device } from '../phone/device';

/** `setTimeout` fires immediately when its delay exceeds a signed 32-bit integer. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** Creates a clock that follows `clockOffsetMs`. A jump fires every timer that it passes. */
export function createMovableClock({ settings }: Pick<Device, 'settings'>): Clock {
  const getTimeMs = (): number => Date.now() + settings.getState().clockOffsetMs;

  return {
    now: () => new Date(getTimeMs()),

    getTimeZone: () => settings.getState().timeZone,

    yieldToEventLoop: () => new Promise(resolve => setTimeout(resolve, 0)),

    setTimer(callback, delayMs) {
      const dueTimeMs = getTimeMs() + delayMs;
      const unsubscribe = settings.subscribe(scheduleTimeout);
      let timeoutId: ReturnType<typeof setTimeout> | undefined;

      function cancelTimer(): void {
        clearTimeout(timeoutId);
        unsubscribe();
      }

      function scheduleTimeout(): void {
        clearTimeout(timeoutId);
        timeoutId = setTimeout(handleTimeout, Math.min(dueTimeMs - getTimeMs(), MAX_TIMEOUT_MS));
      }

      function handleTimeout(): void {
        if (getTimeMs() < dueTimeMs) {
          scheduleTimeout();
          return;
        }
        cancelTimer();
        callback();
      }

      scheduleTimeout();
      return cancelTimer;
    },
  };
}
