import { HOUR_MS, MAX_FRIEND_COUNT } from '@fernday/domain';

import { injectConcurrentCall } from '../testing/concurrentCall';
import { expectRefusal, readCollection } from '../testing/inspection';
import { setUpTestBackend } from '../testing/testBackend';
import { REQUEST_LIMIT } from './friendRateLimits';
import {
  createFriendship,
  createUsers,
  exhaustRateLimit,
  readFriendIds,
  setFriendCount,
} from './testing/friendFactories';

const backend = setUpTestBackend();

const sendRequest = (callerId: string, userId: string) =>
  backend.invokeCallable('sendFriendRequest', callerId, { userId });
const acceptRequest = (callerId: string, userId: string) =>
  backend.invokeCallable('acceptFriendRequest', callerId, { userId });
const declineRequest = (callerId: string, userId: string) =>
  backend.invokeCallable('declineFriendRequest', callerId, { userId });
const cancelRequest = (callerId: string, userId: string) =>
  backend.invokeCallable('cancelFriendRequest', callerId, { userId });
const readFriendships = () => readCollection(backend, 'friendships');

beforeEach(() => createUsers(backend, 'ada', 'ben', 'cleo'));

describe('sendFriendRequest', () => {
  it('creates a pending request', async () => {
    expect(await sendRequest('ada', 'ben')).toEqual({ status: 'pending' });
    expect(await readFriendships()).toMatchObject([
      { requesterId: 'ada', addresseeId: 'ben', status: 'pending' },
    ]);
  });

  it('does not change friendIds while the request is pending', async () => {
    await sendRequest('ada', 'ben');

    expect(await readFriendIds(backend, 'ada')).toEqual([]);
  });

  it('merges a duplicate request', async () => {
    await sendRequest('ada', 'ben');
    const expectedFriendships = await readFriendships();
    backend.clock.advanceTime(HOUR_MS);

    await sendRequest('ada', 'ben');

    expect(await readFriendships()).toEqual(expectedFriendships);
  });

  it('accepts a pending request from the addressee', async () => {
    await sendRequest('ada', 'ben');

    expect(await sendRequest('ben', 'ada')).toEqual({ status: 'accepted' });
    expect(await readFriendIds(backend, 'ada')).toEqual(['ben']);
  });

  it('creates one friendship from concurrent requests in both directions', async () => {
    injectConcurrentCall(backend, () => sendRequest('ben', 'ada'));

    await sendRequest('ada', 'ben');

    expect(await readFriendships()).toMatchObject([{ status: 'accepted' }]);
  });

  it('creates a new request after a decline', async () => {
    await sendRequest('ada', 'ben');
    await declineRequest('ben', 'ada');

    await sendRequest('ada', 'ben');

    expect(await readFriendships()).toMatchObject([{ status: 'pending' }]);
  });

  it('refuses the caller’s own id', () => expectRefusal(sendRequest('ada', 'ada'), 'user-is-self'));

  it('refuses an unknown user', () =>
    expectRefusal(sendRequest('ada', 'nobody'), 'user-not-found'));

  it('refuses a friend', async () => {
    await createFriendship(backend, 'ada', 'ben');

    await expectRefusal(sendRequest('ada', 'ben'), 'already-friends');
  });

  it('is rate limited', async () => {
    await exhaustRateLimit(backend, REQUEST_LIMIT, 'ada');

    await expectRefusal(sendRequest('ada', 'ben'), 'rate-limited');
  });
});

describe('with a request from ada to ben', () => {
  beforeEach(() => sendRequest('ada', 'ben'));

  it('makes them friends of each other when ben accepts', async () => {
    await acceptRequest('ben', 'ada');

    expect(await readFriendIds(backend, 'ada')).toEqual(['ben']);
    expect(await readFriendIds(backend, 'ben')).toEqual(['ada']);
  });

  it('treats a repeated accept as a success', async () => {
    await acceptRequest('ben', 'ada');

    await expect(acceptRequest('ben', 'ada')).resolves.toBeUndefined();
  });

  it('does not let ada accept it', () =>
    expectRefusal(acceptRequest('ada', 'ben'), 'friend-request-not-found'));

  it('does not let a third user accept it', () =>
    expectRefusal(acceptRequest('cleo', 'ada'), 'friend-request-not-found'));

  it('does not let a third user decline or cancel it', async () => {
    await declineRequest('cleo', 'ada');
    await cancelRequest('cleo', 'ben');

    expect(await readFriendships()).toMatchObject([{ status: 'pending' }]);
  });

  it('cannot be accepted after ben declines', async () => {
    await declineRequest('ben', 'ada');

    await expectRefusal(acceptRequest('ben', 'ada'), 'friend-request-not-found');
  });

  it('cannot be accepted after ada cancels', async () => {
    await cancelRequest('ada', 'ben');

    await expectRefusal(acceptRequest('ben', 'ada'), 'friend-request-not-found');
  });

  it('refuses ben’s decline once the friendship has started', async () => {
    await acceptRequest('ben', 'ada');

    await expectRefusal(declineRequest('ben', 'ada'), 'already-friends');
  });

  it('refuses ada’s cancellation after ben accepts', async () => {
    await acceptRequest('ben', 'ada');

    await expectRefusal(cancelRequest('ada', 'ben'), 'already-friends');
  });
});

describe('the friend limit', () => {
  it.each([
    ['ada', 'own-friend-limit-reached'],
    ['ben', 'other-friend-limit-reached'],
  ] as const)('refuses ada’s request when %s is at the limit', async (userId, reason) => {
    await setFriendCount(backend, userId, MAX_FRIEND_COUNT);

    await expectRefusal(sendRequest('ada', 'ben'), reason);
  });

  it('admits one of two concurrent accepts by an addressee one below the limit', async () => {
    await sendRequest('ben', 'ada');
    await sendRequest('cleo', 'ada');
    await setFriendCount(backend, 'ada', MAX_FRIEND_COUNT - 1);
    injectConcurrentCall(backend, () => acceptRequest('ada', 'ben'));

    await expectRefusal(acceptRequest('ada', 'cleo'), 'own-friend-limit-reached');
    expect(await readFriendIds(backend, 'ada')).toHaveLength(MAX_FRIEND_COUNT);
  });

  it('admits one of two concurrent accepts of a requester one below the limit', async () => {
    await sendRequest('ada', 'ben');
    await sendRequest('ada', 'cleo');
    await setFriendCount(backend, 'ada', MAX_FRIEND_COUNT - 1);
    injectConcurrentCall(backend, () => acceptRequest('ben', 'ada'));

    await expectRefusal(acceptRequest('cleo', 'ada'), 'other-friend-limit-reached');
    expect(await readFriendIds(backend, 'ada')).toHaveLength(MAX_FRIEND_COUNT);
  });
});
