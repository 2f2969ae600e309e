import {
  type CallableRequest,
  type CallableResponse,
  parseMediaKey,
  SECOND_MS,
} from '@fernday/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

import type { Caller } from '../core/callers';
import type { Dependencies } from '../dependencies';
import { listInvalidKeys } from './checkSharedMedia';
import { readReferrers } from './mediaReferences';

/** The expiry of a signed URL has a resolution of one second. */
const MIN_URL_TTL_MS = SECOND_MS;

/** Mirrors the read rule for a friend's moment in firestore.rules. */
function canViewMoment(moment: DocumentSnapshot, { user }: Caller): boolean {
  return moment.get('visibility') !== 'private' && user.friendIds.includes(moment.get('ownerId'));
}

/** Mirrors the read rule for profiles in firestore.rules. */
function canViewAvatar(owner: DocumentSnapshot, { userId }: Caller): boolean {
  return !owner.get('blockedUserIds').includes(userId);
}

/** Returns for how long after `now` the caller may read `key`, which `referrer` refers to. */
function getAccessDurationMs(
  key: string,
  referrer: DocumentSnapshot,
  caller: Caller,
  now: Date,
): number {
  const parsedKey = parseMediaKey(key);
  if (parsedKey?.kind === 'globe') {
    return referrer.get('expiresAt').toMillis() - now.getTime();
  }
  if (parsedKey?.ownerId === caller.userId) {
    return Infinity;
  }
  const canView = parsedKey?.kind === 'avatar' ? canViewAvatar : canViewMoment;
  return canView(referrer, caller) && !listInvalidKeys(referrer).includes(key) ? Infinity : 0;
}

export async function getMediaUrls(
  { clock, firestore, mediaStore }: Dependencies,
  { keys, ttlMs }: CallableRequest<'getMediaUrls'>,
  caller: Caller,
): Promise<CallableResponse<'getMediaUrls'>> {
  const referrers = await readReferrers(firestore, keys);
  const urls = await Promise.all(
    keys.map(key => {
      const referrer = referrers.get(key);
      const accessMs = referrer ? getAccessDurationMs(key, referrer, caller, clock.now()) : 0;
      return accessMs >= MIN_URL_TTL_MS ? mediaStore.getUrl(key, Math.min(ttlMs, accessMs)) : null;
    }),
  );
  return { urls };
}
