import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import type { AppStateMonitor } from '@/platform/appState';
import type { Unsubscribe } from '@/platform/subscription';

/**
 * Calls `start` once, as soon as the app is active, so never in a process that only runs a
 * background task. The returned function stops what `start` has started.
 */
export function startWhenActive(appState: AppStateMonitor, start: () => Unsubscribe): Unsubscribe {
  let stop = appState.isActive() ? start() : null;
  const unsubscribe = appState.subscribe(isActive => {
    if (isActive) {
      stop ??= start();
    }
  });
  return combineUnsubscribes([unsubscribe, () => stop?.()]);
}
