import { getWorldSize, type WorldCamera } from '@/lib/globe/mercator';
import { type MapSize, MIN_MAP_ZOOM } from '@/platform/worldMap';

export const TILE_SIZE_PX = 512;

/** The last bundled level. Each further level would double the size of the tiles on disk. */
export const MAX_TILE_ZOOM = 5;

/** Tiles this close to the screen load before a pan reveals them. */
const PRELOAD_MARGIN = 128;

export interface Tile {
  zoom: number;
  /** Not limited to one world, because the map repeats horizontally. */
  column: number;
  row: number;
}

/** Lists the tiles in view, coarse levels first, so that they show while finer ones load. */
export function listVisibleTiles(camera: WorldCamera, size: MapSize): Tile[] {
  'worklet';
  const halfWidth = (size.width / 2 + PRELOAD_MARGIN) / getWorldSize(camera.zoom);
  const halfHeight = (size.height / 2 + PRELOAD_MARGIN) / getWorldSize(camera.zoom);
  const finestZoom = Math.min(Math.round(camera.zoom), MAX_TILE_ZOOM);
  const tiles: Tile[] = [];
  for (let zoom = MIN_MAP_ZOOM - 1; zoom <= finestZoom; zoom++) {
    const rowCount = 2 ** zoom;
    const firstColumn = Math.floor((camera.x - halfWidth) * rowCount);
    const lastColumn = Math.floor((camera.x + halfWidth) * rowCount);
    const firstRow = Math.max(Math.floor((camera.y - halfHeight) * rowCount), 0);
    const lastRow = Math.min(Math.floor((camera.y + halfHeight) * rowCount), rowCount - 1);
    for (let column = firstColumn; column <= lastColumn; column++) {
      for (let row = firstRow; row <= lastRow; row++) {
        tiles.push({ zoom, column, row });
      }
    }
  }
  return tiles;
}

export function getTileId({ zoom, column, row }: Tile): string {
  'worklet';
  return `${zoom}/${column}/${row}`;
}

/** Returns the file of `tile`, relative to the directory of a colour scheme. */
export function getTilePath({ zoom, column, row }: Tile): string {
  const columnCount = 2 ** zoom;
  return `${zoom}/${((column % columnCount) + columnCount) % columnCount}/${row}.png`;
}
