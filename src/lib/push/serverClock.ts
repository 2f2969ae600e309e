import type { Clock } from '@/platform/clock';

/** Measures server timestamps against the server's time, because the phone's clock can be wrong. */
export interface ServerClock {
  /** The server's time when `createServerClock` was called. */
  startTime: Date;
  /** Resolves with whether the server timestamp `timeMs` is more than `ageMs` in the past. */
  isOlderThan(timeMs: number, ageMs: number): Promise<boolean>;
}

export async function createServerClock(
  clock: Pick<Clock, 'now'>,
  fetchServerTime: () => Promise<Date>,
): Promise<ServerClock> {
  async function fetchOffsetMs(): Promise<number> {
    const serverTime = await fetchServerTime();
    return serverTime.getTime() - clock.now().getTime();
  }

  const localStartMs = clock.now().getTime();
  let offsetMs = await fetchOffsetMs();
  const getAgeMs = (timeMs: number): number => clock.now().getTime() + offsetMs - timeMs;

  return {
    startTime: new Date(localStartMs + offsetMs),

    async isOlderThan(timeMs, ageMs) {
      if (getAgeMs(timeMs) > ageMs) {
        // The phone's clock may have been set forward since the last measurement.
        offsetMs = await fetchOffsetMs();
      }
      return getAgeMs(timeMs) > ageMs;
    },
  };
}
