import type { Services } from '@/lib/services';
import { createWriteLock } from '@/lib/tasks/writeLock';
import type { Unsubscribe } from '@/platform/subscription';

export interface ScheduleUpdates {
  /** Resolves when the scheduled notifications are up to date. Never rejects. */
  updateSchedule(): Promise<void>;
  /** Cancels no notification. Resolves when no further one can be scheduled. */
  stop(): Promise<void>;
}

/** Runs `reconcileSchedule` now and after each event of `subscribeToInputs`, one run at a time. */
export function startScheduleUpdates(
  { logger }: Pick<Services, 'logger'>,
  scheduleName: string,
  reconcileSchedule: () => Promise<void>,
  subscribeToInputs: (listener: () => void) => Unsubscribe,
): ScheduleUpdates {
  const lock = createWriteLock();

  function updateSchedule(): Promise<void> {
    return lock
      .runExclusive(reconcileSchedule)
      .catch(error => logger.warn(`Cannot schedule ${scheduleName}`, error));
  }

  const unsubscribe = subscribeToInputs(updateSchedule);
  void updateSchedule();

  return {
    updateSchedule,

    stop() {
      unsubscribe();
      return lock.close();
    },
  };
}
