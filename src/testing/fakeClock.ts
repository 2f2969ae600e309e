import type { Clock } from '@/platform/clock';

export interface FakeClock extends Clock {
  /** Runs the timers that fall due, in order. */
  advanceTime(durationMs: number): void;
  /** Accepts an ISO string or epoch milliseconds. Runs the timers that fall due, in order. */
  setTime(time: string | number): void;
  setTimeZone(timeZone: string): void;
}

export function createFakeClock(isoTime: string, initialTimeZone: string): FakeClock {
  const timers = new Set<{ dueTime: number; callback: () => void }>();
  let nowMs = Date.parse(isoTime);
  let timeZone = initialTimeZone;

  function setTime(time: string | number): void {
    const targetMs = new Date(time).getTime();
    for (;;) {
      const [timer] = [...timers].sort((first, second) => first.dueTime - second.dueTime);
      if (!timer || timer.dueTime > targetMs) {
        break;
      }
      timers.delete(timer);
      nowMs = Math.max(nowMs, timer.dueTime);
      timer.callback();
    }
    nowMs = targetMs;
  }

  return {
    now: () => new Date(nowMs),
    getTimeZone: () => timeZone,
    yieldToEventLoop: async () => {},
    setTime,
    advanceTime: durationMs => setTime(nowMs + durationMs),

    setTimeZone(newTimeZone) {
      timeZone = newTimeZone;
    },

    setTimer(callback, delayMs) {
      const timer = { dueTime: nowMs + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
  };
}
