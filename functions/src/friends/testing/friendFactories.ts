import { readUser } from '../../core/documents';
import { consumeRateLimit, type RateLimit } from '../../core/rateLimits';
import { createUserDocuments } from '../../testing/factories';
import type { TestBackend } from '../../testing/testBackend';

/** Creates users with default fields and no auth user. */
export function createUsers(backend: TestBackend, ...userIds: string[]): Promise<void> {
  return createUserDocuments(backend, Object.fromEntries(userIds.map(userId => [userId, {}])));
}

/** Makes two users friends through the real callables. */
export async function createFriendship(
  backend: TestBackend,
  requesterId: string,
  addresseeId: string,
): Promise<void> {
  await backend.invokeCallable('sendFriendRequest', requesterId, { userId: addresseeId });
  await backend.invokeCallable('acceptFriendRequest', addresseeId, { userId: requesterId });
}

export async function setFriendCount(
  { firestore }: TestBackend,
  userId: string,
  friendCount: number,
): Promise<void> {
  const friendIds = Array.from({ length: friendCount }, (_, index) => `friend-${index}`);
  await firestore.doc(`users/${userId}`).update({ friendIds });
}

export async function readFriendIds({ firestore }: TestBackend, userId: string) {
  return (await readUser(firestore, userId))?.friendIds;
}

/** Returns the user's activity items in the order of their ids. */
export async function readActivity({ firestore }: TestBackend, userId: string) {
  const { docs } = await firestore.collection('activity').where('userId', '==', userId).get();
  return docs.map(snapshot => snapshot.data());
}

export function exhaustRateLimit(
  backend: TestBackend,
  limit: RateLimit,
  userId: string,
): Promise<void> {
  return consumeRateLimit(backend, limit, { userId }, limit.maxCount);
}
