import { createMoment, createUser } from '../testing/factories';
import {
  expectRefusal,
  listMediaKeys,
  readAllDocuments,
  readCollection,
  readDocument,
} from '../testing/inspection';
import { setUpTestBackend } from '../testing/testBackend';
import { deleteAccount as handleDeleteAccount } from './deleteAccount';
import { createGlobePost } from './testing/activeAccount';

const backend = setUpTestBackend();

const deleteAccount = (confirmation = 'DELETE') =>
  backend.invokeCallable('deleteAccount', 'ada', { confirmation });

beforeEach(() => createUser(backend, 'ada', { friendIds: ['ben'] }));

it.each(['', 'delete', 'DELETE ME'])('changes nothing for the confirmation "%s"', async text => {
  const documents = await readAllDocuments(backend);

  await expectRefusal(deleteAccount(text), 'confirmation-incorrect');

  expect(await readAllDocuments(backend)).toEqual(documents);
});

it('accepts a confirmation with a trailing space', async () => {
  await deleteAccount('DELETE ');

  expect(await readDocument(backend, 'users/ada')).toBeUndefined();
});

it('ends every session by deleting the auth user', async () => {
  await deleteAccount();

  await expect(backend.auth.getUser('ada')).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

it('deletes the profile before the job runs', async () => {
  await deleteAccount();

  expect(await readDocument(backend, 'profiles/ada')).toBeUndefined();
});

it('removes only this account from the friendIds of its friends', async () => {
  await createUser(backend, 'ben', { friendIds: ['ada', 'cleo'] });

  await deleteAccount();

  expect(await readDocument(backend, 'users/ben')).toMatchObject({ friendIds: ['cleo'] });
});

it('withdraws a globe post before the job runs, even while the media store stalls', async () => {
  const postPath = `globePosts/${await createGlobePost(backend, 'ada')}`;
  expect(await readDocument(backend, postPath)).toBeDefined();
  jest.spyOn(backend.mediaStore, 'remove').mockReturnValue(new Promise(() => {}));

  await deleteAccount();

  expect(await readDocument(backend, postPath)).toBeUndefined();
});

it('removes globe media when a second, concurrent call writes the job again', async () => {
  await createGlobePost(backend, 'ada');
  await deleteAccount();

  await handleDeleteAccount(backend, null, { userId: 'ada' });
  await backend.runJob('runDeletionJobs');

  expect(await listMediaKeys(backend)).toEqual([]);
});

it('deletes the auth user in the job when the first attempt fails', async () => {
  jest.spyOn(backend.auth, 'deleteUser').mockRejectedValueOnce(new Error('Unavailable'));
  await deleteAccount();

  await backend.runJob('runDeletionJobs');

  expect((await backend.auth.listUsers()).users).toEqual([]);
});

it('removes the account from tags before the job runs', async () => {
  const { id } = await createMoment(backend, { ownerId: 'ben', taggedUserIds: ['ada', 'cleo'] });

  await deleteAccount();

  expect(await readDocument(backend, `moments/${id}`)).toMatchObject({ taggedUserIds: ['cleo'] });
});

it.each(['friendships', 'activity'])(
  'removes its request from %s before the job runs',
  async name => {
    await createUser(backend, 'cleo');
    await backend.invokeCallable('sendFriendRequest', 'ada', { userId: 'cleo' });
    await backend.runTriggers();

    await deleteAccount();

    expect(await readCollection(backend, name)).toEqual([]);
  },
);

it('deletes the auth user of an account without a profile', async () => {
  await backend.firestore.doc('users/ada').delete();

  await deleteAccount();

  expect((await backend.auth.listUsers()).users).toEqual([]);
});
