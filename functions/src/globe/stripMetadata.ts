import { PHOTO_JPEG_QUALITY } from '@fernday/domain';

/**
 * Applies the EXIF orientation of `photo` and re-encodes it. By default, sharp writes no EXIF, XMP,
 * IPTC or ICC data.
 */
export async function stripPhotoMetadata(photo: Buffer): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  return sharp(photo).autoOrient().jpeg({ quality: PHOTO_JPEG_QUALITY }).toBuffer();
}

/**
 * Copies the primary video and audio tracks of `video`, with their rotation, into a new MP4 without
 * re-encoding.
 */
export async function stripVideoMetadata(video: Buffer): Promise<Buffer> {
  const { BufferSource, BufferTarget, Conversion, Input, MP4, Mp4OutputFormat, Output, QTFF } =
    await import('mediabunny');
  const input = new Input({ source: new BufferSource(video), formats: [MP4, QTFF] });
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const conversion = await Conversion.init({
    input,
    output,
    tracks: 'primary',
    tags: {},
    copy: { mode: 'forced' },
    showWarnings: false,
  });
  // `tags: {}` removes the container's metadata, but not the `name` and `languageCode` of a track.
  for (const { metadata } of output.tracks) {
    delete metadata.name;
    delete metadata.languageCode;
  }
  await conversion.execute();
  if (!output.target.buffer) {
    throw new Error('The conversion of video finished without output');
  }
  return Buffer.from(output.target.buffer);
}
