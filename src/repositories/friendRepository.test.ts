import type { Friendship } from '@fernday/domain';

import { readUser } from '../../functions/src/core/documents';
import { createFriendship, createUsers } from '../../functions/src/friends/testing/friendFactories';
import { readCollection } from '../../functions/src/testing/inspection';
import { setUpTestBackend } from '../../functions/src/testing/testBackend';
import { setUpTestClients } from '../../functions/src/testing/testClients';
import { createFriendRepository } from './friendRepository';
import { createRecordingObserver } from './testing/createRecordingObserver';

const backend = setUpTestBackend();
const { createClients, createOfflineClients } = setUpTestClients(backend);

const connectAs = (userId: string) => createFriendRepository(createClients(userId));
const readStatuses = async () =>
  (await readCollection(backend, 'friendships')).map(({ status }) => status);

beforeEach(() => createUsers(backend, 'ada', 'ben', 'cleo', 'dora'));

it('reads a profile by id', async () => {
  expect(await connectAs('ada').getProfile('ben')).toMatchObject({ handle: 'ben' });
});

it('reads null for a deleted account', async () => {
  expect(await connectAs('ada').getProfile('deleted')).toBeNull();
});

it('reports a missing profile as a deleted account', async () => {
  expect(await connectAs('ada').isAccountDeleted('deleted')).toBe(true);
});

describe('an account that has blocked the user', () => {
  beforeEach(() => connectAs('ben').blockUser('ada'));

  it('has a null profile', async () => {
    expect(await connectAs('ada').getProfile('ben')).toBeNull();
  });

  // True makes the phone erase that account's pending uploads.
  it('is not reported as deleted', async () => {
    expect(await connectAs('ada').isAccountDeleted('ben')).toBe(false);
  });
});

it('rejects instead of reporting a deletion while offline', async () => {
  const clients = createOfflineClients('ada');

  await expect(createFriendRepository(clients).isAccountDeleted('ben')).rejects.toMatchObject({
    reason: 'unreachable',
  });
});

it('rejects with the server’s reason', async () => {
  await expect(connectAs('ada').findUser('nobody')).rejects.toMatchObject({
    reason: 'user-not-found',
  });
});

it('reports pending requests in both directions, newest first', async () => {
  const ada = connectAs('ada');
  await createFriendship(backend, 'ada', 'dora');
  await ada.sendRequest('ben');
  backend.clock.advanceTime(1);
  await connectAs('cleo').sendRequest('ada');
  const observer = createRecordingObserver<Friendship[]>();

  const unsubscribe = ada.subscribeToRequests('ada', observer);

  expect(await observer.waitForValue().finally(unsubscribe)).toMatchObject([
    { requesterId: 'cleo' },
    { addresseeId: 'ben' },
  ]);
});

it.each([
  ['acceptRequest', 'ben', 'ada', ['accepted']],
  ['declineRequest', 'ben', 'ada', ['declined']],
  ['cancelRequest', 'ada', 'ben', []],
] as const)(
  '%s by %s answers ada’s request to ben',
  async (method, callerId, userId, expectedStatuses) => {
    await connectAs('ada').sendRequest('ben');

    await connectAs(callerId)[method](userId);

    expect(await readStatuses()).toEqual(expectedStatuses);
  },
);

it('removes a friend', async () => {
  await createFriendship(backend, 'ada', 'ben');

  await connectAs('ada').removeFriend('ben');

  expect(await readStatuses()).toEqual([]);
});

it('unblocks one of two blocked users', async () => {
  const ada = connectAs('ada');
  await ada.blockUser('ben');
  await ada.blockUser('cleo');

  await ada.unblockUser('ben');

  expect(await readUser(backend.firestore, 'ada')).toMatchObject({ blockedUserIds: ['cleo'] });
});

it('reports a user', async () => {
  await connectAs('ada').reportUser('ben', 'spam');

  expect(await readCollection(backend, 'reports')).toMatchObject([
    { reportedUserId: 'ben', reason: 'spam' },
  ]);
});

it('accepts an invite', async () => {
  const { code } = await connectAs('ada').getOrCreateInvite();

  await connectAs('ben').acceptInvite(code);

  expect(await readStatuses()).toEqual(['accepted']);
});

it('finds no inviter for a revoked invite', async () => {
  const { code } = await connectAs('ada').getOrCreateInvite();

  await connectAs('ada').revokeInvites();

  await expect(connectAs('ben').findInviter(code)).rejects.toMatchObject({
    reason: 'invite-not-found',
  });
});
