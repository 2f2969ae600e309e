import { doc } from 'firebase/firestore/lite';

import { createUser } from '../../functions/src/testing/factories';
import { readDocument } from '../../functions/src/testing/inspection';
import { setUpTestBackend } from '../../functions/src/testing/testBackend';
import { setUpTestClients } from '../../functions/src/testing/testClients';
import { commitTransaction } from './firestoreRequests';

const backend = setUpTestBackend();
const { createClients, createOfflineClients } = setUpTestClients(backend);

it('commits a transaction whose document the server changed after the read', async () => {
  await createUser(backend, 'ada');
  const { firestoreLite } = createClients('ada');
  const userRef = doc(firestoreLite, 'users', 'ada');
  const writeConflictOnce = jest
    .fn()
    .mockImplementationOnce(() =>
      backend.firestore.doc('users/ada').update({ friendIds: ['ben'] }),
    );

  await commitTransaction(firestoreLite, async transaction => {
    await transaction.get(userRef);
    await writeConflictOnce();
    transaction.update(userRef, { reminderTime: '08:00' });
  });

  expect(await readDocument(backend, 'users/ada')).toMatchObject({
    friendIds: ['ben'],
    reminderTime: '08:00',
  });
});

it('rejects a transaction as unreachable while offline', async () => {
  const { firestoreLite } = createOfflineClients('ada');

  const commit = commitTransaction(firestoreLite, async transaction => {
    transaction.update(doc(firestoreLite, 'users', 'ada'), { reminderTime: '08:00' });
  });

  await expect(commit).rejects.toMatchObject({ reason: 'unreachable' });
});
