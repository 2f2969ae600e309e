import { type CallableRequest, type CallableResponse, HOUR_MS } from '@fernday/domain';

import type { SignedInCaller } from '../core/callers';
import { consumeRateLimit, type RateLimit } from '../core/rateLimits';
import type { Dependencies } from '../dependencies';
import { isHandleAvailable } from './handles';

/** `maxCount` allows a check on every keystroke, but not the enumeration of handles. */
export const HANDLE_LOOKUP_LIMIT: RateLimit = {
  name: 'handle-checks',
  maxCount: 200,
  windowMs: HOUR_MS,
};

export async function checkHandle(
  dependencies: Dependencies,
  { handle }: CallableRequest<'checkHandle'>,
  { userId }: SignedInCaller,
): Promise<CallableResponse<'checkHandle'>> {
  await consumeRateLimit(dependencies, HANDLE_LOOKUP_LIMIT, { userId });
  const reservation = await dependencies.firestore.doc(`handles/${handle}`).get();
  return { isAvailable: isHandleAvailable(reservation, userId) };
}
