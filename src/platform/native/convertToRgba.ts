const CHANNEL_COUNT = 4;
const OPAQUE_ALPHA = 255;

/** Reorders opaque 32-bit pixels. `pixelFormat` lists the channels in memory order, as "BGRA". */
export function convertToRgba(pixels: Uint8Array, pixelFormat: string): Uint8Array {
  if (pixelFormat.length !== CHANNEL_COUNT) {
    throw new RangeError(`pixelFormat must have four channels, received "${pixelFormat}"`);
  }
  const colorOffsets = ['R', 'G', 'B'].map(channel => pixelFormat.indexOf(channel));
  return pixels.map((_, byteIndex) => {
    const channelIndex = byteIndex % CHANNEL_COUNT;
    const colorOffset = colorOffsets[channelIndex];
    return colorOffset === undefined
      ? OPAQUE_ALPHA
      : (pixels[byteIndex - channelIndex + colorOffset] ?? 0);
  });
}
