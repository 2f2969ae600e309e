import { AppError, type ErrorReason, isErrorReason } from '@fernday/domain';
import { z } from 'zod';

const firebaseErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.object({ reason: z.unknown() }).nullish(),
});

const REASONS_BY_CODE: Record<string, ErrorReason> = {
  'auth/network-request-failed': 'unreachable',
  'auth/too-many-requests': 'rate-limited',
  'deadline-exceeded': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
  // The SDK reports a failed connection and a server crash with this one code.
  'functions/internal': 'unreachable',
  'functions/unauthenticated': 'unauthenticated',
  'functions/unavailable': 'unreachable',
  'not-found': 'not-found',
  'permission-denied': 'permission-denied',
  'resource-exhausted': 'rate-limited',
  unauthenticated: 'unauthenticated',
  unavailable: 'unreachable',
};

/** Converts an error of Auth, Firestore or a callable, so that no caller depends on the SDK. */
export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) {
    return error;
  }
  const firebaseError = firebaseErrorSchema.safeParse(error).data;
  if (!firebaseError) {
    return new AppError('unknown', String(error));
  }
  const { code, message, details } = firebaseError;
  const reason = isErrorReason(details?.reason) ? details.reason : REASONS_BY_CODE[code];
  return new AppError(reason ?? 'unknown', `${code}: ${message}`);
}

/** For use as `promise.catch(throwAppError)`. */
export function throwAppError(error: unknown): never {
  throw toAppError(error);
}
