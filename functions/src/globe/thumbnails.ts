import { THUMBNAIL_JPEG_QUALITY, THUMBNAIL_MAX_LONG_EDGE_PX } from '@fernday/domain';
import { rgbaToThumbHash } from 'thumbhash';

const THUMB_HASH_MAX_EDGE_PX = 100;

/** Returns a JPEG thumbnail of `image`, with its EXIF orientation applied and no metadata. */
export async function renderThumbnail(image: Buffer): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  return sharp(image)
    .autoOrient()
    .resize(THUMBNAIL_MAX_LONG_EDGE_PX, THUMBNAIL_MAX_LONG_EDGE_PX, { fit: 'inside' })
    .jpeg({ quality: THUMBNAIL_JPEG_QUALITY })
    .toBuffer();
}

export async function computeThumbHash(image: Buffer): Promise<string> {
  const { default: sharp } = await import('sharp');
  const { data, info } = await sharp(image)
    .resize(THUMB_HASH_MAX_EDGE_PX, THUMB_HASH_MAX_EDGE_PX, { fit: 'inside' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}
