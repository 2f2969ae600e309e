import { AppError, type ErrorReason, getErrorReason, isErrorReason } from '@fernday/domain';
import { z } from 'zod';

const firebaseErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.object({ reason: z.unknown() }).nullish(),
});

const REASONS_BY_CODE: Record<string, ErrorReason> = {
  'auth/internal-error': 'server-error',
  'auth/network-request-failed': 'unreachable',
  'auth/too-many-requests': 'rate-limited',
  'deadline-exceeded': 'server-error',
  'functions/deadline-exceeded': 'server-error',
  'functions/internal': 'server-error',
  // Without a reason in `details`, every instance of the function is busy.
  'functions/resource-exhausted': 'server-error',
  'functions/unauthenticated': 'unauthenticated',
  'functions/unavailable': 'server-error',
  // The code of an HTTP status that the SDK does not list, such as 502.
  'functions/unknown': 'server-error',
  internal: 'server-error',
  'not-found': 'not-found',
  'permission-denied': 'permission-denied',
  'resource-exhausted': 'rate-limited',
  unauthenticated: 'unauthenticated',
  unavailable: 'server-error',
  // Firestore Lite has this one code for a failed connection and for the much rarer status 500.
  unknown: 'unreachable',
};

/** Only this message, with HTTP status 0, distinguishes a callable's failed connection from a crash. */
const CALLABLE_CONNECTION_ERROR_MESSAGE = 'internal [0]';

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
  const sdkReason =
    message === CALLABLE_CONNECTION_ERROR_MESSAGE ? 'unreachable' : REASONS_BY_CODE[code];
  const reason = isErrorReason(details?.reason) ? details.reason : sdkReason;
  return new AppError(reason ?? 'unknown', `${code}: ${message}`);
}

export function rethrowUnlessReason(error: unknown, ignoredReason: ErrorReason): void {
  if (getErrorReason(error) !== ignoredReason) {
    throw error;
  }
}
