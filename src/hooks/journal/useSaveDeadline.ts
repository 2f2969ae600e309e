import { SECOND_MS } from '@fernday/domain';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';

/** Details that are still being edited are saved this long before `sealAt`. */
export const DETAILS_SEAL_MARGIN_MS = 3 * SECOND_MS;

/**
 * Calls `saveInput` at `deadline`, in epoch milliseconds, and when the app leaves the foreground, where
 * its process can be killed. Pass a null `deadline` while no input is pending.
 */
export function useSaveDeadline(deadline: number | null, saveInput: () => void): void {
  const { appState, clock } = useServices();
  const handleDeadline = useEffectEvent(saveInput);
  useEffect(() => {
    if (deadline !== null) {
      return combineUnsubscribes([
        appState.subscribe(() => handleDeadline()),
        clock.setTimer(() => handleDeadline(), deadline - clock.now().getTime()),
      ]);
    }
  }, [appState, clock, deadline]);
}
