import {
  MAX_MEDIA_BYTES,
  MAX_VIDEO_DURATION_MS,
  PHOTO_MAX_LONG_EDGE_PX,
  SECOND_MS,
  VIDEO_DURATION_TOLERANCE_MS,
  VIDEO_MAX_SHORT_EDGE_PX,
} from '@fernday/domain';

/** Allows an aspect ratio of 8:3 at `VIDEO_MAX_SHORT_EDGE_PX`, wider than that of a phone's camera. */
const VIDEO_MAX_LONG_EDGE_PX = 1_920;

function assertAtMost(name: string, value: number, maxValue: number): void {
  if (value > maxValue) {
    throw new RangeError(`${name} must be at most ${maxValue}, received ${value}`);
  }
}

/** Reads only the header, so an oversized image is refused before it is decoded. */
export async function assertPhotoLimits(photo: Buffer): Promise<void> {
  const { default: sharp } = await import('sharp');
  assertAtMost('byteCount', photo.length, MAX_MEDIA_BYTES);
  const { format, width, height } = await sharp(photo).metadata();
  if (format !== 'jpeg') {
    throw new TypeError(`format must be jpeg, received ${format}`);
  }
  assertAtMost('longEdgePx', Math.max(width, height), PHOTO_MAX_LONG_EDGE_PX);
}

export async function assertVideoLimits(video: Buffer): Promise<void> {
  const { BufferSource, EncodedPacketSink, Input, MP4, QTFF } = await import('mediabunny');
  assertAtMost('byteCount', video.length, MAX_MEDIA_BYTES);
  const input = new Input({ source: new BufferSource(video), formats: [MP4, QTFF] });
  const track = await input.getPrimaryVideoTrack();
  if (!track) {
    throw new TypeError('video has no video track');
  }
  const edgesPx = [await track.getCodedWidth(), await track.getCodedHeight()];
  assertAtMost('shortEdgePx', Math.min(...edgesPx), VIDEO_MAX_SHORT_EDGE_PX);
  assertAtMost('longEdgePx', Math.max(...edgesPx), VIDEO_MAX_LONG_EDGE_PX);
  if (!(await new EncodedPacketSink(track).getPacket(Infinity))) {
    throw new TypeError('video ends before its last frame');
  }
  const durationMs = (await input.computeDuration()) * SECOND_MS;
  assertAtMost('durationMs', durationMs, MAX_VIDEO_DURATION_MS + VIDEO_DURATION_TOLERANCE_MS);
}
