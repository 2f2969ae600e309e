import { getLocalDate, isSealed, type LocalDate, MINUTE_MS, type Moment } from '@fernday/domain';
import { useCallback, useSyncExternalStore } from 'react';

import { subscribeToMinutes } from '@/lib/time/subscribeToMinutes';
import type { Clock } from '@/platform/clock';

import { useServices } from './useServices';

/** Re-renders only when the selected value changes. It is checked every minute and on resume. */
function useClockValue<Value extends string | number | boolean>(
  selectValue: (clock: Clock) => Value,
): Value {
  const services = useServices();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToMinutes(services, listener),
    [services],
  );
  return useSyncExternalStore(subscribe, () => selectValue(services.clock));
}

/** Returns the current time, rounded down to the minute. */
export function useNow(): Date {
  const epochMinutes = useClockValue(clock => Math.floor(clock.now().getTime() / MINUTE_MS));
  return new Date(epochMinutes * MINUTE_MS);
}

export function useToday(): LocalDate {
  return useClockValue(clock => getLocalDate(clock.now(), clock.getTimeZone()));
}

export function useIsSealed(moment: Pick<Moment, 'state' | 'sealAt'>): boolean {
  return useClockValue(clock => isSealed(moment, clock.now()));
}
