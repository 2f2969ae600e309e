import type { Services } from '@/lib/services';
import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import type { Unsubscribe } from '@/platform/subscription';

import type { Session } from './sessionTypes';

type Queues = Pick<Session, 'journal' | 'settingsSync'>;

export function hasPendingWork({ journal, settingsSync }: Queues): boolean {
  return (
    journal.store.getState().hasPendingSteps ||
    settingsSync.statusStore.getState().hasPendingChanges
  );
}

/** Requests a background run when work becomes pending, and when the app leaves with such work. */
export function startBackgroundRequests(
  { appState, backgroundScheduler }: Pick<Services, 'appState' | 'backgroundScheduler'>,
  queues: Queues,
): Unsubscribe {
  let hadPendingWork = hasPendingWork(queues);

  function requestRun(): void {
    if (!hasPendingWork(queues)) {
      return;
    }
    if (appState.isActive()) {
      // The app is sending the work itself. This run covers a process that ends without notice.
      backgroundScheduler.scheduleRun();
    } else {
      backgroundScheduler.requestImmediateRun();
    }
  }

  function handleQueueChange(): void {
    if (!hadPendingWork) {
      requestRun();
    }
    hadPendingWork = hasPendingWork(queues);
  }

  return combineUnsubscribes([
    appState.subscribe(requestRun),
    queues.journal.store.subscribe(handleQueueChange),
    queues.settingsSync.statusStore.subscribe(handleQueueChange),
  ]);
}
