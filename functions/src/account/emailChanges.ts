import { AppError, type EmailStatus, timestampSchema } from '@fernday/domain';
import { z } from 'zod';

import { findUserId, readSignInEmail, setSignInEmail } from '../auth/signInEmails';
import type { SignedInCaller } from '../core/callers';
import { getEmailChangeRef, parseSnapshot, readUser } from '../core/documents';
import { deleteAccount } from '../deletion/deleteAccount';
import type { Dependencies } from '../dependencies';
import { revokeOtherSessions } from './revokeOtherSessions';

/** Parses `emailChanges/{userId}`, which exists once the code of `newEmail` has been verified. */
const emailChangeSchema = z.object({
  newEmail: z.string(),
  /** The `auth_time` of the session that verified `newEmail`. */
  authTime: z.number(),
  /** When a scheduled change applies. */
  dueAt: timestampSchema.optional(),
  /** When a change that is neither confirmed nor scheduled is abandoned. */
  expiresAt: timestampSchema.optional(),
});
type EmailChange = z.infer<typeof emailChangeSchema>;

async function readEmailChange(
  { clock, firestore }: Dependencies,
  userId: string,
): Promise<EmailChange | null> {
  const change = parseSnapshot(emailChangeSchema, await getEmailChangeRef(firestore, userId).get());
  return clock.now().getTime() < (change?.expiresAt ?? Infinity) ? change : null;
}

export async function requireVerifiedChange(
  dependencies: Dependencies,
  { userId, authTime }: SignedInCaller,
  newEmail: string,
): Promise<EmailChange> {
  const change = await readEmailChange(dependencies, userId);
  if (change?.newEmail !== newEmail || change.authTime !== authTime) {
    throw new AppError('email-change-expired', 'This session has not verified newEmail');
  }
  return change;
}

export async function readEmailStatus(
  dependencies: Dependencies,
  userId: string,
): Promise<EmailStatus> {
  const [email, change] = await Promise.all([
    readSignInEmail(dependencies, userId),
    readEmailChange(dependencies, userId),
  ]);
  const scheduledChange = change?.dueAt ? { newEmail: change.newEmail, dueAt: change.dueAt } : null;
  return { email, scheduledChange };
}

/** Rejects with `email-taken` when `email` signs in to a profile other than that of `userId`. */
export async function assertEmailAvailable(
  dependencies: Dependencies,
  userId: string,
  email: string,
): Promise<void> {
  const existingUserId = await findUserId(dependencies, email);
  if (
    existingUserId &&
    existingUserId !== userId &&
    (await readUser(dependencies.firestore, existingUserId))
  ) {
    throw new AppError('email-taken', 'newEmail belongs to another account');
  }
}

/** The session that requested a change. */
interface RequestingSession extends Pick<SignedInCaller, 'authTime' | 'userId'> {
  deviceToken: string | null;
}

/**
 * Makes `newEmail` the address of `userId` and revokes its other sessions. A sign-in with `newEmail`
 * that never created a profile, as when the user tries the address too early, is deleted. Idempotent.
 */
export async function applyEmailChange(
  dependencies: Dependencies,
  { authTime, deviceToken, userId }: RequestingSession,
  newEmail: string,
): Promise<void> {
  await assertEmailAvailable(dependencies, userId, newEmail);
  const existingUserId = await findUserId(dependencies, newEmail);
  if (existingUserId && existingUserId !== userId) {
    await deleteAccount(dependencies, null, { userId: existingUserId });
  }
  // This comes first, because a retry does nothing once the address has changed.
  await revokeOtherSessions(dependencies, { deviceToken }, { authTime, userId });
  await setSignInEmail(dependencies, userId, newEmail);
  await getEmailChangeRef(dependencies.firestore, userId).delete();
}
