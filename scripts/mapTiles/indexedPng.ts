import { crc32 } from 'node:zlib';

import { memoize, sumBy, zip } from 'es-toolkit';

import { TILE_SIZE_PX } from '@/map/tiles';
import { MAP_COLORS } from '@/theme/mapColors';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const BIT_DEPTH = 4;
const INDEXED_COLOR_TYPE = 3;

/** A filter byte, then two pixels in each byte. */
const SCANLINE_BYTE_COUNT = 1 + TILE_SIZE_PX / 2;

type MapColors = (typeof MAP_COLORS)[keyof typeof MAP_COLORS];
type Rgb = number[];

/** Returns `stepCount` colours that lead from `startHex`, exclusive, to `endHex`, inclusive. */
function createRamp(startHex: string, endHex: string, stepCount: number): Rgb[] {
  const parseHex = (hex: string): Rgb => [...Buffer.from(hex.slice(1), 'hex')];
  return Array.from({ length: stepCount }, (_, index) =>
    zip(parseHex(startHex), parseHex(endHex)).map(([start, end]) =>
      Math.round(start + ((end - start) * (index + 1)) / stepCount),
    ),
  );
}

/** Returns 16 colours. An index has the same meaning in every scheme, so a tile is drawn once. */
function createPalette({ water, land, border, label }: MapColors): Rgb[] {
  return [
    ...createRamp(water, water, 1),
    ...createRamp(water, land, 3),
    ...createRamp(land, border, 3),
    ...createRamp(land, label, 5),
    ...createRamp(water, label, 5).slice(0, -1),
  ];
}

const LIGHT_PALETTE = createPalette(MAP_COLORS.light);

/** `pixel` holds the four bytes of an RGBA colour of the light scheme. */
const findPaletteIndex = memoize((pixel: number): number => {
  const rgb = [...new Uint8Array(Int32Array.of(pixel).buffer, 0, 3)];
  const distances = LIGHT_PALETTE.map(color =>
    sumBy(zip(color, rgb), ([left, right]) => (left - right) ** 2),
  );
  return distances.indexOf(Math.min(...distances));
});

/** Returns the PNG scanlines of the tile that starts at `startIndex` in an image of RGBA `pixels`. */
export function createScanlines(
  pixels: Int32Array,
  imageWidthPx: number,
  startIndex: number,
): Buffer {
  const scanlines = Buffer.alloc(SCANLINE_BYTE_COUNT * TILE_SIZE_PX);
  let previousPixel = 0;
  let previousIndex = 0;

  /** Skips the lookup within a run of one colour, which covers most of the map. */
  function getPaletteIndex(pixel = 0): number {
    if (pixel !== previousPixel) {
      previousPixel = pixel;
      previousIndex = findPaletteIndex(pixel);
    }
    return previousIndex;
  }

  for (let y = 0; y < TILE_SIZE_PX; y++) {
    let pixelIndex = startIndex + y * imageWidthPx;
    for (let byteIndex = 1; byteIndex < SCANLINE_BYTE_COUNT; byteIndex++) {
      scanlines[y * SCANLINE_BYTE_COUNT + byteIndex] =
        getPaletteIndex(pixels[pixelIndex]) * LIGHT_PALETTE.length +
        getPaletteIndex(pixels[pixelIndex + 1]);
      pixelIndex += 2;
    }
  }
  return scanlines;
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), body, encodeUint32(crc32(body))]);
}

/** sharp cannot encode with a given palette, and computing one for each tile is slow. */
export function encodeTile(deflatedScanlines: Buffer, colors: MapColors): Buffer {
  const size = encodeUint32(TILE_SIZE_PX);
  const format = Buffer.of(BIT_DEPTH, INDEXED_COLOR_TYPE, 0, 0, 0);
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', Buffer.concat([size, size, format])),
    encodeChunk('PLTE', Buffer.from(createPalette(colors).flat())),
    encodeChunk('IDAT', deflatedScanlines),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
