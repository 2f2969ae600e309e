import {
  getEffectiveVisibility,
  getLocalDate,
  isSealed,
  type LocalDate,
  MINUTE_MS,
  type Moment,
  SECOND_MS,
  type Visibility,
} from '@fernday/domain';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { subscribeToTicks } from '@/lib/time/subscribeToTicks';
import type { Clock } from '@/platform/clock';

/** Re-renders only when the selected value changes. Every local midnight is on a whole minute. */
function useClockValue<Value extends string | number | boolean>(
  selectValue: (clock: Clock) => Value,
  intervalMs = MINUTE_MS,
): Value {
  const services = useServices();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToTicks(services, intervalMs, listener),
    [services, intervalMs],
  );
  return useSyncExternalStore(subscribe, () => selectValue(services.clock));
}

/** Returns the current time, rounded down to the minute. */
export function useNow(): Date {
  const epochMinutes = useClockValue(clock => Math.floor(clock.now().getTime() / MINUTE_MS));
  return new Date(epochMinutes * MINUTE_MS);
}

export function useTimeZone(): string {
  return useClockValue(clock => clock.getTimeZone());
}

export function useToday(): LocalDate {
  return useClockValue(clock => getLocalDate(clock.now(), clock.getTimeZone()));
}

export function useIsSealed(moment: Pick<Moment, 'state' | 'sealAt'>): boolean {
  return useClockValue(clock => isSealed(moment, clock.now()));
}

/** Returns true for an imported moment until its `permanentAt`. */
export function useIsUndoable({ permanentAt }: Pick<Moment, 'permanentAt'>): boolean {
  return useClockValue(clock => permanentAt !== undefined && clock.now().getTime() < permanentAt);
}

export function useEffectiveVisibility(
  moment: Pick<Moment, 'state' | 'sealAt' | 'visibility'>,
): Visibility {
  return useClockValue(clock => getEffectiveVisibility(moment, clock.now()));
}

export function useElapsedSeconds(startedAt: number): number {
  return useClockValue(
    clock => Math.floor((clock.now().getTime() - startedAt) / SECOND_MS),
    SECOND_MS / 4,
  );
}
