import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { deflateSync } from 'node:zlib';

import { geoMercator, geoPath } from 'd3-geo';
import { range } from 'es-toolkit';
import sharp from 'sharp';

import { getTilePath, MAX_TILE_ZOOM, type Tile, TILE_SIZE_PX } from '@/map/tiles';
import { MAP_COLORS } from '@/theme/mapColors';

import { createScanlines, encodeTile } from './mapTiles/indexedPng';
import { CITY_BASELINE_OFFSET_PX, type Label, layOutLabels } from './mapTiles/layOutLabels';
import { FONT_PATHS } from './mapTiles/outlineText';
import { type Atlas, ATLAS_PATHS, readAtlas } from './mapTiles/readAtlas';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/map-tiles');
const CHECKSUM_PATH = path.join(OUTPUT_DIRECTORY, '.checksum');
const SOURCE_PATHS = [
  __filename,
  ...['indexedPng', 'layOutLabels', 'outlineText', 'readAtlas'].map(name =>
    path.join(__dirname, `mapTiles/${name}.ts`),
  ),
];

/** Tiles are drawn in bands of this many rows, because projecting the world is slow. */
const ROWS_PER_BAND = 4;

/** Shapes and labels this close to a band are drawn with it, so that no edge shows. */
const BAND_MARGIN_PX = 40;

interface Band {
  rows: number[];
  widthPx: number;
  heightPx: number;
  land: string;
  borders: string;
  /** Their `y` is relative to the band. */
  labels: Label[];
}

function projectBand(atlas: Atlas, labels: Label[], zoom: number, firstRow: number): Band {
  const rows = range(firstRow, Math.min(firstRow + ROWS_PER_BAND, 2 ** zoom));
  const widthPx = TILE_SIZE_PX * 2 ** zoom;
  const heightPx = TILE_SIZE_PX * rows.length;
  const topPx = TILE_SIZE_PX * firstRow;
  const projection = geoMercator()
    .scale(widthPx / (2 * Math.PI))
    .translate([widthPx / 2, widthPx / 2 - topPx])
    .clipExtent([
      [-BAND_MARGIN_PX, -BAND_MARGIN_PX],
      [widthPx + BAND_MARGIN_PX, heightPx + BAND_MARGIN_PX],
    ]);
  const createPath = geoPath(projection).digits(1);
  return {
    rows,
    widthPx,
    heightPx,
    land: createPath(atlas.land) ?? '',
    borders: createPath(atlas.borders) ?? '',
    labels: labels
      .map(label => ({ ...label, y: label.y - topPx }))
      .filter(({ y }) => y > -BAND_MARGIN_PX && y < heightPx + BAND_MARGIN_PX),
  };
}

function createLabelSvg({ kind, pathData, widthPx, x, y }: Label): string {
  const text = `<path d="${pathData}" transform="translate(${x - widthPx / 2} ${y})"
      fill-opacity="${kind === 'city' ? 1 : 0.8}"/>`;
  const dot = `<circle cx="${x}" cy="${y - CITY_BASELINE_OFFSET_PX}" r="4"/>`;
  return kind === 'city' ? text + dot : text;
}

function createBandSvg({ widthPx, heightPx, land, borders, labels }: Band): string {
  const colors = MAP_COLORS.light;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPx}"
      height="${heightPx}" fill="none" stroke-linejoin="round">
    <rect width="100%" height="100%" fill="${colors.water}"/>
    <path d="${land}" fill="${colors.land}"/>
    <path d="${borders}" stroke="${colors.border}" stroke-width="1.3"/>
    <g fill="${colors.label}">${labels.map(createLabelSvg).join('')}</g>
  </svg>`;
}

async function writeTileFiles(tile: Tile, scanlines: Buffer): Promise<void> {
  const deflatedScanlines = deflateSync(scanlines, { level: 9 });
  for (const [colorScheme, colors] of Object.entries(MAP_COLORS)) {
    const outputPath = path.join(OUTPUT_DIRECTORY, colorScheme, getTilePath(tile));
    await mkdir(path.dirname(outputPath), { recursive: true });
    await writeFile(outputPath, encodeTile(deflatedScanlines, colors));
  }
}

async function writeBandTiles(band: Band, zoom: number): Promise<void> {
  const { rows, widthPx, heightPx } = band;
  const rgba = await sharp(Buffer.from(createBandSvg(band)))
    .raw()
    .toBuffer();
  const pixels = new Int32Array(rgba.buffer, rgba.byteOffset, widthPx * heightPx);
  await Promise.all(
    rows.flatMap((row, rowIndex) =>
      range(2 ** zoom).map(column => {
        const startIndex = (rowIndex * widthPx + column) * TILE_SIZE_PX;
        return writeTileFiles({ zoom, column, row }, createScanlines(pixels, widthPx, startIndex));
      }),
    ),
  );
}

async function computeInputChecksum(): Promise<string> {
  const hash = createHash('sha256').update(
    JSON.stringify([MAP_COLORS, MAX_TILE_ZOOM, TILE_SIZE_PX]),
  );
  for (const inputPath of [...SOURCE_PATHS, ...ATLAS_PATHS, ...FONT_PATHS]) {
    hash.update(await readFile(inputPath));
  }
  return hash.digest('hex');
}

/** Renders assets/map-tiles/{light,dark}/{z}/{x}/{y}.png, unless the tiles are up to date. */
export async function buildMapTiles(): Promise<void> {
  const checksum = await computeInputChecksum();
  if (existsSync(CHECKSUM_PATH) && (await readFile(CHECKSUM_PATH, 'utf8')) === checksum) {
    return;
  }
  const atlas = await readAtlas();
  for (let zoom = 0; zoom <= MAX_TILE_ZOOM; zoom++) {
    const labels = layOutLabels(atlas, zoom);
    for (const firstRow of range(0, 2 ** zoom, ROWS_PER_BAND)) {
      await writeBandTiles(projectBand(atlas, labels, zoom, firstRow), zoom);
    }
  }
  // Written last, so that an interrupted build is repeated.
  await writeFile(CHECKSUM_PATH, checksum);
}

if (require.main === module) {
  void buildMapTiles();
}
