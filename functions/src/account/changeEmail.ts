import {
  AppError,
  type CallableRequest,
  type CallableResponse,
  type CodeStatus,
  DAY_MS,
  EMAIL_CHANGE_DELAY_DAYS,
  type EmailStatus,
  getLocalDate,
  HOUR_MS,
} from '@fernday/domain';
import {
  getCurrentEmailCodeText,
  getNewEmailCodeText,
  getScheduledChangeText,
} from '@fernday/strings';
import { FieldValue } from 'firebase-admin/firestore';

import { consumeCode } from '../auth/consumeCode';
import { type Email, UnknownRecipientError } from '../auth/mailer';
import { sendCode } from '../auth/sendCode';
import { readSignInEmail } from '../auth/signInEmails';
import type { Caller } from '../core/callers';
import { getEmailChangeRef } from '../core/documents';
import { consumeRateLimit, type RateLimit } from '../core/rateLimits';
import type { Dependencies } from '../dependencies';
import {
  applyEmailChange,
  assertEmailAvailable,
  readEmailStatus,
  requireVerifiedChange,
} from './emailChanges';

export const VERIFIED_EMAIL_TTL_MS = HOUR_MS;

/** Counts failed notices too. */
export const NOTICE_LIMIT: RateLimit = {
  name: 'email-change-notices',
  maxCount: 10,
  windowMs: HOUR_MS,
};

/** Binds a code to one session and one `newEmail`. It is not a UUID, so `verifyCode` refuses it. */
function getChallengeId({ userId, authTime }: Caller, newEmail: string): string {
  return `email-change/${userId}/${authTime}/${newEmail}`;
}

export function getEmailStatus(
  dependencies: Dependencies,
  _request: unknown,
  { userId }: Caller,
): Promise<EmailStatus> {
  return readEmailStatus(dependencies, userId);
}

/** Does not check whether `newEmail` has an account, which only its owner may learn. */
export async function requestEmailChangeCode(
  dependencies: Dependencies,
  { newEmail, recipient }: CallableRequest<'requestEmailChangeCode'>,
  caller: Caller,
): Promise<CodeStatus> {
  const { network, userId } = caller;
  const challengeId = getChallengeId(caller, newEmail);
  const currentEmail = await readSignInEmail(dependencies, userId);
  if (newEmail === currentEmail) {
    throw new AppError('email-unchanged', 'newEmail is the current address');
  }
  if (recipient === 'new') {
    const challenge = { email: newEmail, challengeId };
    return sendCode(dependencies, { challenge, network, getEmailText: getNewEmailCodeText });
  }
  await requireVerifiedChange(dependencies, caller, newEmail);
  return sendCode(dependencies, {
    challenge: { email: currentEmail, challengeId },
    network,
    getEmailText: code => getCurrentEmailCodeText(code, newEmail),
  });
}

/** Replaces any earlier change of the caller. */
export async function verifyNewEmail(
  dependencies: Dependencies,
  { newEmail, code }: CallableRequest<'verifyNewEmail'>,
  caller: Caller,
): Promise<void> {
  const { clock, firestore } = dependencies;
  const { authTime, userId } = caller;
  const challengeId = getChallengeId(caller, newEmail);
  await consumeCode(dependencies, { email: newEmail, challengeId }, code);
  await assertEmailAvailable(dependencies, userId, newEmail);
  const expiresAt = new Date(clock.now().getTime() + VERIFIED_EMAIL_TTL_MS);
  await getEmailChangeRef(firestore, userId).set({ userId, newEmail, authTime, expiresAt });
}

/**
 * Firebase Auth invalidates every refresh token when an address changes, so the caller gets a
 * custom token with which to stay signed in. A retry after a lost response does nothing.
 */
export async function confirmEmailChange(
  dependencies: Dependencies,
  { newEmail, code, deviceToken }: CallableRequest<'confirmEmailChange'>,
  caller: Caller,
): Promise<CallableResponse<'confirmEmailChange'>> {
  const email = await readSignInEmail(dependencies, caller.userId);
  if (email === newEmail) {
    return { customToken: null };
  }
  await requireVerifiedChange(dependencies, caller, newEmail);
  await consumeCode(dependencies, { email, challengeId: getChallengeId(caller, newEmail) }, code);
  await applyEmailChange(dependencies, { ...caller, deviceToken }, newEmail);
  return { customToken: await dependencies.auth.createCustomToken(caller.userId) };
}

/** Rejects with `email-not-sent`, unless `notice` is sent or its recipient no longer exists. */
async function sendChangeNotice({ logger, mailer }: Dependencies, notice: Email): Promise<void> {
  try {
    await mailer.send(notice);
  } catch (error) {
    if (!(error instanceof UnknownRecipientError)) {
      logger.error('Failed to send the notice of an address change', error);
      throw new AppError('email-not-sent', 'The SMTP server did not accept the message');
    }
  }
}

/** Notifies the current address, then starts the delay. A repeated call does not restart it. */
export async function scheduleEmailChange(
  dependencies: Dependencies,
  { newEmail }: CallableRequest<'scheduleEmailChange'>,
  caller: Caller,
): Promise<EmailStatus> {
  const { clock, firestore } = dependencies;
  const { user, userId } = caller;
  const change = await requireVerifiedChange(dependencies, caller, newEmail);
  if (change.dueAt === undefined) {
    await consumeRateLimit(dependencies, NOTICE_LIMIT, { userId });
    const dueAt = new Date(clock.now().getTime() + EMAIL_CHANGE_DELAY_DAYS * DAY_MS);
    await sendChangeNotice(dependencies, {
      to: await readSignInEmail(dependencies, userId),
      ...getScheduledChangeText(newEmail, getLocalDate(dueAt, user.timeZone)),
    });
    // `update` fails when a sign-in has cancelled the change meanwhile.
    await getEmailChangeRef(firestore, userId).update({ dueAt, expiresAt: FieldValue.delete() });
  }
  return readEmailStatus(dependencies, userId);
}

export async function cancelEmailChange(
  dependencies: Dependencies,
  _request: unknown,
  { userId }: Caller,
): Promise<EmailStatus> {
  await getEmailChangeRef(dependencies.firestore, userId).delete();
  return readEmailStatus(dependencies, userId);
}
