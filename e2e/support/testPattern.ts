import { expect, type Locator, type Page } from '@playwright/test';
import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
  type Rotation,
} from 'mediabunny';
import sharp from 'sharp';

import {
  type ExifOrientation,
  readQuadrantColors,
  renderOrientedPattern,
  renderUprightPattern,
  UPRIGHT_COLORS,
} from '../../functions/src/testing/orientationPattern';

const AVC_BASELINE_CODEC = 'avc1.42001f';
const VIDEO_DURATION_SECONDS = 5;

/** Creates a JPEG that shows the pattern upright only when its EXIF `orientation` is applied. */
export function createPatternPhoto(orientation: ExifOrientation): Promise<Buffer> {
  return renderOrientedPattern({ orientation }).jpeg().toBuffer();
}

/** Creates an MP4 that shows the pattern upright only when its track's `rotation` is applied. */
export async function createPatternVideo(page: Page, rotation: Rotation): Promise<Buffer> {
  const storedFrame = await renderUprightPattern().rotate(-rotation).png().toBuffer();
  const { bytes, metadata } = await encodeKeyFrame(page, storedFrame);
  const source = new EncodedVideoPacketSource('avc');
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  output.addVideoTrack(source, { rotation });
  await output.start();
  await source.add(new EncodedPacket(bytes, 'key', 0, VIDEO_DURATION_SECONDS), metadata);
  await output.finalize();
  return Buffer.from(output.target.buffer!);
}

interface KeyFrame {
  bytes: Uint8Array;
  metadata?: EncodedVideoChunkMetadata;
}

/** Runs in `page`, because Node has no video encoder. */
function encodeKeyFrame(page: Page, png: Buffer): Promise<KeyFrame> {
  return page.evaluate(
    async ({ codec, pngBytes }) => {
      const bitmap = await createImageBitmap(new Blob([pngBytes]));
      const frame = new VideoFrame(bitmap, { timestamp: 0 });
      return new Promise<KeyFrame>((resolve, reject) => {
        const encoder = new VideoEncoder({
          output(chunk, metadata) {
            const bytes = new Uint8Array(chunk.byteLength);
            chunk.copyTo(bytes);
            resolve({ bytes, metadata });
          },
          error: reject,
        });
        // Annex B keeps the parameter sets in the bytes; `evaluate` cannot return an ArrayBuffer.
        const { width, height } = bitmap;
        encoder.configure({ codec, width, height, avc: { format: 'annexb' } });
        encoder.encode(frame, { keyFrame: true });
        encoder.flush().catch(reject);
        frame.close();
      });
    },
    { codec: AVC_BASELINE_CODEC, pngBytes: new Uint8Array(png) },
  );
}

/** Hides the rest of the page, so that a thumbnail under a loading `element` is not captured. */
async function takeIsolatedScreenshot(element: Locator): Promise<Buffer> {
  await element.evaluate(node => node.setAttribute('data-isolated', ''));
  const png = await element.screenshot({
    style: 'body { visibility: hidden } [data-isolated] { visibility: visible }',
  });
  await element.evaluate(node => node.removeAttribute('data-isolated'));
  return png;
}

export function expectUprightElement(element: Locator): Promise<void> {
  return expect
    .poll(async () => readQuadrantColors(await takeIsolatedScreenshot(element)))
    .toEqual(UPRIGHT_COLORS);
}

/** Plays `mp4` in a new page beside `page`, because Node has no video decoder. */
export async function expectUprightVideo(mp4: Buffer, page: Page): Promise<void> {
  const playerPage = await page.context().newPage();
  await playerPage.setContent(`<video src="data:video/mp4;base64,${mp4.toString('base64')}">`);
  await expectUprightElement(playerPage.locator('video'));
  await playerPage.close();
}

/** Checks the stored pixels, which any viewer shows upright whether or not it reads EXIF. */
export async function expectUprightImage(image: Buffer): Promise<void> {
  expect(await readQuadrantColors(image)).toEqual(UPRIGHT_COLORS);
  expect(await sharp(image).metadata()).not.toHaveProperty('exif');
}

/** An exported `photo` has EXIF for its capture time, which must not rotate it. */
export async function expectUprightExportedPhoto(photo: Buffer): Promise<void> {
  expect(await readQuadrantColors(photo)).toEqual(UPRIGHT_COLORS);
  const { orientation = 1 } = await sharp(photo).metadata();
  expect(orientation).toBe(1);
}
