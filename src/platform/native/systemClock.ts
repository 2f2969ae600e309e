import { getTimeZone } from 'react-native-localize';

import type { Clock } from '@/platform/clock';

export const systemClock: Clock = {
  now: () => new Date(),

  // On Hermes, a new `Intl.DateTimeFormat` is slow, and an old one keeps its zone after travel.
  getTimeZone,

  yieldToEventLoop: () => new Promise(resolve => setTimeout(resolve, 0)),

  setTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
