import { DAY_MS, MAX_MEDIA_BYTES, MAX_MEDIA_KEYS_PER_REQUEST } from '@fernday/domain';

import { createMoment, createUser } from '../testing/factories';
import { expectRefusal, listMediaKeys } from '../testing/inspection';
import { setUpTestBackend } from '../testing/testBackend';
import { uploadMedia } from './testing/uploadMedia';

const backend = setUpTestBackend();
const PHOTO_KEY = 'moments/ada/2027-03-05/capture.jpg';

function createUploadUrl(userId: string, key: string, byteCount = 1) {
  return backend.invokeCallable('createUploadUrls', userId, { files: [{ key, byteCount }] });
}

beforeEach(() => createUser(backend, 'ada'));

it('lets a user upload their own moment', async () => {
  await uploadMedia(backend, 'ada', PHOTO_KEY);

  expect(await listMediaKeys(backend)).toEqual([PHOTO_KEY]);
});

it('signs the content type that the key implies', async () => {
  const { uploads } = await createUploadUrl('ada', 'moments/ada/2027-03-05/capture.mp4');

  expect(uploads).toMatchObject([{ headers: { 'content-type': 'video/mp4' } }]);
});

it.each(['moments/ben/2027-03-05/capture.jpg', 'avatars/ben/photo.jpg', 'globe/ada/media.jpg'])(
  "refuses %s, which is not the caller's",
  key => expectRefusal(createUploadUrl('ada', key), 'permission-denied'),
);

it.each([
  [PHOTO_KEY, MAX_MEDIA_BYTES + 1],
  ['moments/ada/2027-03-05/capture.thumb.jpg', 1_000_001],
  ['avatars/ada/photo.jpg', 1_000_001],
])('refuses %s with %d bytes', (key, byteCount) =>
  expectRefusal(createUploadUrl('ada', key, byteCount), 'media-too-large'),
);

it('limits the number of files an hour', async () => {
  const files = Array(MAX_MEDIA_KEYS_PER_REQUEST).fill({ key: PHOTO_KEY, byteCount: 1 });
  for (let index = 0; index < 3; index++) {
    await backend.invokeCallable('createUploadUrls', 'ada', { files });
  }

  await expectRefusal(createUploadUrl('ada', PHOTO_KEY), 'rate-limited');
});

describe('after 496 MB in a day', () => {
  const getVideoKey = (index: number) => `moments/ada/2027-03-05/capture-${index}.mp4`;

  beforeEach(() => {
    const files = Array.from({ length: 62 }, (_, index) => ({
      key: getVideoKey(index),
      byteCount: MAX_MEDIA_BYTES,
    }));
    return backend.invokeCallable('createUploadUrls', 'ada', { files });
  });

  it('refuses another 8 MB', () =>
    expectRefusal(createUploadUrl('ada', PHOTO_KEY, MAX_MEDIA_BYTES), 'upload-limit-reached'));

  it('signs the retry of a counted file', () =>
    expect(createUploadUrl('ada', getVideoKey(0), MAX_MEDIA_BYTES)).resolves.toBeDefined());

  it('does not count a refused file', async () => {
    await expectRefusal(
      createUploadUrl('ada', getVideoKey(62), MAX_MEDIA_BYTES),
      'upload-limit-reached',
    );

    await expect(createUploadUrl('ada', PHOTO_KEY, 4_000_000)).resolves.toBeDefined();
  });

  it('signs again on the next day', async () => {
    backend.clock.advanceTime(DAY_MS);

    await expect(createUploadUrl('ada', PHOTO_KEY, MAX_MEDIA_BYTES)).resolves.toBeDefined();
  });
});

it('refuses the 21st avatar of a day', async () => {
  const files = Array.from({ length: 20 }, (_, index) => ({
    key: `avatars/sam/${index}.jpg`,
    byteCount: 1,
  }));
  await backend.invokeCallable('createUploadUrls', 'sam', { files });

  await expectRefusal(createUploadUrl('sam', 'avatars/sam/last.jpg'), 'upload-limit-reached');
});

describe('a key that a moment refers to', () => {
  it('is refused when its file is missing', async () => {
    const { mediaKey } = await createMoment(backend, { ownerId: 'ada' });
    await backend.mediaStore.remove(mediaKey);

    await expectRefusal(createUploadUrl('ada', mediaKey), 'permission-denied');
  });

  it('is signed when its file exists, so that a phone can repeat its upload', async () => {
    const { mediaKey } = await createMoment(backend, { ownerId: 'ada' });

    await expect(createUploadUrl('ada', mediaKey)).resolves.toBeDefined();
  });
});

describe('during profile setup', () => {
  it('allows an avatar', async () => {
    await uploadMedia(backend, 'sam', 'avatars/sam/photo.jpg');

    expect(await listMediaKeys(backend)).toEqual(['avatars/sam/photo.jpg']);
  });

  it('refuses a moment', () =>
    expectRefusal(
      createUploadUrl('sam', 'moments/sam/2027-03-05/capture.jpg'),
      'profile-required',
    ));
});

describe('date', () => {
  it('is accepted until 48 hours after it ends at UTC-12', async () => {
    backend.clock.setTime('2027-03-08T12:00Z');

    await expect(createUploadUrl('ada', PHOTO_KEY)).resolves.toBeDefined();
  });

  it('is refused more than 48 hours after it ends at UTC-12', async () => {
    backend.clock.setTime('2027-03-08T12:01Z');

    await expectRefusal(createUploadUrl('ada', PHOTO_KEY), 'moment-too-late');
  });

  it('is refused while it is in the future in every time zone', () =>
    expectRefusal(createUploadUrl('ada', 'moments/ada/2027-03-07/capture.jpg'), 'clock-incorrect'));

  it('is refused when it does not exist', () =>
    expectRefusal(createUploadUrl('ada', 'moments/ada/2027-13-40/capture.jpg'), 'invalid-request'));
});
