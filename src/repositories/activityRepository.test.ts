import { type Activity, ACTIVITY_PAGE_SIZE } from '@fernday/domain';

import { buildActivity } from '@/testing/fakeFriendServer';

import { toDocumentData } from '../../functions/src/testing/documentBuilders';
import { createUser } from '../../functions/src/testing/factories';
import { setUpTestBackend } from '../../functions/src/testing/testBackend';
import { setUpTestClients } from '../../functions/src/testing/testClients';
import {
  type ActivityRepository,
  createActivityRepository,
  type LatestActivity,
} from './activityRepository';
import { createRecordingObserver } from './testing/createRecordingObserver';

const backend = setUpTestBackend();
const { createClients } = setUpTestClients(backend);
let repository: ActivityRepository;

async function createItem(fields: Partial<Activity>): Promise<void> {
  const { id, ...item } = buildActivity(fields);
  await backend.firestore.doc(`activity/${id}`).set(toDocumentData(item));
}

async function createMalformedItem(createdAt: number): Promise<void> {
  await createItem({ id: 'malformed', createdAt });
  await backend.firestore.doc('activity/malformed').update({ kind: 'unknown-kind' });
}

function readLatestActivity(maxCount: number) {
  const observer = createRecordingObserver<LatestActivity>();
  const unsubscribe = repository.subscribeToActivity('ada', maxCount, observer);
  return observer.waitForValue().finally(unsubscribe);
}

beforeEach(async () => {
  await createUser(backend, 'ada');
  repository = createActivityRepository(createClients('ada'));
});

it('reports the user’s own items, newest first', async () => {
  await createItem({ id: 'older', createdAt: 1 });
  await createItem({ id: 'newer', createdAt: 2 });
  await createItem({ id: 'other', userId: 'ben' });

  expect(await readLatestActivity(ACTIVITY_PAGE_SIZE)).toMatchObject({
    items: [{ id: 'newer' }, { id: 'older' }],
    hasMore: false,
  });
});

it('reports that there are more items when one of the latest is malformed', async () => {
  await createItem({ id: 'older', createdAt: 1 });
  await createItem({ id: 'newer', createdAt: 2 });
  await createMalformedItem(3);

  expect(await readLatestActivity(2)).toMatchObject({ items: [{ id: 'newer' }], hasMore: true });
});

it('returns a full page although it skips a malformed item', async () => {
  const ids = Array.from({ length: ACTIVITY_PAGE_SIZE + 1 }, (_, index) => `item-${index}`);
  await Promise.all(ids.map(id => createItem({ id, createdAt: 1 })));
  await createMalformedItem(2);

  expect(await repository.listActivity('ada', null)).toHaveLength(ACTIVITY_PAGE_SIZE);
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

it('reports the latest tags although later posts exist', async () => {
  await createItem({ id: 'older-tag', kind: 'tagged', createdAt: 1 });
  await createItem({ id: 'tag', kind: 'tagged', createdAt: 2 });
  await createItem({ id: 'post', createdAt: 3 });
  const observer = createRecordingObserver<Activity[]>();

  const unsubscribe = repository.subscribeToTags('ada', 1, observer);

  expect(await observer.waitForValue().finally(unsubscribe)).toMatchObject([{ id: 'tag' }]);
});
