import { deflateSync } from 'node:zlib';

import sharp from 'sharp';

import { TILE_SIZE_PX } from '@/map/tiles';
import { MAP_COLORS } from '@/theme/mapColors';

import { createScanlines, encodeTile } from './indexedPng';

it.each(['water', 'land', 'border', 'label'] as const)(
  'converts the light %s colour to the dark one',
  async colorName => {
    const rgba = Buffer.alloc(
      TILE_SIZE_PX ** 2 * 4,
      `${MAP_COLORS.light[colorName].slice(1)}FF`,
      'hex',
    );
    const scanlines = createScanlines(new Int32Array(rgba.buffer), TILE_SIZE_PX, 0);

    const rgb = await sharp(encodeTile(deflateSync(scanlines), MAP_COLORS.dark))
      .raw()
      .toBuffer();

    expect(`#${rgb.subarray(-3).toString('hex').toUpperCase()}`).toBe(MAP_COLORS.dark[colorName]);
  },
);
