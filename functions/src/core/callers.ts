import { AppError, SECOND_MS, type User } from '@fernday/domain';
import type { Firestore } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';

import { isAccountDeleted, readUser } from './documents';
import { getIpNetwork } from './ipNetwork';

export interface AnonymousCaller {
  /** The caller's IPv4 address or IPv6 prefix. */
  network: string;
}

export interface SignedInCaller extends AnonymousCaller {
  userId: string;
  /** The sign-in time in epoch seconds. A token refresh keeps it, so it identifies the session. */
  authTime: number;
  /** Null until the caller has created a profile. */
  user: User | null;
}

export interface Caller extends SignedInCaller {
  user: User;
}

export function getAnonymousCaller({
  rawRequest,
}: Pick<CallableRequest, 'rawRequest'>): AnonymousCaller {
  // Google's load balancer appends the peer's IP address to X-Forwarded-For. The client controls
  // the earlier entries.
  const forwardedAddress = String(rawRequest.headers['x-forwarded-for'] ?? '')
    .split(',')
    .at(-1);
  return { network: getIpNetwork(forwardedAddress?.trim() ?? '') };
}

/** `firestore.rules` has the same condition. */
function isSessionRevoked(
  { sessionsRevokedAt = 0, exemptAuthTime }: User,
  authTime: number,
): boolean {
  return authTime * SECOND_MS < sessionsRevokedAt && authTime !== exemptAuthTime;
}

export async function requireSignIn(
  call: CallableRequest,
  firestore: Firestore,
): Promise<SignedInCaller> {
  const { auth } = call;
  if (!auth) {
    throw new AppError('unauthenticated', 'The request has no valid ID token');
  }
  const userId = auth.uid;
  const user = await readUser(firestore, userId);
  if (!user && (await isAccountDeleted(firestore, userId))) {
    throw new AppError('account-deleted', `The account ${userId} is deleted`);
  }
  const authTime = auth.token.auth_time;
  if (user && isSessionRevoked(user, authTime)) {
    throw new AppError('session-revoked', `auth_time ${authTime} is before sessionsRevokedAt`);
  }
  return { ...getAnonymousCaller(call), userId, authTime, user };
}

export async function requireProfile(call: CallableRequest, firestore: Firestore): Promise<Caller> {
  const { user, ...caller } = await requireSignIn(call, firestore);
  if (!user) {
    throw new AppError('profile-required', `users/${caller.userId} does not exist`);
  }
  return { ...caller, user };
}
