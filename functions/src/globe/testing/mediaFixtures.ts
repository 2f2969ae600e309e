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

import { type PatternOptions, renderOrientedPattern } from '../../testing/orientationPattern';

export const CAMERA_MODEL = 'Coolpix P6000';
export const EXACT_POSITION = { lat: 43.4674, lon: 11.8851 };

/** One second of H.264 and AAC from ffmpeg's test sources, tagged with the two values above. */
export const TAGGED_VIDEO = readFileSync(join(__dirname, 'taggedVideo.mp4'));

/** Returns a JPEG of the orientation pattern, with `EXACT_POSITION` and `CAMERA_MODEL` as metadata. */
export function createTaggedPhoto(options: PatternOptions = {}): Promise<Buffer> {
  return renderOrientedPattern({ width: 60, height: 40, ...options })
    .withExifMerge({
      IFD0: { Model: CAMERA_MODEL },
      IFD3: { GPSLatitude: '43/1 28/1 264/100', GPSLongitude: '11/1 53/1 636/100' },
    })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${EXACT_POSITION.lat}</x:xmpmeta>`)
    .jpeg()
    .toBuffer();
}

export async function readVideoRotation(video: Uint8Array): Promise<Rotation | undefined> {
  return (await openVideo(video).getPrimaryVideoTrack())?.getRotation();
}

export function openVideo(video: Uint8Array): Input {
  return new Input({ source: new BufferSource(video), formats: [MP4] });
}

/** A video of one frame whose container declares the given properties. */
export async function createVideo({
  durationSeconds = 1,
  widthPx = 64,
  heightPx = 64,
  rotation = 0 as Rotation,
}) {
  const track = (await openVideo(TAGGED_VIDEO).getPrimaryVideoTrack())!;
  const packet = (await new EncodedPacketSink(track).getFirstPacket())!;
  const decoderConfig = {
    ...(await track.getDecoderConfig())!,
    codedWidth: widthPx,
    codedHeight: heightPx,
  };

  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const source = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(source, { rotation });
  await output.start();
  await source.add(packet.clone({ timestamp: 0, duration: durationSeconds }), { decoderConfig });
  await output.finalize();
  return Buffer.from(output.target.buffer!);
}
