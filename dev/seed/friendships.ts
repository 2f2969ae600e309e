import { getFriendshipId } from '@fernday/domain';
import { FieldValue } from 'firebase-admin/firestore';

import type { Account } from './accounts';
import type { SeedBackend } from './seedBackend';

/** Creates an accepted friendship or, with the status `pending`, a request to `addressee`. */
export async function createFriendship(
  { clock, firestore }: SeedBackend,
  requester: Pick<Account, 'id'>,
  addressee: Pick<Account, 'id'>,
  status: 'accepted' | 'pending' = 'accepted',
): Promise<void> {
  const friendshipId = getFriendshipId(requester.id, addressee.id);
  const batch = firestore.batch().set(firestore.doc(`friendships/${friendshipId}`), {
    userIds: [requester.id, addressee.id].sort(),
    requesterId: requester.id,
    addresseeId: addressee.id,
    status,
    createdAt: clock.now(),
  });

  if (status === 'accepted') {
    const users = firestore.collection('users');
    batch.update(users.doc(requester.id), { friendIds: FieldValue.arrayUnion(addressee.id) });
    batch.update(users.doc(addressee.id), { friendIds: FieldValue.arrayUnion(requester.id) });
  }
  await batch.commit();
}
