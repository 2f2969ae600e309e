import { randomInt } from 'node:crypto';

import {
  AppError,
  type CallableRequest,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_MAX_ATTEMPTS,
  SIGN_IN_CODE_RESEND_DELAY_MS,
  SIGN_IN_CODE_TTL_MS,
} from '@fernday/domain';
import { getSignInEmailText } from '@fernday/strings';
import type { DocumentData } from 'firebase-admin/firestore';

import type { AnonymousCaller } from '../core/callers';
import { consumeRateLimit } from '../core/rateLimits';
import { consumeToken } from '../core/tokenBucket';
import type { Dependencies } from '../dependencies';
import {
  EMAIL_BUCKET,
  EMAIL_HOURLY_LIMIT,
  IP_DAILY_LIMIT,
  IP_HOURLY_LIMIT,
} from './codeRequestLimits';
import { computeCodeHash, getCodeRef, parseUnexpiredCode, type StoredCode } from './signInCodes';

function hasAttemptsLeft(storedCode: StoredCode | null): boolean {
  return storedCode !== null && storedCode.failedAttemptCount < SIGN_IN_CODE_MAX_ATTEMPTS;
}

function assertCanReplace(storedCode: StoredCode | null, now: Date): void {
  if (storedCode && now.getTime() < storedCode.sentAt + SIGN_IN_CODE_RESEND_DELAY_MS) {
    throw new AppError(
      'resend-too-soon',
      `sentAt is less than ${SIGN_IN_CODE_RESEND_DELAY_MS} ms ago`,
    );
  }
  if (storedCode?.isResend && hasAttemptsLeft(storedCode)) {
    throw new AppError('resend-limit-reached', 'The resent code is still valid');
  }
}

/** Replaces the stored code of `email`, and returns the data that it replaced. */
function storeCode(
  dependencies: Dependencies,
  email: string,
  code: string,
): Promise<DocumentData | undefined> {
  const codeRef = getCodeRef(dependencies, email);
  const now = dependencies.clock.now();
  return dependencies.firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(codeRef);
    const previousCode = parseUnexpiredCode(snapshot, now);
    assertCanReplace(previousCode, now);
    transaction.set(codeRef, {
      codeHash: computeCodeHash(dependencies, email, code),
      failedAttemptCount: 0,
      isResend: hasAttemptsLeft(previousCode),
      sentAt: now,
      expiresAt: new Date(now.getTime() + SIGN_IN_CODE_TTL_MS),
    });
    return snapshot.data();
  });
}

/**
 * Sends a sign-in code to `email`. It reads no account, so the response does not reveal whether one
 * exists.
 */
export async function requestCode(
  dependencies: Dependencies,
  { email }: CallableRequest<'requestCode'>,
  { ipAddress }: AnonymousCaller,
): Promise<void> {
  const { clock, logger, mailer } = dependencies;
  const codeRef = getCodeRef(dependencies, email);

  await consumeRateLimit(dependencies, IP_HOURLY_LIMIT, { address: ipAddress });
  await consumeRateLimit(dependencies, IP_DAILY_LIMIT, { address: ipAddress });
  // `storeCode` repeats this check. Checking first keeps a refused resend from consuming the rate
  // limits of `email`.
  assertCanReplace(parseUnexpiredCode(await codeRef.get(), clock.now()), clock.now());
  await consumeRateLimit(dependencies, EMAIL_HOURLY_LIMIT, { address: email });
  await consumeToken(dependencies, EMAIL_BUCKET, email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const previousData = await storeCode(dependencies, email, code);
  try {
    await mailer.send({ to: email, ...getSignInEmailText(code) });
  } catch (error) {
    logger.error('Failed to send a sign-in code', error);
    // Keeps the previous code valid and allows an immediate retry.
    await (previousData ? codeRef.set(previousData) : codeRef.delete());
    throw new AppError('email-not-sent', 'The SMTP server did not accept the message');
  }
}
