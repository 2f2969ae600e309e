import { MEDIA_URL_TTL_MS } from '@fernday/domain';

import { createFriendship } from '../friends/testing/friendFactories';
import { OWNER_ID, setUpGlobeBackend } from '../globe/testing/globeBackend';
import { createTaggedPhoto, createVideo } from '../globe/testing/mediaFixtures';
import { createMedia } from '../testing/factories';

const backend = setUpGlobeBackend();

async function canReadMedia(key: string, userId = 'sven'): Promise<boolean> {
  await backend.runTriggers();
  const { urls } = await backend.invokeCallable('getMediaUrls', userId, {
    keys: [key],
    ttlMs: MEDIA_URL_TTL_MS,
  });
  return urls[0] !== null;
}

const shareMoment: typeof backend.createGlobeMoment = options =>
  backend.createGlobeMoment({ visibility: 'friends', ...options });

beforeEach(() => createFriendship(backend, OWNER_ID, 'sven'));

it.each(['photo', 'video'] as const)('serves a valid %s to a friend', async mediaType => {
  const { mediaKey } = await shareMoment({ mediaType });

  expect(await canReadMedia(mediaKey)).toBe(true);
});

it.each([
  ['photo', 'is text', async () => Buffer.from('text')],
  ['photo', 'is truncated', async () => (await createTaggedPhoto()).subarray(0, -60)],
  ['photo', 'is 2,049 px wide', () => createTaggedPhoto({ width: 2_049 })],
  ['video', 'is a photo', () => createTaggedPhoto()],
  ['video', 'lasts 60 s', () => createVideo({ durationSeconds: 60 })],
] as const)('withholds a %s that %s', async (mediaType, _name, createContent) => {
  const { mediaKey } = await shareMoment({ mediaType, content: await createContent() });

  expect(await canReadMedia(mediaKey)).toBe(false);
});

it('withholds an invalid thumbnail', async () => {
  const { thumbKey } = await shareMoment();
  await createMedia(backend, thumbKey);

  expect(await canReadMedia(thumbKey)).toBe(false);
});

it('withholds a file that was missing when the moment was shared', async () => {
  const { mediaKey } = await shareMoment();
  await backend.mediaStore.remove(mediaKey);

  expect(await canReadMedia(mediaKey)).toBe(false);
});

it('withholds an invalid avatar', async () => {
  const avatarValue = `avatars/${OWNER_ID}/photo.jpg`;
  await createMedia(backend, avatarValue);

  await backend.firestore.doc(`users/${OWNER_ID}`).update({ avatarKind: 'photo', avatarValue });

  expect(await canReadMedia(avatarValue)).toBe(false);
});

it('serves an invalid file to its owner', async () => {
  const { mediaKey } = await shareMoment({ content: Buffer.from('text') });

  expect(await canReadMedia(mediaKey, OWNER_ID)).toBe(true);
});

it('does not read the files of a private moment', async () => {
  const getStream = jest.spyOn(backend.mediaStore, 'getStream');

  await shareMoment({ visibility: 'private' });
  await backend.runTriggers();

  expect(getStream).not.toHaveBeenCalled();
});

it('does not withhold a file because the media store is down', async () => {
  const { mediaKey } = await shareMoment();
  jest.spyOn(backend.mediaStore, 'getStream').mockRejectedValueOnce(new Error('Unavailable'));

  await expect(backend.runTriggers()).rejects.toThrow('Unavailable');

  expect(await canReadMedia(mediaKey)).toBe(true);
});
