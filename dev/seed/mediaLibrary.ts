import { randomUUID } from 'node:crypto';
import { link, readFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';

import type { MediaKeys, MediaType } from '@fernday/domain';
import { once } from 'es-toolkit';

import { computeThumbHash, renderThumbnail } from '../../functions/src/globe/thumbnails';
import type { ObjectDirectory } from '../fakeMedia/objectDirectory';
import { getScenePath, listPhotoRenderers, renderScene } from './photos';
import { getCyclicItem } from './sampling';

/** Each has a 4 s clip in videos/, whose first frame is the whole scene. */
export const VIDEO_SCENE_NAMES = ['beach', 'balloons', 'sailboat'];

interface RenderedMedia {
  media: Buffer;
  thumbnail: Buffer;
  thumbHash: string;
}

interface MediaSource {
  renderMedia(): Promise<RenderedMedia>;
  storeOriginal(): Promise<MediaKeys>;
}

export interface MediaLibrary {
  /** Renders every file ahead of its first use. Needs no running emulator. */
  renderAllMedia(): Promise<void>;
  /** Stores photo or video number `mediaIndex` under the given keys and returns its ThumbHash. */
  storeMedia(target: MediaKeys & { mediaType: MediaType }, mediaIndex: number): Promise<string>;
}

/** Renders each file once and hard-links it, so that ten years of moments take little disk space. */
export function createMediaLibrary(objects: ObjectDirectory): MediaLibrary {
  function createSource(
    loadMedia: () => Promise<Buffer>,
    loadFirstFrame?: () => Promise<Buffer>,
  ): MediaSource {
    const renderMedia = once(async () => {
      const media = await loadMedia();
      const thumbnail = await renderThumbnail((await loadFirstFrame?.()) ?? media);
      return { media, thumbnail, thumbHash: await computeThumbHash(thumbnail) };
    });
    const storeOriginal = once(async () => {
      const { media, thumbnail } = await renderMedia();
      const keys = { mediaKey: `seed/${randomUUID()}`, thumbKey: `seed/${randomUUID()}` };
      await objects.createObject(keys.mediaKey, Readable.from(media));
      await objects.createObject(keys.thumbKey, Readable.from(thumbnail));
      return keys;
    });
    return { renderMedia, storeOriginal };
  }

  const sources = {
    photo: listPhotoRenderers().map(renderPhoto => createSource(renderPhoto)),
    video: VIDEO_SCENE_NAMES.map(name =>
      createSource(
        () => readVideo(name),
        () => renderScene(getScenePath(name)),
      ),
    ),
  };

  return {
    async renderAllMedia() {
      // One at a time, since sharp shares Node's thread pool with the bundler's file reads.
      for (const source of Object.values(sources).flat()) {
        await source.renderMedia();
      }
    },

    async storeMedia({ mediaType, mediaKey, thumbKey }, mediaIndex) {
      const source = getCyclicItem(sources[mediaType], mediaIndex);
      const original = await source.storeOriginal();
      await link(objects.getPath(original.mediaKey), objects.getPath(mediaKey));
      await link(objects.getPath(original.thumbKey), objects.getPath(thumbKey));
      return (await source.renderMedia()).thumbHash;
    },
  };
}

function readVideo(sceneName: string): Promise<Buffer> {
  return readFile(path.join(__dirname, `videos/${sceneName}.mp4`));
}
