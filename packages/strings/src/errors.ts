import {
  type ErrorReason,
  getErrorReason,
  isErrorReason,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_HANDLE_LENGTH,
  MAX_NOTE_LENGTH,
  MIN_HANDLE_LENGTH,
} from '@fernday/domain';

import { friendErrorMessages } from './friends';
import { globeErrorMessages } from './globe';
import { importErrorMessages } from './importErrors';
import { placeErrorMessages } from './places';
import { accountErrorMessages } from './settings';

export const errorMessages: Record<ErrorReason, string> = {
  unreachable: 'We can’t reach Fernday. Check your connection and try again.',
  'server-error': 'Fernday’s server is having trouble. Please try again in a moment.',
  unauthenticated: 'You’ve been signed out. Sign in again to continue.',
  'permission-denied': 'That isn’t available to your account.',
  'invalid-request': 'That didn’t work. Updating Fernday may help.',
  'not-found': 'That is no longer available.',
  'rate-limited': 'Too many tries. Please try again later.',
  unknown: 'Something went wrong. Please try again.',

  'email-invalid': 'That doesn’t look like an email address.',
  'email-not-sent': 'We couldn’t send the email. Please try again.',
  'code-incorrect': 'That code isn’t right. Check the email and try again.',
  'code-expired': 'That code has expired. Ask for a new one.',
  'code-attempts-exceeded': 'Too many tries with that code. Ask for a new one.',
  'session-revoked': 'This phone was signed out from another one. Sign in to carry on.',
  'email-unchanged': 'That’s the address you already use.',
  'email-taken': 'That address already has a Fernday journal. Go back and choose another.',
  'email-change-expired': 'This change has timed out or been cancelled. Go back and start again.',

  'name-required': 'Add a name so friends know it’s you.',
  'name-too-long': `A name can have up to ${MAX_DISPLAY_NAME_LENGTH} characters.`,
  'handle-invalid': 'Use only the letters a–z, numbers and underscores.',
  'handle-too-short': `A username needs at least ${MIN_HANDLE_LENGTH} characters.`,
  'handle-too-long': `A username can have up to ${MAX_HANDLE_LENGTH} characters.`,
  'handle-taken': 'That username is taken. Try another.',
  'profile-required': 'Finish setting up your profile first.',
  'account-deleted': 'This account has been deleted.',

  'moment-sealed': 'That day has ended, so its moment can’t be changed.',
  'moment-too-late': 'This moment couldn’t upload within 48 hours of its day ending.',
  'clock-incorrect': 'This phone’s date looks wrong. Check it in your phone’s settings.',
  'note-too-long': `A note can have up to ${MAX_NOTE_LENGTH} characters.`,

  'media-too-large': 'This file is too large to upload.',
  'media-invalid': 'This photo or video couldn’t be read.',
  'media-missing': 'This photo or video is no longer on this phone.',
  'storage-full': 'This phone is out of space. Free some up and try again.',
  'upload-limit-reached': 'You’ve reached the daily upload limit. It resets within 24 hours.',

  ...accountErrorMessages,
  ...friendErrorMessages,
  ...globeErrorMessages,
  ...importErrorMessages,
  ...placeErrorMessages,
};

/** Returns the user's text for a thrown error. */
export function getErrorMessage(error: unknown): string {
  return errorMessages[getErrorReason(error)];
}

/** Returns the user's text for a schema issue or form field error, if there is one. */
export function getIssueMessage(issue: { message?: string } | undefined): string | undefined {
  return issue && errorMessages[isErrorReason(issue.message) ? issue.message : 'invalid-request'];
}
