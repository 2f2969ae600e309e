import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  BufferSource,
  BufferTarget,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  type Rotation,
} from 'mediabunny';
import sharp from 'sharp';

export const CAMERA_MODEL = 'Coolpix P6000';
export const EXACT_POSITION = { lat: 43.4674, lon: 11.8851 };

/** One second of H.264 and AAC from ffmpeg's test sources, tagged with the two values above. */
export const TAGGED_VIDEO = readFileSync(join(__dirname, 'taggedVideo.mp4'));

/** A white JPEG, black in the corner that is stored first, with a GPS position and camera model. */
export function createTaggedPhoto({ width = 60, height = 40, orientation = 1 } = {}) {
  const corner = { create: { width: 20, height: 20, channels: 3, background: 'black' } } as const;
  return sharp({ create: { width, height, channels: 3, background: 'white' } })
    .composite([{ input: corner, left: 0, top: 0 }])
    .withMetadata({ orientation })
    .withExifMerge({
      IFD0: { Model: CAMERA_MODEL },
      IFD3: { GPSLatitude: '43/1 28/1 264/100', GPSLongitude: '11/1 53/1 636/100' },
    })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${EXACT_POSITION.lat}</x:xmpmeta>`)
    .jpeg()
    .toBuffer();
}

/** How `createTaggedPhoto` looks, for each EXIF orientation, when it is displayed upright. */
export const PHOTO_ORIENTATIONS = [
  { orientation: 1, expectedLayout: 'landscape, black top left' },
  { orientation: 2, expectedLayout: 'landscape, black top right' },
  { orientation: 3, expectedLayout: 'landscape, black bottom right' },
  { orientation: 4, expectedLayout: 'landscape, black bottom left' },
  { orientation: 5, expectedLayout: 'portrait, black top left' },
  { orientation: 6, expectedLayout: 'portrait, black top right' },
  { orientation: 7, expectedLayout: 'portrait, black bottom right' },
  { orientation: 8, expectedLayout: 'portrait, black bottom left' },
];

/** Returns the shape and the darkest corner of `photo`, as an image viewer displays it. */
export async function readPhotoLayout(photo: Uint8Array): Promise<string> {
  const { width, height } = (await sharp(photo).metadata()).autoOrient;
  const pixels = await sharp(photo)
    .autoOrient()
    .resize(2, 2, { fit: 'fill' })
    .greyscale()
    .raw()
    .toBuffer();
  const cornerNames = ['top left', 'top right', 'bottom left', 'bottom right'];
  const cornerName = cornerNames[pixels.indexOf(Math.min(...pixels))];
  return `${height > width ? 'portrait' : 'landscape'}, black ${cornerName}`;
}

export async function readVideoRotation(video: Uint8Array): Promise<Rotation | undefined> {
  return (await openVideo(video).getPrimaryVideoTrack())?.getRotation();
}

export function openVideo(video: Uint8Array): Input {
  return new Input({ source: new BufferSource(video), formats: [MP4] });
}

/** A video of one frame whose container declares the given properties. */
export async function createVideo({ durationSeconds = 1, edgePx = 64, rotation = 0 as Rotation }) {
  const track = (await openVideo(TAGGED_VIDEO).getPrimaryVideoTrack())!;
  const packet = (await new EncodedPacketSink(track).getFirstPacket())!;
  const decoderConfig = {
    ...(await track.getDecoderConfig())!,
    codedWidth: edgePx,
    codedHeight: edgePx,
  };

  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const source = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(source, { rotation });
  await output.start();
  await source.add(packet.clone({ timestamp: 0, duration: durationSeconds }), { decoderConfig });
  await output.finalize();
  return Buffer.from(output.target.buffer!);
}
