import { expectRefusal } from '../testing/inspection';
import { setUpTestBackend } from '../testing/testBackend';
import { LOOKUP_LIMIT } from './friendRateLimits';
import { createUsers, exhaustRateLimit } from './testing/friendFactories';

const backend = setUpTestBackend();

beforeEach(() => createUsers(backend, 'ada', 'ben'));

it('returns the public profile and nothing else', async () => {
  expect(await backend.invokeCallable('findUser', 'ada', { handle: 'ben' })).toEqual({
    userId: 'ben',
    profile: { handle: 'ben', displayName: 'ben', avatarKind: 'character', avatarValue: 'bear' },
  });
});

it('normalizes whitespace, case and a leading @ in the handle', async () => {
  const person = await backend.invokeCallable('findUser', 'ada', { handle: ' @Ben ' });

  expect(person.userId).toBe('ben');
});

it('refuses an unknown handle', async () => {
  await expectRefusal(
    backend.invokeCallable('findUser', 'ada', { handle: 'nobody' }),
    'user-not-found',
  );
});

it('treats a user who blocked the caller as unknown', async () => {
  await backend.invokeCallable('blockUser', 'ben', { userId: 'ada' });

  await expectRefusal(
    backend.invokeCallable('findUser', 'ada', { handle: 'ben' }),
    'user-not-found',
  );
});

it('treats a deleted account as unknown while its handle is still reserved', async () => {
  await backend.firestore.doc('users/ben').delete();

  await expectRefusal(
    backend.invokeCallable('findUser', 'ada', { handle: 'ben' }),
    'user-not-found',
  );
});

it('is rate limited', async () => {
  await exhaustRateLimit(backend, LOOKUP_LIMIT, 'ada');

  await expectRefusal(backend.invokeCallable('findUser', 'ada', { handle: 'ben' }), 'rate-limited');
});
