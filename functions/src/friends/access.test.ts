import { MEDIA_URL_TTL_MS, type Moment, VISIBILITIES, type Visibility } from '@fernday/domain';
import { type QueryConstraint, where } from 'firebase/firestore/lite';

import { createMoment } from '../testing/factories';
import { readRules } from '../testing/readRules';
import { createRulesClient } from '../testing/rulesClient';
import { setUpTestBackend } from '../testing/testBackend';
import { createFriendship, createUsers } from './testing/friendFactories';

const backend = setUpTestBackend();

interface Viewer {
  name: string;
  userId: string | null;
  /** Brings about the relationship with the owner, through the real callables. */
  setUp?(): Promise<unknown>;
  visibilities: Visibility[];
}

async function endFriendship(name: 'removeFriend' | 'blockUser', callerId: string, userId: string) {
  await createFriendship(backend, 'viewer', 'owner');
  await backend.call(name, callerId, { userId });
}

const VIEWERS: Viewer[] = [
  { name: 'the owner', userId: 'owner', visibilities: ['private', 'friends', 'globe'] },
  {
    name: 'a friend',
    userId: 'viewer',
    setUp: () => createFriendship(backend, 'viewer', 'owner'),
    visibilities: ['friends', 'globe'],
  },
  {
    name: 'a pending requester',
    userId: 'viewer',
    setUp: () => backend.call('sendFriendRequest', 'viewer', { userId: 'owner' }),
    visibilities: [],
  },
  {
    name: 'a pending addressee',
    userId: 'viewer',
    setUp: () => backend.call('sendFriendRequest', 'owner', { userId: 'viewer' }),
    visibilities: [],
  },
  {
    name: 'a removed friend',
    userId: 'viewer',
    setUp: () => endFriendship('removeFriend', 'owner', 'viewer'),
    visibilities: [],
  },
  {
    name: 'a friend who removed the owner',
    userId: 'viewer',
    setUp: () => endFriendship('removeFriend', 'viewer', 'owner'),
    visibilities: [],
  },
  {
    name: 'a blocked friend',
    userId: 'viewer',
    setUp: () => endFriendship('blockUser', 'owner', 'viewer'),
    visibilities: [],
  },
  {
    name: 'a friend who blocked the owner',
    userId: 'viewer',
    setUp: () => endFriendship('blockUser', 'viewer', 'owner'),
    visibilities: [],
  },
  { name: 'a stranger', userId: 'viewer', visibilities: [] },
  { name: 'a signed-out client', userId: null, visibilities: [] },
];

/** Only a refusal counts as no access. Any other error fails the test. */
function catchRefusal(error: { code?: string }): false {
  expect(['permission-denied', 'unauthenticated']).toContain(error.code);
  return false;
}

async function checkAccess(userId: string | null, moment: Moment & { id: string }) {
  const client = createRulesClient(
    backend.projectId,
    userId === null ? undefined : { sub: userId },
  );
  const ownerFilter = where('ownerId', 'in', [moment.ownerId]);
  const canQuery = (...filters: QueryConstraint[]) =>
    client.list('moments', ...filters).then(result => !result.empty, catchRefusal);
  const canSignUrl = (key: string) =>
    backend
      .call('getMediaUrls', userId, { keys: [key], ttlMs: MEDIA_URL_TTL_MS })
      .then(({ urls }) => urls[0] !== null, catchRefusal);

  return {
    document: await client
      .get(`moments/${moment.id}`)
      .then(result => result.exists(), catchRefusal),
    query: await canQuery(ownerFilter, where('visibility', '==', moment.visibility)),
    unfilteredQuery: await canQuery(ownerFilter),
    media: await canSignUrl(moment.mediaKey),
    thumbnail: await canSignUrl(moment.thumbKey),
  };
}

beforeAll(() => backend.loadRules(readRules()));

// No trigger runs in this file, so access must not depend on one.
describe.each(VIEWERS)('$name', ({ userId, setUp, visibilities }) => {
  const cases = VISIBILITIES.map(visibility => ({
    visibility,
    isVisible: visibilities.includes(visibility),
  }));

  it.each(cases)(
    'has access to a $visibility moment: $isVisible',
    async ({ visibility, isVisible }) => {
      await createUsers(backend, 'owner', 'viewer');
      const moment = await createMoment(backend, { ownerId: 'owner', visibility });
      await setUp?.();

      expect(await checkAccess(userId, moment)).toEqual({
        document: isVisible,
        query: isVisible,
        unfilteredQuery: userId === 'owner',
        media: isVisible,
        thumbnail: isVisible,
      });
    },
  );
});
