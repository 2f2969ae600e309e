import type { Services } from '@/lib/services';
import { runBackgroundSync } from '@/lib/session/runBackgroundSync';
import { createSessionManager, type SessionManager } from '@/lib/session/sessionManager';
import type { BackgroundTask } from '@/platform/backgroundScheduler';

export interface AppProcess {
  sessionManager: SessionManager;
  backgroundTask: BackgroundTask;
  /** Closes the session without signing out. On a phone, the system ends the process instead. */
  stop(): void;
}

/** Starts what lives as long as the process, with or without a window. Each entry calls it once. */
export function startProcess(services: Services): AppProcess {
  const sessionManager = createSessionManager(services);
  const stop = sessionManager.start();
  const backgroundTask: BackgroundTask = timeoutMs =>
    runBackgroundSync(services, sessionManager, timeoutMs);
  services.backgroundScheduler.registerTask(backgroundTask);
  return { sessionManager, backgroundTask, stop };
}
