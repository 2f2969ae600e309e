import { type CallableRequest, type CallableResponse, getMomentId } from '@fernday/domain';

import type { Caller } from '../core/callers';
import { parseSnapshot } from '../core/documents';
import type { Dependencies } from '../dependencies';
import { postOwnerSchema } from './postOwners';

/** Strangers read the post and friends read the moment, so neither can store a link to the other. */
export async function findOwnPost(
  { firestore }: Dependencies,
  { localDate }: CallableRequest<'findOwnGlobePost'>,
  { userId }: Caller,
): Promise<CallableResponse<'findOwnGlobePost'>> {
  const ownerRef = firestore.doc(`globePostOwners/${getMomentId(userId, localDate)}`);
  const postOwner = parseSnapshot(postOwnerSchema, await ownerRef.get());
  return { postId: postOwner?.mediaCopy ? postOwner.postId : null };
}
