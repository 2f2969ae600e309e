import { minBy } from 'es-toolkit/array/minBy';
import { range } from 'es-toolkit/math/range';

/** `banner` spans the full width at the top; `corner` is the top left. */
export type LeadPosition = 'banner' | 'corner' | 'center';

/** A rectangle of grid cells. */
export interface GridArea {
  column: number;
  row: number;
  columnSpan: number;
  rowSpan: number;
}

interface Mosaic {
  columnCount: number;
  rowCount: number;
  lead: GridArea;
  /** In reading order. */
  tiles: GridArea[];
}

interface MosaicOptions {
  /** The number of tiles besides the lead. */
  tileCount: number;
  /** The mosaic's width divided by its height. */
  aspectRatio: number;
  leadPosition: LeadPosition;
}

interface Grid {
  columnCount: number;
  rowCount: number;
  leadColumnSpan: number;
  leadRowSpan: number;
}

const SINGLE_CELL_GRID: Grid = { columnCount: 1, rowCount: 1, leadColumnSpan: 1, leadRowSpan: 1 };

const TARGET_TILE_ASPECT_RATIO = 0.8;
const TARGET_BANNER_ASPECT_RATIO = 1.3;
const LEAD_FRACTION_WEIGHT = 3;
const SPARE_CELL_WEIGHT = 1.5;
const OFF_CENTER_COST = 0.12;

/**
 * Divides a rectangle into a lead and `tileCount` tiles that cover it exactly. Where the best grid
 * has more cells than tiles, some tiles span two columns.
 */
export function buildMosaic(options: MosaicOptions): Mosaic {
  const grid =
    minBy(listGrids(options), candidate => getGridCost(candidate, options)) ?? SINGLE_CELL_GRID;
  const { columnCount, rowCount, leadColumnSpan, leadRowSpan } = grid;
  const isCentered = options.leadPosition === 'center';
  const lead = {
    column: isCentered ? Math.ceil((columnCount - leadColumnSpan) / 2) : 0,
    row: isCentered ? Math.floor((rowCount - leadRowSpan) / 2) : 0,
    columnSpan: leadColumnSpan,
    rowSpan: leadRowSpan,
  };
  const cells = range(rowCount)
    .flatMap(row => range(columnCount).map(column => ({ column, row, columnSpan: 1, rowSpan: 1 })))
    .filter(cell => !containsCell(lead, cell));
  return { columnCount, rowCount, lead, tiles: mergeSpareCells(cells, options.tileCount) };
}

/** The lead's share of the area: about half beside a few tiles, and a third beside hundreds. */
function getTargetLeadFraction(tileCount: number): number {
  return 0.3 + 0.4 / Math.sqrt(tileCount + 1);
}

/** Lists the grids that hold every tile and whose lead is close to its target size. */
function listGrids({ tileCount, leadPosition }: MosaicOptions): Grid[] {
  const leadFraction = getTargetLeadFraction(tileCount);
  const targetLeadCellCount = (tileCount * leadFraction) / (1 - leadFraction);
  const maxColumnCount = Math.ceil(Math.sqrt(tileCount * 3));
  const grids: Grid[] = [];
  for (const columnCount of range(1, maxColumnCount + 1)) {
    const minColumnSpan = leadPosition === 'banner' ? columnCount : Math.ceil(columnCount / 2);
    for (const leadColumnSpan of range(minColumnSpan, columnCount + 1)) {
      const minRowSpan = Math.max(Math.floor(targetLeadCellCount / leadColumnSpan), 1);
      for (const leadRowSpan of [minRowSpan, minRowSpan + 1]) {
        const minRowCount = Math.ceil((tileCount + leadColumnSpan * leadRowSpan) / columnCount);
        const rowCount = Math.max(minRowCount, leadRowSpan);
        grids.push({ columnCount, rowCount, leadColumnSpan, leadRowSpan });
      }
    }
  }
  return grids;
}

/** Increases with cropping, errors in the lead's size and position, and spare cells. */
function getGridCost(
  { columnCount, rowCount, leadColumnSpan, leadRowSpan }: Grid,
  { tileCount, aspectRatio, leadPosition }: MosaicOptions,
): number {
  const cellCount = columnCount * rowCount;
  const leadCellCount = leadColumnSpan * leadRowSpan;
  const cellRatio = (aspectRatio * rowCount) / columnCount;
  const leadRatio = (cellRatio * leadColumnSpan) / leadRowSpan;
  const targetLeadRatio =
    leadPosition === 'banner' ? TARGET_BANNER_ASPECT_RATIO : TARGET_TILE_ASPECT_RATIO;
  const isOffCenter = leadPosition === 'center' && (columnCount - leadColumnSpan) % 2 === 1;
  return (
    (isOffCenter ? OFF_CENTER_COST : 0) +
    getRatioError(cellRatio, TARGET_TILE_ASPECT_RATIO) +
    getRatioError(leadRatio, targetLeadRatio) / 2 +
    getRatioError(leadCellCount / cellCount, getTargetLeadFraction(tileCount)) *
      LEAD_FRACTION_WEIGHT +
    ((cellCount - leadCellCount - tileCount) / tileCount) * SPARE_CELL_WEIGHT
  );
}

/** Rates half of `target` and double `target` as equally wrong. */
function getRatioError(value: number, target: number): number {
  return Math.log(value / target) ** 2;
}

function containsCell(area: GridArea, { column, row }: GridArea): boolean {
  return (
    column >= area.column &&
    column < area.column + area.columnSpan &&
    row >= area.row &&
    row < area.row + area.rowSpan
  );
}

/** Merges evenly spaced pairs of adjacent `cells` until `tileCount` areas remain. */
function mergeSpareCells(cells: readonly GridArea[], tileCount: number): GridArea[] {
  const pairStarts = cells.filter(({ column, row }, index) => {
    const nextCell = cells[index + 1];
    return column % 2 === 0 && nextCell?.row === row && nextCell.column === column + 1;
  });
  const mergeCount = cells.length - tileCount;
  const widenedCells = new Set(
    range(mergeCount).map(
      index => pairStarts[Math.floor(((index + 0.5) * pairStarts.length) / mergeCount)],
    ),
  );
  return cells
    .filter((_, index) => !widenedCells.has(cells[index - 1]))
    .map(cell => (widenedCells.has(cell) ? { ...cell, columnSpan: 2 } : cell));
}
