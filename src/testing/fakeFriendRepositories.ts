import {
  ACTIVITY_PAGE_SIZE,
  AppError,
  DAY_MS,
  type Moment,
  type Person,
  STORY_PAGE_SIZE,
  type User,
} from '@fernday/domain';

import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import type { NetworkMonitor } from '@/platform/network';
import type { Unsubscribe } from '@/platform/subscription';
import type { ActivityRepository } from '@/repositories/activityRepository';
import type { FriendRepository } from '@/repositories/friendRepository';
import type { PushRepository } from '@/repositories/pushRepository';
import type { SharedMomentRepository } from '@/repositories/sharedMomentRepository';
import type { Observer } from '@/repositories/snapshotObserver';

import { buildRequest, type FakeFriendServer } from './fakeFriendServer';
import { assertOnline } from './fakeNetwork';
import type { FakeServer } from './fakeServer';
import { TEST_USER_ID } from './momentFactory';

interface FakeBackend {
  friendServer: FakeFriendServer;
  network: NetworkMonitor;
  server: FakeServer;
  /** Changes the signed-in user's document, as the server would. */
  updateUser(getFields: (user: User) => Partial<User>): void;
}

export function createFakeFriendRepositories(backend: FakeBackend) {
  return {
    activity: createFakeActivityRepository(backend),
    friends: createFakeFriendRepository(backend),
    push: createFakePushRepository(backend),
    sharedMoments: createFakeSharedMomentRepository(backend),
  };
}

async function callServer<Result>({ network }: FakeBackend, handleCall: () => Result) {
  assertOnline(network);
  return handleCall();
}

function observeValue<Value>(
  backend: FakeBackend,
  readValue: () => Value,
  observer: Observer<Value>,
): Unsubscribe {
  const { friendServer, network, server } = backend;
  let isSubscribed = true;
  const reportValue = () =>
    callServer(backend, readValue).then(
      value => isSubscribed && observer.onValue(value),
      error => isSubscribed && observer.onError(error),
    );
  void reportValue();
  return combineUnsubscribes([
    ...[friendServer, network, server].map(source => source.subscribe(reportValue)),
    () => (isSubscribed = false),
  ]);
}

function createFakeFriendRepository(backend: FakeBackend): FriendRepository {
  const { friendServer, server, updateUser } = backend;
  let inviteCode = 'ABCDE12345';

  function getPerson(userId: string | undefined, reason: AppError['reason']): Person {
    const profile = userId && friendServer.getState().profiles[userId];
    if (!profile) {
      throw new AppError(reason, `The fake server has no profile for userId "${userId}"`);
    }
    return { userId, profile };
  }

  function getInviter(code: string): Person {
    return getPerson(friendServer.getState().inviterIdsByCode[code], 'invite-not-found');
  }

  function setRelationship(userId: string, relationship: 'friend' | 'blocked' | 'none') {
    const updateList = (userIds: string[], isIncluded: boolean) =>
      userIds.filter(id => id !== userId).concat(isIncluded ? [userId] : []);
    return callServer(backend, () => {
      updateUser(user => ({
        friendIds: updateList(user.friendIds, relationship === 'friend'),
        blockedUserIds: updateList(user.blockedUserIds, relationship === 'blocked'),
      }));
      friendServer.setState(({ activity, requests }) => ({
        activity: activity.filter(item => item.actorId !== userId),
        requests: requests.filter(item => ![item.requesterId, item.addresseeId].includes(userId)),
      }));
    });
  }

  return {
    getProfile: userId =>
      callServer(backend, () => friendServer.getState().profiles[userId] ?? null),
    isAccountDeleted: userId =>
      callServer(backend, () => !(userId in friendServer.getState().profiles)),
    findUser: handle => callServer(backend, () => getPerson(handle, 'user-not-found')),
    subscribeToRequests: (_userId, observer) =>
      observeValue(backend, () => friendServer.getState().requests, observer),
    sendRequest: userId =>
      callServer(backend, () => {
        const request = buildRequest(TEST_USER_ID, userId);
        friendServer.setState(({ requests }) => ({ requests: [request, ...requests] }));
        return { status: 'pending' as const };
      }),
    acceptRequest: userId => setRelationship(userId, 'friend'),
    declineRequest: userId => setRelationship(userId, 'none'),
    cancelRequest: userId => setRelationship(userId, 'none'),
    removeFriend: userId => setRelationship(userId, 'none'),
    blockUser: userId => setRelationship(userId, 'blocked'),
    unblockUser: userId => setRelationship(userId, 'none'),
    reportUser: () => callServer(backend, () => {}),
    getOrCreateInvite: () =>
      callServer(backend, () => ({
        code: inviteCode,
        expiresAt: server.clock.now().getTime() + 7 * DAY_MS,
      })),
    revokeInvites: () => callServer(backend, () => void (inviteCode = 'FGHJK67890')),
    findInviter: code => callServer(backend, () => getInviter(code)),
    acceptInvite: async code => setRelationship(getInviter(code).userId, 'friend'),
  };
}

