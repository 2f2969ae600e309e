import { useEffect, useEffectEvent } from 'react';

/** Calls `onTimeout` once `trigger` has been truthy and unchanged for `delayMs`. */
export function useTimeout(trigger: unknown, delayMs: number, onTimeout: () => void): void {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (trigger) {
      const timerId = setTimeout(() => handleTimeout(), delayMs);
      return () => clearTimeout(timerId);
    }
  }, [trigger, delayMs]);
}
