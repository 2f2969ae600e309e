import type { User } from '@fernday/domain';
import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '@/lib/services';
import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import { createTaskRunner } from '@/lib/tasks/taskRunner';
import type { Unsubscribe } from '@/platform/subscription';

/**
 * Keeps the user's `timeZone`, which the server's reminders use, equal to the phone's. The update is
 * not a choice of the user, so it is not queued: each start compares the two zones again.
 */
export function startTimeZoneSync(
  services: Pick<Services, 'appState' | 'clock' | 'logger' | 'network' | 'repositories'>,
  { userId, userStore }: { userId: string; userStore: StoreApi<User> },
): Unsubscribe {
  const { appState, clock, network, repositories } = services;
  let isOutdated = false;

  async function sendTimeZone(): Promise<void> {
    const timeZone = clock.getTimeZone();
    await repositories.users.updateUser(userId, () => ({ timeZone }));
    // The phone's zone can change during the request.
    isOutdated = clock.getTimeZone() !== timeZone;
  }

  const runner = createTaskRunner(services, {
    listTasks: () =>
      isOutdated && network.isOnline() ? [{ id: 'time-zone', run: sendTimeZone }] : [],
    isRetryable: reason => reason !== 'permission-denied',
  });

  /** Not called when `userStore` changes: two phones in different zones would never stop writing. */
  function compareTimeZones(): void {
    isOutdated = clock.getTimeZone() !== userStore.getState().timeZone;
    runner.retryTasks();
  }

  compareTimeZones();
  return combineUnsubscribes([
    appState.subscribe(compareTimeZones),
    network.subscribe(runner.reconcileTasks),
    runner.stop,
  ]);
}
