import type { Clock } from '@/platform/clock';

export const systemClock: Clock = {
  now: () => new Date(),

  // On Hermes, `Date` and existing formatters keep the old zone after travel; a new one does not.
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,

  setTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
