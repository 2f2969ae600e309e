import { DAY_MS, getInvitePageUrl, type Invite, MAX_FRIEND_COUNT } from '@fernday/domain';
import { inviteStrings } from '@fernday/strings';

import { expectRefusal, readCollection } from '../testing/inspection';
import { setUpTestBackend } from '../testing/testBackend';
import { INVITE_LIMIT, LOOKUP_LIMIT } from './friendRateLimits';
import {
  createUsers,
  exhaustRateLimit,
  readFriendIds,
  setFriendCount,
} from './testing/friendFactories';

const backend = setUpTestBackend();
let invite: Invite;

const acceptInvite = (userId: string, code = invite.code) =>
  backend.invokeCallable('acceptInvite', userId, { code });

beforeEach(async () => {
  await createUsers(backend, 'ada', 'ben', 'cleo');
  invite = await backend.invokeCallable('getOrCreateInvite', 'ada', {});
});

it('returns the same invite again', async () => {
  expect(await backend.invokeCallable('getOrCreateInvite', 'ada', {})).toEqual(invite);
});

it('gives each user a different code', async () => {
  const otherInvite = await backend.invokeCallable('getOrCreateInvite', 'ben', {});

  expect(otherInvite.code).not.toBe(invite.code);
});

it('creates a new invite when the current one is about to expire', async () => {
  backend.clock.setTime(invite.expiresAt - DAY_MS);

  const nextInvite = await backend.invokeCallable('getOrCreateInvite', 'ada', {});

  expect(nextInvite.expiresAt).toBe(backend.clock.now().getTime() + 7 * DAY_MS);
});

it('returns the inviter without starting a friendship', async () => {
  const inviter = await backend.invokeCallable('findInviter', 'ben', { code: invite.code });

  expect(inviter.userId).toBe('ada');
  expect(await readCollection(backend, 'friendships')).toEqual([]);
});

it('makes everyone who accepts it a friend of the inviter', async () => {
  await acceptInvite('ben');
  await acceptInvite('cleo');

  expect(await readFriendIds(backend, 'ada')).toEqual(['ben', 'cleo']);
});

it('accepts the whole shared message in place of the code', async () => {
  const url = getInvitePageUrl('https://example.test', invite.code);

  await acceptInvite('ben', inviteStrings.formatInviteMessage('Ada', url, invite.code));

  expect(await readFriendIds(backend, 'ben')).toEqual(['ada']);
});

it('treats a repeated accept as a success', async () => {
  await acceptInvite('ben');

  await expect(acceptInvite('ben')).resolves.toBeUndefined();
});

it('refuses an expired invite', async () => {
  backend.clock.setTime(invite.expiresAt);

  await expectRefusal(acceptInvite('ben'), 'invite-not-found');
});

it('refuses a revoked invite', async () => {
  await backend.invokeCallable('revokeInvites', 'ada', {});

  await expectRefusal(acceptInvite('ben'), 'invite-not-found');
});

it('keeps an invite when another user revokes theirs', async () => {
  await backend.invokeCallable('revokeInvites', 'cleo', {});

  await expect(acceptInvite('ben')).resolves.toBeUndefined();
});

it('refuses the inviter', () => expectRefusal(acceptInvite('ada'), 'user-is-self'));

it('refuses a blocked user with invite-not-found', async () => {
  await backend.invokeCallable('blockUser', 'ada', { userId: 'ben' });

  await expectRefusal(acceptInvite('ben'), 'invite-not-found');
});

it('is cancelled for everyone when the inviter blocks someone', async () => {
  await backend.invokeCallable('blockUser', 'ada', { userId: 'ben' });

  await expectRefusal(acceptInvite('cleo'), 'invite-not-found');
});

it('is kept when someone blocks the inviter', async () => {
  await backend.invokeCallable('blockUser', 'ben', { userId: 'ada' });

  await expect(acceptInvite('cleo')).resolves.toBeUndefined();
});

it('refuses a previously blocked user after the unblock', async () => {
  await acceptInvite('ben');
  await backend.invokeCallable('blockUser', 'ada', { userId: 'ben' });

  await backend.invokeCallable('unblockUser', 'ada', { userId: 'ben' });

  await expectRefusal(acceptInvite('ben'), 'invite-not-found');
});

describe('after the inviter removes a friend', () => {
  beforeEach(async () => {
    await acceptInvite('ben');
    await backend.invokeCallable('removeFriend', 'ada', { userId: 'ben' });
  });

  it('refuses the removed user', () => expectRefusal(acceptInvite('ben'), 'invite-not-found'));

  it('accepts other users', () => expect(acceptInvite('cleo')).resolves.toBeUndefined());

  it('lets the removed user accept an invite that is shared afterwards', async () => {
    const { code } = await backend.invokeCallable('getOrCreateInvite', 'ada', {});

    await acceptInvite('ben', code);

    expect(await readFriendIds(backend, 'ada')).toEqual(['ben']);
  });
});

it('keeps the inviter within the friend limit', async () => {
  await setFriendCount(backend, 'ada', MAX_FRIEND_COUNT);

  await expectRefusal(acceptInvite('ben'), 'other-friend-limit-reached');
});

it('is rate limited, so that codes cannot be guessed', async () => {
  await exhaustRateLimit(backend, LOOKUP_LIMIT, 'ben');

  await expectRefusal(acceptInvite('ben'), 'rate-limited');
});

it('limits the number of new invites', async () => {
  await exhaustRateLimit(backend, INVITE_LIMIT, 'ben');

  await expectRefusal(backend.invokeCallable('getOrCreateInvite', 'ben', {}), 'rate-limited');
});

it.each(['removeFriend', 'blockUser'] as const)(
  'is not changed by %s with an unknown userId',
  async name => {
    await expectRefusal(
      backend.invokeCallable(name, 'ada', { userId: 'nobody' }),
      'user-not-found',
    );

    expect(await readCollection(backend, 'invites')).toMatchObject([{ excludedUserIds: [] }]);
  },
);
