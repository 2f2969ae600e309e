import { isDeepStrictEqual } from 'node:util';

import { filterAsync } from 'es-toolkit';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

import type { DocumentChange } from '../core/defineTrigger';
import type { Dependencies } from '../dependencies';
import { assertPhotoLimits, assertVideoLimits } from './mediaLimits';
import type { MediaStore } from './mediaStore';
import { readObject } from './readObject';

/** Returns the keys of a moment or user document that other people's phones download. */
function listSharedKeys(snapshot: DocumentSnapshot): string[] {
  if (['friends', 'globe'].includes(snapshot.get('visibility'))) {
    return [snapshot.get('mediaKey'), snapshot.get('thumbKey')];
  }
  return snapshot.get('avatarKind') === 'photo' ? [snapshot.get('avatarValue')] : [];
}

/** Returns the keys of a moment or user document that failed the check. */
export function listInvalidKeys(snapshot: DocumentSnapshot): string[] {
  return snapshot.get('invalidMediaKeys') ?? [];
}

async function assertDecodablePhoto(photo: Buffer): Promise<void> {
  const { default: sharp } = await import('sharp');
  await assertPhotoLimits(photo);
  await sharp(photo).raw().toBuffer();
}

/** Rejects when the media store fails, so that the trigger is retried. */
async function isInvalidMedia(mediaStore: MediaStore, key: string): Promise<boolean> {
  const content = await readObject(mediaStore, key);
  if (!content) {
    return true;
  }
  try {
    await (key.endsWith('.mp4') ? assertVideoLimits(content) : assertDecodablePhoto(content));
    return false;
  } catch {
    return true;
  }
}

/**
 * Checks the files that a moment or user document newly shares. Those that are missing, malformed or
 * over the limits are listed in its `invalidMediaKeys`, and `getMediaUrls` signs them only for their
 * owner.
 */
export async function checkSharedMedia(
  { firestore, mediaStore }: Dependencies,
  { before, after }: DocumentChange,
): Promise<void> {
  const keys = listSharedKeys(after);
  if (keys.length === 0 || isDeepStrictEqual(keys, listSharedKeys(before))) {
    return;
  }
  const invalidMediaKeys = await filterAsync(keys, key => isInvalidMedia(mediaStore, key));
  const documentRef = firestore.doc(after.ref.path);
  await firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(documentRef);
    // A write that changed the keys during the check raises its own event.
    const isCurrent = isDeepStrictEqual(listSharedKeys(snapshot), keys);
    if (isCurrent && !isDeepStrictEqual(listInvalidKeys(snapshot), invalidMediaKeys)) {
      transaction.update(documentRef, { invalidMediaKeys });
    }
  });
}
