import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { geoMercator, geoPath, type GeoPermissibleObjects } from 'd3-geo';
import sharp from 'sharp';
import { feature, mesh } from 'topojson-client';

import { MAX_TILE_ZOOM, TILE_SIZE_PX } from '@/map/tiles';
import { MAP_COLORS } from '@/theme/mapColors';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/map-tiles');
const CHECKSUM_PATH = path.join(OUTPUT_DIRECTORY, '.checksum');
const ATLAS_PATH = require.resolve('world-atlas/countries-50m.json');

type MapColors = (typeof MAP_COLORS)[keyof typeof MAP_COLORS];

interface MapLayers<Shape> {
  land: Shape;
  borders: Shape;
}

async function readAtlas(): Promise<MapLayers<GeoPermissibleObjects>> {
  const atlas = JSON.parse(await readFile(ATLAS_PATH, 'utf8'));
  return {
    land: feature(atlas, atlas.objects.land),
    borders: mesh(atlas, atlas.objects.countries, (left, right) => left !== right),
  };
}

/** Returns the SVG paths of one row of tiles. Projecting for each tile takes several times longer. */
function projectRow(
  atlas: MapLayers<GeoPermissibleObjects>,
  zoom: number,
  row: number,
): MapLayers<string> {
  const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
  // The margin keeps the outline of the clipped edge outside the image.
  const marginPx = 8;
  const projection = geoMercator()
    .scale(worldSizePx / (2 * Math.PI))
    .translate([worldSizePx / 2, worldSizePx / 2 - row * TILE_SIZE_PX])
    .clipExtent([
      [-marginPx, -marginPx],
      [worldSizePx + marginPx, TILE_SIZE_PX + marginPx],
    ]);
  const createPath = geoPath(projection).digits(1);
  return { land: createPath(atlas.land) ?? '', borders: createPath(atlas.borders) ?? '' };
}

/**
 * The `land` fill is drawn over the inner half of its stroke, which hides the stroke along the
 * antimeridian.
 */
function createRowSvg(
  { land, borders }: MapLayers<string>,
  zoom: number,
  colors: MapColors,
): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE_PX * 2 ** zoom}"
      height="${TILE_SIZE_PX}" fill="none" stroke-linejoin="round">
    <rect width="100%" height="100%" fill="${colors.water}"/>
    <path d="${land}" stroke="${colors.coast}" stroke-width="2.2"/>
    <path d="${land}" fill="${colors.land}"/>
    <path d="${borders}" stroke="${colors.border}" stroke-width="1.3"/>
  </svg>`;
}

async function writeRowTiles(svg: string, zoomDirectory: string, row: number): Promise<void> {
  const { data, info } = await sharp(Buffer.from(svg))
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  await Promise.all(
    Array.from({ length: info.width / TILE_SIZE_PX }, async (_, column) => {
      const columnDirectory = path.join(zoomDirectory, String(column));
      await mkdir(columnDirectory, { recursive: true });
      await sharp(data, { raw: info })
        .extract({ left: column * TILE_SIZE_PX, top: 0, width: TILE_SIZE_PX, height: TILE_SIZE_PX })
        .png({ colors: 16, dither: 0, effort: 4 })
        .toFile(path.join(columnDirectory, `${row}.png`));
    }),
  );
}

async function computeInputChecksum(): Promise<string> {
  return createHash('sha256')
    .update(await readFile(__filename))
    .update(await readFile(ATLAS_PATH))
    .update(JSON.stringify([MAP_COLORS, MAX_TILE_ZOOM, TILE_SIZE_PX]))
    .digest('hex');
}

/** Renders assets/map-tiles/{light,dark}/{z}/{x}/{y}.png, unless the tiles are up to date. */
export async function buildMapTiles(): Promise<void> {
  const checksum = await computeInputChecksum();
  if (existsSync(CHECKSUM_PATH) && (await readFile(CHECKSUM_PATH, 'utf8')) === checksum) {
    return;
  }
  const atlas = await readAtlas();
  for (let zoom = 0; zoom <= MAX_TILE_ZOOM; zoom++) {
    for (let row = 0; row < 2 ** zoom; row++) {
      const paths = projectRow(atlas, zoom, row);
      await Promise.all(
        Object.entries(MAP_COLORS).map(([colorScheme, colors]) => {
          const zoomDirectory = path.join(OUTPUT_DIRECTORY, colorScheme, String(zoom));
          return writeRowTiles(createRowSvg(paths, zoom, colors), zoomDirectory, row);
        }),
      );
    }
  }
  // Written last, so that an interrupted build is repeated.
  await writeFile(CHECKSUM_PATH, checksum);
}

if (require.main === module) {
  void buildMapTiles();
}
