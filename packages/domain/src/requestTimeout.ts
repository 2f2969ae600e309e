import { SECOND_MS } from './durations';
import { AppError } from './errors';

export const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

export interface RequestTimeout {
  /** Aborts when the timeout expires. */
  signal: AbortSignal;
  /** A long transfer calls this whenever it makes progress. */
  restartTimeout(): void;
}

/**
 * Rejects with the reason `unreachable` when `sendRequest` makes no progress for
 * `REQUEST_TIMEOUT_MS`. Without it, a request on a connection that drops packets never settles.
 */
export function runWithTimeout<Result>(
  sendRequest: (timeout: RequestTimeout) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timerId: ReturnType<typeof setTimeout>;

  function restartTimeout(): void {
    clearTimeout(timerId);
    timerId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  }

  return new Promise<Result>((resolve, reject) => {
    controller.signal.addEventListener('abort', () =>
      reject(
        new AppError('unreachable', `The request made no progress for ${REQUEST_TIMEOUT_MS} ms`),
      ),
    );
    restartTimeout();
    sendRequest({ signal: controller.signal, restartTimeout }).then(resolve, reject);
  }).finally(() => clearTimeout(timerId));
}
