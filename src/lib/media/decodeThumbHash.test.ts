import sharp from 'sharp';

import { decodeThumbHash } from './decodeThumbHash';

it('decodes to a PNG with a long edge of 12 px', async () => {
  const [, base64] = decodeThumbHash('1QcSHQRnh493V4dIh4eXh1h4kJUI').split(',');

  const metadata = await sharp(Buffer.from(base64, 'base64')).metadata();

  expect(metadata).toMatchObject({ format: 'png', width: 9, height: 12 });
});
