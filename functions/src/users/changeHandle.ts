import { AppError, type CallableRequest, DAY_MS } from '@fernday/domain';

import type { Caller } from '../core/callers';
import { consumeRateLimit, type RateLimit } from '../core/rateLimits';
import type { Dependencies } from '../dependencies';
import { isHandleAvailable } from './handles';

const CHANGE_LIMIT: RateLimit = { name: 'handle-changes', maxCount: 10, windowMs: DAY_MS };

/** Reserves `handle` for the caller and releases their previous one. Idempotent. */
export async function changeHandle(
  dependencies: Dependencies,
  { handle }: CallableRequest<'changeHandle'>,
  { userId }: Caller,
): Promise<void> {
  const { firestore } = dependencies;
  await consumeRateLimit(dependencies, CHANGE_LIMIT, { userId });

  const userRef = firestore.doc(`users/${userId}`);
  const handleRef = firestore.doc(`handles/${handle}`);
  await firestore.runTransaction(async transaction => {
    const previousHandle = (await transaction.get(userRef)).get('handle');
    if (handle === previousHandle) {
      return;
    }
    if (!isHandleAvailable(await transaction.get(handleRef), userId)) {
      throw new AppError('handle-taken', `The handle "${handle}" is not available`);
    }
    transaction.delete(firestore.doc(`handles/${previousHandle}`));
    transaction.set(handleRef, { userId });
    transaction.update(userRef, { handle });
    transaction.update(firestore.doc(`profiles/${userId}`), { handle });
  });
}
