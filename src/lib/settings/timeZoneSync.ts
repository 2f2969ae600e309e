import type { Services } from '@/lib/services';
import type { Unsubscribe } from '@/platform/subscription';

import type { UserReplica } from './userReplica';

/** Keeps the user's `timeZone`, which the server's reminders use, equal to the phone's. */
export function startTimeZoneSync(
  { appState, clock, logger }: Pick<Services, 'appState' | 'clock' | 'logger'>,
  { userStore, updateUser }: Pick<UserReplica, 'userStore' | 'updateUser'>,
): Unsubscribe {
  function syncTimeZone(): void {
    const timeZone = clock.getTimeZone();
    if (timeZone !== userStore.getState().timeZone) {
      updateUser({ kind: 'settings', settings: { timeZone } }).catch(error =>
        logger.warn(`Failed to store timeZone "${timeZone}"`, error),
      );
    }
  }
  syncTimeZone();
  return appState.subscribe(syncTimeZone);
}
