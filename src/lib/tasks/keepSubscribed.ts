import type { AppError } from '@fernday/domain';

import type { Clock } from '@/platform/clock';
import type { Unsubscribe } from '@/platform/subscription';
import type { Observer } from '@/repositories/snapshotObserver';

import { getRetryDelayMs } from './retryDelay';

/** False when the subscription that reported `error` is only waiting for the network. */
export function isTerminalError(error: AppError): boolean {
  return error.reason !== 'unreachable';
}

/** Subscribes again, with backoff, after each error that ends the subscription. */
export function keepSubscribed<Value>(
  clock: Clock,
  subscribe: (observer: Observer<Value>) => Unsubscribe,
  observer: Observer<Value>,
): Unsubscribe {
  let unsubscribe: Unsubscribe | undefined;
  let cancelRetry: Unsubscribe | undefined;
  let failureCount = 0;

  function stopSubscription(): void {
    cancelRetry?.();
    unsubscribe?.();
  }

  function startSubscription(): void {
    stopSubscription();
    unsubscribe = subscribe({
      onValue(value) {
        failureCount = 0;
        observer.onValue(value);
      },
      onError(error) {
        if (isTerminalError(error)) {
          failureCount += 1;
          cancelRetry?.();
          const delayMs = getRetryDelayMs(failureCount, Math.random());
          cancelRetry = clock.setTimer(startSubscription, delayMs);
        }
        observer.onError(error);
      },
    });
  }

  startSubscription();
  return stopSubscription;
}
