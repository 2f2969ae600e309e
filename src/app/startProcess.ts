import { setDateRegion } from '@fernday/strings';

import { type AppLock, startAppLock } from '@/lib/lock/appLock';
import type { Services } from '@/lib/services';
import { runBackgroundSync } from '@/lib/session/runBackgroundSync';
import { createSessionManager, type SessionManager } from '@/lib/session/sessionManager';
import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import { createLockAwareWidget } from '@/lib/widget/createLockAwareWidget';
import type { BackgroundTask } from '@/platform/backgroundScheduler';
import type { Unsubscribe } from '@/platform/subscription';

export interface AppProcess {
  appLock: AppLock;
  sessionManager: SessionManager;
  backgroundTask: BackgroundTask;
  /** Closes the session without signing out. On a phone, the system ends the process instead. */
  stop(): void;
}

/** The region changes while the app is in the background, so it is read again on resume. */
function startDateRegionUpdates({ appState, locale }: Services): Unsubscribe {
  const updateRegion = (): void => setDateRegion(locale.getRegion());
  updateRegion();
  return appState.subscribe(updateRegion);
}

/** Starts what lives as long as the process, with or without a window. Each entry calls it once. */
export function startProcess(entryServices: Services): AppProcess {
  const appLock = startAppLock(entryServices);
  const services = { ...entryServices, widget: createLockAwareWidget(entryServices, appLock) };
  const sessionManager = createSessionManager(services);
  const stop = combineUnsubscribes([
    startDateRegionUpdates(services),
    sessionManager.start(),
    appLock.stop,
  ]);
  const backgroundTask: BackgroundTask = timeoutMs =>
    runBackgroundSync(services, sessionManager, timeoutMs);
  services.backgroundScheduler.registerTask(backgroundTask);
  return { appLock, sessionManager, backgroundTask, stop };
}
