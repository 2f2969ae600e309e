import { ACTIVITY_PAGE_SIZE, getMomentMediaKeys, type Moment } from '@fernday/domain';
import { range } from 'es-toolkit/math';

import { getMediaQueryKey } from '@/lib/media/mediaCache';
import { createLiveQuery } from '@/lib/queries/liveQuery';
import { createTestServices, type TestServices } from '@/testing/createTestServices';
import { buildActivity } from '@/testing/fakeFriendServer';
import { flushPromises } from '@/testing/flushPromises';
import { TEST_USER_ID } from '@/testing/momentFactory';

import { openTestFriends } from './testing/openTestFriends';

const SEALED_DAY = { localDate: '2027-03-01' };
const SEALED_DAY_POST = buildActivity({ refId: 'ben_2027-03-01', createdAt: 1 });

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
});

/** Opens a phone that has downloaded both files of a moment of Ben's. */
async function openWithCachedMoment(fields: Partial<Moment> = {}) {
  const moment = services.server.seedMoment({ ownerId: 'ben', visibility: 'friends', ...fields });
  const friends = await openTestFriends(services);
  await friends.mediaCache.getPath(moment.mediaKey);
  await friends.mediaCache.getPath(moment.thumbKey);
  return { ...friends, moment };
}

async function countFiles(): Promise<number> {
  await flushPromises();
  return services.fileSystem.files.size;
}

it('removes the files of today’s moment when it turns private', async () => {
  const { moment } = await openWithCachedMoment();

  services.server.saveMoment({ ...moment, visibility: 'private' });

  expect(await countFiles()).toBe(0);
});

it('removes the files that a retake replaces', async () => {
  const { moment } = await openWithCachedMoment();

  services.server.saveMoment({ ...moment, ...getMomentMediaKeys({ ...moment, captureId: 'new' }) });

  expect(await countFiles()).toBe(0);
});

it('keeps the files after an edit of the note', async () => {
  const { moment } = await openWithCachedMoment();

  services.server.saveMoment({ ...moment, note: 'Sailing' });

  expect(await countFiles()).toBe(2);
});

describe('the files of a sealed moment', () => {
  it('are removed when the listener of its story reports the withdrawal', async () => {
    const { moment, moments } = await openWithCachedMoment(SEALED_DAY);
    moments.listenToStoryRange({ ownerId: 'ben', startDate: null, beforeDate: null });
    await flushPromises();

    services.server.saveMoment({ ...moment, visibility: 'private' });

    expect(await countFiles()).toBe(0);
  });

  it('are removed when a story page omits it, although the phone has not loaded it', async () => {
    const { moment, moments } = await openWithCachedMoment(SEALED_DAY);
    services.server.saveMoment({ ...moment, visibility: 'private' });

    await moments.loadStoryPage('ben', null);

    expect(await countFiles()).toBe(0);
  });

  it('are kept when a story page contains it', async () => {
    const { moments } = await openWithCachedMoment(SEALED_DAY);

    await moments.loadStoryPage('ben', null);

    expect(await countFiles()).toBe(2);
  });

  it('are removed when its activity item is deleted', async () => {
    services.friendServer.setState({ activity: [SEALED_DAY_POST] });
    await openWithCachedMoment(SEALED_DAY);

    services.friendServer.setState({ activity: [] });

    expect(await countFiles()).toBe(0);
  });

  it('are kept when its activity item moves to the next page', async () => {
    services.friendServer.setState({ activity: [SEALED_DAY_POST] });
    await openWithCachedMoment(SEALED_DAY);
    const newItems = range(ACTIVITY_PAGE_SIZE).map(index => buildActivity({ id: `new-${index}` }));

    services.friendServer.setState({ activity: [...newItems, SEALED_DAY_POST] });

    expect(await countFiles()).toBe(2);
  });
});

describe('leaving the app', () => {
  it('removes the files of a sealed moment', async () => {
    await openWithCachedMoment(SEALED_DAY);

    services.appState.setActive(false);

    expect(await countFiles()).toBe(0);
  });

  it.each([
    ['today’s moment', {}],
    ['the user’s own sealed moment', { ...SEALED_DAY, ownerId: TEST_USER_ID }],
  ])('keeps the files of %s', async (_title, fields) => {
    await openWithCachedMoment(fields);

    services.appState.setActive(false);

    expect(await countFiles()).toBe(2);
  });

  it('keeps the thumbnail of an activity item', async () => {
    const { moment } = await openWithCachedMoment(SEALED_DAY);
    services.friendServer.setState({ activity: [{ ...SEALED_DAY_POST, thumbnail: moment }] });
    await flushPromises();

    services.appState.setActive(false);

    expect(await countFiles()).toBe(1);
  });

  it('keeps a file that a mounted view shows', async () => {
    const { moment, queryClient } = await openWithCachedMoment(SEALED_DAY);
    createLiveQuery(queryClient, getMediaQueryKey(moment.mediaKey));

    services.appState.setActive(false);

    expect(await countFiles()).toBe(1);
  });
});
