import {
  type CallableRequest,
  type CallableResponse,
  parseMediaKey,
  SECOND_MS,
} from '@fernday/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

import type { Caller } from '../core/callers';
import type { Dependencies } from '../dependencies';
import { readReferrers } from './mediaReferences';

/** The expiry of a signed URL has a resolution of one second. */
const MIN_URL_TTL_MS = SECOND_MS;

/** Mirrors the read rule for moments in firestore.rules. */
function canViewMoment(moment: DocumentSnapshot, { userId, user }: Caller): boolean {
  const ownerId = moment.get('ownerId');
  const isShared = moment.get('visibility') !== 'private';
  return ownerId === userId || (isShared && user.friendIds.includes(ownerId));
}

/** Returns for how long after `now` the caller may read `key`, which `referrer` refers to. */
function getAccessDurationMs(
  key: string,
  referrer: DocumentSnapshot,
  caller: Caller,
  now: Date,
): number {
  switch (parseMediaKey(key)?.kind) {
    case 'avatar':
      return Infinity;
    case 'globe':
      return referrer.get('expiresAt').toMillis() - now.getTime();
    default:
      return canViewMoment(referrer, caller) ? Infinity : 0;
  }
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
