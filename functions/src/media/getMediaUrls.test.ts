import { MEDIA_URL_TTL_MS, MINUTE_MS } from '@fernday/domain';

import { createMedia, createMoment, createUser } from '../testing/factories';
import { setUpTestBackend } from '../testing/testBackend';

const backend = setUpTestBackend();

async function getUrls(userId: string, keys: string[]): Promise<(string | null)[]> {
  return (await backend.invokeCallable('getMediaUrls', userId, { keys, ttlMs: MEDIA_URL_TTL_MS }))
    .urls;
}

async function canReadMedia(userId: string, key: string): Promise<boolean> {
  const [url] = await getUrls(userId, [key]);
  return url !== null;
}

beforeEach(() =>
  Promise.all([
    createUser(backend, 'owner', { friendIds: ['friend'] }),
    createUser(backend, 'friend', { friendIds: ['owner'] }),
    createUser(backend, 'stranger'),
  ]),
);

describe('moment', () => {
  it.each([
    ['owner', 'private', true],
    ['friend', 'private', false],
    ['friend', 'friends', true],
    ['friend', 'globe', true],
    ['stranger', 'friends', false],
    ['stranger', 'globe', false],
  ] as const)('access of the %s with %s visibility is %s', async (userId, visibility, expected) => {
    const { mediaKey } = await createMoment(backend, { ownerId: 'owner', visibility });

    expect(await canReadMedia(userId, mediaKey)).toBe(expected);
  });

  it('returns the URLs in the order of keys', async () => {
    const { mediaKey, thumbKey } = await createMoment(backend, { ownerId: 'owner' });

    const urls = await getUrls('owner', [thumbKey, 'moments/owner/2020-01-01/a.jpg', mediaKey]);

    const contents = await Promise.all(urls.map(async url => url && (await fetch(url)).text()));
    expect(contents).toEqual([thumbKey, null, mediaKey]);
  });

  it('refuses media that a retake has replaced', async () => {
    const { mediaKey } = await createMoment(backend, { ownerId: 'owner' });
    await createMoment(backend, { ownerId: 'owner', visibility: 'friends' });

    expect(await canReadMedia('friend', mediaKey)).toBe(false);
  });

  it('signs a URL that expires after 5 minutes', async () => {
    const { mediaKey } = await createMoment(backend, { ownerId: 'owner' });
    const [url] = await getUrls('owner', [mediaKey]);

    backend.clock.advanceTime(5 * MINUTE_MS);

    expect((await fetch(String(url))).status).toBe(403);
  });
});

describe('avatar', () => {
  const key = 'avatars/owner/photo.jpg';

  it('is readable by any user while it is in use', async () => {
    await backend.firestore.doc('users/owner').update({ avatarKind: 'photo', avatarValue: key });

    expect(await canReadMedia('stranger', key)).toBe(true);
  });

  it('is refused to a user whom its owner has blocked', async () => {
    await backend.firestore.doc('users/owner').update({ avatarKind: 'photo', avatarValue: key });

    await backend.invokeCallable('blockUser', 'owner', { userId: 'stranger' });

    expect(await canReadMedia('stranger', key)).toBe(false);
  });

  it('is refused when it is not in use', async () => {
    expect(await canReadMedia('stranger', key)).toBe(false);
  });
});

describe('globe post', () => {
  const mediaKey = 'globe/post/media.jpg';

  beforeEach(async () => {
    const expiresAt = new Date(backend.clock.now().getTime() + MINUTE_MS);
    await backend.firestore.doc('globePosts/post').set({ mediaKey, expiresAt });
    await createMedia(backend, mediaKey);
  });

  it('is readable by any user', async () => {
    expect(await canReadMedia('stranger', mediaKey)).toBe(true);
  });

  it('is refused from expiresAt on, even when the expiry job is late', async () => {
    backend.clock.advanceTime(MINUTE_MS);

    expect(await canReadMedia('stranger', mediaKey)).toBe(false);
  });

  it('is refused once it is withdrawn', async () => {
    await backend.firestore.doc('globePosts/post').delete();

    expect(await canReadMedia('stranger', mediaKey)).toBe(false);
  });

  it('has a URL that expires with the post', async () => {
    const [url] = await getUrls('stranger', [mediaKey]);

    backend.clock.advanceTime(MINUTE_MS);

    expect((await fetch(String(url))).status).toBe(403);
  });
});
