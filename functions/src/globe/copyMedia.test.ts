import { getMediaContentType, getMomentMediaKeys, type MediaType } from '@fernday/domain';

import { readObject } from '../media/readObject';
import { setUpTestBackend } from '../testing/testBackend';
import { copyMedia } from './copyMedia';
import {
  createTaggedPhoto,
  createVideo,
  PHOTO_ORIENTATIONS,
  readPhotoLayout,
  readVideoRotation,
} from './testing/mediaFixtures';

const backend = setUpTestBackend();
const { mediaStore } = backend;

/** Returns the two files that the globe serves for a moment whose media is `content`. */
async function copyContent(mediaType: MediaType, content: Buffer) {
  const keys = getMomentMediaKeys({
    ownerId: 'ada',
    localDate: '2027-03-05',
    captureId: 'capture',
    mediaType,
  });
  await mediaStore.put(keys.mediaKey, content, getMediaContentType(keys.mediaKey));
  await mediaStore.put(keys.thumbKey, await createTaggedPhoto(), 'image/jpeg');

  const copy = (await copyMedia(backend, { postId: 'post', mediaType, ...keys }))!;
  return {
    media: (await readObject(mediaStore, copy.mediaKey))!,
    thumbnail: (await readObject(mediaStore, copy.thumbKey))!,
  };
}

it.each(PHOTO_ORIENTATIONS)(
  'keeps a photo with EXIF orientation $orientation and its thumbnail upright',
  async ({ orientation, expectedLayout }) => {
    const { media, thumbnail } = await copyContent(
      'photo',
      await createTaggedPhoto({ orientation }),
    );

    expect(await readPhotoLayout(media)).toBe(expectedLayout);
    expect(await readPhotoLayout(thumbnail)).toBe(expectedLayout);
  },
);

it.each([90, 180, 270] as const)('keeps a video that is rotated by %i° upright', async rotation => {
  const { media } = await copyContent('video', await createVideo({ rotation }));

  expect(await readVideoRotation(media)).toBe(rotation);
});
