import { deleteDocuments } from '../core/paging';
import type { Dependencies } from '../dependencies';
import { EXPORT_KEY_PREFIX } from '../exports/exportKeys';
import { deleteFriendData } from '../friends/deleteFriendData';
import { deleteGlobeData } from '../globe/deleteGlobeData';
import { removeObjectsByPrefix } from '../media/removeObjects';
import { deleteAuthUser } from './deleteAuthUser';

/** The collections whose documents store their owner's id in `userId`. */
const OWNED_COLLECTION_NAMES = [
  'deviceTokens',
  'exportJobs',
  'handles',
  'mediaSweeps',
  'pushMessages',
  'rateLimits',
];

/** The media keys of a user start with `{prefix}{userId}/`. */
const OWNED_KEY_PREFIXES = ['avatars/', EXPORT_KEY_PREFIX, 'moments/'];

type DeletionStep = (dependencies: Dependencies, userId: string) => Promise<void>;

function deleteMoments({ firestore }: Dependencies, userId: string): Promise<void> {
  return deleteDocuments(firestore.collection('moments').where('ownerId', '==', userId));
}

async function deleteOwnedDocuments({ firestore }: Dependencies, userId: string): Promise<void> {
  for (const name of OWNED_COLLECTION_NAMES) {
    await deleteDocuments(firestore.collection(name).where('userId', '==', userId));
  }
}

async function removeOwnedMedia({ mediaStore }: Dependencies, userId: string): Promise<void> {
  for (const prefix of OWNED_KEY_PREFIXES) {
    await removeObjectsByPrefix(mediaStore, `${prefix}${userId}/`);
  }
}

/**
 * Each step is idempotent and queries its data by `userId` alone, so an interrupted job needs no
 * cursor: its next run repeats every step.
 */
export const DELETION_STEPS: readonly DeletionStep[] = [
  deleteAuthUser,
  deleteGlobeData,
  deleteMoments,
  deleteFriendData,
  deleteOwnedDocuments,
  removeOwnedMedia,
];
