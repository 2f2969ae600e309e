import { ACCOUNT_ERROR_REASONS } from './account';
import { EMAIL_CHANGE_ERROR_REASONS } from './emailChange';
import { FRIEND_ERROR_REASONS } from './friends';
import { GLOBE_ERROR_REASONS } from './globe';
import { IMPORT_ERROR_REASONS } from './import';
import { MEDIA_ERROR_REASONS } from './media';
import { MOMENT_ERROR_REASONS } from './moment';
import { PLACE_NAME_ERROR_REASONS } from './placeNames';
import { SIGN_IN_ERROR_REASONS } from './signIn';
import { USER_ERROR_REASONS } from './user';

const MIN_SERVER_ERROR_STATUS = 500;

const ERROR_REASONS = [
  'unreachable',
  'server-error',
  'unauthenticated',
  'permission-denied',
  'invalid-request',
  'not-found',
  'rate-limited',
  'unknown',
  ...ACCOUNT_ERROR_REASONS,
  ...EMAIL_CHANGE_ERROR_REASONS,
  ...FRIEND_ERROR_REASONS,
  ...GLOBE_ERROR_REASONS,
  ...IMPORT_ERROR_REASONS,
  ...MEDIA_ERROR_REASONS,
  ...MOMENT_ERROR_REASONS,
  ...PLACE_NAME_ERROR_REASONS,
  ...SIGN_IN_ERROR_REASONS,
  ...USER_ERROR_REASONS,
] as const;

/** The cause of a failure. A schema uses a reason as its issue message for errors in user input. */
export type ErrorReason = (typeof ERROR_REASONS)[number];

/** An expected failure. `reason` selects the user's text; `message` is for logs. */
export class AppError extends Error {
  readonly reason: ErrorReason;

  constructor(reason: ErrorReason, message: string) {
    super(message);
    this.name = 'AppError';
    this.reason = reason;
  }
}

export function isErrorReason(value: unknown): value is ErrorReason {
  return ERROR_REASONS.some(reason => reason === value);
}

export function getErrorReason(error: unknown): ErrorReason {
  return error instanceof AppError ? error.reason : 'unknown';
}

/** Returns the reason for an unexpected HTTP `status` from the media store. */
export function getHttpErrorReason(status: number): ErrorReason {
  return status >= MIN_SERVER_ERROR_STATUS ? 'server-error' : 'unreachable';
}
