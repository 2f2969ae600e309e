import { type CallableRequest, type CallableResponse, HOUR_MS } from '@fernday/domain';

import type { AnonymousCaller } from '../core/callers';
import { getEmailChangeRef } from '../core/documents';
import { consumeRateLimit, type RateLimit } from '../core/rateLimits';
import type { Dependencies } from '../dependencies';
import { consumeCode } from './consumeCode';
import { findOrCreateUserId } from './signInEmails';

const NETWORK_LIMIT: RateLimit = { name: 'attempts-per-ip', maxCount: 150, windowMs: HOUR_MS };

export async function verifyCode(
  dependencies: Dependencies,
  { code, ...challenge }: CallableRequest<'verifyCode'>,
  { network }: AnonymousCaller,
): Promise<CallableResponse<'verifyCode'>> {
  await consumeRateLimit(dependencies, NETWORK_LIMIT, { address: network });
  await consumeCode(dependencies, challenge, code);
  const userId = await findOrCreateUserId(dependencies, challenge.email);
  // A sign-in proves that the address is not lost.
  await getEmailChangeRef(dependencies.firestore, userId).delete();
  return { customToken: await dependencies.auth.createCustomToken(userId) };
}
