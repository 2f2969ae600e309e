import fc from 'fast-check';
import * as lite from 'firebase/firestore/lite';

import { createMoment, createUser } from '../../functions/src/testing/factories';
import { setUpTestBackend } from '../../functions/src/testing/testBackend';
import { setUpTestClients } from '../../functions/src/testing/testClients';
import { toExactTimestamp } from './momentDocuments';
import { createMomentRepository, type LatestUpdates } from './momentRepository';
import { createRecordingObserver } from './testing/createRecordingObserver';

const backend = setUpTestBackend();
const { createClients, createOfflineClients } = setUpTestClients(backend);

it('converts the milliseconds of any Firestore timestamp back to that timestamp', () => {
  const property = fc.property(fc.nat(2_100_000_000), fc.nat(999_999), (seconds, microseconds) => {
    const timestamp = new lite.Timestamp(seconds, microseconds * 1_000);

    return toExactTimestamp(lite, timestamp.toMillis()).isEqual(timestamp);
  });

  fc.assert(property, { seed: 1, numRuns: 10_000 });
});

it('skips a malformed document without ending the pages', async () => {
  await createUser(backend, 'ada');
  const { id } = await createMoment(backend, { ownerId: 'ada', localDate: '2025-01-02' });
  await createMoment(backend, { ownerId: 'ada', localDate: '2025-01-01' });
  await createMoment(backend, { ownerId: 'ada', localDate: '2025-01-03' });
  await backend.firestore.doc(`moments/${id}`).update({ mood: 'unheard-of' });

  const page = await createMomentRepository(createClients('ada')).listMoments(
    'ada',
    '2026-01-01',
    2,
  );

  expect(page).toMatchObject({
    moments: [{ localDate: '2025-01-03' }, { localDate: '2025-01-01' }],
    nextBeforeDate: '2025-01-01',
  });
});

it('counts a malformed document towards the limit of the latest updates', async () => {
  await createUser(backend, 'ada');
  const { id } = await createMoment(backend, { ownerId: 'ada', updatedAt: 2_000 });
  await backend.firestore.doc(`moments/${id}`).update({ mood: 'unheard-of' });
  const observer = createRecordingObserver<LatestUpdates>();

  const unsubscribe = createMomentRepository(createClients('ada')).subscribeToUpdates(
    { ownerId: 'ada', updatedAfter: 0, maxCount: 1 },
    observer,
  );

  expect(await observer.waitForValue().finally(unsubscribe)).toEqual({
    moments: [],
    completeAfter: 2_000,
  });
});

it('rejects a page as unreachable while offline', async () => {
  const clients = createOfflineClients('ada');

  const page = createMomentRepository(clients).listMoments('ada', '2026-01-01', 2);

  await expect(page).rejects.toMatchObject({ reason: 'unreachable' });
});
