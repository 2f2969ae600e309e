import { isDeepStrictEqual } from 'node:util';

import {
  AppError,
  type CallableRequest,
  type CallableResponse,
  getMomentId,
  isSealed,
  LATE_UPLOAD_WINDOW_MS,
  MINUTE_MS,
  momentSchema,
  userSchema,
} from '@fernday/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { Caller } from '../core/callers';
import { parseSnapshot } from '../core/documents';
import type { Dependencies } from '../dependencies';

/** The client calls `setTags` after creating the moment, so `sealAt` can pass between the two. */
const LATE_ARRIVAL_MARGIN_MS = 5 * MINUTE_MS;

const taggableMomentSchema = momentSchema.extend({ hasBeenTagged: z.boolean().default(false) });
type TaggableMoment = z.infer<typeof taggableMomentSchema>;

/**
 * Returns whether a sealed `moment` still accepts one `setTags` call: it was uploaded near or after
 * `sealAt`, so its tags can still be in the client's queue.
 */
function isAwaitingFirstTags(moment: TaggableMoment, now: Date): boolean {
  return (
    !moment.importedFrom &&
    !moment.hasBeenTagged &&
    moment.createdAt >= moment.sealAt - LATE_ARRIVAL_MARGIN_MS &&
    now.getTime() < moment.createdAt + LATE_UPLOAD_WINDOW_MS
  );
}

function assertCanTag(moment: TaggableMoment, now: Date): void {
  if (moment.visibility === 'private') {
    throw new AppError('tags-on-private-moment', `The moment of ${moment.localDate} is private`);
  }
  if (isSealed(moment, now) && !isAwaitingFirstTags(moment, now)) {
    throw new AppError('moment-sealed', `The moment of ${moment.localDate} is sealed`);
  }
}

export function setTags(
  { clock, firestore }: Dependencies,
  request: CallableRequest<'setTags'>,
  { userId }: Caller,
): Promise<CallableResponse<'setTags'>> {
  const momentRef = firestore.doc(`moments/${getMomentId(userId, request.localDate)}`);
  const ownerRef = firestore.doc(`users/${userId}`);

  return firestore.runTransaction(async transaction => {
    const moment = parseSnapshot(taggableMomentSchema, await transaction.get(momentRef));
    const owner = parseSnapshot(userSchema, await transaction.get(ownerRef));
    if (!moment || !owner) {
      throw new AppError('not-found', `${momentRef.path} does not exist`);
    }
    const taggedUserIds = [...new Set(request.taggedUserIds)].filter(
      id => owner.friendIds.includes(id) && !moment.untaggedUserIds?.includes(id),
    );
    if (isDeepStrictEqual(taggedUserIds, moment.taggedUserIds)) {
      return { taggedUserIds };
    }
    // An empty `taggedUserIds` is always allowed, because setting `visibility` to `private` also
    // clears the tags.
    if (taggedUserIds.length > 0) {
      assertCanTag(moment, clock.now());
    }
    transaction.update(momentRef, {
      taggedUserIds,
      hasBeenTagged: true,
      updatedAt: FieldValue.serverTimestamp(),
    });
    return { taggedUserIds };
  });
}
