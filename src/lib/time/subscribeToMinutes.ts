import { MINUTE_MS } from '@fernday/domain';

import type { Services } from '@/platform/services';
import type { Unsubscribe } from '@/platform/subscription';

/**
 * Calls `listener` at the start of every minute, which includes every local midnight, and when the
 * app state changes, because timers do not run in the background.
 */
export function subscribeToMinutes(
  { appState, clock }: Pick<Services, 'appState' | 'clock'>,
  listener: () => void,
): Unsubscribe {
  let cancelTimer: Unsubscribe;

  function scheduleTick(): void {
    const delayMs = MINUTE_MS - (clock.now().getTime() % MINUTE_MS);
    cancelTimer = clock.setTimer(() => {
      scheduleTick();
      listener();
    }, delayMs);
  }

  scheduleTick();
  const unsubscribeFromAppState = appState.subscribe(() => listener());
  return () => {
    cancelTimer();
    unsubscribeFromAppState();
  };
}
