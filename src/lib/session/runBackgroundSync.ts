import type { Services } from '@/lib/services';
import { EMPTY_SNAPSHOT } from '@/lib/widget/snapshotTiles';

import { hasPendingWork } from './backgroundRequests';
import type { SessionManager } from './sessionManager';
import type { Session } from './sessionTypes';

type SyncServices = Pick<
  Services,
  'appState' | 'clock' | 'logger' | 'network' | 'repositories' | 'widget'
>;

/**
 * The task of every background entry point. It sends the outbox of the process's one session and
 * refreshes the widget and the reminders. Resolves within `timeoutMs` and never rejects.
 */
export async function runBackgroundSync(
  { appState, clock, logger, network, repositories, widget }: SyncServices,
  sessionManager: SessionManager,
  timeoutMs: number,
): Promise<{ isComplete: boolean }> {
  const logFailure = (error: unknown): void => logger.warn('A background sync step failed', error);

  async function sendMoments({ journal }: Session): Promise<void> {
    // A note that was saved as the app left the foreground may not be in the outbox yet.
    await journal.waitForEdits();
    await journal.drainOutbox(timeoutMs);
  }

  /** Reads once: a background launch has no listeners, and a suspension disconnects them. */
  async function syncUserAndFriends(session: Session): Promise<void> {
    await session.settingsSync.drainChanges(timeoutMs);
    if (network.isOnline()) {
      // `friendIds` must be current, because the rules deny a query that names a former friend.
      await sessionManager.refreshUser();
      const { friendIds } = session.userStore.getState();
      const now = clock.now();
      const moments = await repositories.sharedMoments.listTodayMoments(friendIds, now);
      session.friends.moments.setTodayMoments(moments, now);
      await session.widget.updateSnapshot();
    }
  }

  async function syncSession(): Promise<void> {
    const [session] = await Promise.all([sessionManager.waitForSession(), network.refreshStatus()]);
    if (!session) {
      await widget.publishSnapshot(EMPTY_SNAPSHOT);
      return;
    }
    const steps = [session.widget.republishSnapshot(), session.reminders.updateSchedule()];
    // An active app already sends its pending changes and runs its listeners.
    if (!appState.isActive()) {
      steps.push(sendMoments(session), syncUserAndFriends(session));
    }
    await Promise.all(steps.map(step => step.catch(logFailure)));
  }

  await new Promise<void>(resolve => {
    const cancelTimeout = clock.setTimer(resolve, timeoutMs);
    void syncSession().catch(logFailure).then(cancelTimeout).then(resolve);
  });

  const state = sessionManager.stateStore.getState();
  // With the status `loading-profile` no session is open, so the outbox can have pending changes.
  const isComplete =
    state.status === 'active' ? !hasPendingWork(state.session) : state.status !== 'loading-profile';
  return { isComplete };
}
