import { AppError, type ErrorReason } from '@fernday/domain';
import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';

const CODES_BY_REASON: Partial<Record<ErrorReason, FunctionsErrorCode>> = {
  'email-not-sent': 'unavailable',
  'invalid-request': 'invalid-argument',
  'not-found': 'not-found',
  'permission-denied': 'permission-denied',
  'rate-limited': 'resource-exhausted',
  unauthenticated: 'unauthenticated',
  unreachable: 'unavailable',
};

/**
 * Rethrows an `AppError` with its reason in `details`. Any other error is rethrown unchanged: the
 * SDK logs it and replies "internal", which reveals nothing to the client.
 */
export function throwHttpsError(error: unknown): never {
  if (error instanceof AppError) {
    const { reason, message } = error;
    throw new HttpsError(CODES_BY_REASON[reason] ?? 'failed-precondition', message, { reason });
  }
  throw error;
}
