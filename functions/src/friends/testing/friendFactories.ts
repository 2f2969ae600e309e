import { readUser } from '../../core/documents';
import { consumeRateLimit, type RateLimit } from '../../core/rateLimits';
import { createUser } from '../../testing/factories';
import type { TestBackend } from '../../testing/testBackend';

export async function createUsers(backend: TestBackend, ...userIds: string[]): Promise<void> {
  await Promise.all(userIds.map(userId => createUser(backend, userId)));
}

/** Makes two users friends through the real callables. */
export async function createFriendship(
  backend: TestBackend,
  requesterId: string,
  addresseeId: string,
): Promise<void> {
  await backend.call('sendFriendRequest', requesterId, { userId: addresseeId });
  await backend.call('acceptFriendRequest', addresseeId, { userId: requesterId });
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

export async function exhaustRateLimit(
  backend: TestBackend,
  limit: RateLimit,
  userId: string,
): Promise<void> {
  for (let callCount = 0; callCount < limit.maxCount; callCount++) {
    await consumeRateLimit(backend, limit, { userId });
  }
}
