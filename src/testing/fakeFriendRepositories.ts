import {
  ACTIVITY_PAGE_SIZE,
  AppError,
  DAY_MS,
  type Moment,
  type Person,
  STORY_PAGE_SIZE,
  type User,
} from '@fernday/domain';
import { difference } from 'es-toolkit/array';

import { combineUnsubscribes } from '@/lib/tasks/combineUnsubscribes';
import type { NetworkMonitor } from '@/platform/network';
import type { Unsubscribe } from '@/platform/subscription';
import type { ActivityRepository } from '@/repositories/activityRepository';
import type { FriendRepository } from '@/repositories/friendRepository';
import type { PushRepository } from '@/repositories/pushRepository';
import type { SharedMomentRepository, StoryRange } from '@/repositories/sharedMomentRepository';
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

/** Firestore bills one read for a query without results. */
function fetchDocuments<Document>(backend: FakeBackend, listDocuments: () => Document[]) {
  return callServer(backend, () => {
    const documents = listDocuments();
    backend.server.usage.documentReadCount += Math.max(documents.length, 1);
    return documents;
  });
}

/** `readValue` returns a document or a list of them. Each new or changed one counts as a read. */
function observeValue<Value>(
  backend: FakeBackend,
  readValue: () => Value,
  observer: Observer<Value>,
): Unsubscribe {
  const { friendServer, network, server } = backend;
  let isSubscribed = true;
  let previousDocuments: unknown[] | undefined;

  function readAndCountValue(): Value {
    const value = readValue();
    const documents: unknown[] = [value].flat();
    server.usage.documentReadCount += previousDocuments
      ? difference(documents, previousDocuments).length
      : Math.max(documents.length, 1);
    previousDocuments = documents;
    return value;
  }

  const reportValue = () =>
    callServer(backend, readAndCountValue).then(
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
      callServer(backend, () => {
        server.usage.documentReadCount += 1;
        return friendServer.getState().profiles[userId] ?? null;
      }),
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
    [...server.moments.values()]
      .filter(moment => ownerIds.includes(moment.ownerId) && moment.visibility !== 'private')
      .sort((first, second) => second.localDate.localeCompare(first.localDate));
  const listRangeMoments = ({ ownerId, startDate, beforeDate }: StoryRange) =>
    listSharedMoments([ownerId])
      .filter(moment => startDate === null || moment.localDate >= startDate)
      .filter(moment => beforeDate === null || moment.localDate < beforeDate);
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
      fetchDocuments(backend, () => listTodayMoments(friendIds, now)),
    subscribeToTodayMoments: (friendIds, now, observer) =>
      observeValue(backend, () => listTodayMoments(friendIds, now), observer),
    subscribeToMoment: (momentId, observer) =>
      observeValue(backend, () => getSharedMoment(momentId), observer),
    listStoryMoments: (ownerId, beforeDate) =>
      fetchDocuments(backend, () =>
        listRangeMoments({ ownerId, startDate: null, beforeDate }).slice(0, STORY_PAGE_SIZE),
      ),
    subscribeToStoryRange: (range, observer) =>
      observeValue(backend, () => listRangeMoments(range), observer),
    subscribeToTaggedMoments: ({ friendIds, taggedUserId, maxCount }, observer) =>
      observeValue(
        backend,
        () =>
          listSharedMoments(friendIds)
            .filter(moment => moment.taggedUserIds.includes(taggedUserId))
            .slice(0, maxCount),
        observer,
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

  const listItems = () => friendServer.getState().activity;

  function getPage(lastItemId?: string) {
    const { activity } = friendServer.getState();
    const startIndex = activity.findIndex(item => item.id === lastItemId) + 1;
    return activity.slice(startIndex, startIndex + ACTIVITY_PAGE_SIZE);
  }

  return {
    subscribeToActivity: (_userId, maxCount, { onValue, onError }) =>
      observeValue(backend, () => listItems().slice(0, maxCount), {
        onValue: items => onValue({ items, hasMore: items.length === maxCount }),
        onError,
      }),
    subscribeToTags: (_userId, maxCount, observer) =>
      observeValue(
        backend,
        () =>
          listItems()
            .filter(item => item.kind === 'tagged')
            .slice(0, maxCount),
        observer,
      ),
    listActivity: (_userId, lastItem) => fetchDocuments(backend, () => getPage(lastItem?.id)),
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
