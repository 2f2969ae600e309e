import type { Dependencies } from '../../dependencies';
import { queryPostOwners } from '../postOwners';
import { writePost } from '../writePost';

export type ModerationDependencies = Pick<Dependencies, 'clock' | 'firestore' | 'mediaStore'>;

/** Withdraws a post for the rest of its owner's day. */
export async function removePost(
  dependencies: ModerationDependencies,
  postId: string,
): Promise<void> {
  const [postOwner] = (await queryPostOwners(dependencies.firestore, 'postId', postId).get()).docs;
  if (!postOwner) {
    throw new Error(`No post has the id "${postId}"`);
  }
  await postOwner.ref.update({ isRemoved: true });
  await writePost(dependencies, postOwner.id);
}

async function setGlobeBan(
  { firestore }: ModerationDependencies,
  userId: string,
  isGlobeBanned: boolean,
): Promise<void> {
  const userRef = firestore.collection('users').doc(userId);
  if (!(await userRef.get()).exists) {
    throw new Error(`No user has the id "${userId}"`);
  }
  await userRef.update({ isGlobeBanned });
}

/** Withdraws the live posts of `userId` and refuses new ones. */
export async function banUser(dependencies: ModerationDependencies, userId: string): Promise<void> {
  await setGlobeBan(dependencies, userId, true);
  const postOwners = await queryPostOwners(dependencies.firestore, 'ownerId', userId).get();
  await Promise.all(postOwners.docs.map(postOwner => writePost(dependencies, postOwner.id)));
}

/** Applies from the user's next share; it publishes nothing by itself. */
export function unbanUser(dependencies: ModerationDependencies, userId: string): Promise<void> {
  return setGlobeBan(dependencies, userId, false);
}
