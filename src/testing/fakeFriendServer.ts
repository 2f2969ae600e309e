import type { Activity, Friendship, Profile } from '@fernday/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PushMessage } from '@/repositories/pushRepository';

import { TEST_TIME, TEST_USER_ID } from './momentFactory';

/** The server's documents that concern the signed-in user. Lists are newest first. */
interface FriendDocuments {
  activity: Activity[];
  deviceTokens: string[];
  inviterIdsByCode: Record<string, string>;
  profiles: Record<string, Profile>;
  pushMessages: PushMessage[];
  requests: Friendship[];
}

/** Tests change it with `setState`, which the fake repositories report to their subscribers. */
export type FakeFriendServer = StoreApi<FriendDocuments>;

export function createFakeFriendServer(): FakeFriendServer {
  return createStore<FriendDocuments>(() => ({
    activity: [],
    deviceTokens: [],
    inviterIdsByCode: {},
    profiles: buildProfiles([TEST_USER_ID, 'ben', 'cleo', 'dev']),
    pushMessages: [],
    requests: [],
  }));
}

/** The user `ben` gets the name "Ben" and the handle `ben`. */
export function buildProfiles(userIds: string[]): Record<string, Profile> {
  const buildProfile = (userId: string): Profile => ({
    handle: userId,
    displayName: userId.charAt(0).toUpperCase() + userId.slice(1),
    avatarKind: 'character',
    avatarValue: 'fox',
  });
  return Object.fromEntries(userIds.map(userId => [userId, buildProfile(userId)]));
}

export function buildRequest(requesterId: string, addresseeId: string): Friendship {
  return { requesterId, addresseeId, status: 'pending', createdAt: Date.parse(TEST_TIME) };
}

/** Builds an unread item of kind `posted` with `actorId` "ben". */
export function buildActivity(overrides: Partial<Activity> = {}): Activity {
  return {
    id: 'item',
    userId: TEST_USER_ID,
    actorId: 'ben',
    kind: 'posted',
    refId: 'ben_2027-03-05',
    thumbnail: null,
    readAt: null,
    createdAt: Date.parse(TEST_TIME),
    ...overrides,
  };
}

export function setDisplayName(
  { friendServer }: { friendServer: FakeFriendServer },
  userId: string,
  displayName: string,
): void {
  friendServer.setState(({ profiles }) => ({
    profiles: { ...profiles, [userId]: { ...profiles[userId]!, displayName } },
  }));
}
