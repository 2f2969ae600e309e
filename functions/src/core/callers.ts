import { AppError, type User } from '@fernday/domain';
import type { Firestore } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';

import { isAccountDeleted, readUser } from './documents';
import { getIpNetwork } from './ipNetwork';

export interface AnonymousCaller {
  /** The caller's IPv4 address or IPv6 prefix. */
  network: string;
}

export interface SignedInCaller {
  userId: string;
  /** Null until the caller has created a profile. */
  user: User | null;
}

export interface Caller extends SignedInCaller {
  user: User;
}

export function getAnonymousCaller({ rawRequest }: CallableRequest): AnonymousCaller {
  // Google's load balancer appends the peer's IP address to X-Forwarded-For. The client controls
  // the earlier entries.
  const forwardedAddress = String(rawRequest.headers['x-forwarded-for'] ?? '')
    .split(',')
    .at(-1);
  return { network: getIpNetwork(forwardedAddress?.trim() ?? '') };
}

export async function requireSignIn(
  { auth }: CallableRequest,
  firestore: Firestore,
): Promise<SignedInCaller> {
  if (!auth) {
    throw new AppError('unauthenticated', 'The request has no valid ID token');
  }
  const userId = auth.uid;
  const user = await readUser(firestore, userId);
  if (!user && (await isAccountDeleted(firestore, userId))) {
    throw new AppError('account-deleted', `The account ${userId} is deleted`);
  }
  return { userId, user };
}

export async function requireProfile(call: CallableRequest, firestore: Firestore): Promise<Caller> {
  const { userId, user } = await requireSignIn(call, firestore);
  if (!user) {
    throw new AppError('profile-required', `users/${userId} does not exist`);
  }
  return { userId, user };
}
