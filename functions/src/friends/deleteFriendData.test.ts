import { storePushMessages } from '../push/testing/storePushMessages';
import { createDeviceToken, createMoment } from '../testing/factories';
import { readAllDocuments, readDocument } from '../testing/inspection';
import { setUpSharedFixture } from '../testing/sharedFixture';
import { setUpTestBackend } from '../testing/testBackend';
import { deleteFriendData } from './deleteFriendData';
import { createFriendship, createUsers, readFriendIds } from './testing/friendFactories';

const backend = setUpTestBackend();

setUpSharedFixture(backend, async () => {
  storePushMessages(backend);
  await createUsers(backend, 'quinn', 'ben', 'cleo', 'dora');
  await createDeviceToken(backend, 'ben');
  await createFriendship(backend, 'ben', 'quinn');
  await createFriendship(backend, 'ben', 'cleo');
  await createMoment(backend, {
    ownerId: 'ben',
    visibility: 'friends',
    taggedUserIds: ['quinn', 'cleo'],
  });
  await createMoment(backend, {
    ownerId: 'ben',
    localDate: '2027-03-01',
    untaggedUserIds: ['quinn'],
  });
  await createMoment(backend, { ownerId: 'quinn', visibility: 'friends', taggedUserIds: ['ben'] });
  await backend.invokeCallable('blockUser', 'dora', { userId: 'quinn' });
  await backend.invokeCallable('getOrCreateInvite', 'quinn', {});
  await backend.invokeCallable('getOrCreateInvite', 'dora', {});
  await backend.invokeCallable('removeFriend', 'dora', { userId: 'quinn' });
  await backend.invokeCallable('reportUser', 'dora', { userId: 'quinn', reason: 'spam' });
  await backend.invokeCallable('reportUser', 'quinn', { userId: 'dora', reason: 'spam' });
  await backend.invokeCallable('sendFriendRequest', 'quinn', { userId: 'cleo' });
  await backend.runTriggers();

  await deleteFriendData(backend, 'quinn');
});

it('keeps the user id only in documents that other deletion steps remove', async () => {
  const remainingPaths = Object.entries(await readAllDocuments(backend))
    .filter(entry => JSON.stringify(entry).includes('quinn'))
    .map(([path]) => path)
    .filter(path => !path.startsWith('rateLimits/'));

  expect(remainingPaths.sort()).toEqual([
    'handles/quinn',
    'moments/quinn_2027-03-05',
    'profiles/quinn',
    'users/quinn',
  ]);
});

it('keeps the friendships of other users', async () => {
  expect(await readFriendIds(backend, 'ben')).toEqual(['cleo']);
});

it('keeps the tags of other users', async () => {
  expect(await readDocument(backend, 'moments/ben_2027-03-05')).toMatchObject({
    taggedUserIds: ['cleo'],
  });
});
