import {
  addLocalDays,
  HOUR_MS,
  MAX_FRIEND_COUNT,
  type Moment,
  STORY_PAGE_SIZE,
} from '@fernday/domain';
import { disableNetwork } from 'firebase/firestore';

import { createMoment, createUser } from '../../functions/src/testing/factories';
import { setUpTestBackend } from '../../functions/src/testing/testBackend';
import { setUpTestClients } from '../../functions/src/testing/testClients';
import type { FirebaseClients } from './firebaseClients';
import {
  createSharedMomentRepository,
  type SharedMomentRepository,
} from './sharedMomentRepository';
import { createRecordingObserver } from './testing/createRecordingObserver';

const backend = setUpTestBackend();
const { createClients } = setUpTestClients(backend);
const FRIEND_IDS = Array.from({ length: MAX_FRIEND_COUNT }, (_, index) => `friend-${index}`);

let clients: FirebaseClients;
let repository: SharedMomentRepository;
let unsubscribe: (() => void) | undefined;

function createDraft(ownerId: string, fields: Partial<Moment> = {}) {
  return createMoment(backend, {
    ownerId,
    visibility: 'friends',
    sealAt: Date.now() + HOUR_MS,
    ...fields,
  });
}

beforeEach(async () => {
  await createUser(backend, 'ada', { friendIds: FRIEND_IDS });
  clients = createClients('ada');
  repository = createSharedMomentRepository(clients);
});
afterEach(() => unsubscribe?.());

describe('today’s moments of 25 friends', () => {
  const EXPECTED_MOMENTS = [{ ownerId: 'friend-0' }, { ownerId: 'friend-24' }];

  beforeEach(async () => {
    await createDraft('friend-0');
    await createDraft('friend-1', { visibility: 'private' });
    await createDraft('friend-2', { sealAt: Date.now() - HOUR_MS });
    await createDraft('friend-24', { visibility: 'globe' });
    await createDraft('stranger', { visibility: 'globe' });
  });

  it('lists those that are shared and not sealed', async () => {
    expect(await repository.listTodayMoments(FRIEND_IDS, new Date())).toMatchObject(
      EXPECTED_MOMENTS,
    );
  });

  it('never omits a moment that changes from friends to globe', async () => {
    const observer = createRecordingObserver<Moment[]>();
    const onValue = jest.spyOn(observer, 'onValue');
    unsubscribe = repository.subscribeToTodayMoments(FRIEND_IDS, new Date(), observer);
    await observer.waitForValue();

    await createDraft('friend-0', { visibility: 'globe' });
    await observer.waitForValue(
      moments => moments.filter(moment => moment.visibility === 'globe').length === 2,
    );

    expect(new Set(onValue.mock.calls.map(([moments]) => moments.length))).toEqual(new Set([2]));
  });

  it('lists none without friends', async () => {
    expect(await repository.listTodayMoments([], new Date())).toEqual([]);
  });

  it('reports both visibilities in the first value of a subscription', async () => {
    const observer = createRecordingObserver<Moment[]>();

    unsubscribe = repository.subscribeToTodayMoments(FRIEND_IDS, new Date(), observer);

    expect(await observer.waitForValue()).toMatchObject(EXPECTED_MOMENTS);
  });

  it('reports an error, not an empty day, while offline', async () => {
    const observer = createRecordingObserver<Moment[]>();
    await disableNetwork(clients.firestore);

    unsubscribe = repository.subscribeToTodayMoments(FRIEND_IDS, new Date(), observer);

    expect(await observer.waitForError()).toMatchObject({ reason: 'unreachable' });
  });
});

describe('one moment', () => {
  async function followTaggedMoment() {
    const { id } = await createDraft('friend-0', { taggedUserIds: ['ada'] });
    const observer = createRecordingObserver<Moment>();
    unsubscribe = repository.subscribeToMoment(id, observer);
    await observer.waitForValue();
    return { id, observer };
  }

  it('reports the removal of the user’s tag', async () => {
    const { id, observer } = await followTaggedMoment();

    await repository.removeOwnTag(id);

    const moment = await observer.waitForValue(({ taggedUserIds }) => taggedUserIds.length === 0);
    expect(moment?.untaggedUserIds).toEqual(['ada']);
  });

  it('treats a malformed moment as not readable', async () => {
    const { id, observer } = await followTaggedMoment();

    await backend.firestore.doc(`moments/${id}`).update({ thumbHash: 'A' });

    expect(await observer.waitForError()).toMatchObject({ reason: 'permission-denied' });
  });

  it('fails when the moment turns private', async () => {
    const { id, observer } = await followTaggedMoment();

    await backend.firestore.doc(`moments/${id}`).update({ visibility: 'private' });

    expect(await observer.waitForError()).toMatchObject({ reason: 'permission-denied' });
  });
});

describe('a story', () => {
  const SHARED_DATES = Array.from({ length: STORY_PAGE_SIZE + 2 }, (_, index) =>
    addLocalDays('2025-06-01', -index),
  );

  async function listStoryDates(beforeDate: string | null): Promise<string[]> {
    const moments = await repository.listStoryMoments('friend-0', beforeDate);
    return moments.map(moment => moment.localDate);
  }

  beforeEach(() =>
    Promise.all(
      SHARED_DATES.map(localDate =>
        createMoment(backend, { ownerId: 'friend-0', localDate, visibility: 'friends' }),
      ),
    ),
  );

  it('is listed in pages, newest first and without private moments', async () => {
    await createMoment(backend, { ownerId: 'friend-0', localDate: '2025-06-02' });

    const firstPage = await listStoryDates(null);
    const secondPage = await listStoryDates(firstPage.at(-1)!);

    expect(firstPage).toEqual(SHARED_DATES.slice(0, STORY_PAGE_SIZE));
    expect(secondPage).toEqual(SHARED_DATES.slice(STORY_PAGE_SIZE));
  });

  it('reports a range without a sealed moment that turns private', async () => {
    const observer = createRecordingObserver<Moment[]>();
    const range = { ownerId: 'friend-0', startDate: '2025-05-30', beforeDate: '2025-06-01' };
    unsubscribe = repository.subscribeToStoryRange(range, observer);
    expect(await observer.waitForValue()).toHaveLength(2);

    await backend.firestore.doc('moments/friend-0_2025-05-31').update({ visibility: 'private' });

    expect(await observer.waitForValue(moments => moments.length < 2)).toMatchObject([
      { localDate: '2025-05-30' },
    ]);
  });

  it('has a full page although it skips a malformed moment', async () => {
    await backend.firestore.doc('moments/friend-0_2025-06-01').update({ thumbHash: 'A' });

    expect(await listStoryDates(null)).toEqual(SHARED_DATES.slice(1, STORY_PAGE_SIZE + 1));
  });
});

it('reports the shared moments of 25 friends that tag the user', async () => {
  await createDraft('friend-0', { taggedUserIds: ['ada'] });
  await createDraft('friend-1', { taggedUserIds: ['friend-0'] });
  await createDraft('friend-2', { taggedUserIds: ['ada'], visibility: 'private' });
  const observer = createRecordingObserver<Moment[]>();

  unsubscribe = repository.subscribeToTaggedMoments(
    { friendIds: FRIEND_IDS, taggedUserId: 'ada', maxCount: 10 },
    observer,
  );

  expect(await observer.waitForValue()).toMatchObject([{ ownerId: 'friend-0' }]);
});
