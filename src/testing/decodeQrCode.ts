import readQrCode from 'jsqr';
import sharp from 'sharp';

/** Returns the text of the QR code in `image`, a PNG or SVG file. */
export async function decodeQrCode(image: Buffer): Promise<string | undefined> {
  const { data, info } = await sharp(image)
    .flatten({ background: 'white' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return readQrCode(new Uint8ClampedArray(data), info.width, info.height)?.data;
}
