import { expectRefusal, readCollection } from '../testing/inspection';
import { setUpTestBackend } from '../testing/testBackend';
import { createUsers } from './testing/friendFactories';

const backend = setUpTestBackend();

beforeEach(() => createUsers(backend, 'ada', 'ben'));

it('keeps one report for each reporter and user, with the latest reason', async () => {
  await backend.invokeCallable('reportUser', 'ada', { userId: 'ben', reason: 'spam' });
  await backend.invokeCallable('reportUser', 'ada', { userId: 'ben', reason: 'harassment' });

  expect(await readCollection(backend, 'reports')).toMatchObject([
    { kind: 'person', reporterId: 'ada', reportedUserId: 'ben', reason: 'harassment' },
  ]);
});

it('accepts a report about a user who has blocked the reporter', async () => {
  await backend.invokeCallable('blockUser', 'ben', { userId: 'ada' });

  await backend.invokeCallable('reportUser', 'ada', { userId: 'ben', reason: 'harassment' });

  expect(await readCollection(backend, 'reports')).toHaveLength(1);
});

it('refuses an unknown user', async () => {
  const call = backend.invokeCallable('reportUser', 'ada', { userId: 'nobody', reason: 'spam' });

  await expectRefusal(call, 'user-not-found');
});
