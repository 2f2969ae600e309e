import { DAY_MS } from '@fernday/domain';

import {
  createFriendship,
  createUsers,
  readActivity,
  readFriendIds,
} from '../friends/testing/friendFactories';
import { createDeviceToken, createMoment } from '../testing/factories';
import { readAllDocuments, readCollection } from '../testing/inspection';
import { setUpSharedFixture } from '../testing/sharedFixture';
import { setUpTestBackend } from '../testing/testBackend';

const backend = setUpTestBackend();

type FriendshipCallable =
  `${'send' | 'accept' | 'decline' | 'cancel'}FriendRequest` | 'removeFriend';

async function createAccounts(): Promise<void> {
  await createUsers(backend, 'ada', 'ben', 'cleo');
  await Promise.all([createDeviceToken(backend, 'ada'), createDeviceToken(backend, 'ben')]);
}

describe('a request from ada to ben', () => {
  beforeEach(async () => {
    await createAccounts();
    await backend.invokeCallable('sendFriendRequest', 'ada', { userId: 'ben' });
    await backend.runTriggers();
  });

  it('appears in ben’s activity', async () => {
    expect(await readCollection(backend, 'activity')).toMatchObject([
      { userId: 'ben', actorId: 'ada', kind: 'request' },
    ]);
  });

  it('sends ben a push that opens the Friends tab', () => {
    expect(backend.pushSender.sentPushes).toMatchObject([
      {
        token: 'ben_phone',
        payload: { title: 'ada wants to be friends', url: 'fernday://friends' },
      },
    ]);
  });

  it('becomes an item for ada once accepted', async () => {
    await backend.invokeCallable('acceptFriendRequest', 'ben', { userId: 'ada' });
    await backend.runTriggers();

    expect(await readCollection(backend, 'activity')).toMatchObject([
      { userId: 'ada', actorId: 'ben', kind: 'accepted' },
    ]);
  });

  async function callAndRunTriggers(name: FriendshipCallable, callerId: string, userId: string) {
    await backend.invokeCallable(name, callerId, { userId });
    await backend.runTriggers();
  }

  it('sends no second push when it is cancelled and sent again', async () => {
    await callAndRunTriggers('cancelFriendRequest', 'ada', 'ben');

    await callAndRunTriggers('sendFriendRequest', 'ada', 'ben');

    expect(backend.pushSender.sentPushes).toHaveLength(1);
  });

  it.each([
    { dayCount: 29, expectedCount: 1 },
    { dayCount: 30, expectedCount: 2 },
  ])(
    'has $expectedCount pushes when repeated $dayCount days after a decline',
    async ({ dayCount, expectedCount }) => {
      backend.clock.advanceTime(10 * DAY_MS);
      await callAndRunTriggers('declineFriendRequest', 'ben', 'ada');
      backend.clock.advanceTime(dayCount * DAY_MS);

      await callAndRunTriggers('sendFriendRequest', 'ada', 'ben');

      expect(backend.pushSender.sentPushes).toHaveLength(expectedCount);
    },
  );

  it('notifies both again when they become friends a second time', async () => {
    await callAndRunTriggers('acceptFriendRequest', 'ben', 'ada');
    await callAndRunTriggers('removeFriend', 'ada', 'ben');

    await callAndRunTriggers('sendFriendRequest', 'ada', 'ben');
    await callAndRunTriggers('acceptFriendRequest', 'ben', 'ada');

    expect(backend.pushSender.sentPushes).toHaveLength(4);
  });

  it.each([
    ['declineFriendRequest', 'ben', 'ada'],
    ['cancelFriendRequest', 'ada', 'ben'],
  ] as const)('is deleted without another push after %s', async (name, callerId, userId) => {
    await backend.invokeCallable(name, callerId, { userId });
    await backend.runTriggers();

    expect(await readCollection(backend, 'activity')).toEqual([]);
    expect(backend.pushSender.sentPushes).toHaveLength(1);
  });
});

it('creates no item for a request whose sender was deleted before the trigger ran', async () => {
  await createAccounts();
  await backend.invokeCallable('sendFriendRequest', 'ada', { userId: 'ben' });
  await backend.firestore.doc('users/ada').delete();

  await backend.runTriggers();

  expect(await readActivity(backend, 'ben')).toEqual([]);
});

describe.each(['removeFriend', 'blockUser'] as const)('%s', callableName => {
  async function endFriendship() {
    await backend.invokeCallable(callableName, 'ada', { userId: 'ben' });
    return backend.runTriggers();
  }

  setUpSharedFixture(backend, async () => {
    await createAccounts();
    await createFriendship(backend, 'ada', 'ben');
    await createFriendship(backend, 'cleo', 'ada');
    await createMoment(backend, {
      ownerId: 'ada',
      visibility: 'friends',
      taggedUserIds: ['ben', 'cleo'],
    });
    await createMoment(backend, {
      ownerId: 'ben',
      localDate: '2027-03-04',
      visibility: 'friends',
      taggedUserIds: ['ada'],
    });
    await backend.runTriggers();
  });

  it('ends the friendship for both before any trigger runs', async () => {
    await backend.invokeCallable(callableName, 'ada', { userId: 'ben' });

    expect(await readFriendIds(backend, 'ada')).toEqual(['cleo']);
    expect(await readFriendIds(backend, 'ben')).toEqual([]);
  });

  it('removes the tags between the two and no others', async () => {
    await endFriendship();

    expect(await readCollection(backend, 'moments')).toMatchObject([
      { ownerId: 'ada', taggedUserIds: ['cleo'] },
      { ownerId: 'ben', taggedUserIds: [] },
    ]);
    expect(await readCollection(backend, 'tags')).toMatchObject([{ taggedUserId: 'cleo' }]);
  });

  it('removes the activity between the two and no other', async () => {
    await endFriendship();

    expect(await readCollection(backend, 'activity')).toMatchObject(
      ['accepted', 'posted', 'tagged'].map(kind => ({ userId: 'cleo', kind })),
    );
  });

  it('sends no push', async () => {
    await endFriendship();

    expect(backend.pushSender.sentPushes).toEqual([]);
  });

  it('does not change a new friendship when the earlier events are redelivered', async () => {
    const changes = await endFriendship();
    await backend.invokeCallable('unblockUser', 'ada', { userId: 'ben' });
    await createFriendship(backend, 'ada', 'ben');
    await backend.invokeCallable('setTags', 'ada', {
      localDate: '2027-03-05',
      taggedUserIds: ['ben'],
    });
    await backend.runTriggers();
    const expectedDocuments = await readAllDocuments(backend);

    await backend.deliverChanges(changes.reverse());

    expect(await readAllDocuments(backend)).toEqual(expectedDocuments);
  });
});
