import { FieldValue } from 'firebase-admin/firestore';

import type { DocumentChange } from '../core/defineTrigger';
import { parseSnapshot } from '../core/documents';
import { hasFieldChanged } from '../core/hasFieldChanged';
import type { Dependencies } from '../dependencies';
import { removeUnreferencedObjects } from '../media/mediaReferences';
import { removeObjects } from '../media/removeObjects';
import { copyMedia, type CopyRequest } from './copyMedia';
import { postOwnerSchema } from './postOwners';
import { postSourceSchema } from './publication';
import { writePost } from './writePost';

function affectsPost(change: DocumentChange): boolean {
  const { before, after } = change;
  const involvesGlobe = [before, after].some(snapshot => snapshot.get('visibility') === 'globe');
  // Moderation writes only documents. This trigger removes or copies the media, because a trigger is
  // retried after a failure.
  const isModerated = [before, after].some(snapshot =>
    ['removed', 'banned'].includes(snapshot.get('globeStatus')),
  );
  return (
    involvesGlobe && (isModerated || hasFieldChanged(change, Object.keys(postSourceSchema.shape)))
  );
}

async function publishMedia(
  dependencies: Dependencies,
  momentId: string,
  request: CopyRequest,
): Promise<void> {
  const newCopy = await copyMedia(dependencies, request);
  // `writePost` reads the moment again. A write during `copyMedia` raises its own trigger event.
  await writePost(dependencies, momentId, newCopy ? { newCopy } : { invalidKey: request.mediaKey });
  if (newCopy) {
    await removeUnreferencedObjects(dependencies, [newCopy.mediaKey, newCopy.thumbKey]);
  }
}

async function removeObsoleteMedia(
  { firestore, mediaStore }: Dependencies,
  momentId: string,
): Promise<void> {
  const ownerRef = firestore.doc(`globePostOwners/${momentId}`);
  const keys = parseSnapshot(postOwnerSchema, await ownerRef.get())?.obsoleteKeys ?? [];
  if (keys.length === 0) {
    return;
  }
  await removeObjects(mediaStore, keys);
  await firestore.runTransaction(async transaction => {
    if ((await transaction.get(ownerRef)).exists) {
      transaction.update(ownerRef, { obsoleteKeys: FieldValue.arrayRemove(...keys) });
    }
  });
}

/** Makes a moment's globe post and media copy match the moment's current state. */
export async function reconcilePost(dependencies: Dependencies, momentId: string): Promise<void> {
  // `writePost` does not use the media store, so a media store failure cannot delay a withdrawal.
  const copyRequest = await writePost(dependencies, momentId);
  if (copyRequest) {
    await publishMedia(dependencies, momentId, copyRequest);
  }
  await removeObsoleteMedia(dependencies, momentId);
}

export async function syncGlobePost(
  dependencies: Dependencies,
  change: DocumentChange,
): Promise<void> {
  if (affectsPost(change)) {
    await reconcilePost(dependencies, change.after.id);
  }
}
