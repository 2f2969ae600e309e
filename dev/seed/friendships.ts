import { FieldValue } from 'firebase-admin/firestore';

import type { Account } from './accounts';
import type { SeedBackend } from './seedBackend';

/** Creates an accepted friendship or, with the status `pending`, a request to `addressee`. */
export async function createFriendship(
  { clock, firestore }: SeedBackend,
  requester: Account,
  addressee: Account,
  status: 'accepted' | 'pending' = 'accepted',
): Promise<void> {
  const userIds = [requester.id, addressee.id].sort();
  const batch = firestore.batch().set(firestore.doc(`friendships/${userIds.join('_')}`), {
    userIds,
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
