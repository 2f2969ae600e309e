import { expectRefusal, readCollection } from '../testing/inspection';
import { setUpTestBackend } from '../testing/testBackend';
import { createFriendship, createUsers, readFriendIds } from './testing/friendFactories';

const backend = setUpTestBackend();

const blockBen = () => backend.invokeCallable('blockUser', 'ada', { userId: 'ben' });
const sendRequest = (callerId: string, userId: string) =>
  backend.invokeCallable('sendFriendRequest', callerId, { userId });

beforeEach(() => createUsers(backend, 'ada', 'ben'));

it('removes the blocked user’s pending request', async () => {
  await sendRequest('ben', 'ada');

  await blockBen();

  expect(await readCollection(backend, 'friendships')).toEqual([]);
});

it('returns the same error to the blocked user as for an unknown userId', async () => {
  await blockBen();
  const expectedError = await sendRequest('ben', 'nobody').catch(error => error.toJSON());

  expect(await sendRequest('ben', 'ada').catch(error => error.toJSON())).toEqual(expectedError);
});

it('refuses the blocker’s own request with user-blocked', async () => {
  await blockBen();

  await expectRefusal(sendRequest('ada', 'ben'), 'user-blocked');
});

it('does not let the blocked user remove the block', async () => {
  await blockBen();

  await backend.invokeCallable('unblockUser', 'ben', { userId: 'ada' });

  await expectRefusal(sendRequest('ben', 'ada'), 'user-not-found');
});

it('allows requests again after an unblock', async () => {
  await blockBen();

  await backend.invokeCallable('unblockUser', 'ada', { userId: 'ben' });

  expect(await sendRequest('ben', 'ada')).toEqual({ status: 'pending' });
});

it('does not restore the friendship after an unblock', async () => {
  await createFriendship(backend, 'ada', 'ben');
  await blockBen();

  await backend.invokeCallable('unblockUser', 'ada', { userId: 'ben' });

  expect(await readFriendIds(backend, 'ben')).toEqual([]);
});
