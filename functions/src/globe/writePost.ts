import { randomUUID } from 'node:crypto';

import { type GlobeStatus, parseMomentId } from '@fernday/domain';
import { difference } from 'es-toolkit';
import {
  type DocumentReference,
  type DocumentSnapshot,
  FieldValue,
  type Transaction,
} from 'firebase-admin/firestore';

import { parseSnapshot } from '../core/documents';
import type { Dependencies } from '../dependencies';
import type { CopyRequest } from './copyMedia';
import { type MediaCopy, type PostOwner, postOwnerSchema } from './postOwners';
import { buildPost, getPublication, isSharedToGlobe, postSourceSchema } from './publication';

/** The outcome of a `CopyRequest`: the copy, or the source key that was refused. */
interface CopyResult {
  newCopy?: MediaCopy;
  invalidKey?: string;
}

function createPostOwner(ownerId: string, expiresAt: number): PostOwner {
  return {
    postId: randomUUID(),
    ownerId,
    samplingKey: Math.random(),
    mediaCopy: null,
    obsoleteKeys: [],
    invalidKey: null,
    evidenceKeys: [],
    trustedReportCount: 0,
    isRemoved: false,
    approvedKey: null,
    isArchived: false,
    expiresAt,
  };
}

/** Stores `postOwner` with `mediaCopy`. The copy that it replaces is obsolete, unless it was reported. */
function writePostOwner(
  transaction: Transaction,
  ownerRef: DocumentReference,
  postOwner: PostOwner,
  mediaCopy: MediaCopy | null,
): void {
  const oldCopy = postOwner.mediaCopy;
  const replacedKeys = oldCopy && oldCopy !== mediaCopy ? [oldCopy.mediaKey, oldCopy.thumbKey] : [];
  transaction.set(ownerRef, {
    ...postOwner,
    mediaCopy,
    obsoleteKeys: [...postOwner.obsoleteKeys, ...difference(replacedKeys, postOwner.evidenceKeys)],
    expiresAt: new Date(postOwner.expiresAt),
  });
}

function writeGlobeStatus(
  transaction: Transaction,
  momentSnapshot: DocumentSnapshot,
  globeStatus: GlobeStatus | undefined,
): void {
  if (momentSnapshot.get('globeStatus') !== globeStatus) {
    transaction.update(momentSnapshot.ref, {
      globeStatus: globeStatus ?? FieldValue.delete(),
      updatedAt: FieldValue.serverTimestamp(),
    });
  }
}

/**
 * Publishes, updates or withdraws the post of `momentId` in one transaction, from the stored
 * moment. Resolves with a `CopyRequest` when the media must be copied before publishing, and
 * otherwise with null.
 */
export function writePost(
  { clock, firestore }: Pick<Dependencies, 'clock' | 'firestore'>,
  momentId: string,
  { newCopy, invalidKey }: CopyResult = {},
): Promise<CopyRequest | null> {
  const { ownerId } = parseMomentId(momentId);
  const ownerRef = firestore.doc(`globePostOwners/${momentId}`);

  return firestore.runTransaction(async transaction => {
    const storedOwner = parseSnapshot(postOwnerSchema, await transaction.get(ownerRef));
    const userSnapshot = await transaction.get(firestore.doc(`users/${ownerId}`));
    const momentSnapshot = await transaction.get(firestore.doc(`moments/${momentId}`));
    const moment = parseSnapshot(postSourceSchema, momentSnapshot);

    if (!userSnapshot.exists || !moment || !isSharedToGlobe(moment, clock.now())) {
      if (storedOwner) {
        transaction.delete(firestore.doc(`globePosts/${storedOwner.postId}`));
        writePostOwner(transaction, ownerRef, storedOwner, null);
      }
      writeGlobeStatus(transaction, momentSnapshot, undefined);
      return null;
    }

    const postOwner = {
      ...(storedOwner ?? createPostOwner(ownerId, moment.sealAt)),
      ...(invalidKey && { invalidKey }),
      // `sealAt` changes when the moment is deleted and captured again in another time zone.
      expiresAt: moment.sealAt,
      isArchived: false,
    };
    const isBanned = userSnapshot.get('isGlobeBanned') === true;
    const { status, mediaCopy } = getPublication({ moment, postOwner, isBanned, newCopy });
    const postRef = firestore.doc(`globePosts/${postOwner.postId}`);
    if (mediaCopy) {
      const post = buildPost(moment, mediaCopy, postOwner.samplingKey);
      transaction.set(postRef, { ...post, expiresAt: new Date(post.expiresAt) });
    } else {
      transaction.delete(postRef);
    }
    writePostOwner(transaction, ownerRef, postOwner, mediaCopy);
    writeGlobeStatus(transaction, momentSnapshot, status === 'needs-copy' ? undefined : status);
    return status === 'needs-copy' ? { ...moment, postId: postOwner.postId } : null;
  });
}
