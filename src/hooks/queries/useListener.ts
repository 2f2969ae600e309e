import { AppError } from '@fernday/domain';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useIsOnline } from '@/hooks/device/useDeviceState';
import { type Listener, startListener } from '@/lib/tasks/listener';

const OFFLINE_ERROR = new AppError('unreachable', 'The phone has no network connection');

export interface ListenerStatus {
  /** The latest failure since the last value. It is set while the phone is offline. */
  error: Error | null;
  /** Subscribes again without waiting for the backoff. */
  restartListener(): void;
}

/**
 * Runs `listener` while the component is mounted and `isEnabled` is true. It recovers from every
 * failure by itself. Only a change of `listener.id` replaces it, so the id must cover its inputs.
 */
export function useListener<Value>(
  listener: Omit<Listener<Value>, 'onError'>,
  isEnabled = true,
): ListenerStatus {
  const services = useServices();
  const isOnline = useIsOnline();
  const [error, setError] = useState<Error | null>(null);
  const [restartCount, setRestartCount] = useState(0);

  const startCurrentListener = useEffectEvent(() =>
    startListener<Value>(services, {
      ...listener,
      onError: setError,
      onValue(value) {
        setError(null);
        return listener.onValue(value);
      },
    }),
  );
  useEffect(() => {
    setError(null);
    return isEnabled ? startCurrentListener() : undefined;
  }, [listener.id, isEnabled, restartCount]);

  return {
    error: error ?? (isOnline ? null : OFFLINE_ERROR),
    restartListener: () => setRestartCount(count => count + 1),
  };
}
