import { randomUUID } from 'node:crypto';
import { link, readFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';

import { type MediaKeys, type MediaType } from '@fernday/domain';

import { computeThumbHash, renderThumbnail } from '../../functions/src/globe/thumbnails';
import type { ObjectDirectory } from '../fakeMedia/objectDirectory';
import { getScenePath, listPhotoRenderers, renderScene } from './photos';
import { getCyclicItem } from './sampling';

/** Each has a 4 s clip in videos/, whose first frame is the whole scene. */
export const VIDEO_SCENE_NAMES = ['beach', 'balloons', 'sailboat'];

interface SourceMedia extends MediaKeys {
  thumbHash: string;
}

export interface MediaLibrary {
  /** Stores photo or video number `mediaIndex` under the given keys and returns its ThumbHash. */
  storeMedia(target: MediaKeys & { mediaType: MediaType }, mediaIndex: number): Promise<string>;
}

/** Renders each file once and hard-links it, so that ten years of moments take little disk space. */
export function createMediaLibrary(objects: ObjectDirectory): MediaLibrary {
  async function storeSource(media: Buffer, stillImage = media): Promise<SourceMedia> {
    const keys = { mediaKey: `seed/${randomUUID()}`, thumbKey: `seed/${randomUUID()}` };
    const thumbnail = await renderThumbnail(stillImage);
    await objects.createObject(keys.mediaKey, Readable.from(media));
    await objects.createObject(keys.thumbKey, Readable.from(thumbnail));
    return { ...keys, thumbHash: await computeThumbHash(thumbnail) };
  }

  const sourceLoaders = {
    photo: listPhotoRenderers().map(render => memoize(async () => storeSource(await render()))),
    video: VIDEO_SCENE_NAMES.map(name =>
      memoize(async () =>
        storeSource(await readVideo(name), await renderScene(getScenePath(name))),
      ),
    ),
  };

  return {
    async storeMedia({ mediaType, mediaKey, thumbKey }, mediaIndex) {
      const source = await getCyclicItem(sourceLoaders[mediaType], mediaIndex)();
      await link(objects.getPath(source.mediaKey), objects.getPath(mediaKey));
      await link(objects.getPath(source.thumbKey), objects.getPath(thumbKey));
      return source.thumbHash;
    },
  };
}

function memoize<Value>(computeValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= computeValue());
}

function readVideo(sceneName: string): Promise<Buffer> {
  return readFile(path.join(__dirname, `videos/${sceneName}.mp4`));
}
