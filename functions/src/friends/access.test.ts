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
  /** Creates the relationship with the owner, through the real callables. */
  createRelationship?(): Promise<unknown>;
  readableVisibilities: Visibility[];
}

async function endFriendship(name: 'removeFriend' | 'blockUser', callerId: string, userId: string) {
  await createFriendship(backend, 'viewer', 'owner');
  await backend.invokeCallable(name, callerId, { userId });
}

const VIEWERS: Viewer[] = [
  { name: 'the owner', userId: 'owner', readableVisibilities: ['private', 'friends', 'globe'] },
  {
    name: 'a friend',
    userId: 'viewer',
    createRelationship: () => createFriendship(backend, 'viewer', 'owner'),
    readableVisibilities: ['friends', 'globe'],
  },
  {
    name: 'a pending requester',
    userId: 'viewer',
    createRelationship: () =>
      backend.invokeCallable('sendFriendRequest', 'viewer', { userId: 'owner' }),
    readableVisibilities: [],
  },
  {
    name: 'a pending addressee',
    userId: 'viewer',
    createRelationship: () =>
      backend.invokeCallable('sendFriendRequest', 'owner', { userId: 'viewer' }),
    readableVisibilities: [],
  },
  {
    name: 'a removed friend',
    userId: 'viewer',
    createRelationship: () => endFriendship('removeFriend', 'owner', 'viewer'),
    readableVisibilities: [],
  },
  {
    name: 'a friend who removed the owner',
    userId: 'viewer',
    createRelationship: () => endFriendship('removeFriend', 'viewer', 'owner'),
    readableVisibilities: [],
  },
  {
    name: 'a blocked friend',
    userId: 'viewer',
    createRelationship: () => endFriendship('blockUser', 'owner', 'viewer'),
    readableVisibilities: [],
  },
  {
    name: 'a friend who blocked the owner',
    userId: 'viewer',
    createRelationship: () => endFriendship('blockUser', 'viewer', 'owner'),
    readableVisibilities: [],
  },
  { name: 'a stranger', userId: 'viewer', readableVisibilities: [] },
  { name: 'a signed-out client', userId: null, readableVisibilities: [] },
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
      .invokeCallable('getMediaUrls', userId, { keys: [key], ttlMs: MEDIA_URL_TTL_MS })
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
describe.each(VIEWERS)('$name', ({ userId, createRelationship, readableVisibilities }) => {
  const cases = VISIBILITIES.map(visibility => ({
    visibility,
    isVisible: readableVisibilities.includes(visibility),
  }));

  it.each(cases)(
    'has access to a $visibility moment: $isVisible',
    async ({ visibility, isVisible }) => {
      await createUsers(backend, 'owner', 'viewer');
      const moment = await createMoment(backend, { ownerId: 'owner', visibility });
      await createRelationship?.();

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
