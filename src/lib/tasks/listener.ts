import type { AppError } from '@fernday/domain';

import type { Services } from '@/lib/services';
import type { Unsubscribe } from '@/platform/subscription';
import type { Observer } from '@/repositories/snapshotObserver';

import { combineUnsubscribes } from './combineUnsubscribes';
import { createTaskRunner, type Task } from './taskRunner';

export interface Listener<Value> {
  /** Identifies the server data, such as `users/{userId}`. */
  id: string;
  subscribe(observer: Observer<Value>): Unsubscribe;
  /** A rejection counts as a failure of the listener, so the server sends the value again. */
  onValue(value: Value): unknown;
  onError?(error: AppError): void;
}

/** Returns a task that fails when `listener` ends, so that its runner resubscribes with backoff. */
export function createListenerTask<Value>(listener: Listener<Value>): Task {
  return {
    id: listener.id,
    run(signal, resetBackoff) {
      let unsubscribe: Unsubscribe | undefined;
      function endSubscription(): void {
        unsubscribe?.();
        unsubscribe = undefined;
      }

      return new Promise<void>((resolve, reject) => {
        signal.addEventListener('abort', () => {
          endSubscription();
          resolve();
        });
        unsubscribe = listener.subscribe({
          onValue: value =>
            void Promise.resolve(listener.onValue(value)).then(resetBackoff, reject),
          onError(error) {
            listener.onError?.(error);
            // After `unreachable` the subscription is still open, and resumes with the network.
            if (error.reason !== 'unreachable') {
              reject(error);
            }
          },
        });
      }).finally(endSubscription);
    },
  };
}

/** Runs `listener` until unsubscribed. A reconnect or an app state change ends a backoff. */
export function startListener<Value>(
  services: Pick<Services, 'appState' | 'clock' | 'logger' | 'network'>,
  listener: Listener<Value>,
): Unsubscribe {
  const runner = createTaskRunner(services, {
    listTasks: () => [createListenerTask(listener)],
    isRetryable: () => true,
  });
  runner.reconcileTasks();
  return combineUnsubscribes([
    services.appState.subscribe(() => runner.retryTasks()),
    services.network.subscribe(() => runner.retryTasks()),
    runner.stop,
  ]);
}
