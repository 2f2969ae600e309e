import { timingSafeEqual } from 'node:crypto';

import { AppError, type ErrorReason, MINUTE_MS } from '@fernday/domain';

import type { Dependencies } from '../dependencies';
import {
  type Challenge,
  type Code,
  computeCodeHash,
  getCodeRef,
  hasAttemptsLeft,
  parseUnexpiredCode,
  serializeCode,
  type StoredCode,
} from './signInCodes';

/** How long the requester can repeat a correct code, as after a lost response. */
export const CODE_RETRY_WINDOW_MS = 2 * MINUTE_MS;

function matchesCode(code: Code | null, codeHash: string, now: Date): boolean {
  return (
    code !== null &&
    now.getTime() < code.expiresAt &&
    hasAttemptsLeft(code) &&
    timingSafeEqual(Buffer.from(codeHash), Buffer.from(code.codeHash))
  );
}

function addFailedAttempt<Value extends Code>(code: Value): Value {
  return { ...code, failedAttemptCount: code.failedAttemptCount + 1 };
}

/** Without a `challengeId` nothing identifies the requester, so the code cannot be repeated. */
function markUsed(storedCode: StoredCode, { challengeId }: Challenge, now: Date): StoredCode {
  const expiresAt = now.getTime() + (challengeId ? CODE_RETRY_WINDOW_MS : 0);
  return storedCode.isUsed ? storedCode : { ...storedCode, isUsed: true, expiresAt };
}

/** Resolves with the reason for a refusal or null, because throwing would roll the attempt back. */
function recordAttempt(
  dependencies: Dependencies,
  challenge: Challenge,
  code: string,
): Promise<ErrorReason | null> {
  const codeRef = getCodeRef(dependencies, challenge);
  const codeHash = computeCodeHash(dependencies, challenge.email, code);
  const now = dependencies.clock.now();
  return dependencies.firestore.runTransaction(async transaction => {
    const storedCode = parseUnexpiredCode(await transaction.get(codeRef), now);
    if (!storedCode) {
      return 'code-expired';
    }
    if (!hasAttemptsLeft(storedCode)) {
      return 'code-attempts-exceeded';
    }
    const { previousCode } = storedCode;
    if (matchesCode(storedCode, codeHash, now) || matchesCode(previousCode, codeHash, now)) {
      transaction.set(codeRef, serializeCode(markUsed(storedCode, challenge, now)));
      return null;
    }
    const failedCode = {
      ...addFailedAttempt(storedCode),
      previousCode: previousCode && addFailedAttempt(previousCode),
    };
    transaction.set(codeRef, serializeCode(failedCode));
    return hasAttemptsLeft(failedCode) ? 'code-incorrect' : 'code-attempts-exceeded';
  });
}

/** Resolves when `code` is a valid code of `challenge`. An incorrect one uses up an attempt. */
export async function consumeCode(
  dependencies: Dependencies,
  challenge: Challenge,
  code: string,
): Promise<void> {
  const refusalReason = await recordAttempt(dependencies, challenge, code);
  if (refusalReason) {
    throw new AppError(refusalReason, `The code was refused: ${refusalReason}`);
  }
}
