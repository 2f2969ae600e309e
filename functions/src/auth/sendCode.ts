import { randomInt } from 'node:crypto';

import {
  AppError,
  type CodeStatus,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_RESEND_DELAY_MS,
  SIGN_IN_CODE_TTL_MS,
} from '@fernday/domain';

import type { Dependencies } from '../dependencies';
import { reserveCodeQuota, tryReserveUnconfirmedCode } from './codeRequestLimits';
import { type Email, UnconfirmedDeliveryError } from './mailer';
import {
  type Challenge,
  computeCodeHash,
  getCodeRef,
  hasAttemptsLeft,
  parseUnexpiredCode,
  serializeCode,
  type StoredCode,
} from './signInCodes';

interface CodeRequest {
  challenge: Challenge;
  network: string;
  getEmailText(code: string): Omit<Email, 'to'>;
}

interface CodeReplacement {
  isStored: true;
  newCode: StoredCode;
  replacedCode: StoredCode | null;
}

type StoreResult = CodeReplacement | { isStored: false; currentCode: StoredCode };

function canResend(storedCode: StoredCode): boolean {
  return !(storedCode.isResend && storedCode.isDeliveryConfirmed && hasAttemptsLeft(storedCode));
}

function canReplace(storedCode: StoredCode, now: Date): boolean {
  const isDelayOver = now.getTime() >= storedCode.sentAt + SIGN_IN_CODE_RESEND_DELAY_MS;
  return storedCode.isUsed || (isDelayOver && canResend(storedCode));
}

function getStoredStatus(storedCode: StoredCode, now: Date): CodeStatus {
  return {
    delivery: storedCode.isDeliveryConfirmed ? 'already-sent' : 'unconfirmed',
    ageMs: now.getTime() - storedCode.sentAt,
    canResend: canResend(storedCode),
  };
}

function storeCode(
  dependencies: Dependencies,
  challenge: Challenge,
  code: string,
  now: Date,
): Promise<StoreResult> {
  const codeRef = getCodeRef(dependencies, challenge);
  return dependencies.firestore.runTransaction(async transaction => {
    const currentCode = parseUnexpiredCode(await transaction.get(codeRef), now);
    if (currentCode && !canReplace(currentCode, now)) {
      return { isStored: false, currentCode };
    }
    const isResend = currentCode !== null && !currentCode.isUsed && hasAttemptsLeft(currentCode);
    const newCode: StoredCode = {
      codeHash: computeCodeHash(dependencies, challenge.email, code),
      failedAttemptCount: 0,
      isResend,
      isDeliveryConfirmed: false,
      isUsed: false,
      previousCode: isResend ? currentCode : null,
      sentAt: now.getTime(),
      expiresAt: now.getTime() + SIGN_IN_CODE_TTL_MS,
    };
    transaction.set(codeRef, serializeCode(newCode));
    return { isStored: true, newCode, replacedCode: currentCode };
  });
}

/**
 * Restores `replacedCode` with the attempts made since `newCode` was stored, unless `newCode` has
 * been used or replaced. `isAttempted` is false only when `newCode` received no attempt.
 */
function rollBackCode(
  dependencies: Dependencies,
  challenge: Challenge,
  { newCode, replacedCode }: CodeReplacement,
  now: Date,
): Promise<{ isAttempted: boolean }> {
  const codeRef = getCodeRef(dependencies, challenge);
  return dependencies.firestore.runTransaction(async transaction => {
    const currentCode = parseUnexpiredCode(await transaction.get(codeRef), now);
    if (currentCode?.codeHash !== newCode.codeHash || currentCode.isUsed) {
      return { isAttempted: true };
    }
    if (replacedCode) {
      const failedAttemptCount = replacedCode.failedAttemptCount + currentCode.failedAttemptCount;
      transaction.set(codeRef, serializeCode({ ...replacedCode, failedAttemptCount }));
    } else {
      transaction.delete(codeRef);
    }
    return { isAttempted: currentCode.failedAttemptCount > 0 };
  });
}

/**
 * E-mails a code for `challenge`, unless its current code cannot be replaced yet. A failed message
 * has its quota refunded, so that an outage locks nobody out. The exception is a code that received
 * an attempt during the SMTP exchange, because the quota also limits guesses.
 */
export async function sendCode(
  dependencies: Dependencies,
  { challenge, network, getEmailText }: CodeRequest,
): Promise<CodeStatus> {
  const { clock, logger, mailer } = dependencies;
  const { email } = challenge;
  const codeRef = getCodeRef(dependencies, challenge);
  const now = clock.now();

  // `storeCode` repeats this check. Checking first reports the status even when no quota is left.
  const currentCode = parseUnexpiredCode(await codeRef.get(), now);
  if (currentCode && !canReplace(currentCode, now)) {
    return getStoredStatus(currentCode, now);
  }

  const refundQuota = await reserveCodeQuota(dependencies, email, network);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const result = await storeCode(dependencies, challenge, code, now);
  if (!result.isStored) {
    await refundQuota();
    return getStoredStatus(result.currentCode, now);
  }

  try {
    await mailer.send({ to: email, ...getEmailText(code) });
  } catch (error) {
    logger.error('Failed to send a code', error);
    const isUnconfirmed = error instanceof UnconfirmedDeliveryError;
    if (isUnconfirmed && (await tryReserveUnconfirmedCode(dependencies, email))) {
      await refundQuota();
      return getStoredStatus(result.newCode, now);
    }
    const { isAttempted } = await rollBackCode(dependencies, challenge, result, now);
    if (!isAttempted) {
      await refundQuota();
    }
    throw new AppError('email-not-sent', 'The SMTP server did not accept the message');
  }
  await codeRef.update({ isDeliveryConfirmed: true });
  return { delivery: 'sent', ageMs: 0, canResend: !result.newCode.isResend };
}
