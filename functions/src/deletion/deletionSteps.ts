import { FieldValue } from 'firebase-admin/firestore';

import { deleteDocuments } from '../core/paging';
import type { Dependencies } from '../dependencies';
import { EXPORT_KEY_PREFIX } from '../exports/exportKeys';
import { deleteFriendData } from '../friends/deleteFriendData';
import { deleteGlobeData, listPostIds } from '../globe/deleteGlobeData';
import { getPostKeyPrefix } from '../globe/postOwners';
import { removeObjectsByPrefix } from '../media/removeObjects';
import { deleteAuthUser } from './deleteAuthUser';

/** The collections whose documents store their owner's id in `userId`. */
const OWNED_COLLECTION_NAMES = [
  'deviceTokens',
  'emailChanges',
  'exportJobs',
  'handles',
  'imports',
  'importSweeps',
  'mediaSweeps',
  'pushMessages',
  'rateLimits',
];

/** The media keys of a user start with `{prefix}{userId}/`. */
const OWNED_KEY_PREFIXES = ['avatars/', EXPORT_KEY_PREFIX, 'moments/'];

type DeletionStep = (dependencies: Dependencies, userId: string) => Promise<void>;

/** Copies the ids of the posts to the job first, because their media keys do not contain `userId`. */
export async function deletePosts({ firestore }: Dependencies, userId: string): Promise<void> {
  const postIds = await listPostIds(firestore, userId);
  if (postIds.length > 0) {
    await firestore
      .doc(`deletionJobs/${userId}`)
      .update({ postIds: FieldValue.arrayUnion(...postIds) });
    await deleteGlobeData(firestore, userId);
  }
}

function deleteMoments({ firestore }: Dependencies, userId: string): Promise<void> {
  return deleteDocuments(firestore.collection('moments').where('ownerId', '==', userId));
}

async function deleteOwnedDocuments({ firestore }: Dependencies, userId: string): Promise<void> {
  for (const name of OWNED_COLLECTION_NAMES) {
    await deleteDocuments(firestore.collection(name).where('userId', '==', userId));
  }
}

async function removeOwnedMedia(
  { firestore, mediaStore }: Dependencies,
  userId: string,
): Promise<void> {
  const job = await firestore.doc(`deletionJobs/${userId}`).get();
  const postIds: string[] = job.get('postIds') ?? [];
  const prefixes = [
    ...OWNED_KEY_PREFIXES.map(prefix => `${prefix}${userId}/`),
    ...postIds.map(getPostKeyPrefix),
  ];
  for (const prefix of prefixes) {
    await removeObjectsByPrefix(mediaStore, prefix);
  }
}

/**
 * Each step is idempotent and queries its data by `userId` alone, so an interrupted job needs no
 * cursor: its next run repeats every step. Only the last step uses the media store.
 */
export const DELETION_STEPS: readonly DeletionStep[] = [
  deleteAuthUser,
  deletePosts,
  deleteMoments,
  deleteFriendData,
  deleteOwnedDocuments,
  removeOwnedMedia,
];
