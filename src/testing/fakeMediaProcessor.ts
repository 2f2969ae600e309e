import type { MediaProcessor, VideoMetadata } from '@/platform/mediaProcessor';

import type { FakeFileSystem } from './fakeFileSystem';

/** Returns `text` after the signature of a JPEG file. */
export function buildFakeJpeg(text: string): string {
  return `\xff\xd8\xff${text}`;
}

/** Every operation rejects for a file whose text includes this. */
export const UNDECODABLE_MEDIA = '<undecodable>';

/**
 * Appends each operation to the file's text, so "beach" becomes "beach|2048px". A video has the last
 * `<width>x<height>` in its text as its size, or else 1080x1920, and `<duration>ms` as its duration, or
 * else 3 s.
 */
export function createFakeMediaProcessor(fileSystem: FakeFileSystem): MediaProcessor {
  async function decodeFile(path: string): Promise<string> {
    const content = await fileSystem.readText(path);
    if (content.includes(UNDECODABLE_MEDIA)) {
      throw new Error(`The file at path "${path}" cannot be decoded`);
    }
    return content;
  }

  async function convertFile(path: string, operation: string, extension: string): Promise<string> {
    const content = await decodeFile(path);
    return fileSystem.createTemporaryFile(`${content}|${operation}`, extension);
  }

  async function getVideoMetadata(path: string): Promise<VideoMetadata> {
    const content = await decodeFile(path);
    const [, width = 1080, height = 1920] = /(\d+)x(\d+)$/.exec(content) ?? [];
    const [, durationMs = 3_000] = /(\d+)ms/.exec(content) ?? [];
    return {
      width: Number(width),
      height: Number(height),
      durationMs: Number(durationMs),
      creationTime: null,
    };
  }

  return {
    canCompressVideoInBackground: false,
    getVideoMetadata,
    resizePhoto: (path, { maxLongEdgePx }) => convertFile(path, `${maxLongEdgePx}px`, 'jpg'),
    extractVideoFrame: path => convertFile(path, 'frame', 'jpg'),
    readPixels: async () => ({ width: 1, height: 1, rgba: Uint8Array.of(52, 127, 92, 255) }),

    async compressVideo(path, { maxLongEdgePx }) {
      const { width, height } = await getVideoMetadata(path);
      const scale = Math.min(1, maxLongEdgePx / Math.max(width, height));
      return convertFile(path, `${Math.round(width * scale)}x${Math.round(height * scale)}`, 'mp4');
    },
  };
}
