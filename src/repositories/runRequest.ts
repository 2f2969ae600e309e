import { type RequestTimeout, runWithTimeout } from '@fernday/domain';

import { toAppError } from './firebaseErrors';

/**
 * Runs every Firebase request that is not a listener, and rejects with an `AppError`. The timeout
 * includes the refresh of the ID token, which the timeout option of a callable does not.
 */
export async function runRequest<Result>(
  sendRequest: (timeout: RequestTimeout) => Promise<Result>,
): Promise<Result> {
  try {
    return await runWithTimeout(sendRequest);
  } catch (error) {
    throw toAppError(error);
  }
}
