import { DAY_MS, getFriendshipId, MINUTE_MS } from '@fernday/domain';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { reconcileFriendship } from '../../functions/src/activity/friendshipActivity';
import { reconcileMoment } from '../../functions/src/activity/momentActivity';
import { createFriendship } from './friendships';
import { FRIENDS, REQUESTER, SAM } from './samplePeople';
import type { SeedBackend } from './seedBackend';

const RECENT_MOMENT_COUNT = 5;
const UNREAD_ITEM_COUNT = 4;

/**
 * Pairs of Sam's friends who are also friends of each other, so that one can tag both the other and
 * Sam.
 */
const MUTUAL_FRIEND_IDS = [
  ['jonas', 'priya'],
  ['maya', 'priya'],
] as const;

/** The tags of each owner's latest shared moments, newest first. */
const TAGS_BY_OWNER_ID: Record<string, string[][]> = {
  sam: [['maya', 'jonas'], [], [], ['priya']],
  jonas: [[], ['sam', 'priya']],
  priya: [['sam', 'maya']],
  aiko: [[], [], ['sam']],
};

/** Adds tags, and derives activity from the sample moments with the code that the triggers run. */
export async function seedFriends(backend: SeedBackend): Promise<void> {
  for (const [requesterId, addresseeId] of MUTUAL_FRIEND_IDS) {
    await createFriendship(backend, { id: requesterId }, { id: addresseeId });
  }
  for (const owner of [SAM, ...FRIENDS]) {
    await seedMomentActivity(backend, owner.id);
  }
  const nowMs = backend.clock.now().getTime();
  await reconcileFriendship(
    createFixedClockBackend(backend, nowMs - 2 * DAY_MS),
    getFriendshipId(SAM.id, 'tomas'),
  );
  await reconcileFriendship(
    createFixedClockBackend(backend, nowMs - MINUTE_MS),
    getFriendshipId(SAM.id, REQUESTER.id),
  );
  await Promise.all([SAM, ...FRIENDS].map(({ id }) => markEarlierActivityAsRead(backend, id)));
}

function createFixedClockBackend(backend: SeedBackend, timeMs: number): SeedBackend {
  return { ...backend, clock: { now: () => new Date(timeMs) } };
}

async function listSharedMoments(
  { firestore }: SeedBackend,
  ownerId: string,
): Promise<QueryDocumentSnapshot[]> {
  const { docs } = await firestore
    .collection('moments')
    .where('ownerId', '==', ownerId)
    .where('visibility', '==', 'friends')
    .orderBy('localDate', 'desc')
    .limit(RECENT_MOMENT_COUNT)
    .get();
  return docs;
}

async function seedMomentActivity(backend: SeedBackend, ownerId: string): Promise<void> {
  for (const [index, snapshot] of (await listSharedMoments(backend, ownerId)).entries()) {
    await snapshot.ref.update({ taggedUserIds: TAGS_BY_OWNER_ID[ownerId]?.[index] ?? [] });
    await reconcileMoment(
      createFixedClockBackend(backend, snapshot.get('capturedAt').toMillis()),
      snapshot.id,
    );
  }
}

async function markEarlierActivityAsRead(
  { clock, firestore }: SeedBackend,
  userId: string,
): Promise<void> {
  const { docs } = await firestore
    .collection('activity')
    .where('userId', '==', userId)
    .orderBy('createdAt', 'desc')
    .offset(UNREAD_ITEM_COUNT)
    .get();
  await Promise.all(docs.map(({ ref }) => ref.update({ readAt: clock.now() })));
}
