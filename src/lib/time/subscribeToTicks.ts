import type { Services } from '@/lib/services';
import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import type { Unsubscribe } from '@/platform/subscription';

/**
 * Calls `listener` whenever the epoch time reaches a multiple of `intervalMs`, and when the app
 * state changes, because timers do not run in the background.
 */
export function subscribeToTicks(
  { appState, clock }: Pick<Services, 'appState' | 'clock'>,
  intervalMs: number,
  listener: () => void,
): Unsubscribe {
  let cancelTimer: Unsubscribe;

  function scheduleTick(): void {
    const delayMs = intervalMs - (clock.now().getTime() % intervalMs);
    cancelTimer = clock.setTimer(() => {
      scheduleTick();
      listener();
    }, delayMs);
  }

  scheduleTick();
  return combineUnsubscribes([() => cancelTimer(), appState.subscribe(() => listener())]);
}
