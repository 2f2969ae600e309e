import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@fernday/domain';

import { createUsers } from '../friends/testing/friendFactories';
import { injectConcurrentCall } from '../testing/concurrentCall';
import { expectRefusal, readCollection } from '../testing/inspection';
import { OWNER_ID, setUpGlobeBackend, STRANGER_IDS } from './testing/globeBackend';

const backend = setUpGlobeBackend();

beforeEach(() => backend.addStrangerHistory());

it('records the reporter and the reason', async () => {
  const { post } = await backend.publishMoment();

  await backend.invokeCallable('reportGlobePost', 'sven', { postId: post.id, reason: 'hate' });

  expect(await readCollection(backend, 'reports')).toMatchObject([
    { kind: 'globe-post', reporterId: 'sven', globePostId: post.id, reason: 'hate' },
  ]);
});

it('counts repeated reports by one user once', async () => {
  const { post } = await backend.publishMoment();

  await backend.reportPost(post, ['sven', 'sven', 'tara', 'tara']);

  expect(await backend.listPosts()).toEqual([post]);
});

it('keeps the post id when the moment is shared again, so it stays hidden for a reporter', async () => {
  const { moment, post } = await backend.publishMoment();
  await backend.updateMoment(moment, { visibility: 'friends' });
  await backend.runTriggers();

  await backend.updateMoment(moment, { visibility: 'globe' });
  await backend.runTriggers();

  expect(await backend.listPosts()).toMatchObject([{ id: post.id }]);
});

it('counts three concurrent reports', async () => {
  const { post } = await backend.publishMoment();
  injectConcurrentCall(backend, () => backend.reportPost(post, ['tara', 'uma']));

  await backend.reportPost(post, ['sven']);

  expect(await backend.listPosts()).toEqual([]);
});

it('accepts reports of a day that is captured again after its reported post expired', async () => {
  const { moment, post } = await backend.publishMoment();
  await backend.reportPost(post, ['sven']);
  await backend.deleteMoment(moment);
  await backend.runTriggers();
  backend.clock.setTime(moment.sealAt);
  await backend.runJob('expireGlobePosts');
  const { post: secondPost } = await backend.publishMoment({ timeZone: 'America/New_York' });

  await backend.reportPost(secondPost, STRANGER_IDS);

  expect(await backend.listPosts()).toEqual([]);
});

it('keeps a report without its reporter when their account is deleted', async () => {
  const { post } = await backend.publishMoment();
  await backend.reportPost(post, ['sven']);

  await backend.invokeCallable('deleteAccount', 'sven', { confirmation: 'DELETE' });
  await backend.runJob('runDeletionJobs');

  expect(await readCollection(backend, 'reports')).toMatchObject([
    { reporterId: null, globePostId: post.id, reason: 'spam' },
  ]);
});

it('refuses an unknown post', async () => {
  await expectRefusal(backend.reportPost({ id: randomUUID() }, ['sven']), 'globe-post-gone');
});

it('refuses the owner’s report of their own post', async () => {
  const { post } = await backend.publishMoment();

  await expectRefusal(backend.reportPost(post, [OWNER_ID]), 'globe-post-is-own');
});

it.each([
  ['are under seven days old', () => backend.addStrangerHistory({ ageMs: 7 * DAY_MS - 1 })],
  [
    'include one with two sealed moments',
    () => backend.firestore.doc('moments/sven_2027-03-03').update({ state: 'draft' }),
  ],
  [
    'include one whose third moment is imported',
    () => backend.firestore.doc('moments/sven_2027-03-03').update({ importedFrom: 'photos' }),
  ],
  [
    'include a banned one',
    () => backend.firestore.doc('users/sven').update({ isGlobeBanned: true }),
  ],
  [
    'include one that the owner blocked',
    () => backend.invokeCallable('blockUser', OWNER_ID, { userId: 'sven' }),
  ],
])('stores the reports but keeps the post when the accounts %s', async (_name, changeAccounts) => {
  await changeAccounts();
  const { post } = await backend.publishMoment();

  await backend.reportPost(post, STRANGER_IDS);

  expect(await readCollection(backend, 'reports')).toHaveLength(3);
  expect(await backend.listPosts()).toEqual([post]);
});

it('counts only five reports of an account a day towards removal', async () => {
  const ownerIds = ['ana', 'bea', 'cal', 'dan', 'eda', 'flo'];
  await createUsers(backend, ...ownerIds);

  for (const ownerId of ownerIds) {
    const { post } = await backend.publishMoment({ ownerId });
    await backend.reportPost(post, STRANGER_IDS);
  }

  expect(await backend.listPosts()).toHaveLength(1);
});

describe('after three different reporters', () => {
  async function createRemovedMoment() {
    const { moment, post } = await backend.publishMoment();
    await backend.reportPost(post, STRANGER_IDS);
    return moment;
  }

  it('withdraws the post with globeStatus removed before any trigger runs', async () => {
    const moment = await createRemovedMoment();

    expect(await backend.listPosts()).toEqual([]);
    expect(await backend.readMoment(moment)).toMatchObject({ globeStatus: 'removed' });
  });

  it('signs no URL for the media copy', async () => {
    const { post } = await backend.publishMoment();

    await backend.reportPost(post, STRANGER_IDS);

    expect(await backend.getStrangerUrls(post)).toEqual([null, null]);
  });

  it('does not publish again when visibility is toggled', async () => {
    const moment = await createRemovedMoment();

    for (const visibility of ['private', 'globe'] as const) {
      await backend.updateMoment(moment, { visibility });
      await backend.runTriggers();
    }

    expect(await backend.listPosts()).toEqual([]);
    expect(await backend.readMoment(moment)).toMatchObject({ globeStatus: 'removed' });
  });

  it('does not publish a moment that is deleted and created again that day', async () => {
    await backend.deleteMoment(await createRemovedMoment());
    await backend.runTriggers();

    await backend.createGlobeMoment();
    await backend.runTriggers();

    expect(await backend.listPosts()).toEqual([]);
  });

  it('publishes the owner’s moment of the next day', async () => {
    backend.clock.setTime((await createRemovedMoment()).sealAt);

    await backend.createGlobeMoment();
    await backend.runTriggers();

    expect(await backend.listPosts()).toHaveLength(1);
  });
});
