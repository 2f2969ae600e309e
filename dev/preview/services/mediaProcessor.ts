import { SECOND_MS } from '@fernday/domain';
import {
  BlobSource,
  Conversion,
  Input,
  type InputVideoTrack,
  MP4,
  QTFF,
  VideoSampleSink,
} from 'mediabunny';

import type { MediaProcessor } from '@/platform/mediaProcessor';

import { createCanvasContext, encodeJpeg, type Size } from './canvas';
import type { BlobFileSystem } from './fileSystem';
import { createMp4Output, readMp4Output, VIDEO_ENCODING } from './mp4Output';

const VIDEO_FRAME_JPEG_QUALITY = 90;

export function createMediaProcessor(fileSystem: BlobFileSystem): MediaProcessor {
  /** `createImageBitmap` applies the EXIF orientation, and a canvas keeps no metadata. */
  async function drawPhoto(
    path: string,
    maxLongEdgePx: number,
  ): Promise<OffscreenCanvasRenderingContext2D> {
    const bitmap = await createImageBitmap(await fileSystem.readBlob(path));
    const size = limitLongEdge(bitmap, maxLongEdgePx);
    const context = createCanvasContext(size);
    context.drawImage(bitmap, 0, 0, size.width, size.height);
    return context;
  }

  async function openVideoTrack(path: string): Promise<InputVideoTrack> {
    const source = new BlobSource(await fileSystem.readBlob(path));
    const track = await new Input({ source, formats: [MP4, QTFF] }).getPrimaryVideoTrack();
    if (!track) {
      throw new Error(`The file at path "${path}" has no video track`);
    }
    return track;
  }

  return {
    canCompressVideoInBackground: true,

    async resizePhoto(path, { maxLongEdgePx, quality }) {
      const context = await drawPhoto(path, maxLongEdgePx);
      return fileSystem.writeTemporaryFile(await encodeJpeg(context, quality), 'jpg');
    },

    async readPixels(path, maxLongEdgePx) {
      const context = await drawPhoto(path, maxLongEdgePx);
      const { width, height } = context.canvas;
      const { data } = context.getImageData(0, 0, width, height);
      return { width, height, rgba: new Uint8Array(data.buffer) };
    },

    async getVideoMetadata(path) {
      const track = await openVideoTrack(path);
      const { date } = await track.input.getMetadataTags();
      return {
        ...(await getDisplaySize(track)),
        durationMs: Math.round((await track.computeDuration()) * SECOND_MS),
        creationTime: date?.toISOString() ?? null,
      };
    },

    async compressVideo(path, { maxLongEdgePx }) {
      const track = await openVideoTrack(path);
      const { width } = limitLongEdge(await getDisplaySize(track), maxLongEdgePx);
      const output = createMp4Output();
      const conversion = await Conversion.init({
        input: track.input,
        output,
        video: { codec: VIDEO_ENCODING.codec, width },
        tags: {},
      });
      await conversion.execute();
      return fileSystem.writeTemporaryFile(readMp4Output(output), 'mp4');
    },

    async extractVideoFrame(path) {
      const track = await openVideoTrack(path);
      const context = createCanvasContext(await getDisplaySize(track));
      const frame = await new VideoSampleSink(track).getSample(await track.getFirstTimestamp());
      if (!frame) {
        throw new Error(`The video at path "${path}" has no frames`);
      }
      frame.draw(context, 0, 0);
      frame.close();
      const jpeg = await encodeJpeg(context, VIDEO_FRAME_JPEG_QUALITY);
      return fileSystem.writeTemporaryFile(jpeg, 'jpg');
    },
  };
}

async function getDisplaySize(track: InputVideoTrack): Promise<Size> {
  return { width: await track.getDisplayWidth(), height: await track.getDisplayHeight() };
}

function limitLongEdge({ width, height }: Size, maxLongEdgePx: number): Size {
  const scale = Math.min(1, maxLongEdgePx / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