function createFakeSharedMomentRepository(backend: FakeBackend): SharedMomentRepository {
  const { server } = backend;

  const listSharedMoments = (ownerIds: string[]) =>
    [...server.moments.values()].filter(
      moment => ownerIds.includes(moment.ownerId) && moment.visibility !== 'private',
    );
  const listTodayMoments = (friendIds: string[], now: Date) =>
    listSharedMoments(friendIds).filter(moment => moment.sealAt > now.getTime());

  function getSharedMoment(momentId: string): Moment {
    const moment = server.moments.get(momentId);
    if (!moment || moment.visibility === 'private') {
      throw new AppError('permission-denied', `moments/${momentId} is not readable`);
    }
    return moment;
  }

  return {
    listTodayMoments: (friendIds, now) =>
      callServer(backend, () => listTodayMoments(friendIds, now)),
    subscribeToTodayMoments: (friendIds, now, observer) =>
      observeValue(backend, () => listTodayMoments(friendIds, now), observer),
    subscribeToMoment: (momentId, observer) =>
      observeValue(backend, () => getSharedMoment(momentId), observer),
    listStoryMoments: (ownerId, beforeDate) =>
      callServer(backend, () =>
        listSharedMoments([ownerId])
          .filter(moment => beforeDate === null || moment.localDate < beforeDate)
          .sort((first, second) => second.localDate.localeCompare(first.localDate))
          .slice(0, STORY_PAGE_SIZE),
      ),
    removeOwnTag: momentId =>
      callServer(backend, () => {
        const moment = getSharedMoment(momentId);
        const taggedUserIds = moment.taggedUserIds.filter(id => id !== TEST_USER_ID);
        server.saveMoment({ ...moment, taggedUserIds, untaggedUserIds: [TEST_USER_ID] });
      }),
  };
}

function createFakeActivityRepository(backend: FakeBackend): ActivityRepository {
  const { friendServer, server } = backend;

  function getLatestActivity(maxCount: number) {
    const { activity } = friendServer.getState();
    return { items: activity.slice(0, maxCount), hasMore: activity.length >= maxCount };
  }

  function getPage(lastItemId?: string) {
    const { activity } = friendServer.getState();
    const startIndex = activity.findIndex(item => item.id === lastItemId) + 1;
    return activity.slice(startIndex, startIndex + ACTIVITY_PAGE_SIZE);
  }

  return {
    subscribeToActivity: (_userId, maxCount, observer) =>
      observeValue(backend, () => getLatestActivity(maxCount), observer),
    listActivity: (_userId, lastItem) => callServer(backend, () => getPage(lastItem?.id)),
    markAsRead: activityIds =>
      callServer(backend, () => {
        const readAt = server.clock.now().getTime();
        friendServer.setState(({ activity }) => ({
          activity: activity.map(item =>
            activityIds.includes(item.id) ? { ...item, readAt } : item,
          ),
        }));
      }),
  };
}

function createFakePushRepository(backend: FakeBackend): PushRepository {
  const { friendServer } = backend;
  const listOtherTokens = (token: string) =>
    friendServer.getState().deviceTokens.filter(otherToken => otherToken !== token);

  return {
    saveDeviceToken: ({ token }) =>
      callServer(backend, () =>
        friendServer.setState({ deviceTokens: [...listOtherTokens(token), token] }),
      ),
    removeDeviceToken: token =>
      callServer(backend, () => friendServer.setState({ deviceTokens: listOtherTokens(token) })),
    subscribeToMessages: (_device, startTime, observer) =>
      observeValue(
        backend,
        () =>
          friendServer.getState().pushMessages.filter(item => item.createdAt > startTime.getTime()),
        observer,
      ),
  };
}
