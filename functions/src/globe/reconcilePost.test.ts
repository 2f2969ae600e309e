import { MAX_MEDIA_BYTES } from '@fernday/domain';
import sharp from 'sharp';

import { readCollection } from '../testing/inspection';
import { setUpGlobeBackend } from './testing/globeBackend';
import { createTaggedPhoto, createVideo, TAGGED_VIDEO } from './testing/mediaFixtures';

const backend = setUpGlobeBackend();

describe('publishing', () => {
  it('rounds the position to one decimal', async () => {
    const { post } = await backend.publishMoment();

    expect(post).toMatchObject({ lat: 43.5, lon: 11.9, geohashPrefixes: ['s', 'sr', 'sr8'] });
  });

  it('sets the expiry to the end of the owner’s day', async () => {
    const { post } = await backend.publishMoment({ timeZone: 'America/New_York' });

    expect(post.expiresAt).toBe(Date.parse('2027-03-06T05:00Z'));
  });

  it('sets globeStatus to published', async () => {
    const { moment } = await backend.publishMoment();

    expect(await backend.readMoment(moment)).toMatchObject({ globeStatus: 'published' });
  });

  it.each(['private', 'friends'] as const)('ignores a %s moment', async visibility => {
    await backend.createGlobeMoment({ visibility });
    await backend.runTriggers();

    expect(await backend.listPosts()).toEqual([]);
    expect(await readCollection(backend, 'globePostOwners')).toEqual([]);
  });

  it('applies a new mood without copying the media again', async () => {
    const { moment, post } = await backend.publishMoment();

    await backend.updateMoment(moment, { mood: 'tired' });
    await backend.runTriggers();

    expect(await backend.listPosts()).toEqual([{ ...post, mood: 'tired' }]);
  });

  it('replaces the media under new keys after a retake', async () => {
    const { moment, post } = await backend.publishMoment();

    await backend.retakeMoment(moment);
    await backend.runTriggers();

    const [newPost] = await backend.listPosts();
    expect(newPost?.mediaKey).not.toBe(post.mediaKey);
    expect(await backend.listGlobeKeys()).toEqual([newPost?.mediaKey, newPost?.thumbKey]);
  });

  it('accepts a recording that overran 10 s by a few frames', async () => {
    const content = await createVideo({ durationSeconds: 10.2 });

    const { post } = await backend.publishMoment({ mediaType: 'video', content });

    expect(post.mediaType).toBe('video');
  });
});

describe('withdrawal', () => {
  it.each([{ visibility: 'friends' }, { visibility: 'private' }, { place: null }] as const)(
    'removes the post, its media and its status after the update %j',
    async fields => {
      const { moment } = await backend.publishMoment();

      await backend.updateMoment(moment, fields);
      await backend.runTriggers();

      expect(await backend.listPosts()).toEqual([]);
      expect(await backend.listGlobeKeys()).toEqual([]);
      expect(await backend.readMoment(moment)).not.toHaveProperty('globeStatus');
    },
  );

  it('removes the post and its media when the moment is deleted', async () => {
    const { moment } = await backend.publishMoment();

    await backend.deleteMoment(moment);
    await backend.runTriggers();

    expect(await backend.listPosts()).toEqual([]);
    expect(await backend.listGlobeKeys()).toEqual([]);
  });
});

describe('invalid media', () => {
  it.each([
    ['photo', 'is text', async () => Buffer.from('text')],
    ['photo', 'is truncated', async () => (await createTaggedPhoto()).subarray(0, -60)],
    [
      'photo',
      'is a PNG',
      async () =>
        sharp(await createTaggedPhoto())
          .png()
          .toBuffer(),
    ],
    ['photo', 'is 2,049 px wide', () => createTaggedPhoto({ width: 2_049 })],
    ['video', 'is a photo', () => createTaggedPhoto()],
    ['video', 'is truncated', async () => TAGGED_VIDEO.subarray(0, 1_000)],
    ['video', 'lasts 12 s', () => createVideo({ durationSeconds: 12 })],
    ['video', 'is 1080p', () => createVideo({ widthPx: 1_920, heightPx: 1_080 })],
    ['video', 'is 16,000 px wide', () => createVideo({ widthPx: 16_000, heightPx: 720 })],
    ['video', 'lacks the end of its data', async () => (await createVideo({})).subarray(0, -100)],
    ['video', 'is over 8 MB', async () => Buffer.concat([TAGGED_VIDEO], MAX_MEDIA_BYTES + 1)],
  ] as const)(
    'refuses a %s that %s with globeStatus invalid-media',
    async (mediaType, _, createContent) => {
      const moment = await backend.createGlobeMoment({ mediaType, content: await createContent() });
      await backend.runTriggers();

      expect(await backend.readMoment(moment)).toMatchObject({ globeStatus: 'invalid-media' });
      expect(await backend.listPosts()).toEqual([]);
      expect(await backend.listGlobeKeys()).toEqual([]);
    },
  );

  it('refuses a moment whose file was never uploaded', async () => {
    const moment = await backend.createGlobeMoment();
    await backend.mediaStore.remove(moment.mediaKey);

    await backend.runTriggers();

    expect(await backend.readMoment(moment)).toMatchObject({ globeStatus: 'invalid-media' });
  });

  it('publishes a valid retake', async () => {
    const moment = await backend.createGlobeMoment({ content: Buffer.from('text') });
    await backend.runTriggers();

    await backend.retakeMoment(moment);
    await backend.runTriggers();

    expect(await backend.readMoment(moment)).toMatchObject({ globeStatus: 'published' });
  });
});
