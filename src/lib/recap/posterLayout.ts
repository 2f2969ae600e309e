/** The poster's layout size in points. It is scaled to fit the screen and to the file's size. */
export const POSTER_SIZE = { width: 360, height: 450 } as const;

export const POSTER_FILE_SIZE = { widthPx: 1080, heightPx: 1350 } as const;

const MAX_COLLAGE_ENTRY_COUNT = 12;

/** Rows per column. Slightly under 1, because the area for tiles is wider than it is tall. */
const ROW_COLUMN_RATIO = 0.95;

/** A few entries are shown as large tiles, because a grid of days would be almost empty. */
export function isCollage(entryCount: number): boolean {
  return entryCount <= MAX_COLLAGE_ENTRY_COUNT;
}

/** Splits `items` into rows whose lengths differ by at most 1, so any count fills a rectangle. */
export function splitIntoRows<Item>(items: readonly Item[]): Item[][] {
  const rowCount = Math.round(Math.sqrt(items.length * ROW_COLUMN_RATIO));
  const getStartIndex = (rowIndex: number): number =>
    Math.round((rowIndex * items.length) / rowCount);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    items.slice(getStartIndex(rowIndex), getStartIndex(rowIndex + 1)),
  );
}
