import { randomUUID } from 'node:crypto';

import { injectConcurrentCall } from '../testing/concurrentCall';
import { expectRefusal, readCollection } from '../testing/inspection';
import { setUpGlobeBackend, STRANGER_IDS } from './testing/globeBackend';

const backend = setUpGlobeBackend();

it('records the reporter and the reason', async () => {
  const { post } = await backend.publishMoment();

  await backend.call('reportGlobePost', 'sven', { postId: post.id, reason: 'hate' });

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

it('keeps the post and its other reports when a reporter’s account is deleted', async () => {
  const { post } = await backend.publishMoment();
  await backend.reportPost(post, ['sven', 'tara']);

  await backend.call('deleteAccount', 'sven', { confirmation: 'DELETE' });
  await backend.runJob('runDeletionJobs');

  expect(await readCollection(backend, 'reports')).toMatchObject([{ reporterId: 'tara' }]);
  expect(await backend.listPosts()).toEqual([post]);
});

it('refuses an unknown post', async () => {
  await expectRefusal(backend.reportPost({ id: randomUUID() }, ['sven']), 'globe-post-gone');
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

  it('removes the media copy', async () => {
    await createRemovedMoment();

    await backend.runTriggers();

    expect(await backend.listGlobeKeys()).toEqual([]);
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
