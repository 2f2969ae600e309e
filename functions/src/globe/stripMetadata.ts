import { PHOTO_JPEG_QUALITY } from '@fernday/domain';

/** Re-encodes `photo` upright. sharp writes no EXIF, XMP, IPTC or colour profile unless asked. */
export async function stripPhotoMetadata(photo: Buffer): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  return sharp(photo).autoOrient().jpeg({ quality: PHOTO_JPEG_QUALITY }).toBuffer();
}

/** Copies the picture, rotation and sound of `video` into a new MP4, without re-encoding. */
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
  // Empty `tags` do not cover a track's own name and language.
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
