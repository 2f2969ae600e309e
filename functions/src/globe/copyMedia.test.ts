import { getMediaContentType, getMomentMediaKeys, type MediaType } from '@fernday/domain';

import { readObject } from '../media/readObject';
import {
  EXIF_ORIENTATIONS,
  readQuadrantColors,
  UPRIGHT_COLORS,
} from '../testing/orientationPattern';
import { setUpTestBackend } from '../testing/testBackend';
import { copyMedia } from './copyMedia';
import { createTaggedPhoto, createVideo, readVideoRotation } from './testing/mediaFixtures';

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

it.each(EXIF_ORIENTATIONS)(
  'keeps a photo with EXIF orientation %i and its thumbnail upright',
  async orientation => {
    const { media, thumbnail } = await copyContent(
      'photo',
      await createTaggedPhoto({ orientation }),
    );

    expect(await readQuadrantColors(media)).toEqual(UPRIGHT_COLORS);
    expect(await readQuadrantColors(thumbnail)).toEqual(UPRIGHT_COLORS);
  },
);

it.each([90, 180, 270] as const)('keeps a video that is rotated by %i° upright', async rotation => {
  const { media } = await copyContent('video', await createVideo({ rotation }));

  expect(await readVideoRotation(media)).toBe(rotation);
});
