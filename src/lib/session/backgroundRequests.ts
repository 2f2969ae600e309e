import type { Services } from '@/lib/services';
import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import type { Unsubscribe } from '@/platform/subscription';

import type { Session } from './sessionTypes';

type SyncSession = Pick<Session, 'journal' | 'settingsSync'>;

export function hasPendingWork({ journal, settingsSync }: SyncSession): boolean {
  return (
    journal.store.getState().hasPendingSteps ||
    settingsSync.statusStore.getState().hasPendingChanges
  );
}

/** Requests a background run when work becomes pending, and when the app leaves with such work. */
export function startBackgroundRequests(
  { appState, backgroundScheduler }: Pick<Services, 'appState' | 'backgroundScheduler'>,
  session: SyncSession,
): Unsubscribe {
  let hadPendingWork = hasPendingWork(session);

  function requestRun(): void {
    if (!hasPendingWork(session)) {
      return;
    }
    if (appState.isActive()) {
      // The active app sends the pending work. This run is a fallback if the process is killed.
      backgroundScheduler.scheduleRun();
    } else {
      backgroundScheduler.requestImmediateRun();
    }
  }

  function handleStatusChange(): void {
    if (!hadPendingWork) {
      requestRun();
    }
    hadPendingWork = hasPendingWork(session);
  }

  return combineUnsubscribes([
    appState.subscribe(requestRun),
    session.journal.store.subscribe(handleStatusChange),
    session.settingsSync.statusStore.subscribe(handleStatusChange),
  ]);
}
