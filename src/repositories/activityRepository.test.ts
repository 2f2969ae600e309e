import { type Activity, ACTIVITY_PAGE_SIZE } from '@fernday/domain';

import { buildActivity } from '@/testing/fakeFriendServer';

import { toDocumentData } from '../../functions/src/testing/documentBuilders';
import { createUser } from '../../functions/src/testing/factories';
import { setUpTestBackend } from '../../functions/src/testing/testBackend';
import { setUpTestClients } from '../../functions/src/testing/testClients';
import { type ActivityRepository, createActivityRepository } from './activityRepository';
import { createRecordingObserver } from './testing/createRecordingObserver';

const backend = setUpTestBackend();
const { createClients } = setUpTestClients(backend);
let repository: ActivityRepository;

async function createItem(fields: Partial<Activity>): Promise<void> {
  const { id, ...item } = buildActivity(fields);
  await backend.firestore.doc(`activity/${id}`).set(toDocumentData(item));
}

beforeEach(async () => {
  await createUser(backend, 'ada');
  repository = createActivityRepository(createClients('ada'));
});

it('reports the user’s own items, newest first', async () => {
  await createItem({ id: 'older', createdAt: 1 });
  await createItem({ id: 'newer', createdAt: 2 });
  await createItem({ id: 'other', userId: 'ben' });
  const observer = createRecordingObserver<Activity[]>();

  const unsubscribe = repository.subscribeToActivity('ada', ACTIVITY_PAGE_SIZE, observer);

  expect(await observer.waitForValue().finally(unsubscribe)).toMatchObject([
    { id: 'newer' },
    { id: 'older' },
  ]);
});

it('pages items with the same time without skipping or repeating one', async () => {
  const expectedIds = Array.from({ length: ACTIVITY_PAGE_SIZE + 2 }, (_, index) => `item-${index}`);
  await Promise.all(expectedIds.map(id => createItem({ id })));

  const firstPage = await repository.listActivity('ada', null);
  const secondPage = await repository.listActivity('ada', firstPage.at(-1)!);

  expect([...firstPage, ...secondPage].map(item => item.id).sort()).toEqual(expectedIds.sort());
});

it('marks only the given items as read', async () => {
  await createItem({ id: 'older', createdAt: 1 });
  await createItem({ id: 'newer', createdAt: 2 });

  await repository.markAsRead(['older']);

  expect(await repository.listActivity('ada', null)).toMatchObject([
    { readAt: null },
    { readAt: expect.any(Number) },
  ]);
});

it('marks the remaining items as read when one has been deleted', async () => {
  await createItem({ id: 'remaining' });

  await repository.markAsRead(['deleted', 'remaining']);

  expect(await repository.listActivity('ada', null)).toMatchObject([
    { readAt: expect.any(Number) },
  ]);
});
