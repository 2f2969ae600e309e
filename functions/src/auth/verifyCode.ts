import { timingSafeEqual } from 'node:crypto';

import {
  AppError,
  type CallableRequest,
  type CallableResponse,
  type ErrorReason,
  HOUR_MS,
  SIGN_IN_CODE_MAX_ATTEMPTS,
} from '@fernday/domain';

import type { AnonymousCaller } from '../core/callers';
import { consumeRateLimit, type RateLimit } from '../core/rateLimits';
import type { Dependencies } from '../dependencies';
import { findOrCreateUserId } from './authUsers';
import { computeCodeHash, getCodeRef, parseUnexpiredCode } from './signInCodes';

const IP_LIMIT: RateLimit = { name: 'attempts-per-ip', maxCount: 150, windowMs: HOUR_MS };

/**
 * Deletes the stored code and resolves with null when `code` matches it. Otherwise increments
 * `failedAttemptCount` and resolves with the error reason, because throwing would roll the
 * transaction back.
 */
function consumeCode(
  dependencies: Dependencies,
  { email, code }: CallableRequest<'verifyCode'>,
): Promise<ErrorReason | null> {
  const codeRef = getCodeRef(dependencies, email);
  const codeHash = computeCodeHash(dependencies, email, code);
  return dependencies.firestore.runTransaction(async transaction => {
    const storedCode = parseUnexpiredCode(await transaction.get(codeRef), dependencies.clock.now());
    if (!storedCode) {
      return 'code-expired';
    }
    if (storedCode.failedAttemptCount >= SIGN_IN_CODE_MAX_ATTEMPTS) {
      return 'code-attempts-exceeded';
    }
    if (timingSafeEqual(Buffer.from(codeHash), Buffer.from(storedCode.codeHash))) {
      transaction.delete(codeRef);
      return null;
    }
    const failedAttemptCount = storedCode.failedAttemptCount + 1;
    transaction.update(codeRef, { failedAttemptCount });
    return failedAttemptCount < SIGN_IN_CODE_MAX_ATTEMPTS
      ? 'code-incorrect'
      : 'code-attempts-exceeded';
  });
}

export async function verifyCode(
  dependencies: Dependencies,
  request: CallableRequest<'verifyCode'>,
  { ipAddress }: AnonymousCaller,
): Promise<CallableResponse<'verifyCode'>> {
  await consumeRateLimit(dependencies, IP_LIMIT, { address: ipAddress });
  const refusalReason = await consumeCode(dependencies, request);
  if (refusalReason) {
    throw new AppError(refusalReason, `The sign-in code was refused: ${refusalReason}`);
  }
  const userId = await findOrCreateUserId(dependencies, request.email);
  return { customToken: await dependencies.auth.createCustomToken(userId) };
}
