import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { readMoment } from '../../core/documents';
import type { Dependencies } from '../../dependencies';
import { queryPostOwners } from '../postOwners';
import { writePost } from '../writePost';

export type ModerationDependencies = Pick<Dependencies, 'clock' | 'firestore' | 'mediaStore'>;

async function requirePostOwner(
  { firestore }: ModerationDependencies,
  postId: string,
): Promise<QueryDocumentSnapshot> {
  const [postOwner] = (await queryPostOwners(firestore, 'postId', postId).get()).docs;
  if (!postOwner) {
    throw new Error(`postId "${postId}" does not exist`);
  }
  return postOwner;
}

/** Withdraws the post `postId`. Its owner cannot publish again for the same local date. */
export async function removePost(
  dependencies: ModerationDependencies,
  postId: string,
): Promise<void> {
  const postOwner = await requirePostOwner(dependencies, postId);
  await postOwner.ref.update({ isRemoved: true });
  await writePost(dependencies, postOwner.id);
}

/**
 * Reverses the removal of `postId`, and exempts its current capture from removal by reports. The
 * trigger `syncGlobePost` publishes it if its owner still shares it.
 */
export async function restorePost(
  dependencies: ModerationDependencies,
  postId: string,
): Promise<void> {
  const postOwner = await requirePostOwner(dependencies, postId);
  if (postOwner.get('isArchived')) {
    throw new Error(`postId "${postId}" has expired`);
  }
  const moment = await readMoment(dependencies.firestore, postOwner.id);
  const approvedKey = moment?.mediaKey ?? null;
  await postOwner.ref.update({ isRemoved: false, trustedReportCount: 0, approvedKey });
  await writePost(dependencies, postOwner.id);
}

async function setGlobeBan(
  { firestore }: ModerationDependencies,
  userId: string,
  isGlobeBanned: boolean,
): Promise<void> {
  const userRef = firestore.collection('users').doc(userId);
  if (!(await userRef.get()).exists) {
    throw new Error(`userId "${userId}" does not exist`);
  }
  await userRef.update({ isGlobeBanned });
}

/** Withdraws the live posts of `userId` and refuses new ones. */
export async function banUser(dependencies: ModerationDependencies, userId: string): Promise<void> {
  await setGlobeBan(dependencies, userId, true);
  const postOwners = await queryPostOwners(dependencies.firestore, 'ownerId', userId).get();
  await Promise.all(postOwners.docs.map(postOwner => writePost(dependencies, postOwner.id)));
}

/** Clears `isGlobeBanned` of `userId`. It does not republish the posts that the ban withdrew. */
export function unbanUser(dependencies: ModerationDependencies, userId: string): Promise<void> {
  return setGlobeBan(dependencies, userId, false);
}
