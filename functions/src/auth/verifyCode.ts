import { type CallableRequest, type CallableResponse, HOUR_MS } from '@fernday/domain';

import type { AnonymousCaller } from '../core/callers';
import { consumeRateLimit, type RateLimit } from '../core/rateLimits';
import type { Dependencies } from '../dependencies';
import { findOrCreateUserId } from './authUsers';
import { consumeCode } from './consumeCode';

const NETWORK_LIMIT: RateLimit = { name: 'attempts-per-ip', maxCount: 150, windowMs: HOUR_MS };

export async function verifyCode(
  dependencies: Dependencies,
  { code, ...challenge }: CallableRequest<'verifyCode'>,
  { network }: AnonymousCaller,
): Promise<CallableResponse<'verifyCode'>> {
  await consumeRateLimit(dependencies, NETWORK_LIMIT, { address: network });
  await consumeCode(dependencies, challenge, code);
  const userId = await findOrCreateUserId(dependencies, challenge.email);
  return { customToken: await dependencies.auth.createCustomToken(userId) };
}
