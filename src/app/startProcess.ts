import { setDateRegion } from '@fernday/strings';

import type { Services } from '@/lib/services';
import { runBackgroundSync } from '@/lib/session/runBackgroundSync';
import { createSessionManager, type SessionManager } from '@/lib/session/sessionManager';
import type { BackgroundTask } from '@/platform/backgroundScheduler';
import type { Unsubscribe } from '@/platform/subscription';

export interface AppProcess {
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
export function startProcess(services: Services): AppProcess {
  const stopDateRegionUpdates = startDateRegionUpdates(services);
  const sessionManager = createSessionManager(services);
  const stopSessionManager = sessionManager.start();
  const backgroundTask: BackgroundTask = timeoutMs =>
    runBackgroundSync(services, sessionManager, timeoutMs);
  services.backgroundScheduler.registerTask(backgroundTask);
  return {
    sessionManager,
    backgroundTask,
    stop() {
      stopSessionManager();
      stopDateRegionUpdates();
    },
  };
}
